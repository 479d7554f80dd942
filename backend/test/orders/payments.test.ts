import { HOUR_MS, ORDER_HOLD_MS } from '@nightlife/contract/limits';
import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import type { WebhookRequest } from '../../src/adapters/payments/payment-provider';
import { finishSession, signOutcome } from '../../src/dev/payments/stand-in-provider';
import type { Person } from '../support/person';
import { useServer } from '../support/server';
import { booksOf, BoxOffice, reread, statusOf, tickets } from './box-office';

const server = useServer({ LOG_LEVEL: 'silent' });
let ada: Person;
let ben: Person;

beforeAll(async () => {
  ada = await server.signUp({ displayName: 'Ada' });
  ben = await server.signUp({ displayName: 'Ben' });
});
afterEach(() => vi.restoreAllMocks());

const provider = () => server.context.payments!;
const deliver = ({ body, headers }: WebhookRequest) =>
  server.nobody.request('POST', '/payments/webhook', body, headers);

describe('results', () => {
  it('counts paid, paid, failed as one sale', async () => {
    const office = await BoxOffice.open(server);
    const order = await office.buy(ada, { quantity: 2 });
    await office.report(order, 'paid');
    await office.report(order, 'failed');
    await server.finishJobs();
    expect(await reread(ada, order)).toEqual(order);
    expect(await office.stock()).toMatchObject({ sold: 2, available: 8 });
    expect(await booksOf(server, order)).toMatchObject({ refundId: null });
  });

  it.each(['failed', 'cancelled'] as const)(
    'releases the stock of a %s payment',
    async (result) => {
      const office = await BoxOffice.open(server, tickets(1));
      const order = await office.order(ada);
      await office.report(order, result);
      expect(await reread(ada, order)).toMatchObject({ status: result, qrCode: null });
      expect(await office.stock()).toMatchObject({ available: 1 });
    },
  );

  it('believes neither an unsigned result nor the return page', async () => {
    const office = await BoxOffice.open(server);
    const order = await office.order(ada);
    const { body } = await finishSession(server.context, order.id, 'paid');
    expect((await deliver({ body, headers: {} })).status).toBe(403);
    expect((await server.nobody.get('/payments/return')).status).toBe(200);
    expect(await statusOf(ada, order)).toBe('pending');
  });

  it.each([
    ['another amount', { amountMinor: 1999 }, 'pending'],
    ['another currency', { currency: 'USD' }, 'pending'],
    ['an order that is already paid', {}, 'paid'],
  ])('refunds a payment for %s', async (_case, difference, status) => {
    const office = await BoxOffice.open(server);
    const order = await (status === 'paid' ? office.buy(ada) : office.order(ada));
    const refund = vi.spyOn(provider(), 'refund').mockResolvedValue('confirmed');
    const payment = {
      paymentId: `odd-${order.id}`,
      amountMinor: 2000,
      currency: 'EUR',
      ...difference,
    };
    await deliver(signOutcome(server.context, { result: 'paid', orderId: order.id, ...payment }));
    await server.finishJobs();
    expect(await statusOf(ada, order)).toBe(status);
    expect(refund).toHaveBeenCalledExactlyOnceWith(expect.objectContaining(payment));
  });

  it('accepts and ignores a result for an order of another shop', async () => {
    const webhook = signOutcome(server.context, { result: 'failed', orderId: 'shop-17' });
    expect((await deliver(webhook)).status).toBe(204);
  });

  it('takes an answer from the stand-in’s own page, and shows text as typed', async () => {
    const office = await BoxOffice.open(server, { ...tickets(1), title: '<b>hi</b>' });
    const order = await office.order(ada);
    const page = await (await fetch(order.paymentUrl!)).text();
    expect(page).toContain('€20.00');
    expect(page).toContain('&#60;b&#62;hi');
    const answer = await fetch(`${order.paymentUrl}/paid`, {
      method: 'POST',
      body: new URLSearchParams(),
    });
    expect(answer.url).toBe(`${server.url}/api/payments/return`);
    expect(await statusOf(ada, order)).toBe('paid');
  });
});

