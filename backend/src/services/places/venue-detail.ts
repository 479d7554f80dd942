import { FEED_WINDOW_MS, HOUR_MS, LIVE_WINDOW_MS } from '@nightlife/contract/limits';
import type { List } from '@nightlife/contract/schemas/common';
import type { Post } from '@nightlife/contract/schemas/post';
import type { VenueDetail } from '@nightlife/contract/schemas/venue';
import { eq, sql } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { posts } from '../../db/schema/posts';
import type { Actor } from '../visibility/actor';
import { definePostList } from '../posts/post-lists';
import { maySee } from '../visibility/policy';
import { viewerStates } from '../visibility/viewer-state';
import { requireVenue } from '../venues/find-venue';
import { heldReadings } from '../readings/held-readings';
import { occupancyHistory, summarise, type Reading } from '../readings/readings';

const NIGHT_MS = 12 * HOUR_MS;

const postsAtVenue = definePostList([{ where: eq(posts.venueId, sql.placeholder('id')) }]);

export async function getVenueDetail(
  context: Context,
  viewer: Actor,
  id: string,
): Promise<VenueDetail> {
  const venue = await requireVenue(context, id);
  const [state, { readings }] = await Promise.all([
    viewerStates.get(context, viewer.id),
    heldReadings.get(context, venue.id),
  ]);
  const visible = readings.filter((reading) => maySee(state, reading));
  const within = (windowMs: number): Reading[] => {
    const sinceMs = context.clock.now().getTime() - windowMs;
    return visible.filter((reading) => reading.taggedAt.getTime() > sinceMs);
  };
  return {
    ...venue,
    summary: summarise(within(LIVE_WINDOW_MS)),
    occupancyHistory: occupancyHistory(within(NIGHT_MS)),
    coverPhotoKey: within(FEED_WINDOW_MS)[0]?.photoKey ?? null,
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
