import type { Point } from '@nightlife/contract/rules/distance';
import { foldText } from '@nightlife/contract/rules/search';
import type { List } from '@nightlife/contract/schemas/common';
import type { NearbyVenue } from '@nightlife/contract/schemas/venue';
import { and, ne, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { venues } from '../../db/schema/venues';
import { matchesSearch } from '../../db/schema/word-search';
import { distanceSql } from '../geo/grid';
import { MAX_MATCHES, searchPage } from '../plumbing/search-page';
import { isListed } from './find-venue';
import { withinLocalRadius } from './local';
import { venueColumns } from './venue-columns';

/** The world's matches are cut short, so those nearby are looked for by themselves too. */
function matching(text: string, centre: Point | null): SQL {
  const wordsMatch = matchesSearch(venues.searchTerms, text);
  const lists = [sql`(select id from ${venues} where ${wordsMatch} limit ${MAX_MATCHES})`];
  if (centre) {
    const isNearbyMatch = and(withinLocalRadius(centre, venues), wordsMatch);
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
  const wholeNameFirst = text ? [ne(venues.searchName, foldText(text))] : [];
  const order = distance ? [distance] : [...wholeNameFirst, venues.searchName];
  return searchPage(cursor, (offset, limit) =>
    context.db
      .select({ ...venueColumns, distanceM: sql<number | null>`round(${distance}::float8)` })
      .from(venues)
      .where(and(which ?? undefined, isListed))
      .orderBy(...order, venues.id)
      .offset(offset)
      .limit(limit),
  );
}
