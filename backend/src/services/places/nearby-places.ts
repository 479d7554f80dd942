import { LIVE_WINDOW_MS, LOCAL_RADIUS_M } from '@nightlife/contract/limits';
import { distanceM, type Point } from '@nightlife/contract/rules/distance';
import { NO_READING } from '@nightlife/contract/rules/reading';
import type { NearbyPlace } from '@nightlife/contract/schemas/place';
import type { Context } from '../../context';
import { liveAreas } from '../feed/recent-posts';
import { cellsWithin, Circle } from '../geo/grid';
import { shownSince } from '../readings/readings';
import { venuesByCell } from '../venues/cell-venues';
import { openingOf } from '../venues/opening';
import type { ListedVenue } from '../venues/venue-columns';
import type { Actor } from '../visibility/actor';
import { viewerStates } from '../visibility/viewer-state';
import { partiesTonight } from './tonight';

const LIST_LENGTH = 10;
/** A city's first circle is enough, which spares sorting its thousands of venues. */
const RADII_M = [500, 3000, LOCAL_RADIUS_M];

/** What there is around a point beside the venues that Places lists. */
export async function listNearbyPlaces(
  context: Context,
  { id: viewerId }: Actor,
  centre: Point,
): Promise<NearbyPlace[]> {
  const cells = cellsWithin(centre, LOCAL_RADIUS_M);
  const [viewer, listed, areas] = await Promise.all([
    viewerStates.get(context, viewerId),
    venuesByCell.getMany(context, cells),
    liveAreas.getMany(context, cells),
  ]);
  const now = context.clock.now();
  const unreadWithin = (circle: Circle): ListedVenue[] =>
    listed.flatMap(({ venues }, index) =>
      venues.filter(({ id, lat, lng }) => {
        if (!circle.holds(lat, lng)) return false;
        const posts = areas[index]!.byVenue.get(id) ?? [];
        return shownSince(viewer, posts, now.getTime() - LIVE_WINDOW_MS).length === 0;
      }),
    );
  let found: ListedVenue[] = [];
  for (const radiusM of RADII_M) {
    if (found.length < LIST_LENGTH) found = unreadWithin(new Circle(centre, radiusM));
  }
  const nearest = found
    .map((venue) => ({ venue, metres: distanceM(centre, venue) }))
    .sort((a, b) => a.metres - b.metres)
    .slice(0, LIST_LENGTH);

  const partyAt = await partiesTonight(context);
  return Promise.all(
    nearest.map(async ({ venue, metres }) => {
      const { id, name, city, lat, lng, category, timeZone } = venue;
      return {
        ...NO_READING,
        venue: { id, name, city, lat, lng, category, timeZone },
        distanceM: Math.round(metres),
        photoKey: null,
        blurhash: null,
        friends: [],
        party: partyAt(viewer, id),
        opening: await openingOf(venue, now),
      };
    }),
  );
}
