import type { MessageStatus } from '@nightlife/contract/enums';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import { addressees, messages, reactions } from '../../db/schema/chat';
import { forbidden } from '../../errors';
import { releasePhotos } from '../media/photos';
import { withdrawMessageNotifications } from '../notifications/message-notifications';
import { transact } from '../plumbing/transact';
import type { Actor } from '../visibility/actor';
import { peopleWhoCannotSee } from '../visibility/message-visibility';
import { announceMessages } from './message-changes';
import { isOneOf, lockChatsHolding } from './renumber-messages';
import { findSeatedMessage, noSuchMessage } from './seat';

const NO_CONTENT = {
  body: null,
  searchTerms: '',
  photoKey: null,
  replyToId: null,
  quotedPostId: null,
  cardKind: null,
  cardId: null,
  reactionCounts: null,
};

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
  if (status === 'deleted') await tx.db.delete(reactions).where(eq(reactions.messageId, messageId));
  await withdrawMessageNotifications(tx, isMessage);
  await announceMessages(tx, isMessage, {
    subject: { messageId, status },
    exceptUserIds: await peopleWhoCannotSee(tx, message),
  });
}

export function hideMessage(tx: Context, id: string): Promise<void> {
  return changeStatus(tx, id, ['sent'], 'hidden');
}

export function restoreMessage(tx: Context, id: string): Promise<void> {
  return changeStatus(tx, id, ['hidden'], 'sent');
}

/** Takes a message off the devices of the one person who can no longer see it. */
export function hideMessageFrom(tx: Context, messageId: string, userId: string): Promise<void> {
  return announceMessages(tx, eq(messages.id, messageId), {
    subject: { messageId, status: 'hidden' },
    onlyUserId: userId,
  });
}

export async function removeMessage(
  tx: Context,
  { id, photoKey }: { id: string; photoKey: string | null },
): Promise<void> {
  await changeStatus(tx, id, ['sent', 'hidden'], 'deleted');
  await releasePhotos(tx, [photoKey]);
}

export function deleteMessage(context: Context, viewer: Actor, id: string): Promise<void> {
  return transact(context, async (tx) => {
    const found = await findSeatedMessage(tx, viewer.id, id);
    if (!found) throw noSuchMessage();
    const { message, seat } = found;
    if (message.status === 'deleted') return;
    if (message.sender?.id !== viewer.id) {
      if (message.status !== 'sent') throw noSuchMessage();
      if (!seat.myRole) throw forbidden("Only a host can remove someone else's message.");
      if (message.isNotice) throw forbidden("A party's notices cannot be removed.");
    }
    await removeMessage(tx, message);
  });
}

/** Leaves empty rows, which the others see as from a deleted user. The chats are locked already. */
export async function eraseMessagesOf(tx: Context, userId: string): Promise<void> {
  const sentByUser = eq(messages.senderId, userId);
  const sent = tx.db.select({ id: messages.id }).from(messages).where(sentByUser);
  await withdrawMessageNotifications(tx, sentByUser);
  for (const table of [reactions, addressees]) {
    await tx.db.delete(table).where(inArray(table.messageId, sent));
  }
  const erased = await tx.db
    .update(messages)
    .set({ ...NO_CONTENT, senderId: null, senderRole: null, clientId: null, isAnnouncement: false })
    .where(sentByUser)
    .returning({ id: messages.id });
  if (erased.length > 0) await announceMessages(tx, isOneOf(erased.map(({ id }) => id)));
}
