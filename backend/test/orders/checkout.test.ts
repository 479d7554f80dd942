import { randomUUID } from 'node:crypto';
import { ORDER_HOLD_MS } from '@nightlife/contract/limits';
import { afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { addDevice, pushesTo } from '../support/partying';
import type { Person } from '../support/person';
import { useServer } from '../support/server';
import { BoxOffice, reread, statusOf, TABLE, tickets } from './box-office';

const server = useServer({ LOG_LEVEL: 'silent' });
let ada: Person;
let ben: Person;

beforeAll(async () => {
  ada = await server.signUp({ displayName: 'Ada' });
  ben = await server.signUp({ displayName: 'Ben' });
});
afterEach(() => vi.restoreAllMocks());

describe('ordering', () => {
  it('holds the stock, and gives a QR code only once paid', async () => {
    const office = await BoxOffice.open(server);
    const live = await ada.connect();
    const order = await office.order(ada, { quantity: 3 });
    expect(order).toMatchObject({
      status: 'pending',
      totalMinor: 6000,
      currency: 'EUR',
      qrCode: null,
    });
    expect(await office.stock()).toMatchObject({ sold: 0, available: 7 });

    await office.report(order, 'paid');
    const paid = await live.next('order.changed', ({ status }) => status === 'paid');
    expect(paid).toMatchObject({
      admits: 3,
      paymentUrl: null,
      qrCode: expect.stringMatching(/^[\w-]{24}$/),
    });
    expect((await ada.call('GET /orders')).items[0]).toEqual(paid);
    expect(await office.stock()).toMatchObject({ sold: 3, available: 7 });
    expect((await ada.get(`/parties/${office.party.id}`)).body.myRsvp).toBeNull();
    expect((await ben.get(`/orders/${order.id}`)).status).toBe(404);
  });

  it('refuses two tickets when one is left, and starts no payment', async () => {
    const office = await BoxOffice.open(server, tickets(1));
    const createSession = vi.spyOn(server.context.payments!, 'createSession');
    expect(await office.tryOrder(ada, { quantity: 2 })).toMatchObject({
      status: 409,
      body: { message: 'Only 1 left' },
    });
    expect(createSession).not.toHaveBeenCalled();
  });

  it.each([
    [{ quantity: 0 }, 422],
    [{ quantity: 11 }, 422],
    [{ kind: 'table' as const }, 404],
    [{ itemId: randomUUID() }, 404],
    [{ partyId: randomUUID() }, 404],
    [{ expectedTotalMinor: 1500 }, 409],
  ])('refuses an order with %j', async (input, status) => {
    const office = await BoxOffice.open(server, tickets(20));
    expect((await office.tryOrder(ada, input)).status).toBe(status);
  });

  it('returns the first order for a repeated client id, even when sold out', async () => {
    const office = await BoxOffice.open(server, tickets(1));
    const clientId = randomUUID();
    const [first, second] = await Promise.all([
      office.order(ada, { clientId }),
      office.order(ada, { clientId }),
    ]);
    expect(second).toEqual(first);
    await office.report(first, 'paid');
    expect(await office.order(ada, { clientId })).toMatchObject({ id: first.id, status: 'paid' });
  });

  it('replaces a pending order, but not with one that is refused', async () => {
    const office = await BoxOffice.open(server, tickets(3));
    const first = await office.order(ada, { quantity: 2 });
    await office.tryOrder(ada, { quantity: 4 });
    expect(await statusOf(ada, first)).toBe('pending');
    await office.order(ada, { quantity: 3 });
    expect(await statusOf(ada, first)).toBe('cancelled');
  });

  it('releases a hold after ten minutes', async () => {
    const office = await BoxOffice.open(server, tickets(1));
    const order = await office.order(ada);
    await server.advance(ORDER_HOLD_MS - 60_000);
    expect(await office.read()).toMatchObject({ soldOut: true, priceFromMinor: null });
    await server.advance(60_000);
    expect(await reread(ada, order)).toMatchObject({ status: 'cancelled', ending: 'expired' });
    expect(await office.read()).toMatchObject({ soldOut: false, priceFromMinor: 2000 });
  });

  it('tells those who watch the party when it is about to sell out', async () => {
    const office = await BoxOffice.open(server, tickets(2));
    const live = await ben.connect();
    await live.send('screens.watch', { venueIds: [], postIds: [], partyIds: [office.party.id] });
    await office.order(ada);
    expect(await live.next('party.stock')).toMatchObject({ ticketTypes: [{ available: 1 }] });
  });

  it('charges a table its price, and records the minimum spend and party size', async () => {
    const office = await BoxOffice.open(server, { tablePackages: [TABLE] });
    expect((await office.tryOrder(ada, { ...office.table, partySize: 7 })).status).toBe(422);
    expect(await office.buy(ada, { ...office.table, partySize: 4 })).toMatchObject({
      totalMinor: 15000,
      minSpendMinor: 40000,
      partySize: 4,
      admits: TABLE.capacity,
    });
    expect((await office.read()).tablePackages[0]).toMatchObject({ sold: 1, available: 1 });
  });

  it('sells nothing for a draft, or once the party has ended', async () => {
    const draft = await BoxOffice.open(server, { ...tickets(5), status: 'draft' });
    expect((await draft.tryOrder(ada)).status).toBe(404);
    const office = await BoxOffice.open(server);
    await server.setClock(office.party.endsAt);
    expect((await office.tryOrder(ada)).body.code).toBe('sales_closed');
  });

  it('gives the stock back when the provider opens no session', async () => {
    const office = await BoxOffice.open(server, tickets(1));
    vi.spyOn(server.context.payments!, 'createSession').mockRejectedValueOnce(new Error('down'));
    expect((await office.tryOrder(ada)).status).toBe(503);
    expect((await office.order(ben)).status).toBe('pending');
  });

  it('gives out free tickets, and nothing else, with no provider', async () => {
    const free = await BoxOffice.open(server, tickets(5, 0));
    const priced = await BoxOffice.open(server);
    vi.spyOn(server.context, 'payments', 'get').mockReturnValue(null);
    expect(await free.order(ada)).toMatchObject({ status: 'paid', qrCode: expect.any(String) });
    expect((await priced.tryOrder(ada)).body.code).toBe('payments_not_set_up');
  });
});

describe('editing offers', () => {
  it('leaves an order with the name and price it was sold at', async () => {
    const office = await BoxOffice.open(server);
    const order = await office.order(ada);
    await office.editTicket({ name: 'Late entry', priceMinor: 3000 });
    await office.report(order, 'paid');
    expect(await reread(ada, order)).toMatchObject({
      status: 'paid',
      itemName: 'Entry',
      totalMinor: 2000,
    });
    expect(await office.order(ben)).toMatchObject({ itemName: 'Late entry', totalMinor: 3000 });
  });

  it('protects what is sold or held', async () => {
    const office = await BoxOffice.open(server);
    await office.buy(ada, { quantity: 2 });
    await office.order(ben);
    expect((await office.editTicket({ quantity: 2 })).status).toBe(409);
    expect((await office.edit({ ticketTypes: [] })).status).toBe(409);
    expect((await office.edit({ currency: 'JPY' })).status).toBe(409);
    expect((await office.editTicket({ quantity: 3 })).body.soldOut).toBe(true);
  });

  it('refuses an offer of another party, and a currency that does not exist', async () => {
    const [office, other] = [await BoxOffice.open(server), await BoxOffice.open(server)];
    expect((await office.editTicket({ id: other.ticket.id, priceMinor: 1 })).status).toBe(422);
    expect((await office.edit({ currency: 'EUO' })).status).toBe(422);
    expect(await other.stock()).toMatchObject({ priceMinor: 2000 });
  });
});

describe('outside dev mode', () => {
  it('sells paid offers only once a moderator has approved the host', async () => {
    const moderator = await server.moderator();
    const office = await BoxOffice.open(server, {
      ticketTypes: [...tickets(5).ticketTypes, { name: 'Guest list', priceMinor: 0, quantity: 5 }],
    });
    server.context.config.isDev = false;
    onTestFinished(() => void (server.context.config.isDev = true));
    const waiting = async () =>
      (await moderator.call('GET /host-approvals')).items.find(
        ({ person }) => person.id === office.host.id,
      );

    expect((await office.tryOrder(ada)).body.code).toBe('not_on_sale');
    expect((await office.order(ada, { itemId: office.party.ticketTypes[1]!.id })).status).toBe(
      'paid',
    );
    expect((await office.read()).awaitingHostApproval).toBe(true);
    expect((await waiting())?.parties).toEqual([
      { id: office.party.id, title: 'Night Shift', venueName: 'Cellar' },
    ]);
    expect((await office.host.put(`/host-approvals/${office.host.id}`)).status).toBe(403);

    await addDevice(office.host);
    const approve = () =>
      moderator.call('PUT /host-approvals/:userId', { params: { userId: office.host.id } });
    await Promise.all([approve(), approve()]);
    expect((await office.order(ada)).status).toBe('pending');
    expect(await waiting()).toBeUndefined();
    expect(await pushesTo(server, office.host)).toMatchObject([
      { title: 'Night Shift', body: expect.stringContaining('on sale') },
    ]);
  });
});
