// Storage and React detect changes by reference, so both functions return
// `items` itself when the result would equal it.

export function mapItems<Item>(
  items: Item[],
  update: (item: Item) => Item,
): Item[] {
  const result = items.map(update);
  return result.every((item, index) => item === items[index]) ? items : result;
}

export function removeItems<Item>(
  items: Item[],
  shouldRemove: (item: Item) => boolean,
): Item[] {
  const result = items.filter((item) => !shouldRemove(item));
  return result.length === items.length ? items : result;
}
