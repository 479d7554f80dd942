import { inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { conversations, memberships, messages } from '../../db/schema/chat';
import { groupBy } from '../plumbing/group-by';
import type { ConversationRow } from './seat';

/** A chat is locked before any of its messages is changed. */
export function lockChatsHolding(tx: Context, where: SQL | undefined): Promise<{ id: string }[]> {
  const holding = tx.db.select({ id: messages.conversationId }).from(messages).where(where);
  return tx.db
    .select({ id: conversations.id })
    .from(conversations)
    .where(inArray(conversations.id, holding))
    .orderBy(conversations.id)
    .for('no key update');
}

/**
 * Gives the matching messages, and the replies that quote them, new change numbers. Any device that
 * catches up then reads them again. A conversation's oldest match takes its new head number.
 */
export async function renumberMessages(
  tx: Context,
  where: SQL | undefined,
): Promise<{ chat: ConversationRow; newestFirst: string[] }[]> {
  // A statement of its own, so that the next one sees every reply that committed before the lock.
  const locked = await lockChatsHolding(tx, where);
  if (locked.length === 0) return [];

  const { rows } = await tx.db.execute<{ id: string; chatId: string; seq: number }>(sql`
    with matching as (select id, conversation_id, seq from ${messages} where ${where}),
    changed as (
      select id, conversation_id,
        row_number() over (partition by conversation_id order by seq) - 1 as behind_head
      from (
        select * from matching
        union select id, conversation_id, seq from ${messages}
        where reply_to_id = any(array(select id from matching))
      ) as with_replies),
    heads as (
      update ${conversations} set head_seq = head_seq + counted.total
      from (select conversation_id, count(*) as total from changed group by 1) as counted
      where id = counted.conversation_id
      returning id, head_seq)
    update ${messages} set change_seq = heads.head_seq - changed.behind_head
    from changed join heads on heads.id = changed.conversation_id
    where ${messages.id} = changed.id
    returning changed.id, changed.conversation_id as "chatId", seq`);
  const byChat = groupBy(
    rows.sort((a, b) => b.seq - a.seq),
    ({ chatId }) => chatId,
  );
  const chats = await tx.db
    .select()
    .from(conversations)
    .where(inArray(conversations.id, [...byChat.keys()]));
  return chats.map((chat) => ({ chat, newestFirst: byChat.get(chat.id)!.map(({ id }) => id) }));
}

/** The messages of every chat that a person is in, or was. */
export function inChatsOf(userId: string): SQL {
  return sql`${messages.conversationId} in (select ${memberships.conversationId}
    from ${memberships} where ${memberships.userId} = ${userId})`;
}

export function isOneOf(messageIds: string[]): SQL {
  return sql`${messages.id} = any(${sql.param(messageIds)})`;
}
