import { randomUUID } from 'node:crypto';
import type { VenueRef } from '@nightlife/contract/schemas/venue';
import { posts } from '../../src/db/schema/posts';
import { cellOf } from '../../src/services/geo/grid';
import { cachesStale } from '../../src/services/plumbing/signals';
import type { TestServer } from './server';

/** Writes one post for each age, past the hourly limit. Returns their ids, newest first. */
export async function insertPosts(
  server: TestServer,
  author: { id: string },
  venue: VenueRef,
  agesMs: number[],
) {
  const now = server.now().getTime();
  const rows = agesMs.map((ageMs) => ({
    id: randomUUID(),
    clientId: randomUUID(),
    userId: author.id,
    venueId: venue.id,
    lat: venue.lat,
    lng: venue.lng,
    cell: cellOf(venue),
    photoKey: 'none',
    blurhash: '',
    occupancy: 'busy' as const,
    vibe: 'chill' as const,
    locationVerified: true,
    fromLibrary: false,
    status: 'published' as const,
    taggedAt: new Date(now - ageMs),
    createdAt: new Date(now - ageMs),
  }));
  await server.context.db.insert(posts).values(rows);
  cachesStale.send(server.context, null);
  return rows
    .sort((a, b) => +b.createdAt - +a.createdAt || (a.id < b.id ? 1 : -1))
    .map((row) => row.id as string);
}
