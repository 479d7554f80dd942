import type { Point } from '@nightlife/contract/rules/distance';
import type { City } from '@nightlife/contract/schemas/venue';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '../services/api/request';
import { useDeviceLocation } from '../store/slices/location';
import { useView } from '../store/slices/view';
import { useArea } from './area';

export async function fetchNearestCity(query: Partial<Point>): Promise<City | undefined> {
  return (await request('GET /cities', { query })).items[0];
}

export function useCitySearch(search: string): UseQueryResult<City[]> {
  return useQuery({
    queryKey: ['cities', 'search', search],
    queryFn: async () =>
      (await request('GET /cities', { query: { q: search || undefined } })).items,
    placeholderData: keepPreviousData,
    // With no search, the answer is the cities that are busy now.
    staleTime: search ? Infinity : 0,
    meta: { persist: 'never' },
  });
}

/** The name of the city that Local shows: the chosen one, or the one nearest the device. */
export function useLocalCityName(): string | undefined {
  const chosen = useView((view) => view.city);
  const isDenied = useDeviceLocation((location) => location.status === 'denied');
  const { key, centre } = useArea();
  const nearest = useQuery({
    queryKey: ['cities', 'nearest', key],
    async queryFn() {
      return (await fetchNearestCity(useDeviceLocation.getState().point ?? {}))?.name ?? null;
    },
    enabled: centre !== null && !chosen,
    staleTime: Infinity,
  });
  if (chosen || isDenied) return chosen?.name;
  return nearest.data ?? undefined;
}
