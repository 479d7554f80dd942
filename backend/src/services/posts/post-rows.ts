import { nightOf } from '@nightlife/contract/rules/nights';
import type { Post } from '@nightlife/contract/schemas/post';
import { and, eq, gt, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { likes, posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { venues } from '../../db/schema/venues';
import { personColumns } from '../people/person-columns';
import { venueRefColumns } from '../venues/venue-columns';
import { viewerPlaceholder, type UserRef } from '../visibility/policy';
import { postShownTo } from '../visibility/posts';

/** For a query that joins `users` on `byAuthor` and `venues` on `atVenue`. */
export const postColumns = {
  id: posts.id,
  clientId: posts.clientId,
  author: personColumns,
  named: posts.named,
  venue: venueRefColumns,
  timeZone: venues.timeZone,
  photoKey: posts.photoKey,
  blurhash: posts.blurhash,
  caption: posts.caption,
  occupancy: posts.occupancy,
  vibe: posts.vibe,
  music: posts.music,
  queue: posts.queue,
  genderRatioWomenPct: posts.genderRatioWomenPct,
  locationVerified: posts.locationVerified,
  fromLibrary: posts.fromLibrary,
  likeCount: posts.likeCount,
  taggedAt: posts.taggedAt,
  createdAt: posts.createdAt,
};
export const byAuthor = eq(users.id, posts.userId);
export const atVenue = eq(venues.id, posts.venueId);

export type PostRow = SelectResultFields<typeof postColumns> & {
  likedByMe: boolean;
  showsAuthor: boolean;
};

/** The client id goes too, since some kinds of UUID name the device that made them. */
export function withoutAuthor(post: Post): Post {
  return { ...post, author: null, clientId: post.id };
}

export function toPost({ timeZone, showsAuthor, ...row }: PostRow): Post {
  const post: Post = {
    ...row,
    status: 'published',
    taggedAt: row.taggedAt.toISOString(),
    night: nightOf(row.taggedAt, timeZone),
    createdAt: row.createdAt.toISOString(),
  };
  return showsAuthor ? post : withoutAuthor(post);
}

/** Spelled out rather than passed as a parameter, so that the partial indexes apply. */
export const isPublished = sql`${posts.status} = 'published'`;

export const latestTaggedFirst = sql`${posts.taggedAt} desc, ${posts.id} desc`;

export function taggedAfter(since: Date | Placeholder): SQL {
  return gt(posts.taggedAt, since);
}

/** Needs no join, so the planner keeps to the index that gives the order. */
export function postVisibleTo(viewerId: UserRef): SQL {
  return sql`(${isPublished} and (select ${postShownTo(viewerId)} from ${users} where ${byAuthor}))`;
}

/** For a prepared statement that is run with a `viewerId` and a `since`. */
export const isShownSince = and(
  taggedAfter(sql.placeholder('since')),
  postVisibleTo(viewerPlaceholder),
);

export function likedBy(viewerId: UserRef): SQL<boolean> {
  return sql<boolean>`coalesce((select true from ${likes}
    where ${likes.postId} = ${posts.id} and ${likes.userId} = ${viewerId}), false)`;
}
