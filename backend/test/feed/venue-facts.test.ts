import { randomUUID } from 'node:crypto';
import {
  mergeVenueParts,
  toLocalVenue,
  type VenuePart,
} from '@nightlife/contract/rules/venue-parts';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { venues } from '../../src/db/schema/venues';
import { describePlace } from '../../src/services/venues/place';
import type { Person } from '../support/person';
import { addVenue, newTown, north, post, signUpMany } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();
const BERLIN = { lat: 52.52, lng: 13.405 };

test("what is usual needs three people on two nights, and goes by the venue's clock", async () => {
  await server.setClock('2030-06-21T23:30:00+02:00');
  const [ana, ben, cem] = (await signUpMany(server, 3)) as [Person, Person, Person];
  const params = await addVenue(ana, BERLIN);
  const usual = async () => (await ana.call('GET /venues/:id', { params })).usual;
  const peak = { occupancy: 'packed', music: 'melodic techno' } as const;

  await post(ana, params, {
    occupancy: 'quiet',
    music: 'Pop',
    taggedAt: '2030-06-07T22:10:00+02:00',
  });
  await post(ana, params, { ...peak, taggedAt: '2030-06-08T01:10:00+02:00' });
  const secondNight = await post(ben, params, { ...peak, taggedAt: '2030-06-15T01:20:00+02:00' });
  await post(cem, params, peak);
  expect(await usual()).toEqual([]);
  await post(cem, params, { ...peak, taggedAt: '2030-06-08T01:15:00+02:00' });
  expect(await usual()).toEqual([{ weekday: 5, hour: 1, occupancy: 'packed', genre: 'techno' }]);
  await ben.call('DELETE /posts/:id', { params: secondNight });
  expect(await usual()).toEqual([]);
});

test('what is usual does not tell whether an unnamed post is by someone named there', async () => {
  await server.setClock('2030-06-21T23:30:00+02:00');
  const [ana, ben, cem] = (await signUpMany(server, 3)) as [Person, Person, Person];
  const usualWithUnnamed = async (author: Person) => {
    const venue = await addVenue(ana, BERLIN);
    await post(ana, venue, { taggedAt: '2030-06-07T23:00:00+02:00' });
    await post(ben, venue, { taggedAt: '2030-06-14T23:00:00+02:00' });
    await post(author, venue, { taggedAt: '2030-06-14T23:10:00+02:00', named: false });
    return (await ben.call('GET /venues/:id', { params: venue })).usual;
  };
  expect(await usualWithUnnamed(cem)).toEqual(await usualWithUnnamed(ana));
});

test("a venue's page gives its website and hours, and whether it is open", async () => {
  await server.setClock('2030-06-22T02:00:00+02:00');
  const reader = await server.signUp();
  const params = await addVenue(reader, BERLIN);
  const facts = { website: 'https://club.example', openingHours: 'Fr 23:00-06:00' };
  await server.context.db.update(venues).set(facts).where(eq(venues.id, params.id));
  expect(await reader.call('GET /venues/:id', { params })).toMatchObject({
    ...facts,
    opening: { isOpen: true, until: '2030-06-22T04:00:00.000Z' },
  });
});

test("a city's venues download once, and after that only the parts that changed", async () => {
  const [reader, moderator, town] = [await server.signUp(), await server.moderator(), newTown()];
  const imported = {
    ...describePlace({ ...town, name: 'Bar' }),
    source: 'osm' as const,
    createdAt: server.now(),
  };
  await server.context.db
    .insert(venues)
    .values(Array.from({ length: 1000 }, () => ({ ...imported, id: randomUUID() })));
  let parts: VenuePart[] = [];
  const refresh = async (centre = town) => {
    const body = { ...centre, held: parts.map(({ version }) => version) };
    const reply = await reader.call('POST /venues/local', { body });
    parts = mergeVenueParts(parts, reply);
    const names = parts.flatMap((part) => part.venues.map((row) => toLocalVenue(row).name));
    return {
      sent: reply.parts.length,
      count: names.length,
      added: names.filter((name) => name !== 'Bar'),
    };
  };
  expect(await refresh()).toEqual({ sent: 8, count: 1000, added: [] });
  expect(await refresh(north(town, 1800))).toEqual({ sent: 0, count: 1000, added: [] });

  const params = await addVenue(reader, town, 'Rokz');
  expect(await refresh()).toEqual({ sent: 1, count: 1001, added: ['Rokz'] });
  await moderator.call('PUT /venues/:id', { params, body: { ...town, name: 'Rockz' } });
  expect(await refresh()).toEqual({ sent: 1, count: 1001, added: ['Rockz'] });
  await moderator.call('DELETE /venues/:id', { params });
  expect(await refresh()).toEqual({ sent: 1, count: 1000, added: [] });
  expect(await refresh(newTown())).toEqual({ sent: 0, count: 0, added: [] });
});

test("venue search minds neither punctuation, spacing nor the words' order", async () => {
  const reader = await server.signUp();
  for (const [q, name] of [
    ["Molly Malone's", 'Molly Malones'],
    ['so 36', 'SO36'],
    ['kitkat', 'Kit Kat Club'],
    ['visionare club', 'Club der Visionäre'],
  ] as const) {
    const { id, lat, lng } = await addVenue(reader, newTown(), name);
    for (const query of [{ q }, { q, lat, lng }]) {
      expect((await reader.call('GET /venues', { query })).items).toMatchObject([{ id }]);
    }
  }
});

test('a city is found with its country or state, before or after it', async () => {
  const reader = await server.signUp();
  for (const [q, city] of [
    ['Paris, France', { name: 'Paris', country: 'France' }],
    ['france paris', { name: 'Paris', country: 'France' }],
    ['Paris, Texas', { name: 'Paris', state: 'TX' }],
    ['Portland OR', { name: 'Portland', state: 'OR' }],
    ['Portland ME', { name: 'Portland', state: 'ME' }],
    ['London, Canada', { name: 'London', country: 'Canada' }],
    ['Manchester UK', { name: 'Manchester', country: 'United Kingdom' }],
    ['newyork', { name: 'New York City' }],
    ['janeiro rio', { name: 'Rio de Janeiro' }],
    ['sao-paulo', { name: 'São Paulo' }],
  ] as const) {
    expect((await reader.call('GET /cities', { query: { q } })).items[0], q).toMatchObject(city);
  }
});
