import { distanceM, isLocal, type Point } from '@nightlife/contract/rules/distance';
import {
  filterQuery,
  matchesTags,
  type Filters,
  type PlaceSort,
  type Tags,
} from '@nightlife/contract/rules/filters';
import type { QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { keepWatching } from '../services/connection/connection';
import { hasFilters, useFinder } from '../store/slices/finder';
import { useDeviceLocation } from '../store/slices/location';
import { useView } from '../store/slices/view';
import { AROUND_DEVICE, currentArea, refreshAroundDevice, useArea, type Area } from './area';
import { queryClient } from './query-client';

/** Everything that chooses what Posts and Places list. */
export interface Outlook {
  area: Area;
  radar: boolean;
  filters: Filters;
}

export type ViewQuery = NonNullable<Area['query']> &
  ReturnType<typeof filterQuery> & { radar: boolean };

/** With nowhere to measure from, the distance filter is left out. */
function outlookOf(area: Area, radar: boolean, filters: Filters): Outlook {
  const { withinM, ...tagFilters } = filters;
  return { area, radar, filters: area.origin ? filters : tagFilters };
}

export function currentOutlook(): Outlook {
  return outlookOf(currentArea(), useView.getState().radar, useFinder.getState().filters);
}

export function useOutlook(): Outlook {
  const area = useArea();
  const radar = useView((view) => view.radar);
  const filters = useFinder((finder) => finder.filters);
  return useMemo(() => outlookOf(area, radar, filters), [area, radar, filters]);
}

export function unfiltered(outlook: Outlook): Outlook {
  return { ...outlook, filters: {} };
}

/** The start of the key of every list that the watched view's events keep current. */
export function keyOfArea({ area, radar }: Outlook): QueryKey {
  return [area.key, radar];
}

function measuresDistance({ filters }: Outlook, sort: PlaceSort): boolean {
  return sort === 'near' || filters.withinM !== undefined;
}

/** A narrowed list's key ends in its filters, and names what it measures distance from. */
export function keyOf(outlook: Outlook, sort: PlaceSort = 'hot'): QueryKey {
  const { area, filters } = outlook;
  if (sort === 'hot' && !hasFilters(filters)) return keyOfArea(outlook);
  const from = measuresDistance(outlook, sort) ? (area.origin?.cityName ?? AROUND_DEVICE) : null;
  return [...keyOfArea(outlook), from, sort, filters];
}

export function filtersIn(queryKey: QueryKey): Filters {
  const last = queryKey.at(-1);
  return typeof last === 'object' && last !== null ? last : {};
}

export function isInArea({ query, centre }: Area, venue: Point): boolean {
  return query !== null && (centre === null || isLocal(centre, venue));
}

export function passesFilters({ area, filters }: Outlook, tags: Tags, venue: Point): boolean {
  const { withinM } = filters;
  const isNear = !withinM || (area.origin && distanceM(area.origin.point, venue) <= withinM);
  return !!isNear && matchesTags(tags, filters);
}

/** A `staleTime`: events keep the watched view's lists current, and a new view refreshes its own. */
export const FRESH_WHILE_WATCHED = Infinity;

let pendingWatch: Promise<unknown> | null = null;

/** True from a change of view until the server confirms it. */
export function isFeedWatchPending(): boolean {
  return pendingWatch !== null;
}

/** Waits until the server watches the view, so that no change falls between the two. */
export async function queryOf(outlook: Outlook, sort: PlaceSort = 'hot'): Promise<ViewQuery> {
  await pendingWatch;
  const { radar, filters } = outlook;
  // The device can move under an unchanged key.
  const latest = currentArea();
  const area = latest.key === outlook.area.key && latest.query ? latest : outlook.area;
  const from = measuresDistance(outlook, sort) ? area.origin?.point : null;
  return { scope: 'local', ...area.query, ...from, radar, ...filterQuery(filters) };
}

/** The watch has no filters: the phone applies them, so changing one needs no new watch. */
function watchCurrentView(): void {
  const { area, radar } = currentOutlook();
  if (!area.query) return;
  const watch = keepWatching('feed.watch', { ...area.query, radar, places: true }).finally(() => {
    if (pendingWatch === watch) pendingWatch = null;
  });
  pendingWatch = watch;
}

/** What is held of the new view, or on its way, has missed the events since it was last watched. */
async function changeView(): Promise<void> {
  watchCurrentView();
  const view = keyOfArea(currentOutlook());
  const predicate = ({ queryKey }: { queryKey: QueryKey }): boolean =>
    view.every((part) => queryKey.includes(part));
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
}

/** Keeps the server told which feed is on screen. Returns the function that stops it. */
export function followFeedView(): () => void {
  watchCurrentView();
  const stopFollowingView = useView.subscribe(changeView);
  const stopFollowingDevice = useDeviceLocation.subscribe(({ point }, before) => {
    if (!point || point === before.point) return;
    if (currentArea().key === AROUND_DEVICE) watchCurrentView();
    if (before.point) void refreshAroundDevice();
  });
  return () => {
    stopFollowingView();
    stopFollowingDevice();
  };
}
