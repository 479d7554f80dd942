import { HOUR_MS, MINUTE_MS } from '@nightlife/contract/limits';
import type { Point } from '@nightlife/contract/rules/distance';
import type { Place, PlacesQuery } from '@nightlife/contract/schemas/place';
import { beforeEach, describe, expect, test } from 'vitest';
import { insertPosts } from '../support/bulk-posts';
import type { Person } from '../support/person';
import {
  addVenue,
  ago,
  befriend,
  idsOf,
  listParty,
  localView,
  newTown,
  north,
  passTime,
  post,
  signUpMany,
  wholeFeed,
} from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();
let author: Person;
let reader: Person;

beforeEach(async () => {
  [author, reader] = await Promise.all([server.signUp(), server.signUp()]);
});

const places = (town: Point, more: Partial<PlacesQuery> = {}) =>
  reader.call('GET /places', { query: { ...localView(town), ...more } });
const namesOf = ({ items }: { items: Place[] }) => items.map(({ venue }) => venue.name);

describe('one reading everywhere', () => {
  async function packedClub() {
    const venue = await addVenue(author);
    for (const guest of await signUpMany(server, 6)) {
      await post(guest, venue, { occupancy: 'packed', position: venue });
    }
    return venue;
  }

  test('a seventh voice with location off does not outweigh six', async () => {
    const venue = await packedClub();
    const crowd = { occupancy: 'packed', peopleCount: 7 };
    for (const occupancy of ['empty', 'quiet'] as const) {
      await post(author, venue, { occupancy });
      const hot = await reader.call('GET /feed/hot', { query: localView(venue) });
      expect([hot.items, (await places(venue)).items]).toMatchObject([[crowd], [crowd]]);
      expect(await reader.call('GET /venues/:id', { params: venue })).toMatchObject({
        reading: { ...crowd, agreeCount: 6 },
        summary: { occupancy },
      });
    }
  });

  test('My Radar chooses a venue by a friend, and still gives what its crowd says', async () => {
    const venue = await packedClub();
    await befriend(reader, author);
    await post(author, venue, { occupancy: 'quiet', taggedAt: ago(server, 150 * MINUTE_MS) });
    const onRadar = await places(venue, { radar: true });
    expect(onRadar.items).toMatchObject([
      { occupancy: 'packed', peopleCount: 7, trend: 'filling', friends: [{ id: author.id }] },
    ]);
    expect(onRadar).toEqual(await places(venue));
  });

  test('posts leave it as they grow old, with no write', async () => {
    const venue = await addVenue(author);
    await post(author, venue, { taggedAt: ago(server, 2 * HOUR_MS) });
    await post(reader, venue, { queue: 'long' });
    expect((await places(venue)).items).toMatchObject([{ peopleCount: 2, queue: 'long' }]);
    reader = await server.signUp();
    await places(venue);
    passTime(server, 2 * HOUR_MS);
    expect((await places(venue)).items).toMatchObject([{ peopleCount: 1, queue: null }]);
    passTime(server, HOUR_MS);
    expect((await places(venue)).items).toEqual([]);
  });

  test('it leaves out what the reader blocked or reported, for them alone', async () => {
    const [venue, other] = [await addVenue(author), await server.signUp()];
    const earlier = await post(other, venue, { occupancy: 'quiet' });
    await post(author, venue, { occupancy: 'packed' });
    await author.put(`/blocks/${reader.id}`);
    expect((await places(venue)).items).toMatchObject([
      { occupancy: 'quiet', peopleCount: 1, photoKey: earlier.photoKey },
    ]);
    await reader.post('/reports', { targetKind: 'post', targetId: earlier.id, reason: 'Spam' });
    expect((await places(venue)).items).toEqual([]);
    reader = await server.signUp();
    expect((await places(venue)).items).toMatchObject([{ peopleCount: 2 }]);
  });
});

