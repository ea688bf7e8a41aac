/* eslint-disable @typescript-eslint/no-non-null-assertion -- parallel series of one length */
// Lives some days again with other settings. Only the difference from what really happened is
// simulated, so weather, sun, people and airing stay exactly as they were, without having to be known.
import { clamp } from '../rounding';
import { sumOfKnown } from './numbers';
import { readiness, type Plant } from './plant';
import type { TargetSeries } from './target-series';
import type { Steps } from './steps';
import type { LearnedRoom } from './study';

/** Heat that ran this far above the target was a warm-up for what came next. */
const WARM_UP_DEGREES = 1;

export type TargetsByRoom = Iterable<readonly [LearnedRoom, TargetSeries]>;

interface Difference {
  /** By day. */
  energy: Float32Array;
  /** By hour. */
  flow: Float32Array;
}

function isSteady(targets: Float32Array, first: number, count: number): boolean {
  for (let slot = first + 1; slot < first + count; slot += 1) {
    if (targets[slot] !== targets[first]) return false;
  }
  return true;
}

/** Heat is counted in the degrees that it holds the room above the outdoors. */
function addRoom(
  { energy, flow }: Difference,
  { power, hours, given, balance, response }: LearnedRoom,
  { targets, perHour }: TargetSeries,
  days: number[],
): void {
  const { indoor, target } = hours;
  const { quick, storeHours, excess } = response;
  const full = 1 / balance.loss;
  const reach = quick + 0.5 / storeHours;
  const [push, intoWalls] = [1 / reach, 1 / (1 + reach) / storeHours];
  let wallsWarmer = 0;

  for (const day of days) {
    const firstSlot = (24 * day * perHour) % targets.length;
    let degreeHours = 0;
    for (let ofDay = 0; ofDay < 24; ofDay += 1) {
      const hour = 24 * day + ofDay;
      const was = target[hour]!;
      const temp = indoor[hour]!;
      const gave = given[hour]! * full;
      let more = 0;
      if (!Number.isNaN(was + temp + gave)) {
        const slot = firstSlot + ofDay * perHour;
        const parts = isSteady(targets, slot, perHour) ? 1 : perHour;
        for (let part = 0; part < parts; part += 1) {
          const setting = targets[slot + part]!;
          if (Number.isNaN(setting) || (setting < was && temp > was + WARM_UP_DEGREES)) continue;
          // The real regulator's swings stay: a setting no lower never makes the room cooler.
          const warmer = clamp(
            setting + excess - temp,
            setting < was ? -Infinity : Math.min(0, wallsWarmer),
            setting > was ? Infinity : Math.max(0, wallsWarmer),
          );
          more += clamp(warmer + (warmer - wallsWarmer) * push, -gave, Math.max(0, full - gave));
        }
        if (parts > 1) more /= parts;
      }
      wallsWarmer += (more - wallsWarmer) * intoWalls;
      degreeHours += more;
      flow[hour]! += more * balance.loss;
    }
    energy[day]! += degreeHours * balance.loss * power;
  }
}

function addPlant({ energy, flow }: Difference, plant: Plant, days: number[]): void {
  for (const day of days) {
    let moreHours = 0;
    for (let hour = 24 * day; hour < 24 * day + 24; hour += 1) {
      const was = plant.flow[hour]!;
      moreHours += readiness(was + flow[hour]!) - readiness(was);
    }
    energy[day] = plant.delivered * (energy[day]! + plant.standby * moreHours);
  }
}

/** The energy that the home would have taken more, by the day's place. */
export function* extraByDay(
  plant: Plant,
  rooms: TargetsByRoom,
  days: number[],
): Steps<Float32Array> {
  const hours = plant.flow.length;
  const difference = { energy: new Float32Array(hours / 24), flow: new Float32Array(hours) };
  for (const [room, settings] of rooms) addRoom(difference, room, settings, days);
  addPlant(difference, plant, days);
  yield;
  return difference.energy;
}

export function* extraOver(plant: Plant, rooms: TargetsByRoom, days: number[]): Steps<number> {
  return sumOfKnown(yield* extraByDay(plant, rooms, days));
}
