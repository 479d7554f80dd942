import type { Conversation, Message } from '@nightlife/contract/schemas/chat';
import type { Shape } from '../storage/stored-shape';
import type { ChatHistory } from './history';

/* Release 1.1.0 saved chats with fewer fields. These stand in for them until the next fetch. */

export const SAVED_CHAT_VERSION = 2;

export const CONVERSATION_SHAPE: Shape = {
  id: 'string',
  lastActivityAt: 'string',
  unreadSeqs: ['number'],
  forMeSeqs: ['number'],
};

export const HISTORY_SHAPE: Shape = {
  messages: [{ id: 'string', seq: 'number', createdAt: 'string', reactions: Array.isArray }],
  floorSeq: 'number',
  headSeq: 'number',
  removedAt: {},
};

/** A chat in which nothing has happened and nothing is restricted. */
export const BLANK_CHAT: Omit<Conversation, 'id' | 'kind' | 'lastActivityAt'> = {
  party: null,
  peer: null,
  headSeq: 0,
  lastMessage: null,
  pinned: null,
  joinedAt: null,
  lastReadSeq: 0,
  unreadCount: 0,
  unreadSeqs: [],
  forMeSeqs: [],
  muted: false,
  memberCount: 0,
  myRole: null,
  silenced: false,
  slowModeSeconds: 0,
  announcementsOnly: false,
  isRequest: false,
  textsLeft: null,
  readOnly: null,
  canSendPhotos: true,
};

const NOT_SOON = '9999-01-01T00:00:00.000Z';

function upgradeMessage(old: Message): Message {
  const replyTo = old.replyTo && { ...old.replyTo, seq: old.seq };
  return { ...old, replyTo, card: null, forMe: false, reactions: [] };
}

export function upgradeHistory(old: ChatHistory): ChatHistory {
  return { ...old, messages: old.messages.map(upgradeMessage) };
}

export function upgradeConversation(old: Conversation): Conversation {
  const { party, lastMessage, pinned, unreadCount } = old;
  const firstUnread = (lastMessage?.seq ?? 0) - unreadCount + 1;
  return {
    ...BLANK_CHAT,
    ...old,
    party: party && { ...party, venueId: '', isCancelled: false, closesAt: NOT_SOON },
    lastMessage: lastMessage && upgradeMessage(lastMessage),
    pinned: pinned ? upgradeMessage(pinned) : null,
    joinedAt: old.lastActivityAt,
    unreadSeqs: Array.from({ length: unreadCount }, (_, index) => firstUnread + index),
  };
}
