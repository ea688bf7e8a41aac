/* eslint-disable @typescript-eslint/no-non-null-assertion -- parallel columns of one length */
import { quantile } from 'simple-statistics';
import type { SystemMode, ThermalModel } from '../contract';
import { DAY } from '../time';
import { groupMeans, regressor, type Grouping } from './least-squares';
import { STEP_HOURS, dutyOf, partOfDay, stateAfter, stepper, type ThermalReading } from './model';
import { SPAN_STEPS, observe, type Observations } from './observations';

/** How far back readings are worth fitting: sun and habits drift with the season. */
export const FIT_HISTORY = 14 * DAY;

const EMITTER_HOURS = [0.08, 0.14, 0.22, 0.33, 0.5, 0.75, 1.1, 1.6, 2.3, 3.3, 5];
const MASS_HOURS = [1, 1.5, 2.2, 3.3, 5.5, 10, 24];
const PARTS_OF_DAY = 12;
const REWEIGHTINGS = 2;
/** No span is trusted to be more exact than this, in °C. */
const NOISE_FLOOR = 0.02;

const CHECK_SPANS = 6;
const MIN_FIT_HOURS = 24;
const GOOD = { usableHours: 72, activeHours: 4, error: 0.5 };

type Dynamics = Pick<
  ThermalModel,
  'power' | 'loss' | 'massCoupling' | 'massHours' | 'emitterCoupling' | 'emitterHours'
>;

interface Candidate {
  emitterHours: number;
  massHours: number;
  /** In the order of power, loss, mass coupling and emitter coupling; the last two may be left out. */
  columns: Float64Array[];
}

/** Given its two lags the model is linear, so every pair of lags is simply tried. */
function candidatesFor({ output, storePull, outdoorPull }: Observations): Candidate[] {
  const masses = MASS_HOURS.map((massHours) => ({ massHours, pull: storePull(massHours) }));
  return EMITTER_HOURS.flatMap((emitterHours) => {
    const basics = [output(emitterHours), outdoorPull];
    const emitterPull = storePull(emitterHours);
    return [
      { emitterHours, massHours: emitterHours, columns: basics },
      ...masses
        .filter(({ massHours }) => massHours > emitterHours)
        .flatMap(({ massHours, pull }) => [
          { emitterHours, massHours, columns: [...basics, pull] },
          { emitterHours, massHours, columns: [...basics, pull, emitterPull] },
        ]),
    ];
  });
}

/** The closest candidate in which heat flows the right way, with what it leaves unexplained. */
function bestFit(
  candidates: Candidate[],
  change: Float64Array,
  regress: ReturnType<typeof regressor>,
  systemMode: SystemMode,
): { dynamics: Dynamics; unexplained: Float64Array } | null {
  let best: (Candidate & { coefficients: number[]; misfit: number }) | undefined;
  for (const candidate of candidates) {
    const fit = regress(candidate.columns);
    if (!fit || (best && fit.misfit >= best.misfit)) continue;
    const physical = fit.coefficients.every((value, index) =>
      index === 0 && systemMode === 'cooling' ? value < 0 : value > 0,
    );
    if (physical) best = { ...candidate, ...fit };
  }
  if (!best) return null;
  const { emitterHours, massHours, columns, coefficients } = best;
  const [power = 0, loss = 0, massCoupling = 0, emitterCoupling = 0] = coefficients;
  return {
    dynamics: { power, loss, massCoupling, massHours, emitterCoupling, emitterHours },
    unexplained: change.map((value, span) =>
      columns.reduce((rest, column, index) => rest - coefficients[index]! * column[span]!, value),
    ),
  };
}

/** Trusts calm hours over sunny ones, and hardly trusts a span with a door or an oven open. */
function trustIn(unexplained: Float64Array, parts: Grouping, weights: Float64Array): Float64Array {
  const usual = groupMeans(unexplained, parts, weights);
  const surprise = unexplained.map((value, span) => Math.abs(value - usual[parts.of[span]!]!));
  const spreads = groupMeans(surprise, parts);
  return surprise.map((value, span) => {
    const spread = Math.max(NOISE_FLOOR, spreads[parts.of[span]!]!);
    return 1 / (spread ** 2 + (value / 2) ** 2);
  });
}

/** Replays the valve through each unbroken three hours and compares the end with what was measured. */
function replay(
  model: Parameters<typeof stepper>[0],
  readings: readonly ThermalReading[],
  starts: readonly number[],
): Pick<ThermalModel, 'state' | 'error'> | null {
  const step = stepper(model);
  const misses: number[] = [];
  let { state } = model;
  let followed = 0;
  for (let span = 0; span + CHECK_SPANS <= starts.length; span++) {
    const first = starts[span]!;
    const last = first + CHECK_SPANS * SPAN_STEPS;
    if (starts[span + CHECK_SPANS - 1] !== last - SPAN_STEPS) continue;
    state = stateAfter({ ...model, state }, readings.slice(followed, first + 1));
    followed = first + 1;
    const forecast = { ...state };
    for (const reading of readings.slice(first + 1, last + 1)) {
      step(forecast, dutyOf(reading, model.systemMode), reading.outdoor ?? forecast.temp);
    }
    misses.push(Math.abs(forecast.temp - readings[last]!.temp));
    span += CHECK_SPANS - 1;
  }
  if (misses.length === 0) return null;
  return {
    state: stateAfter({ ...model, state }, readings.slice(followed)),
    error: quantile(misses, 0.75),
  };
}

/**
 * Fits a room's model for one season to its readings, oldest first.
 * Null while they do not show the room answering to its valve and to the weather.
 */
export function fitThermalModel(
  readings: readonly ThermalReading[],
  systemMode: SystemMode,
): ThermalModel | null {
  const observations = observe(readings, systemMode);
  const { starts, change, firstMassTemp } = observations;
  const usableHours = starts.length * SPAN_STEPS * STEP_HOURS;
  if (usableHours < MIN_FIT_HOURS) return null;

  const candidates = candidatesFor(observations);
  const parts = {
    count: PARTS_OF_DAY,
    of: starts.map((start) => partOfDay(readings[start + SPAN_STEPS / 2]!.at, PARTS_OF_DAY)),
  };
  let weights: Float64Array = new Float64Array(starts.length).fill(1);
  let fit = bestFit(candidates, change, regressor(change, parts, weights), systemMode);
  for (let round = 0; round < REWEIGHTINGS; round++) {
    weights = trustIn(fit?.unexplained ?? change, parts, weights);
    fit = bestFit(candidates, change, regressor(change, parts, weights), systemMode);
  }
  if (!fit) return null;

  const { at, temp } = readings[0]!;
  const model = {
    systemMode,
    ...fit.dynamics,
    gains: [...groupMeans(fit.unexplained, parts)].map((gain) => gain / (SPAN_STEPS * STEP_HOURS)),
    state: { at, temp, output: 0, emitterTemp: firstMassTemp, massTemp: firstMassTemp },
  };
  const checked = replay(model, readings, starts);
  if (!checked) return null;
  const activeHours = observations.valveHours.reduce((sum, hours) => sum + hours, 0);
  const good =
    usableHours >= GOOD.usableHours &&
    Math.min(activeHours, usableHours - activeHours) >= GOOD.activeHours &&
    checked.error <= GOOD.error;
  return { ...model, ...checked, usableHours, good };
}
