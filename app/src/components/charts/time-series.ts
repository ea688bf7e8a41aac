import type { Tone } from '../../theme';
import type { Paint } from './paint';

export interface TimePoint {
  at: number;
  /** Null breaks the line. */
  value: number | null;
}

export interface TimeSeries extends Paint {
  label: string;
  /** Oldest first. */
  points: readonly TimePoint[];
  /** Each value holds until the next point, as a target does. */
  step?: boolean;
  dashed?: boolean;
  /** Tints the area under the line. */
  area?: boolean;
}

export interface TimeBand {
  from: number;
  to: number;
  tone: Tone;
  label: string;
}

/** The last point at or before `at`, and the one after it. */
function neighbours(points: readonly TimePoint[], at: number): (TimePoint | undefined)[] {
  const after = points.findIndex((point) => point.at > at);
  return after === -1 ? [points.at(-1)] : [points[after - 1], points[after]];
}

/** The instant of the point closest to `at` in any series. */
export function nearestInstant(series: readonly TimeSeries[], at: number): number | null {
  const instants = series
    .flatMap(({ points }) => neighbours(points, at))
    .flatMap((point) => point?.at ?? []);
  return instants.sort((a, b) => Math.abs(a - at) - Math.abs(b - at))[0] ?? null;
}

/** The value that the line shows at an instant; null in a gap and beyond its ends. */
export function valueAt({ points, step }: TimeSeries, at: number): number | null {
  const [before, after] = neighbours(points, at);
  if (!before || before.value === null) return null;
  if (before.at === at || (step && after)) return before.value;
  if (!after || after.value === null) return null;
  return before.value + ((after.value - before.value) * (at - before.at)) / (after.at - before.at);
}

/** The lowest and highest value, or null where there is none. */
export function extentOf(series: readonly TimeSeries[]): [number, number] | null {
  let low = Infinity;
  let high = -Infinity;
  for (const { points } of series) {
    for (const { value } of points) {
      if (value === null) continue;
      low = Math.min(low, value);
      high = Math.max(high, value);
    }
  }
  return low <= high ? [low, high] : null;
}
