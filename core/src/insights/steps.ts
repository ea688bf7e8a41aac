/** Work that yields after each room, so that a server can answer others in between. */
export type Steps<Result> = Generator<void, Result, void>;

export function* stepwise<Item, Result>(
  items: readonly Item[],
  work: (item: Item) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(work(item));
    yield;
  }
  return results;
}
