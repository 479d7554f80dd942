import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@nightlife/contract/limits';
import { beforeEach, describe, expect, test } from 'vitest';
import { addDevice, pushesTo } from '../support/partying';
import type { Person } from '../support/person';
import { addVenue, befriend, idsOf, localView, post, wholeFeed } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();
let ana: Person;
let ben: Person;

beforeEach(async () => {
  ana = await server.signUp({ displayName: 'Ana' });
  ben = await server.signUp({ displayName: 'Ben' });
});

const ago = (ms: number) => new Date(server.now().getTime() - ms).toISOString();
const profile = (viewer: Person, params: Person) => viewer.call('GET /users/:id', { params });
const states = async () => [
  (await profile(ana, ben)).friendship,
  (await profile(ben, ana)).friendship,
];

describe('friends', () => {
  test('a request arrives live, is pending, and is accepted by asking back', async () => {
    const live = await ben.connect();
    expect((await ana.put(`/friends/${ben.id}`)).body).toEqual({ friendship: 'requested' });
    await live.next('radar.changed');
    await ana.put(`/friends/${ben.id}`);
    expect(await states()).toEqual(['requested', 'incoming']);
    expect(await ana.call('GET /radar')).toMatchObject({
      friends: [],
      requested: [{ id: ben.id }],
    });
    expect(await ben.call('GET /radar')).toMatchObject({ friends: [], incoming: [{ id: ana.id }] });

    await ben.put(`/friends/${ana.id.toUpperCase()}`);
    expect(await states()).toEqual(['friends', 'friends']);
    expect((await profile(ana, ben)).friendCount).toBe(1);
  });

  test('crossed requests become a friendship', async () => {
    await Promise.all([ana.put(`/friends/${ben.id}`), ben.put(`/friends/${ana.id}`)]);
    expect(await states()).toEqual(['friends', 'friends']);
  });

  test('either side can decline or end it', async () => {
    await ana.put(`/friends/${ben.id}`);
    await ben.delete(`/friends/${ana.id}`);
    expect(await states()).toEqual(['none', 'none']);
    await befriend(ana, ben);
    await ana.delete(`/friends/${ben.id}`);
    expect(await states()).toEqual(['none', 'none']);
  });

  test('nobody befriends or blocks themselves, or someone who is not there', async () => {
    const unfinished = await server.signIn();
    for (const list of ['friends', 'blocks']) {
      expect((await ana.put(`/${list}/${ana.id}`)).status).toBe(422);
      expect((await ana.put(`/${list}/${randomUUID()}`)).status).toBe(404);
    }
    expect((await ana.put(`/friends/${unfinished.id}`)).status).toBe(404);
  });
});

describe('profiles', () => {
  test('strangers see the last 24 hours of a grid, friends and the owner all of it', async () => {
    const venue = await addVenue(ana);
    const old = await post(ana, venue, { taggedAt: ago(2 * DAY_MS) });
    const fresh = await post(ana, venue);
    const grid = async (viewer: Person) => [
      (await profile(viewer, ana)).postCount,
      ...idsOf((await viewer.call('GET /users/:id/posts', { params: ana })).items),
    ];
    await ben.put(`/friends/${ana.id}`);
    expect(await grid(ben)).toEqual([1, fresh.id]);
    expect(await grid(ana)).toEqual([2, fresh.id, old.id]);
    await befriend(ana, ben);
    expect(await grid(ben)).toEqual([2, fresh.id, old.id]);
  });

  test('a new name shows on cached posts at once', async () => {
    const venue = await addVenue(ana);
    await post(ana, venue);
    await wholeFeed(ben, localView(venue));
    await ana.call('PUT /me', { body: { displayName: 'Anabel' } });
    expect((await wholeFeed(ben, localView(venue)))[0]!.author.displayName).toBe('Anabel');
  });

  test.each([
    ['Zoë Ångström', 'angst ZOE'],
    ['Жанна', 'жан'],
    ['ليلى حسن', 'حسن'],
    ['100%_', '100%_'],
    ["'; --", "'; --"],
    ['<b>hi</b>', '<b>'],
  ])('%s is found by %s', async (displayName, q) => {
    const { id } = await server.signUp({ displayName });
    expect((await ana.call('GET /users', { query: { q } })).items).toMatchObject([
      { id, displayName },
    ]);
  });

  test('search goes by username too, but not by email, and lists nobody unasked', async () => {
    const found = async (q?: string) =>
      idsOf((await ana.call('GET /users', { query: { q } })).items);
    expect((await found(`@${ben.username.toUpperCase()}`))[0]).toBe(ben.id);
    for (const q of [ben.email, undefined, '%', '\u0301']) expect(await found(q)).toEqual([]);
  });
});

describe('My Radar', () => {
  test('puts friends who are out first, with where they last posted', async () => {
    const cleo = await server.signUp({ displayName: 'Cleo' });
    await Promise.all([befriend(ana, ben), befriend(ana, cleo)]);
    const [earlier, now] = [await addVenue(ana), await addVenue(ana)];
    await post(ben, earlier, { taggedAt: ago(4 * HOUR_MS) });
    await post(cleo, now);
    await post(cleo, earlier, { taggedAt: ago(HOUR_MS) });
    expect((await ana.call('GET /radar')).friends).toMatchObject([
      { person: { id: cleo.id }, outAt: { venue: { id: now.id } } },
      { person: { id: ben.id }, outAt: null },
    ]);
  });

  test('puts venues with a reading first, and keeps the alert switch', async () => {
    const [quiet, live] = [
      await addVenue(ana, undefined, 'A'),
      await addVenue(ana, undefined, 'B'),
    ];
    await ana.put(`/radar/venue/${quiet.id}`);
    await ana.put(`/radar/venue/${live.id}`, { alertWhenPacked: true });
    await ana.put(`/radar/venue/${live.id}`);
    await post(ben, live);
    expect((await ana.call('GET /radar')).venues).toMatchObject([
      {
        venue: { id: live.id },
        alertWhenPacked: true,
        summary: { occupancy: 'busy', postCount: 1 },
      },
      { venue: { id: quiet.id }, alertWhenPacked: false, summary: { postCount: 0 } },
    ]);
    expect((await ana.call('GET /venues/:id', { params: live })).onRadar).toBe(true);
    expect((await ana.put(`/radar/venue/${randomUUID()}`)).status).toBe(404);
  });
});

describe('the packed alert', () => {
  /** Late evening in Berlin, some days on, so that each test has a night of its own. */
  async function watchedVenue() {
    await server.setClock(
      `${new Date(+server.now() + 3 * DAY_MS).toISOString().slice(0, 10)}T21:00:00Z`,
    );
    const venue = await addVenue(ben, { lat: 52.5, lng: 13.4 });
    await addDevice(ana);
    await ana.put(`/radar/venue/${venue.id}`, { alertWhenPacked: true });
    return venue;
  }
  const alerts = async (person = ana) =>
    (await pushesTo(server, person)).map((push) => push.venueId);
  const packed = { occupancy: 'packed' } as const;

  test('comes when a venue turns packed, at most once a night', async () => {
    const venue = await watchedVenue();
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

  test('is off by default, and never comes from a blocked person, a late post or oneself', async () => {
    const venue = await watchedVenue();
    const cleo = await server.signUp();
    await addDevice(ben);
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
