import type { Reply } from '@nightlife/contract/endpoints';
import type { PartyRange } from '@nightlife/contract/enums';
import type { Party, PartyCard, PartyInput } from '@nightlife/contract/schemas/party';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { request } from '../services/api/request';
import { onLiveEvent } from '../services/connection/live-events';
import { byNight, type NightEntry } from '../services/party/by-night';
import { useArea } from './area';
import { joinConversation, leaveConversation } from './conversations';
import { byCursor, changeItems, itemsOf, useList, type Pages } from './paging';
import { patchQueries, queryClient, refreshQueries } from './query-client';
import { useWatched } from './watched';

export type HostedParty = Reply<'GET /me/parties'>['items'][number];

const ALL = ['parties'];
const LISTS = [...ALL, 'list'];
const DETAILS = [...ALL, 'one'];
const partyKey = (id: string): string[] => [...DETAILS, id];

/** The parties of the Local/Global view, night by night. */
export function useParties(range: PartyRange, now: number): UseInfiniteQueryResult<NightEntry[]> {
  const area = useArea();
  return useInfiniteQuery({
    ...byCursor,
    queryKey: [...LISTS, range, area.key],
    queryFn: ({ pageParam: cursor }) =>
      request('GET /parties', { query: { ...area.query, range, cursor } }),
    enabled: area.query !== null,
    select: (list) => byNight(itemsOf(list), now),
  });
}

/** The parties that the viewer hosts or is invited to host, drafts included. */
export function useHostedParties(): UseInfiniteQueryResult<HostedParty[]> {
  return useList([...LISTS, 'hosted'], (cursor) =>
    request('GET /me/parties', { query: { cursor } }),
  );
}

export function useVenueParties(venueId: string): UseInfiniteQueryResult<PartyCard[]> {
  return useList([...LISTS, 'venue', venueId], (cursor) =>
    request('GET /venues/:id/parties', { params: { id: venueId }, query: { cursor } }),
  );
}

/** One party, live. */
export function useParty(id: string): UseQueryResult<Party> {
  useWatched('party', id);
  return useQuery({
    queryKey: partyKey(id),
    queryFn: () => request('GET /parties/:id', { params: { id } }),
  });
}

export function refreshPartyLists(): Promise<void> {
  return refreshQueries({ queryKey: LISTS });
}

export async function refreshParty(id: string): Promise<void> {
  await Promise.all([refreshQueries({ queryKey: partyKey(id) }), refreshPartyLists()]);
}

function patchCards(partyId: string, changes: Partial<PartyCard>): void {
  patchQueries<Pages<PartyCard>>({ queryKey: LISTS }, (list) =>
    changeItems(list, (cards) =>
      cards.map((card) => (card.id === partyId ? { ...card, ...changes } : card)),
    ),
  );
}

/** Takes in the party that a write answered with, and the chat access that follows from it. */
export function acceptParty(party: Party): void {
  queryClient.setQueryData(partyKey(party.id), party);
  patchCards(party.id, { myRsvp: party.myRsvp, goingCount: party.goingCount });
  void refreshParty(party.id);
  if (canOpenChat(party)) void joinConversation(party.conversationId);
  else leaveConversation(party.conversationId);
}

export function canOpenChat({ myRsvp, myRole }: Party): boolean {
  return myRsvp === 'going' || myRole !== null;
}

export async function saveParty(body: PartyInput, id?: string): Promise<Party> {
  const party = await (id
    ? request('PUT /parties/:id', { params: { id }, body })
    : request('POST /parties', { body }));
  acceptParty(party);
  return party;
}

export function useCancelParty(id: string): UseMutationResult<Party, Error, void> {
  return useMutation({
    mutationFn: () => request('POST /parties/:id/cancel', { params: { id } }),
    onSuccess: acceptParty,
  });
}

/** Accepts an invitation to host, or with `false` declines it or steps down. */
export function useHosting(id: string): UseMutationResult<void, Error, boolean> {
  return useMutation({
    async mutationFn(hosting: boolean) {
      if (hosting)
        return acceptParty(await request('PUT /parties/:id/hosting', { params: { id } }));
      await request('DELETE /parties/:id/hosting', { params: { id } });
      await refreshParty(id);
    },
  });
}

/** An RSVP made on another device shows here as a change of chat access. */
function refreshPartyOfChat({ conversationId }: { conversationId: string }): Promise<void> {
  return refreshQueries({
    queryKey: DETAILS,
    predicate: ({ state }) => (state.data as Party | undefined)?.conversationId === conversationId,
  });
}

export function wireParties(): void {
  onLiveEvent('party.going', ({ partyId, goingCount }) => {
    patchQueries<Party>({ queryKey: partyKey(partyId) }, (party) => ({ ...party, goingCount }));
    patchCards(partyId, { goingCount });
    // The event has no faces, and they only change while there is room for more or some leave.
    const shown = queryClient.getQueryData<Party>(partyKey(partyId))?.attendees.length ?? 0;
    if (goingCount <= shown + 1) return refreshQueries({ queryKey: partyKey(partyId) });
  });
  onLiveEvent('party.changed', ({ partyId }) => refreshParty(partyId));
  onLiveEvent('conversation.changed', refreshPartyOfChat);
  onLiveEvent('conversation.lost', refreshPartyOfChat);
  onLiveEvent('notification', ({ partyId }) => partyId && refreshParty(partyId));
  onLiveEvent('person.changed', () => refreshQueries({ queryKey: ALL }));
}
