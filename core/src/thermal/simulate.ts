import type { Stretch, ThermalModel, ThermalState } from '../contract';
import { STEP_HOURS, THERMAL_STEP, settledState, stepper } from './model';
import { outdoorReader, type OutdoorPoint } from './outdoor';

/** The base station switches this far either side of the target. */
const HYSTERESIS = 0.3;

export interface Scenario {
  from: number;
  to: number;
  /** Oldest first. The first target also applies before its `at`. */
  timeline: readonly Pick<Stretch, 'at' | 'target'>[];
  /** Oldest first, at any spacing. */
  outdoor: readonly OutdoorPoint[];
  /** Without it the room starts settled at its first target. */
  start?: ThermalState;
}

export interface Simulation {
  activeHours: number;
  /** `temps[i]` is the temperature at `from + i * THERMAL_STEP`. */
  temps: Float32Array;
  /** The share of each step for which the room was heated or cooled. */
  duty: Float32Array;
  end: ThermalState;
}

/** Runs the room under a thermostat through a timeline of targets and outdoor temperatures. */
export function simulateRoom(model: ThermalModel, scenario: Scenario): Simulation {
  const { from, to, timeline } = scenario;
  const outdoorAt = outdoorReader(scenario.outdoor);
  const step = stepper(model);
  const direction = model.systemMode === 'heating' ? 1 : -1;
  const steps = Math.max(0, Math.round((to - from) / THERMAL_STEP));
  const temps = new Float32Array(steps);
  const duties = new Float32Array(steps);

  let target = timeline[0]?.target ?? null;
  const outdoor = outdoorAt(from);
  const { temp, output, emitterTemp, massTemp } =
    scenario.start ?? settledState(model, { at: from, temp: target ?? outdoor, outdoor });
  // Spelled out, because V8 updates a spread copy several times more slowly.
  const state = { at: from, temp, output, emitterTemp, massTemp };
  let upcoming = 1;
  let active = state.output > 0.5;
  let progress = 0;
  let activeSteps = 0;

  for (let index = 0; index < steps; index++) {
    for (let next = timeline[upcoming]; next && next.at <= state.at; next = timeline[++upcoming]) {
      target = next.target;
    }
    const past = target === null ? Infinity : direction * (state.temp - target);
    if (Math.abs(past) >= HYSTERESIS) active = past < 0;
    let duty = active ? 1 : 0;
    // The station looks more often than once a step, so switch where the trend meets the threshold.
    const untilSwitch = ((active ? HYSTERESIS : -HYSTERESIS) - past) / progress;
    if (untilSwitch > 0 && untilSwitch < 1) {
      duty = active ? untilSwitch : 1 - untilSwitch;
      active = !active;
    }
    const before = state.temp;
    step(state, duty, outdoorAt(state.at));
    progress = direction * (state.temp - before);
    temps[index] = before;
    duties[index] = duty;
    activeSteps += duty;
  }
  return { activeHours: activeSteps * STEP_HOURS, temps, duty: duties, end: state };
}
