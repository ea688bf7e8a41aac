import type { RoomFacts } from '../contract';
import { DAY, MINUTE, WEEK, instantOnDay, localDayNumber } from '../time';
import { type ComfortPeriod, comfortCalendar } from './comfort-calendar';
import { levelTemp } from './temperatures';

type ScheduledRoom = Pick<RoomFacts, 'schedule' | 'timezone' | 'systemMode'>;

function onDay(day: number, minutes: ComfortPeriod[], zone: string): ComfortPeriod[] {
  const midnight = instantOnDay(day, 0, zone);
  // Asking the zone about every edge is the slow part, and only a clock change needs it.
  const clocksChange = instantOnDay(day + 1, 0, zone) - midnight !== DAY;
  const at = (minute: number): number =>
    clocksChange ? instantOnDay(day, minute, zone) : midnight + minute * MINUTE;
  return minutes.map(({ start, end, temp }) => ({ start: at(start), end: at(end), temp }));
}

/**
 * Scheduled comfort in order, with touching blocks of one temperature joined, for the local days
 * from just before `from` through `to`. Its edges are exact within that span. `to` may be Infinity.
 */
export function* comfortPeriods(
  { schedule, timezone, systemMode }: ScheduledRoom,
  from: number,
  to: number,
): Generator<ComfortPeriod> {
  if (!schedule) return;
  const calendar = comfortCalendar(schedule, systemMode);
  const lastDay = to === Infinity ? to : localDayNumber(to, timezone);

  let open: ComfortPeriod | null = null;
  let day = localDayNumber(from - 1, timezone);
  while (day <= lastDay && day !== Infinity) {
    const periods = onDay(day, calendar.minutesOn(day), timezone);
    for (const period of periods) {
      if (open && period.start <= open.end && period.temp === open.temp) {
        open.end = Math.max(open.end, period.end);
      } else if (period.start < period.end) {
        if (open) yield open;
        open = period;
      }
    }

    const tomorrow = day + 1;
    day = calendar.nextDayToLookAt(day);
    const midnight = day === Infinity ? day : instantOnDay(day, 0, timezone);
    if (open && day > tomorrow && periods.length > 0) open.end = midnight;
    if (open && open.end < midnight) {
      yield open;
      open = null;
    }
  }
  if (open) yield open;
}

/**
 * Where comfort, or another comfort temperature, is scheduled to start: from `from` and before
 * `to`, ahead of any early start.
 */
export function comfortStarts(facts: ScheduledRoom, from: number, to: number): number[] {
  return Array.from(comfortPeriods(facts, from, to), ({ start }) => start).filter(
    (start) => from <= start && start < to,
  );
}

/**
 * Where an "until next schedule" hold ends: at the schedule's next change of level or temperature,
 * or after 24 h where the coming week has none, so that an exception months away cannot keep a
 * hold alive.
 */
export function nextLevelChange(facts: ScheduledRoom, now: number): number {
  const horizon = now + WEEK;
  for (const { start, end } of comfortPeriods(facts, now, horizon)) {
    const change = start > now ? start : end;
    if (change > now && change <= horizon) return change;
  }
  return now + DAY;
}

/** The temperature that the schedule asks for, whatever may outrank it. */
export function scheduledTemp(facts: ScheduledRoom, at: number): number {
  const periods = Array.from(comfortPeriods(facts, at, at));
  const comfort = periods.find(({ start, end }) => start <= at && at < end);
  return comfort?.temp ?? levelTemp(facts.schedule, facts.systemMode, 'eco');
}
