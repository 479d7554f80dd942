import { TEXTS_BEFORE_REPLY } from '@nightlife/contract/limits';
import type { ConversationDetail } from '@nightlife/contract/schemas/chat';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { messages } from '../../db/schema/chat';
import { conflict, forbidden, type ApiError } from '../../errors';
import { partyStatusNow } from '../listings/party-status';
import { areFriends } from '../people/friends';
import type { Seat } from './seat';

type WriteAccess = Pick<ConversationDetail, 'readOnly' | 'canSendPhotos'>;
type ReadOnlyReason = NonNullable<WriteAccess['readOnly']>;

const OPEN: WriteAccess = { readOnly: null, canSendPhotos: true };
const closed = (readOnly: ReadOnlyReason): WriteAccess => ({ readOnly, canSendPhotos: false });

/** Deleted messages count, or deleting them would buy a stranger more. */
async function countSent(context: Context, seat: Seat, senderId: string): Promise<number> {
  const sent = await context.db
    .select({ seq: messages.seq })
    .from(messages)
    .where(and(eq(messages.conversationId, seat.conversation.id), eq(messages.senderId, senderId)))
    .limit(TEXTS_BEFORE_REPLY);
  return sent.length;
}

export async function writeAccessOf(
  context: Context,
  viewerId: string,
  seat: Seat,
): Promise<WriteAccess> {
  if (seat.party) {
    const status = partyStatusNow(context, seat.party);
    if (status === 'ended' || status === 'cancelled') return closed(status);
    return seat.silenced && !seat.role ? closed('silenced') : OPEN;
  }
  if (!seat.peerId) return closed('peer_gone');
  if (await areFriends(context, viewerId, seat.peerId)) return OPEN;
  if ((await countSent(context, seat, seat.peerId)) > 0) return OPEN;
  const hasTextsLeft = (await countSent(context, seat, viewerId)) < TEXTS_BEFORE_REPLY;
  return hasTextsLeft ? { readOnly: null, canSendPhotos: false } : closed('awaiting_reply');
}

export function refusalToWrite(reason: ReadOnlyReason): ApiError {
  switch (reason) {
    case 'ended':
      return conflict('This party is over, so its chat is read-only.', reason);
    case 'cancelled':
      return conflict('This party was cancelled, so its chat is read-only.', reason);
    case 'peer_gone':
      return conflict('This person has deleted their account.', reason);
    case 'silenced':
      return forbidden('A host has silenced you in this chat.', reason);
    case 'awaiting_reply':
      return forbidden('You can send more once they reply.', reason);
  }
}
