import {
  applyMessagesChange,
  applyNewMessage,
  applyUpdate,
} from '@nightlife/contract/rules/chat-state';
import type { Message, MessagesChange } from '@nightlife/contract/schemas/chat';
import type { Person } from '@nightlife/contract/schemas/person';
import { changeMessages, receiveMessages } from '../services/chat/history';
import { withoutPerson, withPerson } from '../services/chat/people-in-chat';
import { onLiveEvent } from '../services/connection/live-events';
import {
  acceptConversation,
  chatKeys,
  findListedChat,
  patchConversation,
  viewerId,
} from './chat-cache';
import { catchUpHistories, changeHistories, rereadHistories } from './chat-history';
import { wireChatMembers } from './chat-members';
import { forgetConversation, refreshConversation } from './conversations';
import { wireReactions } from './message-reactions';
import { queryClient, refreshQueries } from './query-client';

export function addMessage(message: Message): void {
  const { conversationId: id } = message;
  changeHistories(id, (history, belongs) => receiveMessages(history, [message], belongs));
  patchConversation(id, (chat) => applyNewMessage(chat, message, viewerId()));
  if (!findListedChat((chat) => chat.id === id)) {
    void queryClient.invalidateQueries({ queryKey: chatKeys.list, refetchType: 'none' });
  }
}

function applyChange(change: MessagesChange): Promise<unknown> | undefined {
  const { conversationId: id, messages, isPartial } = change;
  changeHistories(id, (history, belongs) => receiveMessages(history, messages, belongs));
  patchConversation(id, (chat) => applyMessagesChange(chat, change, viewerId()));
  if (isPartial) return Promise.all([catchUpHistories(id), refreshConversation(id)]);
}

function applyPerson(person: Person): void {
  const rename = (message: Message): Message => withPerson(message, person);
  changeHistories(null, (history) => changeMessages(history, rename));
  patchConversation(null, (chat) => ({
    ...chat,
    peer: chat.peer?.id === person.id ? person : chat.peer,
    lastMessage: chat.lastMessage && rename(chat.lastMessage),
    pinned: chat.pinned && rename(chat.pinned),
  }));
}

/** A block began or ended. Saved chats lose that person's words at once, and keep the rest. */
function applyBlock({ userId }: { userId: string }): Promise<unknown> {
  changeHistories(null, (history) => withoutPerson(history, userId));
  return Promise.all([rereadHistories(), refreshQueries({ queryKey: chatKeys.all })]);
}

export function wireChatEvents(): void {
  wireChatMembers();
  wireReactions();
  onLiveEvent('message.new', addMessage);
  onLiveEvent('announcement', addMessage);
  onLiveEvent('message.status', applyChange);
  onLiveEvent('messages.changed', applyChange);
  onLiveEvent('chat.person', applyPerson);
  onLiveEvent('conversation.changed', ({ conversation }) => acceptConversation(conversation));
  onLiveEvent('conversation.updated', (update) =>
    patchConversation(update.conversationId, (chat) => applyUpdate(chat, update)),
  );
  onLiveEvent('conversation.lost', ({ conversationId, reason }) =>
    forgetConversation(conversationId, reason),
  );
  onLiveEvent('person.changed', applyBlock);
  onLiveEvent('radar.changed', () => rereadHistories('friends'));
}
