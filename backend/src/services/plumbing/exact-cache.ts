import { LRUCache } from 'lru-cache';
import { perServer, type Context } from '../../context';
import { cachesStale } from './signals';

/** A copy of database state that never expires: signals keep it right. */
export interface ExactCache<Key, Value> {
  get(context: Context, key: Key): Promise<Value>;
  /** Whatever is missing is loaded with one query. */
  getMany(context: Context, keys: readonly Key[]): Promise<Value[]>;
}

/** What a cache's signal listeners may do to it. Later readers wait for the outcome. */
export interface CacheEditor<Key, Value> {
  drop(key: Key): void;
  /** A load that is under way may or may not hold the change, so `change` must be idempotent. */
  update(key: Key, change: (value: Value) => void | Promise<void>): void;
}

interface Definition<Key, Value> {
  maxEntries: number;
  /** Gives one value for each key, in their order. */
  load(context: Context, keys: readonly Key[]): Promise<Value[]>;
  keepExact(context: Context, editor: CacheEditor<Key, Value>): void;
}

/** A transaction must see its own writes, and a server that is cut off hears of no others. */
export function mayUseCaches(context: Context): boolean {
  return !context.deferred && context.bus.isConnected();
}

export function defineExactCache<Key extends string | number, Value>({
  maxEntries,
  load,
  keepExact,
}: Definition<Key, Value>): ExactCache<Key, Value> {
  // Entries are promises, so a signal that arrives during a load is ordered after that load.
  const storeOf = perServer((context) => {
    const entries = new LRUCache<Key, Promise<Value>>({ max: maxEntries });
    const put = (key: Key, entry: Promise<Value>): Promise<Value> => {
      entries.set(key, entry);
      entry.catch(() => entries.peek(key) === entry && entries.delete(key));
      return entry;
    };
    cachesStale.listen(context, () => entries.clear());
    keepExact(context, {
      drop: (key) => void entries.delete(key),
      update(key, change) {
        const changed = entries.peek(key)?.then(async (value) => {
          await change(value);
          return value;
        });
        if (changed) void put(key, changed);
      },
    });
    return { entries, put };
  });

  function getMany(context: Context, keys: readonly Key[]): Promise<Value[]> {
    if (!mayUseCaches(context)) return load(context, keys);
    const { entries, put } = storeOf(context);
    const found = keys.map((key) => entries.get(key));
    const missing = keys.filter((_, index) => !found[index]);
    if (missing.length === 0) return Promise.all(found as Promise<Value>[]);

    const loading = load(context, missing);
    const slice = (position: number): Promise<Value> => loading.then((values) => values[position]!);
    let next = 0;
    return Promise.all(keys.map((key, index) => found[index] ?? put(key, slice(next++))));
  }

  return { getMany, get: async (context, key) => (await getMany(context, [key]))[0]! };
}
