import { DAY_MS, HOUR_MS } from '@nightlife/contract/limits';
import type { Party } from '@nightlife/contract/schemas/party';
import { describe, expect, it } from 'vitest';
import { GUEST_LISTS_PER_DAY } from '../../src/services/listings/guest-list-bound';
import { FACES } from '../../src/services/parties/party-people';
import {
  buyTicket,
  editParty,
  PAID_ENTRY,
  partyWithGuests,
  rsvp,
  say,
  signUpMany,
  throwParty,
} from '../support/partying';
import type { Person } from '../support/person';
import { addVenue, befriend, idsOf, newTown, post } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();

const pageOf = (viewer: Person, party: Party) => viewer.call('GET /parties/:id', { params: party });
const facesOf = async (viewer: Person, party: Party) =>
  idsOf((await pageOf(viewer, party)).attendees);
const unlist = (guest: Person) => guest.call('PUT /me/privacy', { body: { listedAsGoing: false } });

async function watchPage(viewer: Person, party: Party) {
  const live = await viewer.connect();
  await live.send('screens.watch', { partyIds: [party.id] });
  return live;
}

describe('an unlisted guest', () => {
  it('counts for all, and shows to friends and hosts alone until they write', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const [shy, friend, stranger] = guests;
    await Promise.all([unlist(shy), befriend(shy, friend)]);

    const seen = await pageOf(stranger, party);
    expect(seen.goingCount).toBe(3);
    expect(JSON.stringify(seen)).not.toContain(shy.id);
    for (const viewer of [shy, friend, host])
      expect(await facesOf(viewer, party)).toContain(shy.id);
    const cards = await friend.call('GET /venues/:id/parties', { params: party.venue });
    expect(cards.items).toMatchObject([{ friendsGoing: [{ id: shy.id }] }]);

    await say(shy, party, 'Hello');
    expect(await facesOf(stranger, party)).toContain(shy.id);
  });

  it('is in no event that a stranger gets', async () => {
    const [host, shy, stranger] = (await signUpMany(server, 3)) as [Person, Person, Person];
    const party = await throwParty(server, host);
    await Promise.all([unlist(shy), rsvp(stranger, party)]);
    const live = await watchPage(stranger, party);

    await rsvp(shy, party);

    await live.next('party.changed', (change) => change.party.goingCount === 2);
    expect(JSON.stringify(live.events)).not.toContain(shy.id);
  });
});

describe("the day's bound on guest lists", () => {
  it('closes members, their search and the faces, also to requests made at once', async () => {
    const [host, sought, searcher] = (await signUpMany(server, 3)) as [Person, Person, Person];
    const { id: venueId } = await addVenue(host);
    const all: Party[] = [];
    for (let count = 0; count < GUEST_LISTS_PER_DAY + 2; count++) {
      all.push(await throwParty(server, host, { venueId }));
      await rsvp(sought, all.at(-1)!);
    }
    const members = (viewer: Person, { conversationId }: Party, query = '') =>
      viewer.get(`/conversations/${conversationId}/members${query}`);

    const pages = await Promise.all(all.map((party) => rsvp(searcher, party)));
    const closed = pages.filter(({ attendees }) => !idsOf(attendees).includes(sought.id));
    expect(closed).toHaveLength(2);
    const open = pages.filter((party) => !closed.includes(party));
    for (const party of [...open, open[0]!])
      expect((await members(searcher, party)).status).toBe(200);

    const last = closed[0]!;
    for (const query of ['', `?q=${sought.username}`]) {
      const refused = await members(searcher, last, query);
      expect([refused.status, refused.headers.has('retry-after')]).toEqual([429, true]);
    }
    const live = await watchPage(searcher, last);
    await editParty(host, last, { title: 'Renamed' });
    const change = await live.next('party.changed', ({ party }) => party.title === 'Renamed');
    expect(idsOf(change.party.attendees)).toEqual([searcher.id]);
    for (const party of all) expect((await members(host, party)).status).toBe(200);

    await server.advance(DAY_MS);
    expect((await members(searcher, last)).status).toBe(200);
    expect(await facesOf(searcher, last)).toContain(sought.id);
  });
});

describe('an RSVP', () => {
  it('reaches a full page as a count alone, and no one who has only the chat or another town', async () => {
    const [host, onPage, inChat, elsewhere, late, ...early] = await signUpMany(server, FACES + 5);
    const party = await throwParty(server, host!);
    const own = await inChat!.connect();
    for (const guest of [...early, onPage!, inChat!]) await rsvp(guest, party);
    await own.next('party.changed', (change) => change.party.myRsvp === 'going');
    const [page, chat, town] = [
      await watchPage(onPage!, party),
      await inChat!.connect(),
      await elsewhere!.connect(),
    ];
    await town.send('parties.watch', { area: { scope: 'local', ...newTown() }, mine: true });
    const otherDevice = await late!.connect();

    await rsvp(late!, party);

    await page.next('party.going', ({ goingCount }) => goingCount === FACES + 3);
    await otherDevice.next('party.changed', (change) => change.party.myRsvp === 'going');
    await Promise.all([page, chat, town].map((live) => live.settle()));
    expect(page.received('party.changed')).toEqual([]);
    const aboutParties = [...chat.events, ...town.events].filter(({ name }) =>
      name.startsWith('party.'),
    );
    expect(aboutParties).toEqual([]);
  });
});

describe('the morning after', () => {
  it('counts a party whose door let me in, though I never said Going', async () => {
    const [host, ...buyers] = (await signUpMany(server, 3)) as [Person, Person, Person];
    const party = await throwParty(server, host, PAID_ENTRY);
    const [used] = await Promise.all(buyers.map((buyer) => buyTicket(buyer, party)));
    await host.post(`/parties/${party.id}/check-ins`, { orderId: used!.id });
    await server.advance(7 * HOUR_MS);
    const pastOf = async (buyer: Person) =>
      idsOf((await buyer.call('GET /me/rsvps', { query: { when: 'past' } })).items);
    expect(await Promise.all(buyers.map(pastOf))).toEqual([[party.id], []]);
  });

  it("lists the parties that I went to, each with its own night's posts as I may see them", async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const [me, friend, stranger] = guests;
    await befriend(me, friend);
    const cancelled = await throwParty(server, host);
    await rsvp(me, cancelled);
    await host.post(`/parties/${cancelled.id}/cancel`);
    const mine = async (when: 'coming' | 'past') =>
      idsOf((await me.call('GET /me/rsvps', { query: { when } })).items);
    const postsOfNight = async () =>
      idsOf((await me.call('GET /parties/:id/posts', { params: party })).items);
    expect([await mine('coming'), await mine('past')]).toEqual([[party.id], []]);

    await server.advance(2 * HOUR_MS);
    const [byFriend, byStranger] = [
      await post(friend, party.venue),
      await post(stranger, party.venue),
    ];
    await server.advance(10 * HOUR_MS);
    await post(friend, party.venue);

    expect([await mine('coming'), await mine('past')]).toEqual([[], [party.id]]);
    expect(await postsOfNight()).toEqual([byStranger.id, byFriend.id]);
    await server.advance(DAY_MS);
    expect(await postsOfNight()).toEqual([byFriend.id]);
  });
});
