import { PostEvents } from '../realtime/post-events';
import { watchEvents } from '../realtime/watching';
import { mediaRoutes } from '../routes/media';
import { peopleRoutes } from '../routes/people';
import { postRoutes } from '../routes/posts';
import { venueRoutes } from '../routes/venues';
import { removePhotoFiles, sweepUploads } from '../services/media/photos';
import type { Feature } from './feature';

export const feed: Feature = {
  routes: [...mediaRoutes, ...postRoutes, ...venueRoutes, ...peopleRoutes],
  jobs: [removePhotoFiles, sweepUploads],
  clientEvents: watchEvents,
  start(context, io) {
    const events = new PostEvents(context, io);
    return () => events.stop();
  },
};
