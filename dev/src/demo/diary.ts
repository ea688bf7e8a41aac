import { PROPOSED_SETBACK, type RoomFacts, type SystemMode } from '@roomtide/core/contract';
import { DAY, HOUR, localDate, localTime, weekdayOf } from '@roomtide/core/time';
import { HOUSE_TIMEZONE } from '../house';
import type { Diary } from '../world/past';

const COOLING = { from: '06-01', until: '09-10' };
const THURSDAY = 4;

/** By the month, day and time at which they start, every year. */
const OUTINGS: Record<string, { type: RoomFacts['modes'][number]['type']; lasts: number }> = {
  '02-07 09:00': { type: 'holiday', lasts: 6 * DAY },
  '03-21 19:00': { type: 'party', lasts: 7 * HOUR },
  '04-11 10:00': { type: 'away', lasts: 2 * DAY },
  '07-25 08:00': { type: 'holiday', lasts: 9 * DAY },
  '10-24 10:00': { type: 'away', lasts: 3 * DAY },
  '12-31 19:00': { type: 'party', lasts: 8 * HOUR },
};

export function seasonAt(instant: number): SystemMode {
  const day = localDate(instant, HOUSE_TIMEZONE).slice(5);
  return day >= COOLING.from && day < COOLING.until ? 'cooling' : 'heating';
}

/** What the Elm Street household did with the app before the demo begins. */
export const elmStreetDiary: Diary = (room, at, { schedule }) => {
  const systemMode = seasonAt(at);
  const time = localTime(at, HOUSE_TIMEZONE);
  const outing = OUTINGS[`${localDate(at, HOUSE_TIMEZONE).slice(5)} ${time}`];
  if (outing) {
    const { type, lasts } = outing;
    const setbackTemp = type === 'holiday' ? PROPOSED_SETBACK[systemMode] : null;
    return { systemMode, modes: [{ type, startAt: at, endAt: at + lasts, setbackTemp }] };
  }

  const worksLate = time === '19:00' && weekdayOf(localDate(at, HOUSE_TIMEZONE)) === THURSDAY;
  if (room.name === 'Office' && worksLate && schedule) {
    const temp = systemMode === 'heating' ? schedule.comfortHeat : schedule.comfortCool;
    return { systemMode, hold: { temp, until: at + 3 * HOUR } };
  }
  return { systemMode };
};
