import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { conversations } from '../../db/schema/chat';
import { parties } from '../../db/schema/parties';
import { defineBatch } from '../live/batch';
import { emitToUsers } from '../live/events';
import { emitToChat, memberRowChanged } from './chat-events';
import { findConversation } from './conversations';
import { refreshCardsOf } from './message-changes';
import { chatPartyColumns, toChatParty } from './seat';

const MEMBER_COUNT_INTERVAL_MS = 2000;

/** Gives members the chat as it now is for them. Returns those who no longer have a seat in it. */
export async function sendOwnCopies(
  tx: Context,
  conversationId: string,
  userIds: readonly string[],
): Promise<string[]> {
  const unseated: string[] = [];
  for (const userId of userIds) {
    const conversation = await findConversation(tx, userId, conversationId);
    if (!conversation) unseated.push(userId);
    // Nobody is told of a direct chat that the other opened and has not written in.
    else if (conversation.joinedAt || conversation.headSeq > 0) {
      emitToUsers(tx, [userId], 'conversation.changed', { conversationId, conversation });
    }
  }
  return unseated;
}

/** For members who joined, or whose role or rights changed. Open member lists follow too. */
export async function announceSeat(
  tx: Context,
  conversationId: string,
  userIds: readonly string[],
): Promise<void> {
  const unseated = await sendOwnCopies(tx, conversationId, userIds);
  for (const userId of userIds) {
    if (!unseated.includes(userId)) memberRowChanged.send(tx, { conversationId, userId });
  }
}

/** For a party whose title, flyer, venue, times or status changed. */
export async function announcePartyChat(tx: Context, partyId: string): Promise<void> {
  const [found] = await tx.db
    .select({ chat: conversations, party: chatPartyColumns })
    .from(conversations)
    .innerJoin(parties, eq(parties.id, conversations.partyId))
    .where(eq(parties.id, partyId));
  if (found) {
    const update = { conversationId: found.chat.id, party: toChatParty(found.party) };
    emitToChat(tx, found.chat, 'conversation.updated', update);
  }
  await refreshCardsOf(tx, [partyId]);
}

export const memberCounts = defineBatch<string>(
  'member-counts',
  MEMBER_COUNT_INTERVAL_MS,
  async (context, conversationIds) => {
    const chats = await context.db
      .select()
      .from(conversations)
      .where(sql`${conversations.id} = any(${sql.param(conversationIds)})`);
    for (const chat of chats) {
      const update = { conversationId: chat.id, memberCount: chat.memberCount };
      emitToChat(context, chat, 'conversation.updated', update);
    }
  },
);
