import type { Me, ProfileInput } from '@nightlife/contract/schemas/account';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { request } from '../services/api/request';
import { useSession } from '../store/slices/session';
import { queryClient, refreshQueries } from './query-client';

const ME_KEY = ['me'];

/** The signed-in account. It is cached on the device, so it is there on an offline launch too. */
export function useMe(): UseQueryResult<Me> {
  const isSignedIn = useSession((session) => session.status === 'signed_in');
  return useQuery({
    queryKey: ME_KEY,
    queryFn: () => request('GET /me'),
    enabled: isSignedIn,
    staleTime: Infinity,
    meta: { persist: 'always' },
  });
}

export function cacheMe(me: Me): void {
  queryClient.setQueryData(ME_KEY, me);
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
