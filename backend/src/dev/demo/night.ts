import { EARTH_RADIUS_M, toRadians, type Point } from '@nightlife/contract/rules/distance';
import type { Venue, VenueInput } from '@nightlife/contract/schemas/venue';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { venues } from '../../db/schema/venues';
import { addVenue } from '../../services/venues/add-venue';
import { withinLocalRadius } from '../../services/venues/local';
import { announceVenues } from '../../services/venues/venue-signals';
import type { Look } from '../pictures/photo';
import { seededRandom } from '../random';
import { CITIES, SPOTS, type SpotName } from './places';
import { unlessRefused } from './stagecraft';
import type { Member, Troupe } from './troupe';

interface DemoVenue extends Venue {
  look: Look;
  music: string[];
}

/** The demo's venues in one place. */
export type Night = Record<SpotName, DemoVenue>;

/** All of a night follows from where its club is, so a later start can find it again. */
export interface Origin {
  club: Point;
  /** The place in each spot's list of names. */
  edition: number;
}

const METRES_PER_DEGREE = toRadians(1) * EARTH_RADIUS_M;

function walk(from: Point, metres: number, seed: string): Point {
  const bearing = seededRandom(seed).between(0, 2 * Math.PI);
  const lat = from.lat + (Math.cos(bearing) * metres) / METRES_PER_DEGREE;
  const east = (Math.sin(bearing) * metres) / METRES_PER_DEGREE / Math.cos(toRadians(from.lat));
  return {
    lat: Math.max(-90, Math.min(90, lat)),
    lng: ((((from.lng + east + 180) % 360) + 360) % 360) - 180,
  };
}

export const CITY_ORIGINS: Origin[] = CITIES.map((centre, edition) => ({
  club: walk(centre, SPOTS.club.distanceM, `city ${edition}`),
  edition,
}));

/** The demo night near a point, a new one where there are no venues, or null among real venues. */
export async function originNear(
  context: Context,
  troupe: Troupe,
  point: Point,
  seed: string,
): Promise<Origin | null> {
  const isLocal = and(withinLocalRadius(point, venues), isNull(venues.removedAt));
  const { names, distanceM } = SPOTS.club;
  const byCrowd = inArray(
    venues.addedBy,
    troupe.crowd.map(({ id }) => id),
  );
  const [club] = await context.db
    .select()
    .from(venues)
    .where(and(isLocal, byCrowd, inArray(venues.name, names)))
    .limit(1);
  if (club) return { club: { lat: club.lat, lng: club.lng }, edition: names.indexOf(club.name) };
  if ((await context.db.$count(venues, isLocal)) > 0) return null;
  // The seed is not the point, so the stored venue does not give away where its visitor stood.
  return {
    club: walk(point, distanceM, seed),
    edition: seededRandom(seed).integer(CITIES.length, names.length - 1),
  };
}

/** Each scout can add only a few venues a day. */
async function addByFirstAble(
  context: Context,
  scouts: Member[],
  input: VenueInput,
): Promise<Venue> {
  for (const scout of scouts) {
    const venue = await unlessRefused(addVenue(context, scout, input));
    if (venue) return venue;
  }
  throw new Error('The demo has added all the venues that it can for today.');
}

/** Adds the venues that are not there yet. */
export async function openNight(
  context: Context,
  troupe: Troupe,
  { club, edition }: Origin,
): Promise<Night> {
  const random = seededRandom(`${club.lat} ${club.lng}`);
  const entries = Object.entries(SPOTS).map(async ([key, spot]) => {
    const name = spot.names[edition] ?? key;
    const venue = await addByFirstAble(context, random.shuffle(troupe.crowd), {
      ...(key === 'club' ? club : walk(club, spot.distanceM, name)),
      name,
      address: `${random.integer(2, 90)} ${spot.street}`,
      category: spot.category,
    });
    // Only an import can give these two.
    const website = `https://${name.toLowerCase().replace(/\W+/g, '-')}.example`;
    await context.db
      .update(venues)
      .set({ website, openingHours: spot.openingHours })
      .where(eq(venues.id, venue.id));
    const look: Look = { room: spot.room, palette: spot.palettes[edition] ?? 'magenta' };
    return [key, { ...venue, look, music: spot.music }];
  });
  const night = Object.fromEntries(await Promise.all(entries)) as Night;
  announceVenues(context);
  return night;
}
