import { OCCUPANCIES, VIBES } from '@nightlife/contract/enums';
import { MINUTE_MS } from '@nightlife/contract/limits';
import type { Post, PostInput } from '@nightlife/contract/schemas/post';
import { ApiError, hasStatus } from '../services/api/api-error';
import { request } from '../services/api/request';
import { serverNow } from '../services/api/server-clock';
import { onLiveEvent } from '../services/connection/live-events';
import { defineOutboxKind, settleItem } from '../services/outbox/outbox';
import { isOneOf } from '../services/storage/stored-shape';
import type { OutboxItem } from '../store/slices/outbox';
import { useSession } from '../store/slices/session';
import { noteVenue, type KnownVenue } from './local-venues-store';
import {
  isFromTonight,
  rememberOwnPost,
  usePosting,
  wirePosting,
  type EarlierPost,
} from './posting';
import { acceptOwnPost, listedPosts } from './posts';

type Tags = Omit<PostInput, 'clientId' | 'venueId' | 'photoKey' | 'taggedAt'>;

export interface PostDraft extends Tags {
  /** A post that an earlier release queued has only the id and the name. */
  venue: Pick<KnownVenue, 'id' | 'name'> & Partial<KnownVenue>;
  /** Already resized. */
  photoUri: string;
}

type Payload = Omit<PostDraft, 'photoUri'> & { taggedAt: string };
export type QueuedPost = OutboxItem<Payload>;

/** Adding the same venue again gives the first one, so this is harmless to repeat. */
async function listedIdOf({ id, unlisted }: Payload['venue']): Promise<string> {
  try {
    return unlisted ? (await request('POST /venues', { body: unlisted })).id : id;
  } catch (error) {
    if (!hasStatus(error, 429) || (error.retryAt ?? 0) < serverNow() + MINUTE_MS) throw error;
    // Waiting out the daily limit of venues would hold up every post behind this one.
    throw new ApiError({ status: 409, code: error.code, message: error.message });
  }
}

const postOutbox = defineOutboxKind<Payload, Post>('post', {
  shape: {
    venue: { id: 'string', name: 'string' },
    occupancy: isOneOf(OCCUPANCIES),
    vibe: isOneOf(VIBES),
    taggedAt: 'string',
    music: 'string?',
    caption: 'string?',
  },
  async send({ id, photoKey = '', payload: { venue, ...tags } }) {
    const venueId = await listedIdOf(venue);
    return request('POST /posts', { body: { ...tags, clientId: id, venueId, photoKey } });
  },
  withdraw: ({ id }) => request('DELETE /sent-posts/:id', { params: { id } }),
  onSent(post) {
    rememberOwnPost(post);
    noteVenue(post.venue);
    acceptOwnPost(post);
  },
});

/** Settles once the post is safe on the device. It is tagged now, however late it is sent. */
export function queuePost({ photoUri, venue, ...tags }: PostDraft): Promise<void> {
  const taggedAt = new Date(serverNow()).toISOString();
  const { id, name, city, lat, lng, unlisted } = venue;
  const payload = { ...tags, venue: { id, name, city, lat, lng, unlisted }, taggedAt };
  return postOutbox.enqueue({ lane: 'posts', payload, photoUri });
}

/** Oldest first. */
export function useQueuedPosts(): QueuedPost[] {
  return postOutbox.useItems();
}

const isOwn = ({ author }: Post): boolean => author?.id === useSession.getState().userId;

/** The user's posts of tonight, sent or not, latest first. */
export function ownPostsTonight(): EarlierPost[] {
  const queued = postOutbox
    .items()
    .filter(({ state, payload }) => state === 'queued' && payload.venue.lat !== undefined)
    .map(({ id, payload }) => ({ ...payload, id, venue: payload.venue as KnownVenue }));
  return [...queued, ...usePosting.getState().sent, ...listedPosts().filter(isOwn)]
    .filter(isFromTonight)
    .sort((a, b) => Date.parse(b.taggedAt) - Date.parse(a.taggedAt));
}

export function wirePostOutbox(): void {
  postOutbox.register();
  wirePosting();
  onLiveEvent('post.new', (post) => {
    if (!isOwn(post)) return;
    rememberOwnPost(post);
    return settleItem(post.clientId);
  });
}
