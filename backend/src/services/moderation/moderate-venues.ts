import type { List } from '@nightlife/contract/schemas/common';
import type { Venue, VenueInput } from '@nightlife/contract/schemas/venue';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { posts } from '../../db/schema/posts';
import { radarVenues } from '../../db/schema/relationships';
import { venues } from '../../db/schema/venues';
import { matchesSearch } from '../../db/schema/word-search';
import { conflict } from '../../errors';
import type { Viewer } from '../auth/viewer';
import { refreshCardsOf } from '../chat/message-changes';
import { pastCursor, toPage } from '../plumbing/cursor';
import { cellOf } from '../geo/grid';
import { recordAction } from './record-action';
import { cancelPartiesAt } from '../parties/cancel-party';
import { relistPartiesAt } from '../listings/listing-times';
import { isPublished } from '../posts/post-rows';
import { announcePosts, recentPlaces } from '../posts/post-signals';
import { hidePostsAt } from '../posts/post-status';
import { announceRadars } from '../people/radar-changes';
import { transact } from '../plumbing/transact';
import { venueFields } from '../venues/add-venue';
import { findSameVenues, foundVenue, isListed, lockVenueList } from '../venues/find-venue';
import { venueColumns } from '../venues/venue-columns';
import { announceVenue } from '../venues/venue-signals';

const PAGE_SIZE = 30;

/** Imported venues are corrected by importing them again. */
const isAddedByUser = and(sql`${venues.source} = 'user'`, isListed);

export async function listAddedVenues(
  context: Context,
  query: { q?: string; cursor?: string },
): Promise<List<Venue>> {
  const rows = await context.db
    .select({ venue: venueColumns, createdAt: venues.createdAt })
    .from(venues)
    .where(
      and(
        isAddedByUser,
        query.q ? matchesSearch(venues.searchTerms, query.q) : undefined,
        pastCursor(query.cursor, [venues.createdAt, venues.id]),
      ),
    )
    .orderBy(desc(venues.createdAt), desc(venues.id))
    .limit(PAGE_SIZE + 1);
  const page = toPage(rows, PAGE_SIZE, (row) => [row.createdAt, row.venue.id]);
  return { ...page, items: page.items.map((row) => row.venue) };
}

async function updateAdded(
  tx: Context,
  id: string,
  fields: Partial<typeof venues.$inferInsert>,
): Promise<Venue> {
  const isThisVenue = and(eq(venues.id, id), isAddedByUser);
  return foundVenue(
    await tx.db.update(venues).set(fields).where(isThisVenue).returning(venueColumns),
  );
}

/** Posts carry their venue's place and name, so whoever renames or moves a venue calls this. */
export async function followVenueChange(
  tx: Context,
  venue: Pick<Venue, 'id' | 'lat' | 'lng'>,
): Promise<void> {
  const { id, lat, lng } = venue;
  const isThere = eq(posts.venueId, id);
  const before = await recentPlaces(tx, isThere);
  const place = { lat, lng, cell: cellOf(venue) };
  await tx.db.update(posts).set(place).where(and(isThere, isPublished));
  announcePosts(tx, 'edited', [...before, ...before.map((post) => ({ ...post, ...place }))]);
}

export function correctVenue(
  context: Context,
  moderator: Viewer,
  id: string,
  input: VenueInput,
): Promise<Venue> {
  const fields = venueFields(input);
  return transact(context, async (tx) => {
    await lockVenueList(tx);
    const venue = await updateAdded(tx, id, fields);
    if ((await findSameVenues(tx, fields)).some((other) => other.id !== venue.id)) {
      throw conflict('A venue of that name is already listed there.', 'same_venue');
    }
    await followVenueChange(tx, venue);
    await relistPartiesAt(tx, venue);
    await refreshCardsOf(tx, [id]);
    announceVenue(tx, id, venue);
    await recordAction(tx, moderator, 'correct_venue', 'venue', id);
    return venue;
  });
}

/** Its posts are hidden with it, and its coming parties are cancelled. */
export function removeVenue(context: Context, moderator: Viewer, id: string): Promise<void> {
  return transact(context, async (tx) => {
    await updateAdded(tx, id, { removedAt: tx.clock.now() });
    await hidePostsAt(tx, id);
    await cancelPartiesAt(tx, id);
    await refreshCardsOf(tx, [id]);
    announceVenue(tx, id, null);
    await recordAction(tx, moderator, 'remove_venue', 'venue', id);
    const watchers = await tx.db.delete(radarVenues).where(eq(radarVenues.venueId, id)).returning();
    announceRadars(
      tx,
      watchers.map((watcher) => watcher.userId),
    );
  });
}
