import { z } from 'zod';
import { DAY, HOUR } from '../time';
import type { Moment } from './moment';

/** How long a thermometer has said the very same. */
export const stillnessSchema = z.object({
  temp: z.number().nullable(),
  lasted: z.number(),
  /** The smallest change that it has ever reported. */
  step: z.number().nullable(),
});
type Stillness = z.infer<typeof stillnessSchema>;

export const NEVER_HEARD: Stillness = { temp: null, lasted: 0, step: null };

const COARSE_STEP = 0.45;

export function followStillness(before: Stillness, { temp, elapsed }: Moment): Stillness {
  if (temp === before.temp) return { ...before, lasted: before.lasted + (elapsed ?? 0) };
  if (before.temp === null) return { ...before, temp };
  return { temp, lasted: 0, step: Math.min(before.step ?? Infinity, Math.abs(temp - before.temp)) };
}

/** Recorded rooms hold one value for up to 19 hours, and one in half degrees can hold it for days. */
export function isStuck({ lasted, step }: Stillness): boolean {
  return lasted >= ((step ?? 0) >= COARSE_STEP ? 5 * DAY : 36 * HOUR);
}
