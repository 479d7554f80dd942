import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nightlife/contract/limits';
import { beforeAll, describe, expect, it } from 'vitest';
import { BoxOffice, reread, statusOf, TABLE, tickets } from '../orders/box-office';
import {
  addDevice,
  ban,
  chatsOf,
  pushesTo,
  rsvp,
  signUpMany,
  throwParty,
} from '../support/partying';
import type { Person } from '../support/person';
import { addVenue, befriend, upload } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();

it("alerts of a stranger's invitations once, without their words, and only if strangers may write", async () => {
  const [host, friend, stranger, closed] = (await signUpMany(server, 4)) as [
    Person,
    Person,
    Person,
    Person,
  ];
  await befriend(host, friend);
  await closed.call('PUT /me/privacy', { body: { strangersMayMessage: false } });
  const invited = [friend, stranger, closed];
  for (const person of invited) await addDevice(person);
  const coHosts = invited.map(({ username }) => ({ username, role: 'performer' as const }));
  const { venue } = await throwParty(server, host, { coHosts });
  await throwParty(server, host, { coHosts, venueId: venue.id });

  const titlesFor = async (person: Person) =>
    (await pushesTo(server, person)).map(({ title }) => title);
  expect(await Promise.all(invited.map(titlesFor))).toEqual([
    ['Night Shift', 'Night Shift'],
    ['Co-host invitation'],
    [],
  ]);
  expect((await closed.call('GET /me/parties')).items).toHaveLength(2);
});

describe('editing', () => {
  it('takes one of two edits of the same version, and the other changes nothing', async () => {
    const office = await BoxOffice.open(server);
    const { version } = office.party;

    const replies = await Promise.all(
      ['One', 'Two'].map((title) => office.edit({ title, version })),
    );

    const [saved, refused] = replies.sort((a, b) => a.status - b.status);
    expect(refused).toMatchObject({ status: 409, body: { code: 'stale_version' } });
    expect(await office.read()).toMatchObject({ title: saved!.body.title, version: version + 1 });
  });

  it('is not refused because of an RSVP or a sale', async () => {
    const office = await BoxOffice.open(server);
    const ada = await server.signUp();
    await Promise.all([rsvp(ada, office.party), office.buy(ada)]);
    expect((await office.edit({ version: office.party.version })).status).toBe(200);
  });

  it('keeps a title and an offer on one line', async () => {
    const ticketTypes = [{ name: 'Early\nbird', priceMinor: 0, quantity: 1 }];
    const { party } = await BoxOffice.open(server, { title: 'Night\nShift\u202e', ticketTypes });
    expect(party).toMatchObject({ title: 'Night Shift', ticketTypes: [{ name: 'Early bird' }] });
  });
});

it.each([
  [1250, { ...tickets(5, 1250), tablePackages: [{ ...TABLE, priceMinor: 0 }] }],
  [TABLE.minSpendMinor, { tablePackages: [{ ...TABLE, priceMinor: 0 }] }],
  [TABLE.priceMinor, { ...tickets(0), tablePackages: [TABLE] }],
  [0, { ...tickets(5, 0), tablePackages: [TABLE] }],
])('prices a party from %i', async (priceFromMinor, offers) => {
  expect((await BoxOffice.open(server, offers)).party).toMatchObject({ priceFromMinor });
});

describe('a draft', () => {
  it('is deleted by its creator alone, with its chat and flyer', async () => {
    const [host, coHost] = [await server.signUp(), await server.signUp()];
    const coHosts = [{ username: coHost.username, role: 'manager' as const }];
    const flyerKey = await upload(host);
    const draft = await throwParty(server, host, {
      status: 'draft',
      coHosts,
      flyerKey,
      ...tickets(5),
    });
    await coHost.call('PUT /parties/:id/hosting', { params: draft });
    const path = `/parties/${draft.id}`;
    expect((await coHost.request('DELETE', path)).status).toBe(403);
    const published = await throwParty(server, host);
    expect((await host.request('DELETE', `/parties/${published.id}`)).status).toBe(409);

    await host.call('DELETE /parties/:id', { params: draft });

    for (const person of [host, coHost]) expect((await person.get(path)).status).toBe(404);
    expect((await coHost.call('GET /me/parties')).items).toEqual([]);
    expect(await chatsOf(coHost)).toEqual([]);
    expect((await host.get(`/media/${flyerKey}`)).status).toBe(404);
  });

  it("is made once by Duplicate, a week later on the venue's clock, with a flyer of its own", async () => {
    await server.setClock('2031-03-27T12:00:00Z');
    const host = await server.signUp();
    const party = await throwParty(server, host, {
      venueId: (await addVenue(host, { lat: 52.52, lng: 13.405 })).id,
      startsAt: '2031-03-28T23:00:00+01:00',
      endsAt: '2031-03-29T05:00:00+01:00',
      flyerKey: await upload(host),
      tablePackages: [TABLE],
      ...tickets(5),
    });
    const sent = { params: party, body: { clientId: randomUUID() } };

    const copy = await host.call('POST /parties/:id/duplicate', sent);

    expect(copy).toMatchObject({
      status: 'draft',
      title: party.title,
      startsAt: '2031-04-04T21:00:00.000Z',
      endsAt: '2031-04-05T03:00:00.000Z',
      ticketTypes: [{ name: 'Entry', available: 5 }],
      tablePackages: [TABLE],
    });
    expect((await host.call('POST /parties/:id/duplicate', sent)).id).toBe(copy.id);
    expect((await host.get(`/media/${copy.flyerKey}`)).status).toBe(200);
    await host.call('DELETE /parties/:id', { params: copy });
    expect((await host.get(`/media/${party.flyerKey}`)).status).toBe(200);
  });
});

