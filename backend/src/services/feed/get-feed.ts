import { FEED_WINDOW_MS, POSTS_PAGE_SIZE } from '@nightlife/contract/limits';
import type { List } from '@nightlife/contract/schemas/common';
import type { FeedView, Post } from '@nightlife/contract/schemas/post';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { decodeCursor, timeAndIdCursor } from '../plumbing/cursor';
import { mayUseCaches } from '../plumbing/exact-cache';
import type { Actor } from '../visibility/actor';
import { toPostPage } from '../posts/find-posts';
import { maySee } from '../visibility/policy';
import { viewerStates } from '../visibility/viewer-state';
import { newestFirst, type Ordered } from './held-area';
import type { HeldPost } from './held-posts';
import { recentLikes } from './recent-likes';
import { recentPosts } from './recent-posts';
import { hasRadarPostsBeyond, pageFromDatabase, type PageRequest } from './stored-feed';
import { areasOf, toView, viewHolds } from './view';

/** Past this many posts of an area, the database's indexes find a sparse view's posts sooner. */
const MAX_SCANNED = 2000;

/** Null when the page reaches further back than what is held. */
async function pageFromMemory(
  context: Context,
  viewer: Actor,
  { view, since, cursor }: PageRequest,
): Promise<List<Post> | null> {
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
  const horizons: Ordered[] = [];
  for (const area of areas) {
    const start = after ? area.countUpTo(after) : 0;
    const end = Math.min(area.posts.length, start + MAX_SCANNED);
    const enough = found.length + wanted;
    for (let index = start; index < end && found.length < enough; index++) {
      const post = area.posts[index]!;
      if (post.taggedAtMs > sinceMs && viewHolds(view, state, post) && maySee(state, post))
        found.push(post);
    }
    const horizon = end < area.posts.length ? area.posts[end - 1] : area.horizon;
    if (horizon) horizons.push(horizon);
  }
  const page = found.sort(newestFirst).slice(0, wanted);

  const last = page[wanted - 1] ?? { createdAtMs: sinceMs, id: '' };
  if (horizons.some((horizon) => newestFirst(last, horizon) > 0)) return null;
  return toPostPage(
    page.map(({ id, post }) => (liked.has(id) ? { ...post, likedByMe: true } : post)),
  );
}

export async function getFeed(
  context: Context,
  viewer: Actor,
  query: FeedView & { cursor?: string },
): Promise<List<Post> & { radarPostsElsewhere?: boolean }> {
  const view = toView(query);
  const request = { view, since: fromNow(context.clock, -FEED_WINDOW_MS), cursor: query.cursor };
  const page =
    (mayUseCaches(context) && (await pageFromMemory(context, viewer, request))) ||
    (await pageFromDatabase(context, viewer, request));
  if (!view.radar || !view.centre || query.cursor) return page;
  return { ...page, radarPostsElsewhere: await hasRadarPostsBeyond(context, viewer, request) };
}
