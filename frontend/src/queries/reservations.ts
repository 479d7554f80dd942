import type { Sent } from '@nightlife/contract/endpoints';
import { MAX_GUESTS_PER_PAGE } from '@nightlife/contract/rules/order';
import type { Reservation, ReservationPage } from '@nightlife/contract/schemas/order';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { request } from '../services/api/request';
import { onLiveEvent } from '../services/connection/live-events';
import { searchGuests } from '../services/party/guest-search';
import { placeInPages } from '../services/party/place-in-pages';
import { useConnection } from '../store/slices/connection';
import { isNewerOrder } from './orders';
import { byCursor, itemsOf } from './paging';
import { patchQueries, refreshQueries } from './query-client';

export type CheckIn = Sent<'POST /parties/:id/check-ins', 'body'>;

type Totals = ReservationPage['totals'];
type GuestPages = InfiniteData<ReservationPage>;

const guestsKey = (partyId: string): string[] => ['guests', partyId];

/** Only a list's first pages are saved, and a door with no signal needs every guest. */
function asOnePage(data: unknown): GuestPages {
  const list = data as GuestPages;
  const page = { ...list.pages.at(-1)!, items: itemsOf(list) };
  return { pages: [page], pageParams: [undefined] };
}

/** Loads the whole guest list, so that it is searched on the phone, offline too. */
function useGuestPages<Data>(
  partyId: string,
  select: (list: GuestPages) => Data,
): UseInfiniteQueryResult<Data> {
  const query = useInfiniteQuery({
    ...byCursor,
    queryKey: guestsKey(partyId),
    queryFn: ({ pageParam }) =>
      request('GET /parties/:id/reservations', {
        params: { id: partyId },
        query: { cursor: pageParam ?? undefined, limit: MAX_GUESTS_PER_PAGE },
      }),
    select,
    meta: { shorten: asOnePage },
  });
  const { hasNextPage, isFetching, isError, dataUpdatedAt, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, isFetching, isError, dataUpdatedAt, fetchNextPage]);
  return query;
}

export function useReservations(
  partyId: string,
  search: string,
): UseInfiniteQueryResult<Reservation[]> {
  return useGuestPages(
    partyId,
    useCallback((list) => searchGuests(itemsOf(list), search), [search]),
  );
}

export function useSalesTotals(partyId: string): UseInfiniteQueryResult<Totals | undefined> {
  return useGuestPages(partyId, ({ pages }) => pages.at(-1)?.totals);
}

function storeGuests(partyId: string, changed: Reservation[], totals?: Totals): void {
  patchQueries<GuestPages>({ queryKey: guestsKey(partyId) }, (known) => {
    // A cancellation changes every row, so those that are known are replaced in one pass.
    const unseen = new Map(changed.map((guest) => [guest.id, guest]));
    const replace = (guest: Reservation): Reservation => {
      const latest = unseen.get(guest.id) ?? guest;
      unseen.delete(guest.id);
      return latest;
    };
    const pages = known.pages.map((page) => ({
      ...page,
      items: page.items.map(replace),
      totals: totals ?? page.totals,
    }));
    return [...unseen.values()].reduce((list, guest) => placeInPages(list, guest, isNewerOrder), {
      ...known,
      pages,
    });
  });
}

/** The totals follow by an event, unless no socket is there to bring it. */
function acceptGuest(partyId: string, guest: Reservation): Reservation {
  storeGuests(partyId, [guest]);
  const isLive = useConnection.getState().status === 'live';
  if (!isLive) void refreshQueries({ queryKey: guestsKey(partyId) });
  return guest;
}

export async function checkIn(id: string, body: CheckIn): Promise<Reservation> {
  return acceptGuest(id, await request('POST /parties/:id/check-ins', { params: { id }, body }));
}

/** Takes back `count` admissions, and once only for each `clientId`. */
export async function undoCheckIn(
  id: string,
  orderId: string,
  query: { count: number; clientId: string },
): Promise<Reservation> {
  const params = { id, orderId };
  return acceptGuest(
    id,
    await request('DELETE /parties/:id/check-ins/:orderId', { params, query }),
  );
}

export async function refundOrder(id: string, orderId: string): Promise<void> {
  acceptGuest(
    id,
    await request('POST /parties/:id/refunds', { params: { id }, body: { orderId } }),
  );
}

export function wireReservations(): void {
  onLiveEvent('reservations.changed', ({ partyId, reservations, totals }) =>
    storeGuests(partyId, reservations, totals),
  );
}
