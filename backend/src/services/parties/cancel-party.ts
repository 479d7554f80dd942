import type { Party } from '@nightlife/contract/schemas/party';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { parties, partyHosts } from '../../db/schema/parties';
import { conflict, forbidden } from '../../errors';
import { releasePhotos } from '../media/photos';
import { saveOffers } from '../offers/save-offers';
import { runHooks } from '../plumbing/hooks';
import type { Actor } from '../visibility/actor';
import { transact } from '../plumbing/transact';
import { passToCoHost, removeHost } from './hosting';
import { lockParties, lockVisibleParty } from '../listings/party-access';
import { announcePartyChange } from './party-events';
import { tellGuests } from './party-notices';
import type { PartyRow } from '../listings/party-status';
import { getParty } from './party-view';

/** `party` is locked. */
export async function callOff(tx: Context, party: PartyRow): Promise<void> {
  if (party.status === 'cancelled') return;
  // A draft that nobody was meant to see must not show up as a cancelled party.
  const hiddenAt = party.status === 'draft' ? tx.clock.now() : undefined;
  await tx.db
    .update(parties)
    .set({ status: 'cancelled', hiddenAt, version: sql`${parties.version} + 1` })
    .where(eq(parties.id, party.id));
  await tellGuests(tx, party, 'This party is cancelled. Anything paid for it is refunded.');
  await runHooks(tx, 'party.cancelled', { partyId: party.id });
  announcePartyChange(tx, party.id);
}

async function lockOwnParty(tx: Context, viewer: Actor, partyId: string): Promise<PartyRow> {
  const party = await lockVisibleParty(tx, viewer.id, partyId);
  if (party.createdBy !== viewer.id) throw forbidden("Only the party's creator can do that.");
  return party;
}

export function cancelParty(context: Context, viewer: Actor, partyId: string): Promise<Party> {
  return transact(context, async (tx) => {
    const party = await lockOwnParty(tx, viewer, partyId);
    if (party.status === 'published' && party.endsAt <= tx.clock.now()) {
      throw conflict('This party is over, so it cannot be cancelled.', 'ended');
    }
    await callOff(tx, party);
    return getParty(tx, viewer, party.id);
  });
}

/** Guests who had their night are owed no refund, so a party that has ended is left alone. */
async function callOffIfAhead(tx: Context, which: SQL): Promise<void> {
  const ahead = and(which, gt(parties.endsAt, tx.clock.now()));
  for (const party of await lockParties(tx, ahead)) await callOff(tx, party);
}

export function cancelAsModerator(tx: Context, partyId: string): Promise<void> {
  return callOffIfAhead(tx, eq(parties.id, partyId));
}

/** For a venue that is being removed. */
export function cancelPartiesAt(tx: Context, venueId: string): Promise<void> {
  return callOffIfAhead(tx, eq(parties.venueId, venueId));
}

/** Keeps only what guests' orders and chats refer to. */
async function erase(tx: Context, party: PartyRow): Promise<PartyRow> {
  const title = party.status === 'draft' && !party.listedAt ? 'Deleted draft' : party.title;
  const erased = { title, description: '', flyerKey: null };
  await tx.db.update(parties).set(erased).where(eq(parties.id, party.id));
  await releasePhotos(tx, [party.flyerKey]);
  return { ...party, ...erased };
}

/** An empty row stays, since a draft that was once published may have refunded orders. */
export function deleteDraft(context: Context, viewer: Actor, partyId: string): Promise<void> {
  return transact(context, async (tx) => {
    const party = await lockOwnParty(tx, viewer, partyId);
    if (party.status !== 'draft') throw conflict('Only a draft can be deleted.', 'not_a_draft');
    const hosts = await tx.db.select().from(partyHosts).where(eq(partyHosts.partyId, partyId));
    for (const { userId } of hosts) await removeHost(tx, partyId, userId);
    await saveOffers(tx, party, { ticketTypes: [], tablePackages: [] });
    await callOff(tx, await erase(tx, party));
  });
}

/**
 * For an account that is about to be deleted. A party that no co-host takes over is erased, and
 * cancelled if it is still to come.
 */
export async function giveUpPartiesOf(tx: Context, userId: string): Promise<void> {
  for (const party of await lockParties(tx, eq(parties.createdBy, userId))) {
    if (!(await passToCoHost(tx, party))) {
      const erased = await erase(tx, party);
      if (party.endsAt > tx.clock.now()) await callOff(tx, erased);
    }
    announcePartyChange(tx, party.id);
  }
}
