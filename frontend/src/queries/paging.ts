import type { List } from '@nightlife/contract/schemas/common';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export type Pages<Item> = InfiniteData<List<Item>, string | undefined>;

/** Spread into `useInfiniteQuery` for any route that pages by cursor. */
export const byCursor = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor ?? undefined,
};

export function itemsOf<Item>({ pages }: { pages: List<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

type ListOptions<Item> = Pick<
  UseInfiniteQueryOptions<List<Item>, Error, Item[], QueryKey, string | undefined>,
  'meta' | 'placeholderData' | 'refetchInterval'
>;

/** The items of every page that is loaded so far. */
export function useList<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<List<Item>>,
  options?: ListOptions<Item>,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    ...byCursor,
    ...options,
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    select: itemsOf<Item>,
  });
}

/** Applies a change to the items of each page. */
export function changeItems<Item>(
  list: Pages<Item>,
  change: (items: Item[]) => Item[],
): Pages<Item> {
  return { ...list, pages: list.pages.map((page) => ({ ...page, items: change(page.items) })) };
}
