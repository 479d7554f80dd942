import { randomUUID } from 'node:crypto';
import { afterEach, beforeAll, expect, it, vi } from 'vitest';
import { users } from '../../src/db/schema/users';
import { startSession } from '../../src/services/auth/sessions';
import { Person } from '../support/person';
import { useServer } from '../support/server';
import { booksOf, BoxOffice, tickets } from './box-office';

const server = useServer();
let crowd: Person[];

// Written straight to the database: 500 sign-ups from one address would meet its rate limit.
beforeAll(async () => {
  const rows = Array.from({ length: 500 }, (_, number) => ({
    id: randomUUID(),
    username: `buyer${number}`,
    displayName: `Buyer ${number}`,
    birthDate: '1995-05-05',
    gender: 'woman' as const,
    createdAt: server.now(),
  }));
  await server.context.db.insert(users).values(rows);
  crowd = await Promise.all(
    rows.map(async ({ id }) => new Person(server, '', await startSession(server.context, id))),
  );
});
afterEach(() => vi.restoreAllMocks());

function tally(replies: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

it('gives the last ticket to one of 20 buyers, with one payment session', async () => {
  const office = await BoxOffice.open(server, tickets(1));
  const createSession = vi.spyOn(server.context.payments!, 'createSession');
  const replies = await Promise.all(crowd.slice(0, 20).map((buyer) => office.tryOrder(buyer)));
  expect(tally(replies)).toEqual({ 200: 1, 409: 19 });
  expect(createSession).toHaveBeenCalledOnce();
});

it('sells exactly 100 tickets to 500 racing buyers', { timeout: 180_000 }, async () => {
  const office = await BoxOffice.open(server, tickets(100));
  const replies = await Promise.all(
    crowd.map(async (buyer) => {
      const reply = await office.tryOrder(buyer);
      if (reply.status === 200) await office.report(reply.body, 'paid');
      return reply;
    }),
  );
  expect(tally(replies)).toEqual({ 200: 100, 409: 400 });
  expect(await office.stock()).toMatchObject({ sold: 100, available: 0 });
});

it('refunds every payment that races with a cancellation', async () => {
  const office = await BoxOffice.open(server, tickets(20));
  const orders = await Promise.all(crowd.slice(0, 20).map((buyer) => office.order(buyer)));
  const pay = (some: typeof orders) => some.map((order) => office.report(order, 'paid'));
  await Promise.all(pay(orders.slice(0, 5)));
  await Promise.all([...pay(orders.slice(0, 12)), office.cancel(), ...pay(orders.slice(12))]);
  await server.finishJobs();
  for (const order of orders)
    expect((await booksOf(server, order))?.refundId).toEqual(expect.any(String));
});
