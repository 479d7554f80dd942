import { LOCAL_RADIUS_M } from '@nightlife/contract/limits';
import { distanceM } from '@nightlife/contract/rules/distance';
import type { PlaceSort } from '@nightlife/contract/rules/filters';
import type { Context } from '../../context';
import type { LiveArea } from '../feed/live-area';
import type { PostFacts } from '../feed/post-facts';
import { liveAreas } from '../feed/recent-posts';
import { hasWantedBits, hasWantedTags, hasWantedWords } from '../feed/tag-bits';
import { areasOf, isInReach, isOnRadar, type View } from '../feed/view';
import { Circle } from '../geo/grid';
import { liveVenue, rankingOf, type LiveVenue, type Ranking } from '../readings/ranking';
import { STRANGER } from '../readings/readings';
import { maySeeAuthor, maySeePost } from '../visibility/posts';
import type { ViewerState } from '../visibility/viewer-state';

/** The nearest are nearly always within one of these, which spares a pass over all the rest. */
const NEAR_RADII_M = [2500, LOCAL_RADIUS_M];

/** The best `count` of the venues that it is offered. The lower a rank, the better. */
class Shortlist {
  private readonly entries: { venue: LiveVenue; rank: number }[] = [];
  private rankToBeat = Infinity;
  /** Where a venue must lie. Sorted by distance, it shrinks as nearer ones are found. */
  private reach: Circle | null;

  constructor(
    private readonly view: View,
    private readonly sort: PlaceSort,
    private readonly count: number,
  ) {
    this.reach = view.reach;
  }

  /** Tells whether the venue stands a chance. */
  offer(venue: LiveVenue): boolean {
    const rank = this.sort === 'hot' ? -venue.heat : distanceM(this.view.origin!, venue);
    if (rank > this.rankToBeat) return false;
    if (this.entries.push({ venue, rank }) % this.count === 0) this.narrow();
    return true;
  }

  offerAll({ venues, tags, lats, lngs }: Ranking, exceptIds: Set<string>): void {
    const wanted = this.view.tags;
    for (let index = 0; index < tags.length; index++) {
      if (!hasWantedBits(tags[index]!, wanted)) continue;
      if (this.reach && !this.reach.holds(lats[index]!, lngs[index]!)) continue;
      const venue = venues[index]!;
      if (exceptIds.has(venue.id) || !hasWantedWords(venue.reading, wanted)) continue;
      if (!this.offer(venue) && this.sort === 'hot') return;
    }
  }

  best(): LiveVenue[] {
    this.narrow();
    return this.entries.map(({ venue }) => venue);
  }

  private narrow(): void {
    const { entries, count } = this;
    entries.sort((a, b) => a.rank - b.rank || (a.venue.id < b.venue.id ? -1 : 1)).splice(count);
    if (entries.length < count) return;
    this.rankToBeat = entries.at(-1)!.rank;
    if (this.sort === 'near') this.reach = new Circle(this.view.origin!, this.rankToBeat);
  }
}

function postsBy(area: LiveArea, people: Iterable<string>): PostFacts[] {
  return [...people].flatMap((id) => area.byAuthor.get(id) ?? []);
}

function radarVenueIds(area: LiveArea, { friends, radarVenues }: ViewerState): Set<string> {
  return new Set([...radarVenues, ...postsBy(area, friends).map(({ venueId }) => venueId)]);
}

/** The venues whose reading is not the same for this viewer as for a stranger. */
function personalVenueIds(area: LiveArea, viewer: ViewerState): Set<string> {
  const { userId, friends, blocked, reported } = viewer;
  const tied = postsBy(area, [userId, ...friends, ...blocked]).concat(
    [...reported].flatMap((id) => area.byId.get(id) ?? []),
  );
  const differs = (post: PostFacts): boolean =>
    [maySeePost, maySeeAuthor].some((may) => may(viewer, post) !== may(STRANGER, post));
  return new Set(tied.filter(differs).map(({ venueId }) => venueId));
}

/** Whether a view holds the venue, whatever its tags. */
export function viewHoldsVenue(view: View, viewer: ViewerState, venue: LiveVenue): boolean {
  return (
    isInReach(view, venue) && (!view.radar || venue.posts.some((post) => isOnRadar(viewer, post)))
  );
}

async function bestInView(
  context: Context,
  viewer: ViewerState,
  view: View,
  sort: PlaceSort,
  count: number,
): Promise<LiveVenue[]> {
  const areas = await liveAreas.getMany(context, areasOf(view));
  const nowMs = context.clock.now().getTime();
  const shortlist = new Shortlist(view, sort, count);
  for (const area of areas.filter(({ size }) => size > 0)) {
    const personalIds = (view.radar ? radarVenueIds : personalVenueIds)(area, viewer);
    if (!view.radar) shortlist.offerAll(rankingOf(area, nowMs), personalIds);

    for (const id of personalIds) {
      const venue = liveVenue(viewer, area.byVenue.get(id), nowMs);
      if (!venue || !viewHoldsVenue(view, viewer, venue)) continue;
      if (hasWantedTags(venue.reading, venue.tags, view.tags)) shortlist.offer(venue);
    }
  }
  return shortlist.best();
}

/** The first `count` venues of a view that have a reading. */
export async function findPlaces(
  context: Context,
  viewer: ViewerState,
  view: View,
  sort: PlaceSort,
  count: number,
): Promise<LiveVenue[]> {
  for (const radiusM of sort === 'near' ? NEAR_RADII_M : []) {
    if (view.reach && radiusM >= view.reach.radiusM) break;
    const reach = new Circle(view.origin!, radiusM);
    const nearest = await bestInView(context, viewer, { ...view, reach }, sort, count);
    if (nearest.length === count) return nearest;
  }
  return bestInView(context, viewer, view, sort, count);
}
