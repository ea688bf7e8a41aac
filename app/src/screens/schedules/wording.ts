import { weekdayName, type DayBlock, type Room } from '@roomtide/core/contract';
import { formatList, formatNames } from '../../format';

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

export const WEEKDAY_CHIPS = MONDAY_FIRST.map((value) => ({
  value,
  label: weekdayName(value).slice(0, 3),
  spokenLabel: weekdayName(value),
}));

export function formatSpan({ start, end }: Pick<DayBlock, 'start' | 'end'>): string {
  return `${start} – ${end}`;
}

/** A day's bar, for screen readers. */
export function describeDay(blocks: readonly DayBlock[]): string {
  const parts = blocks.map(({ level, start, end }) => `${level} ${start} to ${end}`);
  return formatList(parts) || 'eco all day';
}

export function describeUse(roomIds: readonly string[], rooms: readonly Room[]): string {
  const names = rooms.filter(({ id }) => roomIds.includes(id)).map(({ name }) => name);
  return names.length > 0 ? `Used by ${formatNames(names)}` : 'Not used by any room';
}
