import type { List } from '@nightlife/contract/schemas/common';
import type { InfiniteData } from '@tanstack/react-query';

export type Pages<Item> = InfiniteData<List<Item>, string | undefined>;

/** Spread into `useInfiniteQuery` for any route that pages by cursor. */
export const byCursor = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor ?? undefined,
};

export function itemsOf<Item>({ pages }: { pages: List<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Applies a change to the items of each page. */
export function changeItems<Item>(
  list: Pages<Item>,
  change: (items: Item[]) => Item[],
): Pages<Item> {
  return { ...list, pages: list.pages.map((page) => ({ ...page, items: change(page.items) })) };
}
