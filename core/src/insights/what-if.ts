import { clamp } from '../rounding';
/* eslint-disable @typescript-eslint/no-non-null-assertion -- parallel series of one length */
import { sumOfKnown } from './numbers';
import type { DayRange } from './room-hours';
import type { Settings } from './settings';
import type { LearnedRoom } from './study';

/** Heat that ran this far above the target was a warm-up for what came next. */
const WARM_UP_DEGREES = 1;

function isSteady(targets: Float32Array, first: number, count: number): boolean {
  for (let slot = first + 1; slot < first + count; slot += 1) {
    if (targets[slot] !== targets[first]) return false;
  }
  return true;
}

/**
 * Lives some days again with other settings, and gives the energy that each would have taken more.
 * Only the difference from what really happened is simulated, so weather, sun, people and airing
 * stay exactly as they were, without having to be known.
 */
export function extraByDay(
  { power, hours, given, balance, response }: LearnedRoom,
  { targets, perHour }: Settings,
  { from, until }: DayRange,
): Float32Array {
  const { indoor, target } = hours;
  const { quick, storeHours, excess } = response;
  const degreesPerOutput = 1 / balance.loss;
  const reach = quick + 0.5 / storeHours;
  const [push, intoWalls] = [1 / reach, 1 / (1 + reach) / storeHours];
  const extra = new Float32Array(until);
  // How much warmer the walls are than they were. Output is counted in the degrees that it holds.
  let walls = 0;

  for (let day = from; day < until; day += 1) {
    const firstSlot = (24 * day * perHour) % targets.length;
    let degreeHours = 0;
    for (let ofDay = 0; ofDay < 24; ofDay += 1) {
      const hour = 24 * day + ofDay;
      const was = target[hour]!;
      const temp = indoor[hour]!;
      const gave = given[hour]! * degreesPerOutput;
      let more = 0;
      if (!Number.isNaN(was + temp + gave)) {
        const spare = gave < degreesPerOutput ? degreesPerOutput - gave : 0;
        const slot = firstSlot + ofDay * perHour;
        const parts = isSteady(targets, slot, perHour) ? 1 : perHour;
        for (let part = 0; part < parts; part += 1) {
          const setting = targets[slot + part]!;
          if (Number.isNaN(setting) || (setting < was && temp > was + WARM_UP_DEGREES)) continue;
          // The real regulator's swings stay: a setting no lower never makes the room cooler.
          const warmer = clamp(
            setting + excess - temp,
            setting < was ? -Infinity : walls < 0 ? walls : 0,
            setting > was ? Infinity : walls > 0 ? walls : 0,
          );
          more += clamp(warmer + (warmer - walls) * push, -gave, spare);
        }
        if (parts > 1) more /= parts;
      }
      walls += (more - walls) * intoWalls;
      degreeHours += more;
    }
    extra[day] = degreeHours * balance.loss * power;
  }
  return extra;
}

export function extraOver(learned: LearnedRoom, settings: Settings, range: DayRange): number {
  return sumOfKnown(extraByDay(learned, settings, range), range.from);
}
