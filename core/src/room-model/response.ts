/* eslint-disable @typescript-eslint/no-non-null-assertion -- vectors of fixed lengths */
import { HOUR, MINUTE } from '../time';
import type { Course } from './course';
import { HEAT_LAGS, HEAT_TERMS, POWER_LAG, TERM, inSeries } from './terms';

const TABLE_MINUTES = 6 * 60;
const ROW = HEAT_TERMS + 1;

/** For each minute after the flow starts, the factors of the heat terms and of the power. */
const TABLE = Float64Array.from(
  Array.from({ length: TABLE_MINUTES + 1 }, (_, minute) => {
    const hours = (minute * MINUTE) / HOUR;
    const reached = HEAT_LAGS.map((lag) => 1 - Math.exp(-hours / lag));
    return [
      ...reached.slice(1).map((slower, lag) => inSeries(reached[lag]!, slower)),
      hours - HEAT_LAGS[POWER_LAG]! * reached[POWER_LAG]!,
    ];
  }).flat(),
);

/** By how many degrees full flow has moved the room after this long, up to 6 hours. */
export function effectAfter({ weights }: Course, length: number): number {
  if (length <= 0) return 0;
  const row = ROW * Math.min(TABLE_MINUTES, Math.round(length / MINUTE));
  let effect = weights[TERM.power]! * TABLE[row + HEAT_TERMS]!;
  for (let lag = 0; lag < HEAT_TERMS; lag++)
    effect += weights[TERM.heat + lag]! * TABLE[row + lag]!;
  return Math.max(0, effect);
}

/** The share of full heat that makes up for what the room loses at `temp`, and the share that comes free. */
export function heatBalance(
  { weights }: Course,
  temp: number,
  outdoor: number,
): { lost: number; free: number } {
  const power = weights[TERM.power]!;
  return {
    lost: (weights[TERM.loss]! * (temp - outdoor)) / power,
    free: weights[TERM.gain]! / power,
  };
}
