const DOUBLE_TAP = { ms: 400, points: 24 };

interface Tap {
  control: unknown;
  x: number;
  y: number;
  /** When the finger came down, on `performance.now()`'s clock. A busy phone hears of it later. */
  at: number;
}

let last: Tap | undefined;

/**
 * Notes a tap, and tells whether it is the second half of a double tap that began on another
 * control: this one has slid or opened under the finger, and nobody meant to press it.
 */
export function isStrayTap(tap: Tap): boolean {
  // A keyboard or a screen reader presses without a place.
  if (!tap.x && !tap.y) return false;
  const before = last;
  const stray =
    before !== undefined &&
    before.control !== tap.control &&
    Math.abs(tap.at - before.at) < DOUBLE_TAP.ms &&
    Math.hypot(tap.x - before.x, tap.y - before.y) < DOUBLE_TAP.points;
  if (!stray) last = tap;
  return stray;
}
