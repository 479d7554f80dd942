import { OCCUPANCIES } from '@nightlife/contract/enums';
import { HOUR_MS, LIVE_WINDOW_MS } from '@nightlife/contract/limits';
import type { List } from '@nightlife/contract/schemas/common';
import type { FeedView } from '@nightlife/contract/schemas/post';
import type { HotVenue } from '@nightlife/contract/schemas/venue';
import type { Context } from '../../context';
import type { Actor } from '../visibility/actor';
import { maySee } from '../visibility/policy';
import { viewerStates, type ViewerState } from '../visibility/viewer-state';
import { newestFirst, type HeldArea, type HeldVenue } from './held-area';
import type { HeldPost } from './held-posts';
import { recentPosts } from './recent-posts';
import { areasOf, toView, viewHolds } from './view';

const STRIP_LENGTH = 10;
const HALF_LIFE_MS = HOUR_MS;
const UNVERIFIED_WEIGHT = 0.5;
/** Counted as one more voice for "empty", so that a crowd that agrees outranks a lone poster. */
const DOUBT = 1;

interface Candidate {
  latest: HeldPost;
  peopleCount: number;
  heat: number;
}

const TOP_LEVEL = OCCUPANCIES.length - 1;

function levelOf({ post }: HeldPost): number {
  return OCCUPANCIES.indexOf(post.occupancy);
}

function weightOf({ post, taggedAtMs }: HeldPost, nowMs: number): number {
  const trust = post.locationVerified ? 1 : UNVERIFIED_WEIGHT;
  return trust * 0.5 ** ((nowMs - taggedAtMs) / HALF_LIFE_MS);
}

/** The weighted mean occupancy of each person's latest post at one venue. */
function assess(posts: HeldPost[], nowMs: number): Candidate {
  posts.sort((a, b) => b.taggedAtMs - a.taggedAtMs || newestFirst(a, b));
  const people = new Set<string>();
  let [levels, weights] = [0, DOUBT];
  for (const post of posts) {
    if (people.has(post.authorId)) continue;
    people.add(post.authorId);
    const weight = weightOf(post, nowMs);
    levels += weight * levelOf(post);
    weights += weight;
  }
  return { latest: posts[0]!, peopleCount: people.size, heat: levels / weights };
}

/**
 * No selection of these posts can be hotter, now or later: at best all their weighted levels count,
 * and carry the least weight that they could.
 */
function heatCeiling(posts: HeldPost[], nowMs: number): number {
  const levels = posts.reduce((sum, post) => sum + weightOf(post, nowMs) * levelOf(post), 0);
  return levels / (levels / TOP_LEVEL + DOUBT);
}

/** The watched venues, and those that friends posted from. */
function venuesOnRadar(area: HeldArea, { friends, radarVenues }: ViewerState): HeldVenue[] {
  const ids = new Set(radarVenues);
  for (const friend of friends) {
    for (const post of area.byAuthor.get(friend) ?? []) ids.add(post.venueId);
  }
  return [...ids].flatMap((id) => area.byVenue.get(id) ?? []);
}

function toHotVenue({ latest: { post }, peopleCount }: Candidate): HotVenue {
  const { venue, occupancy, photoKey, taggedAt } = post;
  return { venue, occupancy, peopleCount, photoKey, latestAt: taggedAt };
}

export async function listHotVenues(
  context: Context,
  viewer: Actor,
  query: FeedView,
): Promise<List<HotVenue>> {
  const view = toView(query);
  const [state, areas] = await Promise.all([
    viewerStates.get(context, viewer.id),
    recentPosts.getMany(context, areasOf(view)),
  ]);

  const nowMs = context.clock.now().getTime();
  const counts = (post: HeldPost): boolean =>
    post.taggedAtMs > nowMs - LIVE_WINDOW_MS && viewHolds(view, state, post) && maySee(state, post);

  const hottest: Candidate[] = [];
  for (const area of areas) {
    for (const venue of view.radar ? venuesOnRadar(area, state) : area.byVenue.values()) {
      // A world has thousands of venues, and few of them stand a chance.
      const heatToBeat = hottest[STRIP_LENGTH - 1]?.heat ?? 0;
      if (venue.heatCeiling <= heatToBeat || !venue.posts.some(counts)) continue;
      venue.heatCeiling = heatCeiling(venue.posts, nowMs);
      const candidate = assess(venue.posts.filter(counts), nowMs);
      if (candidate.heat <= heatToBeat || candidate.latest.post.occupancy === 'empty') continue;
      hottest.push(candidate);
      hottest.sort((a, b) => b.heat - a.heat).splice(STRIP_LENGTH);
    }
  }
  return { items: hottest.map(toHotVenue), nextCursor: null };
}
