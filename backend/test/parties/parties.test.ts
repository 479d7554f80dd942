import { randomUUID } from 'node:crypto';
import { CHAT_OPEN_AFTER_END_MS, DAY_MS, HOUR_MS } from '@nightlife/contract/limits';
import { fromWallClock } from '@nightlife/contract/rules/nights';
import { describe, expect, it } from 'vitest';
import { createParty } from '../../src/services/parties/save-party';
import {
  addDevice,
  block,
  detailOf,
  editParty,
  historyOf,
  partyInput,
  partyWithGuests,
  pushesTo,
  rsvp,
  signUpMany,
  throwParty,
  trySay,
} from '../support/partying';
import type { Person } from '../support/person';
import { addVenue, befriend, idsOf, north, upload } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();

const BERLIN = { lat: 52.52, lng: 13.405 };
const AUCKLAND = { lat: -36.85, lng: 174.76 };
const berlin = (wallClock: string) => fromWallClock(wallClock, 'Europe/Berlin').toISOString();
const later = (time: string, ms: number) => new Date(Date.parse(time) + ms).toISOString();

async function listed(
  person: Person,
  range: 'today' | 'week',
  near?: { lat: number; lng: number },
) {
  const scope = near ? { scope: 'local' as const, lat: near.lat, lng: near.lng } : {};
  return (await person.call('GET /parties', { query: { range, ...scope } })).items.map(
    ({ title }) => title,
  );
}

describe('the listings', () => {
  it("follow the night on each venue's own clock", async () => {
    await server.setClock(berlin('2031-01-10T12:00'));
    const host = await server.signUp();
    const [club, farClub] = [await addVenue(host, BERLIN), await addVenue(host, AUCKLAND)];
    const add = (title: string, startsAt: string, fields = {}) =>
      throwParty(server, host, {
        title,
        venueId: club.id,
        startsAt,
        endsAt: later(startsAt, 5 * HOUR_MS),
        ...fields,
      });
    await add('Next Saturday', berlin('2031-01-18T06:00'));
    await add('Next Friday, late', berlin('2031-01-18T05:59'));
    await add('Saturday', berlin('2031-01-11T23:00'));
    await add('Friday', berlin('2031-01-10T23:00'));
    await add('Draft', berlin('2031-01-10T22:00'), { status: 'draft' });
    await add('Auckland', '2031-01-11T10:00:00Z', { venueId: farClub.id });
    await host.post(`/parties/${(await add('Cancelled', berlin('2031-01-10T22:00'))).id}/cancel`);

    expect(await listed(host, 'today', BERLIN)).toEqual(['Friday']);
    expect(await listed(host, 'week', BERLIN)).toEqual(['Friday', 'Saturday']);
    expect(await listed(host, 'today')).toEqual(['Friday', 'Auckland']);
    expect(await listed(host, 'week', north(BERLIN, 25_100))).toEqual([]);

    await server.setClock(berlin('2031-01-11T02:00'));
    expect(await listed(host, 'today', BERLIN)).toEqual(['Friday', 'Saturday']);
    expect(await listed(host, 'week', BERLIN)).toEqual(['Friday', 'Saturday', 'Next Friday, late']);
    await server.setClock(berlin('2031-01-11T04:00'));
    expect(await listed(host, 'today', BERLIN)).toEqual(['Saturday']);
    const atVenue = await host.call('GET /venues/:id/parties', { params: club });
    expect(atVenue.items.map(({ title }) => title)).toEqual([
      'Saturday',
      'Next Friday, late',
      'Next Saturday',
    ]);
  });

  it('page through parties that start together', async () => {
    const host = await server.signUp();
    const venue = await addVenue(host);
    const input = partyInput(server, venue.id);
    const ids: string[] = [];
    for (let n = 0; n < 52; n++) {
      ids.push((await createParty(server.context, host, { ...input, clientId: randomUUID() })).id);
    }
    for (const path of [`/venues/${venue.id}/parties`, '/me/parties']) {
      const first = (await host.get(path)).body;
      const second = (await host.get(`${path}?cursor=${first.nextCursor}`)).body;
      expect(idsOf([...first.items, ...second.items]).sort()).toEqual(ids.sort());
      expect(second.nextCursor).toBeNull();
    }
  });

  it("put a host's next party first, and those that are over last", async () => {
    const host = await server.signUp();
    const input = partyInput(server, (await addVenue(host)).id);
    const ids: string[] = [];
    for (let day = 0; day < 55; day++) {
      const { id } = await createParty(server.context, host, {
        ...input,
        clientId: randomUUID(),
        startsAt: later(input.startsAt, day * DAY_MS),
        endsAt: later(input.endsAt, day * DAY_MS),
      });
      ids.push(id);
    }
    await server.setClock(later(input.endsAt, 51 * DAY_MS + HOUR_MS));

    const reader = await server.signIn(host.email);
    const first = await reader.call('GET /me/parties');
    const second = await reader.call('GET /me/parties', { query: { cursor: first.nextCursor! } });
    expect(idsOf([...first.items, ...second.items])).toEqual([
      ...ids.slice(52),
      ...ids.slice(0, 52).reverse(),
    ]);
    expect(second.nextCursor).toBeNull();
  });
});

