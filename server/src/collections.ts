export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({length: Math.ceil(items.length / chunkSize)}, (_value, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Adds `value` to the set at `key`, which is created if absent. */
export function addToMultimap<Key, Value>(
  multimap: Map<Key, Set<Value>>,
  key: Key,
  value: Value,
): void {
  multimap.set(key, (multimap.get(key) ?? new Set<Value>()).add(value));
}
