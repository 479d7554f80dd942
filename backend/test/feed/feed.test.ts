import { HOUR_MS, MINUTE_MS } from '@nightlife/contract/limits';
import type { FeedView } from '@nightlife/contract/schemas/post';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { insertPosts } from '../support/bulk-posts';
import type { Person } from '../support/person';
import {
  addVenue,
  ago,
  befriend,
  idsOf,
  localView,
  newTown,
  north,
  passTime,
  post,
  wholeFeed,
} from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();
let author: Person;
let reader: Person;

beforeEach(async () => {
  [author, reader] = await Promise.all([server.signUp(), server.signUp()]);
});

/** Also proves that memory and the database agree: a server that is cut off uses the latter. */
async function feedIds(view: FeedView) {
  const fromMemory = await wholeFeed(reader, view);
  const isConnected = vi.spyOn(server.context.bus, 'isConnected').mockReturnValue(false);
  const fromDatabase = await wholeFeed(reader, view).finally(() => isConnected.mockRestore());
  expect(fromMemory).toEqual(fromDatabase);
  return idsOf(fromMemory);
}

describe('Local and Global', () => {
  test('Local reaches 25 km, Global everywhere, both newest first', async () => {
    const town = newTown();
    expect(await feedIds(localView(town))).toEqual([]);
    const near = await post(author, await addVenue(author, north(town, 24_900)));
    const far = await post(author, await addVenue(author, north(town, 25_100)));
    const here = await post(author, await addVenue(author, town));
    expect(await feedIds(localView(town))).toEqual([here.id, near.id]);
    expect((await feedIds({ scope: 'global' })).slice(0, 3)).toEqual([here.id, far.id, near.id]);
  });

  test.each([
    ['the 180th meridian', { lat: -16.8, lng: 179.95 }, { lat: -16.8, lng: -179.95 }],
    ['the North Pole', { lat: 89.95, lng: 10 }, { lat: 89.95, lng: -170 }],
  ])('Local reaches across %s', async (_name, centre, place) => {
    const venue = await addVenue(author, place);
    const { id } = await post(author, venue);
    expect(await feedIds(localView(centre))).toEqual([id]);
    expect(idsOf((await reader.call('GET /venues', { query: centre })).items)).toEqual([venue.id]);
  });

  test('the order and the 24 hours go by taggedAt, however late a post arrives', async () => {
    const venue = await addVenue(author);
    const fresh = await post(author, venue);
    const queued = await post(author, venue, { taggedAt: ago(server, 23 * HOUR_MS) });
    await post(author, venue, { taggedAt: ago(server, 25 * HOUR_MS) });
    expect(await feedIds(localView(venue))).toEqual([fresh.id, queued.id]);
    passTime(server, 2 * HOUR_MS);
    expect(await feedIds(localView(venue))).toEqual([fresh.id]);
  });

  test.each(['/feed?scope=local', '/feed?scope=local&lat=91&lng=0', '/feed?cursor=junk'])(
    '%s is a 422',
    async (path) => {
      expect((await reader.get(path)).status).toBe(422);
    },
  );
});

describe('paging', () => {
  test('past the last three hours, finds posts at venues that are new or have moved', async () => {
    const town = newTown();
    const outOfReach = await addVenue(author, north(town, 25_010));
    await insertPosts(server, author, outOfReach, Array(100).fill(4 * HOUR_MS));
    const moving = await addVenue(author, north(town, 25_020));
    const old = await insertPosts(server, author, moving, [5 * HOUR_MS]);
    expect(await feedIds(localView(town))).toEqual([]);

    const { id } = await post(author, await addVenue(author, north(town, 24_990)));
    expect(await feedIds(localView(town))).toEqual([id]);
    const body = { name: moving.name, ...north(town, 24_980) };
    await (await server.moderator()).call('PUT /venues/:id', { params: moving, body });
    expect(await feedIds(localView(town))).toEqual([id, ...old]);
  });

  test('gives each post once, through tied times and past the last three hours', async () => {
    const venue = await addVenue(author);
    const ages = Array.from({ length: 65 }, (_, index) => 4 * HOUR_MS + (index >> 3));
    const older = await insertPosts(server, author, venue, ages);
    expect(await feedIds(localView(venue))).toEqual(older);

    const first = await reader.call('GET /feed', { query: localView(venue) });
    expect(first.items).toHaveLength(20);
    const arrival = await post(author, venue);
    await author.call('DELETE /posts/:id', { params: { id: older[19]! } });
    const second = await reader.call('GET /feed', {
      query: { ...localView(venue), cursor: first.nextCursor! },
    });
    expect(idsOf(second.items)).toEqual(older.slice(20, 40));
    expect(await feedIds(localView(venue))).toEqual([arrival.id, ...older.toSpliced(19, 1)]);
  });

  test.each([
    ['older', 100, 4 * HOUR_MS],
    ['recent', 100, HOUR_MS],
  ])('finds a post behind many %s ones that are just out of reach', async (_name, count, age) => {
    const town = north(newTown(), 1000);
    const [inside, outside] = [
      await addVenue(author, north(town, 24_500)),
      await addVenue(author, north(town, 25_500)),
    ];
    const wanted = await insertPosts(server, author, inside, [age + HOUR_MS]);
    await insertPosts(server, author, outside, Array(count).fill(age));
    expect(await feedIds(localView(town))).toEqual(wanted);
  });
});

