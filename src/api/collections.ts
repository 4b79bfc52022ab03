export function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  let sum = 0;
  for (const item of items) sum += getValue(item);
  return sum;
}

/** The first item with the greatest value, or undefined when `items` is empty. */
export function findMaxBy<T>(items: readonly T[], getValue: (item: T) => number): T | undefined {
  let maxItem: T | undefined;
  let maxValue = -Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (maxItem === undefined || value > maxValue) {
      maxItem = item;
      maxValue = value;
    }
  }
  return maxItem;
}

/** The first item with the least value, or undefined when `items` is empty. */
export function findMinBy<T>(items: readonly T[], getValue: (item: T) => number): T | undefined {
  return findMaxBy(items, (item) => -getValue(item));
}

/** `Map.groupBy`, which Hermes lacks. */
export function groupBy<T, K>(items: readonly T[], getKey: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
