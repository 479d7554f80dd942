import type { Party, PartyCard, PartyEdit, PartyInput } from '@nightlife/contract/schemas/party';
import type { Post } from '@nightlife/contract/schemas/post';
import {
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { request } from '../services/api/request';
import { onCatchUp, onLiveEvent } from '../services/connection/live-events';
import { joinConversation, leaveConversation } from './conversations';
import { changeItems, useList, type Pages } from './paging';
import { partyKeys, patchCards, removeParty, storeParty, withLaterCount } from './party-cache';
import { goingList, refreshPartyLists } from './party-lists';
import { postKeys } from './post-cache';
import { patchQueries, queryClient, refreshQueries } from './query-client';
import { describeSavedQuery, pagesShape } from './saved-queries';
import { useWatched } from './watched';

export function fetchParty(id: string): Promise<Party> {
  return request('GET /parties/:id', { params: { id } });
}

/** One party, live. A screen that another covers passes false, and catches up on its return. */
export function useParty(id: string, isShown = true): UseQueryResult<Party> {
  useWatched('party', isShown ? id : undefined);
  return useQuery({ queryKey: partyKeys.one(id), queryFn: () => fetchParty(id) });
}

/** What was posted from the venue during a party that has ended. */
export function usePartyPosts(id: string): UseInfiniteQueryResult<Post[]> {
  return useList([...postKeys.lists, 'party', id], (cursor) =>
    request('GET /parties/:id/posts', { params: { id }, query: { cursor } }),
  );
}

export function refreshParty(id: string): Promise<void> {
  return refreshQueries({ queryKey: partyKeys.one(id) });
}

/** Takes in the party that a write answered with, and the chat access that follows from it. */
export function acceptParty(party: Party): Party {
  queryClient.setQueryData<Party>(partyKeys.one(party.id), (known) => known ?? party);
  storeParty(party);
  if (canOpenChat(party)) void joinConversation(party.conversationId);
  else leaveConversation(party.conversationId);
  return party;
}

export function canOpenChat({ myRsvp, myRole }: Party): boolean {
  return myRsvp === 'going' || myRole !== null;
}

export async function saveParty(body: PartyInput & PartyEdit, id?: string): Promise<Party> {
  return acceptParty(
    await (id
      ? request('PUT /parties/:id', { params: { id }, body })
      : request('POST /parties', { body })),
  );
}

export async function cancelParty(id: string): Promise<void> {
  acceptParty(await request('POST /parties/:id/cancel', { params: { id } }));
}

export async function deleteDraft({ id, conversationId }: Party): Promise<void> {
  await request('DELETE /parties/:id', { params: { id } });
  removeParty(id);
  leaveConversation(conversationId);
}

export async function duplicateParty(id: string, clientId: string): Promise<Party> {
  const sent = { params: { id }, body: { clientId } };
  return acceptParty(await request('POST /parties/:id/duplicate', sent));
}

/** Accepts an invitation to host, or with `false` declines it or steps down. */
export function useHosting(id: string): UseMutationResult<void, Error, boolean> {
  return useMutation({
    async mutationFn(hosting: boolean) {
      const params = { id };
      if (hosting) return void acceptParty(await request('PUT /parties/:id/hosting', { params }));
      await request('DELETE /parties/:id/hosting', { params });
      await Promise.all([refreshParty(id), refreshPartyLists()]);
    },
  });
}

function describeSavedParties(): void {
  const card = {
    id: 'string',
    startsAt: 'string',
    endsAt: 'string',
    venue: { timeZone: 'string' },
  } as const;
  const added = { goingVersion: 0, friendsGoing: [] };
  describeSavedQuery(partyKeys.lists, {
    version: 2,
    shape: pagesShape({ ...card, friendsGoing: Array.isArray }),
    upgrade: (list: Pages<PartyCard>) =>
      changeItems(list, (cards) => cards.map((old) => ({ ...old, ...added }))),
  });
  describeSavedQuery(partyKeys.details, {
    version: 2,
    shape: { ...card, hosts: Array.isArray, ticketTypes: Array.isArray },
    upgrade: (old: Party) => ({ ...old, ...added, version: 0, isOnHold: false }),
  });
}

export function wireParties(): void {
  describeSavedParties();
  queryClient.setQueryDefaults(goingList.queryKey, { gcTime: Infinity });
  onCatchUp(() => queryClient.prefetchInfiniteQuery({ ...goingList, staleTime: 0 }));

  onLiveEvent('party.changed', ({ party, isListed }) => storeParty(party, isListed));
  onLiveEvent('party.removed', ({ partyId }) => removeParty(partyId));
  onLiveEvent('party.going', ({ partyId, ...count }) => {
    patchQueries<Party>({ queryKey: partyKeys.one(partyId) }, (old) => withLaterCount(old, count));
    patchCards(partyId, (card) => withLaterCount(card, count));
  });
  onLiveEvent('party.stock', ({ partyId, ...stock }) => {
    const { priceFromMinor, soldOut } = stock;
    patchQueries<Party>({ queryKey: partyKeys.one(partyId) }, (old) => ({ ...old, ...stock }));
    patchCards(partyId, (card) => ({ ...card, priceFromMinor, soldOut }));
  });
  // Both come only when the viewer's own blocks or friendships changed.
  onLiveEvent('person.changed', () => refreshQueries({ queryKey: partyKeys.all }));
  onLiveEvent('radar.changed', () => refreshQueries({ queryKey: partyKeys.all }));
}
