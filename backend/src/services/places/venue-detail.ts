import type { VenueDetail } from '@nightlife/contract/schemas/venue';
import type { Context } from '../../context';
import { venueTimelines } from '../feed/recent-posts';
import { usualNights } from '../readings/usual';
import { venueNow } from '../readings/venue-readings';
import { requireVenue } from '../venues/find-venue';
import { openingOf } from '../venues/opening';
import type { Actor } from '../visibility/actor';
import { viewerStates } from '../visibility/viewer-state';

export async function getVenueDetail(
  context: Context,
  { id: viewerId }: Actor,
  id: string,
): Promise<VenueDetail> {
  const venue = await requireVenue(context, id);
  const [viewer, timeline, usual, opening] = await Promise.all([
    viewerStates.get(context, viewerId),
    venueTimelines.get(context, id),
    usualNights(context, venue),
    openingOf(venue, context.clock.now()),
  ]);
  const now = await venueNow(context, viewer, timeline.since(0));
  return { ...venue, ...now, opening, usual, onRadar: viewer.radarVenues.has(id) };
}
