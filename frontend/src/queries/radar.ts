import type { Post } from '@nightlife/contract/schemas/post';
import type { Radar, RadarVenue } from '@nightlife/contract/schemas/radar';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { request } from '../services/api/request';
import { onLiveEvent } from '../services/connection/live-events';
import { showError } from '../store/slices/overlays';
import { refreshRadarFeeds } from './feed';
import { patchQueries, queryClient, refreshQueries } from './query-client';
import { watchRadar } from './watched';

const RADAR_KEY = ['radar'];
/** Readings also change with no event: as they age, and as friends make plans. */
const READINGS_REFRESH_MS = 60_000;

const radarQuery = {
  queryKey: RADAR_KEY,
  queryFn: () => request('GET /radar'),
  meta: { persist: 'always' },
} as const;

function refreshIfOnRadar({ venue, author }: Post): void {
  const radar = queryClient.getQueryData<Radar>(RADAR_KEY);
  const isOnRadar =
    radar?.venues.some((entry) => entry.venue.id === venue.id) ||
    radar?.friends.some((entry) => entry.person.id === author.id);
  if (isOnRadar) void refreshRadar();
}

/** The Radar, with its readings kept current while it is on screen. */
export function useLiveRadar(isShown: boolean): UseQueryResult<Radar> {
  useEffect(() => {
    if (!isShown) return;
    void watchRadar(true).then((confirmed) => (confirmed ? refreshRadar() : undefined));
    const stops = [
      () => void watchRadar(false),
      onLiveEvent('post.new', refreshIfOnRadar),
      onLiveEvent('post.removed', refreshRadar),
    ];
    return () => stops.forEach((stop) => stop());
  }, [isShown]);
  return useQuery({ ...radarQuery, enabled: isShown, refetchInterval: READINGS_REFRESH_MS });
}

export function useIsOnRadar(venueId: string): boolean {
  const select = ({ venues }: Radar): boolean => venues.some(({ venue }) => venue.id === venueId);
  return useQuery({ ...radarQuery, staleTime: Infinity, select }).data ?? false;
}

/** How many friend requests wait for an answer. */
export function useRequestCount(): number {
  return (
    useQuery({ ...radarQuery, staleTime: Infinity, select: (radar) => radar.incoming.length })
      .data ?? 0
  );
}

function refreshRadar(): Promise<void> {
  return refreshQueries({ queryKey: RADAR_KEY });
}

/** Fetches again all that depends on whether this person or venue is on the Radar. */
export async function afterRadarChange(targetId: string): Promise<void> {
  void refreshRadarFeeds();
  await Promise.all([
    refreshRadar(),
    refreshQueries({ predicate: ({ queryKey }) => queryKey.includes(targetId) }),
  ]);
}

interface VenueWish {
  venueId: string;
  onRadar: boolean;
  alertWhenPacked?: boolean;
}

function showWish({ venueId, onRadar, alertWhenPacked }: VenueWish): void {
  const wished = (entry: RadarVenue): RadarVenue[] => {
    if (entry.venue.id !== venueId) return [entry];
    return onRadar ? [{ ...entry, alertWhenPacked: alertWhenPacked ?? entry.alertWhenPacked }] : [];
  };
  patchQueries<Radar>({ queryKey: RADAR_KEY }, (radar) => ({
    ...radar,
    venues: radar.venues.flatMap(wished),
  }));
}

/** Adds a venue, removes it or sets its alert. Wishes are sent in order, so a quick Undo wins. */
export function useSetRadarVenue(): UseMutationResult<void, Error, VenueWish> {
  return useMutation({
    scope: { id: 'radar' },
    async mutationFn(wish: VenueWish) {
      const params = { kind: 'venue', id: wish.venueId } as const;
      await (wish.onRadar
        ? request('PUT /radar/:kind/:id', {
            params,
            body: { alertWhenPacked: wish.alertWhenPacked },
          })
        : request('DELETE /radar/:kind/:id', { params }));
      showWish(wish);
    },
    onError: (error) => showError(error),
    onSuccess: (_, { venueId }) => afterRadarChange(venueId),
  });
}

onLiveEvent('radar.changed', refreshRadar);
onLiveEvent('person.changed', refreshRadar);
