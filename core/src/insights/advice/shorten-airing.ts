import { median } from 'simple-statistics';
import { ADVISED_AIRING_MINUTES, type Advice, type ThermalModel } from '../../contract';
import { energySign } from '../demand';
import { driftOf } from '../drift';
import type { LearnedRoom } from '../learned-room';
import { sumBy } from '../numbers';
import { READING_MINUTES, type Airing, type RoomDay } from '../room-day';

const LONG_AIRING_MINUTES = 25;
/** It is only advice while it is still a habit. */
const HABIT = { days: 28, times: 4 };
/** With outdoor air any closer to the room's, an open window costs next to nothing. */
const MIN_DIFFERENCE = 3;
/** In the model's unit: °C an hour for each degree of difference. */
const MAX_WINDOW_LOSS = 12;

type CostlyAiring = Airing & { outdoor: number };

/** The runtime that makes up for an airing's time past the advised length. */
function excessCost(model: ThermalModel, airing: CostlyAiring): number {
  const { startTemp: temp, endTemp, outdoor, minutes } = airing;
  const tempsAt = (windowLoss: number): Float32Array =>
    driftOf(model, { temp, outdoor, minutes, windowLoss });

  // How wide the window stood shows in how far the room fell.
  let windowLoss = MAX_WINDOW_LOSS / 2;
  for (let step = windowLoss / 2; step > 0.005; step /= 2) {
    const reached = tempsAt(windowLoss).at(-1) ?? temp;
    windowLoss += Math.abs(reached - outdoor) > Math.abs(endTemp - outdoor) ? step : -step;
  }
  const degreeMinutes = tempsAt(windowLoss)
    .subarray(ADVISED_AIRING_MINUTES / READING_MINUTES + 1)
    .reduce((total, inside) => total + (inside - outdoor) * READING_MINUTES, 0);
  return (windowLoss * degreeMinutes) / model.power;
}

export function shortenAiring({
  room,
  model,
  seasonDays,
}: LearnedRoom): { advice: Advice; savedMinutes: number } | null {
  const longAiringsOn = (days: RoomDay[]): CostlyAiring[] =>
    days
      .flatMap(({ airings }) => airings)
      .filter(
        (airing): airing is CostlyAiring =>
          airing.minutes >= LONG_AIRING_MINUTES &&
          airing.outdoor !== null &&
          energySign(model.systemMode) * (airing.startTemp - airing.outdoor) >= MIN_DIFFERENCE,
      );
  if (longAiringsOn(seasonDays.slice(-HABIT.days)).length < HABIT.times) return null;

  const airings = longAiringsOn(seasonDays);
  const mean = (field: keyof Airing): number =>
    sumBy(airings, (airing) => airing[field]) / airings.length;
  const cost = excessCost(model, {
    minutes: mean('minutes'),
    startTemp: mean('startTemp'),
    endTemp: mean('endTemp'),
    outdoor: mean('outdoor'),
  });
  const timesPerDay = airings.length / seasonDays.length;
  return {
    advice: {
      kind: 'shortenAiring',
      roomId: room.id,
      timesPerWeek: Math.max(1, Math.round(7 * timesPerDay)),
      typicalMinutes: Math.round(median(airings.map(({ minutes }) => minutes))),
    },
    savedMinutes: cost * timesPerDay,
  };
}
