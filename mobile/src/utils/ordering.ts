/** Return a copy of items in which the item at fromIndex is at toIndex. */
export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  'worklet';
  const reordered = items.filter((_, index) => index !== fromIndex);
  reordered.splice(toIndex, 0, items[fromIndex]);
  return reordered;
}

/** Return items in the order of ids. Unknown ids are ignored, and unlisted items come last. */
export function sortByIds<Item extends { id: string }>(items: Item[], ids: string[]): Item[] {
  const indexes = new Map(ids.map((id, index) => [id, index]));
  const getIndex = ({ id }: Item): number => indexes.get(id) ?? ids.length;
  return [...items].sort((left, right) => getIndex(left) - getIndex(right));
}
