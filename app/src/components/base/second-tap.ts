const DOUBLE_TAP = { ms: 400, points: 24 };

interface Tap {
  control: unknown;
  x: number;
  y: number;
}

let last: (Tap & { at: number }) | undefined;

/**
 * Notes a tap, and tells whether it is the second half of a double tap that began on another
 * control: this one has slid or opened under the finger, and nobody meant to press it.
 * `at` is when the finger came down, which a busy phone hears of later.
 */
export function isStrayTap(tap: Tap, at: number = performance.now()): boolean {
  // A keyboard or a screen reader presses without a place.
  if (!tap.x && !tap.y) return false;
  const before = last;
  const stray =
    before !== undefined &&
    before.control !== tap.control &&
    Math.abs(at - before.at) < DOUBLE_TAP.ms &&
    Math.hypot(tap.x - before.x, tap.y - before.y) < DOUBLE_TAP.points;
  if (!stray) last = { ...tap, at };
  return stray;
}
