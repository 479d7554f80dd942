import type { ReactElement } from 'react';
import { useQueuedPosts } from '../../queries/post-outbox';
import { QueuedPostCard } from './QueuedPostCard';

/** The viewer's unsent posts, or those for one venue, newest first. */
export function QueuedPosts({ venueId }: { venueId?: string }): ReactElement[] {
  return useQueuedPosts()
    .filter(({ payload }) => !venueId || payload.venue.id === venueId)
    .map((item) => <QueuedPostCard key={item.id} item={item} />)
    .reverse();
}
