import { READING_SPAN, type ReadingRange, type ReadingStep } from '../contract';
import {
  addDays,
  dateOfDayNumber,
  DAY,
  HOUR,
  instantOf,
  localDate,
  localTime,
  weekdayOf,
} from '../time';

/** Where the clocks change, a day is an hour longer or shorter. */
export const STEP_LENGTH: Record<ReadingStep, number> = {
  '5min': READING_SPAN,
  hour: HOUR,
  day: DAY,
};

/** "YYYY-MM-DD" dates, both included. */
export interface CalendarPeriod {
  range: ReadingRange;
  first: string;
  last: string;
}

/** From one instant until just before another. */
export interface Span {
  from: number;
  to: number;
}

function firstOfMonth(date: string, monthsLater: number): string {
  const day = new Date(date);
  return dateOfDayNumber(Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + monthsLater) / DAY);
}

/** A year is the twelve months that end with the date's, so that it is not empty in January. */
export function periodAround(range: ReadingRange, date: string): CalendarPeriod {
  switch (range) {
    case 'day':
      return { range, first: date, last: date };
    case 'week': {
      const first = addDays(date, -((weekdayOf(date) + 6) % 7));
      return { range, first, last: addDays(first, 6) };
    }
    case 'month':
    case 'year':
      return {
        range,
        first: firstOfMonth(date, range === 'year' ? -11 : 0),
        last: addDays(firstOfMonth(date, 1), -1),
      };
  }
}

export function periodAfter({ range, last }: CalendarPeriod): CalendarPeriod {
  return periodAround(range, range === 'year' ? firstOfMonth(last, 12) : addDays(last, 1));
}

export function periodBefore({ range, first }: CalendarPeriod): CalendarPeriod {
  return periodAround(range, addDays(first, -1));
}

/**
 * The period before, up to the same day and time on the clock that this one has reached. A day
 * that the month before does not have stands for its end.
 */
export function sameStretchBefore(period: CalendarPeriod, now: number, zone: string): Span {
  const whole = spanOf(periodBefore(period), zone);
  const today = localDate(now, zone);
  if (today > period.last) return whole;
  const sameTimeOn = (date: string): number => instantOf(date, localTime(now, zone), zone);
  if (period.range === 'day' || period.range === 'week')
    return { ...whole, to: sameTimeOn(addDays(today, period.range === 'day' ? -1 : -7)) };

  const month = periodAround('month', firstOfMonth(today, period.range === 'month' ? -1 : -12));
  const sameDay = addDays(month.first, new Date(today).getUTCDate() - 1);
  return { ...whole, to: Math.min(sameTimeOn(sameDay), spanOf(month, zone).to) };
}

export function spanOf({ first, last }: CalendarPeriod, zone: string): Span {
  return { from: instantOf(first, '00:00', zone), to: instantOf(last, '24:00', zone) };
}
