import type { Post } from '@nightlife/contract/schemas/post';
import type { Radar } from '@nightlife/contract/schemas/radar';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { request } from '../services/api/request';
import { onLiveEvent } from '../services/connection/live-events';
import { refreshRadarFeeds } from './feed';
import { patchQueries, queryClient, refreshQueries, refreshQueriesAbout } from './query-client';
import { watchRadar } from './watched';

const RADAR_KEY = ['radar'];
/** Readings also change with no event: as they age, and as a friend's party comes into tonight. */
const READINGS_REFRESH_MS = 60_000;

const radarQuery = {
  queryKey: RADAR_KEY,
  queryFn: () => request('GET /radar'),
  meta: { persist: 'always' },
} as const;

/** By the copy on the device, which may be missing or behind. */
export function seemsOnRadar({ venue, author }: Post): boolean {
  const { venues = [], friends = [] } = queryClient.getQueryData<Radar>(RADAR_KEY) ?? {};
  return (
    venues.some((entry) => entry.venue.id === venue.id) ||
    friends.some((entry) => entry.person.id === author.id)
  );
}

function refreshIfOnRadar(post: Post): void {
  if (seemsOnRadar(post)) void refreshRadar();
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

/** A fact about the Radar, from the copy that events keep current. */
export function useRadarFact<Fact>(select: (radar: Radar) => Fact): Fact | undefined {
  return useQuery({ ...radarQuery, staleTime: Infinity, select }).data;
}

export function patchRadar(patch: (radar: Radar) => Radar): void {
  patchQueries({ queryKey: RADAR_KEY }, patch);
}

function refreshRadar(): Promise<void> {
  return refreshQueries({ queryKey: RADAR_KEY });
}

/** Fetches again all that depends on whether this person or venue is on the Radar. */
export async function afterRadarChange(targetId: string): Promise<void> {
  void refreshRadarFeeds();
  await Promise.all([refreshRadar(), refreshQueriesAbout(targetId)]);
}

export function wireRadar(): void {
  onLiveEvent('radar.changed', refreshRadar);
  onLiveEvent('person.changed', refreshRadar);
}
