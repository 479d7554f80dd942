import { OCCUPANCIES } from '@nightlife/contract/enums';
import { HOUR_MS, LIVE_WINDOW_MS } from '@nightlife/contract/limits';
import type { FeedView } from '@nightlife/contract/schemas/post';
import type { HotVenue } from '@nightlife/contract/schemas/venue';
import type { Context } from '../../context';
import type { Page } from '../cursor';
import { groupBy } from '../group-by';
import type { Actor } from '../people/actor';
import { maySee } from '../visibility/policy';
import { viewerStates } from '../visibility/viewer-state';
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

/** The weighted mean occupancy of each person's latest post at one venue. */
function assess(postsAtVenue: HeldPost[], nowMs: number): Candidate {
  postsAtVenue.sort((a, b) => b.taggedAtMs - a.taggedAtMs);
  const people = new Set<string>();
  let [levels, weights] = [0, DOUBT];
  for (const { authorId, taggedAtMs, post } of postsAtVenue) {
    if (people.has(authorId)) continue;
    people.add(authorId);
    const trust = post.locationVerified ? 1 : UNVERIFIED_WEIGHT;
    const weight = trust * 0.5 ** ((nowMs - taggedAtMs) / HALF_LIFE_MS);
    levels += weight * OCCUPANCIES.indexOf(post.occupancy);
    weights += weight;
  }
  return { latest: postsAtVenue[0]!, peopleCount: people.size, heat: levels / weights };
}

function toHotVenue({ latest: { post }, peopleCount }: Candidate): HotVenue {
  const { venue, occupancy, photoKey, taggedAt } = post;
  return { venue, occupancy, peopleCount, photoKey, latestAt: taggedAt };
}

export async function listHotVenues(
  context: Context,
  viewer: Actor,
  query: FeedView,
): Promise<Page<HotVenue>> {
  const view = toView(query);
  const [state, areas] = await Promise.all([
    viewerStates.get(context, viewer.id),
    recentPosts.getMany(context, areasOf(view)),
  ]);

  const nowMs = context.clock.now().getTime();
  const counts = (post: HeldPost): boolean =>
    post.taggedAtMs > nowMs - LIVE_WINDOW_MS && viewHolds(view, state, post) && maySee(state, post);
  const byVenue = groupBy(
    areas.flatMap(({ held }) => held.filter(counts)),
    (post) => post.venueId,
  );

  const hottest = Array.from(byVenue.values(), (postsAtVenue) => assess(postsAtVenue, nowMs))
    .filter(({ latest }) => latest.post.occupancy !== 'empty')
    .sort((a, b) => b.heat - a.heat)
    .slice(0, STRIP_LENGTH);
  return { items: hottest.map(toHotVenue), nextCursor: null };
}
