import { expect, test, vi } from 'vitest';
import { createSoloBus } from '../../adapters/bus/bus';
import type { Context } from '../../context';
import { defineExactCache, type CacheEditor } from './exact-cache';
import { cachesStale } from './signals';

function setUp() {
  const context = { database: {}, bus: createSoloBus() } as Context;
  const stored = { value: 'old' };
  const load = vi.fn(async (_context: Context, keys: readonly string[]) =>
    keys.map(() => ({ ...stored })),
  );
  const editors: CacheEditor<string, typeof stored>[] = [];
  const cache = defineExactCache({
    maxEntries: 10,
    load,
    keepExact: (_context, editor) => void editors.push(editor),
  });
  const read = async (from = context) => (await cache.get(from, 'a')).value;
  return { context, stored, load, cache, read, editor: () => editors[0]! };
}

test('loads what is missing in one call, and only once', async () => {
  const { context, cache, load } = setUp();
  await Promise.all([cache.getMany(context, ['a', 'b']), cache.getMany(context, ['b', 'c', 'a'])]);
  expect(load.mock.calls.map(([, keys]) => keys)).toEqual([['a', 'b'], ['c']]);
});

test('a drop during a load keeps that load out of the cache', async () => {
  const { stored, read, editor } = setUp();
  const early = read();
  stored.value = 'new';
  editor().drop('a');
  expect([await early, await read()]).toEqual(['old', 'new']);
});

test('an update during a load is applied before the next reader is answered', async () => {
  const { read, editor, load } = setUp();
  void read();
  editor().update('a', async (entry) => void (entry.value = await Promise.resolve('new')));
  expect(await read()).toBe('new');
  expect(load).toHaveBeenCalledOnce();
});

test('a failed load or update is not kept', async () => {
  const { stored, read, editor, load } = setUp();
  load.mockRejectedValueOnce(new Error('down'));
  await expect(read()).rejects.toThrow('down');
  expect(await read()).toBe('old');
  stored.value = 'new';
  editor().update('a', () => Promise.reject(new Error('down')));
  await expect(read()).rejects.toThrow('down');
  expect(await read()).toBe('new');
});

test('is passed over in a transaction, while cut off, and after lost signals', async () => {
  const { context, stored, read } = setUp();
  await read();
  stored.value = 'new';
  expect(await read()).toBe('old');
  expect(await read({ ...context, deferred: { signals: [], callbacks: [] } })).toBe('new');
  expect(await read({ ...context, bus: { ...context.bus, isConnected: () => false } })).toBe('new');
  cachesStale.send(context, null);
  expect(await read()).toBe('new');
});
