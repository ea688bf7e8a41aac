import type { ActiveState, SystemMode } from '@roomtide/core/contract';
import { MINUTE } from '@roomtide/core/time';

const HYSTERESIS_HUNDREDTHS = 30;
const MIN_RUN = 5 * MINUTE;
const MIN_REST = 5 * MINUTE;
const BLIND_CYCLE = 30 * MINUTE;
const BLIND_DUTY = 0.2;

export interface Regulation {
  readonly state: ActiveState;
  /** When `state` began. */
  readonly since: number;
  /** The target that `state` was decided for. */
  readonly target: number | null;
}

export const AT_REST: Regulation = { state: 'idle', since: -Infinity, target: null };

function wantsToRun(
  running: boolean,
  now: number,
  temp: number | null,
  target: number,
  systemMode: SystemMode,
): boolean {
  if (temp === null)
    return systemMode === 'heating' && now % BLIND_CYCLE < BLIND_CYCLE * BLIND_DUTY;
  const shortfall = Math.round((systemMode === 'heating' ? target - temp : temp - target) * 100);
  return running ? shortfall > -HYSTERESIS_HUNDREDTHS : shortfall >= HYSTERESIS_HUNDREDTHS;
}

/**
 * Decides whether a room's valves are open. `temp` is null without a sensor and `target` is null
 * for off. Returns `previous` itself when nothing changes.
 */
export function regulate(
  previous: Regulation,
  now: number,
  temp: number | null,
  target: number | null,
  systemMode: SystemMode,
): Regulation {
  const running = previous.state === systemMode;
  const state =
    target !== null && wantsToRun(running, now, temp, target, systemMode) ? systemMode : 'idle';
  const sameTarget = target === previous.target;
  if (state === previous.state) return sameTarget ? previous : { ...previous, target };

  // The minimum times stop noise from wearing a valve. They never delay a new target or season.
  const elapsed = now - previous.since;
  const sameSeason = running || previous.state === 'idle';
  const tooSoon = elapsed >= 0 && elapsed < (running ? MIN_RUN : MIN_REST);
  return sameTarget && sameSeason && tooSoon ? previous : { state, since: now, target };
}
