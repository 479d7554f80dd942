import type { ReportAction } from '@nightlife/contract/enums';
import type { List } from '@nightlife/contract/schemas/common';
import type {
  BannedPerson,
  HiddenItem,
  HostAwaitingApproval,
  ReportedItem,
} from '@nightlife/contract/schemas/moderation';
import type { Venue, VenueInput } from '@nightlife/contract/schemas/venue';
import { keepPreviousData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { request } from '../services/api/request';
import { useList } from './paging';
import { refreshQueries } from './query-client';

const MODERATION_KEY = ['moderation'];
const REFRESH_MS = 30_000;

function useModeratorList<Item>(
  key: string[],
  fetchPage: (cursor: string | undefined) => Promise<List<Item>>,
): UseInfiniteQueryResult<Item[]> {
  return useList([...MODERATION_KEY, ...key], fetchPage, {
    placeholderData: keepPreviousData,
    refetchInterval: REFRESH_MS,
    // Reported content must not stay on a moderator's device.
    meta: { persist: 'never' },
  });
}

export function useReportedItems(): UseInfiniteQueryResult<ReportedItem[]> {
  return useModeratorList(['reports'], (cursor) => request('GET /reports', { query: { cursor } }));
}

export function useHiddenItems(): UseInfiniteQueryResult<HiddenItem[]> {
  return useModeratorList(['hidden'], (cursor) =>
    request('GET /hidden-items', { query: { cursor } }),
  );
}

export function useBans(): UseInfiniteQueryResult<BannedPerson[]> {
  return useModeratorList(['bans'], (cursor) => request('GET /bans', { query: { cursor } }));
}

export function useWaitingHosts(): UseInfiniteQueryResult<HostAwaitingApproval[]> {
  return useModeratorList(['hosts'], (cursor) =>
    request('GET /host-approvals', { query: { cursor } }),
  );
}

export function useAddedVenues(q: string): UseInfiniteQueryResult<Venue[]> {
  return useModeratorList(['venues', q], (cursor) =>
    request('GET /added-venues', { query: { cursor, q: q || undefined } }),
  );
}

/** A refusal often means that another moderator was first, so the lists follow either way. */
async function thenRefresh(action: Promise<unknown>): Promise<void> {
  await action.finally(() => refreshQueries({ queryKey: MODERATION_KEY }));
}

export function resolveReport(id: string, action: ReportAction): Promise<void> {
  return thenRefresh(request('POST /reports/:id/resolution', { params: { id }, body: { action } }));
}

export function restoreItem(id: string): Promise<void> {
  return thenRefresh(request('DELETE /hidden-items/:id', { params: { id } }));
}

export function liftBan(userId: string): Promise<void> {
  return thenRefresh(request('DELETE /bans/:userId', { params: { userId } }));
}

export function cancelHeldParty(id: string): Promise<void> {
  return thenRefresh(request('POST /held-parties/:id/cancel', { params: { id } }));
}

export function approveHost(userId: string): Promise<void> {
  return thenRefresh(request('PUT /host-approvals/:userId', { params: { userId } }));
}

export function correctVenue(id: string, body: VenueInput): Promise<void> {
  return thenRefresh(request('PUT /venues/:id', { params: { id }, body }));
}

export function removeVenue(id: string): Promise<void> {
  return thenRefresh(request('DELETE /venues/:id', { params: { id } }));
}
