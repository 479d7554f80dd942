import { MINUTE_MS } from '@nightlife/contract/limits';
import type { MessageView } from '@nightlife/contract/rules/chat';
import { searchMatcher, searchTerms } from '@nightlife/contract/rules/search';
import type { Conversation, Message } from '@nightlife/contract/schemas/chat';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type Query,
  type QueryKey,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { request } from '../services/api/request';
import { ChatEngine, type LiveChange } from '../services/chat/chat-engine';
import { keepNewest, reaches, type ChatHistory, type MessageTest } from '../services/chat/history';
import { HISTORY_SHAPE, SAVED_CHAT_VERSION, upgradeHistory } from '../services/chat/saved-chats';
import { queryClient, refreshQueries } from './query-client';
import { savedFriend } from './radar';
import { describeSavedQuery } from './saved-queries';

/** A view, a search, or the stretch around a place. With none of them, the newest messages. */
export interface Selection {
  only?: MessageView;
  q?: string;
  around?: number;
}

const HISTORIES = ['chat-history'];
/** How much of a chat stays on the device while it is not on screen. */
const STORED_MESSAGES = 60;
const UNREAD_IN_NEWEST_PAGE = 40;
const SELECTION_KEPT_MS = 2 * MINUTE_MS;
/** A socket can die unnoticed, so a copy that has been quiet for longer is checked as it opens. */
const TRUSTED_MS = 10_000;

const engines = new WeakMap<Query, ChatEngine>();

const IN_VIEW: Record<MessageView, MessageTest> = {
  announcements: ({ isAnnouncement }) => isAnnouncement,
  hosts: ({ senderRole, isNotice }) => senderRole !== null || isNotice,
  friends: ({ sender }) => sender !== null && savedFriend(sender.id) !== undefined,
  me: ({ forMe }) => forMe,
};

export function testOf({ only, q }: Selection): MessageTest {
  if (!only && !q) return () => true;
  const matches = searchMatcher(q ?? '');
  return (message) =>
    (!only || IN_VIEW[only](message)) && (!q || matches(searchTerms(message.body)));
}

function isNewest({ only, q, around }: Selection): boolean {
  return (only ?? q ?? around) === undefined;
}

function keyOf(conversationId: string, selection: Selection): QueryKey {
  return [...HISTORIES, conversationId, ...(isNewest(selection) ? [] : [selection])];
}

function selectionOf({ queryKey }: Query): Selection {
  return queryKey[2] ?? {};
}

/** The copy of a chat that is not open. */
function isResting(query: Query): boolean {
  return isNewest(selectionOf(query)) && query.getObserversCount() === 0;
}

const asStored = (history: ChatHistory): ChatHistory => keepNewest(history, STORED_MESSAGES);

/** An engine writes to its own query alone, so a late reply cannot bring back a dropped chat. */
function createEngine(query: Query): ChatEngine {
  const params = { id: String(query.queryKey[1]) };
  const selection = selectionOf(query);
  const { only, q, around } = selection;
  return new ChatEngine(
    {
      fetchMessages: ({ before, after }) =>
        request('GET /conversations/:id/messages', {
          params,
          query: { only, q, before, after, around: (before ?? after) ? undefined : around },
        }),
      fetchChanges: (since) => request('GET /conversations/:id/changes', { params, query: since }),
      belongs: testOf(selection),
    },
    {
      read: () => query.state.data as ChatHistory | undefined,
      write(history) {
        const data = isResting(query) ? asStored(history) : history;
        // Unlike `setData`, this leaves a copy that has missed events marked as stale.
        query.setState({ data, dataUpdatedAt: Date.now() });
      },
    },
  );
}

function engineOf(query: Query): ChatEngine {
  const engine = engines.get(query) ?? createEngine(query);
  engines.set(query, engine);
  return engine;
}

function engineAt(queryKey: QueryKey): ChatEngine {
  return engineOf(queryClient.getQueryCache().build(queryClient, { queryKey }));
}

function historyOptions(id: string, selection: Selection): UseQueryOptions<ChatHistory> {
  const queryKey = keyOf(id, selection);
  const options = { queryKey, queryFn: () => engineAt(queryKey).sync() };
  if (!isNewest(selection)) {
    return {
      ...options,
      gcTime: SELECTION_KEPT_MS,
      staleTime: Infinity,
      meta: { persist: 'never' },
    };
  }
  const shorten = (history: unknown): unknown => asStored(history as ChatHistory);
  return { ...options, staleTime: TRUSTED_MS, meta: { shorten } };
}

