import { DAY_MS, HOUR_MS } from '@nightlife/contract/limits';
import { beforeEach, describe, expect, test } from 'vitest';
import { missedNotifications } from '../../src/services/notifications/pending';
import { addDevice, block, editParty, pushesTo, throwParty } from '../support/partying';
import type { Person } from '../support/person';
import { addVenue, befriend, post } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();
let ana: Person;
let ben: Person;
let venue: Awaited<ReturnType<typeof addVenue>>;

// Late evening in Berlin, some days on, so that each test has a night of its own.
beforeEach(async () => {
  await server.setClock(
    `${new Date(+server.now() + 3 * DAY_MS).toISOString().slice(0, 10)}T21:00:00Z`,
  );
  [ana, ben] = [await server.signUp(), await server.signUp({ displayName: 'Ben' })];
  venue = await addVenue(ben, { lat: 52.5, lng: 13.4 });
  await Promise.all([addDevice(ana), addDevice(ben)]);
});

const ago = (ms: number) => new Date(server.now().getTime() - ms).toISOString();
const bodies = async (person: Person) => (await pushesTo(server, person)).map((push) => push.body);

describe('friend requests', () => {
  test('a request and its acceptance alert, and asking over and over alerts once', async () => {
    await ben.put(`/friends/${ana.id}`);
    expect(await pushesTo(server, ana)).toMatchObject([{ title: 'Ben', path: '/radar/requests' }]);
    await ben.delete(`/friends/${ana.id}`);
    await ben.put(`/friends/${ana.id}`);
    expect(await bodies(ana)).toEqual([]);
    await ana.put(`/friends/${ben.id}`);
    expect(await bodies(ben)).toEqual(['Accepted your friend request.']);
  });

  test('a request that was accepted alerts no other device later', async () => {
    await befriend(ben, ana);
    expect(await missedNotifications(server.context, ana.id)).toEqual([]);
  });

  test('the Friends switch silences them', async () => {
    await ana.call('PUT /me/notifications', { body: { friends: false } });
    await ben.put(`/friends/${ana.id}`);
    expect(await bodies(ana)).toEqual([]);
  });
});

describe('a friend’s bell', () => {
  const ring = () => ana.put(`/friends/${ben.id}/bell`, { alertWhenOut: true });
  const outings = async () => (await bodies(ana)).filter((body) => body.includes(venue.name));

  test('is off by default, and then rings once a night and never for a late post', async () => {
    await befriend(ana, ben);
    await post(ben, venue);
    await ring();
    await post(ben, venue, { taggedAt: ago(4 * HOUR_MS) });
    expect(await outings()).toHaveLength(0);

    await Promise.all([post(ben, venue), post(ben, venue, { named: false })]);
    expect(await outings()).toHaveLength(1);
    await server.advance(5 * HOUR_MS);
    await post(ben, venue);
    expect(await outings()).toHaveLength(1);
    await server.advance(4 * HOUR_MS);
    await post(ben, venue);
    expect(await outings()).toHaveLength(2);
  });

  test('is taken back with the last post from that venue', async () => {
    await befriend(ana, ben);
    await ring();
    const [first, second] = [await post(ben, venue), await post(ben, venue)];
    await server.finishJobs();
    await ben.delete(`/posts/${first.id}`);
    expect(await outings()).toHaveLength(1);
    await ben.delete(`/posts/${second.id}`);
    expect(await outings()).toHaveLength(0);
  });

  test('cannot be set on someone who has not accepted', async () => {
    await ana.put(`/friends/${ben.id}`);
    expect((await ring()).status).toBe(409);
  });

  test.each([
    ['unfriending', () => ben.delete(`/friends/${ana.id}`)],
    ['a block', () => block(ben, ana)],
    ['a deletion', () => ben.delete('/me')],
  ])('%s takes back an alert that is waiting', async (_, end) => {
    await befriend(ana, ben);
    await ring();
    await post(ben, venue);
    expect(await outings()).toHaveLength(1);
    await end();
    expect(await missedNotifications(server.context, ana.id)).toEqual([]);
  });
});

describe('a venue’s bell', () => {
  beforeEach(() => ana.put(`/radar/venue/${venue.id}`, { alertWhenPacked: true }));

  test('tells of a party when it is listed, once', async () => {
    const host = await server.signUp();
    await ben.put(`/radar/venue/${venue.id}`);
    const party = await throwParty(server, host, { venueId: venue.id, status: 'draft' });
    expect(await bodies(ana)).toEqual([]);
    await editParty(host, party, { status: 'published' });
    await editParty(host, party, { status: 'published', description: 'Later.' });
    expect(await pushesTo(server, ana)).toMatchObject([{ title: venue.name, partyId: party.id }]);
    expect(await bodies(ben)).toEqual([]);
  });

  test('a blocked person’s party reaches neither the bell nor Activity', async () => {
    await block(ana, ben);
    await throwParty(server, ben, { venueId: venue.id });
    expect(await bodies(ana)).toEqual([]);
    expect((await ana.call('GET /activity')).items).toEqual([]);
  });

  const alerts = async (person = ana) =>
    (await pushesTo(server, person)).map((push) => push.venueId);
  const packed = { occupancy: 'packed' } as const;

  test('rings when a venue turns packed, at most once a night', async () => {
    await post(ben, venue);
    expect(await alerts()).toEqual([]);
    await Promise.all([post(ben, venue, packed), post(await server.signUp(), venue, packed)]);
    expect(await alerts()).toEqual([venue.id]);

    await server.advance(5 * HOUR_MS);
    await post(ben, venue, packed);
    expect(await alerts()).toEqual([venue.id]);
    await server.advance(4 * HOUR_MS);
    await post(ben, venue, packed);
    expect(await alerts()).toEqual([venue.id, venue.id]);
  });

  test('is off by default, and never rings for a blocked person, a late post or oneself', async () => {
    const cleo = await server.signUp();
    await ben.put(`/radar/venue/${venue.id}`);
    await cleo.put(`/blocks/${ana.id}`);

    await post(ben, venue, { ...packed, taggedAt: ago(4 * HOUR_MS) });
    await post(ana, venue, packed);
    await post(ana, venue);
    await post(ben, venue, { ...packed, taggedAt: ago(HOUR_MS) });
    await post(cleo, venue, packed);
    expect([await alerts(), await alerts(ben)]).toEqual([[], []]);
    await post(ben, venue, packed);
    expect(await alerts()).toEqual([venue.id]);
  });
});
