// A day's hourly values as 16-bit integers, high byte first. So a year of a home loads without being parsed.
import { clamp } from '../rounding';
import { unknowns } from './numbers';

/** What each measure is multiplied by. Stored days depend on these and on their order. */
const SCALES = { indoor: 100, outdoor: 100, sun: 10, target: 100, comfort: 100, open: 10_000 };
const UNKNOWN = -32_768;
const BYTES_PER_MEASURE = 2 * 24;

/**
 * `target` is what the household chose, and unknown while the room was off or paused. `comfort` is
 * known in comfort time only. `open` is the share of full flow, and negative in cooling.
 */
export type HourlyMeasure = keyof typeof SCALES;
const MEASURES = Object.keys(SCALES) as HourlyMeasure[];

/** Takes the 24 hours of the clock. */
export function packHours(hours: Record<HourlyMeasure, number>[]): Uint8Array {
  const bytes = new DataView(new ArrayBuffer(BYTES_PER_MEASURE * MEASURES.length));
  MEASURES.forEach((measure, place) =>
    hours.forEach(({ [measure]: value }, hour) => {
      const packed = Number.isNaN(value)
        ? UNKNOWN
        : clamp(Math.round(value * SCALES[measure]), UNKNOWN + 1, -UNKNOWN - 1);
      bytes.setInt16(BYTES_PER_MEASURE * place + 2 * hour, packed);
    }),
  );
  return new Uint8Array(bytes.buffer);
}

/** One measure through days in a row, times `sign`. A missing day's hours are NaN. */
export function unpackHours(
  days: (Uint8Array | undefined)[],
  measure: HourlyMeasure,
  sign: number,
): Float32Array {
  const start = BYTES_PER_MEASURE * MEASURES.indexOf(measure);
  const scale = sign * SCALES[measure];
  const values = unknowns(24 * days.length);
  for (let day = 0; day < days.length; day += 1) {
    const bytes = days[day];
    for (let hour = 0; bytes && hour < 24; hour += 1) {
      const at = start + 2 * hour;
      const value = (((bytes[at] ?? 0) << 24) >> 16) | (bytes[at + 1] ?? 0);
      if (value !== UNKNOWN) values[24 * day + hour] = value / scale;
    }
  }
  return values;
}
