import type { Conversation, ConversationDetail, Message } from '@nightlife/contract/schemas/chat';
import type { List } from '@nightlife/contract/schemas/common';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { isGone } from '../services/api/api-error';
import { request } from '../services/api/request';
import { onLiveEvent } from '../services/connection/live-events';
import { defineOutboxKind } from '../services/outbox/outbox';
import { useChatOnScreen } from '../store/slices/chat';
import { isOffline } from '../store/slices/connection';
import { showError } from '../store/slices/overlays';
import { useSession } from '../store/slices/session';
import { addToHistory, dropHistoriesExcept, dropHistory } from './chat-history';
import { byCursor, changeItems, itemsOf, type Pages } from './paging';
import { patchQueries, queryClient, refreshQueries } from './query-client';

const ALL = ['conversations'];
const LIST = [...ALL, 'list'];
const detailKey = (id: string): string[] => [...ALL, 'one', id];
export const membersKey = (id: string): string[] => [...ALL, 'members', id];

const listOptions = infiniteQueryOptions({
  ...byCursor,
  queryKey: LIST,
  async queryFn({ pageParam: cursor }) {
    const page = await request('GET /conversations', { query: { cursor } });
    if (!cursor) dropHistoriesExcept(page.items.map(({ id }) => id));
    return page;
  },
  meta: { persist: 'always' },
});

const muteOutbox = defineOutboxKind<{ id: string; muted: boolean }, Conversation>('mute', {
  send: ({ payload: { id, muted } }) =>
    request('PUT /conversations/:id/membership', { params: { id }, body: { muted } }),
  onSent: ({ id, muted }) => patchConversation(id, () => ({ muted })),
  onRefused(error) {
    // A chat that has been left needs no muting.
    if (!isGone(error)) showError(error);
  },
});

export function setMuted(id: string, muted: boolean): Promise<void> {
  return muteOutbox.enqueue({ id: `mute:${id}`, lane: 'mutes', payload: { id, muted } });
}

/** Gives the test of whether a chat is muted, in which the viewer's unsent wish counts. */
export function useIsMuted(): (chat: Conversation) => boolean {
  const wishes = muteOutbox.useItems();
  return ({ id, muted }) => wishes.find(({ payload }) => payload.id === id)?.payload.muted ?? muted;
}

function byLatestActivity(data: { pages: List<Conversation>[] }): Conversation[] {
  return itemsOf(data).sort((a, b) => b.lastActivityAt.localeCompare(a.lastActivityAt));
}

export function useConversations(): UseInfiniteQueryResult<Conversation[]> {
  return useInfiniteQuery({ ...listOptions, select: byLatestActivity });
}

/** The tab's badge. A muted chat counts in its own row alone. */
export function useUnreadTotal(): number {
  const isMuted = useIsMuted();
  const { data = 0 } = useInfiniteQuery({
    ...listOptions,
    select: (list) =>
      itemsOf(list).reduce((sum, chat) => sum + (isMuted(chat) ? 0 : chat.unreadCount), 0),
  });
  return data;
}

/** Null for a chat that is not, or is no longer, the viewer's to read. */
export function useConversation(id: string): UseQueryResult<ConversationDetail | null> {
  return useQuery({
    queryKey: detailKey(id),
    async queryFn() {
      try {
        return await request('GET /conversations/:id', { params: { id } });
      } catch (error) {
        if (!isGone(error)) throw error;
        dropHistory(id);
        return null;
      }
    },
  });
}

function patchConversation(
  id: string,
  change: (conversation: Conversation) => Partial<Conversation> | undefined,
): void {
  const patch = <Row extends Conversation>(row: Row): Row => {
    const changes = row.id === id && change(row);
    return changes ? { ...row, ...changes } : row;
  };
  patchQueries<Pages<Conversation>>({ queryKey: LIST }, (list) =>
    changeItems(list, (rows) => rows.map(patch)),
  );
  patchQueries<ConversationDetail | null>(
    { queryKey: detailKey(id) },
    (detail) => detail && patch(detail),
  );
}

export function refreshConversation(id: string): Promise<void> {
  return refreshQueries({
    queryKey: ALL,
    predicate: ({ queryKey }) => queryKey.includes('list') || queryKey.includes(id),
  });
}

