import type { List } from '@nightlife/contract/schemas/common';

/** Adds an item to a sorted list, or moves it. One that belongs past the loaded pages is left out. */
export function placeInPages<Item extends { id: string }, Paged extends { pages: List<Item>[] }>(
  list: Paged,
  item: Item,
  comesBefore: (a: Item, b: Item) => boolean,
): Paged {
  const isEarlier = (other: Item): boolean => comesBefore(other, item);
  const home = list.pages.find(({ items, nextCursor }) => !nextCursor || !items.every(isEarlier));
  const pages = list.pages.map((page) => {
    const items = page.items.filter(({ id }) => id !== item.id);
    if (page === home) items.splice(items.filter(isEarlier).length, 0, item);
    return { ...page, items };
  });
  return { ...list, pages };
}
