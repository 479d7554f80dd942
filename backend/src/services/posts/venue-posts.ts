import { FEED_WINDOW_MS } from '@nightlife/contract/limits';
import type { List } from '@nightlife/contract/schemas/common';
import type { Post } from '@nightlife/contract/schemas/post';
import { eq, lte, sql } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { posts } from '../../db/schema/posts';
import { requireVenue } from '../venues/find-venue';
import type { Actor } from '../visibility/actor';
import { isFriendOf, viewerPlaceholder } from '../visibility/policy';
import { definePostList } from './post-lists';
import { taggedAfter } from './post-rows';

const postsAtVenue = definePostList(
  [{ where: eq(posts.venueId, sql.placeholder('venueId')) }],
  sql`(${lte(posts.taggedAt, sql.placeholder('to'))} and (${taggedAfter(sql.placeholder('dayAgo'))}
    or ${posts.userId} = ${viewerPlaceholder} or ${isFriendOf(viewerPlaceholder, posts.userId)}))`,
);

/** As on a profile, a post that has left the feed is listed for its author and their friends alone. */
export function listPostsAt(
  context: Context,
  viewer: Actor,
  venueId: string,
  { from, to }: { from: Date; to?: Date },
  cursor?: string,
): Promise<List<Post>> {
  const dayAgo = fromNow(context.clock, -FEED_WINDOW_MS);
  const span = { since: from, to: to ?? 'infinity', dayAgo };
  return postsAtVenue(context, { viewerId: viewer.id, venueId, cursor, ...span });
}

export async function listVenuePosts(
  context: Context,
  viewer: Actor,
  venueId: string,
  cursor?: string,
): Promise<List<Post>> {
  await requireVenue(context, venueId);
  const from = fromNow(context.clock, -FEED_WINDOW_MS);
  return listPostsAt(context, viewer, venueId, { from }, cursor);
}
