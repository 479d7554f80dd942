import { readOnlyReason, type ReadOnlyReason } from '@nightlife/contract/rules/chat';
import type { MessageInput } from '@nightlife/contract/schemas/chat';
import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { messages } from '../../db/schema/chat';
import { users } from '../../db/schema/users';
import { conflict, forbidden, tooOften, type ApiError } from '../../errors';
import type { Seat } from './seat';

function refusalToWrite(reason: ReadOnlyReason): ApiError {
  switch (reason) {
    case 'ended':
      return conflict('This party is over, so its chat is read-only.', reason);
    case 'cancelled':
      return conflict('This party was cancelled, so its chat is read-only.', reason);
    case 'peer_gone':
      return conflict('This person has deleted their account.', reason);
    case 'silenced':
      return forbidden('A host has silenced you in this chat.', reason);
    case 'announcements_only':
      return forbidden('Only the hosts can write here for now.', reason);
    case 'awaiting_reply':
      return forbidden('You can send more once they accept or reply.', reason);
  }
}

function refusalToTakePart(
  context: Context,
  seat: Seat,
  announcementsOnly: boolean,
): ApiError | null {
  if (seat.isUnderReview) {
    return forbidden('You cannot write while your account is under review.', 'account_hidden');
  }
  const peer = seat.peerId ? { id: seat.peerId } : null;
  const now = context.clock.now().getTime();
  const reason = readOnlyReason({ ...seat, peer, announcementsOnly }, now);
  return reason && refusalToWrite(reason);
}

/** Guests can still react where only hosts may write. */
export function refusalToReact(context: Context, seat: Seat): ApiError | null {
  return refusalToTakePart(context, seat, false);
}

/** A chat that was accepted before the setting changed goes on. */
export async function checkTakesStrangers(context: Context, seat: Seat): Promise<void> {
  if (seat.textsLeft === null || !seat.peerId) return;
  const refuses = and(eq(users.id, seat.peerId), eq(users.strangersMayMessage, false));
  if (await context.db.$count(users, refuses)) {
    throw forbidden('This person takes messages from friends only.', 'strangers_off');
  }
}

/** A deleted message counts, or deleting it would end the wait. */
async function checkPace(tx: Context, senderId: string, seat: Seat): Promise<void> {
  const { id, slowModeSeconds } = seat.conversation;
  if (slowModeSeconds === 0 || seat.myRole) return;
  const [last] = await tx.db
    .select({ createdAt: messages.createdAt })
    .from(messages)
    .where(and(eq(messages.senderId, senderId), eq(messages.conversationId, id)))
    .orderBy(desc(messages.seq))
    .limit(1);
  const waitMs = last ? +last.createdAt + slowModeSeconds * 1000 - +tx.clock.now() : 0;
  if (waitMs > 0) throw tooOften('The hosts have slowed this chat down.', waitMs, 'slow_mode');
}

export async function checkMaySend(
  tx: Context,
  senderId: string,
  seat: Seat,
  input: MessageInput,
): Promise<void> {
  if (input.isAnnouncement && !seat.myRole) throw forbidden('Only hosts can post announcements.');
  const refusal = refusalToTakePart(tx, seat, seat.conversation.announcementsOnly);
  if (refusal) throw refusal;
  await checkTakesStrangers(tx, seat);
  if (seat.textsLeft !== null && (input.photoKey || input.card)) {
    throw forbidden('You can send only text until they accept or reply.', 'awaiting_reply');
  }
  await checkPace(tx, senderId, seat);
}
