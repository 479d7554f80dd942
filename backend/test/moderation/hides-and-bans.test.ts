import { DAY_MS } from '@nightlife/contract/limits';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  ban,
  buyTicket,
  changesOf,
  editParty,
  PAID_ENTRY,
  partyWithGuests,
  queuedReportOn,
  report,
  resolve,
  say,
  signUpMany,
  textsOf,
  throwParty,
  trySay,
} from '../support/partying';
import type { Person } from '../support/person';
import { addVenue, idsOf, localView, post } from '../support/posting';
import { useServer } from '../support/server';
import { actionsOn, partiesAt, statusFor } from './outcomes';

const server = useServer();
let moderator: Person;
let reporter: Person;
beforeAll(async () => {
  [moderator, reporter] = await Promise.all([server.moderator(), server.signUp()]);
});

type Item = { id: string };

async function hide(kind: Parameters<typeof report>[1], item: Item, by = reporter) {
  await report(by, kind, item);
  await resolve(moderator, item, 'hide');
}
const hiddenItems = async () => (await moderator.call('GET /hidden-items')).items;
const restore = async ({ id }: Item) => (await moderator.delete(`/hidden-items/${id}`)).status;

it('lists what moderators hid, and brings each kind back for all but its reporter', async () => {
  const { party, host, guests } = await partyWithGuests(server);
  const [reader, witness] = guests;
  const shown = await post(host, party.venue, { caption: 'Look' });
  const message = await say(host, party, 'Rude');
  const stranger = await server.signUp();
  const seenBy = async (person: Person) => [
    (await person.get(`/posts/${shown.id}`)).status,
    await textsOf(person, party),
    (await person.get(`/users/${stranger.id}`)).status,
  ];
  await hide('post', shown, witness);
  await hide('post', shown);
  await hide('message', message, witness);
  await hide('user', stranger, witness);
  expect(await seenBy(reader)).toEqual([404, [], 404]);
  expect(await hiddenItems()).toMatchObject([
    { id: stranger.id, targetKind: 'user' },
    { id: message.id, text: 'Rude', author: { id: host.id } },
    { id: shown.id, text: 'Look', photoKey: shown.photoKey },
  ]);

  const live = await reader.connect();
  await live.send('feed.watch', localView(party.venue));
  for (const item of [shown, message, stranger]) expect(await restore(item)).toBe(204);

  expect(await live.next('post.new')).toMatchObject({ id: shown.id });
  expect(await seenBy(reader)).toEqual([200, ['Rude'], 200]);
  expect(await seenBy(witness)).toEqual([404, [], 404]);
  expect(await hiddenItems()).toEqual([]);
  expect(await restore(shown)).toBe(409);
});

it('lets a dismissal lift later reports on an item that was restored', async () => {
  const { party, host, guests } = await partyWithGuests(server);
  const shown = await post(host, party.venue);
  await hide('post', shown);
  await restore(shown);
  for (const guest of guests) await report(guest, 'post', shown);
  expect(await restore(shown)).toBe(409);
  await resolve(moderator, shown, 'dismiss');
  expect((await moderator.get(`/posts/${shown.id}`)).status).toBe(200);
});

it('restores a party that was over, but nothing that is gone for good', async () => {
  const author = await server.signUp();
  const [venue, removedVenue] = [await addVenue(author), await addVenue(author)];
  const [deleted, stranded] = [await post(author, venue), await post(author, removedVenue)];
  const [cancelled, over] = [
    await throwParty(server, author, { venueId: venue.id }),
    await throwParty(server, author, { venueId: venue.id }),
  ];
  await Promise.all([hide('post', deleted), hide('post', stranded), hide('party', cancelled)]);
  await author.call('DELETE /posts/:id', { params: deleted });
  await moderator.call('DELETE /venues/:id', { params: removedVenue });
  await server.advance(DAY_MS);
  await hide('party', over);

  expect(idsOf(await hiddenItems())).toEqual([over.id]);
  for (const item of [deleted, stranded, cancelled]) expect(await restore(item)).toBe(409);
  expect(await restore(over)).toBe(204);
  expect((await (await server.signUp()).get(`/parties/${over.id}`)).status).toBe(200);
});

