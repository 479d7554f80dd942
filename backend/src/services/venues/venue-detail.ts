import { FEED_WINDOW_MS, HOUR_MS, LIVE_WINDOW_MS } from '@nightlife/contract/limits';
import type { List } from '@nightlife/contract/schemas/common';
import type { Post } from '@nightlife/contract/schemas/post';
import type { VenueDetail } from '@nightlife/contract/schemas/venue';
import { eq, sql } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { posts } from '../../db/schema/posts';
import type { Actor } from '../people/actor';
import { definePostList } from '../posts/post-lists';
import { viewerStates } from '../visibility/viewer-state';
import { requireVenue } from './find-venue';
import { defineReadings, occupancyHistory, summarise, type Reading } from './readings';

const NIGHT_MS = 12 * HOUR_MS;

const isAtVenue = eq(posts.venueId, sql.placeholder('id'));
const readingsAtVenue = defineReadings(isAtVenue);
const postsAtVenue = definePostList([{ where: isAtVenue }]);

export async function getVenueDetail(
  context: Context,
  viewer: Actor,
  id: string,
): Promise<VenueDetail> {
  const [venue, state, readings] = await Promise.all([
    requireVenue(context, id),
    viewerStates.get(context, viewer.id),
    readingsAtVenue(context, {
      viewerId: viewer.id,
      id,
      since: fromNow(context.clock, -FEED_WINDOW_MS),
    }),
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
  const since = fromNow(context.clock, -FEED_WINDOW_MS);
  return postsAtVenue(context, { viewerId: viewer.id, id, since, cursor });
}
