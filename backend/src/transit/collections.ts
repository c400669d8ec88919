/** Returns the value at `key`, after storing `createValue()` there if it is absent. */
export function getOrCreate<Key, Value>(
  map: { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown },
  key: Key,
  createValue: () => Value,
): Value {
  const existingValue = map.get(key);
  if (existingValue !== undefined) return existingValue;
  const value = createValue();
  map.set(key, value);
  return value;
}

export function appendToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

export function indexById<T extends { id: string }>(items: T[]): Map<string, T> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Returns the first item with the lowest `getCost`, or undefined for no items. */
export function findMinimum<T>(items: T[], getCost: (item: T) => number): T | undefined {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))];
}

/** Returns `items[index]` where the index is valid by construction. */
export function getItem<T>(items: readonly T[], index: number): T {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index ${index} is outside ${items.length} items`);
  return item;
}
