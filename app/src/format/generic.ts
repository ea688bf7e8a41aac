/** A table by one of the contract's enums. A value from a newer server finds `generic` in it. */
export function orGeneric<Key extends string, Value>(
  table: Record<Key, Value>,
  generic: NoInfer<Value>,
): Record<Key, Value> {
  return new Proxy(table, { get: (known, key) => known[key as Key] ?? generic });
}
