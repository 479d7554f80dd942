import { DAY_MS } from '@nightlife/contract/limits';
import { QueryClient, type Query, type QueryFilters } from '@tanstack/react-query';
import { ApiError } from '../services/api/api-error';
import { backoffDelay } from '../services/backoff';
import { isOffline } from '../store/slices/connection';

const MAX_RETRIES = 2;
/** How often an open screen tries again once its retries are spent. */
const REPAIR_INTERVAL_MS = 10_000;

/** Offline, nothing is tried again until the connection is back and catches up. */
function mayPassSoon(error: Error | null): boolean {
  return error instanceof ApiError && error.isOutage && !isOffline();
}

// The connection decides when to catch up, so React Query's own guesses are off. Offline, a
// request fails at once and its query keeps the data that it had.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnWindowFocus: false,
      retry: (failures, error) => failures < MAX_RETRIES && mayPassSoon(error),
      retryDelay: backoffDelay,
      refetchInterval: ({ state }) => mayPassSoon(state.error) && REPAIR_INTERVAL_MS,
      gcTime: DAY_MS,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

type Patch = (data: unknown) => unknown;

const cache = queryClient.getQueryCache();
const patchesDuringFetch = new WeakMap<Query, Patch[]>();

function applyPatch(query: Query, patch: Patch): void {
  const { data } = query.state;
  const patched = data === undefined ? data : patch(data);
  if (patched !== data) query.setState({ data: patched });
}

// A reply in flight may be older than an event that overtook it, so those are applied once more.
cache.subscribe((event) => {
  if (event.type !== 'updated' || event.query.state.fetchStatus !== 'idle') return;
  const patches = patchesDuringFetch.get(event.query);
  patchesDuringFetch.delete(event.query);
  patches?.forEach((patch) => applyPatch(event.query, patch));
});

/** Changes cached data so that no fetch in flight undoes it. `patch` must be safe to repeat. */
export function patchQueries<Data>(filters: QueryFilters, patch: (data: Data) => Data): void {
  for (const query of cache.findAll(filters)) {
    if (query.state.fetchStatus !== 'idle') {
      patchesDuringFetch.set(query, [...(patchesDuringFetch.get(query) ?? []), patch as Patch]);
    }
    applyPatch(query, patch as Patch);
  }
}

/**
 * Like `invalidateQueries`, which lets a first load or a prefetch that is already in flight stand
 * for the new fetch. Its reply may predate the change, so here it is invalidated once it has come.
 */
export async function refreshQueries(filters: QueryFilters = {}): Promise<void> {
  const inFlight = cache.findAll({ ...filters, fetchStatus: 'fetching' });
  const runningOn = inFlight.filter((query) => query.state.data === undefined || !query.isActive());
  for (const query of inFlight) {
    // This fetch is about to start again, and its reply will be newer than the patches so far.
    if (!runningOn.includes(query)) patchesDuringFetch.delete(query);
  }

  await Promise.all([
    queryClient.invalidateQueries(filters),
    ...runningOn.map(async ({ promise, queryKey }) => {
      await Promise.allSettled([promise]);
      await queryClient.invalidateQueries({ queryKey, exact: true });
    }),
  ]);
}

/** Settles once the fetches that are in flight have, for work that must not slow a screen down. */
export function afterFetching(): Promise<unknown> {
  return Promise.allSettled(
    cache.findAll({ fetchStatus: 'fetching' }).map(({ promise }) => promise),
  );
}

/** Fetches again every query that has this id in its key. */
export function refreshQueriesAbout(id: string): Promise<void> {
  return refreshQueries({ predicate: ({ queryKey }) => queryKey.includes(id) });
}
