import { DAY_MS, MAX_PARTY_DAYS } from '@nightlife/contract/limits';
import type { Party, PartyEdit, PartyInput } from '@nightlife/contract/schemas/party';
import type { Venue } from '@nightlife/contract/schemas/venue';
import { and, eq } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { conversations } from '../../db/schema/chat';
import { parties, partyHosts } from '../../db/schema/parties';
import { conflict, forbidden, invalid } from '../../errors';
import { addMember } from '../chat/membership';
import { runHooks } from '../plumbing/hooks';
import { newId } from '../plumbing/ids';
import { attachPhoto, releasePhotos } from '../media/photos';
import { hasSales } from '../offers/read-offers';
import { saveOffers } from '../offers/save-offers';
import type { Actor } from '../visibility/actor';
import { consumeRate, type RateLimit } from '../plumbing/rate-limit';
import { lockKey, transact } from '../plumbing/transact';
import { holdVenue } from '../venues/find-venue';
import { saveHosts } from './hosting';
import { isHost } from '../listings/hosts';
import { listingTimes } from '../listings/listing-times';
import { lockVisibleParty } from '../listings/party-access';
import { announcePartyChange } from './party-events';
import { describeMove, tellGuests } from './party-notices';
import { requireStillOn, type PartyRow } from '../listings/party-status';
import { getParty, readFacts } from './party-view';

const MAX_YEARS_AHEAD = 10;

const NEW_PARTIES: RateLimit = {
  name: 'new-parties',
  limit: 100,
  windowMs: DAY_MS,
  message: 'You have created a lot of parties today. Try again tomorrow.',
};
/** An edit can notify every guest, and invite anyone. */
const EDITS: RateLimit = {
  name: 'party-edits',
  limit: 500,
  windowMs: DAY_MS,
  message: 'You have edited parties too often today. Try again tomorrow.',
};

type Details = Pick<
  PartyRow,
  'venueId' | 'title' | 'description' | 'status' | 'startsAt' | 'endsAt' | 'todayFrom' | 'weekFrom'
>;

function checkedDetails(
  context: Context,
  input: PartyEdit,
  venue: Venue,
  before?: PartyRow,
): Details {
  const [startsAt, endsAt] = [new Date(input.startsAt), new Date(input.endsAt)];
  if (endsAt <= startsAt) throw invalid('The party must end after it starts.');
  if (+endsAt - +startsAt > MAX_PARTY_DAYS * DAY_MS) {
    throw invalid(`A party can last at most ${MAX_PARTY_DAYS} days.`);
  }
  if (endsAt <= context.clock.now() && +endsAt !== before?.endsAt.getTime()) {
    throw invalid('The party must end in the future.');
  }
  if (startsAt > fromNow(context.clock, MAX_YEARS_AHEAD * 365 * DAY_MS)) {
    throw invalid(`A party can be at most ${MAX_YEARS_AHEAD} years away.`);
  }
  const { title, description, status } = input;
  const times = { startsAt, endsAt, ...listingTimes(startsAt, venue.timeZone) };
  return { venueId: venue.id, title, description, status, ...times };
}

/** The parts of the form that creating and editing save alike. */
async function saveParts(
  tx: Context,
  editorId: string,
  party: PartyRow,
  input: PartyEdit,
): Promise<void> {
  const { flyerKey } = input;
  if (flyerKey !== undefined && flyerKey !== party.flyerKey) {
    if (flyerKey) await attachPhoto(tx, editorId, flyerKey, 'flyer', party.id);
    await releasePhotos(tx, [party.flyerKey]);
    await tx.db.update(parties).set({ flyerKey }).where(eq(parties.id, party.id));
  }
  await saveHosts(tx, editorId, party, input);
  await saveOffers(tx, party, input);
}

/** The reply is read before the commit, or it would queue behind the notifications that follow. */
export function createParty(context: Context, viewer: Actor, input: PartyInput): Promise<Party> {
  const { clientId, myRole = 'promoter' } = input;
  return transact(context, async (tx) => {
    await lockKey(tx, `new-party:${viewer.id}`);
    const [first] = await tx.db
      .select({ id: parties.id })
      .from(parties)
      .where(and(eq(parties.createdBy, viewer.id), eq(parties.clientId, clientId)));
    if (first) return getParty(tx, viewer, first.id);
    await consumeRate(tx, NEW_PARTIES, viewer.id);

    const now = tx.clock.now();
    const party: PartyRow = {
      ...checkedDetails(tx, input, await holdVenue(tx, input.venueId)),
      id: newId(),
      clientId,
      createdBy: viewer.id,
      flyerKey: null,
      currency: null,
      goingCount: 0,
      goingVersion: 0,
      version: 1,
      listedAt: input.status === 'published' ? now : null,
      hiddenAt: null,
      createdAt: now,
    };
    await tx.db.insert(parties).values(party);
    const [chat] = await tx.db
      .insert(conversations)
      .values({ id: newId(), partyId: party.id })
      .returning();
    await tx.db
      .insert(partyHosts)
      .values({ partyId: party.id, userId: viewer.id, role: myRole, acceptedAt: now });
    await addMember(tx, chat!, viewer.id);
    await saveParts(tx, viewer.id, party, input);
    announcePartyChange(tx, party.id);
    if (party.listedAt) await runHooks(tx, 'party.listed', { partyId: party.id });
    return getParty(tx, viewer, party.id);
  });
}

async function announceEdit(
  tx: Context,
  before: PartyRow,
  after: PartyRow,
  venue: Venue,
): Promise<void> {
  const party = { partyId: after.id };
  const move = describeMove(before, after, venue);
  if (move && before.status === 'published') {
    await tellGuests(tx, after, move);
    await runHooks(tx, 'party.moved', party);
  }
  await runHooks(tx, 'party.edited', party);
  const isFirstListing = before.status === 'draft' && !before.listedAt && after.listedAt;
  if (isFirstListing) await runHooks(tx, 'party.listed', party);
}

export function editParty(
  context: Context,
  viewer: Actor,
  partyId: string,
  input: PartyEdit,
): Promise<Party> {
  return transact(context, async (tx) => {
    const before = await lockVisibleParty(tx, viewer.id, partyId);
    if (!(await isHost(tx, before.id, viewer.id)))
      throw forbidden('Only a host can edit this party.');
    requireStillOn(tx, before);
    if (input.version !== undefined && input.version !== before.version) {
      throw conflict('This party has changed since you opened it.', 'stale_version');
    }
    await consumeRate(tx, EDITS, viewer.id);
    if (input.status === 'draft' && (before.goingCount > 0 || (await hasSales(tx, before.id)))) {
      throw conflict('People are coming, so this party cannot go back to a draft.');
    }

    const venue = await holdVenue(tx, input.venueId);
    if (venue.id !== before.venueId) {
      const { id, lat, lng } = (await readFacts(tx, before.id))!.venue;
      announcePartyChange(tx, before.id, { formerVenue: { id, lat, lng } });
    }
    const changes = {
      ...checkedDetails(tx, input, venue, before),
      version: before.version + 1,
      listedAt: before.listedAt ?? (input.status === 'published' ? tx.clock.now() : null),
    };
    await tx.db.update(parties).set(changes).where(eq(parties.id, before.id));
    const after = { ...before, ...changes };
    await saveParts(tx, viewer.id, after, input);
    await announceEdit(tx, before, after, venue);
    return getParty(tx, viewer, before.id);
  });
}
