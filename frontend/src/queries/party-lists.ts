import type { Reply } from '@nightlife/contract/endpoints';
import type { PartyRange } from '@nightlife/contract/enums';
import { HOUR_MS } from '@nightlife/contract/limits';
import type { PartyCard } from '@nightlife/contract/schemas/party';
import type { Venue } from '@nightlife/contract/schemas/venue';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { request } from '../services/api/request';
import { serverNow } from '../services/api/server-clock';
import { keepWatching } from '../services/connection/connection';
import { byNight, type NightEntry } from '../services/party/by-night';
import { currentArea, useArea, type Area } from './area';
import { meQuery } from './me';
import { byCursor, itemsOf, useList, type Pages } from './paging';
import { partyKeys } from './party-cache';
import { queryClient, refreshQueries } from './query-client';

type HostedParty = Reply<'GET /me/parties'>['items'][number];
type Cursor = { pageParam: string | undefined };

/** People queue, and post, before a party starts. */
const ARRIVING_MS = 2 * HOUR_MS;

function areaList(
  range: PartyRange,
  area: Area,
): typeof byCursor & { queryKey: string[]; queryFn(page: Cursor): Promise<Reply<'GET /parties'>> } {
  return {
    ...byCursor,
    queryKey: partyKeys.area(range, area.key),
    queryFn: ({ pageParam: cursor }) =>
      request('GET /parties', { query: { ...area.query, range, cursor } }),
  };
}

/** Kept fresh and saved whether or not a screen shows it, since the camera needs it offline. */
export const goingList = infiniteQueryOptions({
  ...byCursor,
  queryKey: partyKeys.going('coming'),
  queryFn: ({ pageParam: cursor }) => request('GET /me/rsvps', { query: { cursor } }),
  staleTime: Infinity,
  meta: { persist: 'always' },
});

export function refreshPartyLists(): Promise<void> {
  return refreshQueries({ queryKey: partyKeys.lists });
}

/** Asks for what the Parties tab opens with, so that the first tap on it waits for no request. */
export async function prefetchParties(): Promise<void> {
  const area = currentArea();
  const isMember = queryClient.getQueryData(meQuery.queryKey)?.profileComplete;
  if (isMember && area.query) await queryClient.prefetchInfiniteQuery(areaList('today', area));
}

let watchers = 0;

function tellServer(): Promise<boolean> {
  const isWatching = watchers > 0;
  const area = isWatching ? currentArea().query : null;
  return keepWatching('parties.watch', { area, mine: isWatching });
}

/** Keeps the lists live while they show. They are fetched once the server knows, to miss nothing. */
export function useLivePartyLists(isShown: boolean): void {
  const { query } = useArea();
  useEffect(() => {
    if (!isShown) return;
    watchers++;
    void tellServer().then(refreshPartyLists);
    return () => {
      if (--watchers === 0) void tellServer();
    };
  }, [isShown, query?.scope, query?.lat, query?.lng]);
}

function useAreaList<Data>(
  range: PartyRange,
  select: (list: Pages<PartyCard>) => Data,
): UseInfiniteQueryResult<Data> {
  const area = useArea();
  return useInfiniteQuery({ ...areaList(range, area), enabled: area.query !== null, select });
}

/** The parties of the Local/Global view, night by night. */
export function useParties(range: PartyRange, now: number): UseInfiniteQueryResult<NightEntry[]> {
  return useAreaList(
    range,
    useCallback((list) => byNight(itemsOf(list), now), [now]),
  );
}

function mineFirst(list: Pages<PartyCard>): PartyCard[] {
  const rank = ({ myRsvp }: PartyCard): number => Number(myRsvp !== 'going');
  return itemsOf(list)
    .filter(({ endsAt }) => Date.parse(endsAt) > serverNow())
    .sort((a, b) => rank(a) - rank(b));
}

/** Today's parties of the Local/Global view, those that the viewer is going to first. */
export function useTonightsParties(isShown = true): PartyCard[] {
  useLivePartyLists(isShown);
  return useAreaList('today', mineFirst).data ?? [];
}

/** The parties that the viewer hosts or is invited to host, drafts included. */
export function useHostedParties(): UseInfiniteQueryResult<HostedParty[]> {
  return useList(partyKeys.hosted, (cursor) => request('GET /me/parties', { query: { cursor } }));
}

export function useAttendedParties(): UseInfiniteQueryResult<PartyCard[]> {
  return useList(partyKeys.going('past'), (cursor) =>
    request('GET /me/rsvps', { query: { when: 'past', cursor } }),
  );
}

/** Live while the venue is watched. */
export function useVenueParties(venueId: string): UseInfiniteQueryResult<PartyCard[]> {
  return useList(partyKeys.ofVenue(venueId), (cursor) =>
    request('GET /venues/:id/parties', { params: { id: venueId }, query: { cursor } }),
  );
}

/** Where the parties are that the viewer is going to, and that are on or about to start. */
export function useVenuesOfMyPartiesNow(): Venue[] {
  const { data } = useInfiniteQuery({
    ...goingList,
    select(list) {
      const now = serverNow();
      return itemsOf(list)
        .filter(({ startsAt }) => Date.parse(startsAt) - ARRIVING_MS <= now)
        .filter(({ endsAt }) => now < Date.parse(endsAt))
        .map(({ venue }) => venue);
    },
  });
  return data ?? [];
}
