import { HOUR_MS, MINUTE_MS } from '@nightlife/contract/limits';
import { beforeEach, describe, expect, test } from 'vitest';
import type { Person } from '../support/person';
import { addVenue, idsOf, localView, newTown, north, post, wholeFeed } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();
let person: Person;

beforeEach(async () => {
  person = await server.signUp();
});

async function names(query: { q?: string; lat?: number; lng?: number }) {
  return (await person.call('GET /venues', { query })).items.map((venue) => venue.name);
}

describe('cities', () => {
  test.each([
    ['ZURICH', 'Zürich'],
    ['sao paulo', 'São Paulo'],
    ['lodz', 'Łódź'],
    ['berl', 'Berlin'],
    ['München', 'Munich'],
    ['muenchen', 'Munich'],
    ['münch', 'Munich'],
    ['Köln', 'Köln'],
    ['Cologne', 'Köln'],
    ['Wien', 'Vienna'],
    ['Roma', 'Rome'],
    ['Lisboa', 'Lisbon'],
    ['Praha', 'Prague'],
    ['Москва', 'Moscow'],
    ['東京', 'Tokyo'],
    ['서울', 'Seoul'],
    ['Αθήνα', 'Athens'],
    // Lagos has the airport code LOS, and Toronto was once called York.
    ['los', 'Los Angeles'],
    ['York', 'York'],
  ])('%s finds %s first', async (q, name) => {
    expect((await person.call('GET /cities', { query: { q } })).items[0]!.name).toBe(name);
  });

  test('with nothing typed, those with a hot venue are offered, each once', async () => {
    for (const lat of [48.13, 48.14]) {
      await post(person, await addVenue(person, { lat, lng: 11.57 }), { occupancy: 'packed' });
    }
    await addVenue(person, { lat: 48.2, lng: 16.37 });
    expect((await person.call('GET /cities')).items).toMatchObject([{ name: 'Munich' }]);
  });

  test('namesakes in the United States are told apart by their state', async () => {
    const { items } = await person.call('GET /cities', { query: { q: 'Portland' } });
    expect(items.slice(0, 2).map(({ state }) => state)).toEqual(['OR', 'ME']);
  });

  test.each([
    ['Berlin', 52.5, 13.403],
    ['London', 51.5285, -0.1257],
    ['Potsdam', 52.4, 13.06],
  ])(
    'a point in %s names that city, not a district or a larger neighbour',
    async (name, lat, lng) => {
      const { items } = await person.call('GET /cities', { query: { lat, lng } });
      expect(items).toMatchObject([{ name }]);
    },
  );
});

describe('adding a venue', () => {
  test('works out its city and time zone', async () => {
    const venue = await addVenue(person, { lat: 35.66, lng: 139.7 });
    expect(venue).toMatchObject({ city: 'Tokyo', timeZone: 'Asia/Tokyo', source: 'user' });
  });

  test('the same name within 50 m is the same venue, even when added at once', async () => {
    const town = newTown();
    const other = await server.signUp();
    const [first, second] = await Promise.all([
      addVenue(person, town, 'Café Noir'),
      addVenue(other, north(town, -45), 'cafe  NOIR'),
    ]);
    expect(second.id).toBe(first.id);
    expect((await addVenue(person, north(town, 60), 'Café Noir')).id).not.toBe(first.id);
  });

  test('five a day, and repeats do not count', async () => {
    const town = newTown();
    const add = async (name: string) => (await person.post('/venues', { ...town, name })).status;
    const statuses = await Promise.all([...'ABCDEFG'].map(add));
    expect(statuses.toSorted()).toEqual([200, 200, 200, 200, 200, 429, 429]);
    expect(await add('ABCDEFG'[statuses.indexOf(200)]!)).toBe(200);
    await server.advance(25 * HOUR_MS);
    expect(await add('H')).toBe(200);
  });
});

describe('finding venues', () => {
  test('lists those nearby by distance, and searches the world by name', async () => {
    const town = newTown();
    await addVenue(person, north(town, 2000), 'Tresör Garden');
    await addVenue(person, north(town, 100), 'Le Grand-Tresor');
    await addVenue(person, north(town, 60_000), 'Old Tresor');
    const { items } = await person.call('GET /venues', { query: town });
    expect(items.map((venue) => venue.distanceM)).toEqual([100, 2000]);
    expect(await names({ ...town, q: 'TRESOR' })).toEqual([
      'Le Grand-Tresor',
      'Tresör Garden',
      'Old Tresor',
    ]);
    expect(await names({ q: 'gard tres' })).toEqual(['Tresör Garden']);
    expect((await person.get('/venues?lat=1')).status).toBe(422);
  });

  test.each(['<b>hi</b>', '100%_', "'; --", 'بار الليل', 'a\\b & !c:*', 'Кафана'])(
    '%s is just a name',
    async (name) => {
      const town = newTown();
      await addVenue(person, town, name);
      await addVenue(person, town, '1000 bars');
      await addVenue(person, town, 'Other');
      expect((await names({ q: name }))[0]).toBe(name);
      const nearby = await names({ q: name, ...town });
      expect(nearby).toContain(name);
      expect(nearby).not.toContain('Other');
    },
  );

  test('pages through a long list', async () => {
    const town = newTown();
    const added = [];
    for (let index = 0; index < 35; index++) {
      if (index % 5 === 0) person = await server.signUp();
      added.push(await addVenue(person, north(town, index * 10)));
    }
    const first = await person.call('GET /venues', { query: town });
    const second = await person.call('GET /venues', {
      query: { ...town, cursor: first.nextCursor! },
    });
    expect(idsOf([...first.items, ...second.items])).toEqual(idsOf(added));
    expect(second.nextCursor).toBeNull();
  });
});

