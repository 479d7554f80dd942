import { MAX_UNREAD_COUNT } from '@nightlife/contract/limits';
import type { Conversation, ConversationDetail } from '@nightlife/contract/schemas/chat';
import type { List } from '@nightlife/contract/schemas/common';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import { firstRows } from '../../db/first-rows';
import { prepared } from '../../db/prepared';
import { conversations, memberships, messages } from '../../db/schema/chat';
import { parties } from '../../db/schema/parties';
import { users } from '../../db/schema/users';
import { notFound } from '../../errors';
import { decodeCursor, timeAndIdCursor, toPage } from '../plumbing/cursor';
import { emitToUsers } from '../live/events';
import type { Actor } from '../visibility/actor';
import { personColumns } from '../people/person-columns';
import { transact } from '../plumbing/transact';
import { viewerPlaceholder } from '../visibility/policy';
import { findPinned } from './history';
import { membershipOf } from './membership';
import { messageVisibleTo } from '../visibility/message-visibility';
import { messageQuery } from './read-messages';
import { NO_SEAT, peerIdOfViewer, requireSeat, viewerHasSeat } from './seat';
import { writeAccessOf } from './write-access';

const PAGE_SIZE = 50;

const shownInThisChat = and(
  eq(messages.conversationId, conversations.id),
  messageVisibleTo(viewerPlaceholder),
);

const latest = new QueryBuilder({ casing: 'snake_case' })
  .select({ id: messages.id, createdAt: messages.createdAt })
  .from(messages)
  .where(shownInThisChat)
  .orderBy(desc(messages.seq))
  .limit(1)
  .as('latest');

const activityAt = sql<Date | null>`coalesce(${latest.createdAt}, ${memberships.joinedAt})`;

const unreadCount = sql<number>`(select count(*) from (
  select from ${messages}
  where ${shownInThisChat} and ${messages.seq} > ${memberships.lastReadSeq}
    and (${messages.isNotice} or ${messages.senderId} <> ${viewerPlaceholder})
  order by ${messages.seq} desc limit ${firstRows(MAX_UNREAD_COUNT)}) as unread)`;

const selectByIds = messageQuery({
  where: [sql`${messages.id} = any(${sql.placeholder('ids')})`],
  limit: PAGE_SIZE + 1,
});

type ConversationQuery = (
  context: Context,
  values: { viewerId: string } & Record<string, unknown>,
) => Promise<Conversation[]>;

/** Two statements, however many chats they return. */
function conversationQuery(where: SQL): ConversationQuery {
  const statement = prepared((db) =>
    db
      .select({
        id: conversations.id,
        party: { id: parties.id, title: parties.title, flyerKey: parties.flyerKey },
        peer: personColumns,
        lastReadSeq: memberships.lastReadSeq,
        muted: memberships.muted,
        unreadCount,
        latestId: latest.id,
        activityAt: sql`${activityAt}`.mapWith(messages.createdAt) as SQL<Date | null>,
      })
      .from(memberships)
      .innerJoin(conversations, eq(conversations.id, memberships.conversationId))
      .leftJoin(parties, eq(parties.id, conversations.partyId))
      .leftJoin(users, eq(users.id, peerIdOfViewer))
      .leftJoinLateral(latest, sql`true`)
      .where(and(viewerHasSeat, where))
      .orderBy(desc(activityAt), desc(conversations.id))
      .limit(PAGE_SIZE + 1),
  );
  return async (context, values) => {
    const rows = await statement(context.db).execute(values);
    const ids = rows.flatMap(({ latestId }) => latestId ?? []);
    const lastMessages = await selectByIds(context, { viewerId: values.viewerId, ids });
    return rows.map(({ latestId, activityAt, ...row }) => ({
      ...row,
      kind: row.party ? 'party' : 'direct',
      lastMessage: lastMessages.find(({ id }) => id === latestId) ?? null,
      lastActivityAt: (activityAt ?? context.clock.now()).toISOString(),
    }));
  };
}

const selectPage = conversationQuery(
  sql`(${activityAt}, ${conversations.id})
    < (coalesce(${sql.placeholder('at')}::timestamptz, 'infinity'), ${sql.placeholder('id')})`,
);
const selectOne = conversationQuery(eq(memberships.conversationId, sql.placeholder('id')));

export async function listConversations(
  context: Context,
  viewer: Actor,
  cursor: string | undefined,
): Promise<List<Conversation>> {
  const [at = null, id = null] = decodeCursor(cursor, timeAndIdCursor) ?? [];
  const found = await selectPage(context, { viewerId: viewer.id, at, id });
  return toPage(found, PAGE_SIZE, (chat) => [chat.lastActivityAt, chat.id]);
}

async function requireSummary(
  context: Context,
  viewerId: string,
  id: string,
): Promise<Conversation> {
  const [summary] = await selectOne(context, { viewerId, id });
  if (!summary) throw notFound(NO_SEAT);
  return summary;
}

export async function getConversation(
  context: Context,
  viewer: Actor,
  id: string,
): Promise<ConversationDetail> {
  const seat = await requireSeat(context, viewer.id, id);
  return {
    ...(await requireSummary(context, viewer.id, id)),
    ...(await writeAccessOf(context, viewer.id, seat)),
    memberCount: seat.conversation.memberCount,
    myRole: seat.role,
    pinned: seat.party && (await findPinned(context, viewer.id, id)),
  };
}

/** The read mark only moves forward, so a device that reports late undoes nothing. */
export async function updateMembership(
  context: Context,
  viewer: Actor,
  id: string,
  { muted, lastReadSeq = 0 }: { muted?: boolean; lastReadSeq?: number },
): Promise<Conversation> {
  await transact(context, async (tx) => {
    const { conversation } = await requireSeat(tx, viewer.id, id);
    const readTo = Math.min(lastReadSeq, conversation.headSeq);
    await tx.db
      .update(memberships)
      .set({ muted, lastReadSeq: sql`greatest(${memberships.lastReadSeq}, ${readTo})` })
      .where(membershipOf(id, viewer.id));
    emitToUsers(tx, [viewer.id], 'conversation.changed', { conversationId: conversation.id });
  });
  return requireSummary(context, viewer.id, id);
}
