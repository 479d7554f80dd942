import { searchTerms } from '@nightlife/contract/rules/search';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { conversations, messages } from '../../db/schema/chat';
import { notifyAboutMessage } from '../notifications/message-notifications';
import { newId } from '../plumbing/ids';
import { lockPartyChat } from './membership';
import { emitNewMessage } from './message-events';

const raiseHead = prepared((db) =>
  db
    .update(conversations)
    .set({ headSeq: sql`${conversations.headSeq} + 1` })
    .where(eq(conversations.id, sql.placeholder('conversationId'))),
);

/** Raises `headSeq`, and holds the conversation's lock until the transaction ends. */
export async function takeNextSeq(tx: Context, conversationId: string): Promise<void> {
  await raiseHead(tx.db).execute({ conversationId });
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
    cardKind: placeholder('cardKind'),
    cardId: placeholder('cardId'),
    searchTerms: placeholder('searchTerms'),
    status: 'sent',
    createdAt: placeholder('createdAt'),
  }),
);

type Draft = Omit<typeof messages.$inferInsert, 'changeSeq' | 'status' | 'createdAt'>;

const BLANK = {
  clientId: null,
  senderId: null,
  senderRole: null,
  isNotice: false,
  isAnnouncement: false,
  photoKey: null,
  replyToId: null,
  quotedPostId: null,
  cardKind: null,
  cardId: null,
};

/** One row whatever the size of the chat. */
export async function insertMessage(tx: Context, draft: Draft): Promise<void> {
  await insertStatement(tx.db).execute({
    ...BLANK,
    ...draft,
    searchTerms: searchTerms(draft.body),
    createdAt: tx.clock.now(),
  });
}

/** The party itself speaks, so neither blocks nor mute apply. */
export async function postNotice(tx: Context, partyId: string, body: string): Promise<void> {
  const chat = await lockPartyChat(tx, partyId);
  const id = newId();
  await takeNextSeq(tx, chat.id);
  await insertMessage(tx, {
    id,
    conversationId: chat.id,
    seq: chat.headSeq + 1,
    body,
    isNotice: true,
  });
  await notifyAboutMessage.enqueue(tx, id);
  await emitNewMessage(tx, chat, id);
}
