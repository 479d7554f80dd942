import { startLikeEvents } from '../realtime/like-events';
import { startPostEvents } from '../realtime/post-events';
import { createTurns } from '../realtime/turns';
import { startVenueEvents } from '../realtime/venue-events';
import { watchEvents } from '../realtime/watching';
import { postRoutes } from '../routes/posts';
import { venueRoutes } from '../routes/venues';
import type { Feature } from './feature';

export const feed: Feature = {
  routes: [...postRoutes, ...venueRoutes],
  clientEvents: watchEvents,
  start(context, io) {
    // Venues take turns of their own, so that a new post never waits for a batch of readings.
    const [posts, venues] = [createTurns(context, io), createTurns(context, io)];
    startPostEvents(context, io, posts.inTurn, startVenueEvents(context, io, venues.inTurn));
    startLikeEvents(context, io, posts.inTurn);
    return () => posts.stop().then(venues.stop);
  },
};
