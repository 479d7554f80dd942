import type { List } from '@nightlife/contract/schemas/common';
import type { BannedPerson } from '@nightlife/contract/schemas/moderation';
import { and, desc, eq, gt, isNotNull, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { parties } from '../../db/schema/parties';
import { users } from '../../db/schema/users';
import { conflict, notFound } from '../../errors';
import { accountChanged, toViewer } from '../auth/viewer';
import { refreshMessagesOf } from '../chat/renumber-messages';
import { pastCursor, toPage } from '../plumbing/cursor';
import { lockParties } from '../listings/party-access';
import { announcePartyChange } from '../parties/party-events';
import type { Actor } from '../visibility/actor';
import { announcePerson } from '../people/person-changes';
import { personColumns } from '../people/person-columns';
import { transact } from '../plumbing/transact';
import { recordAction } from './record-action';

const PAGE_SIZE = 50;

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
  for (const { id } of await lockParties(tx, upcoming)) announcePartyChange(tx, id);
  await refreshMessagesOf(tx, user.id);
  if (!user.hiddenAt) await announcePerson(tx, user.id, isBanned ? 'hidden' : 'restored');
}

export function ban(tx: Context, moderator: Actor, userId: string): Promise<void> {
  return setBanned(tx, moderator, userId, true);
}

export function unban(context: Context, moderator: Actor, userId: string): Promise<void> {
  return transact(context, (tx) => setBanned(tx, moderator, userId, false));
}

export async function listBans(
  context: Context,
  cursor: string | undefined,
): Promise<List<BannedPerson>> {
  const rows = await context.db
    .select({ ...personColumns, bannedAt: sql`${users.bannedAt}`.mapWith(users.createdAt) })
    .from(users)
    .where(and(isNotNull(users.bannedAt), pastCursor(cursor, [users.bannedAt, users.id])))
    .orderBy(desc(users.bannedAt), desc(users.id))
    .limit(PAGE_SIZE + 1);
  const people = rows.map((row) => ({ ...row, bannedAt: row.bannedAt.toISOString() }));
  return toPage(people, PAGE_SIZE, ({ bannedAt, id }) => [bannedAt, id]);
}
