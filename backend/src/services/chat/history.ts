import type { Message, MessagePage } from '@nightlife/contract/schemas/chat';
import { asc, desc, eq, gt, lt, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { messages } from '../../db/schema/chat';
import { decodeCursor, toPage } from '../plumbing/cursor';
import type { Actor } from '../visibility/actor';
import { viewerPlaceholder } from '../visibility/policy';
import { messageVisibleTo } from '../visibility/message-visibility';
import { messageQuery } from './read-messages';
import { requireSeat } from './seat';

const HISTORY_PAGE_SIZE = 50;
const CHANGES_PAGE_SIZE = 100;

const seqCursor = z.tuple([z.int32()]);
const inConversation = eq(messages.conversationId, sql.placeholder('conversationId'));
const isVisible = messageVisibleTo(viewerPlaceholder);

const selectHistory = messageQuery({
  where: [inConversation, lt(messages.seq, sql.placeholder('before')), isVisible],
  orderBy: desc(messages.seq),
  limit: HISTORY_PAGE_SIZE + 1,
});

export async function listMessages(
  context: Context,
  { id: viewerId }: Actor,
  conversationId: string,
  query: { cursor?: string; before?: number },
): Promise<MessagePage> {
  const { headSeq } = (await requireSeat(context, viewerId, conversationId)).conversation;
  const before = decodeCursor(query.cursor, seqCursor)?.[0] ?? query.before ?? headSeq + 1;
  const found = await selectHistory(context, { viewerId, conversationId, before });
  return { ...toPage(found, HISTORY_PAGE_SIZE, ({ seq }) => [seq]), headSeq };
}

const selectChanges = messageQuery({
  where: [
    inConversation,
    gt(messages.changeSeq, sql.placeholder('after')),
    // What the viewer cannot see is mentioned only if their device might hold an earlier state.
    or(gt(messages.changeSeq, messages.seq), isVisible),
  ],
  orderBy: asc(messages.changeSeq),
  limit: CHANGES_PAGE_SIZE + 1,
});

export async function listChanges(
  context: Context,
  { id: viewerId }: Actor,
  conversationId: string,
  query: { cursor?: string; after: number },
): Promise<MessagePage> {
  // Read first, so that every change up to it has committed before the page is read.
  const { headSeq } = (await requireSeat(context, viewerId, conversationId)).conversation;
  const after = decodeCursor(query.cursor, seqCursor)?.[0] ?? query.after;
  const found = await selectChanges(context, { viewerId, conversationId, after });
  return { ...toPage(found, CHANGES_PAGE_SIZE, ({ changeSeq }) => [changeSeq]), headSeq };
}

const selectPinned = messageQuery({
  where: [inConversation, sql`${messages.isAnnouncement}`, isVisible],
  orderBy: desc(messages.seq),
  limit: 1,
});

export async function findPinned(
  context: Context,
  viewerId: string,
  conversationId: string,
): Promise<Message | null> {
  const [pinned] = await selectPinned(context, { viewerId, conversationId });
  return pinned ?? null;
}
