import type { ChatMember } from '@nightlife/contract/schemas/chat';
import {
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { request } from '../services/api/request';
import { membersKey } from './conversations';
import { useList } from './paging';
import { refreshQueries } from './query-client';

export function useChatMembers(id: string): UseInfiniteQueryResult<ChatMember[]> {
  return useList(
    membersKey(id),
    (cursor) => request('GET /conversations/:id/members', { params: { id }, query: { cursor } }),
    { meta: { persist: 'never' } },
  );
}

interface Silencing {
  userId: string;
  silenced: boolean;
}

export function useSilenceMember(id: string): UseMutationResult<unknown, Error, Silencing> {
  return useMutation({
    mutationFn: ({ userId, silenced }: Silencing) =>
      request('PUT /conversations/:id/members/:userId', {
        params: { id, userId },
        body: { silenced },
      }),
    onSuccess: () => refreshQueries({ queryKey: membersKey(id) }),
  });
}
