import type { Advice, Estimate, SystemMode } from '../contract';
import { roundTo } from '../rounding';

/** How far a saving may be off: by these shares of itself, and by some points whatever its size. */
interface Doubt {
  less: number;
  more: number;
  points: number;
}

/** How far off an estimate of each kind of change tends to be, as a share of it. */
const CHANGE_ERROR: Record<Advice['kind'] | 'draft' | 'result', number> = {
  lowerComfort: 0.4,
  deepenEco: 0.7,
  endEarlier: 1.2,
  adoptHold: 0.5,
  shortenAiring: 1,
  draft: 0.65,
  result: 0.4,
};
/** Cooling follows the sun on windows that nobody has described, so it is rougher. */
const SEASON_ERROR = { heating: { points: 0.3, factor: 1 }, cooling: { points: 1.5, factor: 1.6 } };

export function doubtAbout(kind: keyof typeof CHANGE_ERROR, season: SystemMode): Doubt {
  const { points, factor } = SEASON_ERROR[season];
  const share = factor * CHANGE_ERROR[kind];
  return { less: share, more: share, points };
}

/** `saved` as a share of what it would have taken without: `used + saved`. */
export function estimateOf(saved: number, used: number, { less, more, points }: Doubt): Estimate {
  const percentAt = (factor: number): number =>
    (100 * saved * factor) / Math.max(used + saved * factor, used / 10);
  const percent = percentAt(1);
  const ends = [percentAt(1 / (1 + less)), percentAt(1 + more)];
  return {
    percent: roundTo(percent, 1),
    low: roundTo(percent - Math.hypot(percent - Math.min(...ends), points), 1),
    high: roundTo(Math.min(100, percent + Math.hypot(Math.max(...ends) - percent, points)), 1),
  };
}
