export function inserted<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** At either end, the item stays where it is. */
export function moved<Item extends { id: string }>(items: Item[], id: string, by: 1 | -1): Item[] {
  const index = items.findIndex((each) => each.id === id);
  const item = items[index];
  if (!item || !items[index + by]) return items;
  const others = items.filter((each) => each !== item);
  return inserted(others, index + by, item);
}
