import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { conversations, memberships } from '../../db/schema/chat';
import { emitToUsers, joinRoom, leaveRoom } from '../live/events';
import { partyChatRoom } from './chat-events';
import type { ConversationRow } from './seat';

export function membershipOf(conversationId: string, userId: string): SQL | undefined {
  return and(eq(memberships.conversationId, conversationId), eq(memberships.userId, userId));
}

/** Sending takes the same lock, so a message commits either before a change of members or after. */
export async function lockConversation(
  tx: Context,
  where: SQL | undefined,
): Promise<ConversationRow | undefined> {
  const [conversation] = await tx.db.select().from(conversations).where(where).for('no key update');
  return conversation;
}

export async function lockPartyChat(tx: Context, partyId: string): Promise<ConversationRow> {
  const conversation = await lockConversation(tx, eq(conversations.partyId, partyId));
  if (!conversation) throw new Error('Every party has a conversation.');
  return conversation;
}

async function addToMemberCount(tx: Context, where: SQL, change: number): Promise<void> {
  await tx.db
    .update(conversations)
    .set({ memberCount: sql`${conversations.memberCount} + ${change}` })
    .where(where);
}

/** The history is there to read, but none of it counts as unread. `conversation` is locked. */
export async function addMember(
  tx: Context,
  conversation: ConversationRow,
  userId: string,
  joinedAt: Date | null = tx.clock.now(),
): Promise<void> {
  const conversationId = conversation.id;
  const joined = { active: true, lastReadSeq: conversation.headSeq, joinedAt };
  const added = await tx.db
    .insert(memberships)
    .values({ conversationId, userId, ...joined })
    .onConflictDoUpdate({
      target: [memberships.conversationId, memberships.userId],
      set: joined,
      setWhere: eq(memberships.active, false),
    })
    .returning();
  if (added.length === 0) return;
  await addToMemberCount(tx, eq(conversations.id, conversationId), 1);
  if (conversation.partyId) joinRoom(tx, [userId], partyChatRoom(conversation.partyId));
  emitToUsers(tx, [userId], 'conversation.changed', { conversationId });
}

/** `conversation` is locked. */
export async function removeMember(
  tx: Context,
  conversation: ConversationRow,
  userId: string,
): Promise<void> {
  const conversationId = conversation.id;
  const removed = await tx.db
    .update(memberships)
    .set({ active: false })
    .where(and(membershipOf(conversationId, userId), eq(memberships.active, true)))
    .returning();
  if (removed.length === 0) return;
  await addToMemberCount(tx, eq(conversations.id, conversationId), -1);
  if (conversation.partyId) leaveRoom(tx, [userId], partyChatRoom(conversation.partyId));
  emitToUsers(tx, [userId], 'conversation.lost', { conversationId });
}

/** For an account that is about to be deleted. A direct chat goes with the second of its pair. */
export async function leaveEveryChat(tx: Context, userId: string): Promise<void> {
  const joined = tx.db
    .select({ id: memberships.conversationId })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), eq(memberships.active, true)));
  await addToMemberCount(tx, inArray(conversations.id, joined), -1);
  const { firstUserId, secondUserId } = conversations;
  await tx.db.delete(conversations).where(
    sql`(${firstUserId} = ${userId} and ${secondUserId} is null)
      or (${secondUserId} = ${userId} and ${firstUserId} is null)`,
  );
}
