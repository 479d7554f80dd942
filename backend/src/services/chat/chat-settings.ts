import type {
  ChatSettingsInput,
  Conversation,
  MembershipInput,
} from '@nightlife/contract/schemas/chat';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { conversations, memberships } from '../../db/schema/chat';
import { partyHosts } from '../../db/schema/parties';
import { conflict, forbidden, notFound } from '../../errors';
import { emitToEach } from '../live/events';
import { transact } from '../plumbing/transact';
import type { Actor } from '../visibility/actor';
import { emitToChat, pairOf } from './chat-events';
import { announceSeat, sendOwnCopies } from './conversation-events';
import { getConversation } from './conversations';
import { conversationLock } from './membership';
import { memberIsHost, membershipOf, requireSeat, viewerHasSeat, type Seat } from './seat';

const { placeholder } = sql;
const isThisChat = eq(conversations.id, placeholder('conversationId'));
const lockChat = conversationLock(isThisChat);

/** Under the lock, the copy of the chat that an event carries misses no message. */
async function lockSeat(tx: Context, viewer: Actor, conversationId: string): Promise<Seat> {
  await lockChat(tx, { conversationId });
  return requireSeat(tx, viewer.id, conversationId);
}

async function acceptRequest(tx: Context, viewer: Actor, conversationId: string): Promise<void> {
  const { conversation } = await lockSeat(tx, viewer, conversationId);
  await tx.db
    .update(memberships)
    .set({ hasAccepted: true })
    .where(membershipOf(conversationId, viewer.id));
  await sendOwnCopies(tx, conversationId, pairOf(conversation));
}

/** The read mark only moves forward, so a device that reports late undoes nothing. */
const updateOwn = prepared((db) =>
  db
    .update(memberships)
    .set({
      muted: sql`coalesce(${placeholder('muted')}, ${memberships.muted})`,
      lastReadSeq: sql`greatest(${memberships.lastReadSeq},
        least(${placeholder('lastReadSeq')}, ${conversations.headSeq}))`,
    })
    .from(conversations)
    .where(and(isThisChat, eq(memberships.conversationId, conversations.id), viewerHasSeat))
    .returning({ muted: memberships.muted, lastReadSeq: memberships.lastReadSeq }),
);

/** The viewer's other devices are told. That of `sessionId` has the reply. */
export async function updateMembership(
  context: Context,
  viewer: Actor,
  conversationId: string,
  { muted, lastReadSeq = 0, accepted }: MembershipInput,
  sessionId?: string,
): Promise<Conversation> {
  await transact(context, async (tx) => {
    if (accepted) await acceptRequest(tx, viewer, conversationId);
    const wish = { viewerId: viewer.id, conversationId, muted: muted ?? null, lastReadSeq };
    const [state] = await updateOwn(tx.db).execute(wish);
    if (!state) return;
    emitToEach(tx, 'conversation.updated', [[viewer.id, { conversationId, ...state }]], sessionId);
  });
  return getConversation(context, viewer, conversationId);
}

export function updateChatSettings(
  context: Context,
  viewer: Actor,
  conversationId: string,
  input: ChatSettingsInput,
): Promise<Conversation> {
  return transact(context, async (tx) => {
    const { conversation, myRole } = await lockSeat(tx, viewer, conversationId);
    if (!myRole) throw forbidden("Only a host can change a chat's settings.");
    const settings = {
      slowModeSeconds: input.slowModeSeconds ?? conversation.slowModeSeconds,
      announcementsOnly: input.announcementsOnly ?? conversation.announcementsOnly,
    };
    await tx.db.update(conversations).set(settings).where(eq(conversations.id, conversationId));
    emitToChat(tx, conversation, 'conversation.updated', { conversationId, ...settings });
    return getConversation(tx, viewer, conversationId);
  });
}

/** Works whatever blocks stand between the host and the guest. */
export function setSilenced(
  context: Context,
  viewer: Actor,
  { id: conversationId, userId }: { id: string; userId: string },
  silenced: boolean,
): Promise<void> {
  return transact(context, async (tx) => {
    const seat = await lockSeat(tx, viewer, conversationId);
    if (!seat.myRole) throw forbidden('Only a host can silence a member.');
    const [member] = await tx.db
      .select({ role: partyHosts.role })
      .from(memberships)
      .innerJoin(conversations, eq(conversations.id, memberships.conversationId))
      .leftJoin(partyHosts, memberIsHost)
      .where(membershipOf(conversationId, userId));
    if (!member) throw notFound('This person is not in this chat.');
    if (member.role && silenced) throw conflict('A host cannot be silenced.');
    await tx.db.update(memberships).set({ silenced }).where(membershipOf(conversationId, userId));
    await announceSeat(tx, conversationId, [userId]);
  });
}
