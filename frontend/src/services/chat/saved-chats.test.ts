import { readOnlyReason } from '@nightlife/contract/rules/chat';
import { applyUpdate } from '@nightlife/contract/rules/chat-state';
import { aMessage, CHAT_ID } from '../../../test/chat-fixtures';
import { hasShape } from '../storage/stored-shape';
import {
  CONVERSATION_SHAPE,
  HISTORY_SHAPE,
  upgradeConversation,
  upgradeHistory,
} from './saved-chats';

const { card, forMe, reactions, ...oldMessage } = aMessage(5);

it('opens a history that release 1.1.0 saved', () => {
  const history = upgradeHistory({
    messages: [oldMessage as never],
    floorSeq: 0,
    headSeq: 5,
    removedAt: {},
  });

  expect(hasShape(history, HISTORY_SHAPE)).toBe(true);
  expect(history.messages).toEqual([aMessage(5)]);
});

it('opens a row that release 1.1.0 saved, as a chat that can be read and written in', () => {
  const chat = upgradeConversation({
    id: CHAT_ID,
    kind: 'party',
    party: { id: 'party', title: 'Basement Heat', flyerKey: null },
    peer: null,
    lastMessage: oldMessage,
    lastActivityAt: oldMessage.createdAt,
    lastReadSeq: 3,
    unreadCount: 2,
    muted: false,
  } as never);

  expect(hasShape(chat, CONVERSATION_SHAPE)).toBe(true);
  expect(readOnlyReason(chat, Date.now())).toBeNull();
  expect(applyUpdate(chat, { conversationId: CHAT_ID, lastReadSeq: 4 }).unreadCount).toBe(1);
});
