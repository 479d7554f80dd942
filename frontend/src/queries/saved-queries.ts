import { partialMatchKey, type DehydratedState, type QueryKey } from '@tanstack/react-query';
import { hasShape, isRecord, type Shape } from '../services/storage/stored-shape';

/** Release 1.1.0 and earlier wrote no version. */
const FIRST_VERSION = 1;

export type SavedQuery = DehydratedState['queries'][number] & { version?: number };

interface SavedFormat {
  /** Raise it when the data changes shape. Other queries keep what they saved. */
  version?: number;
  /** Brings older data up to date. Without it, or if it throws, that data is dropped. */
  upgrade?: (old: never, oldVersion: number) => unknown;
  /** What screens rely on. Data that lacks it is dropped, and fetched again. */
  shape?: Shape;
}

const formats: [prefix: QueryKey, format: SavedFormat][] = [];

/** For every query whose key starts with `prefix`; the longest prefix wins. Call it when wiring. */
export function describeSavedQuery(prefix: QueryKey, format: SavedFormat): void {
  formats.push([prefix, format]);
  formats.sort(([a], [b]) => b.length - a.length);
}

function formatOf(queryKey: QueryKey): SavedFormat {
  return formats.find(([prefix]) => partialMatchKey(queryKey, prefix))?.[1] ?? {};
}

export function savedVersionOf(queryKey: QueryKey): number {
  return formatOf(queryKey).version ?? FIRST_VERSION;
}

/** The shape of a list that is paged by cursor. */
export function pagesShape(item: Shape): Shape {
  return { pages: [{ items: [item] }], pageParams: Array.isArray };
}

const SAVED_QUERY: Shape = {
  queryKey: Array.isArray,
  queryHash: 'string',
  version: 'number?',
  state: { dataUpdatedAt: 'number', status: 'string' },
};

function isPlausible(data: unknown): boolean {
  const isPaged = isRecord(data) && ('pages' in data || 'pageParams' in data);
  return isPaged ? hasShape(data, pagesShape({})) : data !== undefined;
}

/** A stored query in today's format, or undefined if it cannot be trusted. */
export function readSavedQuery(stored: unknown): SavedQuery | undefined {
  if (!hasShape<SavedQuery>(stored, SAVED_QUERY)) return undefined;
  const { version = FIRST_VERSION, upgrade, shape = isPlausible } = formatOf(stored.queryKey);
  const storedVersion = stored.version ?? FIRST_VERSION;
  if (storedVersion > version) return undefined;
  try {
    const { state } = stored;
    const data =
      storedVersion < version ? upgrade?.(state.data as never, storedVersion) : state.data;
    return hasShape(data, shape) ? { ...stored, version, state: { ...state, data } } : undefined;
  } catch {
    return undefined;
  }
}
