import { ACTIVITY_PER_KIND } from '@nightlife/contract/rules/activity';
import type { ActivityItem } from '@nightlife/contract/schemas/activity';
import { and, desc, eq, gt, ne, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { likes, posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { venues } from '../../db/schema/venues';
import { personColumns } from '../people/person-columns';
import { atVenue, isPublished } from '../posts/post-rows';
import { blockedIds, personVisibleTo, viewerPlaceholder } from '../visibility/policy';
import { keptSince, postColumns, rowHead, since, venueColumns } from './row-parts';

/** Starts from the post's own count, so that it costs the same for any number of likes. */
const likerCount = sql<number>`${posts.likeCount} - (select count(*)::int from ${likes}
  where ${likes.postId} = ${posts.id}
    and ${likes.userId} = any(array${blockedIds(posts.userId)} || ${posts.userId}))`;

type LikeRows = (context: Context, values: Record<string, unknown>) => Promise<ActivityItem[]>;

/** One row for each post, as its author sees it. */
function defineLikeRows(whichPosts: SQL): LikeRows {
  const statement = prepared((db) => {
    const latest = db
      .select({ userId: likes.userId, createdAt: likes.createdAt })
      .from(likes)
      .innerJoin(users, eq(users.id, likes.userId))
      .where(
        and(
          eq(likes.postId, posts.id),
          gt(likes.createdAt, since),
          ne(likes.userId, posts.userId),
          personVisibleTo(posts.userId),
        ),
      )
      .orderBy(desc(likes.createdAt), desc(likes.userId))
      .limit(1)
      .as('latest');
    return db
      .select({
        at: latest.createdAt,
        person: personColumns,
        likerCount,
        post: postColumns,
        venue: venueColumns,
      })
      .from(posts)
      .crossJoinLateral(latest)
      .innerJoin(users, eq(users.id, latest.userId))
      .innerJoin(venues, atVenue)
      .where(and(whichPosts, isPublished, gt(posts.likeCount, 0)))
      .orderBy(desc(latest.createdAt))
      .limit(sql.placeholder('limit'));
  });
  return async (context, values) => {
    const rows = await statement(context.db).execute({ ...values, since: keptSince(context) });
    return rows.map(({ at, ...row }) => ({ ...rowHead('like', row.post.id, at), ...row }));
  };
}

const ofAuthor = defineLikeRows(eq(posts.userId, viewerPlaceholder));
const ofPosts = defineLikeRows(sql`${posts.id} = any(${sql.placeholder('postIds')}::uuid[])`);

export function likeRowsFor(context: Context, viewerId: string): Promise<ActivityItem[]> {
  return ofAuthor(context, { viewerId, limit: ACTIVITY_PER_KIND });
}

export function likeRowsAbout(context: Context, postIds: string[]): Promise<ActivityItem[]> {
  return ofPosts(context, { postIds, limit: postIds.length });
}
