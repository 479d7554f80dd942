import { FEED_WINDOW_MS, HOUR_MS, LIVE_WINDOW_MS } from '@nightlife/contract/limits';
import type { VenueNow } from '@nightlife/contract/schemas/venue';
import type { Context } from '../../context';
import { heldPosts } from '../feed/held-posts';
import type { PostFacts } from '../feed/post-facts';
import { venueTimelines } from '../feed/recent-posts';
import { groupBy } from '../plumbing/group-by';
import { viewerStates, type ViewerState } from '../visibility/viewer-state';
import { friendsThere } from './friends-there';
import { occupancyHistory, readingFor, shownSince, STRANGER, summarise } from './readings';

const NIGHT_MS = 12 * HOUR_MS;

/** In the order of `venueIds`. A visitor who is not signed in has no id. */
export async function readingsFor(
  context: Context,
  viewerId: string | null,
  venueIds: readonly string[],
): Promise<Pick<VenueNow, 'summary' | 'reading'>[]> {
  const viewer = viewerId ? await viewerStates.get(context, viewerId) : STRANGER;
  const timelines = await venueTimelines.getMany(context, venueIds);
  const nowMs = context.clock.now().getTime();
  const sinceMs = nowMs - LIVE_WINDOW_MS;
  return timelines.map((timeline) => {
    const live = shownSince(viewer, timeline.since(sinceMs), sinceMs);
    return { summary: summarise(live), reading: readingFor(viewer, live, nowMs) };
  });
}

/** Takes the venue's posts, newest first. */
export async function venueNow(
  context: Context,
  viewer: ViewerState,
  posts: PostFacts[],
): Promise<VenueNow> {
  const nowMs = context.clock.now().getTime();
  const within = (windowMs: number): PostFacts[] => shownSince(viewer, posts, nowMs - windowMs);
  const live = within(LIVE_WINDOW_MS);
  const [friends = []] = (await friendsThere(context, viewer, live)).values();
  return {
    summary: summarise(live),
    reading: readingFor(viewer, live, nowMs),
    friends,
    occupancyHistory: occupancyHistory(within(NIGHT_MS)),
    coverPhotoKey: await photoKeyOf(context, within(FEED_WINDOW_MS)[0]),
  };
}

async function photoKeyOf(context: Context, post: PostFacts | undefined): Promise<string | null> {
  const [held] = post ? await heldPosts(context, [post.id]) : [];
  return held?.post.photoKey ?? null;
}

/**
 * Gives each viewer the one to work a venue out for: themselves if they have a tie to one of its
 * posts, and otherwise `STRANGER`, so that a crowd shares one result.
 */
export function standInsAt(posts: PostFacts[]): (viewer: ViewerState) => ViewerState {
  const ids = new Set(posts.flatMap(({ id, authorId }) => [id, authorId]));
  const touches = (ties: ReadonlySet<string>): boolean => {
    const [fewer, more] = ties.size < ids.size ? [ties, ids] : [ids, ties];
    for (const id of fewer) if (more.has(id)) return true;
    return false;
  };
  return (viewer) =>
    ids.has(viewer.userId) || [viewer.friends, viewer.blocked, viewer.reported].some(touches)
      ? viewer
      : STRANGER;
}

/** Those of the viewers for whom this post turned its venue's reading to packed. */
export async function turnedPackedFor(
  context: Context,
  post: { id: string; venueId: string },
  viewerIds: readonly string[],
): Promise<string[]> {
  if (viewerIds.length === 0) return [];
  const nowMs = context.clock.now().getTime();
  const sinceMs = nowMs - LIVE_WINDOW_MS;
  const after = (await venueTimelines.get(context, post.venueId)).since(sinceMs);
  const before = after.filter(({ id }) => id !== post.id);
  const isPacked = (viewer: ViewerState, posts: PostFacts[]): boolean =>
    readingFor(viewer, shownSince(viewer, posts, sinceMs), nowMs).occupancy === 'packed';
  const hasTurned = (viewer: ViewerState): boolean =>
    isPacked(viewer, after) && !isPacked(viewer, before);

  const viewers = await viewerStates.getMany(context, viewerIds);
  return [...groupBy(viewers, standInsAt(after))]
    .filter(([standIn]) => hasTurned(standIn))
    .flatMap(([, alike]) => alike.map(({ userId }) => userId));
}
