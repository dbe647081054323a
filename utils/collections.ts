/** Groups `items` by key, keeping the order of keys and of items. */
export function groupBy<T, Key>(
  items: Iterable<T>,
  getKey: (item: T) => Key,
): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Returns a copy in ascending key order. Text keys compare by code unit. */
export function sortBy<T>(
  items: Iterable<T>,
  getKey: (item: T) => string | number,
): T[] {
  return [...items].sort((first, second) => {
    const [firstKey, secondKey] = [getKey(first), getKey(second)];
    return Number(firstKey > secondKey) - Number(firstKey < secondKey);
  });
}

/** Returns a copy in the alphabetical order of the device's language. */
export function sortByName<T extends { name: string }>(items: T[]): T[] {
  const collator = new Intl.Collator(undefined, { numeric: true });
  return [...items].sort((first, second) =>
    collator.compare(first.name, second.name),
  );
}

export function splitIntoChunks<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
