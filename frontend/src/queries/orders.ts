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
import { placeInPages } from '../services/party/place-in-pages';
import { byCursor, changeItems, itemsOf, type Pages } from './paging';
import { patchQueries, queryClient } from './query-client';
import { describeSavedQuery, pagesShape } from './saved-queries';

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

type Placed = Pick<Order, 'id' | 'createdAt'>;

/** The server's order for the wallet and for a guest list. */
export function isNewerOrder(order: Placed, than: Placed): boolean {
  return order.createdAt + order.id > than.createdAt + than.id;
}

/** A hold is announced before it has a payment page, and a settled order is never pending again. */
function laterOf(known: Order | undefined, order: Order): Order {
  if (!known || order.status !== 'pending') return order;
  return known.status === 'pending' && order.paymentUrl ? order : known;
}

function keepInWallet(order: Order): void {
  patchQueries<Pages<Order>>({ queryKey: LIST }, (list) => {
    const known = itemsOf(list).find(({ id }) => id === order.id);
    return placeInPages(list, laterOf(known, order), isNewerOrder);
  });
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

export function wasAdmittedTo(partyId: string): boolean {
  const list = queryClient.getQueryData(wallet.queryKey);
  return !!list && itemsOf(list).some((order) => order.partyId === partyId && order.admitted > 0);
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
  describeSavedQuery(LIST, {
    version: 2,
    shape: pagesShape({ id: 'string', status: 'string', party: { timeZone: 'string' } }),
    upgrade: (list: Pages<Order>) =>
      changeItems(list, (orders) =>
        orders.map((old) => ({
          ...old,
          ending: null,
          party: { ...old.party, isCancelled: false },
        })),
      ),
  });
  onLiveEvent('order.changed', (order) => {
    patchQueries<Order>({ queryKey: orderKey(order.id) }, (known) => laterOf(known, order));
    keepInWallet(order);
  });
  onCatchUp(() => queryClient.prefetchInfiniteQuery(wallet));
}
