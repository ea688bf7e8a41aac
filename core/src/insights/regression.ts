/* eslint-disable @typescript-eslint/no-non-null-assertion -- square matrices and rows of one length */
import { sumBy } from './numbers';

/** A value and its standard deviation. */
export interface Belief {
  value: number;
  spread: number;
}

interface Regression<Priors extends Belief[]> {
  factors: { [Index in keyof Priors]: Belief };
  /** The typical miss of one row. */
  scatter: number;
}

function productsOf(rows: number[][], size: number): number[][] {
  const products = Array.from({ length: size }, () => new Array<number>(size).fill(0));
  for (let left = 0; left < size; left += 1) {
    for (let right = 0; right <= left; right += 1) {
      let sum = 0;
      for (let row = 0; row < rows.length; row += 1) sum += rows[row]![left]! * rows[row]![right]!;
      products[left]![right] = products[right]![left] = sum;
    }
  }
  return products;
}

/** In place. The priors keep every pivot above zero. */
function invert(matrix: number[][]): number[][] {
  matrix.forEach((pivotRow, column) => {
    const pivot = pivotRow[column]!;
    pivotRow[column] = 1;
    for (let index = 0; index < matrix.length; index += 1) pivotRow[index]! /= pivot;
    for (const row of matrix) {
      if (row === pivotRow) continue;
      const factor = row[column]!;
      row[column] = 0;
      for (let index = 0; index < matrix.length; index += 1)
        row[index]! -= factor * pivotRow[index]!;
    }
  });
  return matrix;
}

const dot = (weights: number[], values: number[]): number =>
  weights.reduce((sum, weight, index) => sum + weight * values[index]!, 0);

/**
 * Least squares that starts from what is usual, so that few or too similar rows still give an
 * answer, with a spread that says so. A row is one value per prior, and then the outcome.
 * `scatter` is a first guess, and `alike` says how many rows in a row share their miss.
 */
export function regress<Priors extends Belief[]>(
  rows: number[][],
  priors: [...Priors],
  guess: { scatter: number; alike: number },
): Regression<Priors> {
  const size = priors.length;
  const products = productsOf(rows, size + 1);
  const withOutcome = products[size]!;

  function solve(scatter: number): Regression<Priors> {
    const variance = guess.alike * scatter ** 2;
    const trust = priors.map(({ spread }) => variance / spread ** 2);
    const inverse = invert(
      trust.map((own, row) =>
        trust.map((_, column) => products[row]![column]! + (row === column ? own : 0)),
      ),
    );
    const pulls = priors.map(({ value }, index) => withOutcome[index]! + trust[index]! * value);
    const values = inverse.map((row) => dot(row, pulls));
    const squaredMisses =
      withOutcome[size]! +
      sumBy(
        [...values.entries()],
        ([index, value]) => value * (dot(values, products[index]!) - 2 * withOutcome[index]!),
      );
    const spare = Math.max(0, rows.length - size);
    return {
      factors: values.map((value, index) => ({
        value,
        spread: Math.sqrt(variance * inverse[index]![index]!),
      })) as Regression<Priors>['factors'],
      scatter: Math.sqrt((squaredMisses + guess.scatter ** 2) / (spare + 1)),
    };
  }
  return solve(solve(guess.scatter).scatter);
}
