import type { List } from '@nightlife/contract/schemas/common';
import type { Post } from '@nightlife/contract/schemas/post';
import { not, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { posts } from '../../db/schema/posts';
import type { Actor } from '../visibility/actor';
import { definePostList, newestIn, type PostSource } from '../posts/post-lists';
import { friendIds, radarVenueIds } from '../visibility/radar-members';
import { isLocalSql } from '../venues/local';
import { viewerPlaceholder } from '../visibility/policy';
import { localSources } from './local-sources';
import { areasOf, type View } from './view';

export interface PageRequest {
  view: View;
  since: Date;
  cursor: string | undefined;
}

const ON_RADAR: PostSource[] = [
  { column: posts.userId, keys: friendIds(viewerPlaceholder) },
  { column: posts.venueId, keys: radarVenueIds(viewerPlaceholder) },
];
const AROUND: PostSource[] = [
  { column: posts.cell, keys: sql`unnest(${sql.placeholder('cells')}::int[])` },
  { column: posts.venueId, keys: sql`unnest(${sql.placeholder('venueIds')}::uuid[])` },
];
const isNearby = isLocalSql({ lat: sql.placeholder('lat'), lng: sql.placeholder('lng') }, posts);

const LISTS = {
  global: { all: definePostList([{}]), radar: definePostList(ON_RADAR) },
  local: { all: definePostList(AROUND, isNearby), radar: definePostList(ON_RADAR, isNearby) },
};

export async function pageFromDatabase(
  context: Context,
  viewer: Actor,
  { view, since, cursor }: PageRequest,
): Promise<List<Post>> {
  const list = LISTS[view.centre ? 'local' : 'global'][view.radar ? 'radar' : 'all'];
  const sources =
    view.centre && !view.radar ? await localSources(context, view.centre, areasOf(view)) : null;
  return list(context, { viewerId: viewer.id, since, cursor, ...view.centre, ...sources });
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
  viewer: Actor,
  { view, since }: PageRequest,
): Promise<boolean> {
  const values = { viewerId: viewer.id, since, ...view.centre };
  return (await firstBeyond(context.db).execute(values)).length > 0;
}