describe('filters', () => {
  async function street() {
    const town = newTown();
    for (const [name, metres, occupancy, vibe, music] of [
      ['Full', 100, 'packed', 'wild', 'Techno'],
      ['Right', 1400, 'busy', 'lively', 'melodic techno'],
      ['Far', 1600, 'quiet', 'chill', 'TECHNO / house'],
      ['Silent', 50, 'empty', 'lame', null],
    ] as const) {
      await post(author, await addVenue(author, north(town, metres), name), {
        occupancy,
        vibe,
        music,
      });
    }
    return town;
  }
  const near = ({ lat, lng }: Point) => `lat=${lat}&lng=${lng}`;

  test('choose the same in Posts and Places, in Local and Global', async () => {
    const town = await street();
    for (const [filters, names] of [
      ['scope=local&music=techno&occupancy=empty,quiet,busy&withinM=1500', ['Right']],
      ['scope=local&music=House,pop', ['Far']],
      ['scope=local&vibe=lame,wild&occupancy=', ['Full', 'Silent']],
      ['scope=global&withinM=1500', ['Full', 'Right', 'Silent']],
      ['scope=global&withinM=30000&music=techno', ['Far', 'Full', 'Right']],
    ] as const) {
      for (const list of ['feed', 'places']) {
        const { body } = await reader.get(`/${list}?${near(town)}&${filters}`);
        expect(namesOf(body).sort(), `${list} ${filters}`).toEqual(names);
      }
    }
    expect(namesOf(await places(town))).toEqual(['Full', 'Right', 'Far', 'Silent']);
    const nearest = await places(town, { sort: 'near' });
    expect(nearest.items.map(({ distanceM }) => distanceM)).toEqual([50, 100, 1400, 1600]);
  });

  test('music that is no genre is found by its whole words', async () => {
    const [town, live] = [newTown(), await reader.connect()];
    await live.send('feed.watch', { ...localView(town), music: 'polka' });
    for (const music of ['Polkadots', 'Pop', 'Hard techno', 'Polka', 'Techno & PÓLKA']) {
      await post(author, await addVenue(author, town, music), { music });
    }
    expect(await live.next('post.new')).toMatchObject({ music: 'Polka' });
    for (const [music, names] of [
      ['polka', ['Polka', 'Techno & PÓLKA']],
      ['polka&music=pop,edm', ['Polka', 'Pop', 'Techno & PÓLKA']],
      ['yodel', []],
    ] as const) {
      const query = `scope=local&${near(town)}&music=${music}`;
      expect(namesOf((await reader.get(`/feed?${query}`)).body).sort()).toEqual(names);
      // That venue's reading says techno.
      const byReading = names.filter((name) => name !== 'Techno & PÓLKA');
      expect(namesOf((await reader.get(`/places?${query}`)).body).sort()).toEqual(byReading);
    }
  });

  test('an empty result says which to loosen', async () => {
    const town = await street();
    for (const [filters, loosen] of [
      ['music=house&vibe=chill&withinM=1500', ['withinM']],
      ['music=house&occupancy=packed', ['occupancy', 'music']],
      ['music=jazz&withinM=10', []],
    ] as const) {
      for (const list of ['feed', 'places']) {
        const { body } = await reader.get(`/${list}?scope=local&${near(town)}&${filters}`);
        expect(body).toEqual({ items: [], nextCursor: null, loosen });
      }
    }
  });

  test('a rare one finds its post at the far end of a busy day, and follows changes', async () => {
    const venue = await addVenue(author);
    const rare = await post(author, venue, { music: 'Jazz', taggedAt: ago(server, 23 * HOUR_MS) });
    await insertPosts(server, reader, venue, Array(300).fill(HOUR_MS));
    const jazz = async () =>
      idsOf(await wholeFeed(reader, { ...localView(venue), music: ['jazz'] }));
    expect(await jazz()).toEqual([rare.id]);
    const late = await post(author, venue, { music: 'Swing', taggedAt: ago(server, 9 * HOUR_MS) });
    await author.delete(`/posts/${rare.id}`);
    expect(await jazz()).toEqual([late.id]);
  });

  test('apply to live posts', async () => {
    const [venue, live] = [await addVenue(author), await reader.connect()];
    await live.send('feed.watch', { ...localView(venue), music: ['techno'], occupancy: 'busy' });
    await post(author, venue, { music: 'Pop' });
    await post(author, venue, { music: 'Techno', occupancy: 'packed' });
    const wanted = await post(author, venue, { music: 'hard techno' });
    expect(await live.next('post.new')).toEqual(wanted);
  });

  test('that make no sense are refused with the reason', async () => {
    for (const [path, reason] of [
      ['/feed?occupancy=heaving', 'empty, quiet, busy, packed'],
      ['/places?vibe=loud', 'chill, lively'],
      [`/places?music=${'a,'.repeat(21)}`, 'at most 20'],
      ['/places?withinM=500', 'needs lat and lng'],
      ['/places?sort=near', 'needs lat and lng'],
      ['/feed?lat=1&lng=1&withinM=-5', 'metres'],
    ] as const) {
      expect(await reader.get(path)).toMatchObject({
        status: 422,
        body: { message: expect.stringContaining(reason) },
      });
    }
  });
});

