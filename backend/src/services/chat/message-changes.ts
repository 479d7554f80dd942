import type { MessageStatus } from '@nightlife/contract/enums';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { messages } from '../../db/schema/chat';
import { posts } from '../../db/schema/posts';
import { defineJob } from '../jobs/job';
import { emitToEach } from '../live/events';
import { batchesOf } from '../plumbing/batches';
import { transact } from '../plumbing/transact';
import { emitToChat } from './chat-events';
import { describeChange } from './message-events';
import { inChatsOf, isOneOf, renumberMessages } from './renumber-messages';
import { ANYONE } from './special-readers';

const MESSAGES_PER_EVENT = 200;
/** Each may be in a chat of its own, which the job then locks. */
const MESSAGES_PER_JOB = 10;

interface Telling {
  /** Set when the change is that of one message's status. */
  subject?: { messageId: string; status: MessageStatus };
  onlyUserId?: string;
  exceptUserIds?: string[];
}

/** Gives the matching messages and their replies new numbers, and sends them as they now are. */
export async function announceMessages(
  tx: Context,
  where: SQL | undefined,
  { subject, onlyUserId, exceptUserIds = [] }: Telling = {},
): Promise<void> {
  for (const { chat, newestFirst } of await renumberMessages(tx, where)) {
    const ids = newestFirst.slice(0, MESSAGES_PER_EVENT).reverse();
    const isPartial = ids.length < newestFirst.length;
    if (subject && isPartial) ids.unshift(subject.messageId);
    const changes = await describeChange(tx, { chat, ids, isPartial }, onlyUserId);

    const event = subject ? 'message.status' : 'messages.changed';
    const heading = subject && { ...subject, changeSeq: chat.headSeq };
    const common = changes.get(ANYONE);
    changes.delete(ANYONE);
    const leftOut = [...changes.keys(), ...exceptUserIds];
    if (common) emitToChat(tx, chat, event, { ...heading, ...common }, leftOut);
    for (const userId of exceptUserIds) changes.delete(userId);
    emitToEach(
      tx,
      event,
      [...changes].map(([userId, change]) => [userId, { ...heading, ...change }]),
    );
  }
}

/** A job, since a popular post is in many chats, and a deleted account's are gone only at the commit. */
export const refreshMessages = defineJob<string[]>('refresh-messages', (context, ids) =>
  transact(context, (tx) => announceMessages(tx, isOneOf(ids))),
);

/** The messages that quote, or hold a card of, any of these posts, venues or parties. */
export function showingAnyOf(idArray: SQL): SQL | undefined {
  return or(
    sql`${messages.quotedPostId} = any(${idArray})`,
    sql`${messages.cardId} = any(${idArray})`,
  );
}

async function refreshLater(tx: Context, where: SQL | undefined): Promise<void> {
  const found = await tx.db
    .select({ id: messages.id })
    .from(messages)
    .where(where)
    .orderBy(messages.conversationId);
  const ids = found.map(({ id }) => id);
  await refreshMessages.enqueueMany(tx, batchesOf(ids, MESSAGES_PER_JOB));
}

/** For posts, venues or parties that changed, vanished or came back. */
export function refreshCardsOf(tx: Context, ids: readonly string[]): Promise<void> {
  return refreshLater(tx, showingAnyOf(sql`${sql.param(ids)}`));
}

export function postIdArray(whichPosts: SQL | undefined): SQL {
  return sql`array(select ${posts.id} from ${posts} where ${whichPosts})`;
}

export function refreshCardsOfPosts(tx: Context, whichPosts: SQL | undefined): Promise<void> {
  return refreshLater(tx, showingAnyOf(postIdArray(whichPosts)));
}

export function refreshUnnamedQuotesIn(tx: Context, conversationId: string): Promise<void> {
  const quotesUnnamed = sql`${messages.quotedPostId} is not null and (select not ${posts.named}
    from ${posts} where ${posts.id} = ${messages.quotedPostId})`;
  return announceMessages(tx, and(eq(messages.conversationId, conversationId), quotesUnnamed));
}

/** Takes a reported post or party out of its reporter's chats. Nobody else is told who that was. */
export function hideSubjectFrom(tx: Context, id: string, reporterId: string): Promise<void> {
  const where = and(showingAnyOf(sql`array[${id}::uuid]`), inChatsOf(reporterId));
  return announceMessages(tx, where, { onlyUserId: reporterId });
}
