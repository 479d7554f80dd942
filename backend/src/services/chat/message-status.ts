import type { MessageStatus } from '@nightlife/contract/enums';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { messages } from '../../db/schema/chat';
import { posts } from '../../db/schema/posts';
import { forbidden, notFound } from '../../errors';
import { emitToUsers } from '../live/events';
import { releasePhotos } from '../media/photos';
import { withdrawNotifications } from '../notifications/message-notifications';
import type { Actor } from '../visibility/actor';
import { transact } from '../plumbing/transact';
import { emitToChat } from './chat-events';
import { peopleWhoCannotSee } from '../visibility/message-visibility';
import { lockChatsHolding, refreshMessagesOf, renumberMessages } from './renumber-messages';
import { findSeatedMessage } from './seat';

const NO_SUCH_MESSAGE = 'This message is no longer there.';

const NO_CONTENT = { body: null, photoKey: null, replyToId: null, quotedPostId: null };

async function announceStatus(
  tx: Context,
  message: { id: string; senderId: string | null },
  status: MessageStatus,
): Promise<void> {
  const excluded = await peopleWhoCannotSee(tx, message);
  for (const chat of await renumberMessages(tx, eq(messages.id, message.id))) {
    const change = {
      messageId: message.id,
      conversationId: chat.id,
      status,
      changeSeq: chat.headSeq,
    };
    emitToChat(tx, chat, 'message.status', change, excluded);
  }
}

async function changeStatus(
  tx: Context,
  messageId: string,
  from: MessageStatus[],
  status: MessageStatus,
): Promise<void> {
  const isMessage = eq(messages.id, messageId);
  await lockChatsHolding(tx, isMessage);
  const [message] = await tx.db
    .update(messages)
    .set({ status, ...(status === 'deleted' && NO_CONTENT) })
    .where(and(isMessage, inArray(messages.status, from)))
    .returning({ id: messages.id, senderId: messages.senderId });
  if (!message) return;
  await withdrawNotifications(tx, isMessage);
  await announceStatus(tx, message, status);
}

export function hideMessage(tx: Context, id: string): Promise<void> {
  return changeStatus(tx, id, ['sent'], 'hidden');
}

export function restoreMessage(tx: Context, id: string): Promise<void> {
  return changeStatus(tx, id, ['hidden'], 'sent');
}

/** For posts that vanish or come back. Devices read the messages that quote them again. */
export async function refreshQuotesOf(tx: Context, whichPosts: SQL): Promise<void> {
  const quoting = await tx.db
    .select({ id: messages.id, senderId: messages.senderId })
    .from(messages)
    .innerJoin(posts, eq(posts.id, messages.quotedPostId))
    .where(and(whichPosts, eq(messages.status, 'sent')));
  for (const message of quoting) await announceStatus(tx, message, 'sent');
}

/** Takes a message off the devices of the one person who can no longer see it. */
export async function hideMessageFrom(
  tx: Context,
  messageId: string,
  userId: string,
): Promise<void> {
  for (const { id, headSeq } of await renumberMessages(tx, eq(messages.id, messageId))) {
    emitToUsers(tx, [userId], 'message.status', {
      messageId,
      conversationId: id,
      status: 'hidden',
      changeSeq: headSeq,
    });
  }
}

export function deleteMessage(context: Context, viewer: Actor, id: string): Promise<void> {
  return transact(context, async (tx) => {
    const found = await findSeatedMessage(tx, viewer.id, id);
    const [stored] = await tx.db.select().from(messages).where(eq(messages.id, id));
    if (!found || !stored) throw notFound(NO_SUCH_MESSAGE);
    if (stored.status === 'deleted') return;
    if (stored.senderId !== viewer.id) {
      if (found.message.status !== 'sent') throw notFound(NO_SUCH_MESSAGE);
      if (!found.seat.role) throw forbidden("Only a host can remove someone else's message.");
      if (stored.isNotice) throw forbidden("A party's notices cannot be removed.");
    }
    await changeStatus(tx, id, ['sent', 'hidden'], 'deleted');
    await releasePhotos(tx, [stored.photoKey]);
  });
}

/** Leaves empty rows, which the others see as from a deleted user. */
export async function eraseMessagesOf(tx: Context, userId: string): Promise<void> {
  const sentByUser = eq(messages.senderId, userId);
  await withdrawNotifications(tx, sentByUser);
  await refreshMessagesOf(tx, userId);
  await tx.db
    .update(messages)
    .set({ ...NO_CONTENT, senderId: null, senderRole: null, clientId: null, isAnnouncement: false })
    .where(sentByUser);
}
