import { clamp } from '../rounding';
/* eslint-disable @typescript-eslint/no-non-null-assertion -- parallel series of one length */
import { USUAL, type HeatBalance } from './heat-balance';
import { regress } from './regression';
import type { RoomHours } from './room-hours';

const EMITTER_HOURS = [0.3, 1, 2.5];
const FITTED_DAYS = 28;
/** Over this many hours a room's real change stands clear of its sensor's steps. */
const SPAN = 3;
/** Nothing says which way the windows face, so a span with this many W/m² counts half. */
const HALF_TRUSTED_SUN = 50;
/** This close to its target, and soon after running, a room is being regulated. */
const REGULATED_DEGREES = 1;
const USUAL_QUICK = { value: 0.06, spread: 0.05 };
const PLAUSIBLE = { quick: [0.01, 0.3], storeHours: [8, 300] } as const;

/** How a room's temperature follows its output, counted in the degrees that this output holds. */
export interface RoomResponse {
  /** How far the emitter lags its valve. */
  emitterHours: number;
  /** The share of a change that the air shows at once. */
  quick: number;
  /** The hours in which the unheated room, walls included, loses 63% of its lead. */
  storeHours: number;
  /** How far above its target the regulator tends to keep it. */
  excess: number;
}

/** What the emitter gives off in each hour, from a day on. */
export function emitted(output: Float32Array, emitterHours: number, fromDay = 0): Float32Array {
  const kept = Math.exp(-1 / emitterHours);
  const keptOnAverage = emitterHours * (1 - kept);
  const given = new Float32Array(output.length);
  let level = 0;
  for (let hour = 24 * fromDay; hour < output.length; hour += 1) {
    const aim = output[hour]!;
    given[hour] = aim + (level - aim) * keptOnAverage;
    level = aim + (level - aim) * kept;
    if (!(level > 1e-6)) level = 0;
  }
  return given;
}

function excessOf({ indoor, target, output }: RoomHours, days: number[]): number {
  let [degrees, count, ranAt] = [0, 1, -Infinity];
  for (const day of days) {
    for (let hour = 24 * day; hour < 24 * day + 24; hour += 1) {
      if (output[hour]! > 0) ranAt = hour;
      const above = indoor[hour]! - target[hour]!;
      if (hour - ranAt > SPAN || !(Math.abs(above) < REGULATED_DEGREES)) continue;
      degrees += above;
      count += 1;
    }
  }
  return degrees / count;
}

/** From the middle of the first hour to the middle of the last. */
function overSpan(values: Float32Array, first: number): number {
  let sum = (values[first]! + values[first + SPAN]!) / 2;
  for (let hour = first + 1; hour < first + SPAN; hour += 1) sum += values[hour]!;
  return sum;
}

function spansOf(
  { indoor, outdoor, sun, target }: RoomHours,
  given: Float32Array,
  { loss, freeDegrees, sunDegrees }: HeatBalance,
  days: number[],
): number[][] {
  const rows: number[][] = [];
  for (const day of days) {
    for (let last = Math.max(24 * day, SPAN); last < 24 * day + 24; last += 1) {
      const first = last - SPAN;
      const sunshine = overSpan(sun, first);
      const lead = overSpan(indoor, first) - overSpan(outdoor, first);
      const surplus =
        overSpan(given, first) / loss + freeDegrees * SPAN + sunDegrees * sunshine - lead;
      if (Number.isNaN(surplus + overSpan(target, first))) continue;
      const trust = 1 / Math.sqrt(1 + (sunshine / SPAN / HALF_TRUSTED_SUN) ** 2);
      rows.push([
        (trust * (given[last]! - given[first]!)) / loss,
        trust * surplus,
        trust * sunDegrees * (sun[last]! - sun[first]!),
        trust * sunDegrees * sunshine,
        trust * SPAN,
        trust * (indoor[last]! - indoor[first]!),
      ]);
    }
  }
  return rows;
}

/** Fitted to the days on which the room ran most. */
export function fitResponse(hours: RoomHours, balance: HeatBalance, days: number[]): RoomResponse {
  const { output } = hours.daily;
  const busiest = days
    .filter((day) => output[day]! > 0)
    .sort((a, b) => output[b]! - output[a]!)
    .slice(0, FITTED_DAYS)
    .sort((a, b) => a - b);
  const usualRate = 1 / USUAL.storeHours.value;
  const { emitterHours, factors } = EMITTER_HOURS.map((emitterHours) => ({
    emitterHours,
    ...regress(
      spansOf(hours, emitted(hours.output, emitterHours, busiest[0]), balance, busiest),
      [
        USUAL_QUICK,
        { value: usualRate, spread: usualRate },
        // What the balance has wrong about the sun and the free heat.
        { value: USUAL_QUICK.value, spread: 0.1 },
        { value: 0, spread: 0.05 },
        { value: 0, spread: 0.5 },
      ],
      { scatter: 0.3, alike: SPAN },
    ),
  })).reduce((best, fit) => (fit.scatter < best.scatter ? fit : best));
  const [quick, rate] = factors;
  return {
    emitterHours,
    quick: clamp(quick.value, ...PLAUSIBLE.quick),
    storeHours: clamp(1 / Math.max(0, rate.value), ...PLAUSIBLE.storeHours),
    excess: excessOf(hours, busiest),
  };
}
