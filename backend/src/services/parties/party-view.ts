import type { Party, PartyCard } from '@nightlife/contract/schemas/party';
import type { RelatedPerson } from '@nightlife/contract/schemas/person';
import type { Venue } from '@nightlife/contract/schemas/venue';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { idList } from '../../db/id-list';
import { prepared } from '../../db/prepared';
import { conversations } from '../../db/schema/chat';
import { parties } from '../../db/schema/parties';
import { venues } from '../../db/schema/venues';
import { notFound } from '../../errors';
import { hasOpenedFaces, openFaces } from '../listings/guest-list-bound';
import {
  isCreatorBanned,
  NO_SUCH_PARTY,
  partyListedFor,
  partyVisibleTo,
} from '../listings/party-access';
import { partyStatusNow, type PartyRow } from '../listings/party-status';
import { readOffers, type PartyOffers } from '../offers/read-offers';
import { venueColumns } from '../venues/venue-columns';
import type { Actor } from '../visibility/actor';
import {
  allHostIds,
  FACES,
  facesFor,
  friendsGoing,
  hostsFor,
  lastFaceSince,
  rsvpOf,
  type HostRow,
} from './party-people';

/** What is the same for every viewer. */
export interface PartyFacts {
  party: PartyRow;
  venue: Venue;
  conversationId: string;
  isCreatorBanned: boolean;
  hostIds: string[];
  lastFaceSince: Date | null;
}

/** What differs between viewers. */
interface Angle extends Pick<PartyCard, 'myRsvp' | 'friendsGoing'> {
  viewerId: string;
  isVisible: boolean;
  isListed: boolean;
  hosts: HostRow[];
  faces: RelatedPerson[];
  hasOpenedFaces: boolean;
}

const isParty = eq(parties.id, sql.placeholder('partyId'));
const atItsVenue = eq(venues.id, parties.venueId);

const selectFacts = prepared((db) =>
  db
    .select({
      party: parties,
      venue: venueColumns,
      conversationId: conversations.id,
      isCreatorBanned,
      hostIds: allHostIds,
      lastFaceSince,
    })
    .from(parties)
    .innerJoin(venues, atItsVenue)
    .innerJoin(conversations, eq(conversations.partyId, parties.id))
    .where(isParty),
);

const selectAngles = prepared((db) => {
  const viewerId = sql<string>`viewer.id`;
  const viewers = sql`unnest(${idList('viewerIds')}) as viewer(id)`;
  const isListed = and(
    partyListedFor(viewerId, sql.placeholder('now')),
    sql`${venues.removedAt} is null`,
  );
  return db
    .select({
      viewerId,
      isVisible: sql<boolean>`${partyVisibleTo(viewerId)}`,
      isListed: sql<boolean>`${isListed}`,
      myRsvp: rsvpOf(viewerId),
      friendsGoing: friendsGoing(viewerId),
      hosts: hostsFor(viewerId),
      faces: facesFor(viewerId),
      hasOpenedFaces: hasOpenedFaces(viewerId, parties.id),
    })
    .from(parties)
    .innerJoin(venues, atItsVenue)
    .innerJoin(viewers, sql`true`)
    .where(isParty);
});

export async function readFacts(
  context: Context,
  partyId: string,
): Promise<PartyFacts | undefined> {
  return (await selectFacts(context.db).execute({ partyId }))[0];
}

/** One query for any number of viewers, so that a reply and an event cannot differ. */
export function readAngles(
  context: Context,
  partyId: string,
  viewerIds: string[],
): Promise<Angle[]> {
  return selectAngles(context.db).execute({ partyId, viewerIds, now: context.clock.now() });
}

export function toCard(
  context: Context,
  { party, venue, isCreatorBanned }: Pick<PartyFacts, 'party' | 'venue' | 'isCreatorBanned'>,
  offers: PartyOffers,
  { myRsvp, friendsGoing }: Pick<Angle, 'myRsvp' | 'friendsGoing'>,
): PartyCard {
  return {
    id: party.id,
    title: party.title,
    venue,
    flyerKey: party.hiddenAt || isCreatorBanned ? null : party.flyerKey,
    startsAt: party.startsAt.toISOString(),
    endsAt: party.endsAt.toISOString(),
    status: partyStatusNow(context, party),
    goingCount: party.goingCount,
    goingVersion: party.goingVersion,
    myRsvp,
    friendsGoing,
    currency: party.currency,
    priceFromMinor: offers.priceFromMinor,
    soldOut: offers.soldOut,
  };
}

function roleOf({ hosts, viewerId }: Angle): Party['myRole'] {
  return hosts.find(({ id, accepted }) => accepted && id === viewerId)?.role ?? null;
}

function attendeesOf(angle: Angle): RelatedPerson[] {
  const seesStrangers = angle.hasOpenedFaces || roleOf(angle) !== null;
  const others = angle.faces.filter(({ friendship }) =>
    seesStrangers ? friendship !== 'friends' : friendship === 'self',
  );
  const friends = angle.friendsGoing.map((friend) => ({
    ...friend,
    friendship: 'friends' as const,
  }));
  return [...friends, ...others].slice(0, FACES);
}

export function toParty(
  context: Context,
  facts: PartyFacts,
  offers: PartyOffers,
  angle: Angle,
): Party {
  const { description, createdBy, version, status } = facts.party;
  const myRole = roleOf(angle);
  const hosts = angle.hosts.filter(
    ({ id, accepted }) => accepted || myRole || id === angle.viewerId,
  );
  return {
    ...toCard(context, facts, offers, angle),
    ...offers,
    version,
    description,
    createdBy: hosts.some(({ id }) => id === createdBy) ? createdBy : null,
    conversationId: facts.conversationId,
    hosts: hosts.map(({ role, accepted, ...person }) => ({ person, role, accepted })),
    myRole,
    attendees: attendeesOf(angle),
    isOnHold: facts.isCreatorBanned && status === 'published',
  };
}

async function describeParty(
  context: Context,
  viewerId: string,
  partyId: string,
  mustBeVisible: boolean,
): Promise<Party> {
  // The version is read first, so that it is never newer than what an editor is shown with it.
  const facts = await readFacts(context, partyId);
  const [angle] = await readAngles(context, partyId, [viewerId]);
  if (!facts || !angle || (mustBeVisible && !angle.isVisible)) throw notFound(NO_SUCH_PARTY);
  if (!roleOf(angle)) angle.hasOpenedFaces ||= await openFaces(context, viewerId, partyId);
  return toParty(context, facts, (await readOffers(context, [partyId]))(partyId), angle);
}

export function getParty(context: Context, viewer: Actor, id: string): Promise<Party> {
  return describeParty(context, viewer.id, id, true);
}

/** For the reply to a change that was allowed, even if the change took the party out of sight. */
export function getChangedParty(context: Context, viewerId: string, id: string): Promise<Party> {
  return describeParty(context, viewerId, id, false);
}
