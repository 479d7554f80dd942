import type { ReportInput } from '@nightlife/contract/schemas/moderation';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { request } from '../services/api/request';
import { removePost } from './post-cache';
import { removePostsBy } from './posts';
import { refreshQueries } from './query-client';

export function useSendReport(): UseMutationResult<unknown, Error, ReportInput> {
  return useMutation({
    mutationFn: (body: ReportInput) => request('POST /reports', { body }),
    // The reporter stops seeing the item, wherever it is listed.
    onSuccess(_, { targetKind, targetId }) {
      if (targetKind === 'post') removePost(targetId);
      if (targetKind === 'user') removePostsBy(targetId);
      void refreshQueries({ predicate: ({ queryKey }) => !queryKey.includes(targetId) });
    },
  });
}
