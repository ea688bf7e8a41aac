/* eslint-disable @typescript-eslint/no-non-null-assertion -- vectors of fixed lengths */
// A Kalman filter's arithmetic. Only `level` is moved by other weights, so it needs no matrix product.
import { TERM, TERM_COUNT } from './terms';

/** The weights' covariance: its lower triangle, row by row. */
type Doubt = number[];

export const DOUBT_LENGTH = (TERM_COUNT * (TERM_COUNT + 1)) / 2;

const covariances = new Float64Array(TERM_COUNT);

function cell(one: number, other: number): number {
  return one < other ? ((other * (other + 1)) >> 1) + one : ((one * (one + 1)) >> 1) + other;
}

/** The variance of the sum of the terms `from` to before `to`. Fills in `covariances` with it too. */
function varianceOf(doubt: Doubt, factors: Float64Array, from: number, to: number): number {
  covariances.fill(0);
  for (let term = from; term < to; term++) {
    const factor = factors[term]!;
    let index = cell(term, 0);
    for (let other = 0; other < term; other++) covariances[other]! += factor * doubt[index++]!;
    for (let other = term; other < TERM_COUNT; index += ++other)
      covariances[other]! += factor * doubt[index]!;
  }
  let variance = 0;
  for (let term = from; term < to; term++) variance += covariances[term]! * factors[term]!;
  return variance;
}

export function doubtOf(doubt: Doubt, term: number): number {
  return doubt[cell(term, term)]!;
}

export function addDoubt(doubt: Doubt, term: number, variance: number): void {
  doubt[cell(term, term)]! += variance;
}

/** For a weight that has been multiplied by `kept`. */
export function scaleDoubt(doubt: Doubt, term: number, kept: number): void {
  for (let other = 0; other < TERM_COUNT; other++) doubt[cell(term, other)]! *= kept;
  doubt[cell(term, term)]! *= kept;
}

/** `level` has been moved by the rates, and takes on their doubt. */
export function passDoubtToLevel(doubt: Doubt, factors: Float64Array): void {
  const variance = varianceOf(doubt, factors, TERM.drift, TERM_COUNT);
  for (let term = 0; term < TERM_COUNT; term++)
    doubt[cell(TERM.level, term)]! += covariances[term]!;
  addDoubt(doubt, TERM.level, covariances[TERM.level]! + variance);
}

/** A squared miss of this many variances is an event in the room, and no lesson in how it is built. */
const EVENT = 6;

/**
 * Takes in a temperature that was `miss` above the expected one, and was measured with a variance
 * of `noise`. Returns how surprising it was, which is 1 on average.
 */
export function correct(
  weights: number[],
  doubt: Doubt,
  factors: Float64Array,
  miss: number,
  noise: number,
): number {
  const expected = varianceOf(doubt, factors, 0, TERM.drift) + noise;
  const variance = Math.max(expected, miss ** 2 / EVENT);
  addDoubt(doubt, TERM.passing, variance - expected);
  covariances[TERM.passing]! += variance - expected;
  for (let row = 0, index = 0; row < TERM_COUNT; row++) {
    const gain = covariances[row]! / variance;
    weights[row]! += gain * miss;
    for (let column = 0; column <= row; column++) doubt[index++]! -= gain * covariances[column]!;
  }
  return miss ** 2 / variance;
}

/** Raises a weight to `least`, and moves the others so that they still explain what was seen. */
export function keepAtLeast(weights: number[], doubt: Doubt, term: number, least: number): void {
  if (weights[term]! >= least) return;
  const push = (least - weights[term]!) / doubtOf(doubt, term);
  for (let other = 0; other < TERM_COUNT; other++)
    weights[other]! += push * doubt[cell(term, other)]!;
}
