import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@nightlife/contract/limits';
import { beforeEach, describe, expect, test } from 'vitest';
import { users } from '../../src/db/schema/users';
import { MAX_MATCHES } from '../../src/services/plumbing/search-page';
import { block, report, signUpMany } from '../support/partying';
import type { Person } from '../support/person';
import { addVenue, befriend, idsOf, localView, post, upload, wholeFeed } from '../support/posting';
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
    expect(await live.next('radar.person')).toMatchObject({
      userId: ana.id,
      friendship: 'incoming',
      incomingCount: 1,
    });
    expect(live.received('radar.changed')).toEqual([]);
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
  test('strangers see the named posts that are 6 to 24 hours old, friends and the owner all', async () => {
    const venue = await addVenue(ana);
    const postAged = (hours: number, named = true) =>
      post(ana, venue, { named, taggedAt: ago(hours * HOUR_MS) });
    const all = [
      await postAged(0),
      await postAged(5.9),
      await postAged(6.1),
      await postAged(7, false),
      await postAged(23.9),
      await postAged(24.1),
    ];
    const grid = async (viewer: Person) => [
      (await profile(viewer, ana)).postCount,
      ...idsOf((await viewer.call('GET /users/:id/posts', { params: ana })).items),
    ];
    await ben.put(`/friends/${ana.id}`);
    expect(await grid(ben)).toEqual([2, all[2]!.id, all[4]!.id]);
    expect(await grid(ana)).toEqual([6, ...idsOf(all)]);
    await befriend(ana, ben);
    expect(await grid(ben)).toEqual([6, ...idsOf(all)]);
  });

  test('a stranger who watches a profile hears of a new name, and not of tonight’s post', async () => {
    const [stranger, owner] = [await ben.connect(), await ana.connect()];
    for (const live of [stranger, owner]) await live.send('profiles.watch', { userIds: [ana.id] });
    await post(ana, await addVenue(ana));
    await owner.next('profile.changed', ({ view }) => view?.profile.postCount === 1);
    await ana.call('PUT /me', { body: { displayName: 'Anabel' } });
    await stranger.next('profile.changed', ({ view }) => view?.profile.displayName === 'Anabel');
    expect(stranger.received('profile.changed')).toMatchObject([
      { view: { profile: { postCount: 0 }, firstPage: { items: [] } } },
    ]);
  });

  test('a new name shows on cached posts at once', async () => {
    const venue = await addVenue(ana);
    await post(ana, venue);
    await wholeFeed(ben, localView(venue));
    await ana.call('PUT /me', { body: { displayName: 'Anabel' } });
    expect((await wholeFeed(ben, localView(venue)))[0]!.author!.displayName).toBe('Anabel');
  });

  test.each([
    ['Zoë Ångström', 'angst ZOE'],
    ['Aydın', 'aydin'],
    ["O'Hara", 'O’Hara'],
    ['Anna-Lena', 'lena'],
    ['Жанна', 'жан'],
    ['ليلى حسن', 'حسن'],
    ['100%_', '100%_'],
    ["'; --", "'; --"],
    ['<b>hi</b>', '<b>hi'],
  ])('%s is found by %s', async (displayName, q) => {
    const { id } = await server.signUp({ displayName });
    expect((await ana.call('GET /users', { query: { q } })).items).toMatchObject([
      { id, displayName },
    ]);
  });

  test('someone who is not findable by name is found by their exact username, and by friends', async () => {
    const shy = await server.signUp({ displayName: 'Quentin Shy', username: 'quentin_s' });
    const me = await shy.call('PUT /me/privacy', { body: { findableByName: false } });
    expect(me.privacy).toEqual({
      findableByName: false,
      listedAsGoing: true,
      strangersMayMessage: true,
    });
    expect((await shy.call('PUT /me/privacy', { body: {} })).privacy).toEqual(me.privacy);
    const found = async (q: string) =>
      idsOf((await ana.call('GET /users', { query: { q } })).items);

    for (const q of ['Quentin Shy', 'quent', 'quentin_', 'quentin s'])
      expect(await found(q)).toEqual([]);
    for (const q of ['quentin_s', '@Quentin_S']) expect(await found(q)).toEqual([shy.id]);
    await befriend(ana, shy);
    expect(await found('quent')).toEqual([shy.id]);
  });

  test('a friend comes first, however many share their name', async () => {
    const { db } = server.context;
    const namesake = { displayName: 'Xiomara', searchTerms: 'xiomara', createdAt: server.now() };
    await db.insert(users).values(
      Array.from({ length: MAX_MATCHES }, (_, index) => ({
        ...namesake,
        id: randomUUID(),
        username: `xiomara_${index}`,
      })),
    );
    const friend = await server.signUp({ displayName: 'Xiomara Friend' });
    await befriend(ana, friend);
    const { items } = await ana.call('GET /users', { query: { q: 'xiom' } });
    expect(items[0]!.id).toBe(friend.id);
  });

  test('search goes by username too, but not by email, and lists nobody unasked', async () => {
    const found = async (q?: string) =>
      idsOf((await ana.call('GET /users', { query: { q } })).items);
    expect((await found(`@${ben.username.toUpperCase()}`))[0]).toBe(ben.id);
    for (const q of [ben.email, undefined, '%', '\u0301']) expect(await found(q)).toEqual([]);
  });
});

describe('blocked people', () => {
  const blockedBy = async (person: Person) => (await person.call('GET /blocks')).items;

  test('someone who has blocked me stays as I last knew them, whoever blocked first', async () => {
    const known = [{ id: ben.id, displayName: 'Ben', username: ben.username, avatarKey: null }];
    await block(ben, ana);
    await ben.call('PUT /me', {
      body: { displayName: 'New Name', username: 'new_handle', avatarKey: await upload(ben) },
    });
    await block(ana, ben);
    expect(await blockedBy(ana)).toEqual(known);
    await ben.call('PUT /me', { body: { displayName: 'Newer Name' } });
    expect(await blockedBy(ana)).toEqual(known);
  });

  test('reporting a friend blocks them, and unblocking undoes it', async () => {
    await befriend(ana, ben);
    await report(ana, 'user', ben);
    await post(ana, await addVenue(ana));
    expect((await ben.call('GET /radar')).friends).toEqual([]);
    expect(idsOf(await blockedBy(ana))).toEqual([ben.id]);
    await ana.delete(`/blocks/${ben.id}`);
    expect(await states()).toEqual(['none', 'none']);
  });

  test('someone who is hidden by reports can be blocked', async () => {
    for (const reporter of await signUpMany(server, 3)) await report(reporter, 'user', ben);
    expect((await ana.get(`/users/${ben.id}`)).status).toBe(404);
    await block(ana, ben);
    expect(idsOf(await blockedBy(ana))).toEqual([ben.id]);
  });
});
