import type { Radar, RadarFriend, RadarVenue } from '@nightlife/contract/schemas/radar';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { radarVenues } from '../../db/schema/relationships';
import { venues } from '../../db/schema/venues';
import { countRequests, linksOf } from '../people/links';
import { readingsFor } from '../readings/venue-readings';
import { venueRefColumns } from '../venues/venue-columns';
import type { Actor } from '../visibility/actor';
import { viewerPlaceholder } from '../visibility/policy';
import { RADAR_CAPACITY } from '../visibility/radar-members';
import { viewerStates } from '../visibility/viewer-state';
import { loadWhereabouts } from './whereabouts';

const collator = new Intl.Collator('en');

/** Orders ISO times, with those that have none last. */
function latestFirst(a: string | null | undefined, b: string | null | undefined): number {
  return (b ? Date.parse(b) : 0) - (a ? Date.parse(a) : 0);
}

const liveliestFirst = (a: RadarFriend, b: RadarFriend): number =>
  latestFirst(a.outAt?.taggedAt, b.outAt?.taggedAt) ||
  Number(!a.goingTo) - Number(!b.goingTo) ||
  collator.compare(a.person.displayName, b.person.displayName);

async function friendsPart(
  context: Context,
  viewer: Actor,
): Promise<Pick<Radar, 'friends' | 'readings'>> {
  const [links, sight] = await Promise.all([
    linksOf(context, viewer, 'friends'),
    viewerStates.get(context, viewer.id),
  ]);
  const { venueIds, entryOf } = await loadWhereabouts(context, links);
  const found = await readingsFor(context, viewer.id, venueIds);
  return {
    friends: links.map((link) => entryOf(link, sight)).sort(liveliestFirst),
    readings: Object.fromEntries(venueIds.map((id, index) => [id, found[index]!.reading])),
  };
}

const watchedVenues = prepared((db) =>
  db
    .select({ venue: venueRefColumns, alertWhenPacked: radarVenues.alertWhenPacked })
    .from(radarVenues)
    .innerJoin(venues, eq(venues.id, radarVenues.venueId))
    .where(eq(radarVenues.userId, viewerPlaceholder))
    .orderBy(venues.name, venues.id),
);

async function venueRows(context: Context, viewer: Actor): Promise<RadarVenue[]> {
  const watched = await watchedVenues(context.db).execute({ viewerId: viewer.id });
  const found = await readingsFor(
    context,
    viewer.id,
    watched.map(({ venue }) => venue.id),
  );
  return watched
    .map((row, index) => ({
      ...row,
      summary: found[index]!.summary,
      reading: found[index]!.reading,
    }))
    .sort((a, b) => latestFirst(a.summary.latestAt, b.summary.latestAt));
}

/** Friends who are out and venues with a live reading come first. */
export async function getRadar(context: Context, viewer: Actor): Promise<Radar> {
  const [friends, watched, incoming, requested] = await Promise.all([
    friendsPart(context, viewer),
    venueRows(context, viewer),
    linksOf(context, viewer, 'incoming'),
    linksOf(context, viewer, 'requested'),
  ]);
  return {
    ...friends,
    venues: watched,
    incoming: incoming.map((link) => link.person),
    incomingCount:
      incoming.length < RADAR_CAPACITY
        ? incoming.length
        : (await countRequests(context, [viewer.id]))(viewer.id),
    requested: requested.map((link) => link.person),
  };
}
