import type { Stretch, ThermalModel, ThermalState } from '../contract';
import { HOUR, MINUTE } from '../time';
import { THERMAL_STEP } from './model';
import type { OutdoorPoint } from './outdoor';
import { simulateRoom } from './simulate';

export const MAX_LEAD = 4 * HOUR;
/** A room counts as warm within 0.5 °C. Aiming a little nearer and sooner absorbs the model's error. */
const AIM = { short: 0.4, ahead: 5 * MINUTE };

export interface WarmUp {
  /** The room as it is now. */
  state: ThermalState;
  /** The targets until comfort starts, without any early start. */
  timeline: readonly Pick<Stretch, 'at' | 'target'>[];
  outdoor: readonly OutdoorPoint[];
  comfortAt: number;
  comfortTemp: number;
}

/** The shortest lead, in milliseconds and up to 4 hours, that has the room warm when comfort starts. */
export function warmUpLead(model: ThermalModel, warmUp: WarmUp): number {
  const { state, timeline, outdoor, comfortAt, comfortTemp } = warmUp;
  const warm = comfortTemp - AIM.short;

  function isEnough(lead: number): boolean {
    const startAt = comfortAt - lead;
    const { temps, end } = simulateRoom(model, {
      from: state.at,
      to: comfortAt - AIM.ahead,
      timeline: [
        ...timeline.filter(({ at }) => at < startAt),
        { at: startAt, target: comfortTemp },
      ],
      outdoor,
      start: state,
    });
    // Once it has arrived, the room's swing around its target is no reason to start sooner.
    const sinceStart = temps.subarray(Math.max(0, (startAt - state.at) / THERMAL_STEP));
    return end.temp >= warm || (lead > HOUR && sinceStart.some((temp) => temp >= comfortTemp));
  }

  let [tooShort, enough] = [-1, MAX_LEAD / THERMAL_STEP];
  while (enough - tooShort > 1) {
    const middle = Math.floor((tooShort + enough) / 2);
    if (isEnough(middle * THERMAL_STEP)) enough = middle;
    else tooShort = middle;
  }
  return enough * THERMAL_STEP;
}
