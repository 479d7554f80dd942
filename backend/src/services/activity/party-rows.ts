import { DAY_MS } from '@nightlife/contract/limits';
import type { ActivityItem } from '@nightlife/contract/schemas/activity';
import { and, desc, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { partyNews } from '../../db/schema/activity';
import { orders } from '../../db/schema/orders';
import { parties, rsvps } from '../../db/schema/parties';
import { radarVenues } from '../../db/schema/relationships';
import { venues } from '../../db/schema/venues';
import { defineTask } from '../jobs/job';
import { partyIsOn } from '../radar/whereabouts';
import { notBlocked, notReported, viewerPlaceholder } from '../visibility/policy';
import { keptSince, partyColumns, rowHead, since, venueColumns } from './row-parts';

const MAX_ROWS_READ = 200;

export async function recordPartyNews(
  tx: Context,
  partyId: string,
  kind: typeof partyNews.$inferSelect.kind,
): Promise<void> {
  const createdAt = tx.clock.now();
  await tx.db
    .insert(partyNews)
    .values({ partyId, kind, createdAt })
    .onConflictDoUpdate({ target: [partyNews.partyId, partyNews.kind], set: { createdAt } });
}

export const removeOldPartyNews = defineTask('old-party-news', DAY_MS, (context) =>
  context.db.delete(partyNews).where(lte(partyNews.createdAt, keptSince(context))),
);

/** Who follows a party's venue or is its guest, and since when. */
const concerned = sql`(
  select ${radarVenues.userId}, ${parties.id}, ${radarVenues.createdAt}, false
    from ${radarVenues} join ${parties} on ${parties.venueId} = ${radarVenues.venueId}
    where ${parties.endsAt} > ${since}
  union all select ${rsvps.userId}, ${rsvps.partyId}, ${rsvps.updatedAt}, true
    from ${rsvps} where ${rsvps.status} = 'going'
  union all select ${orders.userId}, ${orders.partyId}, ${orders.createdAt}, true
    from ${orders} where ${orders.status} in ('paid', 'refund_pending', 'refunded')
) as concerned(user_id, party_id, since, is_guest)`;

const reader = sql`concerned.user_id`;

interface PartyRow {
  item: ActivityItem;
  readerIds: string[];
}

type PartyRows = (context: Context, values: Record<string, unknown>) => Promise<PartyRow[]>;

/** A listing is news to the venue's followers, while it stands. A change is news to guests. */
function definePartyRows(which: SQL): PartyRows {
  const statement = prepared((db) =>
    db
      .select({
        kind: partyNews.kind,
        at: partyNews.createdAt,
        party: partyColumns,
        venue: venueColumns,
        readerIds: sql<string[]>`array_agg(distinct ${reader})`,
      })
      .from(partyNews)
      .innerJoin(concerned, sql`concerned.party_id = ${partyNews.partyId}`)
      .innerJoin(parties, eq(parties.id, partyNews.partyId))
      .innerJoin(venues, eq(venues.id, parties.venueId))
      .where(
        and(
          which,
          gt(partyNews.createdAt, since),
          sql`${partyNews.createdAt} >= concerned.since`,
          sql`${reader} is distinct from ${parties.createdBy}`,
          sql`case when ${partyNews.kind} <> 'party_listed' then concerned.is_guest
            else not concerned.is_guest and ${partyIsOn} and ${notReported(reader, parties.id)}
              and ${notBlocked(parties.createdBy, reader)} end`,
        ),
      )
      .groupBy(partyNews.partyId, partyNews.kind, parties.id, venues.id)
      .orderBy(sql`${partyNews.kind} = 'party_listed'`, desc(partyNews.createdAt))
      .limit(MAX_ROWS_READ),
  );
  return async (context, values) => {
    const rows = await statement(context.db).execute({ ...values, since: keptSince(context) });
    return rows.map(({ kind, at, party, venue, readerIds }) => ({
      item: { ...rowHead(kind, party.id, at), party, venue },
      readerIds,
    }));
  };
}

const forViewer = definePartyRows(sql`${reader} = ${viewerPlaceholder}`);
const aboutParty = definePartyRows(sql`concerned.party_id = ${sql.placeholder('partyId')}
  and ${reader} in (select unnest(${sql.placeholder('readerIds')}::uuid[]))`);

export async function partyRowsFor(context: Context, viewerId: string): Promise<ActivityItem[]> {
  return (await forViewer(context, { viewerId })).map((row) => row.item);
}

export function partyRowsAbout(
  context: Context,
  partyId: string,
  readerIds: string[],
): Promise<PartyRow[]> {
  return aboutParty(context, { partyId, readerIds });
}

const everyoneConcerned = prepared((db) =>
  db
    .select({ userId: sql<string>`${reader}`, isGuest: sql<boolean>`concerned.is_guest` })
    .from(concerned)
    .where(sql`concerned.party_id = ${sql.placeholder('partyId')} and ${reader} is not null`),
);

export function concernedWith(
  context: Context,
  partyId: string,
): Promise<{ userId: string; isGuest: boolean }[]> {
  return everyoneConcerned(context.db).execute({ partyId, since: keptSince(context) });
}
