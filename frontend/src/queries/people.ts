import type { Person, Profile, RelatedPerson } from '@nightlife/contract/schemas/person';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { request } from '../services/api/request';
import { onLiveEvent } from '../services/connection/live-events';
import { showError } from '../store/slices/overlays';
import { useList } from './paging';
import { removePostsBy } from './posts';
import { refreshQueries } from './query-client';

const peopleKeys = {
  all: ['people'],
  profile: (userId: string) => ['people', 'profile', userId],
  search: (text: string) => ['people', 'search', text],
  blocked: ['people', 'blocked'],
};

export const refreshPeople = (): Promise<void> => refreshQueries({ queryKey: peopleKeys.all });

/** Fetches again each time `isShown` turns true, since the counts change with no event. */
export function useProfile(userId: string, isShown: boolean): UseQueryResult<Profile> {
  return useQuery({
    enabled: isShown,
    queryKey: peopleKeys.profile(userId),
    queryFn: () => request('GET /users/:id', { params: { id: userId } }),
  });
}

export function usePeopleSearch(text: string): UseQueryResult<RelatedPerson[]> {
  return useQuery({
    queryKey: peopleKeys.search(text),
    queryFn: async () => (await request('GET /users', { query: { q: text } })).items,
    placeholderData: keepPreviousData,
    meta: { persist: 'never' },
  });
}

export function useBlockedPeople(): UseInfiniteQueryResult<Person[]> {
  return useList(peopleKeys.blocked, (cursor) => request('GET /blocks', { query: { cursor } }));
}

export function useSetBlocked(userId: string): UseMutationResult<void, Error, boolean> {
  return useMutation({
    async mutationFn(blocked: boolean) {
      await request(blocked ? 'PUT /blocks/:userId' : 'DELETE /blocks/:userId', {
        params: { userId },
      });
      if (blocked) removePostsBy(userId);
      void refreshQueries();
    },
    onError: (error) => showError(error),
  });
}

export function wirePeople(): void {
  onLiveEvent('radar.changed', refreshPeople);
  onLiveEvent('person.changed', refreshPeople);
}
