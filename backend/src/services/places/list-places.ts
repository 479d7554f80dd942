import type { Reply } from '@nightlife/contract/endpoints';
import { OCCUPANCIES } from '@nightlife/contract/enums';
import { distanceM, type Point } from '@nightlife/contract/rules/distance';
import { ageReading, isHot } from '@nightlife/contract/rules/reading';
import type { List } from '@nightlife/contract/schemas/common';
import type { Place, PlacesQuery } from '@nightlife/contract/schemas/place';
import type { FeedView } from '@nightlife/contract/schemas/post';
import type { City, HotVenue } from '@nightlife/contract/schemas/venue';
import { z } from 'zod';
import type { Context } from '../../context';
import { heldPosts } from '../feed/held-posts';
import { filtersToLoosen, toView } from '../feed/view';
import { nearestCity } from '../geo/nearest-city';
import { decodeCursor, toPage } from '../plumbing/cursor';
import { friendsThere } from '../readings/friends-there';
import type { LiveVenue } from '../readings/ranking';
import type { Actor } from '../visibility/actor';
import { viewerStates, type ViewerState } from '../visibility/viewer-state';
import { findPlaces } from './find-places';
import { partiesTonight } from './tonight';

const PAGE_SIZE = 20;
const MAX_LISTED = 1000;
const STRIP_LENGTH = 10;

/** A place in the list, since a cursor that held a distance would give away where the user is. */
const offsetCursor = z.tuple([z.int().min(0).lt(MAX_LISTED)]);

export async function toPlaces(
  context: Context,
  viewer: ViewerState,
  venues: LiveVenue[],
  origin: Point | null,
): Promise<Place[]> {
  const [latestPosts, friends, partyAt] = await Promise.all([
    heldPosts(
      context,
      venues.map(({ posts }) => posts[0]!.id),
    ),
    friendsThere(
      context,
      viewer,
      venues.flatMap(({ posts }) => posts),
    ),
    partiesTonight(context),
  ]);
  const nowMs = context.clock.now().getTime();
  return latestPosts.map(({ venue, post }) => ({
    venue,
    distanceM: origin && Math.round(distanceM(origin, venue)),
    photoKey: post.photoKey,
    blurhash: post.blurhash,
    friends: friends.get(venue.id) ?? [],
    party: partyAt(viewer, venue.id),
    ...ageReading(venues.find(({ id }) => id === venue.id)!.reading, nowMs),
  }));
}

export async function listPlaces(
  context: Context,
  { id }: Actor,
  query: PlacesQuery,
): Promise<Reply<'GET /places'>> {
  const [start] = decodeCursor(query.cursor, offsetCursor) ?? [0];
  const end = start + PAGE_SIZE;
  const view = toView(query);
  const viewer = await viewerStates.get(context, id);
  const found = await findPlaces(context, viewer, view, query.sort, Math.min(end + 1, MAX_LISTED));
  if (found.length === 0) {
    const loosen = await filtersToLoosen(
      query,
      async (looser) => (await findPlaces(context, viewer, looser, 'hot', 1)).length > 0,
    );
    return { items: [], nextCursor: null, loosen };
  }
  const { items, nextCursor } = toPage(found.slice(start), PAGE_SIZE, () => [end]);
  return { items: await toPlaces(context, viewer, items, view.origin), nextCursor };
}

export async function listHotVenues(
  context: Context,
  viewer: Actor,
  query: FeedView,
): Promise<List<HotVenue>> {
  const chosen = query.occupancy?.length ? query.occupancy : OCCUPANCIES;
  const hot = chosen.filter((occupancy) => isHot({ occupancy }));
  if (hot.length === 0) return { items: [], nextCursor: null };
  const places = await listPlaces(context, viewer, { ...query, occupancy: hot, sort: 'hot' });
  const items = places.items.slice(0, STRIP_LENGTH).map((place) => {
    const { category: _category, timeZone: _timeZone, ...venue } = place.venue;
    return {
      venue,
      occupancy: place.occupancy!,
      peopleCount: place.peopleCount,
      photoKey: place.photoKey!,
      latestAt: place.latestAt!,
    };
  });
  return { items, nextCursor: null };
}

/** The cities of the world's hottest venues, hottest first. */
export async function listBusyCities(context: Context, viewer: Actor): Promise<City[]> {
  const { items } = await listHotVenues(context, viewer, { scope: 'global' });
  const cities = items.map(({ venue }) => nearestCity(venue));
  return [...new Map(cities.map((city) => [`${city.lat} ${city.lng}`, city])).values()];
}
