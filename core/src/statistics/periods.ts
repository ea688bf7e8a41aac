import type { ReadingRange, ReadingStep } from '../contract';
import { addDays, DAY, HOUR, instantOf, MINUTE, weekdayOf } from '../time';

/** Where the clocks change, a day is an hour longer or shorter. */
export const STEP_LENGTH: Record<ReadingStep, number> = {
  '5min': 5 * MINUTE,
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

const firstOfMonth = (date: string): string => `${date.slice(0, 7)}-01`;

export function periodAround(range: ReadingRange, date: string): Period {
  switch (range) {
    case 'day':
      return { range, first: date, last: date };
    case 'week': {
      const first = addDays(date, -((weekdayOf(date) + 6) % 7));
      return { range, first, last: addDays(first, 6) };
    }
    case 'month': {
      const first = firstOfMonth(date);
      return { range, first, last: addDays(firstOfMonth(addDays(first, 31)), -1) };
    }
    case 'year':
      return { range, first: `${date.slice(0, 4)}-01-01`, last: `${date.slice(0, 4)}-12-31` };
  }
}

export function periodBefore({ range, first }: Period): Period {
  return periodAround(range, addDays(first, -1));
}

export function spanOf({ first, last }: Period, zone: string): Span {
  return { from: instantOf(first, '00:00', zone), to: instantOf(last, '24:00', zone) };
}
