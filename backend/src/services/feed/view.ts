import { LOCAL_RADIUS_M } from '@nightlife/contract/limits';
import { isLocal, type Point } from '@nightlife/contract/rules/distance';
import type { FeedView } from '@nightlife/contract/schemas/post';
import { cellsWithin } from '../geo/grid';
import type { PostPlace } from '../posts/post-signals';
import type { ViewerState } from '../visibility/viewer-state';
import { WORLD } from './recent-posts';

export interface View {
  /** Null in the Global view. */
  centre: Point | null;
  radar: boolean;
}

export function toView({ scope, lat, lng, radar = false }: FeedView): View {
  const isLocalView = scope === 'local' && lat !== undefined && lng !== undefined;
  return { centre: isLocalView ? { lat, lng } : null, radar };
}

export function areasOf({ centre }: View): number[] {
  return centre ? cellsWithin(centre, LOCAL_RADIUS_M) : [WORLD];
}

export function viewHolds(view: View, viewer: ViewerState, post: PostPlace): boolean {
  if (view.radar && !viewer.friends.has(post.authorId) && !viewer.radarVenues.has(post.venueId)) {
    return false;
  }
  return !view.centre || isLocal(view.centre, post);
}
