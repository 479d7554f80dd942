import type { Me, ProfileInput } from '@nightlife/contract/schemas/account';
import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { request } from '../services/api/request';
import { onLiveEvent } from '../services/connection/live-events';
import { useSession } from '../store/slices/session';
import { queryClient, refreshQueries } from './query-client';
import { describeSavedQuery } from './saved-queries';

export const meQuery = queryOptions({
  queryKey: ['me'],
  queryFn: () => request('GET /me'),
  staleTime: Infinity,
  meta: { persist: 'always' },
});

/** The signed-in account. It is cached on the device, so it is there on an offline launch too. */
export function useMe(): UseQueryResult<Me> {
  const isSignedIn = useSession((session) => session.status === 'signed_in');
  return useQuery({ ...meQuery, enabled: isSignedIn });
}

/** A reply can come after the event of a later edit on another device. */
export function cacheMe(me: Me): void {
  queryClient.setQueryData(meQuery.queryKey, (held) =>
    held && held.version > me.version ? held : me,
  );
}

export function useSaveProfile(): UseMutationResult<Me, Error, ProfileInput> {
  return useMutation({
    mutationFn: (body: ProfileInput) => request('PUT /me', { body }),
    onSuccess(me) {
      cacheMe(me);
      // The name and avatar are part of posts, messages and member lists.
      void refreshQueries();
    },
  });
}

export function wireMe(): void {
  onLiveEvent('me.changed', cacheMe);
  describeSavedQuery(meQuery.queryKey, {
    version: 2,
    upgrade: (old: Omit<Me, 'isHidden' | 'privacy' | 'version'>): Me => ({
      ...old,
      isHidden: false,
      notifications: { ...old.notifications, friends: true },
      privacy: { findableByName: true, listedAsGoing: true, strangersMayMessage: true },
      version: 1,
    }),
    shape: { id: 'string', username: 'string', notifications: {}, privacy: {} },
  });
}
