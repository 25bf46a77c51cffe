export interface Group<Item> {
  key: string;
  data: Item[];
}

/** Groups keep the order of their first items. Hermes has no `Object.groupBy`. */
export function groupItems<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Group<Item>[] {
  const groups = new Map<string, Group<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? { key, data: [] };
    group.data.push(item);
    groups.set(key, group);
  }
  return [...groups.values()];
}

export function chunkItems<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / chunkSize) },
    (_, index) => items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
