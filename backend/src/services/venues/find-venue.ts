import { SAME_VENUE_RADIUS_M } from '@nightlife/contract/limits';
import type { Venue } from '@nightlife/contract/schemas/venue';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { venues } from '../../db/schema/venues';
import { notFound } from '../../errors';
import { cellsWithin } from '../geo/grid';
import { lockKey } from '../plumbing/transact';
import { isSameVenue, type NamedPoint } from './place';
import { listedVenueColumns, venueColumns, type ListedVenue } from './venue-columns';

export const isListed = isNull(venues.removedAt);

const isWanted = and(eq(venues.id, sql.placeholder('id')), isListed);
const venueById = prepared((db) => db.select(listedVenueColumns).from(venues).where(isWanted));
const heldVenueById = prepared((db) =>
  db.select(venueColumns).from(venues).where(isWanted).for('share'),
);

export function foundVenue<Found extends Venue>([venue]: Found[]): Found {
  if (!venue) throw notFound('This venue is not listed.');
  return venue;
}

export async function requireVenue(context: Context, id: string): Promise<ListedVenue> {
  return foundVenue(await venueById(context.db).execute({ id }));
}

/** Also keeps the venue from being moved or removed until the transaction ends. */
export async function holdVenue(tx: Context, id: string): Promise<Venue> {
  return foundVenue(await heldVenueById(tx.db).execute({ id }));
}

/** Whoever adds or moves a venue takes this first, so that the same one is never added twice. */
export function lockVenueList(tx: Context): Promise<void> {
  return lockKey(tx, 'venues');
}

export async function findSameVenues(context: Context, place: NamedPoint): Promise<Venue[]> {
  const { searchName } = place;
  const isNear = inArray(venues.cell, cellsWithin(place, SAME_VENUE_RADIUS_M));
  const namesakes = await context.db
    .select(venueColumns)
    .from(venues)
    .where(and(isNear, eq(venues.searchName, searchName), isListed));
  return namesakes.filter((venue) => isSameVenue(place, { ...venue, searchName }));
}
