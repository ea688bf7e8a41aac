import { median } from 'simple-statistics';
import { ADVISED_AIRING_MINUTES, type Advice } from '../../contract';
import { energySign } from '../../schedule';
import { sumBy } from '../numbers';
import type { Airing } from '../room-day';
import type { LearnedRoom, SeasonStudy } from '../study';

const LONG_AIRING_MINUTES = 25;
/** It is only advice while it is still a habit. */
const HABIT = { days: 28, times: 4 };
/**
 * Once the air is swapped, what leaves by the window comes out of the walls. Per degree that the
 * air has fallen, they give up about this many times what the closed room loses per degree.
 */
const WALL_FLOW_RATIO = 8;

export function shortenAiring(
  { room, days, balance, power }: LearnedRoom,
  { season, activeDays }: SeasonStudy,
): { advice: Advice; saved: number } | null {
  const sign = energySign(season);
  // An open window that cools a room in summer is doing the household a favour.
  const costlyOn = (places: number[]): Airing[] =>
    places
      .flatMap((place) => days[place]?.airings ?? [])
      .filter(({ minutes, fall }) => minutes >= LONG_AIRING_MINUTES && sign * fall > 0);
  if (costlyOn(activeDays.slice(-HABIT.days)).length < HABIT.times) return null;

  const airings = costlyOn(activeDays);
  const degreeHours =
    sumBy(airings, ({ minutes, fall }) => sign * fall * (minutes - ADVISED_AIRING_MINUTES)) / 60;
  return {
    advice: {
      kind: 'shortenAiring',
      roomId: room.id,
      timesPerWeek: Math.max(1, Math.round((7 * airings.length) / activeDays.length)),
      typicalMinutes: Math.round(median(airings.map(({ minutes }) => minutes))),
    },
    saved: WALL_FLOW_RATIO * degreeHours * balance.loss * power,
  };
}
