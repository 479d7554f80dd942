import type { Order, OrderInput } from '@nightlife/contract/schemas/order';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { request } from '../services/api/request';
import { onCatchUp, onLiveEvent } from '../services/connection/live-events';
import { byCursor, itemsOf, type Pages } from './paging';
import { patchQueries, queryClient } from './query-client';

const LIST = ['orders', 'list'];
const orderKey = (id: string): string[] => ['orders', 'one', id];

/** For networks that let no socket through, where no event brings the result. */
const PENDING_POLL_MS = 5000;

const wallet = infiniteQueryOptions({
  ...byCursor,
  queryKey: LIST,
  queryFn: ({ pageParam: cursor }) => request('GET /orders', { query: { cursor } }),
  meta: { persist: 'always' },
});

function withOrder(list: Pages<Order>, order: Order): Pages<Order> {
  const known = itemsOf(list);
  // An order that is older than all of these belongs to a page that is not loaded.
  const isNew =
    known.every(({ id }) => id !== order.id) && (known.at(-1)?.createdAt ?? '') <= order.createdAt;
  const pages = list.pages.map((page, index) => {
    const items = page.items.map((listed) => (listed.id === order.id ? order : listed));
    return { ...page, items: isNew && index === 0 ? [order, ...items] : items };
  });
  return { ...list, pages };
}

function keepInWallet(order: Order): void {
  patchQueries<Pages<Order>>({ queryKey: LIST }, (list) => withOrder(list, order));
  if (!queryClient.getQueryData(LIST)) void queryClient.prefetchInfiniteQuery(wallet);
}

export function useOrders(): UseInfiniteQueryResult<Order[]> {
  return useInfiniteQuery({ ...wallet, select: itemsOf<Order> });
}

/** The viewer's orders for a party that are valid, or still being paid. */
export function useOrdersAt(partyId: string): Order[] {
  return (useOrders().data ?? []).filter(
    (order) => order.partyId === partyId && ['paid', 'pending'].includes(order.status),
  );
}

type OrderQuery = Pick<UseQueryResult<Order>, 'data' | 'error' | 'refetch'>;

/** One order, live. With no connection it is the wallet's copy. */
export function useOrder(id: string): OrderQuery {
  const saved = useOrders().data?.find((order) => order.id === id);
  const { data, error, refetch } = useQuery({
    queryKey: orderKey(id),
    async queryFn() {
      const order = await request('GET /orders/:id', { params: { id } });
      if (order.status !== 'pending') keepInWallet(order);
      return order;
    },
    refetchInterval: ({ state }) => state.data?.status === 'pending' && PENDING_POLL_MS,
    gcTime: 0,
    meta: { persist: 'never' },
  });
  return { data: data ?? saved, error, refetch };
}

export async function placeOrder(body: OrderInput): Promise<Order> {
  const order = await request('POST /orders', { body });
  keepInWallet(order);
  return order;
}

export function wireOrders(): void {
  // The list is the wallet: it is kept fresh and saved whether or not a screen shows it.
  queryClient.setQueryDefaults(LIST, { gcTime: Infinity });
  onLiveEvent('order.changed', (order) => {
    // A new hold is announced before it has a payment page, so that event must replace nothing.
    if (order.status === 'pending') return queryClient.prefetchInfiniteQuery(wallet);
    patchQueries<Order>({ queryKey: orderKey(order.id) }, () => order);
    return keepInWallet(order);
  });
  onCatchUp(() => queryClient.prefetchInfiniteQuery(wallet));
}
