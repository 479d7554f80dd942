import type { Sent } from '@nightlife/contract/endpoints';
import type { Reservation, ReservationPage } from '@nightlife/contract/schemas/order';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { request } from '../services/api/request';
import { onLiveEvent } from '../services/connection/live-events';
import { byCursor, itemsOf } from './paging';
import { refreshQueries } from './query-client';

export type CheckIn = Sent<'POST /parties/:id/check-ins', 'body'>;

type Totals = ReservationPage['totals'];

const reservationsKey = (partyId: string): string[] => ['reservations', partyId];

function refreshReservations(partyId: string): Promise<void> {
  return refreshQueries({ queryKey: reservationsKey(partyId) });
}

function useReservationPages<Data>(
  partyId: string,
  search: string,
  select: (data: { pages: ReservationPage[] }) => Data,
): UseInfiniteQueryResult<Data> {
  return useInfiniteQuery({
    ...byCursor,
    queryKey: [...reservationsKey(partyId), search],
    queryFn: ({ pageParam: cursor }) =>
      request('GET /parties/:id/reservations', {
        params: { id: partyId },
        query: { q: search || undefined, cursor },
      }),
    select,
    placeholderData: keepPreviousData,
    meta: search ? { persist: 'never' } : undefined,
  });
}

export function useReservations(
  partyId: string,
  search: string,
): UseInfiniteQueryResult<Reservation[]> {
  return useReservationPages(partyId, search, itemsOf<Reservation>);
}

export function useSalesTotals(partyId: string): UseInfiniteQueryResult<Totals | undefined> {
  return useReservationPages(partyId, '', ({ pages }) => pages[0]?.totals);
}

export function useCheckIn(partyId: string): UseMutationResult<Reservation, Error, CheckIn> {
  return useMutation({
    mutationFn: (body: CheckIn) =>
      request('POST /parties/:id/check-ins', { params: { id: partyId }, body }),
    onSettled: () => void refreshReservations(partyId),
  });
}

/** Leaves `keep` of the order's guests inside. */
export async function undoCheckIn(partyId: string, orderId: string, keep: number): Promise<void> {
  await request('DELETE /parties/:id/check-ins/:orderId', {
    params: { id: partyId, orderId },
    query: { keep },
  });
  void refreshReservations(partyId);
}

export async function refundOrder(partyId: string, orderId: string): Promise<void> {
  await request('POST /parties/:id/refunds', { params: { id: partyId }, body: { orderId } });
  void refreshReservations(partyId);
}

export function wireReservations(): void {
  onLiveEvent('reservations.changed', ({ partyId }) => refreshReservations(partyId));
}
