import { type HolidayEdge, MAX_BOOKED_HOLIDAYS, MAX_HOLIDAY_DAYS } from '@roomtide/core/contract';
import { DAY, instantOf } from '@roomtide/core/time';
import type { ModeRow } from '../../models/modes';
import { conflict, invalid } from '../../refusal';

const MAX_BOOKING_YEARS = 2;

interface HolidayPeriod {
  startAt: number;
  endAt: number;
}

export function edgeInstant(edge: HolidayEdge, zone: string): number {
  return typeof edge === 'string' ? Date.parse(edge) : instantOf(edge.date, edge.time, zone);
}

/** Refuses dates that no holiday may have, or that clash with one of the other modes. */
export function checkHoliday(
  { startAt, endAt }: HolidayPeriod,
  others: ModeRow[],
  now: number,
): void {
  if (endAt <= startAt) throw invalid({ endAt: 'The holiday must end after it starts' });
  if (endAt <= now) throw invalid({ endAt: 'That end has already passed' });
  if (endAt - startAt > MAX_HOLIDAY_DAYS * DAY) {
    throw invalid({ endAt: `A holiday lasts at most ${MAX_HOLIDAY_DAYS} days` });
  }
  if (startAt > now + MAX_BOOKING_YEARS * 365 * DAY) {
    throw invalid({ startAt: `Book at most ${MAX_BOOKING_YEARS} years ahead` });
  }
  // A holiday that starts now replaces the running one, so only a later one can clash with that.
  const holidays = others.filter(
    ({ type, state }) => type === 'holiday' && (state === 'scheduled' || startAt > now),
  );
  if (holidays.some((other) => other.startAt < endAt && startAt < (other.endAt ?? Infinity))) {
    throw conflict(
      'holiday_overlap',
      'These dates overlap another holiday. Change that one instead.',
    );
  }
  if (holidays.length >= MAX_BOOKED_HOLIDAYS) {
    throw conflict('limit', `At most ${MAX_BOOKED_HOLIDAYS} holidays can be booked`);
  }
}
