import { parseTypedNumber } from '@roomtide/core/contract';
import { MINUTES_PER_DAY } from '@roomtide/core/time';

export type Unit = 'Days' | 'Hours' | 'Minutes';
export type TypedDuration = Partial<Record<Unit, string>>;

const HOURS_AND_MINUTES = /^(\d+)\s*[:h]\s*(?:([0-5]?\d)\s*(?:m|min)?)?$/i;

function amount(text = ''): number {
  return parseTypedNumber(text.trim() || '0');
}

/** The fields' sum, or NaN. Hours may be "2,5", "2:30" or "2h30". */
export function typedMinutes({ Days, Hours = '', Minutes }: TypedDuration): number {
  const [, hours = Hours, minutesPast] = HOURS_AND_MINUTES.exec(Hours.trim()) ?? [];
  return Math.round(
    amount(Days) * MINUTES_PER_DAY + amount(hours) * 60 + amount(minutesPast) + amount(Minutes),
  );
}
