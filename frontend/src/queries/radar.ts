import { MINUTE_MS } from '@nightlife/contract/limits';
import { NO_READING } from '@nightlife/contract/rules/reading';
import type { Person } from '@nightlife/contract/schemas/person';
import type { Post } from '@nightlife/contract/schemas/post';
import type { Radar } from '@nightlife/contract/schemas/radar';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { request } from '../services/api/request';
import { onLiveEvent } from '../services/connection/live-events';
import { withPerson, withReading } from '../services/radar/edited-radar';
import { refreshRadarFeeds } from './feed';
import { patchQueries, queryClient, refreshQueries, refreshQueriesAbout } from './query-client';
import { describeSavedQuery } from './saved-queries';
import { watchRadar } from './watched';

const RADAR_KEY = ['radar'];
/** No event tells that a friend's party has come into today, or that their next one is now first. */
const PARTIES_REFRESH_MS = 10 * MINUTE_MS;

const radarQuery = {
  queryKey: RADAR_KEY,
  queryFn: () => request('GET /radar'),
  meta: { persist: 'always' },
} as const;

/** By the copy on the device, which may be missing or behind. */
export function seemsOnRadar({ venue, author }: Pick<Post, 'venue' | 'author'>): boolean {
  const { venues = [], friends = [] } = queryClient.getQueryData<Radar>(RADAR_KEY) ?? {};
  return (
    venues.some((entry) => entry.venue.id === venue.id) ||
    friends.some((entry) => entry.person.id === author?.id)
  );
}

export function savedFriend(userId: string): Person | undefined {
  const { friends = [] } = queryClient.getQueryData<Radar>(RADAR_KEY) ?? {};
  return friends.find(({ person }) => person.id === userId)?.person;
}

/** The Radar, with its readings kept current while it is on screen. */
export function useLiveRadar(isShown: boolean): UseQueryResult<Radar> {
  useEffect(() => {
    if (!isShown) return;
    void watchRadar(true).then((confirmed) => (confirmed ? refreshRadar() : undefined));
    const stop = onLiveEvent('venue.now', (now) => patchRadar((radar) => withReading(radar, now)));
    return () => {
      stop();
      void watchRadar(false);
    };
  }, [isShown]);
  return useQuery({ ...radarQuery, enabled: isShown, refetchInterval: PARTIES_REFRESH_MS });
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

/** Release 1.1.0 saved no readings and no bells. Who is on the Radar still holds. */
function upgrade(old: Radar): Radar {
  return {
    ...old,
    friends: old.friends.map(({ person }) => ({
      person,
      outAt: null,
      goingTo: null,
      alertWhenOut: false,
    })),
    venues: old.venues.map((entry) => ({ ...entry, reading: NO_READING })),
    readings: {},
    incomingCount: old.incoming.length,
  };
}

export function wireRadar(): void {
  const withId = { id: 'string' } as const;
  describeSavedQuery(RADAR_KEY, {
    version: 2,
    upgrade,
    shape: {
      friends: [{ person: withId }],
      venues: [{ venue: withId, reading: {} }],
      readings: {},
      incoming: [withId],
      requested: [withId],
    },
  });
  onLiveEvent('radar.person', (change) => patchRadar((radar) => withPerson(radar, change)));
  onLiveEvent('radar.changed', refreshRadar);
  onLiveEvent('person.changed', refreshRadar);
}
