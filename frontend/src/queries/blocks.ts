import { request } from '../services/api/request';
import { removePostsBy } from './posts';
import { refreshQueries } from './query-client';

export async function setBlocked(userId: string, blocked: boolean): Promise<void> {
  await request(blocked ? 'PUT /blocks/:userId' : 'DELETE /blocks/:userId', { params: { userId } });
  if (blocked) removePostsBy(userId);
  void refreshQueries();
}
