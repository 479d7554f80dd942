import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { conversations, memberships, messages } from '../../db/schema/chat';
import { posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { emitToRoom, emitToUsers } from '../live/events';
import { personColumns } from '../people/person-columns';
import { blockedIds } from '../visibility/policy';
import { pairOf, partyChatRoom } from './chat-events';
import { memberCounts, sendOwnCopies } from './conversation-events';
import { announceMemberRows } from './member-changes';
import {
  announceMessages,
  postIdArray,
  refreshCardsOfPosts,
  showingAnyOf,
} from './message-changes';
import { eraseMessagesOf } from './message-status';
import { withdrawReactionsOf } from './reaction-counts';
import { renumberMessages } from './renumber-messages';
import type { ConversationRow } from './seat';

/** Bounds what a new name costs. Chats written in less recently are read afresh as they open. */
const CHATS_RENUMBERED = 20;

const { firstUserId, secondUserId } = conversations;

/** An unnamed post must not be seen to change with its author. */
export function namedPostsBy(userId: string): SQL | undefined {
  return and(eq(posts.userId, userId), eq(posts.named, true));
}

function newestInEachChatBy(userId: string): SQL {
  return sql`${messages.id} = any(array(select id from (
      select distinct on (conversation_id) id, created_at from ${messages}
      where sender_id = ${userId} and status = 'sent' order by conversation_id, seq desc) as newest
    order by created_at desc limit ${CHATS_RENUMBERED}))`;
}

/**
 * A new name or photo goes to the chats that show it. One message in each takes a new number too,
 * from which a device that was offline learns of it.
 */
export async function announceNewLook(tx: Context, userId: string): Promise<void> {
  const ofUser = sql`${memberships} join ${conversations}
    on ${conversations.id} = ${memberships.conversationId} and ${memberships.userId} = ${userId}`;
  const [found] = await tx.db
    .select({
      person: personColumns,
      blocked: sql<string[]>`array${blockedIds(userId)}`,
      partyIds: sql<string[]>`array(${sql`select ${conversations.partyId} from ${ofUser}
        where ${conversations.partyId} is not null and ${memberships.hasSpoken}`})`,
      peerIds: sql<string[]>`array(${sql`select peer.user_id from ${ofUser}
        join ${memberships} as peer on peer.conversation_id = ${conversations.id}
        where ${conversations.partyId} is null and peer.active
          and (peer.joined_at is not null or ${conversations.headSeq} > 0)`})`,
    })
    .from(users)
    .where(eq(users.id, userId));
  if (!found) return;
  emitToRoom(tx, found.partyIds.map(partyChatRoom), 'chat.person', found.person, found.blocked);
  emitToUsers(tx, found.peerIds, 'chat.person', found.person);
  await announceMessages(tx, newestInEachChatBy(userId), { exceptUserIds: found.blocked });
  await announceMemberRows(tx, userId);
}

/** Only a ban or a deletion takes these down. Cards of named posts follow every change of standing. */
function refreshUnnamedCardsOf(tx: Context, userId: string): Promise<void> {
  return refreshCardsOfPosts(tx, and(eq(posts.userId, userId), eq(posts.named, false)));
}

async function tellPeer(tx: Context, chat: ConversationRow, userId: string): Promise<void> {
  const peerIds = pairOf(chat).filter((memberId) => memberId !== userId);
  const unseated = await sendOwnCopies(tx, chat.id, peerIds);
  emitToUsers(tx, unseated, 'conversation.lost', {
    conversationId: chat.id,
    reason: 'direct_chat_ended',
  });
}

/** For a ban or its lifting, with which all that a person wrote vanishes or comes back. */
export async function refreshMessagesOf(tx: Context, userId: string): Promise<void> {
  await announceMessages(tx, eq(messages.senderId, userId));
  const directChats = await tx.db
    .select()
    .from(conversations)
    .where(
      sql`${userId} in (${firstUserId}, ${secondUserId}) and ${conversations.memberCount} > 0`,
    );
  for (const chat of directChats) await tellPeer(tx, chat, userId);
  await refreshUnnamedCardsOf(tx, userId);
}

/**
 * For two people who stop or start seeing each other. Their devices catch up by themselves. Party
 * chats change whether or not the reader is in them, or their numbers would tell where that one is.
 */
export async function refreshMessagesBetween(tx: Context, a: string, b: string): Promise<void> {
  const shownTo = (readerId: string, otherId: string): SQL | undefined =>
    and(
      or(eq(messages.senderId, otherId), showingAnyOf(postIdArray(namedPostsBy(otherId)))),
      sql`(select ${conversations.partyId} is not null
          or ${readerId} in (${firstUserId}, ${secondUserId})
        from ${conversations} where ${conversations.id} = ${messages.conversationId})`,
    );
  await renumberMessages(tx, or(shownTo(a, b), shownTo(b, a)));
}

/** A direct chat goes with the second of its pair. */
async function leaveEveryChat(tx: Context, userId: string): Promise<void> {
  await tx.db.delete(conversations).where(
    sql`(${firstUserId} = ${userId} and ${secondUserId} is null)
      or (${secondUserId} = ${userId} and ${firstUserId} is null)`,
  );
  const seats = await tx.db
    .update(memberships)
    .set({ active: false })
    .where(and(eq(memberships.userId, userId), eq(memberships.active, true)))
    .returning({ id: memberships.conversationId });
  const left = await tx.db
    .update(conversations)
    .set({
      memberCount: sql`${conversations.memberCount} - 1`,
      firstUserId: sql`nullif(${firstUserId}, ${userId})`,
      secondUserId: sql`nullif(${secondUserId}, ${userId})`,
    })
    .where(sql`${conversations.id} = any(${sql.param(seats.map(({ id }) => id))})`)
    .returning();
  for (const chat of left) {
    if (chat.partyId) memberCounts.add(tx, chat.id);
    else await tellPeer(tx, chat, userId);
  }
}

/** For an account that is about to be deleted, whose chats are locked already. */
export async function eraseFromChats(tx: Context, userId: string): Promise<void> {
  await announceMemberRows(tx, userId, { mayVanish: true });
  await eraseMessagesOf(tx, userId);
  await withdrawReactionsOf(tx, userId);
  await leaveEveryChat(tx, userId);
  await refreshUnnamedCardsOf(tx, userId);
}
