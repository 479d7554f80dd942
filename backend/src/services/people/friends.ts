import type { FriendshipState } from '@nightlife/contract/enums';
import { and, eq, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { friendships } from '../../db/schema/relationships';
import { conflict, invalid } from '../../errors';
import { announceRadars } from './radar-changes';
import { RADAR_CAPACITY } from '../visibility/radar-members';
import { transact } from '../plumbing/transact';
import type { Actor } from '../visibility/actor';
import { getPerson, lockPair } from './find-person';

interface Friendship {
  friendship: FriendshipState;
}

function link(userId: string, otherId: string): SQL | undefined {
  return and(eq(friendships.userId, userId), eq(friendships.otherId, otherId));
}

export async function areFriends(context: Context, a: string, b: string): Promise<boolean> {
  return (
    (await context.db.$count(friendships, and(link(a, b), eq(friendships.state, 'friends')))) > 0
  );
}

async function assertRoomOnRadar(tx: Context, viewer: Actor): Promise<void> {
  const isTaken = and(eq(friendships.userId, viewer.id), ne(friendships.state, 'incoming'));
  if ((await tx.db.$count(friendships, isTaken)) >= RADAR_CAPACITY) {
    throw conflict(`My Radar holds ${RADAR_CAPACITY} people. Remove one first.`, 'radar_full');
  }
}

/** Asking someone who has already asked is accepting, so crossed requests make a friendship. */
export function askOrAccept(context: Context, viewer: Actor, otherId: string): Promise<Friendship> {
  return transact(context, async (tx) => {
    await lockPair(tx, viewer.id, otherId);
    const { id, friendship } = await getPerson(tx, viewer, otherId);
    if (friendship === 'self') throw invalid('You cannot add yourself as a friend.');
    if (friendship === 'friends' || friendship === 'requested') return { friendship };
    await assertRoomOnRadar(tx, viewer);

    const isAccepting = friendship === 'incoming';
    const createdAt = tx.clock.now();
    await tx.db
      .insert(friendships)
      .values([
        { userId: viewer.id, otherId: id, state: isAccepting ? 'friends' : 'requested', createdAt },
        { userId: id, otherId: viewer.id, state: isAccepting ? 'friends' : 'incoming', createdAt },
      ])
      .onConflictDoUpdate({
        target: [friendships.userId, friendships.otherId],
        set: { state: sql`excluded.state` },
      });
    announceRadars(tx, [viewer.id, id]);
    return { friendship: isAccepting ? 'friends' : 'requested' };
  });
}

/** Declines, withdraws or unfriends, whichever applies. */
export function endFriendship(
  context: Context,
  viewer: Actor,
  otherId: string,
): Promise<Friendship> {
  return transact(context, async (tx) => {
    await lockPair(tx, viewer.id, otherId);
    const ended = await tx.db
      .delete(friendships)
      .where(or(link(viewer.id, otherId), link(otherId, viewer.id)))
      .returning({ userId: friendships.userId });
    announceRadars(
      tx,
      ended.map((side) => side.userId),
    );
    return { friendship: 'none' };
  });
}
