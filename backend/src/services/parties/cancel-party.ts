import type { Party } from '@nightlife/contract/schemas/party';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context';
import { parties } from '../../db/schema/parties';
import { conflict, forbidden } from '../../errors';
import { releasePhotos } from '../media/photos';
import { runHooks } from '../plumbing/hooks';
import type { Actor } from '../visibility/actor';
import { transact } from '../plumbing/transact';
import { passToCoHost } from './hosting';
import { lockParties, lockVisibleParty } from '../listings/party-access';
import { announcePartyChange } from './party-events';
import { tellGuests } from './party-notices';
import { partyStatusNow, type PartyRow } from '../listings/party-status';
import { getParty } from './read-parties';

/** `party` is locked. */
export async function callOff(tx: Context, party: PartyRow): Promise<void> {
  if (party.status === 'cancelled') return;
  // A draft that nobody was meant to see must not show up as a cancelled party.
  const hiddenAt = party.status === 'draft' ? tx.clock.now() : undefined;
  await tx.db
    .update(parties)
    .set({ status: 'cancelled', hiddenAt })
    .where(eq(parties.id, party.id));
  await tellGuests(tx, party, 'This party is cancelled. Anything paid for it is refunded.');
  await runHooks(tx, 'party.cancelled', { partyId: party.id });
  announcePartyChange(tx, party.id);
}

export function cancelParty(context: Context, viewer: Actor, partyId: string): Promise<Party> {
  return transact(context, async (tx) => {
    const party = await lockVisibleParty(tx, viewer.id, partyId);
    if (party.createdBy !== viewer.id) throw forbidden("Only the party's creator can cancel it.");
    if (partyStatusNow(tx, party) === 'ended') throw conflict('This party is over.', 'ended');
    await callOff(tx, party);
    return getParty(tx, viewer, party.id);
  });
}

/** For a venue that is being removed. */
export async function cancelPartiesAt(tx: Context, venueId: string): Promise<void> {
  const upcoming = and(eq(parties.venueId, venueId), gt(parties.endsAt, tx.clock.now()));
  for (const party of await lockParties(tx, upcoming)) await callOff(tx, party);
}

/**
 * For an account that is about to be deleted. A party that no co-host takes over keeps only what its
 * guests' orders and chats refer to, and is cancelled if it is still to come.
 */
export async function giveUpPartiesOf(tx: Context, userId: string): Promise<void> {
  for (const party of await lockParties(tx, eq(parties.createdBy, userId))) {
    if (!(await passToCoHost(tx, party))) {
      const title = party.status === 'draft' ? 'Deleted draft' : party.title;
      await tx.db
        .update(parties)
        .set({ title, description: '', flyerKey: null })
        .where(eq(parties.id, party.id));
      await releasePhotos(tx, [party.flyerKey]);
      if (party.endsAt > tx.clock.now()) await callOff(tx, { ...party, title });
    }
    announcePartyChange(tx, party.id);
  }
}
