import type { Reason, SystemMode, ThermalModel, ThermalState } from '../contract';
import { DAY, HOUR, MINUTE, SECOND } from '../time';

/** The length of a reading, and of a step of the simulation. */
export const THERMAL_STEP = 5 * MINUTE;
export const STEP_HOURS = THERMAL_STEP / HOUR;

/** The averages of the five minutes from `at`. */
export interface ThermalReading {
  at: number;
  temp: number;
  outdoor: number | null;
  activeSeconds: number;
  systemMode: SystemMode;
  reason: Reason;
}

export function dutyOf(reading: ThermalReading, systemMode: SystemMode): number {
  if (reading.systemMode !== systemMode) return 0;
  return Math.min(1, (reading.activeSeconds * SECOND) / THERMAL_STEP);
}

/**
 * Output goes with the gap between water and room. A thermostat keeps a room in too narrow a band
 * to fit that from readings, so these are typical water temperatures, between floors' and radiators'.
 */
const RATING = { heating: { water: 45, room: 21 }, cooling: { water: 16, room: 25 } };

/** The share of its rated power that an emitter tends to, with the valve open for `duty` of the time. */
export function driveOf(duty: number, temp: number, systemMode: SystemMode): number {
  const { water, room } = RATING[systemMode];
  return duty * Math.max(0, (water - temp) / (water - room));
}

/** The share of the way to its input that a lag of `hours` covers in `steps`. */
export function lagShare(hours: number, steps = 1): number {
  return 1 - Math.exp((-steps * STEP_HOURS) / hours);
}

export function partOfDay(at: number, parts: number): number {
  const days = at / DAY;
  return Math.floor((days - Math.floor(days)) * parts + 1e-6) % parts;
}

/** A room that has been held at `temp` for days. */
export function settledState(
  model: ThermalModel,
  { at, temp, outdoor }: { at: number; temp: number; outdoor: number },
): ThermalState {
  const gain = model.gains.reduce((sum, part) => sum + part, 0) / model.gains.length;
  const needed = (model.loss * (temp - outdoor) - gain) / model.power;
  const output = Math.min(1, Math.max(0, needed));
  return { at, temp, output, emitterTemp: temp, massTemp: temp };
}

/** Carries the model's state through the readings (oldest first) that came after it. */
export function stateAfter(
  model: Pick<ThermalModel, 'state' | 'systemMode' | 'emitterHours' | 'massHours'>,
  readings: readonly ThermalReading[],
): ThermalState {
  const state = { ...model.state };
  for (const reading of readings) {
    if (reading.at < state.at) continue;
    // A gap is taken to have been like the reading that ends it.
    const steps = 1 + (reading.at - state.at) / THERMAL_STEP;
    const emitterShare = lagShare(model.emitterHours, steps);
    const drive = driveOf(dutyOf(reading, model.systemMode), reading.temp, model.systemMode);
    state.output += emitterShare * (drive - state.output);
    state.emitterTemp += emitterShare * (reading.temp - state.emitterTemp);
    state.massTemp += lagShare(model.massHours, steps) * (reading.temp - state.massTemp);
    state.temp = reading.temp;
    state.at = reading.at + THERMAL_STEP;
  }
  return state;
}

/** Returns a function that moves a state on by one step, in place, with the valve open for `duty` of it. */
export function stepper(
  model: Omit<ThermalModel, 'usableHours' | 'error' | 'good'>,
): (state: ThermalState, duty: number, outdoor: number) => void {
  const { systemMode, power, loss, massCoupling, emitterCoupling, gains } = model;
  const emitterShare = lagShare(model.emitterHours);
  const massShare = lagShare(model.massHours);
  // The trapezoid rule, which stays stable however light the room's air is.
  const stepHours = STEP_HOURS / (1 + ((loss + massCoupling + emitterCoupling) * STEP_HOURS) / 2);
  return (state, duty, outdoor) => {
    const outputChange = emitterShare * (driveOf(duty, state.temp, systemMode) - state.output);
    const change =
      stepHours *
      (power * (state.output + outputChange / 2) +
        loss * (outdoor - state.temp) +
        massCoupling * (state.massTemp - state.temp) * (1 - massShare / 2) +
        emitterCoupling * (state.emitterTemp - state.temp) * (1 - emitterShare / 2) +
        (gains[partOfDay(state.at, gains.length)] ?? 0));
    const meanTemp = state.temp + change / 2;
    state.output += outputChange;
    state.emitterTemp += emitterShare * (meanTemp - state.emitterTemp);
    state.massTemp += massShare * (meanTemp - state.massTemp);
    state.temp += change;
    state.at += THERMAL_STEP;
  };
}

/** Hours in which the unheated room, walls included, loses 63% of its lead over the outdoors. */
export function coolingHours(model: ThermalModel): number {
  const { massCoupling, massHours, emitterCoupling, emitterHours, loss } = model;
  return (1 + massCoupling * massHours + emitterCoupling * emitterHours) / loss;
}
