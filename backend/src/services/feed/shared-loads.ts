import DataLoader from 'dataloader';
import { perServer, type Context } from '../../context';
import type { ExactCache } from '../plumbing/exact-cache';

/**
 * A server that is cut off keeps nothing, and an area is too much to load for each request. So it
 * loads one batch at a time, and all who ask meanwhile share the next, which holds their writes.
 */
export function sharingLoads<Key, Value>(cache: ExactCache<Key, Value>): ExactCache<Key, Value> {
  const loaderOf = perServer((context) => {
    let loading: Promise<Value[]> = Promise.resolve([]);
    return new DataLoader<Key, Value>(
      async (keys) => {
        const distinct = [...new Set(keys)];
        const values = await (loading = cache.getMany(context, distinct));
        const byKey = new Map(distinct.map((key, index) => [key, values[index]!]));
        return keys.map((key) => byKey.get(key)!);
      },
      { cache: false, batchScheduleFn: (start) => void loading.then(start, start) },
    );
  });
  const getMany = (context: Context, keys: readonly Key[]): Promise<Value[]> =>
    context.deferred || context.bus.isConnected()
      ? cache.getMany(context, keys)
      : Promise.all(keys.map((key) => loaderOf(context).load(key)));
  return { getMany, get: async (context, key) => (await getMany(context, [key]))[0]! };
}
