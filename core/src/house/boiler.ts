import { z } from 'zod';
import { MINUTE } from '../time';

const MIN_RUN = 5 * MINUTE;
const MIN_REST = 5 * MINUTE;
const AGAINST_FROST = { run: 10 * MINUTE, rest: 20 * MINUTE };

/** What is asked of the boiler or pump. */
export const firingSchema = z.object({
  on: z.boolean(),
  /** When its minimum run or rest is over. */
  settledAt: z.number(),
});
export type Firing = z.infer<typeof firingSchema>;

export const COLD: Firing = { on: false, settledAt: 0 };

export function isSettled({ settledAt }: Firing, now: number): boolean {
  // No wait is as long as the second, so there the clock has been set back.
  return now >= settledAt || settledAt - now > MIN_RUN + MIN_REST;
}

/** A room whose valve may be shut after all gets short runs, and only of an idle boiler. */
export function isFrostRunDue({ on, settledAt }: Firing, now: number): boolean {
  const lasted = Math.abs(now - settledAt + (on ? MIN_RUN : MIN_REST));
  return on ? lasted < AGAINST_FROST.run : lasted >= AGAINST_FROST.rest;
}

/**
 * `called`: a room wants heat through an open valve. `canFlow`: any valve is open and stays so.
 * Shut valves end even the minimum run, and the rest is longer by that much: at most 6 starts an hour.
 */
export function fire(before: Firing, called: boolean, canFlow: boolean, now: number): Firing {
  const settled = isSettled(before, now);
  if (!before.on) return called && settled ? { on: true, settledAt: now + MIN_RUN } : before;
  if (called || (canFlow && !settled)) return before;
  return { on: false, settledAt: (settled ? now : before.settledAt) + MIN_REST };
}
