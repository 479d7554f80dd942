import { CHAT_OPEN_AFTER_END_MS, TEXTS_BEFORE_REPLY } from '@nightlife/contract/limits';
import type { ChatLossReason } from '@nightlife/contract/rules/chat';
import type { Conversation, Message } from '@nightlife/contract/schemas/chat';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { conversations, memberships, messages } from '../../db/schema/chat';
import { parties, partyHosts } from '../../db/schema/parties';
import { users } from '../../db/schema/users';
import { notFound, type ApiError } from '../../errors';
import { awaitsAcceptance } from '../visibility/message-requests';
import { senderVisibleTo } from '../visibility/message-visibility';
import { viewerPlaceholder, type UserRef } from '../visibility/policy';
import { readMessage } from './read-messages';

export type ConversationRow = typeof conversations.$inferSelect;

export const chatPartyColumns = {
  id: parties.id,
  title: parties.title,
  flyerKey: parties.flyerKey,
  venueId: parties.venueId,
  status: parties.status,
  endsAt: parties.endsAt,
};
type ChatPartyRow = Pick<typeof parties.$inferSelect, keyof typeof chatPartyColumns>;

export function toChatParty(row: ChatPartyRow | null): Conversation['party'] {
  if (!row) return null;
  const { status, endsAt, ...party } = row;
  const closesAt = new Date(endsAt.getTime() + CHAT_OPEN_AFTER_END_MS).toISOString();
  return { ...party, isCancelled: status === 'cancelled', closesAt };
}

/** A person's place in a conversation. Every way into a chat starts by finding it. */
export interface Seat extends Pick<Conversation, 'party' | 'myRole' | 'silenced' | 'textsLeft'> {
  conversation: ConversationRow;
  userId: string;
  /** The other person of a direct chat, unless they have deleted their account. */
  peerId: string | null;
  hasSpoken: boolean;
  /** Reports have hidden this person, pending review. */
  isUnderReview: boolean;
}

export function membershipOf(conversationId: string, userId: string): SQL | undefined {
  return and(eq(memberships.conversationId, conversationId), eq(memberships.userId, userId));
}

export const peerIdOfMember = sql<string | null>`(case
  when ${conversations.firstUserId} = ${memberships.userId} then ${conversations.secondUserId}
  else ${conversations.firstUserId} end)`;

/** For a query that joins that member's `memberships` and `conversations`. */
export function holdsSeat(memberId: UserRef): SQL {
  return sql`${memberships.active} and ${senderVisibleTo(memberId, peerIdOfMember)}`;
}

export const viewerHasSeat = and(
  eq(memberships.userId, viewerPlaceholder),
  holdsSeat(viewerPlaceholder),
);

/** Joins `partyHosts` to the memberships that belong to a host of the conversation's party. */
export const memberIsHost = and(
  eq(partyHosts.partyId, conversations.partyId),
  eq(partyHosts.userId, memberships.userId),
  isNotNull(partyHosts.acceptedAt),
);

export const seatColumns = {
  conversation: conversations,
  party: chatPartyColumns,
  myRole: partyHosts.role,
  silenced: memberships.silenced,
  // Deleted messages count, or deleting them would buy a stranger more.
  textsLeft: sql<number | null>`case when ${awaitsAcceptance(memberships.userId, peerIdOfMember)}
    then (select greatest(0, ${sql.raw(String(TEXTS_BEFORE_REPLY))} - count(*)) from ${messages}
      where ${messages.senderId} = ${memberships.userId}
        and ${messages.conversationId} = ${conversations.id}) end`,
};

type SeatQuery = (context: Context, values: Record<string, unknown>) => Promise<Seat[]>;

/** With `locks`, only `conversation` is sure to be from after the wait for the lock. */
export function seatQuery(where: SQL | undefined, { locks = false } = {}): SeatQuery {
  const statement = prepared((db) => {
    const select = db
      .select({
        ...seatColumns,
        userId: memberships.userId,
        peerId: peerIdOfMember,
        hasSpoken: memberships.hasSpoken,
        isUnderReview: sql<boolean>`(select ${users.hiddenAt} is not null from ${users}
          where ${users.id} = ${memberships.userId})`,
      })
      .from(memberships)
      .innerJoin(conversations, eq(conversations.id, memberships.conversationId))
      .leftJoin(parties, eq(parties.id, conversations.partyId))
      .leftJoin(partyHosts, memberIsHost)
      .where(where);
    if (!locks) return select;
    return select.orderBy(conversations.id).for('no key update', { of: conversations });
  });
  return async (context, values) => {
    const rows = await statement(context.db).execute(values);
    return rows.map((row) => ({ ...row, party: toChatParty(row.party) }));
  };
}

const selectSeat = seatQuery(
  and(eq(memberships.conversationId, sql.placeholder('conversationId')), viewerHasSeat),
);

export async function findSeat(
  context: Context,
  viewerId: string,
  conversationId: string,
): Promise<Seat | undefined> {
  return (await selectSeat(context, { viewerId, conversationId }))[0];
}

export function lossReasonOf({ partyId }: Pick<ConversationRow, 'partyId'>): ChatLossReason {
  return partyId ? 'not_going' : 'direct_chat_ended';
}

/** Only someone who was in the chat learns what kind it is. */
export async function noSeat(
  context: Context,
  viewerId: string,
  conversationId: string,
): Promise<ApiError> {
  const [former] = await context.db
    .select({ partyId: conversations.partyId })
    .from(memberships)
    .innerJoin(conversations, eq(conversations.id, memberships.conversationId))
    .where(membershipOf(conversationId, viewerId));
  const message = former?.partyId === null ? 'This chat has ended.' : 'You are not in this chat.';
  return notFound(message, former && lossReasonOf(former));
}

export async function requireSeat(
  context: Context,
  viewerId: string,
  conversationId: string,
): Promise<Seat> {
  const seat = await findSeat(context, viewerId, conversationId);
  if (!seat) throw await noSeat(context, viewerId, conversationId);
  return seat;
}

export function noSuchMessage(): ApiError {
  return notFound('This message is no longer there.');
}

/** A message, standing or removed, of a chat that the viewer is in. */
export async function findSeatedMessage(
  context: Context,
  viewerId: string,
  messageId: string,
): Promise<{ message: Message; seat: Seat } | undefined> {
  const message = await readMessage(context, viewerId, messageId);
  const seat = message && (await findSeat(context, viewerId, message.conversationId));
  return seat && { message, seat };
}
