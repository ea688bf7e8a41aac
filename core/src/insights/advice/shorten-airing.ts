import { median } from 'simple-statistics';
import { ADVISED_AIRING_MINUTES, type Advice } from '../../contract';
import { MINUTES_PER_DAY } from '../../time';
import { energySign } from '../demand';
import type { LearnedRoom } from '../learned-room';
import { sumBy } from '../numbers';
import type { Airing, RoomDay } from '../room-day';

const LONG_AIRING_MINUTES = 25;
/** It is only advice while it is still a habit. */
const HABIT = { days: 28, times: 4 };
/**
 * Once the air is swapped, what leaves by the window comes out of the walls. Per degree that the
 * air has fallen, they give up about this many times what the closed room loses per degree.
 */
const WALL_FLOW_RATIO = 8;

export function shortenAiring(known: LearnedRoom): { advice: Advice; savedMinutes: number } | null {
  const { room, model, fit, seasonDays } = known;
  const sign = energySign(model.systemMode);
  // An open window that cools a room in summer is doing the household a favour.
  const costlyOn = (days: RoomDay[]): Airing[] =>
    days
      .flatMap(({ airings }) => airings)
      .filter(({ minutes, fall }) => minutes >= LONG_AIRING_MINUTES && sign * fall > 0);
  if (costlyOn(seasonDays.slice(-HABIT.days)).length < HABIT.times) return null;

  const airings = costlyOn(seasonDays);
  const degreeDays =
    sumBy(airings, ({ minutes, fall }) => sign * fall * (minutes - ADVISED_AIRING_MINUTES)) /
    MINUTES_PER_DAY;
  return {
    advice: {
      kind: 'shortenAiring',
      roomId: room.id,
      timesPerWeek: Math.max(1, Math.round((7 * airings.length) / seasonDays.length)),
      typicalMinutes: Math.round(median(airings.map(({ minutes }) => minutes))),
    },
    savedMinutes: (WALL_FLOW_RATIO * degreeDays * fit.minutesPerDegree) / seasonDays.length,
  };
}
