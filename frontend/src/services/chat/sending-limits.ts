import type { Conversation, Message } from '@nightlife/contract/schemas/chat';
import type { QueuedMessage } from './timeline';

const onTheirWay = (queued: QueuedMessage[]): QueuedMessage[] =>
  queued.filter(({ state }) => state === 'queued');

/** The chat as it will be once the viewer's queued messages have arrived. */
export function withQueued(chat: Conversation, queued: QueuedMessage[]): Conversation {
  const count = onTheirWay(queued).length;
  if (count === 0) return chat;
  const textsLeft = chat.textsLeft && Math.max(chat.textsLeft - count, 0);
  return { ...chat, textsLeft, isRequest: false };
}

/** When slow mode lets the viewer write again, on the server's clock. Hosts never wait. */
export function nextTurnAt(
  { slowModeSeconds, myRole }: Conversation,
  lastOwn: Message | undefined,
  queued: QueuedMessage[],
): number {
  if (slowModeSeconds === 0 || myRole) return 0;
  const sentAt = lastOwn ? Date.parse(lastOwn.createdAt) : 0;
  return Math.max(sentAt, onTheirWay(queued).at(-1)?.queuedAt ?? 0) + slowModeSeconds * 1000;
}
