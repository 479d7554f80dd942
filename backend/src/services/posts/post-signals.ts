import { FEED_WINDOW_MS } from '@nightlife/contract/limits';
import type { Point } from '@nightlife/contract/rules/distance';
import { and, gt, sql, type SQL } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { posts } from '../../db/schema/posts';
import { defineSignal } from '../plumbing/signals';
import { isPublished } from './post-rows';

/** Enough to tell who can be showing a post, even after its row is gone. */
export interface PostPlace extends Point {
  id: string;
  authorId: string;
  venueId: string;
  cell: number;
  taggedAtMs: number;
}

export const postPlaceColumns = {
  id: posts.id,
  authorId: posts.userId,
  venueId: posts.venueId,
  lat: posts.lat,
  lng: posts.lng,
  cell: posts.cell,
  taggedAtMs: sql`${posts.taggedAt}`.mapWith((time: string) => new Date(time).getTime()),
};

export interface PostsChange {
  change: 'shown' | 'removed' | 'edited';
  places: PostPlace[];
}

/**
 * Carries no content. Signals from two servers can overtake each other, so each server reads the
 * posts again and goes by what it finds.
 */
export const postsChanged = defineSignal<PostsChange>(
  'posts.changed',
  ({ change }) => change === 'removed',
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
  const isRecent = gt(posts.createdAt, fromNow(context.clock, -FEED_WINDOW_MS));
  return context.db
    .select(postPlaceColumns)
    .from(posts)
    .where(and(where, isPublished, isRecent));
}
