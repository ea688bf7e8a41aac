import { z } from 'zod';
import { activeStateSchema } from '../contract';
import { MINUTE } from '../time';
import type { Situation } from './situation';

const MIN_PHASE = 5 * MINUTE;
const BLIND_CYCLE = 30 * MINUTE;

/** Plain JSON, to be kept on disk: it holds all that has been learned about the room. */
export const regulationSchema = z.object({
  demand: activeStateSchema,
  /** Why the room rests although its target alone would have it run. */
  easing: z.enum(['coasting', 'sun']).nullable(),
  /** When `demand` began. */
  since: z.number(),
  /** The target that `demand` was decided for. */
  target: z.number().nullable(),
});
export type Regulation = z.infer<typeof regulationSchema>;

export const AT_REST: Regulation = { demand: 'idle', easing: null, since: 0, target: null };

function wantsToRun(running: boolean, { now, temp, target, systemMode }: Situation): boolean {
  if (target === null) return false;
  if (temp === null) return systemMode === 'heating' && now % BLIND_CYCLE < BLIND_CYCLE / 5;
  const shortfall = Math.round((systemMode === 'heating' ? target - temp : temp - target) * 100);
  return running ? shortfall > -30 : shortfall >= 30;
}

/** One step of a room's regulator. Call it at least once a minute, and whenever something changes. */
export function regulate(previous: Regulation, situation: Situation): Regulation {
  const { now, target, systemMode } = situation;
  const running = previous.demand === systemMode;
  const demand = wantsToRun(running, situation) ? systemMode : 'idle';
  if (demand === previous.demand) return { ...previous, target };
  const elapsed = now - previous.since;
  const sameTask = target === previous.target && (running || previous.demand === 'idle');
  if (sameTask && elapsed >= 0 && elapsed < MIN_PHASE) return previous;
  return { demand, easing: null, since: now, target };
}
