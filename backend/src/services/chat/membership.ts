import { eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { conversations, memberships } from '../../db/schema/chat';
import { emitToUsers, joinRoom, leaveRoom } from '../live/events';
import { guestAudience } from '../visibility/guests';
import { hostsWhoBlocked } from './blocked-guests';
import { memberRowChanged, partyChatRoom } from './chat-events';
import { announceSeat, memberCounts } from './conversation-events';
import { lossReasonOf, type ConversationRow, type Seat } from './seat';

const { placeholder } = sql;
const isThisMembership = sql`${memberships.conversationId} = ${placeholder('conversationId')}
  and ${memberships.userId} = ${placeholder('userId')}`;

/** Sending takes the same lock, so a message commits either before a change of members or after. */
export function conversationLock(
  where: SQL | undefined,
): (tx: Context, values: Record<string, string>) => Promise<ConversationRow | undefined> {
  const lock = prepared((db) => db.select().from(conversations).where(where).for('no key update'));
  return async (tx, values) => (await lock(tx.db).execute(values))[0];
}

const lockByParty = conversationLock(eq(conversations.partyId, placeholder('partyId')));

export async function lockPartyChat(tx: Context, partyId: string): Promise<ConversationRow> {
  const conversation = await lockByParty(tx, { partyId });
  if (!conversation) throw new Error('Every party has a conversation.');
  return conversation;
}

const addToMemberCount = prepared((db) =>
  db
    .update(conversations)
    .set({ memberCount: sql`${conversations.memberCount} + ${placeholder('change')}` })
    .where(eq(conversations.id, placeholder('conversationId'))),
);

const activate = prepared((db) => {
  const joined = {
    active: true,
    lastReadSeq: sql`${placeholder('headSeq')}`,
    joinedAt: sql`${placeholder('joinedAt')}`,
  };
  return db
    .insert(memberships)
    .values({
      conversationId: placeholder('conversationId'),
      userId: placeholder('userId'),
      ...joined,
    })
    .onConflictDoUpdate({
      target: [memberships.conversationId, memberships.userId],
      set: joined,
      setWhere: sql`not ${memberships.active}`,
    });
});

/** The history is there to read, but none of it counts as unread. `conversation` is locked. */
export async function addMember(
  tx: Context,
  { id: conversationId, partyId, headSeq }: ConversationRow,
  userId: string,
  joinedAt: Date | null = tx.clock.now(),
): Promise<void> {
  const added = await activate(tx.db).execute({ conversationId, userId, headSeq, joinedAt });
  if (!added.rowCount) return;
  await addToMemberCount(tx.db).execute({ conversationId, change: 1 });
  if (!partyId) return;
  joinRoom(tx, [userId], partyChatRoom(partyId));
  memberCounts.add(tx, conversationId);
  await announceSeat(tx, conversationId, [userId]);
}

const deactivate = prepared((db) =>
  db
    .update(memberships)
    .set({ active: false })
    .where(sql`${isThisMembership} and ${memberships.active}`)
    .returning({ blockingHostIds: hostsWhoBlocked(placeholder('userId'), placeholder('partyId')) }),
);

/** `conversation` is locked. */
export async function removeMember(
  tx: Context,
  conversation: ConversationRow,
  userId: string,
): Promise<void> {
  const { id: conversationId, partyId } = conversation;
  const [removed] = await deactivate(tx.db).execute({ conversationId, userId, partyId });
  if (!removed) return;
  await addToMemberCount(tx.db).execute({ conversationId, change: -1 });
  if (partyId) {
    leaveRoom(tx, [userId], partyChatRoom(partyId));
    memberCounts.add(tx, conversationId);
    const wasShownTo = { ...(await guestAudience(tx, partyId, userId)), ...removed };
    memberRowChanged.send(tx, { conversationId, userId, wasShownTo });
  }
  const reason = lossReasonOf(conversation);
  emitToUsers(tx, [userId], 'conversation.lost', { conversationId, reason });
}

const setSpoken = prepared((db) =>
  db.update(memberships).set({ hasSpoken: true }).where(isThisMembership),
);

/** A first message or reaction shows an unlisted guest to the others, and answers a request. */
export async function markSpoken(tx: Context, seat: Seat): Promise<void> {
  if (seat.hasSpoken) return;
  const member = { conversationId: seat.conversation.id, userId: seat.userId };
  await setSpoken(tx.db).execute(member);
  if (seat.party) memberRowChanged.send(tx, member);
}