describe('a party', () => {
  it('is created once per client id, with its creator as host and in the chat', async () => {
    const host = await server.signUp();
    const body = partyInput(server, (await addVenue(host)).id, { flyerKey: await upload(host) });
    const [party, again] = await Promise.all(
      [1, 2].map(() => host.call('POST /parties', { body })),
    );
    expect(again).toEqual(party);
    expect(party).toMatchObject({ goingCount: 0, myRole: 'promoter', createdBy: host.id });
    expect((await detailOf(host, party!)).memberCount).toBe(1);
    expect((await server.nobody.get(`/media/${body.flyerKey}`)).status).toBe(200);

    expect((await editParty(host, party!)).body.flyerKey).toBe(body.flyerKey);
    expect((await editParty(host, party!, { flyerKey: null })).body.flyerKey).toBeNull();
    expect((await host.get(`/media/${body.flyerKey}`)).status).toBe(404);
  });

  it('refuses impossible times and unknown people, and then saves nothing', async () => {
    const host = await server.signUp();
    const input = partyInput(server, (await addVenue(host)).id);
    for (const fields of [
      { endsAt: input.startsAt },
      { endsAt: later(input.startsAt, 15 * DAY_MS) },
      { startsAt: later(input.startsAt, -DAY_MS), endsAt: later(input.endsAt, -DAY_MS) },
      { startsAt: '9999-12-31T22:00:00-12:00', endsAt: '9999-12-31T23:00:00-12:00' },
      { coHosts: [{ username: 'no_such_person', role: 'manager' }] },
    ]) {
      expect((await host.post('/parties', { ...input, ...fields })).status).toBe(422);
    }
    expect((await host.call('GET /me/parties')).items).toEqual([]);
  });

  it('stays with its hosts while it is a draft, also once that draft is cancelled', async () => {
    const [host, stranger] = (await signUpMany(server, 2)) as [Person, Person];
    const draft = await throwParty(server, host, { status: 'draft' });
    expect((await stranger.get(`/parties/${draft.id}`)).status).toBe(404);
    expect((await stranger.put(`/parties/${draft.id}/rsvp`, { status: 'going' })).status).toBe(404);
    await host.call('POST /parties/:id/cancel', { params: draft });
    expect((await stranger.get(`/parties/${draft.id}`)).status).toBe(404);
  });

  it('has co-hosts who must accept, may edit, and can neither cancel nor change hosts', async () => {
    const {
      party,
      host,
      guests: [guest],
    } = await partyWithGuests(server);
    const dj = await server.signUp();
    await addDevice(dj);
    const coHosts = [{ username: dj.username.toUpperCase(), role: 'performer' as const }];
    await editParty(host, party, { coHosts });
    const hostsSeenBy = async (person: Person) =>
      idsOf(
        (await person.call('GET /parties/:id', { params: party })).hosts.map((row) => row.person),
      );

    expect(await pushesTo(server, dj)).toMatchObject([{ partyId: party.id, conversationId: null }]);
    expect((await dj.call('GET /me/parties')).items).toMatchObject([
      { id: party.id, invited: true },
    ]);
    expect(await hostsSeenBy(guest)).toEqual([host.id]);
    expect((await editParty(dj, party)).status).toBe(403);
    expect((await trySay(dj, party, 'Early')).status).toBe(404);
    expect((await guest.put(`/parties/${party.id}/hosting`)).status).toBe(404);

    await dj.call('PUT /parties/:id/hosting', { params: party });
    await rsvp(dj, party, 'not_going');
    expect(await hostsSeenBy(guest)).toEqual([host.id, dj.id]);
    expect((await trySay(dj, party, 'On at one', { isAnnouncement: true })).status).toBe(200);
    expect((await editParty(dj, party, { title: 'Renamed', coHosts })).body.title).toBe('Renamed');
    const another = { username: guest.username, role: 'manager' as const };
    expect((await editParty(dj, party, { coHosts: [...coHosts, another] })).status).toBe(403);
    expect((await dj.post(`/parties/${party.id}/cancel`)).status).toBe(403);
    expect((await host.delete(`/parties/${party.id}/hosting`)).status).toBe(409);

    const live = await dj.connect();
    await editParty(host, party, { coHosts: [] });
    await live.next('conversation.lost');
    expect((await trySay(dj, party, 'Still here?')).status).toBe(404);
  });

  it('counts each guest once, live, and shows friends first', async () => {
    const {
      party,
      host,
      guests: [friend, blocked, other],
    } = await partyWithGuests(server);
    const viewer = await server.signUp();
    await befriend(viewer, friend);
    await block(viewer, blocked);
    const live = await host.connect();
    await live.send('screens.watch', { venueIds: [], postIds: [], partyIds: [party.id] });

    await Promise.all([1, 2, 3].map(() => rsvp(viewer, party)));
    const seen = await viewer.call('GET /parties/:id', { params: party });
    expect(seen).toMatchObject({ goingCount: 4, myRsvp: 'going' });
    expect(idsOf(seen.attendees)).toEqual([friend.id, other.id, viewer.id]);
    await live.next('party.going', ({ goingCount }) => goingCount === 4);
    await rsvp(viewer, party, 'not_going');
    await rsvp(viewer, party, 'not_going');
    const last = await live.next(
      'party.going',
      ({ goingVersion }) => goingVersion > seen.goingVersion,
    );
    expect(last).toEqual({ partyId: party.id, goingCount: 3, goingVersion: 5 });
    expect((await editParty(host, party, { status: 'draft' })).status).toBe(409);
  });

  it('tells guests and ticket holders of a new time, a new venue and a cancellation', async () => {
    await server.setClock(berlin('2031-02-07T12:00'));
    const ticketTypes = [{ name: 'Guest list', priceMinor: 0, quantity: 5 }];
    const {
      party,
      host,
      guests: [guest],
    } = await partyWithGuests(server, { ticketTypes });
    const holder = await server.signUp();
    const itemId = party.ticketTypes[0]!.id;
    await holder.call('POST /orders', {
      body: { clientId: randomUUID(), partyId: party.id, kind: 'ticket', itemId, quantity: 1 },
    });
    await Promise.all([addDevice(guest), addDevice(holder), block(guest, host)]);
    const { id: venueId } = await addVenue(host, BERLIN, 'Keller');

    await editParty(host, party, { description: 'Nobody is told of this.' });
    await editParty(host, party, {
      venueId,
      startsAt: berlin('2031-02-07T23:00'),
      endsAt: berlin('2031-02-08T05:00'),
    });
    await server.finishJobs();
    for (const status of [200, 200])
      expect((await host.post(`/parties/${party.id}/cancel`)).status).toBe(status);

    const notices = await historyOf(guest, party);
    expect(notices).toMatchObject([
      {
        isNotice: true,
        sender: null,
        body: expect.stringMatching(/Keller.*Fri.*23:00.*Sat.*05:00/),
      },
      { isNotice: true, body: expect.stringContaining('cancelled') },
    ]);
    for (const person of [guest, holder]) {
      expect(await pushesTo(server, person)).toMatchObject(notices.map(({ body }) => ({ body })));
    }
    expect((await editParty(host, party)).status).toBe(409);
    expect((await holder.put(`/parties/${party.id}/rsvp`, { status: 'going' })).status).toBe(409);
  });

  it('ends twelve hours after its end, by the clock alone', async () => {
    const {
      party,
      guests: [guest],
    } = await partyWithGuests(server);
    const closesIn = Date.parse(party.endsAt) + CHAT_OPEN_AFTER_END_MS - Date.now();
    server.context.clock.setOffset(closesIn - HOUR_MS);
    expect((await trySay(guest, party, 'Who has my coat?')).status).toBe(200);
    server.context.clock.setOffset(closesIn);
    expect((await trySay(guest, party, 'Anyone?')).body.code).toBe('ended');
    expect((await guest.call('GET /parties/:id', { params: party })).status).toBe('ended');
  });
});
