import { shallow } from 'zustand/shallow';

/** Returns a copy of `items` with changes applied to the matching ones, or null if none changed. */
export function updateMatchingItems<Item extends object>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
  getChanges: (item: Item) => Partial<Item>
): Item[] | null {
  const updatedItems = items.map((item) =>
    isMatch(item) ? { ...item, ...getChanges(item) } : item
  );
  return updatedItems.every((item, index) => shallow(item, items[index])) ? null : updatedItems;
}
