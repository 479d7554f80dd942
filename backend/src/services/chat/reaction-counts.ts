import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { idList } from '../../db/id-list';
import { prepared } from '../../db/prepared';
import { conversations, messages, reactions } from '../../db/schema/chat';
import { defineBatch } from '../live/batch';
import { groupBy } from '../plumbing/group-by';
import { emitToChat } from './chat-events';
import { isOneOf, renumberMessages } from './renumber-messages';

/** Each batch costs a chat as much as a message does. */
const REACTION_INTERVAL_MS = 1000;

const selectCounts = prepared((db) =>
  db
    .select({
      chat: conversations,
      messageId: messages.id,
      changeSeq: messages.changeSeq,
      counts: messages.reactionCounts,
    })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .where(sql`${messages.id} = any(${idList('ids')}) and ${messages.status} = 'sent'`),
);

export const reactionCounts = defineBatch<string>(
  'reactions',
  REACTION_INTERVAL_MS,
  async (context, ids) => {
    const rows = await selectCounts(context.db).execute({ ids });
    for (const [conversationId, changed] of groupBy(rows, ({ chat }) => chat.id)) {
      emitToChat(context, changed[0]!.chat, 'reactions.changed', {
        conversationId,
        messages: changed.map(({ chat, counts, ...row }) => ({ ...row, counts: counts ?? {} })),
      });
    }
  },
);

/** For an account that is about to be deleted, whose chats are locked already. */
export async function withdrawReactionsOf(tx: Context, reactorId: string): Promise<void> {
  const withdrawn = await tx.db
    .delete(reactions)
    .where(eq(reactions.userId, reactorId))
    .returning({ id: reactions.messageId });
  const ids = withdrawn.map(({ id }) => id);
  if (ids.length === 0) return;
  const recounted = sql`(select jsonb_object_agg(emoji, total) from (
    select emoji, count(*) as total from ${reactions} where message_id = ${messages.id}
    group by emoji) as counted)`;
  await tx.db.update(messages).set({ reactionCounts: recounted }).where(isOneOf(ids));
  await renumberMessages(tx, isOneOf(ids));
  for (const id of ids) reactionCounts.add(tx, id);
}
