import { MINUTE_MS } from '@nightlife/contract/limits';
import type { HotVenue } from '@nightlife/contract/schemas/venue';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { request } from '../services/api/request';
import { onLiveEvent } from '../services/connection/live-events';
import { onAccountClose } from '../services/session/account';
import { useView } from '../store/slices/view';
import { useArea, type Area } from './area';
import { viewToFetch } from './feed';
import { freshUntilCatchUp, refreshQueries } from './query-client';

const HOT_KEY = ['hot-venues'];
const SPREAD_MS = 2000;
const SHORTEST_GAP_MS = 15_000;

export function hotVenuesQuery(area: Area, radar: boolean): UseQueryOptions<HotVenue[]> {
  return {
    queryKey: [...HOT_KEY, area.key, radar],
    queryFn: async () =>
      (await request('GET /feed/hot', { query: await viewToFetch(area, radar) })).items,
    enabled: area.query !== null,
    staleTime: freshUntilCatchUp,
    refetchInterval: 5 * MINUTE_MS,
  };
}

export function useHotVenues(): UseQueryResult<HotVenue[]> {
  const radar = useView((view) => view.radar);
  return useQuery(hotVenuesQuery(useArea(), radar));
}

export function refreshHotVenues(): Promise<void> {
  return refreshQueries({ queryKey: HOT_KEY });
}

let timer: ReturnType<typeof setTimeout> | undefined;
let quietUntil = 0;

function stopWaiting(): void {
  clearTimeout(timer);
  timer = undefined;
}

export function wireHotVenues(): void {
  // A post reaches a whole city at once, so the strips that it changes are fetched a few at a time.
  onLiveEvent('post.new', () => {
    timer ??= setTimeout(
      () => {
        stopWaiting();
        quietUntil = Date.now() + SHORTEST_GAP_MS;
        void refreshHotVenues();
      },
      Math.max(quietUntil - Date.now(), 0) + Math.random() * SPREAD_MS,
    );
  });
  onLiveEvent('post.removed', refreshHotVenues);
  onLiveEvent('radar.changed', refreshHotVenues);
  onAccountClose(stopWaiting);
}
