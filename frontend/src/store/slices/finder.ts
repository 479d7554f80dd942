import type { Filters, PlaceSort } from '@nightlife/contract/rules/filters';
import { create } from 'zustand';

export const FEED_LISTS = ['posts', 'places'] as const;

interface FinderState {
  list: (typeof FEED_LISTS)[number];
  sort: PlaceSort;
  /** Holds only the filters that are on. */
  filters: Filters;
}

/** What the Feed tab is looking for. It is not saved, so no filter hides tomorrow's night. */
export const useFinder = create<FinderState>(() => ({ list: 'posts', sort: 'hot', filters: {} }));

export function chooseList(list: FinderState['list']): void {
  useFinder.setState({ list });
}

export function chooseSort(sort: PlaceSort): void {
  useFinder.setState({ sort });
}

/** An empty or undefined value turns that filter off. */
export function changeFilters(changes: Filters): void {
  const entries = Object.entries({ ...useFinder.getState().filters, ...changes });
  const on = entries.filter(([, value]) => (Array.isArray(value) ? value.length > 0 : value));
  useFinder.setState({ filters: Object.fromEntries(on) });
}

export function clearFilters(): void {
  useFinder.setState({ filters: {} });
}

export function hasFilters(filters: Filters): boolean {
  return Object.keys(filters).length > 0;
}
