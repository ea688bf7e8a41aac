import type { RoomFacts, Stretch } from '../contract';
import { addDays, instantOf, localDate, localTime } from '../time';
import { timeline } from './timeline';

export interface ComingDay {
  date: string;
  /** A dated exception replaces the weekday's blocks. */
  isException: boolean;
  /** `start` and `end` are on the home's clock, up to "24:00". */
  stretches: (Stretch & { start: string; end: string })[];
}

/** The timeline cut into the home's days: the rest of today or all of `first`, and `days` more. */
export function comingDays(
  facts: RoomFacts,
  now: number,
  days: number,
  first = localDate(now, facts.timezone),
): ComingDay[] {
  const { timezone, schedule } = facts;
  return Array.from({ length: days + 1 }, (_, ahead) => {
    const date = addDays(first, ahead);
    const dayStart = Math.max(now, instantOf(date, '00:00', timezone));
    const stretches = timeline(facts, dayStart, instantOf(date, '24:00', timezone))
      .map((stretch) => ({ ...stretch, start: localTime(stretch.at, timezone) }))
      .map((stretch, index, all) => ({ ...stretch, end: all[index + 1]?.start ?? '24:00' }));
    const isException = schedule?.exceptions.some(({ from, to }) => from <= date && date <= to);
    return { date, isException: isException ?? false, stretches };
  });
}
