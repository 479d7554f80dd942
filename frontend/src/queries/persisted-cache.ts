import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import {
  persistQueryClient,
  type PersistedClient,
  type PersistRetryer,
} from '@tanstack/react-query-persist-client';
import { onAccountClose, onAccountOpen } from '../services/session/account';
import { onStorageFull } from '../services/storage/make-room';
import { parseStored } from '../services/storage/stored-shape';
import { queryClient } from './query-client';
import {
  describeSavedQuery,
  readSavedQuery,
  savedVersionOf,
  type SavedQuery,
} from './saved-queries';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** By default a query is saved while it is among the most recent. */
      persist?: 'never' | 'always';
      /** Cuts down data that can grow too large to save. */
      shorten?: (data: unknown) => unknown;
    };
  }
}

const KEY = 'cache';
/** Android cannot read back a value over 2 MB, and the outbox shares its 6 MB in all. */
const MAX_BYTES = 1_000_000;
const MAX_RECENT_QUERIES = 40;
const MAX_PAGES = 2;

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Data is saved as good even if its last refresh failed, or two offline launches would lose it. */
function asSaved(query: SavedQuery): SavedQuery {
  const data = query.meta?.shorten?.(query.state.data) ?? query.state.data;
  return {
    ...query,
    version: savedVersionOf(query.queryKey),
    state: {
      ...query.state,
      data: isPaged(data)
        ? { pages: data.pages.slice(0, MAX_PAGES), pageParams: data.pageParams.slice(0, MAX_PAGES) }
        : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

const isKept = ({ meta }: SavedQuery): boolean => meta?.persist === 'always';

function cacheOf(queries: SavedQuery[]): PersistedClient {
  return { buster: '', timestamp: Date.now(), clientState: { queries, mutations: [] } };
}

/** Saves what is always kept, such as tickets, and then the most recent queries that still fit. */
function serialize({ clientState }: PersistedClient): string {
  const newestFirst = [...clientState.queries].sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const recent = newestFirst.slice(0, MAX_RECENT_QUERIES).filter((query) => !isKept(query));

  const queries: SavedQuery[] = [];
  let room = MAX_BYTES;
  for (const query of [...newestFirst.filter(isKept), ...recent].map(asSaved)) {
    const bytes = new TextEncoder().encode(JSON.stringify(query)).length;
    if (bytes > room) continue;
    room -= bytes;
    queries.push(query);
  }
  return JSON.stringify(cacheOf(queries));
}

function deserialize(json: string | null): PersistedClient {
  const stored = parseStored<PersistedClient>(json, { clientState: { queries: Array.isArray } });
  return cacheOf(stored?.clientState.queries.flatMap((query) => readSavedQuery(query) ?? []) ?? []);
}

function keptOnly({ clientState }: PersistedClient): PersistedClient {
  return cacheOf(clientState.queries.filter(isKept));
}

/** A device that has no room for the whole cache may still have room for a new ticket. */
const retry: PersistRetryer = ({ persistedClient, errorCount }) =>
  errorCount === 1 ? keptOnly(persistedClient) : undefined;

export function wirePersistedCache(): void {
  // Earlier releases marked this one to be kept for good, and nothing reads it any more.
  describeSavedQuery(['venues', 'nearby'], { version: 2 });
  onAccountOpen(({ storage, closed }) => {
    const [stopSaving, restored] = persistQueryClient({
      queryClient,
      persister: createAsyncStoragePersister({ storage, key: KEY, serialize, deserialize, retry }),
      // A ticket bought weeks ahead must show at a door with no signal. Posts expire on their own.
      maxAge: Infinity,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ state, meta }) =>
          state.data !== undefined && meta?.persist !== 'never',
      },
    });
    closed.addEventListener('abort', stopSaving);
    const stopMakingRoom = onStorageFull(async () =>
      storage.setItem(KEY, JSON.stringify(keptOnly(deserialize(await storage.getItem(KEY))))),
    );
    closed.addEventListener('abort', stopMakingRoom);
    return restored;
  });
  onAccountClose(({ storage }) => {
    queryClient.clear();
    return storage.removeItem(KEY);
  });
}
