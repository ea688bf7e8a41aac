import type { Stretch, ThermalModel, ThermalState } from '../contract';
import { HOUR, MINUTE } from '../time';
import { THERMAL_STEP } from './model';
import type { OutdoorPoint } from './outdoor';
import { simulateRoom } from './simulate';

export const MAX_LEAD = 4 * HOUR;
/** A room counts as warm within 0.5 °C. Aiming a little nearer and sooner absorbs the model's error. */
const AIM = { short: 0.4, ahead: 5 * MINUTE };

interface WarmUp {
  /** The room as it is now. */
  state: ThermalState;
  /** The targets until comfort starts, without this early start. */
  timeline: readonly Pick<Stretch, 'at' | 'target'>[];
  outdoor: readonly OutdoorPoint[];
  /** Heating cannot start before this. */
  earliest: number;
  comfortAt: number;
  comfortTemp: number;
}

/** The shortest lead in milliseconds that has the room warm when comfort starts, or else the longest. */
export function warmUpLead(model: ThermalModel, warmUp: WarmUp): number {
  const { state, timeline, outdoor, earliest, comfortAt, comfortTemp } = warmUp;
  const longest = Math.ceil(Math.min(MAX_LEAD, comfortAt - earliest) / THERMAL_STEP);
  const { end: cooled } = simulateRoom(model, {
    from: state.at,
    to: comfortAt - longest * THERMAL_STEP,
    timeline,
    outdoor,
    start: state,
  });

  function isEnough(lead: number): boolean {
    // Flat out: the thermostat's swing after arriving is no reason to start sooner still.
    const heating = { at: comfortAt - lead, target: Infinity };
    const { end } = simulateRoom(model, {
      from: cooled.at,
      to: comfortAt - AIM.ahead,
      timeline: [...timeline.filter(({ at }) => at < heating.at), heating],
      outdoor,
      start: cooled,
    });
    return end.temp >= comfortTemp - AIM.short;
  }

  let tooShort = -1;
  let enough = longest;
  while (enough - tooShort > 1) {
    const middle = Math.floor((tooShort + enough) / 2);
    if (isEnough(middle * THERMAL_STEP)) enough = middle;
    else tooShort = middle;
  }
  return enough * THERMAL_STEP;
}
