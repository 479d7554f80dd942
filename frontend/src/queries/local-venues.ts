import { isLocal, type Point } from '@nightlife/contract/rules/distance';
import { nearestVenues, withoutRepeats } from '@nightlife/contract/rules/suggest-venue';
import type { VenuePart } from '@nightlife/contract/rules/venue-parts';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { request } from '../services/api/request';
import { findVenues, prepareSearch } from '../services/venues/venue-index';
import { useDeviceLocation } from '../store/slices/location';
import { useView } from '../store/slices/view';
import {
  refreshLocalVenues,
  useLocalVenues,
  venueCentre,
  type KnownVenue,
} from './local-venues-store';

export type { KnownVenue };

const LISTED = 30;
const TYPING_PAUSE_MS = 200;

export interface FoundVenues {
  /** Nearest first when a position or a city is known. */
  venues: KnownVenue[];
  isLoading: boolean;
  error: Error | null;
  refetch: () => unknown;
}

function useCentre(position: Point | null | undefined): Point | null {
  const device = useDeviceLocation((location) => location.point);
  const city = useView((view) => view.city);
  return position ?? device ?? city;
}

/** What was saved in another city is not listed here. */
function listVenues(parts: VenuePart[], search: string, centre: Point | null): KnownVenue[] {
  const found = findVenues(parts, search);
  if (!centre) return found.slice(0, LISTED);
  return nearestVenues(found, centre, LISTED).filter((venue) => isLocal(centre, venue));
}

function useHeldVenues(search: string, centre: Point | null): FoundVenues {
  const { parts, isRefreshing, error, centre: lookedAt } = useLocalVenues();
  useEffect(() => void refreshLocalVenues(), []);
  const venues = useMemo(() => listVenues(parts, search, centre), [parts, search, centre]);
  const isLoading = isRefreshing || lookedAt === undefined;
  return { venues, isLoading, error: isLoading ? null : error, refetch: refreshLocalVenues };
}

/** The nearest of the venues on the phone. */
export function useNearbyVenues(position: Point | null): FoundVenues {
  return useHeldVenues('', useCentre(position));
}

/** Searches the venues on the phone at once, and adds below them what the server finds elsewhere. */
export function useFoundVenues(typed: string, position?: Point | null): FoundVenues {
  const search = typed.trim();
  const centre = useCentre(position);
  const held = useHeldVenues(search, centre);
  const parts = useLocalVenues((state) => state.parts);
  useEffect(() => prepareSearch(parts), [parts]);

  const asksServer = search !== '' || !centre;
  const { data, isFetching, error, refetch } = useQuery({
    queryKey: ['venues', 'found', search],
    async queryFn({ signal }) {
      await new Promise((resolve) => setTimeout(resolve, search ? TYPING_PAUSE_MS : 0));
      if (signal.aborted) return [];
      const query = { ...venueCentre(), q: search || undefined };
      return (await request('GET /venues', { query })).items;
    },
    enabled: asksServer,
    gcTime: 0,
    meta: { persist: 'never' },
  });
  const venues = useMemo(
    () => withoutRepeats([...held.venues, ...(data ?? [])]),
    [held.venues, data],
  );
  return asksServer ? { venues, isLoading: isFetching, error, refetch } : held;
}
