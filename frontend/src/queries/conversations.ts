import type { ChatLossReason } from '@nightlife/contract/rules/chat';
import type { ChatSettingsInput, Conversation } from '@nightlife/contract/schemas/chat';
import type { List } from '@nightlife/contract/schemas/common';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { hasStatus, isGone } from '../services/api/api-error';
import { request } from '../services/api/request';
import {
  CONVERSATION_SHAPE,
  SAVED_CHAT_VERSION,
  upgradeConversation,
} from '../services/chat/saved-chats';
import { editDraft } from '../store/slices/chat';
import { useConnection } from '../store/slices/connection';
import {
  acceptConversation,
  chatKeys,
  findListedChat,
  patchConversation,
  removeConversation,
  type ChatOrLost,
} from './chat-cache';
import {
  dropHistoriesExcept,
  dropHistory,
  openingSelection,
  prefetchHistory,
} from './chat-history';
import { useWithWishes, wireChatMembership } from './chat-membership';
import { byCursor, changeItems, itemsOf, type Pages } from './paging';
import { queryClient, refreshQueries } from './query-client';
import { describeSavedQuery, pagesShape } from './saved-queries';

const PREPARED_CHATS = 4;

type ChatPages = { pages: List<Conversation>[] };

const listOptions = infiniteQueryOptions({
  ...byCursor,
  queryKey: chatKeys.list,
  async queryFn({ pageParam: cursor }) {
    const page = await request('GET /conversations', { query: { cursor } });
    if (!cursor) {
      dropHistoriesExcept(page.items.map(({ id }) => id));
      // A chat opens from its row, which is now the newer copy.
      queryClient.removeQueries({ queryKey: chatKeys.details, type: 'inactive' });
    }
    return page;
  },
  // Events keep it current, and catching up fetches it again.
  staleTime: Infinity,
  meta: { persist: 'always' },
});

function byActivity(list: ChatPages): Conversation[] {
  // A chat that an event moved to the first page may come again with a later one.
  return [...new Map(itemsOf(list).map((chat) => [chat.id, chat])).values()]
    .filter(({ joinedAt, lastMessage }) => joinedAt ?? lastMessage)
    .sort((a, b) => Date.parse(b.lastActivityAt) - Date.parse(a.lastActivityAt));
}

/** Gives the function that turns the cached pages into the chats as they are shown. */
function useShownChats(): (list: ChatPages) => Conversation[] {
  const withWishes = useWithWishes();
  return useCallback((list) => byActivity(list).map(withWishes), [withWishes]);
}

/** By latest activity: the viewer's chats, or strangers' requests. */
export function useConversations(ofRequests = false): UseInfiniteQueryResult<Conversation[]> {
  const shownChats = useShownChats();
  return useInfiniteQuery({
    ...listOptions,
    select: (list) => shownChats(list).filter(({ isRequest }) => isRequest === ofRequests),
  });
}

function useChatsFact<Fact>(select: (chats: Conversation[]) => Fact): Fact | undefined {
  const shownChats = useShownChats();
  return useInfiniteQuery({ ...listOptions, select: (list) => select(shownChats(list)) }).data;
}

/** A muted chat counts in its own row alone, and a request counts once however much it holds. */
function weightOf({ muted, isRequest, unreadCount }: Conversation): number {
  if (muted) return 0;
  return isRequest ? Math.min(unreadCount, 1) : unreadCount;
}

/** The tab's badge. */
export function useUnreadTotal(): number {
  return useChatsFact((chats) => chats.reduce((sum, chat) => sum + weightOf(chat), 0)) ?? 0;
}

export function useChatRequestCount(): number {
  return useChatsFact((chats) => chats.filter(({ isRequest }) => isRequest).length) ?? 0;
}

export function useDirectChatId(peerId: string): string | null {
  return useChatsFact((chats) => chats.find(({ peer }) => peer?.id === peerId)?.id) ?? null;
}

