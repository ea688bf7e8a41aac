/* eslint-disable @typescript-eslint/no-non-null-assertion -- parallel columns of one length */
export interface Regression {
  coefficients: number[];
  /** The weighted sum of squared residuals. */
  misfit: number;
}

/** Which group each row is in. Every group gets an intercept of its own. */
export interface Grouping {
  count: number;
  of: readonly number[];
}

export function groupMeans(
  values: Float64Array,
  groups: Grouping,
  weights?: Float64Array,
): Float64Array {
  const sums = new Float64Array(groups.count);
  const totals = new Float64Array(groups.count);
  for (let row = 0; row < values.length; row++) {
    const group = groups.of[row]!;
    const weight = weights ? weights[row]! : 1;
    sums[group]! += weight * values[row]!;
    totals[group]! += weight;
  }
  return sums.map((sum, group) => (sum === 0 ? 0 : sum / totals[group]!));
}

function dot(left: Float64Array, right: Float64Array): number {
  let sum = 0;
  for (let row = 0; row < left.length; row++) sum += left[row]! * right[row]!;
  return sum;
}

/** Solves normal equations whose rows end in their right-hand side. Null if columns repeat each other. */
function solve(rows: number[][]): number[] | null {
  const size = rows.length;
  const diagonal = rows.map((row, index) => row[index]!);
  for (let column = 0; column < size; column++) {
    const pivotRow = rows[column]!;
    const pivot = pivotRow[column]!;
    if (!(pivot > 1e-9 * diagonal[column]! + 1e-12)) return null;
    for (const row of rows) {
      if (row === pivotRow) continue;
      const factor = row[column]! / pivot;
      for (let index = column; index <= size; index++) row[index]! -= factor * pivotRow[index]!;
    }
  }
  return rows.map((row, index) => row[size]! / row[index]!);
}

/**
 * Weighted least squares of one outcome on many choices of columns.
 * Products of columns are remembered, so a further choice costs next to nothing.
 */
export function regressor(
  outcome: Float64Array,
  groups: Grouping,
  weights: Float64Array,
): (columns: Float64Array[]) => Regression | null {
  interface Prepared {
    id: number;
    values: Float64Array;
    products: number[];
  }
  const scales = weights.map(Math.sqrt);
  const known = new Map<Float64Array, Prepared>();

  function prepare(column: Float64Array): Prepared {
    let prepared = known.get(column);
    if (!prepared) {
      const means = groupMeans(column, groups, weights);
      const values = new Float64Array(column.length);
      for (let row = 0; row < values.length; row++) {
        values[row] = scales[row]! * (column[row]! - means[groups.of[row]!]!);
      }
      prepared = { id: known.size, values, products: [] };
      known.set(column, prepared);
    }
    return prepared;
  }

  function product(left: Prepared, right: Prepared): number {
    if (left.id < right.id) return product(right, left);
    return (left.products[right.id] ??= dot(left.values, right.values));
  }

  const goal = prepare(outcome);
  return (columns) => {
    const chosen = columns.map(prepare);
    const withGoal = [...chosen, goal];
    const coefficients = solve(chosen.map((row) => withGoal.map((other) => product(row, other))));
    if (!coefficients) return null;
    const explained = chosen.reduce(
      (sum, column, index) => sum + coefficients[index]! * product(column, goal),
      0,
    );
    return { coefficients, misfit: product(goal, goal) - explained };
  };
}