describe('cancelling', () => {
  it('names the amount first, alerts a muted guest, and stays on every order', async () => {
    const office = await BoxOffice.open(server, {
      ticketTypes: [...tickets(5).ticketTypes, { name: 'List', priceMinor: 0, quantity: 5 }],
    });
    const { host, party } = office;
    const [muted, free] = [await server.signUp(), await server.signUp()];
    const paid = await office.buy(muted, { quantity: 2 });
    const unpaid = await office.order(free, { itemId: party.ticketTypes[1]!.id });
    await Promise.all([rsvp(muted, party), addDevice(muted)]);
    await muted.put(`/conversations/${party.conversationId}/membership`, { muted: true });
    const due = { amounts: [{ currency: 'EUR', totalMinor: 4000, orderCount: 1 }] };
    expect(await host.call('GET /parties/:id/refunds-due', { params: party })).toEqual(due);
    expect(await host.call('GET /me/refunds-due')).toEqual(due);

    await office.cancel();

    expect(await pushesTo(server, muted)).toMatchObject([
      { body: expect.stringContaining('cancelled') },
    ]);
    await server.advance(2 * DAY_MS);
    const ended = { ending: 'party_cancelled', party: { isCancelled: true } };
    expect(await reread(muted, paid)).toMatchObject({ ...ended, status: 'refunded' });
    expect(await reread(free, unpaid)).toMatchObject({ ...ended, status: 'cancelled' });
  });

  it('is refused five hours after the end, while one order can still be refunded', async () => {
    const office = await BoxOffice.open(server);
    const ada = await server.signUp();
    const [kept, refunded] = [await office.buy(ada), await office.buy(ada)];
    await server.setClock(new Date(Date.parse(office.party.endsAt) + 5 * HOUR_MS).toISOString());

    expect((await office.host.post(`/parties/${office.party.id}/cancel`)).body.code).toBe('ended');
    await office.host.call('POST /parties/:id/refunds', {
      params: office.party,
      body: { orderId: refunded.id },
    });

    await server.finishJobs();
    expect([await statusOf(ada, kept), await statusOf(ada, refunded)]).toEqual([
      'paid',
      'refunded',
    ]);
  });
});

describe("a banned creator's party", () => {
  let moderator: Person;
  beforeAll(async () => {
    moderator = await server.moderator();
  });

  async function banCreator({ withCoHost = false } = {}) {
    const [buyer, coHost] = [await server.signUp(), await server.signUp()];
    const coHosts = [{ username: coHost.username, role: 'manager' as const }];
    const office = await BoxOffice.open(server, { ...tickets(5), coHosts });
    if (withCoHost) await coHost.call('PUT /parties/:id/hosting', { params: office.party });
    const order = await office.buy(buyer);
    await ban(moderator, office.host);
    const page = () => buyer.call('GET /parties/:id', { params: office.party });
    const goTo = (time: string, offsetMs: number) =>
      server.setClock(new Date(Date.parse(time) + offsetMs).toISOString());
    return { office, order, buyer, coHost, page, goTo };
  }

  it('waits off sale, and is on again once the ban is lifted', async () => {
    const { office, order, buyer, page, goTo } = await banCreator();
    await goTo(office.party.startsAt, -3 * HOUR_MS);
    expect(await page()).toMatchObject({ status: 'published', isOnHold: true });
    expect((await office.tryOrder(buyer)).body.code).toBe('sales_closed');

    await moderator.request('DELETE', `/bans/${office.host.id}`);
    await goTo(office.party.startsAt, -MINUTE_MS);

    expect(await page()).toMatchObject({ status: 'published', isOnHold: false });
    expect(await statusOf(buyer, order)).toBe('paid');
    await office.order(buyer);
  });

  it('passes to a co-host as its start nears', async () => {
    const { office, order, coHost, page, goTo } = await banCreator({ withCoHost: true });
    await goTo(office.party.startsAt, -HOUR_MS);
    expect(await page()).toMatchObject({ isOnHold: false, createdBy: coHost.id });
    expect((await office.scan({ qrCode: order.qrCode }, coHost)).status).toBe(200);
  });

  it.each([
    ['as its start nears', 'startsAt', -HOUR_MS],
    ['though the server missed the whole night', 'endsAt', HOUR_MS],
  ] as const)('is refunded with no host left, %s', async (_when, moment, offsetMs) => {
    const { office, order, buyer, page, goTo } = await banCreator();
    await goTo(office.party[moment], offsetMs);
    await server.finishJobs();
    expect((await page()).status).toBe('cancelled');
    expect(await statusOf(buyer, order)).toBe('refunded');
  });
});
