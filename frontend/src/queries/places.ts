import type { Reply } from '@nightlife/contract/endpoints';
import { MINUTE_MS } from '@nightlife/contract/limits';
import { distanceM } from '@nightlife/contract/rules/distance';
import type { PlaceSort } from '@nightlife/contract/rules/filters';
import { heatOf } from '@nightlife/contract/rules/reading';
import type { NearbyPlace, Place } from '@nightlife/contract/schemas/place';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { request } from '../services/api/request';
import { serverNow } from '../services/api/server-clock';
import { onLiveEvent } from '../services/connection/live-events';
import { hasFilters } from '../store/slices/finder';
import { AROUND_DEVICE, currentArea, useArea, type Area } from './area';
import {
  currentOutlook,
  filtersIn,
  FRESH_WHILE_WATCHED,
  isFeedWatchPending,
  isInArea,
  keyOf,
  keyOfArea,
  passesFilters,
  queryOf,
  unfiltered,
  useOutlook,
  type Outlook,
} from './feed-view';
import { useNarrowedList, type Listed, type NarrowedList } from './narrowed-list';
import { byCursor, changeItems, itemsOf, type Pages } from './paging';
import { patchQueries, queryClient, refreshQueries } from './query-client';
import { describeSavedQuery, pagesShape } from './saved-queries';

const ALL = ['places'];
const LISTS = [...ALL, 'list'];
const NEARBY = [...ALL, 'nearby'];
const NEARBY_FRESH_MS = 10 * MINUTE_MS;

type PlacesPage = Reply<'GET /places'>;
export type Places = Listed<Place>;

/** A saved list of distances would give away where the device was. */
function withoutDistance<Row extends Place>(row: Row): Row {
  return { ...row, distanceM: null };
}

/** A venue whose rank changed between two pages is on both. */
function toPlaces(data: InfiniteData<PlacesPage>): Places {
  const byId = new Map(itemsOf(data).map((place) => [place.venue.id, place]));
  return { items: [...byId.values()], loosen: data.pages[0]?.loosen };
}

type PlacesQuery = UseInfiniteQueryOptions<PlacesPage, Error, Places, QueryKey, string | undefined>;

export function placesQuery(outlook: Outlook, sort: PlaceSort): PlacesQuery {
  return {
    ...byCursor,
    queryKey: [...LISTS, ...keyOf(outlook, sort)],
    async queryFn({ pageParam: cursor }) {
      const query = { ...(await queryOf(outlook, sort)), sort, cursor };
      const page = await request('GET /places', { query });
      return { ...page, items: page.items.map(withoutDistance) };
    },
    enabled: outlook.area.query !== null,
    staleTime: FRESH_WHILE_WATCHED,
    select: toPlaces,
    meta: sort === 'near' || hasFilters(outlook.filters) ? { persist: 'never' } : undefined,
  };
}

/** The view's venues that have a reading, live and in no order: see `rankPlaces`. */
export function usePlaces(sort: PlaceSort): NarrowedList<Places> {
  const outlook = useOutlook();
  return useNarrowedList(
    useInfiniteQuery(placesQuery(outlook, sort)),
    useInfiniteQuery(placesQuery(unfiltered(outlook), 'hot')).data,
    useCallback(
      (places: Place[]) => places.filter((place) => passesFilters(outlook, place, place.venue)),
      [outlook],
    ),
  );
}

/** The server's order, at this moment. */
export function rankPlaces(places: Place[], sort: PlaceSort, area: Area, now: number): Place[] {
  const rankOf = (place: Place): number =>
    sort === 'near' && area.origin
      ? distanceM(area.origin.point, place.venue)
      : -heatOf(place, now);
  return [...places].sort((a, b) => rankOf(a) - rankOf(b) || (a.venue.id < b.venue.id ? -1 : 1));
}

/** The nearest venues that nobody has posted from. They are a hint, so a failure shows none. */
export function useQuietPlaces(): NearbyPlace[] | undefined {
  const { origin } = useArea();
  return useQuery({
    queryKey: [...NEARBY, origin?.cityName ? origin.point : AROUND_DEVICE],
    async queryFn() {
      const query = (currentArea().origin ?? origin)?.point;
      return query
        ? (await request('GET /places/nearby', { query })).items.map(withoutDistance)
        : [];
    },
    enabled: origin !== null,
    staleTime: NEARBY_FRESH_MS,
  }).data;
}

export function refreshPlaces(): Promise<void> {
  return refreshQueries({ queryKey: ALL });
}

/** A venue that ranks behind every loaded row is left for a later page, which bounds the list. */
function withinLoaded(list: Pages<Place>, places: Place[], sort: PlaceSort): Place[] {
  if (!list.pages.at(-1)?.nextCursor) return places;
  const loaded = itemsOf(list);
  const loadedIds = new Set(loaded.map(({ venue }) => venue.id));
  const ranked = rankPlaces([...loaded, ...places], sort, currentArea(), serverNow());
  const end = ranked.findLastIndex(({ venue }) => loadedIds.has(venue.id));
  return places.filter((place) => ranked.indexOf(place) <= end);
}

function withChanges(list: Pages<Place>, staleIds: Set<string>, fresh: Place[]): Pages<Place> {
  const rest = changeItems(list, (places) => places.filter(({ venue }) => !staleIds.has(venue.id)));
  return {
    ...rest,
    pages: rest.pages.map((page, index) =>
      index === 0 ? { ...page, items: [...page.items, ...fresh] } : page,
    ),
  };
}

function hearPlaces({ places, goneIds }: { places: Place[]; goneIds: string[] }): void {
  const outlook = currentOutlook();
  const changedIds = new Set(places.map(({ venue }) => venue.id));
  const staleIds = new Set([...changedIds, ...goneIds]);
  const inArea = places.filter(({ venue }) => isInArea(outlook.area, venue));

  const lists = { queryKey: [...LISTS, ...keyOfArea(outlook)] };
  for (const { queryKey } of queryClient.getQueryCache().findAll(lists)) {
    const narrowed = { ...outlook, filters: filtersIn(queryKey) };
    const sort = queryKey.includes('near') ? 'near' : 'hot';
    const fresh = inArea.filter((place) => passesFilters(narrowed, place, place.venue));
    patchQueries<Pages<Place>>({ queryKey, exact: true }, (list) =>
      withChanges(list, staleIds, withinLoaded(list, fresh, sort)),
    );
  }
  patchQueries<NearbyPlace[]>({ queryKey: NEARBY }, (quiet) =>
    quiet.filter(({ venue }) => !changedIds.has(venue.id)),
  );
}

export function wirePlaces(): void {
  const row = { venue: { name: 'string' }, friends: [{}], peopleByAge: ['number'] } as const;
  describeSavedQuery(LISTS, { shape: pagesShape(row) });
  describeSavedQuery(NEARBY, { shape: [row] });

  // Until a new view is confirmed, events are the old view's, and a fetch follows anyway.
  onLiveEvent('places.changed', (change) => isFeedWatchPending() || hearPlaces(change));
  onLiveEvent('radar.changed', refreshPlaces);
  onLiveEvent('person.changed', () => {
    queryClient.removeQueries({ queryKey: ALL, type: 'inactive' });
    return refreshPlaces();
  });
}
