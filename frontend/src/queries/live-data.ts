// Loaded at launch for what they register: live-event handlers, outbox kinds and per-account state.
import '../services/session/saved-view';
import './chat-history';
import './conversations';
import './feed';
import './hot-venues';
import './likes';
import './message-outbox';
import './orders';
import './parties';
import './people';
import './persisted-cache';
import './post-outbox';
import './posts';
import './radar';
import './radar-edits';
import './reservations';
import './rsvps';

import { startConnection } from '../services/connection/connection';
import { onCatchUp } from '../services/connection/live-events';
import { startOutbox } from '../services/outbox/outbox';
import type { Account } from '../services/session/account';
import { followCountedPosts } from './counted-posts';
import { followFeedView } from './feed-view';
import { refreshQueries } from './query-client';
import { keepNearbyVenues } from './venues';

onCatchUp(() => refreshQueries());

/** Keeps the cache and the server in step for a member. Returns the function that stops it. */
export function startLiveData(account: Account): () => void {
  const stops = [
    followFeedView(),
    followCountedPosts(),
    keepNearbyVenues(),
    startConnection(account),
    startOutbox(account),
  ];
  const stop = (): void => stops.splice(0).forEach((stopOne) => stopOne());
  account.closed.addEventListener('abort', stop);
  return stop;
}
