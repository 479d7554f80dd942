import type { PartyRange, RsvpStatus } from '@nightlife/contract/enums';
import { DAY_MS, MAX_PARTY_DAYS } from '@nightlife/contract/limits';
import type { List } from '@nightlife/contract/schemas/common';
import type { PartiesQuery, Party, PartyCard } from '@nightlife/contract/schemas/party';
import type { Venue } from '@nightlife/contract/schemas/venue';
import { and, between, eq, gt, inArray, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { firstRows } from '../../db/first-rows';
import { prepared } from '../../db/prepared';
import { conversations } from '../../db/schema/chat';
import { parties, partyHosts, rsvps } from '../../db/schema/parties';
import { venues } from '../../db/schema/venues';
import { notFound } from '../../errors';
import { pastCursor, toPage } from '../plumbing/cursor';
import { readOffers, type PartyOffers } from '../offers/read-offers';
import type { Actor } from '../visibility/actor';
import { requireVenue } from '../venues/find-venue';
import { withinLocalRadius } from '../venues/local';
import { venueColumns } from '../venues/venue-columns';
import { viewerPlaceholder, type UserRef } from '../visibility/policy';
import { NO_SUCH_PARTY, partyListedFor, partyVisibleTo } from '../listings/party-access';
import { listAttendees, listHosts } from './party-people';
import { partyStatusNow, type PartyRow } from '../listings/party-status';

const PAGE_SIZE = 50;

/** Past the last start that each range can hold in any time zone. It bounds the index scan. */
const REACH_DAYS: Record<PartyRange, number> = { today: 2, week: 8 };

interface FoundParty {
  party: PartyRow;
  venue: Venue;
  conversationId: string;
  myRsvp: RsvpStatus | null;
}

interface Statement {
  execute(values: { viewerId: string; partyId: string }): Promise<FoundParty[]>;
}

function byStart(order: 'asc' | 'desc'): SQL {
  return sql`${parties.startsAt} ${sql.raw(order)}, ${parties.id} ${sql.raw(order)}`;
}

function findParties(
  db: Db,
  viewerId: UserRef,
  where: SQL | undefined,
  order: 'asc' | 'desc' = 'asc',
): Promise<FoundParty[]> & { prepare(name: string): Statement } {
  return db
    .select({
      party: parties,
      venue: venueColumns,
      conversationId: conversations.id,
      myRsvp: rsvps.status,
    })
    .from(parties)
    .innerJoin(venues, eq(venues.id, parties.venueId))
    .innerJoin(conversations, eq(conversations.partyId, parties.id))
    .leftJoin(rsvps, and(eq(rsvps.partyId, parties.id), eq(rsvps.userId, viewerId)))
    .where(where)
    .orderBy(byStart(order));
}

function toCard(context: Context, found: FoundParty, offers: PartyOffers): PartyCard {
  const { party, venue, myRsvp } = found;
  return {
    id: party.id,
    title: party.title,
    venue,
    flyerKey: party.hiddenAt ? null : party.flyerKey,
    startsAt: party.startsAt.toISOString(),
    endsAt: party.endsAt.toISOString(),
    status: partyStatusNow(context, party),
    goingCount: party.goingCount,
    myRsvp,
    currency: party.currency,
    priceFromMinor: offers.priceFromMinor,
    soldOut: offers.soldOut,
  };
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
  const found = await findParties(context.db, viewerId, isOnPage, order);
  const page = toPage(found, PAGE_SIZE, ({ party }) => [party.startsAt, party.id]);
  const offersOf = await readOffers(
    context,
    page.items.map(({ party }) => party.id),
  );
  return { ...page, items: page.items.map((row) => toCard(context, row, offersOf(row.party.id))) };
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

const isParty = eq(parties.id, sql.placeholder('partyId'));
const selectParty = prepared((db) => findParties(db, viewerPlaceholder, isParty));
const selectVisibleParty = prepared((db) =>
  findParties(db, viewerPlaceholder, and(isParty, partyVisibleTo(viewerPlaceholder))),
);

async function describeParty(
  context: Context,
  statement: Statement,
  viewerId: string,
  partyId: string,
): Promise<Party> {
  const [found] = await statement.execute({ viewerId, partyId });
  if (!found) throw notFound(NO_SUCH_PARTY);
  const { id, description, createdBy } = found.party;
  const offers = (await readOffers(context, [id]))(id);
  const hosts = await listHosts(context, viewerId, id);
  return {
    ...toCard(context, found, offers),
    ...offers,
    description,
    createdBy: hosts.some(({ person }) => person.id === createdBy) ? createdBy : null,
    conversationId: found.conversationId,
    hosts,
    myRole: hosts.find(({ person, accepted }) => accepted && person.id === viewerId)?.role ?? null,
    attendees: await listAttendees(context, viewerId, id),
  };
}

export function getParty(context: Context, viewer: Actor, id: string): Promise<Party> {
  return describeParty(context, selectVisibleParty(context.db), viewer.id, id);
}

/** For the reply to a change that was allowed, even if the change took the party out of sight. */
export function getChangedParty(context: Context, viewerId: string, id: string): Promise<Party> {
  return describeParty(context, selectParty(context.db), viewerId, id);
}