/** A chat's messages, live. The stored copy of the newest shows at once, offline too. */
export function useChatHistory(
  conversationId: string,
  selection: Selection = {},
): UseQueryResult<ChatHistory> {
  return useQuery(historyOptions(conversationId, selection));
}

/** The answer to the search before stands in while this one is fetched. */
export function useMessageSearch(conversationId: string, q: string): UseQueryResult<ChatHistory> {
  return useQuery({ ...historyOptions(conversationId, { q }), placeholderData: keepPreviousData });
}

/** Where a chat opens. A first unread message far back is fetched with its neighbours alone. */
export function openingSelection({
  lastReadSeq,
  unreadCount,
}: Pick<Conversation, 'lastReadSeq' | 'unreadCount'>): Selection {
  return unreadCount > UNREAD_IN_NEWEST_PAGE ? { around: lastReadSeq + 1 } : {};
}

/** A stretch of the chat that holds this place: one on the device, or else a new one. */
export async function selectionReaching(conversationId: string, seq: number): Promise<Selection> {
  const held = queryClient
    .getQueryCache()
    .findAll({ queryKey: keyOf(conversationId, {}) })
    .find((query) => {
      const { only, q } = selectionOf(query);
      const history = query.state.data as ChatHistory | undefined;
      return !only && !q && history && reaches(history, seq);
    });
  if (held) return selectionOf(held);
  await queryClient.fetchQuery(historyOptions(conversationId, { around: seq }));
  return { around: seq };
}

/** Makes no request for a copy that events have kept current. */
export function prefetchHistory(conversationId: string, selection: Selection = {}): Promise<void> {
  return queryClient.prefetchQuery({
    ...historyOptions(conversationId, selection),
    staleTime: Infinity,
  });
}

export function useLoadMore(
  direction: 'loadOlder' | 'loadNewer',
  conversationId: string,
  selection: Selection = {},
): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => engineAt(keyOf(conversationId, selection))[direction]() });
}

export function catchUpHistories(conversationId: string): Promise<void> {
  return refreshQueries({ queryKey: keyOf(conversationId, {}) });
}

export async function deleteMessage({ id, conversationId }: Message): Promise<void> {
  await request('DELETE /messages/:id', { params: { id } });
  // Where sockets are blocked, no event tells of it.
  await catchUpHistories(conversationId);
}

/** Applies a change to every copy of one conversation, or with null of all of them. */
export function changeHistories(conversationId: string | null, change: LiveChange): void {
  const queryKey = conversationId ? keyOf(conversationId, {}) : HISTORIES;
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    engineOf(query).apply(change);
  }
}

export function shortenHistory(conversationId: string, selection: Selection, count: number): void {
  engineAt(keyOf(conversationId, selection)).apply((history) => keepNewest(history, count));
}

/** For a change in what the viewer may see: open copies are read again, others as they open. */
export function rereadHistories(only?: MessageView): Promise<void> {
  const filters = {
    queryKey: HISTORIES,
    predicate: (query: Query) => !only || selectionOf(query).only === only,
  };
  for (const query of queryClient.getQueryCache().findAll(filters)) engineOf(query).distrust();
  return refreshQueries(filters);
}

export function dropHistory(conversationId: string): void {
  queryClient.removeQueries({ queryKey: keyOf(conversationId, {}) });
}

/** Access can end while the device is offline, so only chats that are still listed keep a copy. */
export function dropHistoriesExcept(conversationIds: string[]): void {
  queryClient.removeQueries({
    queryKey: HISTORIES,
    type: 'inactive',
    fetchStatus: 'idle',
    predicate: ({ queryKey }) => !conversationIds.some((id) => queryKey.includes(id)),
  });
}

export function wireChatHistory(): void {
  // The engine keeps unchanged messages as they are. Comparing by index would copy them all.
  queryClient.setQueryDefaults(HISTORIES, { structuralSharing: false });
  describeSavedQuery(HISTORIES, {
    version: SAVED_CHAT_VERSION,
    upgrade: upgradeHistory,
    shape: HISTORY_SHAPE,
  });
  queryClient.getQueryCache().subscribe((event) => {
    const engine = engines.get(event.query);
    if (!engine || !isResting(event.query)) return;
    if (event.type === 'observerRemoved') engine.apply(asStored);
    if (event.type === 'updated' && event.action.type === 'invalidate') engine.abandon();
  });
}
