import { FEED_WINDOW_MS, POSTS_PAGE_SIZE } from '@nightlife/contract/limits';
import type { Point } from '@nightlife/contract/rules/distance';
import type { FeedView, Post } from '@nightlife/contract/schemas/post';
import { and, not, sql } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { posts } from '../../db/schema/posts';
import { decodeCursor, timeAndIdCursor, type Page } from '../cursor';
import { mayUseCaches } from '../exact-cache';
import type { Actor } from '../people/actor';
import { newestIds, pageOfPosts, toPostPage } from '../posts/find-posts';
import { postVisibleTo, taggedAfter } from '../posts/post-rows';
import { isLocalSql } from '../venues/local';
import { maySee } from '../visibility/policy';
import { viewerStates } from '../visibility/viewer-state';
import type { HeldPost } from './held-posts';
import { recentLikes } from './recent-likes';
import { newestFirst, recentPosts } from './recent-posts';
import { areasOf, sourcesOf, toView, viewHolds, type View } from './view';

interface PageRequest {
  view: View;
  since: Date;
  cursor: string | undefined;
}

/** Null when the page reaches further back than what is held. */
async function pageFromMemory(
  context: Context,
  viewer: Actor,
  { view, since, cursor }: PageRequest,
): Promise<Page<Post> | null> {
  const position = decodeCursor(cursor, timeAndIdCursor);
  const after = position && { createdAtMs: position[0].getTime(), id: position[1] };
  const [state, liked, areas] = await Promise.all([
    viewerStates.get(context, viewer.id),
    recentLikes.get(context, viewer.id),
    recentPosts.getMany(context, areasOf(view)),
  ]);

  const sinceMs = since.getTime();
  const wanted = POSTS_PAGE_SIZE + 1;
  const found: HeldPost[] = [];
  for (const { held } of areas) {
    const enough = found.length + wanted;
    for (const post of held) {
      if (found.length === enough) break;
      if (post.taggedAtMs <= sinceMs || (after && newestFirst(post, after) <= 0)) continue;
      if (viewHolds(view, state, post) && maySee(state, post)) found.push(post);
    }
  }
  const page = found.sort(newestFirst).slice(0, wanted);

  const end = page[wanted - 1] ?? { createdAtMs: sinceMs, id: '' };
  if (areas.some(({ horizon }) => horizon && newestFirst(end, horizon) > 0)) return null;
  return toPostPage(
    page.map(({ id, post }) => (liked.has(id) ? { ...post, likedByMe: true } : post)),
  );
}

function pageFromDatabase(
  context: Context,
  viewer: Actor,
  { view, since, cursor }: PageRequest,
): Promise<Page<Post>> {
  const where = and(taggedAfter(since), view.centre ? isLocalSql(view.centre, posts) : undefined);
  return pageOfPosts(context, viewer, { sources: sourcesOf(view, viewer.id), where, cursor });
}

async function hasRadarPostsBeyond(
  context: Context,
  viewer: Actor,
  centre: Point,
  since: Date,
): Promise<boolean> {
  const where = and(taggedAfter(since), not(isLocalSql(centre, posts)), postVisibleTo(viewer.id));
  const ids = newestIds(sourcesOf({ centre: null, radar: true }, viewer.id), where, 1);
  const { rows } = await context.db.execute(sql`select 1 where cardinality(${ids}) > 0`);
  return rows.length > 0;
}

export async function getFeed(
  context: Context,
  viewer: Actor,
  query: FeedView & { cursor?: string },
): Promise<Page<Post> & { radarPostsElsewhere?: boolean }> {
  const view = toView(query);
  const request = { view, since: fromNow(context.clock, -FEED_WINDOW_MS), cursor: query.cursor };
  const page =
    (mayUseCaches(context) && (await pageFromMemory(context, viewer, request))) ||
    (await pageFromDatabase(context, viewer, request));
  if (!view.radar || !view.centre || query.cursor) return page;
  const radarPostsElsewhere = await hasRadarPostsBeyond(
    context,
    viewer,
    view.centre,
    request.since,
  );
  return { ...page, radarPostsElsewhere };
}
