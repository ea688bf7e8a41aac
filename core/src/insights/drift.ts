import type { ThermalModel } from '../contract';
import { THERMAL_STEP, settledState, simulateRoom } from '../thermal';
import { MINUTE } from '../time';

interface Drift {
  temp: number;
  outdoor: number;
  minutes: number;
  /** What an open window adds to the model's `loss`. */
  windowLoss?: number;
}

/** A settled room's temperature at each step after it is switched off, both ends included. */
export function driftOf(
  model: ThermalModel,
  { temp, outdoor, minutes, windowLoss = 0 }: Drift,
): Float32Array {
  const aired = { ...model, loss: model.loss + windowLoss };
  return simulateRoom(aired, {
    from: 0,
    to: minutes * MINUTE + THERMAL_STEP,
    timeline: [{ at: 0, target: null }],
    outdoor: [{ at: 0, tempC: outdoor }],
    start: settledState(model, { at: 0, temp, outdoor }),
  }).temps;
}