test('pages give each venue once, in either order, and the quiet ones follow apart', async () => {
  const town = newTown();
  const names: string[] = [];
  for (let index = 0; index < 23; index++) {
    if (index % 5 === 0) author = await server.signUp();
    const venue = await addVenue(author, north(town, 23_000 - index * 1000), `V${index}`);
    await insertPosts(server, author, venue, [index * 5 * MINUTE_MS]);
    names.push(venue.name);
  }
  await addVenue(author, north(town, 9000), 'Farther');
  await addVenue(author, north(town, 200), 'Nearer');
  await addVenue(reader, north(town, 25_100), 'Out of town');

  for (const [sort, order] of [
    ['hot', names],
    ['near', names.toReversed()],
  ] as const) {
    const first = await places(town, { sort });
    const second = await places(town, { sort, cursor: first.nextCursor! });
    expect([...namesOf(first), ...namesOf(second), second.nextCursor]).toEqual([...order, null]);
  }
  expect((await reader.call('GET /places/nearby', { query: town })).items).toMatchObject([
    { venue: { name: 'Nearer' }, distanceM: 200, occupancy: null },
    { venue: { name: 'Farther' } },
  ]);
});

test('a friend is only where they last posted, however far that is', async () => {
  const [here, abroad] = [await addVenue(author), await addVenue(author)];
  await befriend(reader, author);
  await post(author, here);
  const friendsHere = async () => idsOf((await places(here)).items[0]!.friends);
  expect(await friendsHere()).toEqual([author.id]);
  const { id } = await post(author, abroad);
  expect(await friendsHere()).toEqual([]);
  await author.delete(`/posts/${id}`);
  expect(await friendsHere()).toEqual([author.id]);
});

test("a row names tonight's party, but no draft, later, reported or cancelled one", async () => {
  const venue = await addVenue(author);
  await post(author, venue);
  const party = async () => (await places(venue)).items[0]!.party?.id;
  await listParty(server, author, venue, -3 * HOUR_MS, 'draft');
  await listParty(server, author, venue, 72 * HOUR_MS);
  expect(await party()).toBeUndefined();
  const second = await listParty(server, author, venue, -HOUR_MS);
  const first = await listParty(server, author, venue, -2 * HOUR_MS);
  expect(await party()).toBe(first.id);
  await reader.post('/reports', { targetKind: 'party', targetId: first.id, reason: 'Spam' });
  expect(await party()).toBe(second.id);
  await author.post(`/parties/${second.id}/cancel`);
  expect(await party()).toBeUndefined();
});
