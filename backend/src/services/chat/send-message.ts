import { MINUTE_MS } from '@nightlife/contract/limits';
import type { Message, MessageInput } from '@nightlife/contract/schemas/chat';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { messages } from '../../db/schema/chat';
import { posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { banned, conflict, invalid, notFound } from '../../errors';
import { attachPhoto } from '../media/photos';
import { alertsEveryMember, notifyAboutMessage } from '../notifications/message-notifications';
import { newId } from '../plumbing/ids';
import { consumeRate, type RateLimit } from '../plumbing/rate-limit';
import { lockKey, transact } from '../plumbing/transact';
import { isWithdrawn, recordWithdrawal } from '../plumbing/withdrawals';
import type { Actor } from '../visibility/actor';
import { authorShownTo } from '../visibility/posts';
import { insertMessage, takeNextSeq } from './append-message';
import { pairOf } from './chat-events';
import { sendOwnCopies } from './conversation-events';
import { markSpoken } from './membership';
import { addressMessage } from './mentions';
import { emitNewMessage } from './message-events';
import { removeMessage } from './message-status';
import { readMessage } from './read-messages';
import { requireSeat, type Seat } from './seat';
import { checkMaySend } from './write-access';

const MESSAGES_PER_SENDER: RateLimit = {
  name: 'messages',
  limit: 300,
  windowMs: MINUTE_MS,
  message: 'You are sending messages too quickly. Wait a moment.',
};

const selectByClientId = prepared((db) =>
  db
    .select({ id: messages.id, photoKey: messages.photoKey })
    .from(messages)
    .where(
      and(
        eq(messages.clientId, sql.placeholder('clientId')),
        eq(messages.senderId, sql.placeholder('senderId')),
      ),
    ),
);

/** Makes the sends and withdrawals of one message take turns. Gives it, if it is stored. */
async function lockSending(
  tx: Context,
  senderId: string,
  clientId: string,
): Promise<{ id: string; photoKey: string | null } | undefined> {
  await lockKey(tx, `message:${senderId}:${clientId}`);
  return (await selectByClientId(tx.db).execute({ senderId, clientId }))[0];
}

/** One that has been removed since is no error: the reply goes without its quote. */
async function checkReply(tx: Context, seat: Seat, replyToId: string): Promise<void> {
  const inThisChat = eq(messages.conversationId, seat.conversation.id);
  const found = await tx.db.$count(messages, and(eq(messages.id, replyToId), inThisChat));
  if (!found) throw invalid('You can only reply to a message of this chat.');
}

/**
 * A post that is gone, or whose author one of the pair may not know, is left out without a word.
 * A refusal would tell the sender whose post it is not.
 */
async function quotablePostId(
  tx: Context,
  senderId: string,
  seat: Seat,
  postId: string,
): Promise<string | null> {
  const [post] = await tx.db
    .select({ authorId: posts.userId, isKnownToPeer: authorShownTo(seat.peerId ?? senderId) })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.userId))
    .where(and(eq(posts.id, postId), authorShownTo(senderId)));
  if (post && !pairOf(seat.conversation).includes(post.authorId)) {
    throw invalid('A post can only be quoted in a direct chat with its author.');
  }
  return post?.isKnownToPeer ? postId : null;
}

async function storeMessage(
  tx: Context,
  senderId: string,
  seat: Seat,
  { card, photoKey = null, replyToId = null, quotedPostId, ...input }: MessageInput,
): Promise<string> {
  if (replyToId) await checkReply(tx, seat, replyToId);
  const draft = {
    id: newId(),
    conversationId: seat.conversation.id,
    seq: seat.conversation.headSeq,
    clientId: input.clientId,
    senderId,
    senderRole: seat.myRole,
    isAnnouncement: input.isAnnouncement ?? false,
    body: input.body || null,
    photoKey,
    replyToId,
    quotedPostId: quotedPostId ? await quotablePostId(tx, senderId, seat, quotedPostId) : null,
    ...(card && { cardKind: card.kind, cardId: card.id }),
  };
  if (photoKey) await attachPhoto(tx, senderId, photoKey, 'message', draft.id);
  await insertMessage(tx, draft);
  await markSpoken(tx, seat);
  const isAddressed = await addressMessage(tx, seat, draft);
  if (isAddressed || alertsEveryMember(draft, seat.party !== null)) {
    await notifyAboutMessage.enqueue(tx, draft.id);
  }
  return draft.id;
}

export function sendMessage(
  context: Context,
  { id: senderId }: Actor,
  conversationId: string,
  input: MessageInput,
): Promise<Message> {
  return transact(context, async (tx) => {
    const stored = await lockSending(tx, senderId, input.clientId);
    const first = stored && (await readMessage(tx, senderId, stored.id));
    if (first) return first;
    if (await isWithdrawn(tx, senderId, input.clientId)) {
      throw conflict('This message was discarded.', 'withdrawn');
    }
    await consumeRate(tx, MESSAGES_PER_SENDER, senderId);

    // The seat is read under the lock, so nothing gets in after leaving or after a cancellation.
    await takeNextSeq(tx, conversationId);
    const seat = await requireSeat(tx, senderId, conversationId);
    await checkMaySend(tx, senderId, seat, input);

    const id = await storeMessage(tx, senderId, seat, input);
    const message = await emitNewMessage(tx, seat.conversation, id, senderId);
    // Only a ban that landed during this request hides a message from its own sender.
    if (message?.status !== 'sent') throw banned();
    if (message.card?.preview === null)
      throw notFound(`This ${message.card.kind} is not available.`);
    await sendOwnCopies(tx, conversationId, pairOf(seat.conversation));
    return message;
  });
}

/** Deletes the message if it has arrived, and refuses it if it arrives later. It needs no seat. */
export function withdrawMessage(context: Context, sender: Actor, clientId: string): Promise<void> {
  return transact(context, async (tx) => {
    const stored = await lockSending(tx, sender.id, clientId);
    if (stored) await removeMessage(tx, stored);
    else await recordWithdrawal(tx, sender.id, clientId);
  });
}
