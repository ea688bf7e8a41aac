import { READING_SPAN, type ReadingRange, type ReadingStep } from '../contract';
import { addDays, dateOfDayNumber, DAY, HOUR, instantOf, weekdayOf } from '../time';

/** Where the clocks change, a day is an hour longer or shorter. */
export const STEP_LENGTH: Record<ReadingStep, number> = {
  '5min': READING_SPAN,
  hour: HOUR,
  day: DAY,
};

/** "YYYY-MM-DD" dates, both included. */
export interface Period {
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
export function periodAround(range: ReadingRange, date: string): Period {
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

export function periodAfter({ range, last }: Period): Period {
  return periodAround(range, range === 'year' ? firstOfMonth(last, 12) : addDays(last, 1));
}

export function periodBefore({ range, first }: Period): Period {
  return periodAround(range, addDays(first, -1));
}

export function spanOf({ first, last }: Period, zone: string): Span {
  return { from: instantOf(first, '00:00', zone), to: instantOf(last, '24:00', zone) };
}