describe('a ban', () => {
  it('closes sockets, hides content and stops sales, and lifting it undoes all that', async () => {
    const ticketTypes = [{ name: 'Entry', priceMinor: 0, quantity: 5 }];
    const {
      party,
      host,
      guests: [guest],
    } = await partyWithGuests(server, { ticketTypes });
    const shown = await post(host, party.venue);
    const { changeSeq } = await say(host, party, 'Hello');
    const [own, other] = [await host.connect(), await guest.connect()];
    const guestSees = async () => ({
      post: await statusFor(guest, `/posts/${shown.id}`),
      texts: await textsOf(guest, party),
      change: (await changesOf(guest, party, changeSeq)).items[0]?.status,
      listed: await partiesAt(guest, party.venue),
      onSale: (await guest.call('GET /parties/:id', { params: party })).ticketTypes[0]?.onSale,
    });

    await ban(moderator, host);
    await own.closed;
    expect(own.received('account.closed')).toEqual([{ reason: 'banned' }]);
    expect((await other.next('messages.changed')).messages).toMatchObject([
      { status: 'hidden', body: null },
    ]);
    expect(await trySay(host, party, 'Let me in')).toMatchObject({
      status: 403,
      body: { banned: true },
    });
    expect(await guestSees()).toEqual({
      post: 404,
      texts: [],
      change: 'hidden',
      listed: [],
      onSale: false,
    });
    expect(idsOf((await moderator.call('GET /bans')).items)).toEqual([host.id]);

    await moderator.call('DELETE /bans/:userId', { params: { userId: host.id } });
    expect(await guestSees()).toEqual({
      post: 200,
      texts: ['Hello'],
      change: 'sent',
      listed: [party.id],
      onSale: true,
    });
    expect((await trySay(host, party, 'Back')).status).toBe(200);
    expect(await actionsOn(server, moderator, host)).toEqual(['ban', 'unban']);
  });

  it("from a party's report holds the party, until it is lifted or a moderator cancels", async () => {
    const {
      party,
      host,
      guests: [buyer],
    } = await partyWithGuests(server, PAID_ENTRY);
    const order = await buyTicket(buyer, party);
    const cancel = async () => (await moderator.post(`/held-parties/${party.id}/cancel`)).status;
    const states = async () => {
      await server.finishJobs();
      const { status, ticketTypes } = await buyer.call('GET /parties/:id', { params: party });
      return [status, ticketTypes[0]?.onSale, (await buyer.get(`/orders/${order.id}`)).body.status];
    };

    await report(reporter, 'party', party);
    await resolve(moderator, party, 'ban');
    expect(await states()).toEqual(['published', false, 'paid']);
    expect((await moderator.call('GET /bans')).items).toMatchObject([
      { heldParties: [{ id: party.id }] },
    ]);
    await moderator.delete(`/bans/${host.id}`);
    expect(await cancel()).toBe(409);
    expect(await states()).toEqual(['published', true, 'paid']);
    expect(await partiesAt(buyer, party.venue)).toEqual([party.id]);

    await ban(moderator, host);
    expect(await cancel()).toBe(204);
    await moderator.delete(`/bans/${host.id}`);
    expect(await states()).toEqual(['cancelled', false, 'refunded']);
    expect(await actionsOn(server, moderator, party)).toEqual(['cancel_party']);
  });

  it("costs a co-host nothing for good, though the creator's form cannot show them", async () => {
    const [host, dj] = (await signUpMany(server, 2)) as [Person, Person];
    const party = await throwParty(server, host, {
      coHosts: [{ username: dj.username, role: 'performer' }],
    });
    await dj.call('PUT /parties/:id/hosting', { params: party });
    await ban(moderator, dj);
    expect((await editParty(host, party, { coHosts: [] })).body.hosts).toHaveLength(1);
    await moderator.call('DELETE /bans/:userId', { params: { userId: dj.id } });
    expect((await dj.call('GET /parties/:id', { params: party })).myRole).toBe('performer');
  });

  it('of a deleted creator gives the reported party back to the co-host who has it now', async () => {
    const [host, dj, ...reporters] = (await signUpMany(server, 5)) as [Person, Person];
    const party = await throwParty(server, host, {
      coHosts: [{ username: dj.username, role: 'performer' }],
    });
    await dj.call('PUT /parties/:id/hosting', { params: party });
    for (const person of reporters) await report(person, 'party', party);
    await host.call('DELETE /me');
    expect(await partiesAt(dj, party.venue)).toEqual([]);
    await resolve(moderator, party, 'ban');
    expect(await partiesAt(dj, party.venue)).toEqual([party.id]);
  });

  it('cannot lock out a moderator', async () => {
    await report(reporter, 'user', moderator);
    await expect(resolve(moderator, moderator, 'ban')).rejects.toThrow(/409/);
    expect(await queuedReportOn(moderator, moderator)).toBeDefined();
  });
});
