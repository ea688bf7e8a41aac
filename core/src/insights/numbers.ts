// In this folder's long series, NaN stands for "not known".

export function sumBy<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  let total = 0;
  for (const item of items) total += amountOf(item);
  return total;
}

export function meanBy<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  return sumBy(items, amountOf) / items.length;
}

export function sumOfKnown(values: Float32Array, from = 0, until = values.length): number {
  let total = 0;
  for (let index = from; index < until; index += 1) total += values[index] || 0;
  return total;
}

/** NaN unless at least `least` values are known. */
export function meanOfKnown(
  values: Float32Array,
  from = 0,
  until = values.length,
  least = 1,
): number {
  let total = 0;
  let count = 0;
  for (let index = from; index < until; index += 1) {
    const value = values[index] ?? NaN;
    if (Number.isNaN(value)) continue;
    total += value;
    count += 1;
  }
  return count < least ? NaN : total / count;
}

export function unknowns(length: number): Float32Array {
  return new Float32Array(length).fill(NaN);
}
