import { expect, test, vi } from 'vitest';
import type { Context } from '../../context';
import { defineSharedRead } from './shared-read';

function setUp() {
  const context = { database: {} } as Context;
  const query = vi.fn(async (_context: Context, userIds: string[]) =>
    userIds.filter((userId) => userId !== 'nobody').map((userId) => ({ userId })),
  );
  const read = defineSharedRead(query);
  return { query, read: (userId: string) => read(context, userId) };
}

test('people who ask together share a query, and each gets their own rows', async () => {
  const { query, read } = setUp();
  expect(await Promise.all(['a', 'nobody', 'b'].map(read))).toEqual([
    [{ userId: 'a' }],
    [],
    [{ userId: 'b' }],
  ]);
  expect(query).toHaveBeenCalledTimes(1);
});

test('nobody is answered by a query that began before they asked', async () => {
  const { query, read } = setUp();
  let late: Promise<unknown> | undefined;
  query.mockImplementationOnce(async () => {
    late = read('a');
    return [];
  });
  expect(await read('a')).toEqual([]);
  expect(await late).toEqual([{ userId: 'a' }]);
});

test('a crowd is split, and a failure reaches only those who shared its query', async () => {
  const { query, read } = setUp();
  query.mockRejectedValueOnce(new Error('down'));
  const outcomes = await Promise.allSettled(Array.from({ length: 501 }, (_, n) => read(`${n}`)));
  expect(outcomes.filter(({ status }) => status === 'rejected')).toHaveLength(500);
  expect(outcomes.at(-1)).toEqual({ status: 'fulfilled', value: [{ userId: '500' }] });
});
