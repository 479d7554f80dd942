import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { request } from '../services/api/request';
import { showError } from '../store/slices/overlays';
import { removePostsBy } from './posts';
import { refreshQueries } from './query-client';

export async function setBlocked(userId: string, blocked: boolean): Promise<void> {
  await request(blocked ? 'PUT /blocks/:userId' : 'DELETE /blocks/:userId', { params: { userId } });
  if (blocked) removePostsBy(userId);
  void refreshQueries();
}

export function useUnblock(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (userId: string) => setBlocked(userId, false),
    onError: (error) => showError(error),
  });
}
