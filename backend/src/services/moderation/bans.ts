import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context';
import { parties } from '../../db/schema/parties';
import { users } from '../../db/schema/users';
import { conflict, notFound } from '../../errors';
import { keepBan, liftKeptBan } from '../auth/kept-bans';
import { accountChanged, toViewer } from '../auth/viewer';
import { refreshMessagesOf } from '../chat/people-in-chats';
import { lockParties } from '../listings/party-access';
import { cancelAsModerator } from '../parties/cancel-party';
import type { Actor } from '../visibility/actor';
import { announcePerson } from '../people/person-changes';
import { runHooks } from '../plumbing/hooks';
import { transact } from '../plumbing/transact';
import { isHeldByBan } from './list-bans';
import { recordAction } from './record-action';

async function setBanned(
  tx: Context,
  moderator: Actor,
  userId: string,
  isBanned: boolean,
): Promise<void> {
  const [user] = await tx.db.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) throw notFound('That person was not found.');
  const account = toViewer(tx, user);
  if (account.isBanned === isBanned) return;
  if (isBanned && account.isModerator) throw conflict('A moderator cannot be banned.');

  const bannedAt = isBanned ? tx.clock.now() : null;
  await tx.db.update(users).set({ bannedAt }).where(eq(users.id, user.id));
  await recordAction(tx, moderator, isBanned ? 'ban' : 'unban', 'user', user.id);
  accountChanged.send(tx, { userId: user.id });
  // Locking them lets the sales that are under way finish first.
  const upcoming = and(eq(parties.createdBy, user.id), gt(parties.endsAt, tx.clock.now()));
  for (const { id } of await lockParties(tx, upcoming)) {
    await runHooks(tx, 'party.edited', { partyId: id });
  }
  await refreshMessagesOf(tx, user.id);
  // Also for someone who is hidden already: their unnamed posts follow the ban alone.
  await announcePerson(tx, user.id, isBanned || user.hiddenAt ? 'hidden' : 'restored');
}

export function ban(tx: Context, moderator: Actor, userId: string): Promise<void> {
  return setBanned(tx, moderator, userId, true);
}

/** Bans the ways in of an account that was deleted. */
export async function banDeparted(
  tx: Context,
  moderator: Actor,
  marks: string[] | null,
): Promise<void> {
  if (!marks) throw conflict('The author has deleted their account.');
  await keepBan(tx, marks);
  await recordAction(tx, moderator, 'ban', 'user', null);
}

/** `id` is a person's, or that of a deleted account's ban. */
export function unban(context: Context, moderator: Actor, id: string): Promise<void> {
  return transact(context, async (tx) => {
    if (await liftKeptBan(tx, id)) await recordAction(tx, moderator, 'unban', 'user', null);
    else await setBanned(tx, moderator, id, false);
  });
}

export function cancelHeldParty(context: Context, moderator: Actor, id: string): Promise<void> {
  return transact(context, async (tx) => {
    const [party] = await lockParties(tx, and(eq(parties.id, id), isHeldByBan(tx)));
    if (!party) throw conflict('This party is not waiting on a ban.', 'not_held');
    await cancelAsModerator(tx, id);
    await recordAction(tx, moderator, 'cancel_party', 'party', id);
  });
}
