import { HOUR_MS } from '@nightlife/contract/limits';
import type { Post } from '@nightlife/contract/schemas/post';
import { create } from 'zustand';
import { serverNow } from '../services/api/server-clock';
import { onLiveEvent } from '../services/connection/live-events';
import { saveWithAccount } from '../services/session/saved-store';
import type { KnownVenue } from './local-venues-store';

/** A night out goes on past the hour at which the listings turn to the next day. */
const NIGHT_OUT_MS = 12 * HOUR_MS;

/** What the next post can take over from an earlier one. */
export interface EarlierPost {
  id: string;
  venue: KnownVenue;
  music?: string | null;
  taggedAt: string;
}

interface Posting {
  /** Whether strangers see the author's name. */
  named: boolean;
  /** The user's own posts of tonight. */
  sent: EarlierPost[];
}

/** What the camera remembers from one post to the next. */
export const usePosting = create<Posting>(() => ({ named: true, sent: [] }));

export function isFromTonight({ taggedAt }: EarlierPost): boolean {
  return serverNow() - Date.parse(taggedAt) < NIGHT_OUT_MS;
}

function sentBut(postId: string): EarlierPost[] {
  return usePosting.getState().sent.filter((post) => post.id !== postId && isFromTonight(post));
}

export function rememberOwnPost({ id, venue, music, taggedAt }: Post): void {
  usePosting.setState({ sent: [...sentBut(id), { id, venue, music, taggedAt }] });
}

export function wirePosting(): void {
  const venue = { id: 'string', name: 'string', lat: 'number', lng: 'number' } as const;
  saveWithAccount(usePosting, 'posting', {
    named: 'boolean',
    sent: [{ id: 'string', venue, music: 'string?', taggedAt: 'string' }],
  });
  // A post is often deleted because its venue was wrong.
  onLiveEvent('post.removed', ({ postId }) => {
    const sent = sentBut(postId);
    if (sent.length < usePosting.getState().sent.length) usePosting.setState({ sent });
  });
}
