import { HOUR_MS } from '@nightlife/contract/limits';
import { eq, sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { fromNow } from '../../src/clock';
import { users } from '../../src/db/schema/users';
import { toApiError } from '../../src/middleware/error-reply';
import { accountChanged } from '../../src/services/auth/viewer';
import { defineJob, defineTask } from '../../src/services/jobs/job';
import { emitToRoom, emitToUsers, joinRoom, leaveRoom } from '../../src/services/live/events';
import { eventsLost } from '../../src/services/plumbing/signals';
import { afterCommit, lockKey, transact } from '../../src/services/plumbing/transact';
import { useServer } from '../support/server';

const work = vi.fn<(payload: string) => Promise<void>>(async () => {});
const sweep = vi.fn(async () => {});
const job = defineJob<string>('test-job', (_context, payload) => work(payload));
const roomsOf = vi.fn(async (): Promise<string[]> => []);
const server = useServer({ LOG_LEVEL: 'silent' }, [
  { jobs: [job, defineTask('test-task', HOUR_MS, sweep)], roomsOf },
]);

beforeEach(() => void vi.resetAllMocks());

const removal = (postId: string) => ['post.removed', { postId }] as const;

describe('a transaction', () => {
  it('refuses a query on the outer context, and the database carries on', async () => {
    const { context } = server;
    await expect(transact(context, () => context.db.$count(users))).rejects.toMatchObject({
      cause: { message: expect.stringContaining("must use that transaction's context") },
    });
    expect(await context.db.$count(users)).toBeTypeOf('number');
  });

  it('leaves no row, event, job or callback behind when it fails', async () => {
    const person = await server.signUp();
    const live = await person.connect();
    const callback = vi.fn();
    const failing = transact(server.context, async (tx) => {
      await tx.db.delete(users).where(eq(users.id, person.id));
      emitToUsers(tx, [person.id], ...removal('rolled back'));
      await job.enqueue(tx, 'rolled back');
      afterCommit(tx, callback);
      await tx.db.execute(sql`select 1 / 0`).catch(() => {});
    });
    await expect(failing).rejects.toThrow();

    await server.finishJobs();
    await live.settle();
    expect([live.events, work.mock.calls, callback.mock.calls]).toEqual([[], [], []]);
    expect((await person.get('/me')).status).toBe(200);
  });

  it('holds its events until it commits', async () => {
    const person = await server.signUp();
    const live = await person.connect();
    await transact(server.context, async (tx) => {
      emitToUsers(tx, [person.id], ...removal('held'));
      await live.settle();
      expect(live.events).toEqual([]);
    });
    expect(await live.next('post.removed')).toEqual({ postId: 'held' });
  });

  it('takes turns with others that lock the same key', async () => {
    const { id } = await server.signUp({ displayName: 'xx' });
    const append = () =>
      transact(server.context, async (tx) => {
        await lockKey(tx, id);
        const [user] = await tx.db.select().from(users).where(eq(users.id, id));
        const displayName = `${user!.displayName}x`;
        await tx.db.update(users).set({ displayName }).where(eq(users.id, id));
        return displayName.length;
      });
    expect(Math.max(...(await Promise.all(Array.from({ length: 20 }, append))))).toBe(22);
  });
});

describe('jobs', () => {
  it('are retried with growing pauses until they succeed, then never again', async () => {
    work.mockRejectedValue(new Error('provider is down'));
    await job.enqueue(server.context, 'refund');
    for (let round = 0; round < 8; round++) await server.advance(HOUR_MS);
    const attempts = work.mock.calls.length;
    expect(attempts).toBeGreaterThanOrEqual(9);
    await server.advance(60_000);
    expect(work).toHaveBeenCalledTimes(attempts);

    work.mockResolvedValue();
    await server.advance(HOUR_MS);
    await server.advance(HOUR_MS);
    expect(work).toHaveBeenCalledTimes(attempts + 1);
  });

  it('wait for their time, through a restart', async () => {
    await job.enqueue(server.context, '123', fromNow(server.context.clock, HOUR_MS));
    await server.restart();
    await server.advance(HOUR_MS / 2);
    expect(work).not.toHaveBeenCalled();
    await server.advance(HOUR_MS / 2);
    expect(work.mock.calls).toEqual([['123']]);
  });

  it('recur by the clock', async () => {
    await server.advance(0);
    await server.finishJobs();
    expect(sweep).toHaveBeenCalledTimes(1);
    server.context.clock.setOffset(server.now().getTime() + HOUR_MS + 1000 - Date.now());
    await server.finishJobs();
    expect(sweep).toHaveBeenCalledTimes(2);
  });
});

describe('live events', () => {
  it('reach a room in order, but not those excepted or gone', async () => {
    const people = await Promise.all([server.signUp(), server.signUp(), server.signUp()]);
    const ids = people.map(({ id }) => id);
    const lives = await Promise.all(people.map((person) => person.connect()));
    await transact(server.context, async (tx) => {
      joinRoom(tx, ids, 'club');
      emitToRoom(tx, 'club', ...removal('first'), [ids[1]!]);
      leaveRoom(tx, [ids[2]!], 'club');
      emitToRoom(tx, 'club', ...removal('second'));
      emitToUsers(tx, [], ...removal('nobody'));
    });
    await Promise.all(lives.map((live) => live.settle()));
    expect(lives.map((live) => live.received('post.removed').map(({ postId }) => postId))).toEqual([
      ['first', 'second'],
      ['second'],
      ['first'],
    ]);
  });

  it('skip a room that was lost during the handshake', async () => {
    const person = await server.signUp();
    roomsOf.mockImplementationOnce(async () => {
      leaveRoom(server.context, [person.id], 'backstage');
      return ['backstage'];
    });
    const live = await person.connect();
    emitToRoom(server.context, 'backstage', ...removal('secret'));
    await live.settle();
    expect(live.events).toEqual([]);
  });

  it('are repaired after a loss: rooms are read again and clients told to catch up', async () => {
    roomsOf.mockResolvedValue(['old']);
    const live = await (await server.signUp()).connect();
    roomsOf.mockResolvedValue(['new']);
    eventsLost.send(server.context, null);
    await live.next('resync');

    for (const room of ['old', 'new']) emitToRoom(server.context, room, ...removal(room));
    await live.settle();
    expect(live.received('post.removed')).toEqual([{ postId: 'new' }]);
  });

  it('stop at once for a banned account', async () => {
    const person = await server.signUp();
    const live = await person.connect();
    await transact(server.context, async (tx) => {
      await tx.db.update(users).set({ bannedAt: tx.clock.now() }).where(eq(users.id, person.id));
      accountChanged.send(tx, { userId: person.id });
    });
    expect(await person.get('/me')).toMatchObject({ status: 403, body: { banned: true } });
    await live.closed;
    expect(live.received('account.closed')).toEqual([{ reason: 'banned' }]);
    await expect(person.connect()).rejects.toMatchObject({ data: { status: 403, banned: true } });
  });
});

it('asks the client to try again when every attempt has met a deadlock', async () => {
  const deadlock = sql.raw("do $$ begin raise exception using errcode = '40P01'; end $$");
  const failure = await transact(server.context, (tx) => tx.db.execute(deadlock)).catch((e) => e);
  expect(toApiError(server.context, failure)).toMatchObject({ status: 503, retryAfterSeconds: 5 });
});
