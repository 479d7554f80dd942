import { FEED_WINDOW_MS, LIVE_WINDOW_MS } from '@nightlife/contract/limits';
import { and, gt, sql, type SQL } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { posts } from '../../db/schema/posts';
import { defineExactCache } from '../exact-cache';
import { isPublished } from '../posts/post-rows';
import { likeChanged, postsChanged } from '../posts/post-signals';
import { readChangedPosts, readHeldPosts, type HeldPost } from './held-posts';

/** An area is a cell of the grid, or the whole world. */
export const WORLD = -1;

/** An area holds its last three hours for the strip, and at least a few pages for the feed. */
export const MIN_HELD = 100;
const MAX_HELD = 20_000;

interface Ordered {
  createdAtMs: number;
  id: string;
}

export function newestFirst(a: Ordered, b: Ordered): number {
  return b.createdAtMs - a.createdAtMs || (a.id === b.id ? 0 : a.id < b.id ? 1 : -1);
}

interface RecentPosts {
  /** Newest first, with no gaps. */
  held: HeldPost[];
  /** Anything older than this is in the database alone. Null if the whole day is held. */
  horizon: Ordered | null;
}

function idsToHold(context: Context, area: SQL | undefined): SQL {
  const newest = (windowMs: number, limit: number): SQL =>
    sql`(select ${posts.id} from ${posts}
      where ${and(area, isPublished, gt(posts.createdAt, fromNow(context.clock, -windowMs)))}
      order by ${posts.createdAt} desc, ${posts.id} desc limit ${limit})`;
  return sql`array(${newest(LIVE_WINDOW_MS, MAX_HELD)} union ${newest(FEED_WINDOW_MS, MIN_HELD)})`;
}

async function loadAreas(context: Context, areas: readonly number[]): Promise<RecentPosts[]> {
  const { rows: lists } = await context.db.execute<{ ids: string[] }>(sql`
    select case when area.key = ${WORLD} then ${idsToHold(context, undefined)}
      else ${idsToHold(context, sql`${posts.cell} = area.key`)} end as ids
    from unnest(${sql.param(areas)}::int[]) with ordinality as area(key, place)
    order by area.place`);
  const wanted = lists.flatMap((list) => list.ids);
  const found = new Map((await readHeldPosts(context, wanted)).map((post) => [post.id, post]));
  return lists.map(({ ids }) => {
    const held = ids.flatMap((id) => found.get(id) ?? []).sort(newestFirst);
    const horizon = held.at(-1) ?? { createdAtMs: Infinity, id: '' };
    return { held, horizon: ids.length < MIN_HELD ? null : horizon };
  });
}

function insert(area: RecentPosts, post: HeldPost): void {
  if (area.horizon && newestFirst(post, area.horizon) > 0) return;
  const index = area.held.findIndex((other) => newestFirst(post, other) < 0);
  area.held.splice(index < 0 ? area.held.length : index, 0, post);
}

function trim(context: Context, area: RecentPosts): void {
  const { held } = area;
  const liveSince = context.clock.now().getTime() - LIVE_WINDOW_MS;
  while (
    held.length > MAX_HELD ||
    (held.length > MIN_HELD && held.at(-1)!.createdAtMs < liveSince)
  ) {
    held.pop();
    area.horizon = held.at(-1)!;
  }
}

export const recentPosts = defineExactCache<number, RecentPosts>({
  maxEntries: 20_000,
  load: loadAreas,
  keepExact(context, cache) {
    postsChanged.listen(context, (signal) => {
      const ids = new Set(signal.places.map((place) => place.id));
      for (const key of new Set([WORLD, ...signal.places.map((place) => place.cell)])) {
        cache.update(key, async (area) => {
          const current = await readChangedPosts(context, signal);
          area.held = area.held.filter((post) => !ids.has(post.id));
          for (const post of current) if (key === WORLD || key === post.cell) insert(area, post);
          trim(context, area);
        });
      }
    });

    likeChanged.listen(context, ({ postId, cell, likeCount, likeVersion }) => {
      for (const key of [WORLD, cell]) {
        cache.update(key, (area) => {
          const held = area.held.find((post) => post.id === postId);
          if (!held || held.likeVersion >= likeVersion) return;
          held.likeVersion = likeVersion;
          held.post = { ...held.post, likeCount };
        });
      }
    });
  },
});
