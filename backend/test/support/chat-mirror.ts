import type { LiveEvents } from '@nightlife/contract/events';
import {
  applyMessagesChange,
  applyNewMessage,
  applyUpdate,
} from '@nightlife/contract/rules/chat-state';
import type { Conversation, Message, MessagesChange } from '@nightlife/contract/schemas/chat';
import type { LiveChange } from '../../../frontend/src/services/chat/chat-engine';
import { changeMessages, receiveMessages } from '../../../frontend/src/services/chat/history';
import { withPerson } from '../../../frontend/src/services/chat/people-in-chat';
import { receiveOwnReaction, receiveTallies } from '../../../frontend/src/services/chat/reactions';

/** What one event does to a device's copy of a chat: to its messages, and to its row. */
interface ChatEffect {
  history?: LiveChange;
  row?(chat: Conversation, viewerId: string): Conversation;
}

const added = (message: Message): ChatEffect => ({
  history: (history, belongs) => receiveMessages(history, [message], belongs),
  row: (chat, viewerId) => applyNewMessage(chat, message, viewerId),
});

const changed = (change: MessagesChange): ChatEffect => ({
  history: (history, belongs) => receiveMessages(history, change.messages, belongs),
  row: (chat, viewerId) => applyMessagesChange(chat, change, viewerId),
});

const EFFECTS: { [Name in keyof LiveEvents]?: (payload: LiveEvents[Name]) => ChatEffect } = {
  'message.new': added,
  announcement: added,
  'message.status': changed,
  'messages.changed': changed,
  'reactions.changed': ({ messages }) => ({
    history: (history) => receiveTallies(history, messages),
  }),
  'reaction.mine': (message) => ({ history: (history) => receiveOwnReaction(history, message) }),
  'conversation.updated': (update) => ({ row: (chat) => applyUpdate(chat, update) }),
  'chat.person'(person) {
    const rename = (message: Message) => withPerson(message, person);
    return {
      history: (history) => changeMessages(history, rename),
      row: (chat) => ({
        ...chat,
        lastMessage: chat.lastMessage && rename(chat.lastMessage),
        pinned: chat.pinned && rename(chat.pinned),
      }),
    };
  },
};

/** The app's own rules for one chat, without its cache, so that many devices fit one process. */
export function effectOn(chatId: string, name: string, payload: any): ChatEffect {
  const isElsewhere = payload.conversationId && payload.conversationId !== chatId;
  return (!isElsewhere && EFFECTS[name as keyof LiveEvents]?.(payload)) || {};
}

/** A member is not told of a change that leaves a message as it was for them, such as a hidden quote's. */
export const withoutNumbers = (messages: Message[]) =>
  messages.map(({ changeSeq, ...message }) => message);
