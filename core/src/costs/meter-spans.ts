import type { SeasonStudy } from '../insights/study';
import { MINUTES_PER_DAY, dayNumber, localDayNumber, localMinutes } from '../time';

export interface StoredReading {
  id: string;
  at: number;
  value: number;
  newMeter: boolean;
}

/** A reading among a study's days. */
export interface Mark extends StoredReading {
  place: number;
  kwh: number;
}

export interface MeterSpan {
  from: Mark;
  to: Mark;
  days: number;
  kwh: number;
}

export function placeAt({ today, length }: SeasonStudy, at: number, timezone: string): number {
  const day = localDayNumber(at, timezone) + localMinutes(at, timezone) / MINUTES_PER_DAY;
  return day - dayNumber(today) + length;
}

export function spanBetween(from: Mark, to: Mark): MeterSpan {
  return { from, to, days: to.place - from.place, kwh: to.kwh - from.kwh };
}

/** Oldest first, and none across a change of meter. Readings closer than `leastDays` are passed over. */
export function spansOf(marks: Mark[], leastDays = 0): MeterSpan[] {
  const spans: MeterSpan[] = [];
  let to: Mark | undefined;
  for (const mark of marks.toReversed()) {
    if (to && to.place - mark.place > leastDays) spans.push(spanBetween(mark, to));
    if (mark.newMeter) to = undefined;
    else if (!to || spans.at(-1)?.from === mark) to = mark;
  }
  return spans.reverse();
}
