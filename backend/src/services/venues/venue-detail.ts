import { FEED_WINDOW_MS, HOUR_MS, LIVE_WINDOW_MS } from '@nightlife/contract/limits';
import type { List } from '@nightlife/contract/schemas/common';
import type { Post } from '@nightlife/contract/schemas/post';
import type { VenueDetail } from '@nightlife/contract/schemas/venue';
import { eq } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { posts } from '../../db/schema/posts';
import type { Actor } from '../people/actor';
import { pageOfPosts } from '../posts/find-posts';
import { taggedAfter } from '../posts/post-rows';
import { viewerStates } from '../visibility/viewer-state';
import { requireVenue } from './find-venue';
import { occupancyHistory, readingsAt, summarise, type Reading } from './readings';

const NIGHT_MS = 12 * HOUR_MS;

export async function getVenueDetail(
  context: Context,
  viewer: Actor,
  id: string,
): Promise<VenueDetail> {
  const [venue, state, readings] = await Promise.all([
    requireVenue(context, id),
    viewerStates.get(context, viewer.id),
    readingsAt(context, viewer, eq(posts.venueId, id), fromNow(context.clock, -FEED_WINDOW_MS)),
  ]);
  const within = (windowMs: number): Reading[] => {
    const since = fromNow(context.clock, -windowMs);
    return readings.filter((reading) => reading.taggedAt > since);
  };
  return {
    ...venue,
    summary: summarise(within(LIVE_WINDOW_MS)),
    occupancyHistory: occupancyHistory(within(NIGHT_MS)),
    coverPhotoKey: readings[0]?.photoKey ?? null,
    onRadar: state.radarVenues.has(venue.id),
  };
}

export async function listVenuePosts(
  context: Context,
  viewer: Actor,
  id: string,
  cursor?: string,
): Promise<List<Post>> {
  await requireVenue(context, id);
  return pageOfPosts(context, viewer, {
    sources: [{ where: eq(posts.venueId, id) }],
    where: taggedAfter(fromNow(context.clock, -FEED_WINDOW_MS)),
    cursor,
  });
}
