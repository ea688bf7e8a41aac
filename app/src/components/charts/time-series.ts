import type { Tone } from '../../theme';
import type { Paint } from './paint';

export interface TimePoint {
  at: number;
  /** Null breaks the line. */
  value: number | null;
  /** The lowest and highest of what `value` averages, shaded around a solid line. */
  spread?: [number, number];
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
  /** Lower values leave the chart instead of stretching its axis. */
  runsOffBelow?: number;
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

function extent(values: number[]): [number, number] | null {
  return values.length > 0 ? [Math.min(...values), Math.max(...values)] : null;
}

/** The lowest and highest value, or null where there is none. */
export function extentOf({ points }: TimeSeries): [number, number] | null {
  return extent(points.flatMap(({ value }) => value ?? []));
}

/** What the value axis has to span. */
export function axisExtent(series: readonly TimeSeries[]): [number, number] {
  const ends = series.flatMap(({ points, dashed, runsOffBelow = -Infinity }) => {
    const drawn = points.flatMap(({ value, spread }) => (dashed ? value : (spread ?? value)) ?? []);
    return extent(drawn.filter((value) => value >= runsOffBelow)) ?? [];
  });
  return extent(ends) ?? [0, 0];
}
