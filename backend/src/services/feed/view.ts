import { LOCAL_RADIUS_M } from '@nightlife/contract/limits';
import type { Point } from '@nightlife/contract/rules/distance';
import { FILTER_NAMES, type FilterName } from '@nightlife/contract/rules/filters';
import type { FeedView } from '@nightlife/contract/schemas/post';
import { cellsWithin, Circle } from '../geo/grid';
import type { PostPlace } from '../posts/post-signals';
import type { ViewerState } from '../visibility/viewer-state';
import { wantedTags, type WantedTags } from './tag-bits';

/** An area is a cell of the grid, or the whole world. */
export const WORLD = -1;

export interface View {
  /** Where distances are measured from. */
  origin: Point | null;
  /** Null where the view takes in the whole world. */
  reach: Circle | null;
  radar: boolean;
  tags: WantedTags;
}

export function toView(query: FeedView): View {
  const { scope, lat, lng, radar = false, withinM = Infinity } = query;
  const origin = lat !== undefined && lng !== undefined ? { lat, lng } : null;
  const radiusM = Math.min(withinM, scope === 'local' ? LOCAL_RADIUS_M : Infinity);
  const reach = origin && radiusM < Infinity ? new Circle(origin, radiusM) : null;
  return { origin, reach, radar, tags: wantedTags(query) };
}

/** The view's reach, if it is no wider than Local. */
export function localReach({ reach }: View): Circle | null {
  return reach && reach.radiusM <= LOCAL_RADIUS_M ? reach : null;
}

export function areasOf(view: View): number[] {
  const reach = localReach(view);
  return reach ? cellsWithin(reach.centre, reach.radiusM) : [WORLD];
}

export function isInReach({ reach }: View, { lat, lng }: Point): boolean {
  return !reach || reach.holds(lat, lng);
}

export function isOnRadar(viewer: ViewerState, post: PostPlace): boolean {
  return viewer.friends.has(post.authorId) || viewer.radarVenues.has(post.venueId);
}

export function activeFilters(query: FeedView): FilterName[] {
  return FILTER_NAMES.filter((name) => (name === 'withinM' ? query.withinM : query[name]?.length));
}

/** For a filtered view with no results: each filter without which it would have some. */
export async function filtersToLoosen(
  query: FeedView,
  hasResults: (view: View) => Promise<boolean>,
): Promise<FilterName[] | undefined> {
  const names = activeFilters(query);
  if (names.length === 0) return undefined;
  const helps = await Promise.all(
    names.map((name) => hasResults(toView({ ...query, [name]: undefined }))),
  );
  return names.filter((_, index) => helps[index]);
}
