import { FEED_WINDOW_MS, LIVE_WINDOW_MS, MINUTE_MS } from '@nightlife/contract/limits';
import { and, sql, type Column, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { defineExactCache, type ExactCache } from '../plumbing/exact-cache';
import { byAuthor, isPublished, latestTaggedFirst, taggedAfter } from '../posts/post-rows';
import { postsChanged, type PostPlace } from '../posts/post-signals';
import { heldPosts } from './held-posts';
import { LiveArea } from './live-area';
import { factColumns, toFacts, type FactRow } from './post-facts';
import { sharingLoads } from './shared-loads';
import { Timeline } from './timeline';
import { WORLD } from './view';

/** Bounds a server's memory. Filters and Places go by an area's newest posts up to this number. */
const MAX_HELD = 200_000;

const factList = sql.join(
  Object.entries(factColumns).map(([name, column]) => sql`${column} as ${sql.identifier(name)}`),
  sql`, `,
);

/** Each row tells the place of its key among `keys`, counting from 1. Newest first for each key. */
async function readFacts(
  context: Context,
  column: Column,
  keys: readonly (string | number)[],
  sinceMs: number,
): Promise<(FactRow & { place: number })[]> {
  const newest = (where: SQL): SQL =>
    sql`(select ${factList} from ${posts} join ${users} on ${byAuthor}
      where ${and(where, isPublished, taggedAfter(new Date(sinceMs)))}
      order by ${latestTaggedFirst} limit ${MAX_HELD + 1})`;
  const lists = [newest(sql`${column} = source.key`)];
  if (keys.includes(WORLD)) lists.push(newest(sql`source.key = ${WORLD}`));
  const keyList = sql`${sql.param(keys)}::${sql.raw(column.getSQLType())}[]`;
  const { rows } = await context.db.execute<FactRow & { place: number }>(sql`
    select source.place::int, newest.*
    from unnest(${keyList}) with ordinality as source(key, place)
    cross join lateral (${sql.join(lists, sql` union all `)}) as newest`);
  return rows;
}

interface Definition<Key, Held> {
  column: Column;
  keysOf(post: PostPlace): Key[];
  windowMs: number;
  Holder: new (startMs: number) => Held;
}

function defineTimelines<Key extends string | number, Held extends Timeline>({
  column,
  keysOf,
  windowMs,
  Holder,
}: Definition<Key, Held>): ExactCache<Key, Held> {
  const startOf = (context: Context): number => context.clock.now().getTime() - windowMs;
  const held = defineExactCache<Key, Held>({
    maxEntries: 20_000,
    async load(context, keys) {
      const startMs = startOf(context);
      const timelines = keys.map(() => new Holder(startMs));
      const rows = keys.length > 0 ? await readFacts(context, column, keys, startMs) : [];
      for (const row of rows.reverse()) timelines[row.place - 1]!.add(toFacts(row));
      for (const timeline of timelines) timeline.trim(startMs, MAX_HELD);
      return timelines;
    },
    keepExact(context, cache) {
      postsChanged.listen(context, ({ places }) => {
        const ids = [...new Set(places.map(({ id }) => id))];
        for (const key of new Set(places.flatMap(keysOf))) {
          cache.update(key, async (timeline) => {
            const current = await heldPosts(context, ids);
            for (const place of places) timeline.remove(place);
            for (const { facts } of current) if (keysOf(facts).includes(key)) timeline.add(facts);
            const startMs = startOf(context);
            // Trimming moves every post that stays, so it waits until a minute's are due.
            if (startMs > timeline.startMs + MINUTE_MS || timeline.size > MAX_HELD * 1.01) {
              timeline.trim(startMs, MAX_HELD);
            }
          });
        }
      });
    },
  });
  return sharingLoads(held);
}

const byArea = { column: posts.cell, keysOf: ({ cell }: PostPlace): number[] => [WORLD, cell] };

/** The last three hours, which hold every reading, and the first pages of a busy feed. */
export const liveAreas = defineTimelines({ ...byArea, windowMs: LIVE_WINDOW_MS, Holder: LiveArea });

/** The whole day, loaded once a page reaches further back than `liveAreas`. */
export const dayAreas = defineTimelines({ ...byArea, windowMs: FEED_WINDOW_MS, Holder: Timeline });

export const venueTimelines = defineTimelines({
  column: posts.venueId,
  keysOf: ({ venueId }) => [venueId],
  windowMs: FEED_WINDOW_MS,
  Holder: Timeline,
});

export const authorTimelines = defineTimelines({
  column: posts.userId,
  keysOf: ({ authorId }) => [authorId],
  windowMs: LIVE_WINDOW_MS,
  Holder: Timeline,
});
