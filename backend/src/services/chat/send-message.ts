import { MINUTE_MS } from '@nightlife/contract/limits';
import type { Message, MessageInput } from '@nightlife/contract/schemas/chat';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { memberships, messages } from '../../db/schema/chat';
import { posts } from '../../db/schema/posts';
import { forbidden, invalid, notFound } from '../../errors';
import { newId } from '../plumbing/ids';
import { emitToUsers } from '../live/events';
import { attachPhoto } from '../media/photos';
import type { Actor } from '../visibility/actor';
import { consumeRate, type RateLimit } from '../plumbing/rate-limit';
import { lockKey, transact } from '../plumbing/transact';
import { viewerPlaceholder } from '../visibility/policy';
import { insertMessage, takeNextSeq } from './append-message';
import { emitToChat, pairOf } from './chat-events';
import { peopleWhoCannotSee } from '../visibility/message-visibility';
import { messageQuery, readMessage } from './read-messages';
import { NO_SEAT, requireSeat, type ConversationRow, type Seat } from './seat';
import { refusalToWrite, writeAccessOf } from './write-access';

const MESSAGES_PER_SENDER: RateLimit = {
  name: 'messages',
  limit: 300,
  windowMs: MINUTE_MS,
  message: 'You are sending messages too quickly. Wait a moment.',
};

const selectByClientId = messageQuery({
  where: [
    eq(messages.clientId, sql.placeholder('clientId')),
    eq(messages.senderId, viewerPlaceholder),
  ],
  limit: 1,
});

async function checkMaySend(
  tx: Context,
  senderId: string,
  seat: Seat,
  input: MessageInput,
): Promise<void> {
  if (input.isAnnouncement && !seat.role) throw forbidden('Only hosts can post announcements.');
  const { readOnly, canSendPhotos } = await writeAccessOf(tx, senderId, seat);
  if (readOnly) throw refusalToWrite(readOnly);
  if (input.photoKey && !canSendPhotos) {
    throw forbidden('You can send photos once they reply.', 'awaiting_reply');
  }
}

/** A quoted item that has been removed since is no error: the message goes without its quote. */
async function checkQuotes(tx: Context, seat: Seat, input: MessageInput): Promise<void> {
  const { replyToId, quotedPostId } = input;
  if (replyToId) {
    const inThisChat = eq(messages.conversationId, seat.conversation.id);
    const found = await tx.db.$count(messages, and(eq(messages.id, replyToId), inThisChat));
    if (!found) throw invalid('You can only reply to a message of this chat.');
  }
  if (quotedPostId) {
    const [post] = await tx.db.select().from(posts).where(eq(posts.id, quotedPostId));
    if (post && !pairOf(seat.conversation).includes(post.userId)) {
      throw invalid('A post can only be quoted in a direct chat with its author.');
    }
  }
}

async function membersAmong(tx: Context, conversationId: string, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const members = await tx.db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.conversationId, conversationId),
        eq(memberships.active, true),
        inArray(memberships.userId, ids),
      ),
    );
  return members.map(({ userId }) => userId);
}

async function emitMessage(
  tx: Context,
  conversation: ConversationRow,
  senderId: string,
  message: Message,
): Promise<void> {
  const event = message.isAnnouncement ? 'announcement' : 'message.new';
  const excluded = await peopleWhoCannotSee(tx, { id: message.id, senderId });
  const { replyTo, quotedPost } = message;
  const unseeing = replyTo
    ? await peopleWhoCannotSee(tx, { id: replyTo.id, senderId: replyTo.sender?.id ?? null })
    : [];
  if (quotedPost) unseeing.push(...(await peopleWhoCannotSee(tx, { id: quotedPost.id, senderId })));
  const withoutQuote = unseeing.filter((userId) => !excluded.includes(userId));
  emitToChat(tx, conversation, event, message, [...excluded, ...withoutQuote]);
  const members = await membersAmong(tx, conversation.id, withoutQuote);
  emitToUsers(tx, members, event, { ...message, replyTo: null, quotedPost: null });
}

export function sendMessage(
  context: Context,
  { id: senderId }: Actor,
  conversationId: string,
  input: MessageInput,
): Promise<Message> {
  const { clientId, photoKey } = input;
  return transact(context, async (tx) => {
    await lockKey(tx, `message:${senderId}:${clientId.toLowerCase()}`);
    const [first] = await selectByClientId(tx, { viewerId: senderId, clientId });
    if (first) return first;
    await consumeRate(tx, MESSAGES_PER_SENDER, senderId);

    // The seat is read under the lock, so nothing gets in after leaving or after a cancellation.
    const seq = await takeNextSeq(tx, conversationId);
    if (seq === undefined) throw notFound(NO_SEAT);
    const seat = await requireSeat(tx, senderId, conversationId);
    await checkMaySend(tx, senderId, seat, input);
    await checkQuotes(tx, seat, input);

    const id = newId();
    if (photoKey) await attachPhoto(tx, senderId, photoKey, 'message', id);
    await insertMessage(tx, seat.conversation, {
      id,
      seq,
      clientId,
      senderId,
      senderRole: seat.role,
      isNotice: false,
      isAnnouncement: input.isAnnouncement ?? false,
      body: input.body || null,
      photoKey: photoKey ?? null,
      replyToId: input.replyToId ?? null,
      quotedPostId: input.quotedPostId ?? null,
    });
    const message = await readMessage(tx, senderId, id);
    // Only a ban that landed during this request hides a message from its own sender.
    if (message?.status !== 'sent') throw notFound(NO_SEAT);
    await emitMessage(tx, seat.conversation, senderId, message);
    return message;
  });
}