describe('late and lost results', () => {
  it('honours a payment for an expired order while stock remains', async () => {
    const office = await BoxOffice.open(server, tickets(1));
    const order = await office.order(ada);
    await server.advance(ORDER_HOLD_MS);
    await office.report(order, 'paid');
    expect(await statusOf(ada, order)).toBe('paid');
  });

  it.each([
    ['another buyer holds the ticket', (office: BoxOffice) => office.order(ben)],
    ['the type was removed', (office: BoxOffice) => office.edit({ ticketTypes: [] })],
    ['the party was cancelled', (office: BoxOffice) => office.cancel()],
  ])('refunds a late payment when %s', async (_case, meanwhile) => {
    const office = await BoxOffice.open(server, tickets(1));
    const order = await office.order(ada);
    await office.report(order, 'failed');
    await meanwhile(office);
    await office.report(order, 'paid');
    await server.finishJobs();
    expect(await reread(ada, order)).toMatchObject({ status: 'refunded', qrCode: null });
    expect(await booksOf(server, order)).toMatchObject({ refundId: expect.any(String) });
  });

  it('looks a lost result up before the hold is dropped, across a restart', async () => {
    const office = await BoxOffice.open(server, tickets(1));
    const order = await office.order(ada);
    await finishSession(server.context, order.id, 'paid');
    await server.restart();
    await server.setClock(new Date(Date.parse(order.holdExpiresAt!) - 30_000));
    expect(await statusOf(ada, order)).toBe('paid');
  });

  it('drops the hold while the provider is down, and finds the payment later', async () => {
    const office = await BoxOffice.open(server, tickets(1));
    const order = await office.order(ada);
    await finishSession(server.context, order.id, 'paid');
    const lookUp = vi.spyOn(provider(), 'lookUp').mockRejectedValue(new Error('down'));
    await server.advance(ORDER_HOLD_MS);
    expect(await statusOf(ada, order)).toBe('cancelled');
    lookUp.mockRestore();
    await server.advance(HOUR_MS);
    expect(await statusOf(ada, order)).toBe('paid');
  });
});

describe('a cancelled party', () => {
  it('shows refund pending until a retry is confirmed, and refunds once', async () => {
    const office = await BoxOffice.open(server);
    const order = await office.buy(ada);
    const refund = vi.spyOn(provider(), 'refund').mockRejectedValue(new Error('down'));
    await office.cancel();
    await server.finishJobs();
    expect(await reread(ada, order)).toMatchObject({ status: 'refund_pending', qrCode: null });

    refund.mockResolvedValue('pending');
    await server.advance(HOUR_MS);
    expect(await statusOf(ada, order)).toBe('refund_pending');

    refund.mockRestore();
    const retry = vi.spyOn(provider(), 'refund');
    await server.advance(HOUR_MS);
    await office.report(order, 'paid');
    await server.advance(HOUR_MS);
    expect(await statusOf(ada, order)).toBe('refunded');
    expect(retry).toHaveBeenCalledExactlyOnceWith(
      expect.objectContaining({ amountMinor: 2000, currency: 'EUR' }),
    );
  });

  it('cancels free and unpaid orders, and sells no more', async () => {
    const office = await BoxOffice.open(server, {
      ticketTypes: [...tickets(5).ticketTypes, { name: 'Guest list', priceMinor: 0, quantity: 5 }],
    });
    const free = await office.order(ada, { itemId: office.party.ticketTypes[1]!.id });
    const unpaid = await office.order(ben);
    await office.cancel();
    expect([await statusOf(ada, free), await statusOf(ben, unpaid)]).toEqual([
      'cancelled',
      'cancelled',
    ]);
    expect((await office.tryOrder(ada)).status).toBe(409);
  });
});

describe('accounts that close', () => {
  it('keeps a deleted buyer’s paid order without a name, and refunds their late payment', async () => {
    const office = await BoxOffice.open(server);
    const leaver = await server.signUp();
    const paid = await office.buy(leaver);
    const unpaid = await office.order(leaver);
    await leaver.call('DELETE /me');
    await office.report(unpaid, 'paid');
    await server.finishJobs();

    const { body } = await office.host.get(`/parties/${office.party.id}/reservations`);
    expect(body.items).toMatchObject([{ id: paid.id, status: 'paid', buyer: null }]);
    expect(await booksOf(server, unpaid)).toMatchObject({ refundId: expect.any(String) });
  });

  it('stops a banned host’s sales, and refunds a payment that was under way', async () => {
    const office = await BoxOffice.open(server);
    const order = await office.order(ada);
    const moderator = await server.moderator();
    await ben.call('POST /reports', {
      body: { targetKind: 'user', targetId: office.host.id, reason: 'Fake tickets' },
    });
    const [report] = (await moderator.call('GET /reports')).items;
    await moderator.call('POST /reports/:id/resolution', {
      params: { id: report!.id },
      body: { action: 'ban' },
    });

    expect((await office.tryOrder(ben)).body.code).toBe('sales_closed');
    await office.report(order, 'paid');
    await server.finishJobs();
    expect(await statusOf(ada, order)).toBe('refunded');
  });
});
