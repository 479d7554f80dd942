import type { FriendshipState } from '@nightlife/contract/enums';
import { and, eq, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { friendships } from '../../db/schema/relationships';
import { conflict, invalid } from '../../errors';
import { runHooks } from '../plumbing/hooks';
import { transact } from '../plumbing/transact';
import type { Actor } from '../visibility/actor';
import { RADAR_CAPACITY } from '../visibility/radar-members';
import { getPerson, lockPair } from './find-person';
import { alertOfFriendship, withdrawAlertsBetween } from './friend-alerts';
import { news } from './news';
import { announceRadars } from './radar-changes';

interface Friendship {
  friendship: FriendshipState;
}

function link(userId: string, otherId: string): SQL | undefined {
  return and(eq(friendships.userId, userId), eq(friendships.otherId, otherId));
}

const isAccepted = eq(friendships.state, 'friends');

export async function areFriends(context: Context, a: string, b: string): Promise<boolean> {
  return (await context.db.$count(friendships, and(link(a, b), isAccepted))) > 0;
}

async function assertRoomOnRadar(tx: Context, viewer: Actor): Promise<void> {
  const isTaken = and(eq(friendships.userId, viewer.id), ne(friendships.state, 'incoming'));
  if ((await tx.db.$count(friendships, isTaken)) >= RADAR_CAPACITY) {
    throw conflict(`My Radar holds ${RADAR_CAPACITY} people. Remove one first.`, 'radar_full');
  }
}

/** A request opens nothing to either side, so only a friendship changes their access. */
async function announceLink(
  tx: Context,
  change: { userId: string; otherId: string; state: FriendshipState },
  changesAccess: boolean,
): Promise<void> {
  const { userId, otherId } = change;
  if (changesAccess) {
    announceRadars(tx, [userId, otherId]);
    news.send(tx, [
      { about: 'profile', userId, isPublic: true },
      { about: 'profile', userId: otherId, isPublic: true },
    ]);
  }
  news.send(tx, [
    { about: 'person', userId, toIds: [otherId] },
    { about: 'person', userId: otherId, toIds: [userId] },
  ]);
  await runHooks(tx, 'friendship.changed', change);
}

/** Asking someone who has already asked is accepting, so crossed requests make a friendship. */
export function askOrAccept(context: Context, viewer: Actor, otherId: string): Promise<Friendship> {
  return transact(context, async (tx) => {
    await lockPair(tx, viewer.id, otherId);
    const { friendship } = await getPerson(tx, viewer, otherId);
    if (friendship === 'self') throw invalid('You cannot add yourself as a friend.');
    if (friendship === 'friends' || friendship === 'requested') return { friendship };
    await assertRoomOnRadar(tx, viewer);

    const isAccepting = friendship === 'incoming';
    const state = isAccepting ? 'friends' : 'requested';
    const createdAt = tx.clock.now();
    await tx.db
      .insert(friendships)
      .values([
        { userId: viewer.id, otherId, state, didAsk: true, createdAt },
        { userId: otherId, otherId: viewer.id, state: isAccepting ? state : 'incoming', createdAt },
      ])
      .onConflictDoUpdate({
        target: [friendships.userId, friendships.otherId],
        set: { state: sql`excluded.state`, acceptedAt: createdAt },
      });
    await announceLink(tx, { userId: viewer.id, otherId, state }, isAccepting);
    await alertOfFriendship(tx, viewer, otherId, state);
    return { friendship: state };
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
    const [ended] = await tx.db
      .delete(friendships)
      .where(or(link(viewer.id, otherId), link(otherId, viewer.id)))
      .returning({ state: friendships.state });
    if (ended) {
      await announceLink(
        tx,
        { userId: viewer.id, otherId, state: 'none' },
        ended.state === 'friends',
      );
      await withdrawAlertsBetween(tx, viewer.id, otherId);
    }
    return { friendship: 'none' };
  });
}

export function setFriendBell(
  context: Context,
  viewer: Actor,
  friendId: string,
  alertWhenOut: boolean,
): Promise<void> {
  return transact(context, async (tx) => {
    const { rowCount } = await tx.db
      .update(friendships)
      .set({ alertWhenOut })
      .where(and(link(viewer.id, friendId), isAccepted));
    if (!rowCount) throw conflict('Only a friend has a bell.', 'not_friends');
    news.send(tx, [{ about: 'person', userId: friendId, toIds: [viewer.id] }]);
  });
}
