import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@nightlife/contract/limits';
import { describe, expect, it } from 'vitest';
import { addDevice, pushesTo } from '../support/partying';
import { useServer } from '../support/server';
import { booksOf, BoxOffice, reread, statusOf, tickets } from './box-office';

const server = useServer();

const refund = (office: BoxOffice, { id }: { id: string }, host = office.host) =>
  host.post(`/parties/${office.party.id}/refunds`, { orderId: id });

function undo(office: BoxOffice, { id: orderId }: { id: string }, keep?: number) {
  return office.host.call('DELETE /parties/:id/check-ins/:orderId', {
    params: { id: office.party.id, orderId },
    query: { keep },
  });
}

describe('a limit per person', () => {
  const limited = (maxPerPerson: number) => ({
    ticketTypes: [{ name: 'Guest list', priceMinor: 0, quantity: 20, maxPerPerson }],
  });

  it('counts all of a person’s orders, sent at once too, and nobody else’s', async () => {
    const office = await BoxOffice.open(server, limited(3));
    const ada = await server.signUp();

    const replies = await Promise.all([1, 2, 3].map(() => office.tryOrder(ada, { quantity: 2 })));

    const refusal = { code: 'over_limit', message: 'The limit is 3 per person, and you have 2.' };
    expect(replies.filter(({ status }) => status === 409).map(({ body }) => body)).toEqual([
      refusal,
      refusal,
    ]);
    await office.order(ada);
    await office.order(await server.signUp(), { quantity: 3 });
    expect(await office.stock()).toMatchObject({ sold: 6 });
  });

  it('holds for someone who pays both an order and the one that replaced it', async () => {
    const office = await BoxOffice.open(server, {
      ticketTypes: [{ name: 'Early bird', priceMinor: 500, quantity: 20, maxPerPerson: 2 }],
    });
    const ada = await server.signUp();
    const order = () => office.order(ada, { quantity: 2 });
    const [replaced, latest] = [await order(), await order()];
    for (const paid of [latest, replaced]) await office.report(paid, 'paid');
    await server.finishJobs();

    expect((await reread(ada, latest)).status).toBe('paid');
    expect((await reread(ada, replaced)).status).toBe('refunded');
    expect(await office.stock()).toMatchObject({ sold: 2 });
  });

  it('is absent unless set, stays through an edit that leaves it out, and is lifted by null', async () => {
    expect((await BoxOffice.open(server)).ticket.maxPerPerson).toBeNull();
    const office = await BoxOffice.open(server, limited(2));
    await office.editTicket({ name: 'Friends' });
    expect(await office.stock()).toMatchObject({ name: 'Friends', maxPerPerson: 2 });
    await office.editTicket({ maxPerPerson: null });
    expect((await office.order(await server.signUp(), { quantity: 5 })).status).toBe('paid');
  });
});

describe('undoing an admission', () => {
  it('lets the code in again, is safe to repeat, and never admits anyone', async () => {
    const office = await BoxOffice.open(server);
    const ada = await server.signUp();
    const order = await office.buy(ada, { quantity: 3 });
    await office.scan({ qrCode: order.qrCode, count: 3 });

    for (const keep of [1, 1, 2]) expect((await undo(office, order, keep)).admitted).toBe(1);

    expect((await office.scan({ qrCode: order.qrCode })).body.admitted).toBe(2);
    await undo(office, order);
    expect((await reread(ada, order)).admitted).toBe(0);
  });

  it("leaves another door's guests inside, and counts once when it is sent again", async () => {
    const office = await BoxOffice.open(server);
    const { id: orderId } = await office.buy(await server.signUp(), { quantity: 5 });
    for (const count of [1, 4]) await office.scan({ orderId, count });
    const sent = {
      params: { id: office.party.id, orderId },
      query: { count: 1, clientId: randomUUID() },
    };
    const takeBack = () => office.host.call('DELETE /parties/:id/check-ins/:orderId', sent);

    expect([await takeBack(), await takeBack()]).toMatchObject([{ admitted: 4 }, { admitted: 4 }]);
  });
});

describe('a check-in that is sent again', () => {
  it('admits once, and is not called used when it took the last place', async () => {
    const office = await BoxOffice.open(server);
    const { qrCode } = await office.buy(await server.signUp(), { quantity: 2 });

    for (const admitted of [1, 2]) {
      const checkIn = { qrCode, clientId: randomUUID() };
      const replies = await Promise.all([office.scan(checkIn), office.scan(checkIn)]);
      expect(replies.map(({ body }) => body.admitted)).toEqual([admitted, admitted]);
    }

    expect((await office.scan({ qrCode, clientId: randomUUID() })).body.code).toBe('already_used');
  });

  it('admits once although another door has scanned the order in between', async () => {
    const office = await BoxOffice.open(server);
    const { qrCode } = await office.buy(await server.signUp(), { quantity: 4 });
    const unanswered = { qrCode, clientId: randomUUID() };
    await office.scan(unanswered);
    await office.scan({ qrCode, clientId: randomUUID() });
    await office.scan({ qrCode });
    expect(await office.scan(unanswered)).toMatchObject({ status: 200, body: { admitted: 3 } });
  });
});

describe('refunding one order', () => {
  it('pays back once, voids the code, frees the stock and tells the buyer alone', async () => {
    const office = await BoxOffice.open(server, tickets(3));
    const [ada, ben] = [await server.signUp(), await server.signUp()];
    await addDevice(ada);
    const order = await office.buy(ada, { quantity: 2 });
    const kept = await office.buy(ben);

    const replies = await Promise.all([refund(office, order), refund(office, order)]);

    expect(replies.map(({ status }) => status)).toEqual([200, 200]);
    expect(await pushesTo(server, ada)).toMatchObject([
      { body: 'The host refunded your order of 2 × Entry.' },
    ]);
    await expect.poll(() => statusOf(ada, order)).toBe('refunded');
    expect((await booksOf(server, order))?.refundId).toEqual(expect.any(String));
    expect((await office.scan({ qrCode: order.qrCode })).body.code).toBe('ticket_void');
    expect(await office.stock()).toMatchObject({ sold: 1, available: 2 });
    expect(await statusOf(ben, kept)).toBe('paid');
  });

  it('cancels a free order', async () => {
    const office = await BoxOffice.open(server, tickets(1, 0));
    const order = await office.order(await server.signUp());
    expect((await refund(office, order)).body.status).toBe('cancelled');
    expect(await office.stock()).toMatchObject({ available: 1 });
  });

  it('is refused to a co-host, for another party’s order, and once the party has ended', async () => {
    const ada = await server.signUp();
    const coHosts = [{ username: ada.username, role: 'manager' as const }];
    const office = await BoxOffice.open(server, { ...tickets(5), coHosts });
    await ada.call('PUT /parties/:id/hosting', { params: { id: office.party.id } });
    const order = await office.buy(ada);
    const other = await BoxOffice.open(server);

    expect((await refund(office, order, ada)).status).toBe(403);
    expect((await refund(other, order)).status).toBe(404);
    await expect(undo(other, order)).rejects.toThrow(/404/);
    await server.setClock(new Date(Date.parse(office.party.endsAt) + DAY_MS));
    expect((await refund(office, order)).body.code).toBe('ended');
    expect(await statusOf(ada, order)).toBe('paid');
  });
});
