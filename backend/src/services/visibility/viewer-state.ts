import { sql, type SQL } from 'drizzle-orm';
import { idList } from '../../db/id-list';
import { prepared } from '../../db/prepared';
import { defineExactCache } from '../plumbing/exact-cache';
import { defineSignal } from '../plumbing/signals';
import { friendIds, radarVenueIds } from './radar-members';
import { blockedIds, reportedIds, type Sight } from './policy';

/** All that decides which posts one person is shown. */
export interface ViewerState extends Sight {
  friends: ReadonlySet<string>;
  radarVenues: ReadonlySet<string>;
}

/** The blocks, reports, friends or Radar venues of these users changed. */
export const viewerChanged = defineSignal<string[]>('viewer.changed', () => true);

const NOBODY: ReadonlySet<string> = new Set();

/** Most of these sets are empty, and there are four for every connected user. */
function toSet(ids: string[]): ReadonlySet<string> {
  return ids.length > 0 ? new Set(ids) : NOBODY;
}

const viewerRows = prepared((db) => {
  const viewerId = sql`viewer.id`;
  const listed = (query: SQL): SQL<string[]> => sql<string[]>`array${query}`;
  return db
    .select({
      userId: sql<string>`${viewerId}`,
      blocked: listed(blockedIds(viewerId)),
      reported: listed(reportedIds(viewerId)),
      friends: listed(friendIds(viewerId)),
      radarVenues: listed(radarVenueIds(viewerId)),
    })
    .from(sql`unnest(${idList('ids')}) with ordinality as viewer(id, place)`)
    .orderBy(sql`viewer.place`);
});

export const viewerStates = defineExactCache<string, ViewerState>({
  maxEntries: 50_000,
  async load(context, ids) {
    const rows = await viewerRows(context.db).execute({ ids });
    return rows.map((row) => ({
      userId: row.userId,
      blocked: toSet(row.blocked),
      reported: toSet(row.reported),
      friends: toSet(row.friends),
      radarVenues: toSet(row.radarVenues),
    }));
  },
  keepExact(context, cache) {
    viewerChanged.listen(context, (userIds) => userIds.forEach(cache.drop));
  },
});
