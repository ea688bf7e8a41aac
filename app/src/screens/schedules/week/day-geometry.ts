import type { DayBlock } from '@roomtide/core/contract';
import { MINUTES_PER_DAY, minutesOf } from '@roomtide/core/time';
import type { ViewStyle } from 'react-native';

type Span = Pick<DayBlock, 'start' | 'end'>;

export function shareOfDay({ start, end }: Span): number {
  return Math.max(0, minutesOf(end) - minutesOf(start)) / MINUTES_PER_DAY;
}

/** Places a span on a bar that runs from 00:00 to 24:00. */
export function placeOnDay(span: Span): ViewStyle {
  return {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: `${100 * shareOfDay({ start: '00:00', end: span.start })}%`,
    width: `${100 * shareOfDay(span)}%`,
  };
}
