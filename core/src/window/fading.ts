import { z } from 'zod';
import { roundTo } from '../rounding';
import { HOUR, MINUTE } from '../time';

/** A window shows within the first of these times. What goes on for the second is the room's own way. */
export const QUICK = 10 * MINUTE;
export const SLOW = 2 * HOUR;

/** A measurement, with the sum of the changes that led to it, the older ones faded. */
export const traceSchema = z.object({
  at: z.number(),
  value: z.number(),
  quick: z.number(),
  slow: z.number(),
});
export type Trace = z.infer<typeof traceSchema>;

export function startTrace(at: number, value: number): Trace {
  return { at, value, quick: 0, slow: 0 };
}

/** A change is spread over the silence before it, so hours of sleep do not make it sudden. */
export function extendTrace(trace: Trace, at: number, value: number): Trace {
  const elapsed = Math.max(1, at - trace.at);
  const change = value - trace.value;
  return {
    at,
    value,
    quick: faded(trace.quick, change, elapsed / QUICK),
    slow: faded(trace.slow, change, elapsed / SLOW),
  };
}

function faded(sum: number, change: number, spans: number): number {
  const left = Math.exp(-spans);
  return roundTo(sum * left + (change * (1 - left)) / spans, 2);
}

/** What is left of the quick change by `now`. */
export function quickChangeAt({ at, quick }: Trace, now: number): number {
  return quick * Math.exp(Math.min(0, at - now) / QUICK);
}
