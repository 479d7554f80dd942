import { startConnection } from '../services/connection/connection';
import { startOutbox } from '../services/outbox/outbox';
import type { Account } from '../services/session/account';
import { followCountedPosts } from './counted-posts';
import { followFeedView } from './feed-view';
import { keepLocalVenues } from './local-venues-store';

/** Keeps the cache and the server in step for a member. Returns the function that stops it. */
export function startLiveData(account: Account): () => void {
  const stops = [
    followFeedView(),
    followCountedPosts(),
    keepLocalVenues(account),
    startConnection(account),
    startOutbox(account),
  ];
  const stop = (): void => stops.splice(0).forEach((stopOne) => stopOne());
  account.closed.addEventListener('abort', stop);
  return stop;
}
