import { FEED_WINDOW_MS } from '@nightlife/contract/limits';
import type { List } from '@nightlife/contract/schemas/common';
import type { Post } from '@nightlife/contract/schemas/post';
import { not, sql } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { posts } from '../../db/schema/posts';
import { definePostList, newestIn, type PostSource } from '../posts/post-lists';
import { friendIds, radarVenueIds } from '../visibility/radar-members';
import { isLocalSql } from '../venues/local';
import { viewerPlaceholder } from '../visibility/policy';
import type { ViewerState } from '../visibility/viewer-state';
import { areasOf, type View } from './view';

const ON_RADAR: PostSource[] = [
  { column: posts.userId, keys: friendIds(viewerPlaceholder) },
  { column: posts.venueId, keys: radarVenueIds(viewerPlaceholder) },
];
const AROUND: PostSource[] = [
  { column: posts.cell, keys: sql`unnest(${sql.placeholder('cells')}::int[])` },
];
const isNearby = isLocalSql({ lat: sql.placeholder('lat'), lng: sql.placeholder('lng') }, posts);

const LISTS = {
  global: { all: definePostList([{}]), radar: definePostList(ON_RADAR) },
  local: { all: definePostList(AROUND, isNearby), radar: definePostList(ON_RADAR, isNearby) },
};

/** For a view with no filters. */
export function pageFromDatabase(
  context: Context,
  { userId: viewerId }: ViewerState,
  view: View,
  cursor: string | undefined,
): Promise<List<Post>> {
  const list = LISTS[view.reach ? 'local' : 'global'][view.radar ? 'radar' : 'all'];
  const since = fromNow(context.clock, -FEED_WINDOW_MS);
  return list(context, { viewerId, since, cursor, cells: areasOf(view), ...view.origin });
}

const firstBeyond = prepared((db) => {
  const lists = ON_RADAR.map((source) => newestIn(source, not(isNearby), 1));
  return db
    .select({ id: sql`id` })
    .from(sql`(${sql.join(lists, sql` union all `)} limit 1) as beyond`);
});

/** Whether the viewer's Radar has posts outside a Local view. */
export async function hasRadarPostsBeyond(
  context: Context,
  viewer: ViewerState,
  view: View,
): Promise<boolean> {
  const since = fromNow(context.clock, -FEED_WINDOW_MS);
  const values = { viewerId: viewer.userId, since, ...view.origin };
  return (await firstBeyond(context.db).execute(values)).length > 0;
}
