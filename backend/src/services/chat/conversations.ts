import { MAX_UNREAD_COUNT } from '@nightlife/contract/limits';
import { readOnlyReason } from '@nightlife/contract/rules/chat';
import { UNREAD_SEQS_KEPT } from '@nightlife/contract/rules/chat-state';
import type { Conversation } from '@nightlife/contract/schemas/chat';
import type { List } from '@nightlife/contract/schemas/common';
import { and, desc, eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { firstRows } from '../../db/first-rows';
import { idList } from '../../db/id-list';
import { prepared } from '../../db/prepared';
import { addressees, conversations, memberships, messages } from '../../db/schema/chat';
import { parties, partyHosts } from '../../db/schema/parties';
import { users } from '../../db/schema/users';
import { personColumns } from '../people/person-columns';
import { decodeCursor, timeAndIdCursor, toPage } from '../plumbing/cursor';
import type { Actor } from '../visibility/actor';
import { awaitsAcceptance } from '../visibility/message-requests';
import { messageVisibleTo } from '../visibility/message-visibility';
import { viewerPlaceholder } from '../visibility/policy';
import { asSummary, messageQuery, newestMessage } from './read-messages';
import {
  memberIsHost,
  noSeat,
  peerIdOfMember,
  seatColumns,
  toChatParty,
  viewerHasSeat,
} from './seat';

const PAGE_SIZE = 50;

const latest = sql`${newestMessage(conversations.id, viewerPlaceholder, 'any')} as latest`;
const pinned = sql`${newestMessage(conversations.id, viewerPlaceholder, 'announcement')} as pinned`;
const activityAt = sql`coalesce(latest.created_at, ${memberships.joinedAt})`;

/** Newest first. `source` is a FROM and a WHERE that give this chat's `messages`. */
function unreadAmong(source: SQL, seq: Column): SQL<number[]> {
  return sql`array(select ${seq} from ${source}
    and ${seq} > ${memberships.lastReadSeq} and ${messageVisibleTo(viewerPlaceholder)}
    order by ${seq} desc limit ${firstRows(UNREAD_SEQS_KEPT)})`;
}

const fromOthers = sql`${messages} where ${messages.conversationId} = ${conversations.id}
  and (${messages.isNotice} or ${messages.senderId} <> ${viewerPlaceholder})`;

const forViewer = sql`${addressees} join ${messages} on ${messages.id} = ${addressees.messageId}
  where ${addressees.userId} = ${viewerPlaceholder}
    and ${addressees.conversationId} = ${conversations.id}`;

const isRequest = sql<boolean>`(${awaitsAcceptance(peerIdOfMember, viewerPlaceholder)}
  and ${users.id} is not null and ${conversations.headSeq} > 0)`;

const selectByIds = messageQuery({
  where: [sql`${messages.id} = any(${idList('ids')})`],
  limit: 2 * (PAGE_SIZE + 1),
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
        ...seatColumns,
        peer: personColumns,
        joinedAt: memberships.joinedAt,
        lastReadSeq: memberships.lastReadSeq,
        muted: memberships.muted,
        unreadSeqs: unreadAmong(fromOthers, messages.seq),
        forMeSeqs: unreadAmong(forViewer, addressees.seq),
        isRequest,
        latestId: sql<string | null>`latest.id`,
        pinnedId: sql<string | null>`(select pinned.id from ${pinned})`,
        activityAt: sql`${activityAt}`.mapWith(messages.createdAt) as SQL<Date | null>,
      })
      .from(memberships)
      .innerJoin(conversations, eq(conversations.id, memberships.conversationId))
      .leftJoin(parties, eq(parties.id, conversations.partyId))
      .leftJoin(partyHosts, memberIsHost)
      .leftJoin(users, eq(users.id, peerIdOfMember))
      .leftJoinLateral(latest, sql`true`)
      .where(and(viewerHasSeat, where))
      .orderBy(desc(activityAt), desc(conversations.id))
      .limit(PAGE_SIZE + 1),
  );
  return async (context, values) => {
    const rows = await statement(context.db).execute(values);
    const ids = rows.flatMap((row) => [row.latestId, row.pinnedId]).filter((id) => id !== null);
    const shown = ids.length > 0 ? await selectByIds(context, { ...values, ids }) : [];
    const now = context.clock.now();
    return rows.map(({ conversation, latestId, pinnedId, activityAt, ...row }) => {
      const { partyId, firstUserId, secondUserId, ...shared } = conversation;
      const facts = { ...shared, ...row, party: toChatParty(row.party) };
      const readOnly = readOnlyReason(facts, now.getTime());
      return {
        ...facts,
        kind: partyId ? 'party' : 'direct',
        lastMessage: asSummary(shown.find(({ id }) => id === latestId)),
        pinned: asSummary(shown.find(({ id }) => id === pinnedId)),
        joinedAt: row.joinedAt?.toISOString() ?? null,
        lastActivityAt: (activityAt ?? now).toISOString(),
        unreadCount: Math.min(row.unreadSeqs.length, MAX_UNREAD_COUNT),
        unreadSeqs: row.unreadSeqs.reverse(),
        forMeSeqs: row.forMeSeqs.reverse(),
        readOnly,
        canSendPhotos: !readOnly && row.textsLeft === null,
      };
    });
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

export async function findConversation(
  context: Context,
  viewerId: string,
  id: string,
): Promise<Conversation | undefined> {
  const [conversation] = await selectOne(context, { viewerId, id });
  return conversation;
}

export async function getConversation(
  context: Context,
  viewer: Actor,
  id: string,
): Promise<Conversation> {
  const conversation = await findConversation(context, viewer.id, id);
  if (!conversation) throw await noSeat(context, viewer.id, id);
  return conversation;
}
