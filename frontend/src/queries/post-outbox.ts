import type { Post, PostInput } from '@nightlife/contract/schemas/post';
import type { VenueRef } from '@nightlife/contract/schemas/venue';
import { t } from 'i18next';
import { request } from '../services/api/request';
import { serverNow } from '../services/api/server-clock';
import { onLiveEvent } from '../services/connection/live-events';
import { defineOutboxKind, settleItem } from '../services/outbox/outbox';
import type { OutboxItem } from '../store/slices/outbox';
import { showToast } from '../store/slices/overlays';
import { useSession } from '../store/slices/session';
import { useView } from '../store/slices/view';
import { isInCurrentArea } from './feed';
import { refreshHotVenues } from './hot-venues';
import { postKeys } from './post-cache';
import { addPost } from './posts';
import { refreshQueries } from './query-client';

type Tags = Omit<PostInput, 'clientId' | 'venueId' | 'photoKey' | 'taggedAt'>;

export interface PostDraft extends Tags {
  venue: Pick<VenueRef, 'id' | 'name'>;
  /** Already resized. */
  photoUri: string;
}

type Payload = Omit<PostDraft, 'photoUri'> & { taggedAt: string };
export type QueuedPost = OutboxItem<Payload>;

/** Client ids of posts whose live event overtook their reply. */
const announced = new Set<string>();

const postOutbox = defineOutboxKind<Payload, Post>('post', {
  send({ id, photoKey = '', payload: { venue, ...tags } }) {
    return request('POST /posts', { body: { ...tags, clientId: id, venueId: venue.id, photoKey } });
  },
  onSent(post) {
    if (!announced.delete(post.clientId)) {
      addPost(post);
      // The reply to a repeated request is the first one again, even if the post is gone by now.
      void refreshQueries({ queryKey: postKeys.lists });
    }
    void refreshHotVenues();
    // Without a word, a post that the current view leaves out would seem to have been lost.
    if (useView.getState().radar || !isInCurrentArea(post)) {
      const message = t('post.queued.sentElsewhere', { venue: post.venue.name });
      showToast({ message, tone: 'success' });
    }
  },
});

/** Settles once the post is safe on the device. It is tagged now, however late it is sent. */
export function queuePost({ photoUri, venue, ...tags }: PostDraft): Promise<void> {
  const taggedAt = new Date(serverNow()).toISOString();
  const payload = { ...tags, venue: { id: venue.id, name: venue.name }, taggedAt };
  return postOutbox.enqueue({ lane: 'posts', payload, photoUri });
}

/** Oldest first. */
export function useQueuedPosts(): QueuedPost[] {
  return postOutbox.useItems();
}

export function wirePostOutbox(): void {
  postOutbox.register();
  onLiveEvent('post.new', ({ author, clientId }) => {
    const isOwnQueued =
      author.id === useSession.getState().userId &&
      postOutbox.items().some(({ id }) => id === clientId);
    if (!isOwnQueued) return;
    announced.add(clientId);
    return settleItem(clientId);
  });
}
