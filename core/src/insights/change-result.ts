import type { ChangeResult } from '../contract';
import { MINUTES_PER_DAY, addDays } from '../time';
import { doubtAbout, estimateOf } from './estimate';
import { sumBy } from './numbers';
import type { DayRange } from './room-hours';
import { livedWeek } from './target-series';
import type { Steps } from './steps';
import { learnedDuring, placeOf, placesIn, usedOn, type SeasonStudy } from './study';
import { extraByDay } from './what-if';

const TRIAL = { daysBefore: 28, daysAfter: 14, minDays: 7 };

/** Without trips, and without the day after one, on which the walls are brought back to temperature. */
function ordinaryDays({ activeDays, rooms }: SeasonStudy, { from, until }: DayRange): number[] {
  const isTrip = (day: number): boolean =>
    rooms.some(({ days }) => (days[day]?.absentMinutes ?? 0) > MINUTES_PER_DAY / 2);
  return activeDays.filter((day) => from <= day && day < until && !isTrip(day) && !isTrip(day - 1));
}

/**
 * What a change to some rooms saved the home in the two weeks after it: those days as they were
 * measured, against the same days with the settings of the weeks before.
 */
export function* changeResult(
  study: SeasonStudy,
  roomIds: string[],
  changedOn: string,
): Steps<ChangeResult> {
  const readyOn = addDays(changedOn, TRIAL.daysAfter + 1);
  if (study.today < readyOn) return { status: 'waiting', readyOn };

  const trial = { from: placeOf(study, changedOn), until: placeOf(study, readyOn) };
  const before = ordinaryDays(study, { from: trial.from - TRIAL.daysBefore, until: trial.from });
  const after = ordinaryDays(study, { ...trial, from: trial.from + 1 });
  const changed = learnedDuring(study, trial).filter(({ room }) => roomIds.includes(room.id));
  if (changed.length === 0 || Math.min(before.length, after.length) < TRIAL.minDays)
    return { status: 'fewDays' };

  const extra = yield* extraByDay(
    study.plant,
    changed.map((room) => [room, livedWeek(room.hours, before)]),
    placesIn(trial),
  );
  const [saved, used] = [sumBy(after, (day) => extra[day] ?? 0), usedOn(study.rooms, after)];
  return { status: 'ready', ...estimateOf(saved, used, doubtAbout('result', study.season)) };
}
