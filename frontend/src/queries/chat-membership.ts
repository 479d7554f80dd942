import { MINUTE_MS } from '@nightlife/contract/limits';
import { applyUpdate } from '@nightlife/contract/rules/chat-state';
import type { Conversation, MembershipInput } from '@nightlife/contract/schemas/chat';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { isGone } from '../services/api/api-error';
import { request } from '../services/api/request';
import { defineOutboxKind } from '../services/outbox/outbox';
import { showError } from '../store/slices/overlays';
import { acceptConversation, patchConversation } from './chat-cache';

/** Bounds what is lost if the app is killed, and keeps a full chat's marks cheap for the server. */
const MARK_EVERY_MS = 5 * MINUTE_MS;

type Wish = MembershipInput & { id: string };

// Devices store these under the name of their first use.
const membershipOutbox = defineOutboxKind<Wish, Conversation>('mute', {
  shape: { id: 'string' },
  send: ({ payload: { id, ...body } }) =>
    request('PUT /conversations/:id/membership', { params: { id }, body }),
  onSent(chat, { payload }) {
    const { id: conversationId, muted, lastReadSeq } = chat;
    if (payload.accepted) return acceptConversation(chat);
    patchConversation(chat.id, (row) => applyUpdate(row, { conversationId, muted, lastReadSeq }));
  },
  onRefused(error) {
    // A chat that has been left needs none of these.
    if (!isGone(error)) showError(error);
  },
});

function wish(name: string, payload: Wish): Promise<void> {
  return membershipOutbox.enqueue({ id: `${name}:${payload.id}`, lane: 'mutes', payload });
}

export function setMuted(id: string, muted: boolean): Promise<void> {
  return wish('mute', { id, muted });
}

export function acceptRequest(id: string): Promise<void> {
  return wish('accept', { id, accepted: true });
}

export function markRead(id: string, lastReadSeq: number): void {
  wish('read', { id, lastReadSeq }).catch(() => 'after sign-out there is nothing to mark');
}

function withWish(chat: Conversation, { id, accepted, ...fields }: Wish): Conversation {
  if (id !== chat.id) return chat;
  return accepted
    ? { ...chat, isRequest: false }
    : applyUpdate(chat, { conversationId: id, ...fields });
}

/** Gives the function that lays the viewer's unsent mute, read mark and acceptance over a chat. */
export function useWithWishes(): (chat: Conversation) => Conversation {
  const wishes = membershipOutbox.useItems();
  return useCallback(
    (chat) => wishes.reduce((shown, { payload }) => withWish(shown, payload), chat),
    [wishes],
  );
}

/** Marks a chat read up to `seenSeq` when `isReading` ends, and rarely before. */
export function useReadMark(chat: Conversation, seenSeq: number, isReading: boolean): void {
  const mark = useEffectEvent(() => {
    if (seenSeq > chat.lastReadSeq) markRead(chat.id, seenSeq);
  });
  useEffect(() => {
    if (!isReading) return;
    const timer = setInterval(() => mark(), MARK_EVERY_MS);
    return () => {
      clearInterval(timer);
      mark();
    };
  }, [isReading]);
}

export const wireChatMembership = membershipOutbox.register;
