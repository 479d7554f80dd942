import type { Reaction } from '@nightlife/contract/rules/chat';
import type { Message } from '@nightlife/contract/schemas/chat';
import { useMemo } from 'react';
import { hasStatus } from '../services/api/api-error';
import { request } from '../services/api/request';
import {
  ownReaction,
  receiveOwnReaction,
  receiveTallies,
  withOwnReaction,
} from '../services/chat/reactions';
import { onLiveEvent } from '../services/connection/live-events';
import { defineOutboxKind } from '../services/outbox/outbox';
import { showError } from '../store/slices/overlays';
import { changeHistories } from './chat-history';

interface WantedReaction {
  messageId: string;
  emoji: Reaction | null;
}

function acceptOwnReaction(message: Message): void {
  changeHistories(message.conversationId, (history) => receiveOwnReaction(history, message));
}

const reactionOutbox = defineOutboxKind<WantedReaction, Message>('reaction', {
  shape: { messageId: 'string', emoji: 'string?' },
  send: ({ payload: { messageId: id, emoji } }) =>
    emoji
      ? request('PUT /messages/:id/reaction', { params: { id }, body: { emoji } })
      : request('DELETE /messages/:id/reaction', { params: { id } }),
  onSent: acceptOwnReaction,
  onRefused(error) {
    // A message that has gone takes its reactions along.
    if (!hasStatus(error, 404)) showError(error);
  },
});

const itemId = (messageId: string): string => `reaction:${messageId}`;

/** `message` is as shown. Choosing the reaction that is already the viewer's takes it back. */
export function toggleReaction(message: Message, chosen: Reaction): Promise<void> {
  const emoji = ownReaction(message) === chosen ? null : chosen;
  const payload = { messageId: message.id, emoji };
  return reactionOutbox.enqueue({ id: itemId(message.id), lane: 'reactions', payload });
}

/** The message with the viewer's unsent reaction laid over it. */
export function useWithReaction(message: Message): Message {
  const wanted = reactionOutbox.useItem(itemId(message.id))?.payload;
  return useMemo(
    () => (wanted ? withOwnReaction(message, wanted.emoji) : message),
    [message, wanted],
  );
}

export function wireReactions(): void {
  reactionOutbox.register();
  onLiveEvent('reaction.mine', acceptOwnReaction);
  onLiveEvent('reactions.changed', ({ conversationId, messages }) =>
    changeHistories(conversationId, (history) => receiveTallies(history, messages)),
  );
}