describe('the Radar filter', () => {
  test("shows friends' posts and watched venues, once each, and follows changes", async () => {
    const friend = await server.signUp();
    const town = newTown();
    const [watched, other] = [await addVenue(author, town), await addVenue(author, town)];
    const atWatched = await post(author, watched);
    await post(author, other);
    const byFriend = await post(friend, other);
    const both = await post(friend, watched);
    const radar = { scope: 'global', radar: true } as const;

    await reader.call('PUT /radar/:kind/:id', { params: { kind: 'user', id: friend.id } });
    expect(await feedIds(radar)).toEqual([]);
    await befriend(reader, friend);
    await reader.call('PUT /radar/:kind/:id', { params: { kind: 'venue', id: watched.id } });
    expect(await feedIds(radar)).toEqual([both.id, byFriend.id, atWatched.id]);
    await reader.call('DELETE /radar/:kind/:id', { params: { kind: 'user', id: friend.id } });
    expect(await feedIds(localView(town, true))).toEqual([both.id, atWatched.id]);
    await reader.call('DELETE /radar/:kind/:id', { params: { kind: 'venue', id: watched.id } });
    expect(await feedIds(radar)).toEqual([]);
  });

  test('says when Local hides Radar posts', async () => {
    await befriend(reader, author);
    const venue = await addVenue(author);
    await post(author, venue);
    const firstPage = (centre = newTown()) =>
      reader.call('GET /feed', { query: localView(centre, true) });
    expect(await firstPage()).toMatchObject({ items: [], radarPostsElsewhere: true });
    expect((await firstPage(venue)).radarPostsElsewhere).toBe(false);
  });
});

describe('hot right now', () => {
  async function strip(view: FeedView) {
    const { items } = await reader.call('GET /feed/hot', { query: view });
    return items.map(({ venue, peopleCount }) => `${venue.name} ${peopleCount}`);
  }

  test('counts each person once, by their latest post', async () => {
    const town = newTown();
    const [hyped, crowded] = [
      await addVenue(author, town, 'Hyped'),
      await addVenue(author, town, 'Crowded'),
    ];
    for (const person of [author, reader]) await post(person, crowded, { occupancy: 'packed' });
    for (let count = 0; count < 4; count++) await post(author, hyped, { occupancy: 'packed' });
    expect(await strip(localView(town))).toEqual(['Crowded 2', 'Hyped 1']);
    await post(author, hyped, { occupancy: 'empty' });
    expect(await strip(localView(town))).toEqual(['Crowded 2']);
  });

  test('weighs recent and verified posts more, and stops at three hours', async () => {
    const town = newTown();
    for (const [name, fields] of [
      ['Verified', { position: town }],
      ['Unverified', { genderRatioWomenPct: 100 }],
      ['Earlier', { position: town, taggedAt: ago(server, 170 * MINUTE_MS) }],
      ['Over', { position: town, taggedAt: ago(server, 190 * MINUTE_MS) }],
    ] as const) {
      await post(author, await addVenue(author, town, name), fields);
    }
    expect(await strip(localView(town))).toEqual(['Verified 1', 'Unverified 1', 'Earlier 1']);
    expect(await strip(localView(town, true))).toEqual([]);
    expect(await strip(localView(newTown()))).toEqual([]);
  });

  test("on the Radar, holds watched venues and those of friends' posts", async () => {
    const town = newTown();
    const friend = await server.signUp();
    const watched = await addVenue(author, town, 'Watched');
    const visited = await addVenue(author, town, 'Visited');
    await befriend(reader, friend);
    await reader.put(`/radar/venue/${watched.id}`);
    await post(author, watched, { occupancy: 'packed', position: town });
    await post(author, visited);
    const params = await post(friend, visited);
    expect(await strip(localView(town, true))).toEqual(['Watched 1', 'Visited 2']);
    await friend.call('DELETE /posts/:id', { params });
    expect(await strip({ scope: 'global', radar: true })).toEqual(['Watched 1']);
  });

  test('keeps the ten hottest, and a new post lifts a venue into them at once', async () => {
    const town = newTown();
    const venues = [];
    for (let index = 0; index < 12; index++) {
      if (index % 4 === 0) author = await server.signUp();
      venues.push(await addVenue(author, town, `V${index}`));
      await post(author, venues[index]!, { taggedAt: ago(server, (index + 1) * 10 * MINUTE_MS) });
    }
    const firstTen = venues.slice(0, 10).map(({ name }) => `${name} 1`);
    expect([await strip(localView(town)), await strip(localView(town))]).toEqual([
      firstTen,
      firstTen,
    ]);
    await post(reader, venues[11]!, { occupancy: 'packed' });
    expect(await strip(localView(town))).toEqual(['V11 2', ...firstTen.slice(0, 9)]);
  });
});
