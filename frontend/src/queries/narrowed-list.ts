import type { FilterName } from '@nightlife/contract/rules/filters';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

export interface Listed<Item> {
  items: Item[];
  /** When filters left nothing: those that would give results if cleared. */
  loosen?: FilterName[];
}

type Status = 'error' | 'refetch' | 'isFetching' | 'isLoading' | 'isFetchedAfterMount';
type Paging = 'hasNextPage' | 'fetchNextPage';

export type NarrowedList<Data> = Pick<UseInfiniteQueryResult<Data>, 'data' | Status | Paging>;

/**
 * A filtered list. Until the server answers, and offline, it is the whole list narrowed on the
 * phone, so a filter shows its results at once.
 */
export function useNarrowedList<Data extends Listed<unknown>>(
  query: UseInfiniteQueryResult<Data>,
  whole: Data | undefined,
  narrow: (items: Data['items']) => Data['items'],
): NarrowedList<Data> {
  const { error, refetch, isFetching, isLoading, isFetchedAfterMount } = query;
  const { data: fetched, hasNextPage, fetchNextPage } = query;
  const data = useMemo(() => {
    if (fetched || !whole) return fetched;
    const items = narrow(whole.items);
    // Matches may lie on pages that are not loaded, so none here does not mean none.
    return items.length > 0 ? { ...whole, items } : undefined;
  }, [fetched, whole, narrow]);
  return {
    data,
    error,
    refetch,
    isFetching,
    isLoading,
    isFetchedAfterMount,
    hasNextPage,
    fetchNextPage,
  };
}
