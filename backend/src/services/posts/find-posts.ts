import { POSTS_PAGE_SIZE } from '@nightlife/contract/limits';
import type { List } from '@nightlife/contract/schemas/common';
import type { Post } from '@nightlife/contract/schemas/post';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { venues } from '../../db/schema/venues';
import { notFound, type ApiError } from '../../errors';
import { toPage } from '../plumbing/cursor';
import type { Actor } from '../visibility/actor';
import { viewerPlaceholder, type UserRef } from '../visibility/policy';
import { authorShownTo } from '../visibility/posts';
import {
  atVenue,
  byAuthor,
  latestTaggedFirst,
  likedBy,
  postColumns,
  postVisibleTo,
  toPost,
  type PostRow,
} from './post-rows';

export function postGone(): ApiError {
  return notFound('This post is no longer available.');
}

type Statement = {
  prepare(name: string): { execute(values: Record<string, unknown>): Promise<PostRow[]> };
};

/** Applies no policy of its own: `where` decides. */
export function selectPosts(
  db: Db,
  viewerId: UserRef,
  where?: SQL,
): Statement & Promise<PostRow[]> {
  return db
    .select({ ...postColumns, likedByMe: likedBy(viewerId), showsAuthor: authorShownTo(viewerId) })
    .from(posts)
    .innerJoin(users, byAuthor)
    .innerJoin(venues, atVenue)
    .where(where)
    .orderBy(latestTaggedFirst);
}

const visiblePost = prepared((db) =>
  selectPosts(
    db,
    viewerPlaceholder,
    and(eq(posts.id, sql.placeholder('id')), postVisibleTo(viewerPlaceholder)),
  ),
);

export async function getPost(context: Context, viewer: Actor, id: string): Promise<Post> {
  const [row] = await visiblePost(context.db).execute({ id, viewerId: viewer.id });
  if (!row) throw postGone();
  return toPost(row);
}

export function toPostPage(found: Post[]): List<Post> {
  return toPage(found, POSTS_PAGE_SIZE, (post) => [post.taggedAt, post.id]);
}
