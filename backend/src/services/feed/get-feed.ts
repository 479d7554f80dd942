import { FEED_WINDOW_MS, POSTS_PAGE_SIZE } from '@nightlife/contract/limits';
import type { Reply } from '@nightlife/contract/endpoints';
import type { List } from '@nightlife/contract/schemas/common';
import type { FeedView, Post } from '@nightlife/contract/schemas/post';
import type { Context } from '../../context';
import { decodeCursor, timeAndIdCursor, toPage } from '../plumbing/cursor';
import { mayUseCaches } from '../plumbing/exact-cache';
import { withoutAuthor } from '../posts/post-rows';
import type { Actor } from '../visibility/actor';
import { maySeeAuthor, maySeePost } from '../visibility/posts';
import { viewerStates, type ViewerState } from '../visibility/viewer-state';
import { heldPosts } from './held-posts';
import type { PostFacts } from './post-facts';
import { recentLikes } from './recent-likes';
import { dayAreas, liveAreas } from './recent-posts';
import { hasRadarPostsBeyond, pageFromDatabase } from './stored-feed';
import { newestFirst, type Ordered, type Timeline } from './timeline';
import { activeFilters, areasOf, filtersToLoosen, isOnRadar, toView, type View } from './view';

async function findPosts(
  context: Context,
  viewer: ViewerState,
  view: View,
  count: number,
  before?: Ordered,
): Promise<PostFacts[]> {
  const dayAgoMs = context.clock.now().getTime() - FEED_WINDOW_MS;
  const accepts = (post: PostFacts): boolean =>
    (!view.radar || isOnRadar(viewer, post)) && maySeePost(viewer, post);
  const newestIn = (areas: Timeline[]): PostFacts[] => {
    const sinceMs = Math.max(dayAgoMs, ...areas.map((area) => area.startMs));
    return areas
      .flatMap((area) => area.search({ view, sinceMs, before, count, accepts }))
      .sort(newestFirst)
      .slice(0, count);
  };
  const keys = areasOf(view);
  const latest = newestIn(await liveAreas.getMany(context, keys));
  return latest.length === count ? latest : newestIn(await dayAreas.getMany(context, keys));
}

async function pageFromMemory(
  context: Context,
  viewer: ViewerState,
  view: View,
  cursor: string | undefined,
): Promise<List<Post>> {
  const position = decodeCursor(cursor, timeAndIdCursor);
  const before = position && { taggedAtMs: position[0].getTime(), id: position[1] };
  const found = await findPosts(context, viewer, view, POSTS_PAGE_SIZE + 1, before);
  const page = toPage(found, POSTS_PAGE_SIZE, ({ taggedAtMs, id }) => [new Date(taggedAtMs), id]);
  const ids = page.items.map(({ id }) => id);
  const [held, liked] = await Promise.all([
    heldPosts(context, ids),
    recentLikes.get(context, viewer.userId),
  ]);
  const items = held
    .filter(({ facts }) => maySeePost(viewer, facts))
    .map(({ facts, post }) => (maySeeAuthor(viewer, facts) ? post : withoutAuthor(post)))
    .map((post) => (liked.has(post.id) ? { ...post, likedByMe: true } : post));
  return { items, nextCursor: page.nextCursor };
}

export async function getFeed(
  context: Context,
  { id }: Actor,
  query: FeedView & { cursor?: string },
): Promise<Reply<'GET /feed'>> {
  const view = toView(query);
  const viewer = await viewerStates.get(context, id);
  // The database's indexes find a Radar's few posts sooner, but they know nothing of filters.
  const isStored = activeFilters(query).length === 0 && (view.radar || !mayUseCaches(context));
  const readPage = isStored ? pageFromDatabase : pageFromMemory;
  const page: Reply<'GET /feed'> = await readPage(context, viewer, view, query.cursor);
  if (query.cursor) return page;

  if (page.items.length === 0) {
    page.loosen = await filtersToLoosen(
      query,
      async (looser) => (await findPosts(context, viewer, looser, 1)).length > 0,
    );
  }
  if (view.radar && query.scope === 'local') {
    page.radarPostsElsewhere = await hasRadarPostsBeyond(context, viewer, view);
  }
  return page;
}