/**
 * Fetches the list again if a chat beyond its loaded pages has stirred, and then what the top chats
 * open on, so that a tap waits for nothing. What is current already costs no request.
 */
export async function prepareTopChats(): Promise<void> {
  await queryClient.prefetchInfiniteQuery(listOptions);
  const list = queryClient.getQueryData(listOptions.queryKey);
  const chats = list ? byActivity(list).filter((chat) => chat.lastMessage && !chat.isRequest) : [];
  await Promise.all(
    chats.slice(0, PREPARED_CHATS).map((chat) => prefetchHistory(chat.id, openingSelection(chat))),
  );
}

async function fetchConversation(id: string): Promise<ChatOrLost> {
  try {
    return await request('GET /conversations/:id', { params: { id } });
  } catch (error) {
    if (!isGone(error)) throw error;
    dropHistory(id);
    const wasDirect = hasStatus(error, 404) && error.code === 'direct_chat_ended';
    return { lost: wasDirect ? 'direct_chat_ended' : 'not_going' };
  }
}

function isListCurrent(): boolean {
  const isLive = useConnection.getState().status === 'live';
  return isLive && !queryClient.getQueryState(chatKeys.list)?.isInvalidated;
}

/** A listed chat opens at once from its row, offline too. */
export function useConversation(id: string): UseQueryResult<ChatOrLost> {
  const withWishes = useWithWishes();
  return useQuery({
    queryKey: chatKeys.detail(id),
    queryFn: () => fetchConversation(id),
    initialData: () => findListedChat((chat) => chat.id === id),
    staleTime: () => (isListCurrent() ? Infinity : 0),
    select: useCallback(
      (chat: ChatOrLost) => ('lost' in chat ? chat : withWishes(chat)),
      [withWishes],
    ),
  });
}

export function refreshConversation(id: string): Promise<void> {
  return refreshQueries({
    queryKey: chatKeys.all,
    predicate: ({ queryKey }) => queryKey.includes('list') || queryKey.includes(id),
  });
}

/** Call once the viewer has gained access. The chat then opens offline too. */
export async function joinConversation(id: string): Promise<void> {
  const held = queryClient.getQueryData<ChatOrLost>(chatKeys.detail(id));
  // An earlier refusal must not show while the chat loads.
  if (held && 'lost' in held) void queryClient.resetQueries({ queryKey: chatKeys.detail(id) });
  await Promise.all([refreshConversation(id), prefetchHistory(id)]);
}

/** Removes all that the device holds of a chat. */
export function forgetConversation(id: string, reason: ChatLossReason): void {
  removeConversation(id, reason);
  void queryClient.resetQueries({ queryKey: chatKeys.members(id) });
  dropHistory(id);
  editDraft(id, { replyTo: null });
}

/** Call once the viewer has given up access. */
export function leaveConversation(id: string): void {
  forgetConversation(id, 'not_going');
  // Access may have come back since, as after Not going and Going in quick succession.
  void refreshConversation(id);
}

export async function openDirectChat(
  body: { userId: string } | { postId: string },
): Promise<Conversation> {
  const chat = await request('POST /conversations', { body });
  acceptConversation(chat);
  return chat;
}

export async function saveChatSettings(id: string, body: ChatSettingsInput): Promise<void> {
  const { slowModeSeconds, announcementsOnly } = await request('PUT /conversations/:id/settings', {
    params: { id },
    body,
  });
  patchConversation(id, (chat) => ({ ...chat, slowModeSeconds, announcementsOnly }));
}

export function wireConversations(): void {
  wireChatMembership();
  describeSavedQuery(chatKeys.list, {
    version: SAVED_CHAT_VERSION,
    upgrade: (old: Pages<Conversation>) =>
      changeItems(old, (rows) => rows.map(upgradeConversation)),
    shape: pagesShape(CONVERSATION_SHAPE),
  });
  describeSavedQuery(chatKeys.details, {
    version: SAVED_CHAT_VERSION,
    upgrade: upgradeConversation,
    shape: CONVERSATION_SHAPE,
  });
}
