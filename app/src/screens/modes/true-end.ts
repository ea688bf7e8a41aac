import type { Mode } from '@roomtide/core/contract';

/** When a mode that is running really ends: a booked holiday cancels it by starting. */
export function trueEnd(
  askedEnd: number | null,
  [holiday]: Mode[],
): { at: number; holiday: Mode | undefined } | null {
  const takesOverAt = holiday ? Date.parse(holiday.startAt) : Infinity;
  if (takesOverAt < (askedEnd ?? Infinity)) return { at: takesOverAt, holiday };
  return askedEnd === null ? null : { at: askedEnd, holiday: undefined };
}
