import { setImmediate as yieldToServer } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { posts } from '../../db/schema/posts';
import { venues } from '../../db/schema/venues';
import { batchesOf } from '../plumbing/batches';
import { relistPartiesAt } from '../listings/listing-times';
import { isPublished } from '../posts/post-rows';
import { transact } from '../plumbing/transact';
import { lockVenueList } from '../venues/find-venue';
import { followVenueChange } from '../moderation/moderate-venues';
import { describePlace } from '../venues/place';
import { announceVenues } from '../venues/venue-signals';
import { planImport, type Entry, type VenueRow } from './plan';
import { readVenueFile } from './read-venue-file';
import type { ImportReport } from './report';

const BATCH_SIZE = 1000;

interface ImportOptions {
  /** Each as FIELD=HEADER. */
  columns?: string[];
  onProgress?(done: number, total: number, step: 'Checking' | 'Saving'): void;
}

const takeNewValues = {
  externalPlaceId: sql`excluded.external_place_id`,
  source: sql`excluded.source`,
  name: sql`excluded.name`,
  searchName: sql`excluded.search_name`,
  searchTerms: sql`excluded.search_terms`,
  lat: sql`excluded.lat`,
  lng: sql`excluded.lng`,
  cell: sql`excluded.cell`,
  address: sql`excluded.address`,
  city: sql`excluded.city`,
  category: sql`excluded.category`,
  website: sql`excluded.website`,
  openingHours: sql`excluded.opening_hours`,
  timeZone: sql`excluded.time_zone`,
};

/** Imports all of a file or none of it. Throws a `VenueFileError` for a file that it cannot read. */
export async function importVenues(
  context: Context,
  bytes: Uint8Array,
  { columns, onProgress }: ImportOptions = {},
): Promise<ImportReport> {
  const { venues: listed, ...file } = readVenueFile(bytes, columns);
  const entries: Entry[] = [];
  for (const batch of batchesOf(listed, BATCH_SIZE)) {
    entries.push(...batch.map((entry) => ({ ...entry, place: describePlace(entry.venue) })));
    onProgress?.(entries.length, listed.length, 'Checking');
    await yieldToServer();
  }

  return transact(context, async (tx) => {
    await lockVenueList(tx);
    const stored = await tx.db.select().from(venues).orderBy(venues.id);
    const zoneBefore = new Map(stored.map(({ id, timeZone }) => [id, timeZone]));
    const { added, updated, skips } = planImport(entries, stored, tx.clock.now());
    const rows = [...added, ...updated];
    let saved = 0;
    for (const batch of batchesOf(rows, BATCH_SIZE)) {
      await tx.db
        .insert(venues)
        .values(batch)
        .onConflictDoUpdate({ target: venues.id, set: takeNewValues });
      saved += batch.length;
      onProgress?.(saved, rows.length, 'Saving');
    }
    if (rows.length > 0) announceVenues(tx);
    await updatePostsAt(tx, updated);
    for (const venue of updated) {
      if (venue.timeZone !== zoneBefore.get(venue.id)) await relistPartiesAt(tx, venue);
    }
    return {
      ...file,
      added: added.length,
      updated: updated.length,
      skips: [...file.skips, ...skips],
    };
  });
}

/** Posts carry their venue's place. Most imported venues have none, so those that do are found first. */
async function updatePostsAt(tx: Context, updated: VenueRow[]): Promise<void> {
  const withPosts = await tx.db
    .selectDistinct({ id: posts.venueId })
    .from(posts)
    .where(
      sql`${posts.venueId} = any(${sql.param(updated.map(({ id }) => id))}) and ${isPublished}`,
    );
  const ids = new Set(withPosts.map(({ id }) => id));
  for (const venue of updated) if (ids.has(venue.id)) await followVenueChange(tx, venue);
}
