import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { conversations, messages } from '../../db/schema/chat';
import { newId, NIL_ID } from '../plumbing/ids';
import { notifyAboutMessage } from '../notifications/message-notifications';
import { emitToChat } from './chat-events';
import { lockPartyChat } from './membership';
import { readMessage } from './read-messages';
import type { ConversationRow } from './seat';

const raiseHead = prepared((db) =>
  db
    .update(conversations)
    .set({ headSeq: sql`${conversations.headSeq} + 1` })
    .where(eq(conversations.id, sql.placeholder('conversationId')))
    .returning({ seq: conversations.headSeq }),
);

/** Takes the next number, and with it the conversation's lock until the transaction ends. */
export async function takeNextSeq(
  tx: Context,
  conversationId: string,
): Promise<number | undefined> {
  const [taken] = await raiseHead(tx.db).execute({ conversationId });
  return taken?.seq;
}

const { placeholder } = sql;
const insertStatement = prepared((db) =>
  db.insert(messages).values({
    id: placeholder('id'),
    clientId: placeholder('clientId'),
    conversationId: placeholder('conversationId'),
    seq: placeholder('seq'),
    changeSeq: placeholder('seq'),
    senderId: placeholder('senderId'),
    senderRole: placeholder('senderRole'),
    isNotice: placeholder('isNotice'),
    isAnnouncement: placeholder('isAnnouncement'),
    body: placeholder('body'),
    photoKey: placeholder('photoKey'),
    replyToId: placeholder('replyToId'),
    quotedPostId: placeholder('quotedPostId'),
    status: 'sent',
    createdAt: placeholder('createdAt'),
  }),
);

type Draft = Omit<
  typeof messages.$inferSelect,
  'conversationId' | 'changeSeq' | 'status' | 'createdAt'
>;

/** One row whatever the size of the chat: notifications are worked out later, by a job. */
export async function insertMessage(
  tx: Context,
  conversation: ConversationRow,
  draft: Draft,
): Promise<void> {
  await insertStatement(tx.db).execute({
    ...draft,
    conversationId: conversation.id,
    createdAt: tx.clock.now(),
  });
  const isPartyChatter = conversation.partyId && !draft.isAnnouncement && !draft.isNotice;
  if (!isPartyChatter) await notifyAboutMessage.enqueue(tx, draft.id);
}

/** Nobody has this id, so nothing is hidden from it. */
const ANYONE = NIL_ID;

/** The party itself speaks, so blocks do not apply. */
export async function postNotice(tx: Context, partyId: string, body: string): Promise<void> {
  const conversation = await lockPartyChat(tx, partyId);
  const id = newId();
  await takeNextSeq(tx, conversation.id);
  await insertMessage(tx, conversation, {
    id,
    seq: conversation.headSeq + 1,
    body,
    isNotice: true,
    isAnnouncement: false,
    clientId: null,
    senderId: null,
    senderRole: null,
    photoKey: null,
    replyToId: null,
    quotedPostId: null,
  });
  const notice = await readMessage(tx, ANYONE, id);
  if (notice) emitToChat(tx, conversation, 'message.new', notice);
}
