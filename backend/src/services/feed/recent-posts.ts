import { FEED_WINDOW_MS, LIVE_WINDOW_MS } from '@nightlife/contract/limits';
import { and, gt, sql, type SQL } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { posts } from '../../db/schema/posts';
import { defineExactCache } from '../plumbing/exact-cache';
import { isPublished } from '../posts/post-rows';
import { likeChanged, postsChanged } from '../posts/post-signals';
import { HeldArea } from './held-area';
import { readChangedPosts, readHeldPosts } from './held-posts';

/** An area is a cell of the grid, or the whole world. */
export const WORLD = -1;

/** An area holds its last three hours for the strip, and at least a few pages for the feed. */
export const MIN_HELD = 100;
const MAX_HELD = 20_000;

function idsToHold(context: Context, area: SQL | undefined): SQL {
  const newest = (windowMs: number, limit: number): SQL =>
    sql`(select ${posts.id} from ${posts}
      where ${and(area, isPublished, gt(posts.createdAt, fromNow(context.clock, -windowMs)))}
      order by ${posts.createdAt} desc, ${posts.id} desc limit ${limit})`;
  return sql`array(${newest(LIVE_WINDOW_MS, MAX_HELD)} union ${newest(FEED_WINDOW_MS, MIN_HELD)})`;
}

async function loadAreas(context: Context, areas: readonly number[]): Promise<HeldArea[]> {
  const { rows: lists } = await context.db.execute<{ ids: string[] }>(sql`
    select case when area.key = ${WORLD} then ${idsToHold(context, undefined)}
      else ${idsToHold(context, sql`${posts.cell} = area.key`)} end as ids
    from unnest(${sql.param(areas)}::int[]) with ordinality as area(key, place)
    order by area.place`);
  const wanted = lists.flatMap((list) => list.ids);
  const found = new Map((await readHeldPosts(context, wanted)).map((post) => [post.id, post]));
  return lists.map(
    ({ ids }) =>
      new HeldArea(
        ids.flatMap((id) => found.get(id) ?? []),
        ids.length < MIN_HELD,
      ),
  );
}

export const recentPosts = defineExactCache<number, HeldArea>({
  maxEntries: 20_000,
  load: loadAreas,
  keepExact(context, cache) {
    postsChanged.listen(context, (signal) => {
      for (const key of new Set([WORLD, ...signal.places.map((place) => place.cell)])) {
        cache.update(key, async (area) => {
          const current = await readChangedPosts(context, signal);
          for (const { id } of signal.places) area.remove(id);
          for (const post of current) if (key === WORLD || key === post.cell) area.add(post);
          const liveSince = context.clock.now().getTime() - LIVE_WINDOW_MS;
          area.trim(
            (oldest, count) => count > (oldest.createdAtMs > liveSince ? MAX_HELD : MIN_HELD),
          );
        });
      }
    });

    likeChanged.listen(context, ({ postId, cell, likeCount, likeVersion }) => {
      for (const key of [WORLD, cell]) {
        cache.update(key, (area) => {
          const held = area.byId.get(postId);
          if (!held || held.likeVersion >= likeVersion) return;
          held.likeVersion = likeVersion;
          held.post = { ...held.post, likeCount };
        });
      }
    });
  },
});
