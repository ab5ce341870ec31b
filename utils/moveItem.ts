/** Returns a copy of `items` in which the item at `fromIndex` is at `toIndex`. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const reordered = [...items];
  const removed = reordered.splice(fromIndex, 1);
  reordered.splice(toIndex, 0, ...removed);
  return reordered;
}
