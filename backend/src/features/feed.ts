import { PostEvents } from '../realtime/post-events';
import { watchEvents } from '../realtime/watching';
import { postRoutes } from '../routes/posts';
import { venueRoutes } from '../routes/venues';
import type { Feature } from './feature';

export const feed: Feature = {
  routes: [...postRoutes, ...venueRoutes],
  clientEvents: watchEvents,
  start(context, io) {
    const events = new PostEvents(context, io);
    return () => events.stop();
  },
};
