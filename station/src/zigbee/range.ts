import { clamp, roundTo } from '@roomtide/core/rounding';
import type { Range } from './profile';

/** The nearest value that the range holds. */
export function fit(value: number, { min, max, step }: Range): number {
  const [lowest, highest] = [Math.ceil(roundTo(min / step, 6)), Math.floor(roundTo(max / step, 6))];
  return roundTo(clamp(Math.round(value / step), lowest, highest) * step, 2);
}

/** Devices send null or nonsense for single values, and some converters text like "21.0". */
export function numberWithin(value: unknown, min: number, max: number): number | null {
  const number = typeof value === 'string' && /^-?\d+(\.\d+)?$/.test(value) ? Number(value) : value;
  return typeof number === 'number' && number >= min && number <= max ? number : null;
}
