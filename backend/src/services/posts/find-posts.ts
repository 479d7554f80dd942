import { POSTS_PAGE_SIZE } from '@nightlife/contract/limits';
import type { List } from '@nightlife/contract/schemas/common';
import type { Post } from '@nightlife/contract/schemas/post';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { venues } from '../../db/schema/venues';
import { notFound, type ApiError } from '../../errors';
import { pastCursor, toPage } from '../cursor';
import type { Actor } from '../people/actor';
import type { UserRef } from '../visibility/policy';
import {
  atVenue,
  byAuthor,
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
    .select({ ...postColumns, likedByMe: likedBy(viewerId) })
    .from(posts)
    .innerJoin(users, byAuthor)
    .innerJoin(venues, atVenue)
    .where(where)
    .orderBy(desc(posts.createdAt), desc(posts.id));
}

const visiblePost = prepared((db) => {
  const viewerId = sql.placeholder('viewerId');
  return selectPosts(
    db,
    viewerId,
    and(eq(posts.id, sql.placeholder('id')), postVisibleTo(viewerId)),
  );
});

export async function getPost(context: Context, viewer: Actor, id: string): Promise<Post> {
  const [row] = await visiblePost(context.db).execute({ id, viewerId: viewer.id });
  if (!row) throw postGone();
  return toPost(row);
}

/** One index range that holds posts newest first, or one such range for each of `keys`. */
export type PostSource = { where?: SQL } | { column: PostKeyColumn; keys: SQL };
type PostKeyColumn = typeof posts.cell | typeof posts.userId | typeof posts.venueId;

/** The ids of the newest posts that meet `where`. No range is read further than `limit` matches. */
export function newestIds(sources: PostSource[], where: SQL | undefined, limit: number): SQL {
  const newestOf = (range: SQL | undefined): SQL =>
    sql`(select ${posts.id}, ${posts.createdAt} from ${posts} where ${and(range, where)}
      order by ${posts.createdAt} desc, ${posts.id} desc limit ${limit})`;
  const lists = sources.map((source) =>
    'keys' in source
      ? sql`(select newest.* from ${source.keys} as source(key)
          cross join lateral ${newestOf(sql`${source.column} = source.key`)} as newest)`
      : newestOf(source.where),
  );
  return sql`array(select id from (${sql.join(lists, sql` union `)}) as merged
    order by created_at desc, id desc limit ${limit})`;
}

export function toPostPage(found: Post[]): List<Post> {
  return toPage(found, POSTS_PAGE_SIZE, (post) => [post.createdAt, post.id]);
}

export async function pageOfPosts(
  context: Context,
  viewer: Actor,
  list: { sources: PostSource[]; where?: SQL; cursor?: string },
): Promise<List<Post>> {
  const where = and(
    list.where,
    pastCursor(list.cursor, [posts.createdAt, posts.id]),
    postVisibleTo(viewer.id),
  );
  const ids = newestIds(list.sources, where, POSTS_PAGE_SIZE + 1);
  const rows = await selectPosts(context.db, viewer.id, sql`${posts.id} = any(${ids})`);
  return toPostPage(rows.map(toPost));
}
