import type { DayBlock, Level, RoomFacts } from '../contract';
import {
  DAY,
  MINUTE,
  MINUTES_PER_DAY,
  WEEK,
  dayNumber,
  instantOnDay,
  localDayNumber,
  minutesOf,
  weekdayOfDayNumber,
} from '../time';
import { WEEKDAYS } from './defaults';

export interface Period {
  start: number;
  end: number;
}

type ScheduledRoom = Pick<RoomFacts, 'schedule' | 'timezone'>;

function comfortMinutes(blocks: DayBlock[]): Period[] {
  return blocks
    .filter(({ level }) => level === 'comfort')
    .map(({ start, end }) => ({ start: minutesOf(start), end: minutesOf(end) }))
    .sort((a, b) => a.start - b.start);
}

function onDay(day: number, minutes: Period[], zone: string): Period[] {
  const midnight = instantOnDay(day, 0, zone);
  // Asking the zone about every edge is the slow part, and only a clock change needs it.
  const clocksChange = instantOnDay(day + 1, 0, zone) - midnight !== DAY;
  const at = (minute: number): number =>
    clocksChange ? instantOnDay(day, minute, zone) : midnight + minute * MINUTE;
  return minutes.map(({ start, end }) => ({ start: at(start), end: at(end) }));
}

/**
 * Scheduled comfort in order, with touching blocks joined, for the local days from just before
 * `from` through `to`. Its edges are exact within that span. `to` may be Infinity.
 */
export function* comfortPeriods(
  { schedule, timezone }: ScheduledRoom,
  from: number,
  to: number,
): Generator<Period> {
  if (!schedule) return;
  const week = WEEKDAYS.map((weekday) =>
    comfortMinutes(schedule.blocks.filter((block) => block.weekday === weekday)),
  );
  const weeklyComfort = week.flat().reduce((sum, { start, end }) => sum + end - start, 0);
  const weekNeverChanges = weeklyComfort === 0 || weeklyComfort === 7 * MINUTES_PER_DAY;
  const exceptions = schedule.exceptions.map((exception) => ({
    first: dayNumber(exception.from),
    last: dayNumber(exception.to),
    blocks: exception.blocks,
  }));
  const lastDay = to === Infinity ? to : localDayNumber(to, timezone);

  let open: Period | null = null;
  let day = localDayNumber(from - 1, timezone);
  while (day <= lastDay && day !== Infinity) {
    const today = day;
    const exception = exceptions.find(({ first, last }) => first <= today && today <= last);
    const minutes = exception ? comfortMinutes(exception.blocks) : week[weekdayOfDayNumber(today)];
    for (const { start, end } of onDay(today, minutes ?? [], timezone)) {
      if (open && start <= open.end) {
        open.end = Math.max(open.end, end);
      } else if (start < end) {
        if (open) yield open;
        open = { start, end };
      }
    }

    // A week of one level has nothing to find before the next exception, however far off.
    const skips = weekNeverChanges && !exception;
    day = skips
      ? Math.min(...exceptions.map(({ first }) => first).filter((first) => first > today))
      : today + 1;
    const midnight = day === Infinity ? day : instantOnDay(day, 0, timezone);
    if (open && skips && weeklyComfort > 0) open.end = midnight;
    if (open && open.end < midnight) {
      yield open;
      open = null;
    }
  }
  if (open) yield open;
}

/** Where comfort is scheduled to start, from `from` and before `to`, ahead of any early start. */
export function comfortStarts(facts: ScheduledRoom, from: number, to: number): number[] {
  return Array.from(comfortPeriods(facts, from, to), ({ start }) => start).filter(
    (start) => from <= start && start < to,
  );
}

/**
 * Where an "until next schedule" hold ends: at the schedule's next change of level, or after 24 h
 * where the coming week has none, so that an exception months away cannot keep a hold alive.
 */
export function nextLevelChange(facts: ScheduledRoom, now: number): number {
  const horizon = now + WEEK;
  for (const { start, end } of comfortPeriods(facts, now, horizon)) {
    const change = start > now ? start : end;
    if (change > now && change <= horizon) return change;
  }
  return now + DAY;
}

/** The level that the schedule asks for, whatever may outrank it. */
export function scheduledLevel(facts: ScheduledRoom, at: number): Level {
  const periods = Array.from(comfortPeriods(facts, at, at));
  return periods.some(({ start, end }) => start <= at && at < end) ? 'comfort' : 'eco';
}
