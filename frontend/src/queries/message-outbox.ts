import type { Conversation, Message } from '@nightlife/contract/schemas/chat';
import type { Person } from '@nightlife/contract/schemas/person';
import { t } from 'i18next';
import { useMemo } from 'react';
import { ApiError } from '../services/api/api-error';
import { request } from '../services/api/request';
import type { MessageDraft, QueuedMessage } from '../services/chat/timeline';
import { unopenedChat } from '../services/chat/unopened-chat';
import { onLiveEvent } from '../services/connection/live-events';
import { defineOutboxKind, settleItem } from '../services/outbox/outbox';
import { draftOf, useChatOnScreen, type ChatOpening } from '../store/slices/chat';
import { openPath } from '../store/slices/links';
import { showToast } from '../store/slices/overlays';
import { findListedChat, viewerId } from './chat-cache';
import { addMessage, wireChatEvents } from './chat-events';
import { openDirectChat, refreshConversation } from './conversations';

export const chatLane = (conversationId: string): string => `chat:${conversationId}`;

async function chatIdFor({ conversationId, opens }: MessageDraft): Promise<string> {
  if (!opens) return conversationId;
  const { peer, postId } = opens;
  const listed = findListedChat((chat) => chat.peer?.id === peer.id);
  return (listed ?? (await openDirectChat(postId ? { postId } : { userId: peer.id }))).id;
}

/** The chat shows the reason under the message. Anywhere else, nothing would tell of it. */
function tellOfRefusal(conversationId: string, { message: reason }: ApiError): void {
  if (useChatOnScreen.getState().conversationId === conversationId) return;
  showToast({
    message: t('chat.list.failed', { text: reason }),
    tone: 'error',
    action: { label: t('chat.show'), onPress: () => openPath(`/chats/${conversationId}`) },
  });
}

const messageOutbox = defineOutboxKind<MessageDraft, Message>('message', {
  shape: { conversationId: 'string', body: 'string?' },
  async send({ id: clientId, photoKey, payload }) {
    const { body, isAnnouncement, replyTo, quotedPost, card } = payload;
    try {
      return await request('POST /conversations/:id/messages', {
        params: { id: await chatIdFor(payload) },
        body: {
          clientId,
          body,
          photoKey,
          isAnnouncement,
          replyToId: replyTo?.id,
          quotedPostId: quotedPost?.id,
          card: card && { kind: card.kind, id: card.id },
        },
      });
    } catch (error) {
      if (error instanceof ApiError && !error.isTemporary) {
        // A refusal can be the first news that the chat has closed.
        void refreshConversation(payload.conversationId);
        const isDiscarded = !messageOutbox.items().some(({ id }) => id === clientId);
        if (!isDiscarded) tellOfRefusal(payload.conversationId, error);
      }
      throw error;
    }
  },
  onSent: addMessage,
  withdraw: ({ id: clientId }) =>
    request('DELETE /messages/by-client-id/:clientId', { params: { clientId } }),
});

/** Settles once the message is safe on the device. */
export function queueMessage(payload: MessageDraft, photoUri?: string): Promise<void> {
  const { conversationId } = payload;
  // A direct chat's lane is its person's, so that messages keep their order as the chat opens.
  const peer = findListedChat(({ id }) => id === conversationId)?.peer;
  return messageOutbox.enqueue({ lane: chatLane(peer?.id ?? conversationId), payload, photoUri });
}

/** Works offline, and with a friend who has no chat yet. */
export function sendCardToFriend(
  friend: Person,
  { kind, id, title }: NonNullable<MessageDraft['card']>,
): Promise<void> {
  const chat = findListedChat(({ peer }) => peer?.id === friend.id);
  return queueMessage({
    conversationId: chat?.id ?? friend.id,
    opens: chat ? undefined : { peer: friend },
    card: { kind, id, title },
    senderRole: null,
    isAnnouncement: false,
    body: null,
    replyTo: null,
    quotedPost: null,
  });
}

/** Whom a message is being written to under this id, if their chat is not open yet. */
export function openingOf(id: string): ChatOpening | undefined {
  const queued = messageOutbox.items().find(({ payload }) => payload.conversationId === id);
  return draftOf(id).opens ?? queued?.payload.opens;
}

/** The chats that the queued messages will open. */
export function useUnopenedChats(): Conversation[] {
  const chats = messageOutbox
    .useItems()
    .flatMap(({ payload: { opens }, queuedAt }) => (opens ? unopenedChat(opens, queuedAt) : []));
  return [...new Map(chats.map((chat) => [chat.id, chat])).values()];
}

/** One chat's, oldest first. `peerId` adds those written before the chat was open. */
export function useQueuedMessages(conversationId: string, peerId?: string): QueuedMessage[] {
  const items = messageOutbox.useItems();
  return useMemo(
    () => items.filter(({ payload }) => [conversationId, peerId].includes(payload.conversationId)),
    [items, conversationId, peerId],
  );
}

function settleIfOwn({ sender, clientId }: Message): Promise<void> | undefined {
  if (clientId && sender?.id === viewerId()) return settleItem(clientId);
}

export function wireMessageOutbox(): void {
  // A message must be in its chat before it leaves the queue, or its bubble would blink.
  wireChatEvents();
  messageOutbox.register();
  onLiveEvent('message.new', settleIfOwn);
  onLiveEvent('announcement', settleIfOwn);
}
