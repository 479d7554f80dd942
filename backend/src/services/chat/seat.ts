import type { HostRole } from '@nightlife/contract/enums';
import type { Message } from '@nightlife/contract/schemas/chat';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { conversations, memberships } from '../../db/schema/chat';
import { parties, partyHosts } from '../../db/schema/parties';
import { notFound } from '../../errors';
import { viewerPlaceholder } from '../visibility/policy';
import { senderVisibleTo } from '../visibility/message-visibility';
import { readMessage } from './read-messages';

export type ConversationRow = typeof conversations.$inferSelect;

/** A person's place in a conversation. Every way into a chat starts by finding it. */
export interface Seat {
  conversation: ConversationRow;
  party: Pick<typeof parties.$inferSelect, 'id' | 'status' | 'endsAt'> | null;
  /** The other person of a direct chat, unless they have deleted their account. */
  peerId: string | null;
  role: HostRole | null;
  silenced: boolean;
}

export const peerIdOfViewer = sql<string | null>`(case
  when ${conversations.firstUserId} = ${viewerPlaceholder} then ${conversations.secondUserId}
  else ${conversations.firstUserId} end)`;

/** For a query that joins `memberships` and `conversations`. */
export const viewerHasSeat = and(
  eq(memberships.userId, viewerPlaceholder),
  sql`${memberships.active}`,
  senderVisibleTo(viewerPlaceholder, peerIdOfViewer),
);

/** Joins `partyHosts` to the memberships that belong to a host of the conversation's party. */
export const memberIsHost = and(
  eq(partyHosts.partyId, conversations.partyId),
  eq(partyHosts.userId, memberships.userId),
  isNotNull(partyHosts.acceptedAt),
);

const selectSeat = prepared((db) =>
  db
    .select({
      conversation: conversations,
      party: { id: parties.id, status: parties.status, endsAt: parties.endsAt },
      peerId: peerIdOfViewer,
      role: partyHosts.role,
      silenced: memberships.silenced,
    })
    .from(memberships)
    .innerJoin(conversations, eq(conversations.id, memberships.conversationId))
    .leftJoin(parties, eq(parties.id, conversations.partyId))
    .leftJoin(partyHosts, memberIsHost)
    .where(and(eq(memberships.conversationId, sql.placeholder('conversationId')), viewerHasSeat)),
);

async function findSeat(
  context: Context,
  viewerId: string,
  conversationId: string,
): Promise<Seat | undefined> {
  const [seat] = await selectSeat(context.db).execute({ viewerId, conversationId });
  return seat;
}

export const NO_SEAT = 'You are not in this chat.';

export async function requireSeat(
  context: Context,
  viewerId: string,
  conversationId: string,
): Promise<Seat> {
  const seat = await findSeat(context, viewerId, conversationId);
  if (!seat) throw notFound(NO_SEAT);
  return seat;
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
