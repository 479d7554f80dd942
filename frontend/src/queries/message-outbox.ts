import type { Message } from '@nightlife/contract/schemas/chat';
import { ApiError } from '../services/api/api-error';
import { request } from '../services/api/request';
import type { MessageDraft, QueuedMessage } from '../services/chat/timeline';
import { onLiveEvent } from '../services/connection/live-events';
import { defineOutboxKind, discardItem } from '../services/outbox/outbox';
import { useSession } from '../store/slices/session';
import { addMessage, refreshConversation } from './conversations';

export const chatLane = (conversationId: string): string => `chat:${conversationId}`;

const messageOutbox = defineOutboxKind<MessageDraft, Message>('message', {
  async send({ id: clientId, photoKey, payload }) {
    const { conversationId, body, isAnnouncement, replyTo, quotedPost } = payload;
    try {
      return await request('POST /conversations/:id/messages', {
        params: { id: conversationId },
        body: {
          clientId,
          body,
          photoKey,
          isAnnouncement,
          replyToId: replyTo?.id,
          quotedPostId: quotedPost?.id,
        },
      });
    } catch (error) {
      // A refusal can be the first news that the chat has closed.
      if (error instanceof ApiError && !error.isTemporary) void refreshConversation(conversationId);
      throw error;
    }
  },
  onSent: addMessage,
});

/** Settles once the message is safe on the device. */
export function queueMessage(payload: MessageDraft, photoUri?: string): Promise<void> {
  return messageOutbox.enqueue({ lane: chatLane(payload.conversationId), payload, photoUri });
}

/** Oldest first. */
export function useQueuedMessages(conversationId: string): QueuedMessage[] {
  return messageOutbox.useItems(chatLane(conversationId));
}

function settleIfOwn({ sender, clientId }: Message): Promise<void> | undefined {
  if (clientId && sender?.id === useSession.getState().userId) return discardItem(clientId);
}

export function wireMessageOutbox(): void {
  messageOutbox.register();
  onLiveEvent('message.new', settleIfOwn);
  onLiveEvent('announcement', settleIfOwn);
}
