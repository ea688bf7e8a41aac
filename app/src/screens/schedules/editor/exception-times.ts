import {
  weekdayName,
  type Schedule,
  type ScheduleBlock,
  type ScheduleException,
} from '@roomtide/core/contract';
import { exceptionBlocks } from '@roomtide/core/schedule';
import { addDays, daysBetween, weekdayOf } from '@roomtide/core/time';

/** What an exception can follow: this schedule's blocks as stored, and the home's other schedules. */
export interface Followable {
  ownBlocks: ScheduleBlock[];
  otherSchedules: Schedule[];
}

export const NO_COMFORT = 'Eco all day';

/** The comfort times of an exception's first week, with days in a row that are alike on one line. */
export function exceptionTimes(
  exception: ScheduleException,
  { ownBlocks, otherSchedules }: Followable,
): { days: string; times: string }[] {
  const blocks = exceptionBlocks(exception, ownBlocks, otherSchedules) ?? [];
  const lines: { names: string[]; times: string }[] = [];
  for (let day = 0; day <= Math.min(6, daysBetween(exception.from, exception.to)); day += 1) {
    const weekday = weekdayOf(addDays(exception.from, day));
    const comfort = blocks.filter(
      (block) => block.level === 'comfort' && (block.weekday ?? weekday) === weekday,
    );
    // The word joiner keeps a span on one line.
    const times = comfort.map(({ start, end }) => `${start}–\u2060${end}`).join(', ') || NO_COMFORT;
    const name = weekdayName(weekday).slice(0, 3);
    const last = lines.at(-1);
    if (last?.times === times) last.names.push(name);
    else lines.push({ names: [name], times });
  }
  return lines.map(({ names, times }) => ({
    days: names.length === 7 ? 'Every day' : [...new Set([names[0], names.at(-1)])].join('–'),
    times,
  }));
}
