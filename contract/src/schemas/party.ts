import { z } from 'zod';
import { HOST_ROLES, PARTY_RANGES, PARTY_STATUSES, RSVP_STATUSES } from '../enums';
import { MAX_OFFERS_PER_KIND, TEXT_LIMITS } from '../limits';
import { username } from './account';
import { count, id, mediaKey, pageQuery, scopeQuery, text, timeInput, timestamp } from './common';
import { currency, tablePackage, tablePackageInput, ticketType, ticketTypeInput } from './offer';
import { person, relatedPerson } from './person';
import { venue } from './venue';

const MAX_CO_HOSTS = 20;

export const hostRole = z.enum(HOST_ROLES);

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
  myRsvp: z.enum(RSVP_STATUSES).nullable(),
  currency: z.string().nullable(),
  priceFromMinor: count.nullable(),
  soldOut: z.boolean(),
});
export type PartyCard = z.infer<typeof partyCard>;

export const party = partyCard.extend({
  description: z.string(),
  createdBy: id.nullable(),
  conversationId: id,
  /** Invitations not yet accepted are shown to hosts and the invited person alone. */
  hosts: z.array(partyHost),
  myRole: hostRole.nullable(),
  /** The first few people going, friends first. */
  attendees: z.array(relatedPerson),
  ticketTypes: z.array(ticketType),
  tablePackages: z.array(tablePackage),
  awaitingHostApproval: z.boolean(),
});
export type Party = z.infer<typeof party>;

export const coHostInput = z.object({ username, role: hostRole });

/** On an edit, an optional field that is left out stays as it is. */
export const partyInput = z.object({
  clientId: id,
  venueId: z.uuid('Choose a venue.'),
  title: text('Title', TEXT_LIMITS.partyTitle, 1),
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

export const partyEdit = partyInput.partial({ clientId: true });
export type PartyEdit = z.infer<typeof partyEdit>;

export const partiesQuery = scopeQuery.safeExtend({
  range: z.enum(PARTY_RANGES).default('today'),
  ...pageQuery.shape,
});
export type PartiesQuery = z.infer<typeof partiesQuery>;

export const rsvpInput = z.object({ status: z.enum(RSVP_STATUSES) });
