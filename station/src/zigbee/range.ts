import { roundTo } from '@roomtide/core/rounding';
import type { Range } from './profile';

/** The nearest value that the range holds. */
export function fit(value: number, { min, max, step }: Range): number {
  const [lowest, highest] = [Math.ceil(roundTo(min / step, 6)), Math.floor(roundTo(max / step, 6))];
  return roundTo(Math.min(Math.max(Math.round(value / step), lowest), highest) * step, 2);
}

/** Devices send null or nonsense for single values. */
export function numberWithin(value: unknown, min: number, max: number): number | null {
  return typeof value === 'number' && value >= min && value <= max ? value : null;
}

export function temperatureIn(value: unknown): number | null {
  return numberWithin(value, -40, 80);
}
