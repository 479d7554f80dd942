import { FEED_WINDOW_MS } from '@nightlife/contract/limits';
import type { Point } from '@nightlife/contract/rules/distance';
import { and, sql, type SQL } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { posts } from '../../db/schema/posts';
import { defineSignal } from '../plumbing/signals';
import { isPublished, taggedAfter } from './post-rows';

/** Enough to tell who can be showing a post, even after its row is gone. */
export interface PostPlace extends Point {
  id: string;
  authorId: string;
  named: boolean;
  venueId: string;
  cell: number;
  taggedAtMs: number;
}

export const postPlaceColumns = {
  id: posts.id,
  authorId: posts.userId,
  named: posts.named,
  venueId: posts.venueId,
  lat: posts.lat,
  lng: posts.lng,
  cell: posts.cell,
  taggedAtMs: sql<number>`round(date_part('epoch', ${posts.taggedAt}) * 1000)`,
};

export interface PostsChange {
  change: 'shown' | 'removed' | 'edited';
  places: PostPlace[];
  /** The posts are as they were, but their author's name or standing has changed. */
  isAboutAuthor?: true;
}

/**
 * Carries no content. Signals from two servers can overtake each other, so each server reads the
 * posts again and goes by what it finds.
 */
export const postsChanged = defineSignal<PostsChange>(
  'posts.changed',
  ({ change }) => change !== 'shown',
);

export function announcePosts(
  context: Context,
  change: PostsChange['change'],
  places: PostPlace[],
): void {
  if (places.length > 0) postsChanged.send(context, { change, places });
}

export interface LikeChange {
  postId: string;
  cell: number;
  userId: string;
  likeCount: number;
  likeVersion: number;
}

export const likeChanged = defineSignal<LikeChange>('like.changed');

/** Those of the posts that a feed or a cache can still hold. */
export function recentPlaces(context: Context, where: SQL): Promise<PostPlace[]> {
  const isRecent = taggedAfter(fromNow(context.clock, -FEED_WINDOW_MS));
  return context.db
    .select(postPlaceColumns)
    .from(posts)
    .where(and(where, isPublished, isRecent));
}
