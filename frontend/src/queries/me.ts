import type { Me, ProfileInput } from '@nightlife/contract/schemas/account';
import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { request } from '../services/api/request';
import { useSession } from '../store/slices/session';
import { queryClient, refreshQueries } from './query-client';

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

export function cacheMe(me: Me): void {
  queryClient.setQueryData(meQuery.queryKey, me);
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
