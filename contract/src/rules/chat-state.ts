import type { MessageStatus } from '../enums';
import { MAX_UNREAD_COUNT } from '../limits';

/*
 * What each event does to a device's copy of a conversation. Applying an event twice, or after a
 * fetch that already holds it, changes nothing.
 */

/** More than are counted, so that the count stays right when some of them are removed. */
export const UNREAD_SEQS_KEPT = MAX_UNREAD_COUNT + 50;

/** What these rules read of the schemas' message and conversation. */
interface Message {
  seq: number;
  status: MessageStatus;
  sender: { id: string } | null;
  isNotice: boolean;
  isAnnouncement: boolean;
  forMe: boolean;
  createdAt: string;
}

interface Heading {
  headSeq: number;
  lastMessage: Message | null;
  pinned: Message | null;
}

interface ChatState extends Heading {
  joinedAt: string | null;
  lastActivityAt: string;
  lastReadSeq: number;
  unreadCount: number;
  unreadSeqs: number[];
  forMeSeqs: number[];
}

function withSeq(seqs: number[], seq: number, isListed: boolean): number[] {
  if (seqs.includes(seq) === isListed) return seqs;
  if (!isListed) return seqs.filter((other) => other !== seq);
  return [...seqs, seq].sort((a, b) => a - b).slice(-UNREAD_SEQS_KEPT);
}

function withUnread<Chat extends ChatState>(
  chat: Chat,
  unreadSeqs: number[],
  forMeSeqs: number[],
): Chat {
  const unreadCount = Math.min(unreadSeqs.length, MAX_UNREAD_COUNT);
  return { ...chat, unreadSeqs, forMeSeqs, unreadCount };
}

function countMessage<Chat extends ChatState>(
  chat: Chat,
  message: Message,
  viewerId: string,
): Chat {
  const { seq, status, sender, isNotice, forMe } = message;
  const isFromAnother = isNotice || (sender !== null && sender.id !== viewerId);
  const isUnread = status === 'sent' && isFromAnother && seq > chat.lastReadSeq;
  return withUnread(
    chat,
    withSeq(chat.unreadSeqs, seq, isUnread),
    withSeq(chat.forMeSeqs, seq, isUnread && forMe),
  );
}

function later(a: Message | null, b: Message | null): Message | null {
  return (a?.seq ?? 0) > (b?.seq ?? 0) ? a : b;
}

function withLatest<Chat extends ChatState>(
  chat: Chat,
  lastMessage: Message | null,
  pinned: Message | null,
): Chat {
  const lastActivityAt = lastMessage?.createdAt ?? chat.joinedAt ?? chat.lastActivityAt;
  return { ...chat, lastMessage, pinned, lastActivityAt };
}

/** For `message.new`, `announcement` and the reply to sending. */
export function applyNewMessage<Chat extends ChatState>(
  chat: Chat,
  message: Message,
  viewerId: string,
): Chat {
  if (message.seq <= chat.headSeq || message.status !== 'sent') return chat;
  return withLatest(
    countMessage(chat, message, viewerId),
    later(message, chat.lastMessage),
    message.isAnnouncement ? later(message, chat.pinned) : chat.pinned,
  );
}

/** For `message.status` and `messages.changed`. */
export function applyMessagesChange<Chat extends ChatState>(
  chat: Chat,
  change: Heading & { messages: Message[] },
  viewerId: string,
): Chat {
  if (change.headSeq <= chat.headSeq) return chat;
  const unlessOvertaken = (known: Message | null, told: Message | null): Message | null =>
    known && known.seq > change.headSeq ? known : told;
  return withLatest(
    change.messages.reduce((counted, message) => countMessage(counted, message, viewerId), chat),
    unlessOvertaken(chat.lastMessage, change.lastMessage),
    unlessOvertaken(chat.pinned, change.pinned),
  );
}

/** For `conversation.updated`, and for a read mark that has not been sent yet. */
export function applyUpdate<Chat extends ChatState>(
  chat: Chat,
  {
    conversationId,
    lastReadSeq: readTo = 0,
    ...fields
  }: NoInfer<Partial<Chat>> & { conversationId: string; lastReadSeq?: number },
): Chat {
  const lastReadSeq = Math.max(chat.lastReadSeq, readTo);
  const unread = (seqs: number[]): number[] => seqs.filter((seq) => seq > lastReadSeq);
  const updated = { ...chat, ...fields, lastReadSeq };
  if (lastReadSeq === chat.lastReadSeq) return updated;
  return withUnread(updated, unread(chat.unreadSeqs), unread(chat.forMeSeqs));
}
