import type { Point } from '@nightlife/contract/rules/distance';
import type { List } from '@nightlife/contract/schemas/common';
import type { NearbyVenue } from '@nightlife/contract/schemas/venue';
import { and, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { venues } from '../../db/schema/venues';
import { hasWordsStarting, wordsOf } from '../../db/schema/word-search';
import { foldText } from '../geo/fold-text';
import { distanceSql } from '../geo/grid';
import { MAX_MATCHES, searchPage } from '../plumbing/search-page';
import { isListed } from './find-venue';
import { withinLocalRadius } from './local';
import { venueColumns } from './venue-columns';

export function nameContains(text: string): SQL {
  return sql`strpos(${venues.searchName}, ${foldText(text)}) > 0`;
}

/** Nearby, any part of a name matches. Worldwide, the beginnings of its words do. */
function matching(text: string, centre: Point | null): SQL {
  const wordsMatch = hasWordsStarting(wordsOf(venues.searchName), sql.param(foldText(text)));
  const lists = [sql`(select id from ${venues} where ${wordsMatch} limit ${MAX_MATCHES})`];
  if (centre) {
    const isNearbyMatch = and(withinLocalRadius(centre, venues), nameContains(text));
    lists.push(sql`(select id from ${venues} where ${isNearbyMatch})`);
  }
  return sql`${venues.id} = any(array(${sql.join(lists, sql` union `)}))`;
}

export function searchVenues(
  context: Context,
  { text, centre, cursor }: { text?: string; centre: Point | null; cursor?: string },
): Promise<List<NearbyVenue>> {
  const distance = centre && distanceSql(centre, venues);
  const which = text ? matching(text, centre) : centre && withinLocalRadius(centre, venues);
  return searchPage(cursor, (offset, limit) =>
    context.db
      .select({ ...venueColumns, distanceM: sql<number | null>`round(${distance}::float8)` })
      .from(venues)
      .where(and(which ?? undefined, isListed))
      .orderBy(distance ?? venues.searchName, venues.id)
      .offset(offset)
      .limit(limit),
  );
}
