import type { LiveEvents } from '@nightlife/contract/events';
import type { Person, Profile, RelatedPerson } from '@nightlife/contract/schemas/person';
import type { FriendSuggestion } from '@nightlife/contract/schemas/radar';
import { keepPreviousData, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { request } from '../services/api/request';
import { onLiveEvent } from '../services/connection/live-events';
import { withListed } from '../services/radar/edited-radar';
import { changeItems, useList, type Pages } from './paging';
import { patchQueries, refreshQueries } from './query-client';

export const peopleKeys = {
  all: ['people'],
  /** Holds null once the profile is gone. */
  profile: (userId: string) => ['people', 'profile', userId],
  searches: ['people', 'search'],
  blocked: ['people', 'blocked'],
  requests: ['people', 'requests'],
  suggestions: ['people', 'suggestions'],
};

export const refreshPeople = (): Promise<void> => refreshQueries({ queryKey: peopleKeys.all });

export function usePeopleSearch(text: string): UseInfiniteQueryResult<RelatedPerson[]> {
  return useList(
    [...peopleKeys.searches, text],
    (cursor) => request('GET /users', { query: { q: text, cursor } }),
    { placeholderData: keepPreviousData, meta: { persist: 'never' } },
  );
}

export function useBlockedPeople(): UseInfiniteQueryResult<Person[]> {
  return useList(peopleKeys.blocked, (cursor) => request('GET /blocks', { query: { cursor } }));
}

export function useFriendRequests(): UseInfiniteQueryResult<Person[]> {
  return useList(peopleKeys.requests, (cursor) =>
    request('GET /friend-requests', { query: { cursor } }),
  );
}

export function useFriendSuggestions(): FriendSuggestion[] {
  const { data } = useQuery({
    queryKey: peopleKeys.suggestions,
    queryFn: () => request('GET /friend-suggestions'),
    meta: { persist: 'never' },
  });
  return data?.items ?? [];
}

function followFriendship({ userId, friendship, entry }: LiveEvents['radar.person']): void {
  const related = <Shown extends RelatedPerson>(person: Shown): Shown =>
    person.id === userId ? { ...person, ...entry?.person, friendship } : person;
  patchQueries<Profile | null>(
    { queryKey: peopleKeys.profile(userId) },
    (profile) => profile && related(profile),
  );
  patchQueries<Pages<RelatedPerson>>({ queryKey: peopleKeys.searches }, (found) =>
    changeItems(found, (people) => people.map(related)),
  );

  const waiting = friendship === 'incoming' && entry ? entry.person : null;
  patchQueries<Pages<Person>>({ queryKey: peopleKeys.requests }, (list) => {
    const home =
      list.pages.find(({ items }) => items.some(({ id }) => id === userId)) ?? list.pages[0];
    return changeItems(list, (people) =>
      people === home?.items ? withListed(people, userId, waiting) : people,
    );
  });
}

export function wirePeople(): void {
  onLiveEvent('radar.person', followFriendship);
  onLiveEvent('radar.changed', refreshPeople);
  onLiveEvent('person.changed', refreshPeople);
}
