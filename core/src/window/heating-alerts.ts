import type { ThermalModel } from '../contract';
import { HOUR } from '../time';
import { toHundredths, type WatchSample } from './sample';

/** Neither alert changes a target. Temperatures are hundredths of a degree. */
export interface HeatingState {
  /** The room has heated, well short of its target, without a rise above `lowest`. */
  stall: { since: number; seenAt: number; lowest: number } | null;
  notWarming: boolean;
  toldNotWarmingAt: number | null;
  frost: boolean;
}

export type HeatingAlert = 'notWarming' | 'frost';

export const INITIAL_HEATING_STATE: HeatingState = {
  stall: null,
  notWarming: false,
  toldNotWarmingAt: null,
  frost: false,
};

const FROST_BELOW = 500;
/** Higher than `FROST_BELOW`, so that a room hovering around 5 °C raises one alert. */
const THAWED_AT = 600;
const SHORTFALL = 100;
const RISE = 30;
/** A longer silence may have been a power cut, in which nothing heated. */
const LONGEST_GAP = HOUR / 2;
const LEAST_PATIENCE = HOUR;
const TELL_AGAIN_AFTER = 12 * HOUR;

type Response = Pick<ThermalModel, 'systemMode' | 'good' | 'emitterHours'>;

/** A room that has not been learned yet may have a slow floor. */
function patienceFor(model: Response | null): number {
  if (!model?.good || model.systemMode !== 'heating') return 4 * HOUR;
  return Math.min(6 * HOUR, LEAST_PATIENCE + 2 * model.emitterHours * HOUR);
}

/** Until this holds, the room's model makes no difference and need not be loaded. */
export function hasStalledLong({ stall }: HeatingState, now: number): boolean {
  return stall !== null && now - stall.since >= LEAST_PATIENCE;
}

function followStall(
  stall: HeatingState['stall'],
  { at, state, target }: WatchSample,
  temp: number,
): HeatingState['stall'] {
  if (state !== 'heating' || target === null || toHundredths(target) - temp < SHORTFALL)
    return null;
  const goesOn = stall && temp - stall.lowest < RISE && at - stall.seenAt <= LONGEST_GAP;
  return goesOn
    ? { since: stall.since, seenAt: at, lowest: Math.min(temp, stall.lowest) }
    : { since: at, seenAt: at, lowest: temp };
}

export function observeHeating(
  before: HeatingState,
  sample: WatchSample,
  model: Response | null,
): { state: HeatingState; alerts: HeatingAlert[] } {
  // A lost sensor says nothing about a rise, and does not thaw the room.
  if (sample.temp === null) {
    return { state: { ...before, stall: null, notWarming: false }, alerts: [] };
  }
  const temp = toHundredths(sample.temp);
  const stall = followStall(before.stall, sample, temp);
  const state: HeatingState = {
    stall,
    notWarming: stall !== null && sample.at - stall.since >= patienceFor(model),
    toldNotWarmingAt: before.toldNotWarmingAt,
    frost: temp < (before.frost ? THAWED_AT : FROST_BELOW),
  };

  const alerts: HeatingAlert[] = [];
  if (state.frost && !before.frost) alerts.push('frost');
  const mayTell = sample.at - (before.toldNotWarmingAt ?? -Infinity) >= TELL_AGAIN_AFTER;
  if (state.notWarming && !before.notWarming && mayTell) {
    state.toldNotWarmingAt = sample.at;
    alerts.push('notWarming');
  }
  return { state, alerts };
}
