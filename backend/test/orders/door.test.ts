import { referenceOf } from '@nightlife/contract/rules/order';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { ORDERS_PAGE_SIZE } from '../../src/services/orders/read-orders';
import type { Person } from '../support/person';
import { useServer } from '../support/server';
import { BoxOffice, reread, TABLE, tickets } from './box-office';

const server = useServer();
let ada: Person;
let ben: Person;

beforeAll(async () => {
  ada = await server.signUp({ displayName: 'Ada' });
  ben = await server.signUp({ displayName: 'Ben 100%_' });
});

describe('the door', () => {
  it('answers junk, a good code and the same code with unknown, admitted, already used', async () => {
    const office = await BoxOffice.open(server);
    const { qrCode } = await office.buy(ada);
    expect(await office.scan({ qrCode: 'junk' })).toMatchObject({ status: 404 });
    expect((await office.scan({ qrCode })).body).toMatchObject({
      admitted: 1,
      buyer: { displayName: 'Ada' },
    });
    expect(await office.scan({ qrCode })).toMatchObject({
      status: 409,
      body: { code: 'already_used' },
    });
  });

  it('admits a group one by one or together, and never more than it covers', async () => {
    const office = await BoxOffice.open(server, { tablePackages: [TABLE] });
    const order = await office.buy(ada, { ...office.table, partySize: 2 });
    expect((await office.scan({ qrCode: order.qrCode })).body).toMatchObject({
      admitted: 1,
      admits: 6,
    });
    expect((await office.scan({ orderId: order.id, count: 6 })).body.code).toBe('too_many_guests');
    expect((await office.scan({ orderId: order.id, count: 5 })).body.admitted).toBe(6);
    expect((await reread(ada, order)).admitted).toBe(6);
  });

  it('admits a ticket once when two doors scan it together', async () => {
    const office = await BoxOffice.open(server, {
      ...tickets(10),
      coHosts: [{ username: ben.username, role: 'manager' }],
    });
    const { qrCode } = await office.buy(ada);
    expect((await office.scan({ qrCode }, ben)).status).toBe(403);
    await ben.call('PUT /parties/:id/hosting', { params: { id: office.party.id } });

    const doors = [office.host, ben, office.host, ben];
    const replies = await Promise.all(doors.map((door) => office.scan({ qrCode }, door)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });

  it('is not found at a party that is missing, or a draft of someone else', async () => {
    const draft = await BoxOffice.open(server, { ...tickets(10), status: 'draft' });
    for (const id of [randomUUID(), draft.party.id]) {
      expect((await ada.post(`/parties/${id}/check-ins`, { qrCode: 'any' })).status).toBe(404);
      expect((await ada.get(`/parties/${id}/reservations`)).status).toBe(404);
    }
  });

  it('refuses unpaid orders, other parties’ codes and refunded tickets', async () => {
    const [office, other] = [await BoxOffice.open(server), await BoxOffice.open(server)];
    const { qrCode } = await office.buy(ada);
    expect((await office.scan({ orderId: (await office.order(ben)).id })).status).toBe(404);
    expect((await other.scan({ qrCode })).status).toBe(404);
    await office.cancel();
    expect(await office.scan({ qrCode })).toMatchObject({
      status: 409,
      body: { code: 'ticket_void' },
    });
  });
});

describe('reservations', () => {
  const list = (office: BoxOffice, query = {}) =>
    office.host.call('GET /parties/:id/reservations', { params: { id: office.party.id }, query });

  it('shows hosts alone who bought what, with totals and search, whoever is blocked', async () => {
    const office = await BoxOffice.open(server, { ...tickets(10), tablePackages: [TABLE] });
    const live = await office.host.connect();
    const { qrCode } = await office.buy(ada, { quantity: 2 });
    expect(await live.next('reservations.changed')).toMatchObject({
      reservations: [{ buyer: { id: ada.id } }],
      totals: { tickets: 2 },
    });
    await office.buy(ben, { ...office.table, partySize: 5 });
    await office.order(ada);
    await office.scan({ qrCode });
    await ada.call('PUT /blocks/:userId', { params: { userId: office.host.id } });

    const { items, totals } = await list(office);
    expect(items.map(({ buyer }) => buyer?.id)).toEqual([ben.id, ada.id]);
    expect(totals).toEqual({ tickets: 2, tables: 1, guests: 8, admitted: 1, revenueMinor: 19000 });
    expect((await list(office, { q: '%' })).items).toEqual([]);
    for (const q of ['100%_', 'BOOTH', `@${ben.username}`]) {
      expect((await list(office, { q })).items).toMatchObject([{ buyer: { id: ben.id } }]);
    }
    expect((await ben.get(`/parties/${office.party.id}/reservations`)).status).toBe(403);
  });

  it('finds a guest however their name is typed, and an order by its reference', async () => {
    const office = await BoxOffice.open(server, tickets(10, 0));
    const order = await office.order(await server.signUp({ displayName: "Aydın O'Hara" }));
    await office.order(ada);
    for (const q of [
      'aydin',
      'O’Hara',
      'hara AYDIN',
      'aydin entry',
      referenceOf(order.id),
      order.id,
    ]) {
      expect((await list(office, { q })).items, q).toMatchObject([{ id: order.id }]);
    }
  });

  it('pages without losing or repeating an order', async () => {
    const office = await BoxOffice.open(server, tickets(100, 0));
    const placed = await Promise.all(
      Array.from({ length: ORDERS_PAGE_SIZE + 2 }, () => office.order(ben)),
    );
    const first = await list(office);
    const second = await list(office, { cursor: first.nextCursor });
    const idsOf = (orders: { id: string }[]) => orders.map(({ id }) => id).sort();
    expect(idsOf([...first.items, ...second.items])).toEqual(idsOf(placed));
    expect(second.nextCursor).toBeNull();
  });
});
