import { FEED_WINDOW_MS } from '@nightlife/contract/limits';
import { and, eq, sql } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { defineExactCache } from '../plumbing/exact-cache';
import { newestFirst, type Ordered } from '../feed/held-area';
import { readChangedPosts, type HeldPost } from '../feed/held-posts';
import { byAuthor, isPublished, taggedAfter } from '../posts/post-rows';
import { postsChanged } from '../posts/post-signals';
import { inGoodStanding, type AuthoredItem } from '../visibility/policy';
import { readingColumns, type Reading } from './readings';

type HeldReading = Reading & AuthoredItem & Ordered;

/** The same order as `latestTaggedFirst`. */
function latestFirst(a: HeldReading, b: HeldReading): number {
  return b.taggedAt.getTime() - a.taggedAt.getTime() || newestFirst(a, b);
}

const selectReadings = prepared((db) =>
  db
    .select({
      ...readingColumns,
      id: posts.id,
      authorId: posts.userId,
      authorInGoodStanding: sql<boolean>`${db.select({ is: inGoodStanding() }).from(users).where(byAuthor)}`,
      createdAt: posts.createdAt,
    })
    .from(posts)
    .where(
      and(
        eq(posts.venueId, sql.placeholder('id')),
        isPublished,
        taggedAfter(sql.placeholder('since')),
      ),
    ),
);

async function loadVenue(context: Context, id: string): Promise<{ readings: HeldReading[] }> {
  const since = fromNow(context.clock, -FEED_WINDOW_MS);
  const rows = await selectReadings(context.db).execute({ id, since });
  const readings = rows.map(({ createdAt, ...row }) => ({
    ...row,
    createdAtMs: createdAt.getTime(),
  }));
  return { readings: readings.sort(latestFirst) };
}

function toReading(held: HeldPost): HeldReading {
  const { id, venueId, authorId, authorInGoodStanding, createdAtMs } = held;
  const { occupancy, vibe, genderRatioWomenPct, photoKey } = held.post;
  const reading = { venueId, occupancy, vibe, genderRatioWomenPct, photoKey };
  return {
    ...reading,
    taggedAt: new Date(held.taggedAtMs),
    id,
    authorId,
    authorInGoodStanding,
    createdAtMs,
  };
}

/** By venue, for all viewers at once: the last day's readings, latest first, and perhaps older ones. */
export const heldReadings = defineExactCache<string, { readings: HeldReading[] }>({
  maxEntries: 2000,
  load: (context, ids) => Promise.all(ids.map((id) => loadVenue(context, id))),
  keepExact(context, cache) {
    postsChanged.listen(context, (signal) => {
      const changed = new Set(signal.places.map((place) => place.id));
      for (const venueId of new Set(signal.places.map((place) => place.venueId))) {
        cache.update(venueId, async (venue) => {
          const current = await readChangedPosts(context, signal);
          const since = fromNow(context.clock, -FEED_WINDOW_MS);
          venue.readings = venue.readings
            .filter(({ id, taggedAt }) => !changed.has(id) && taggedAt > since)
            .concat(current.filter((post) => post.venueId === venueId).map(toReading))
            .sort(latestFirst);
        });
      }
    });
  },
});
