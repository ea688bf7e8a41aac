export function sumBy<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  let total = 0;
  for (const item of items) total += amountOf(item);
  return total;
}

export function meanOfKnown(values: readonly (number | null | undefined)[]): number | null {
  let total = 0;
  let count = 0;
  for (const value of values) {
    if (typeof value !== 'number') continue;
    total += value;
    count += 1;
  }
  return count === 0 ? null : total / count;
}