/** Call once access is gained: an earlier refusal must not show while the chat loads. */
export function joinConversation(id: string): Promise<void> {
  if (queryClient.getQueryData(detailKey(id)) === null) {
    void queryClient.resetQueries({ queryKey: detailKey(id) });
  }
  return refreshConversation(id);
}

/** Removes all that the device holds of a chat. */
export function leaveConversation(id: string): void {
  queryClient.setQueriesData({ queryKey: detailKey(id) }, null);
  queryClient.setQueryData<Pages<Conversation>>(
    LIST,
    (list) => list && changeItems(list, (rows) => rows.filter((row) => row.id !== id)),
  );
  void queryClient.resetQueries({ queryKey: membersKey(id) });
  dropHistory(id);
  // Access may have come back since, as after Not going and Going in quick succession.
  void refreshConversation(id);
}

export async function openDirectChat(
  body: { userId: string } | { postId: string },
): Promise<ConversationDetail> {
  const chat = await request('POST /conversations', { body });
  queryClient.setQueryData(detailKey(chat.id), chat);
  return chat;
}

/** Marks a chat read as far as this device has seen it. Offline, it stays unread. */
export async function markRead(id: string): Promise<void> {
  const chat = queryClient.getQueryData<ConversationDetail | null>(detailKey(id));
  if (!chat || !hasUnmarkedMessages(chat) || isOffline()) return;
  const read = await request('PUT /conversations/:id/membership', {
    params: { id },
    body: { lastReadSeq: chat.lastMessage?.seq },
  });
  const { lastReadSeq, unreadCount } = read;
  patchConversation(id, (row) =>
    lastReadSeq > row.lastReadSeq ? { lastReadSeq, unreadCount } : undefined,
  );
}

export function hasUnmarkedMessages({ lastMessage, lastReadSeq }: Conversation): boolean {
  return (lastMessage?.seq ?? 0) > lastReadSeq;
}

/** Moves a chat up the list without a request, since a big party's every message comes here. */
export function addMessage(message: Message): void {
  const { conversationId: id, seq, sender } = message;
  addToHistory(message);

  const isMine = sender?.id === useSession.getState().userId;
  const isSeen = isMine || useChatOnScreen.getState().conversationId === id;
  const list = queryClient.getQueryData<Pages<Conversation>>(LIST);
  const listed = list && itemsOf(list).find((row) => row.id === id);
  const cameLate = !isSeen && seq < (listed?.lastMessage?.seq ?? 0);
  // What a stranger may still send depends on the messages so far.
  const detail = queryClient.getQueryData<ConversationDetail | null>(detailKey(id));
  const mayChangeRights = detail?.kind === 'direct' && !detail.canSendPhotos;

  patchConversation(id, (row) =>
    seq > (row.lastMessage?.seq ?? 0)
      ? {
          lastMessage: message,
          lastActivityAt: message.createdAt,
          unreadCount: row.unreadCount + (isSeen ? 0 : 1),
        }
      : undefined,
  );
  if (!listed || cameLate || mayChangeRights || message.isNotice) void refreshConversation(id);
}

function refreshPartyChat({ partyId }: { partyId: string }): Promise<void> {
  return refreshQueries({
    queryKey: [...ALL, 'one'],
    predicate: ({ state }) => (state.data as ConversationDetail | null)?.party?.id === partyId,
  });
}

export function wireConversations(): void {
  muteOutbox.register();
  onLiveEvent('message.new', addMessage);
  onLiveEvent('announcement', addMessage);
  onLiveEvent('message.status', ({ conversationId }) => refreshConversation(conversationId));
  onLiveEvent('conversation.changed', ({ conversationId }) => joinConversation(conversationId));
  onLiveEvent('conversation.lost', ({ conversationId }) => leaveConversation(conversationId));
  onLiveEvent('party.going', refreshPartyChat);
  onLiveEvent('party.changed', (event) =>
    Promise.all([refreshPartyChat(event), refreshQueries({ queryKey: LIST })]),
  );
  onLiveEvent('person.changed', () => refreshQueries({ queryKey: ALL }));
}
