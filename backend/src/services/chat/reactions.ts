import type { Reaction } from '@nightlife/contract/rules/chat';
import type { Message } from '@nightlife/contract/schemas/chat';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { conversations, messages, reactions } from '../../db/schema/chat';
import { defineBatch } from '../live/batch';
import { emitToUsers } from '../live/events';
import { groupBy } from '../plumbing/group-by';
import { transact } from '../plumbing/transact';
import type { Actor } from '../visibility/actor';
import { emitToChat, pairOf } from './chat-events';
import { sendOwnCopies } from './conversation-events';
import { conversationLock, markSpoken } from './membership';
import { idList, toReactions } from './read-messages';
import { isOneOf, renumberMessages } from './renumber-messages';
import { findSeatedMessage, noSuchMessage } from './seat';
import { checkMayReact } from './write-access';

/** Each batch costs a chat as much as a message does. */
const REACTION_INTERVAL_MS = 1000;

const { placeholder } = sql;
const [messageId, userId] = [placeholder('messageId'), placeholder('userId')];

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

const lockChatOfMessage = conversationLock(sql`${conversations.id} =
  (select ${messages.conversationId} from ${messages} where ${messages.id} = ${messageId})`);

const putReaction = prepared((db) =>
  db
    .insert(reactions)
    .values({ messageId, userId, emoji: placeholder('emoji') })
    .onConflictDoUpdate({
      target: [reactions.messageId, reactions.userId],
      set: { emoji: sql`excluded.emoji` },
    }),
);

const dropReaction = prepared((db) =>
  db
    .delete(reactions)
    .where(sql`${reactions.messageId} = ${messageId} and ${reactions.userId} = ${userId}`),
);

/** A reaction takes a change number, so that a device that was offline catches up with it. */
const storeCounts = prepared((db) => {
  const head = db.$with('head').as(
    db
      .update(conversations)
      .set({ headSeq: sql`${placeholder('changeSeq')}` })
      .where(eq(conversations.id, placeholder('conversationId'))),
  );
  return db
    .with(head)
    .update(messages)
    .set({
      reactionCounts: sql`${placeholder('counts')}::jsonb`,
      changeSeq: sql`${placeholder('changeSeq')}`,
    })
    .where(eq(messages.id, messageId));
});

function countsAfter(message: Message, emoji: Reaction | null): Partial<Record<Reaction, number>> {
  const counts: Partial<Record<Reaction, number>> = {};
  for (const reaction of message.reactions) {
    const ofOthers = reaction.count - Number(reaction.mine);
    if (ofOthers > 0) counts[reaction.emoji] = ofOthers;
  }
  if (emoji) counts[emoji] = (counts[emoji] ?? 0) + 1;
  return counts;
}

/** Sets the wanted state, so a repeat changes nothing. Null takes the viewer's reaction back. */
export function setReaction(
  context: Context,
  viewer: Actor,
  id: string,
  emoji: Reaction | null,
): Promise<Message> {
  return transact(context, async (tx) => {
    await lockChatOfMessage(tx, { messageId: id });
    const found = await findSeatedMessage(tx, viewer.id, id);
    if (found?.message.status !== 'sent') throw noSuchMessage();
    const { message, seat } = found;
    if (emoji === (message.reactions.find(({ mine }) => mine)?.emoji ?? null)) return message;
    if (emoji) checkMayReact(tx, seat);

    const { conversationId } = message;
    const counts = countsAfter(message, emoji);
    const changeSeq = seat.conversation.headSeq + 1;
    const values = { messageId: id, userId: viewer.id, emoji, conversationId, changeSeq, counts };
    await (emoji ? putReaction : dropReaction)(tx.db).execute(values);
    await storeCounts(tx.db).execute(values);
    await markSpoken(tx, seat, viewer.id);
    if (!seat.hasSpoken) await sendOwnCopies(tx, conversationId, pairOf(seat.conversation));

    const changed = { ...message, changeSeq, reactions: toReactions(counts, emoji) };
    emitToUsers(tx, [viewer.id], 'reaction.mine', changed);
    reactionCounts.add(tx, id);
    return changed;
  });
}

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
