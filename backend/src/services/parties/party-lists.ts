import type { PartyRange } from '@nightlife/contract/enums';
import { DAY_MS, MAX_PARTY_DAYS } from '@nightlife/contract/limits';
import type { List } from '@nightlife/contract/schemas/common';
import type { OwnPartiesQuery, PartiesQuery, PartyCard } from '@nightlife/contract/schemas/party';
import { and, between, eq, gt, inArray, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { firstRows } from '../../db/first-rows';
import { orders } from '../../db/schema/orders';
import { parties, partyHosts, rsvps } from '../../db/schema/parties';
import { venues } from '../../db/schema/venues';
import { isCreatorBanned, partyListedFor } from '../listings/party-access';
import { readOffers } from '../offers/read-offers';
import { pastCursor, toPage } from '../plumbing/cursor';
import { requireVenue } from '../venues/find-venue';
import { withinLocalRadius } from '../venues/local';
import { venueColumns } from '../venues/venue-columns';
import type { Actor } from '../visibility/actor';
import { friendsGoing, rsvpOf } from './party-people';
import { toCard } from './party-view';

const PAGE_SIZE = 50;

/** Past the last start that each range can hold in any time zone. It bounds the index scan. */
const REACH_DAYS: Record<PartyRange, number> = { today: 2, week: 8 };

function byStart(order: 'asc' | 'desc'): SQL {
  return sql`${parties.startsAt} ${sql.raw(order)}, ${parties.id} ${sql.raw(order)}`;
}

async function pageOfCards(
  context: Context,
  viewerId: string,
  where: SQL | undefined,
  cursor: string | undefined,
  order: 'asc' | 'desc' = 'asc',
): Promise<List<PartyCard>> {
  // The ids are picked first, so that only one page of parties is ever joined.
  const isOnPage = sql`${parties.id} = any(array(
    select ${parties.id} from ${parties} join ${venues} on ${venues.id} = ${parties.venueId}
    where ${and(where, pastCursor(cursor, [parties.startsAt, parties.id], order))}
    order by ${byStart(order)} limit ${firstRows(PAGE_SIZE + 1)}))`;
  const found = await context.db
    .select({
      party: parties,
      venue: venueColumns,
      myRsvp: rsvpOf(viewerId),
      friendsGoing: friendsGoing(viewerId),
      isCreatorBanned,
    })
    .from(parties)
    .innerJoin(venues, eq(venues.id, parties.venueId))
    .where(isOnPage)
    .orderBy(byStart(order));
  const page = toPage(found, PAGE_SIZE, ({ party }) => [party.startsAt, party.id]);
  const offersOf = await readOffers(
    context,
    page.items.map(({ party }) => party.id),
  );
  return {
    ...page,
    items: page.items.map((row) => toCard(context, row, offersOf(row.party.id), row)),
  };
}

export function listParties(
  context: Context,
  viewer: Actor,
  { range, scope, lat = 0, lng = 0, cursor }: PartiesQuery,
): Promise<List<PartyCard>> {
  const { clock } = context;
  const where = and(
    between(
      parties.startsAt,
      fromNow(clock, -MAX_PARTY_DAYS * DAY_MS),
      fromNow(clock, REACH_DAYS[range] * DAY_MS),
    ),
    lte(range === 'today' ? parties.todayFrom : parties.weekFrom, clock.now()),
    partyListedFor(viewer.id, clock.now()),
    isNull(venues.removedAt),
    scope === 'local' ? withinLocalRadius({ lat, lng }, venues) : undefined,
  );
  return pageOfCards(context, viewer.id, where, cursor);
}

export async function listVenueParties(
  context: Context,
  viewer: Actor,
  venueId: string,
  cursor: string | undefined,
): Promise<List<PartyCard>> {
  await requireVenue(context, venueId);
  const where = and(eq(parties.venueId, venueId), partyListedFor(viewer.id, context.clock.now()));
  return pageOfCards(context, viewer.id, where, cursor);
}

/** Marks a cursor into the second half of a host's list. */
const PAST = 'past.';

/** What is on or still to come, soonest first. Then what is over, latest first. */
async function comingThenPast(
  context: Context,
  viewerId: string,
  where: SQL,
  cursor: string | undefined,
): Promise<List<PartyCard>> {
  const now = context.clock.now();
  const inPast = cursor?.startsWith(PAST) ? cursor.slice(PAST.length) : undefined;
  const coming = inPast
    ? undefined
    : await pageOfCards(context, viewerId, and(where, gt(parties.endsAt, now)), cursor);
  if (coming?.nextCursor) return coming;
  const isOver = and(where, lte(parties.endsAt, now));
  const { items, nextCursor } = await pageOfCards(context, viewerId, isOver, inPast, 'desc');
  return {
    items: [...(coming?.items ?? []), ...items],
    nextCursor: nextCursor && PAST + nextCursor,
  };
}

export async function listHostedParties(
  context: Context,
  viewer: Actor,
  cursor: string | undefined,
): Promise<List<PartyCard & { invited: boolean }>> {
  const hosting = await context.db
    .select()
    .from(partyHosts)
    .where(eq(partyHosts.userId, viewer.id));
  const isInvited = new Map(hosting.map(({ partyId, acceptedAt }) => [partyId, !acceptedAt]));
  const where = inArray(parties.id, [...isInvited.keys()]);
  const page = await comingThenPast(context, viewer.id, where, cursor);
  const items = page.items.map((card) => ({ ...card, invited: isInvited.get(card.id) ?? false }));
  return { ...page, items };
}

export function listOwnParties(
  context: Context,
  viewer: Actor,
  { when, cursor }: OwnPartiesQuery,
): Promise<List<PartyCard>> {
  const isComing = when === 'coming';
  const saidGoing = sql`select ${rsvps.partyId} from ${rsvps}
    where ${rsvps.userId} = ${viewer.id} and ${rsvps.status} = 'going'`;
  // Buying does not RSVP, but someone whom the door let in was there.
  const wentTo = sql`${saidGoing} union select ${orders.partyId} from ${orders}
    where ${orders.userId} = ${viewer.id} and ${orders.admitted} > 0`;
  const where = and(
    sql`${parties.id} = any(array(${isComing ? saidGoing : wentTo}))`,
    eq(parties.status, 'published'),
    (isComing ? gt : lte)(parties.endsAt, context.clock.now()),
  );
  return pageOfCards(context, viewer.id, where, cursor, isComing ? 'asc' : 'desc');
}
