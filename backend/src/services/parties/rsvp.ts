import type { RsvpStatus } from '@nightlife/contract/enums';
import type { Party } from '@nightlife/contract/schemas/party';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { parties, rsvps } from '../../db/schema/parties';
import { friendships } from '../../db/schema/relationships';
import { conflict } from '../../errors';
import { emitToPartyWatchers } from '../live/watchers';
import { emitToUsers } from '../live/events';
import type { Actor } from '../visibility/actor';
import { transact } from '../plumbing/transact';
import { lockVisibleParty } from '../listings/party-access';
import { isGoing, settleChatAccess } from './party-chat';
import { requireStillOn } from '../listings/party-status';
import { getChangedParty } from './read-parties';

async function addToGoingCount(tx: Context, where: SQL, change: number): Promise<void> {
  const counts = await tx.db
    .update(parties)
    .set({ goingCount: sql`${parties.goingCount} + ${change}` })
    .where(where)
    .returning({ partyId: parties.id, goingCount: parties.goingCount });
  for (const count of counts) emitToPartyWatchers(tx, count.partyId, 'party.going', count);
}

/** Their Radar shows where this person is going. */
async function tellFriends(tx: Context, userId: string): Promise<void> {
  const friends = await tx.db
    .select({ id: friendships.otherId })
    .from(friendships)
    .where(and(eq(friendships.userId, userId), eq(friendships.state, 'friends')));
  const friendIds = friends.map(({ id }) => id);
  emitToUsers(tx, friendIds, 'radar.changed', {});
}

export async function setRsvp(
  context: Context,
  { id: userId }: Actor,
  partyId: string,
  status: RsvpStatus,
): Promise<Party> {
  await transact(context, async (tx) => {
    const party = await lockVisibleParty(tx, userId, partyId);
    const change = Number(status === 'going') - Number(await isGoing(tx, party.id, userId));
    if (change > 0) {
      requireStillOn(tx, party);
      if (party.status === 'draft') throw conflict('This party is not published yet.', 'draft');
    }
    const answer = { status, updatedAt: tx.clock.now() };
    await tx.db
      .insert(rsvps)
      .values({ partyId, userId, ...answer })
      .onConflictDoUpdate({
        target: [rsvps.partyId, rsvps.userId],
        set: answer,
        setWhere: sql`${rsvps.status} <> ${status}`,
      });
    if (change === 0) return;
    await addToGoingCount(tx, eq(parties.id, party.id), change);
    await settleChatAccess(tx, party.id, userId);
    emitToUsers(tx, [userId], 'party.changed', { partyId: party.id });
    await tellFriends(tx, userId);
  });
  return getChangedParty(context, userId, partyId);
}

/** For an account that is about to be deleted, whose RSVP rows go with it. */
export async function withdrawRsvpsOf(tx: Context, userId: string): Promise<void> {
  const going = tx.db
    .select({ id: rsvps.partyId })
    .from(rsvps)
    .where(and(eq(rsvps.userId, userId), eq(rsvps.status, 'going')));
  await addToGoingCount(tx, inArray(parties.id, going), -1);
}
