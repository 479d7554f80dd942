import { FEED_WINDOW_MS } from '@nightlife/contract/limits';
import { and, eq, gt, sql } from 'drizzle-orm';
import { fromNow } from '../../clock';
import { prepared } from '../../db/prepared';
import { likes } from '../../db/schema/posts';
import { defineExactCache } from '../plumbing/exact-cache';
import { likeChanged } from '../posts/post-signals';

const likesSince = prepared((db) =>
  db
    .select({ postId: likes.postId })
    .from(likes)
    .where(
      and(eq(likes.userId, sql.placeholder('id')), gt(likes.createdAt, sql.placeholder('since'))),
    ),
);

/** The ids of what a user liked in the last day, which covers every post still in the feed. */
export const recentLikes = defineExactCache<string, ReadonlySet<string>>({
  maxEntries: 50_000,
  load(context, userIds) {
    const since = fromNow(context.clock, -FEED_WINDOW_MS);
    return Promise.all(
      userIds.map(async (id) => {
        const rows = await likesSince(context.db).execute({ id, since });
        return new Set(rows.map((row) => row.postId));
      }),
    );
  },
  keepExact(context, cache) {
    likeChanged.listen(context, ({ userId }) => cache.drop(userId));
  },
});
