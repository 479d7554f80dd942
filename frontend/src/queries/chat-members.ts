import type { LiveEvents } from '@nightlife/contract/events';
import { searchMatcher, searchTerms } from '@nightlife/contract/rules/search';
import type { ChatMember } from '@nightlife/contract/schemas/chat';
import type { Person } from '@nightlife/contract/schemas/person';
import { keepPreviousData, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { request } from '../services/api/request';
import { keepWatching } from '../services/connection/connection';
import { onLiveEvent } from '../services/connection/live-events';
import { chatKeys } from './chat-cache';
import { changeItems, itemsOf, useList, type Pages } from './paging';
import { patchQueries, queryClient, refreshQueries } from './query-client';

/** The members that match a search, or all of them. They follow live while `isShown`. */
export function useChatMembers(
  id: string,
  search = '',
  isShown = true,
): UseInfiniteQueryResult<ChatMember[]> {
  useEffect(() => {
    if (!isShown) return;
    // Fetching once more after subscribing lets nothing fall between the two.
    void keepWatching('members.watch', { conversationId: id }).then((isConfirmed) => {
      if (isConfirmed) void refreshQueries({ queryKey: chatKeys.members(id) });
    });
    return () => void keepWatching('members.watch', { conversationId: null });
  }, [id, isShown]);

  const q = search || undefined;
  return useList(
    [...chatKeys.members(id), search],
    (cursor) => request('GET /conversations/:id/members', { params: { id }, query: { cursor, q } }),
    { meta: { persist: 'never' }, placeholderData: keepPreviousData },
  );
}

/** The server's suggestions for a mention, hosts and friends first. Undefined until it answers. */
export function useMentionable(id: string, typed: string): ChatMember[] | undefined {
  return useQuery({
    queryKey: [...chatKeys.all, 'mentionable', id, typed],
    queryFn: () =>
      request('GET /conversations/:id/mentionable', {
        params: { id },
        query: { q: typed || undefined },
      }),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: 'never' },
  }).data?.items;
}

export async function setSilenced(id: string, userId: string, silenced: boolean): Promise<void> {
  await request('PUT /conversations/:id/members/:userId', {
    params: { id, userId },
    body: { silenced },
  });
  patchMember(chatKeys.members(id), { id: userId, silenced });
}

export function matchesPerson(search: string): (person: Person) => boolean {
  const matches = searchMatcher(search);
  return ({ displayName, username }) => matches(searchTerms(displayName, username));
}

function patchMember(queryKey: string[], fields: Partial<ChatMember> & { id: string }): void {
  patchQueries<Pages<ChatMember>>({ queryKey }, (list) =>
    changeItems(list, (rows) =>
      rows.map((row) => (row.id === fields.id ? { ...row, ...fields } : row)),
    ),
  );
}

const tierOf = ({ role, friendship }: ChatMember): number =>
  role ? 2 : Number(friendship === 'friends');

function inListOrder(a: ChatMember, b: ChatMember): number {
  const byId = Number(a.id < b.id) - Number(a.id > b.id);
  return tierOf(b) - tierOf(a) || b.partiesInCommon - a.partiesInCommon || byId;
}

/** A row that belongs beyond the loaded pages is left to the page that will hold it. */
function withMembers(
  list: Pages<ChatMember>,
  arriving: ChatMember[],
  leavingIds: Set<string>,
): Pages<ChatMember> {
  const held = itemsOf(list);
  const last = list.pages.at(-1)?.nextCursor ? held.at(-1) : undefined;
  const rows = [
    ...held.filter(({ id }) => !leavingIds.has(id)),
    ...arriving.filter((member) => !last || inListOrder(member, last) <= 0),
  ].sort(inListOrder);
  const pages = list.pages.map((page, index) => ({ ...page, items: index === 0 ? rows : [] }));
  return { ...list, pages };
}

function applyMembers({ conversationId, members, goneIds }: LiveEvents['members.changed']): void {
  const leavingIds = new Set([...goneIds, ...members.map(({ id }) => id)]);
  const lists = queryClient.getQueryCache().findAll({ queryKey: chatKeys.members(conversationId) });
  for (const { queryKey } of lists) {
    const arriving = members.filter(matchesPerson(String(queryKey.at(-1))));
    patchQueries<Pages<ChatMember>>({ queryKey, exact: true }, (list) =>
      withMembers(list, arriving, leavingIds),
    );
  }
}

export function wireChatMembers(): void {
  onLiveEvent('members.changed', applyMembers);
  onLiveEvent('chat.person', (person) => patchMember(chatKeys.memberLists, person));
}
