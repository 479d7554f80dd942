import type { Message } from '@nightlife/contract/schemas/chat';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { request } from '../services/api/request';
import { ChatEngine, STORED_MESSAGES } from '../services/chat/chat-engine';
import { keepNewest, type ChatHistory } from '../services/chat/history';
import { onLiveEvent } from '../services/connection/live-events';
import { onAccountClose } from '../services/session/account';
import { queryClient, refreshQueries } from './query-client';

const HISTORIES = ['chat-history'];
const historyKey = (conversationId: string): string[] => [...HISTORIES, conversationId];

const engines = new Map<string, ChatEngine>();

function engineOf(id: string): ChatEngine {
  const params = { id };
  const engine =
    engines.get(id) ??
    new ChatEngine(
      {
        fetchMessages: (before) =>
          request('GET /conversations/:id/messages', { params, query: { before } }),
        fetchChanges: (after) =>
          request('GET /conversations/:id/changes', { params, query: { after } }),
      },
      {
        read: () => queryClient.getQueryData(historyKey(id)),
        write: (history) => queryClient.setQueryData(historyKey(id), history),
      },
    );
  engines.set(id, engine);
  return engine;
}

function historyOptions(conversationId: string): UseQueryOptions<ChatHistory> {
  return {
    queryKey: historyKey(conversationId),
    queryFn: () => engineOf(conversationId).sync(),
    meta: { shorten: (history) => keepNewest(history as ChatHistory, STORED_MESSAGES) },
  };
}

/** For a chat that is about to open, whose messages would otherwise wait for its details. */
export function prefetchHistory(conversationId: string, lastReadSeq: number): void {
  engineOf(conversationId).resumeAt(lastReadSeq);
  void queryClient.prefetchQuery(historyOptions(conversationId));
}

/** A chat's messages, live. The stored copy shows at once, offline too. */
export function useChatHistory(
  conversationId: string,
  lastReadSeq = Infinity,
): UseQueryResult<ChatHistory> {
  const [leftOffAt] = useState(lastReadSeq);
  useEffect(() => {
    engineOf(conversationId).resumeAt(leftOffAt);
    return engineOf(conversationId).open();
  }, [conversationId, leftOffAt]);
  return useQuery(historyOptions(conversationId));
}

export function useLoadOlder(conversationId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => engineOf(conversationId).loadOlder() });
}

export function loadBackTo(conversationId: string, messageId: string): Promise<boolean> {
  return engineOf(conversationId).loadBackTo(messageId);
}

export function refreshHistory(conversationId: string): Promise<void> {
  return refreshQueries({ queryKey: historyKey(conversationId) });
}

export function useDeleteMessage(): UseMutationResult<unknown, Error, Message> {
  return useMutation({
    mutationFn: ({ id }: Message) => request('DELETE /messages/:id', { params: { id } }),
    onSuccess: (_, { conversationId }) => refreshHistory(conversationId),
  });
}

export function addToHistory(message: Message): void {
  engineOf(message.conversationId).receive(message);
  fillGap(message.conversationId);
}

/** A chat that is not open catches up when it next opens. */
function fillGap(conversationId: string): void {
  const engine = engineOf(conversationId);
  if (engine.isOpen && engine.isBehind) {
    engine.fillGap().catch(() => refreshHistory(conversationId));
  }
}

export function dropHistory(conversationId: string): void {
  engineOf(conversationId).forget();
  queryClient.removeQueries({ queryKey: historyKey(conversationId) });
}

/** Access can end while the device is offline, so only chats that are still listed keep a copy. */
export function dropHistoriesExcept(conversationIds: string[]): void {
  queryClient.removeQueries({
    queryKey: HISTORIES,
    type: 'inactive',
    predicate: ({ queryKey }) => !conversationIds.some((id) => queryKey.includes(id)),
  });
}

export function wireChatHistory(): void {
  // The engine keeps unchanged messages as they are. Comparing by index would copy them all.
  queryClient.setQueryDefaults(HISTORIES, { structuralSharing: false });
  onLiveEvent('message.status', (change) => {
    engineOf(change.conversationId).receiveStatus(change);
    fillGap(change.conversationId);
  });
  onLiveEvent('person.changed', () => {
    // A stored copy could show a blocked person's messages before its next fetch.
    dropHistoriesExcept([]);
    engines.forEach((engine) => engine.distrust());
    return refreshQueries({ queryKey: HISTORIES });
  });
  onAccountClose(() => engines.clear());
}
