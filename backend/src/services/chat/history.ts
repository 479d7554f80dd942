import type { ChangesQuery, MessagePage, MessagesQuery } from '@nightlife/contract/schemas/chat';
import { and, asc, eq, gt, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { messages } from '../../db/schema/chat';
import { toTermQuery } from '../../db/schema/word-search';
import { decodeCursor, encodeCursor, toPage } from '../plumbing/cursor';
import type { Actor } from '../visibility/actor';
import { messageShownTo } from '../visibility/message-visibility';
import { viewerPlaceholder } from '../visibility/policy';
import { HISTORY_PAGE_SIZE, searchPages, viewPages } from './message-views';
import { messageQuery } from './read-messages';
import { requireSeat } from './seat';

const CHANGES_PAGE_SIZE = 100;

const seqCursor = z.tuple([z.int32().nonnegative()]);
const inConversation = eq(messages.conversationId, sql.placeholder('conversationId'));
const isShown = messageShownTo(viewerPlaceholder);

const selectFollowing = messageQuery({
  where: [inConversation, gt(messages.seq, sql.placeholder('after')), isShown],
  orderBy: asc(messages.seq),
  limit: HISTORY_PAGE_SIZE + 1,
});

/** A page that has `earlierCount` messages up to a place, and is filled with those that follow. */
async function pageAt(
  context: Context,
  reader: { viewerId: string; conversationId: string },
  place: number,
  earlierCount: number,
): Promise<Omit<MessagePage, 'headSeq'>> {
  const earlier = await viewPages.all(context, { ...reader, before: place + 1 });
  const later = await selectFollowing(context, { ...reader, after: place });
  const laterCount = HISTORY_PAGE_SIZE - earlierCount;
  const items = [...later.slice(0, laterCount).reverse(), ...earlier.slice(0, earlierCount)];
  const nextOlder = earlier[earlierCount];
  return {
    items,
    nextCursor: nextOlder ? encodeCursor([nextOlder.seq + 1]) : null,
    hasNewer: later.length > laterCount,
  };
}

export async function listMessages(
  context: Context,
  { id: viewerId }: Actor,
  conversationId: string,
  { q, only, after, around, ...query }: MessagesQuery,
): Promise<MessagePage> {
  const { headSeq } = (await requireSeat(context, viewerId, conversationId)).conversation;
  const reader = { viewerId, conversationId };
  const cursor = decodeCursor(query.cursor, seqCursor)?.[0];
  const place = after ?? around;
  if (place !== undefined && cursor === undefined) {
    const earlierCount = around === undefined ? 0 : HISTORY_PAGE_SIZE / 2;
    return { ...(await pageAt(context, reader, Math.min(place, headSeq), earlierCount)), headSeq };
  }

  const before = Math.min(cursor ?? query.before ?? Infinity, headSeq + 1);
  const select = (q ? searchPages : viewPages)[only ?? 'all'];
  const found = await select(context, { ...reader, before, terms: q && toTermQuery(q) });
  return { ...toPage(found, HISTORY_PAGE_SIZE, ({ seq }) => [seq]), headSeq };
}

const selectChanges = messageQuery({
  where: [
    inConversation,
    gt(messages.changeSeq, sql.placeholder('after')),
    // What the viewer cannot see is mentioned only if their device might hold an earlier state.
    or(gt(messages.changeSeq, messages.seq), isShown),
  ],
  orderBy: asc(messages.changeSeq),
  limit: CHANGES_PAGE_SIZE + 1,
});

const selectStored = prepared((db) =>
  db
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.id, sql.placeholder('id')), inConversation)),
);

export async function listChanges(
  context: Context,
  { id: viewerId }: Actor,
  conversationId: string,
  { newestId: id, ...query }: ChangesQuery,
): Promise<MessagePage> {
  // Read first, so that every change up to it has committed before the page is read.
  const { headSeq } = (await requireSeat(context, viewerId, conversationId)).conversation;
  const after = decodeCursor(query.cursor, seqCursor)?.[0] ?? query.after;
  // Numbers never fall and messages keep their rows, unless the database is put back in time.
  const wasRestored =
    after > headSeq ||
    (id && (await selectStored(context.db).execute({ id, conversationId })).length === 0);
  if (wasRestored) return { items: [], nextCursor: null, headSeq, startOver: true };

  const found = await selectChanges(context, { viewerId, conversationId, after });
  return { ...toPage(found, CHANGES_PAGE_SIZE, ({ changeSeq }) => [changeSeq]), headSeq };
}