describe('the live summary', () => {
  const ago = (ms: number) => new Date(server.now().getTime() - ms).toISOString();

  test('rests on the last three hours, and needs three ratios', async () => {
    const params = await addVenue(person);
    const summary = async () => (await person.call('GET /venues/:id', { params })).summary;
    expect(await summary()).toEqual({
      occupancy: null,
      vibe: null,
      genderRatioWomenPct: null,
      postCount: 0,
      latestAt: null,
    });

    await post(person, params, { genderRatioWomenPct: 100, taggedAt: ago(4 * HOUR_MS) });
    await post(person, params, { genderRatioWomenPct: 0 });
    await post(person, params, { genderRatioWomenPct: 60 });
    const latest = await post(person, params, { occupancy: 'packed', vibe: 'wild' });
    expect(await summary()).toMatchObject({ genderRatioWomenPct: null, postCount: 3 });

    const late = await post(person, params, { genderRatioWomenPct: 90, taggedAt: ago(HOUR_MS) });
    expect(await summary()).toEqual({
      occupancy: 'packed',
      vibe: 'wild',
      genderRatioWomenPct: 50,
      postCount: 4,
      latestAt: latest.taggedAt,
    });
    await person.call('DELETE /posts/:id', { params: late });
    expect(await summary()).toMatchObject({ genderRatioWomenPct: null, postCount: 3 });
  });

  test('lets a post go as time passes, whatever the case of the id', async () => {
    const { id } = await addVenue(person);
    const detail = () => person.call('GET /venues/:id', { params: { id: id.toUpperCase() } });
    await detail();
    const { photoKey } = await post(
      person,
      { id },
      { taggedAt: ago(24 * HOUR_MS - 5 * MINUTE_MS) },
    );
    expect((await detail()).coverPhotoKey).toBe(photoKey);
    // Unlike the dev route, this leaves the caches as they are.
    server.context.clock.setOffset(server.now().getTime() - Date.now() + 6 * MINUTE_MS);
    expect((await detail()).coverPhotoKey).toBeNull();
  });

  test('charts the night by half hours', async () => {
    const params = await addVenue(person);
    const taggedAt = ago(5 * HOUR_MS);
    await post(person, params, { occupancy: 'empty', taggedAt: ago(13 * HOUR_MS) });
    const cover = await post(person, params, { occupancy: 'packed' });
    await post(person, params, { occupancy: 'quiet', taggedAt });
    await post(person, params, { occupancy: 'busy', taggedAt });
    const { occupancyHistory, coverPhotoKey } = await person.call('GET /venues/:id', { params });
    expect(occupancyHistory.map((slot) => slot.level)).toEqual([1.5, 3]);
    expect(Date.parse(occupancyHistory[0]!.at) % (30 * MINUTE_MS)).toBe(0);
    expect(coverPhotoKey).toBe(cover.photoKey);
    expect((await person.call('GET /venues/:id/posts', { params })).items).toHaveLength(4);
  });
});

describe('moderators', () => {
  test('correct a venue, and its posts follow', async () => {
    const moderator = await server.moderator();
    const params = await addVenue(person);
    const there = newTown();
    await post(person, params);
    await Promise.all([params, there].map((centre) => wholeFeed(person, localView(centre))));

    const body = { name: 'Corrected', ...there };
    expect((await person.put(`/venues/${params.id}`, body)).status).toBe(403);
    await moderator.call('PUT /venues/:id', { params, body });
    expect(await wholeFeed(person, localView(params))).toEqual([]);
    expect(await wholeFeed(person, localView(there))).toMatchObject([{ venue: body }]);
    expect(
      idsOf((await moderator.call('GET /added-venues', { query: { q: 'corrected' } })).items),
    ).toEqual([params.id]);
    expect((await moderator.put(`/venues/${(await addVenue(person)).id}`, body)).status).toBe(409);
  });

  test('remove a venue, with its posts and Radar entries', async () => {
    const moderator = await server.moderator();
    const params = await addVenue(person);
    await post(person, params);
    await person.call('PUT /radar/:kind/:id', { params: { kind: 'venue', id: params.id } });
    expect(await wholeFeed(person, localView(params))).toHaveLength(1);

    await moderator.call('DELETE /venues/:id', { params });
    expect((await person.get(`/venues/${params.id}`)).status).toBe(404);
    expect(await names({ q: params.name })).toEqual([]);
    expect(await wholeFeed(person, localView(params))).toEqual([]);
    expect((await person.call('GET /radar')).venues).toEqual([]);
  });
});
