import { z } from 'zod';
import { HOST_ROLES, PARTY_RANGES, PARTY_STATUSES, RSVP_STATUSES } from '../enums';
import { MAX_OFFERS_PER_KIND, TEXT_LIMITS } from '../limits';
import { username } from './account';
import {
  count,
  id,
  line,
  mediaKey,
  pageQuery,
  scopeQuery,
  text,
  timeInput,
  timestamp,
} from './common';
import { currency, tablePackage, tablePackageInput, ticketType, ticketTypeInput } from './offer';
import { person, relatedPerson } from './person';
import { venue } from './venue';

const MAX_CO_HOSTS = 20;

const hostRole = z.enum(HOST_ROLES);

const partyHost = z.object({ person, role: hostRole, accepted: z.boolean() });
export type PartyHost = z.infer<typeof partyHost>;

export const partyCard = z.object({
  id,
  title: z.string(),
  venue,
  flyerKey: mediaKey.nullable(),
  startsAt: timestamp,
  endsAt: timestamp,
  status: z.enum(PARTY_STATUSES),
  goingCount: count,
  /** Rises with each change of `goingCount`, so that a late reply cannot undo a newer event. */
  goingVersion: count,
  myRsvp: z.enum(RSVP_STATUSES).nullable(),
  /** All of the viewer's friends who are going, in the order in which they said so. */
  friendsGoing: z.array(person),
  currency: z.string().nullable(),
  priceFromMinor: count.nullable(),
  soldOut: z.boolean(),
});
export type PartyCard = z.infer<typeof partyCard>;

export const party = partyCard.extend({
  /** Rises with each edit. */
  version: count,
  description: z.string(),
  createdBy: id.nullable(),
  conversationId: id,
  /** Invitations not yet accepted are shown to hosts and the invited person alone. */
  hosts: z.array(partyHost),
  myRole: hostRole.nullable(),
  /** Friends, then the first few who said Going. Past the day's bound on guest lists, no strangers. */
  attendees: z.array(relatedPerson),
  ticketTypes: z.array(ticketType),
  tablePackages: z.array(tablePackage),
  awaitingHostApproval: z.boolean(),
  /** Its creator is banned. It is off sale until that is lifted, or a co-host takes over. */
  isOnHold: z.boolean(),
});
export type Party = z.infer<typeof party>;

/** What an order can change about a party. */
export type PartyStock = Pick<
  Party,
  'ticketTypes' | 'tablePackages' | 'priceFromMinor' | 'soldOut'
>;

/** What cancelling would pay back, in each currency. */
export const refundsDue = z.object({
  amounts: z.array(z.object({ currency: z.string(), totalMinor: count, orderCount: count })),
});
export type RefundsDue = z.infer<typeof refundsDue>;

export const coHostInput = z.object({ username, role: hostRole });

/** On an edit, an optional field that is left out stays as it is. */
export const partyInput = z.object({
  clientId: id,
  venueId: z.uuid('Choose a venue.'),
  title: line('Title', TEXT_LIMITS.partyTitle, 1),
  description: text('Description', TEXT_LIMITS.partyDescription).default(''),
  startsAt: timeInput,
  endsAt: timeInput,
  status: z.enum(['draft', 'published']),
  flyerKey: mediaKey.nullish(),
  myRole: hostRole.optional(),
  coHosts: z.array(coHostInput).max(MAX_CO_HOSTS).optional(),
  currency: currency.nullish(),
  ticketTypes: z.array(ticketTypeInput).max(MAX_OFFERS_PER_KIND).optional(),
  tablePackages: z.array(tablePackageInput).max(MAX_OFFERS_PER_KIND).optional(),
});
export type PartyInput = z.infer<typeof partyInput>;

export const partyEdit = partyInput.partial({ clientId: true }).extend({
  /** The version that the edit started from. If the party has changed since, the edit gets 409. */
  version: z.int32().nonnegative().optional(),
});
export type PartyEdit = z.infer<typeof partyEdit>;

export const partiesQuery = scopeQuery.safeExtend({
  range: z.enum(PARTY_RANGES).default('today'),
  ...pageQuery.shape,
});
export type PartiesQuery = z.infer<typeof partiesQuery>;

/** The lists on screen: the parties of an area, and those that the viewer hosts or is going to. */
export const partyListsWatch = z.object({ area: scopeQuery.nullable(), mine: z.boolean() });
export type PartyListsWatch = z.infer<typeof partyListsWatch>;

export const ownPartiesQuery = pageQuery.extend({
  when: z.enum(['coming', 'past']).default('coming'),
});
export type OwnPartiesQuery = z.infer<typeof ownPartiesQuery>;

export const rsvpInput = z.object({ status: z.enum(RSVP_STATUSES) });
