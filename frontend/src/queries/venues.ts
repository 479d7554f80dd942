import { distanceM, type Point } from '@nightlife/contract/rules/distance';
import type { Reading } from '@nightlife/contract/rules/reading';
import type {
  NearbyVenue,
  Venue,
  VenueDetail,
  VenueInput,
  VenueRef,
} from '@nightlife/contract/schemas/venue';
import { MINUTE_MS } from '@nightlife/contract/limits';
import {
  keepPreviousData,
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, useMemo } from 'react';
import { ApiError } from '../services/api/api-error';
import { request } from '../services/api/request';
import { onLiveEvent } from '../services/connection/live-events';
import { useDeviceLocation } from '../store/slices/location';
import { useView } from '../store/slices/view';
import { listedPosts } from './posts';
import { patchQueries, queryClient, refreshQueries } from './query-client';
import { describeSavedQuery } from './saved-queries';
import { useWatched } from './watched';

/** Enough to post at. Venues known only from a cached post have no address. */
export type KnownVenue = VenueRef & Partial<Venue>;

const venueKeys = {
  details: ['venues', 'one'],
  one: (venueId: string) => ['venues', 'one', venueId],
  nearby: ['venues', 'nearby'],
  search: (search: string) => ['venues', 'search', search],
};

/** A venue with its summary, live. */
export function useVenue(venueId: string | undefined): UseQueryResult<VenueDetail> {
  useWatched('venue', venueId);
  return useQuery({
    queryKey: venueKeys.one(venueId ?? ''),
    queryFn: () => request('GET /venues/:id', { params: { id: venueId ?? '' } }),
    enabled: !!venueId,
    // Posts also leave the summary by growing old, which no event announces.
    refetchInterval: 5 * MINUTE_MS,
  });
}

/** What the venue's crowd says, live. `ReadingLine` shows it, and ages it. */
export function useVenueReading(venueId: string | undefined): Reading | undefined {
  return useVenue(venueId).data?.reading;
}

function searchCentre(): Partial<Point> {
  const { lat, lng } = useDeviceLocation.getState().point ?? useView.getState().city ?? {};
  return { lat, lng };
}

// Distances are dropped, because a saved list of them would give away where the device was.
async function fetchVenues(q?: string): Promise<Venue[]> {
  const { items } = await request('GET /venues', { query: { ...searchCentre(), q } });
  return items.map(({ distanceM: _, ...venue }: NearbyVenue) => venue);
}

const nearbyVenues = queryOptions({
  queryKey: venueKeys.nearby,
  queryFn: () => fetchVenues(),
  meta: { persist: 'always' },
});

/** Fetches the venues around the device while there is a signal, for posting when there is none. */
export function keepNearbyVenues(): () => void {
  if (useDeviceLocation.getState().point) void queryClient.prefetchQuery(nearbyVenues);
  return useDeviceLocation.subscribe(({ point }, before) => {
    if (point && point !== before.point) void queryClient.prefetchQuery(nearbyVenues);
  });
}

export interface NearbyVenues {
  /** Nearest first when the position is known. */
  venues: KnownVenue[];
  isLoading: boolean;
  error: Error | null;
  refetch: () => unknown;
}

/** The last fetched venues around the device, with those of cached posts when a fetch fails. */
export function useNearbyVenues(position: Point | null): NearbyVenues {
  const { data, error, isError, isFetching, refetch } = useQuery(nearbyVenues);
  useEffect(
    () =>
      useDeviceLocation.subscribe(({ point }, before) => {
        if (point !== before.point) void refreshQueries({ queryKey: venueKeys.nearby });
      }),
    [],
  );

  const venues = useMemo(() => {
    const fromPosts = isError ? listedPosts().map((post) => post.venue) : [];
    const byId = new Map([...fromPosts, ...(data ?? [])].map((venue) => [venue.id, venue]));
    const known = [...byId.values()];
    return position ? known.sort((a, b) => distanceM(position, a) - distanceM(position, b)) : known;
  }, [data, isError, position]);
  return { venues, isLoading: isFetching, error, refetch };
}

export function useVenueSearch(search: string): UseQueryResult<Venue[]> {
  return useQuery({
    queryKey: venueKeys.search(search),
    queryFn: () => fetchVenues(search),
    enabled: search !== '',
    placeholderData: keepPreviousData,
    meta: { persist: 'never' },
  });
}

export function useAddVenue(): UseMutationResult<Venue, Error, VenueInput> {
  return useMutation({
    mutationFn: (body: VenueInput) => request('POST /venues', { body }),
    onSuccess: () => void refreshQueries({ queryKey: venueKeys.nearby }),
  });
}

const refreshDetails = (): Promise<void> => refreshQueries({ queryKey: venueKeys.details });

function patchVenue(venueId: string, changes: Partial<VenueDetail>): void {
  patchQueries<VenueDetail>({ queryKey: venueKeys.one(venueId) }, (venue) => ({
    ...venue,
    ...changes,
  }));
}

/** Leaves the query as a fetch would: its page then says that the venue is gone. */
function markVenueGone(venueId: string): void {
  const error = new ApiError({ status: 404, code: 'not_found', message: t('venue.gone') });
  const query = queryClient.getQueryCache().find({ queryKey: venueKeys.one(venueId) });
  query?.setState({ data: undefined, error, status: 'error' });
}

export function wireVenues(): void {
  describeSavedQuery(venueKeys.details, {
    version: 2,
    shape: { name: 'string', summary: {}, reading: {}, friends: [{}], usual: [{}] },
  });
  onLiveEvent('venue.now', ({ venueId, ...now }) => patchVenue(venueId, now));
  onLiveEvent('venue.changed', ({ venueId, venue }) =>
    venue ? patchVenue(venueId, venue) : markVenueGone(venueId),
  );
  onLiveEvent('person.changed', refreshDetails);
  onLiveEvent('radar.changed', refreshDetails);
}
