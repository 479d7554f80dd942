import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { venues } from '../../src/db/schema/venues';
import { importVenues } from '../../src/services/venue-import/import-venues';
import { formatImportReport } from '../../src/services/venue-import/report';
import { throwParty } from '../support/partying';
import { localView, post, wholeFeed } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();

const run = (content: string | object) =>
  importVenues(
    server.context,
    Buffer.from(typeof content === 'string' ? content : JSON.stringify(content)),
  );
const node = (id: number, name: string, lat: number, lon: number) => ({
  type: 'node',
  id,
  lat,
  lon,
  tags: { amenity: 'bar', name },
});

async function venuesNamed(q: string) {
  const person = await server.signUp();
  return (await person.call('GET /venues', { query: { q } })).items;
}

describe('importing venues', () => {
  it('adds a website and opening hours to a stored venue, and keeps them', async () => {
    const bare = 'name,lat,lng\nNachtwerk,48.1,11.5';
    await run(bare);
    await run('name,lat,lng,Web site,Hours\nNachtwerk,48.1,11.5,nachtwerk.example,Fr 23:00-06:00');
    expect(await run(bare)).toMatchObject({ updated: 0 });
    const { id } = (await venuesNamed('Nachtwerk'))[0]!;
    expect(await (await server.signUp()).call('GET /venues/:id', { params: { id } })).toMatchObject(
      {
        website: 'https://nachtwerk.example',
        openingHours: 'Fr 23:00-06:00',
      },
    );
  });

  it('adds each venue once, with its city and time zone, and reports the rest', async () => {
    const csv =
      'name,lat,lng\nCafé Ost,52.52,13.405\nCAFE OST,52.5203,13.405\nCafé Ost,52.521,13.405\n,1,2';
    expect(formatImportReport(await run(csv))).toBe(
      'Added 2, updated 0, skipped 2.\n  1 without a name (line 5)\n  1 listed earlier in the file (line 3)\n' +
        'Columns used: name=name, latitude=lat, longitude=lng.',
    );
    expect(await run(csv)).toMatchObject({ added: 0, updated: 0 });
    expect(await venuesNamed('cafe ost')).toMatchObject(
      Array(2).fill({
        name: 'Café Ost',
        city: 'Berlin',
        timeZone: 'Europe/Berlin',
        source: 'import',
      }),
    );
  });

  it('follows an OpenStreetMap id through a rename, and lets a newcomer take the old name', async () => {
    await run({ elements: [node(1, 'Anchor', 53.55, 10)] });
    const [before] = await venuesNamed('Anchor');
    const later = { elements: [node(2, 'Anchor', 53.55, 10), node(1, 'Beacon', 53.5501, 10)] };

    expect(await run(later)).toMatchObject({ added: 1, updated: 1, skips: [] });
    expect(await venuesNamed('Beacon')).toMatchObject([
      { id: before!.id, lat: 53.5501, source: 'osm' },
    ]);
    expect(await run(later)).toMatchObject({ added: 0, updated: 0 });
  });

  it("shows a moved venue's posts at its new place", async () => {
    await run({ elements: [node(4, 'Barge', 52.37, 4.9)] });
    const person = await server.signUp();
    await post(person, (await venuesNamed('Barge'))[0]!);
    const feedAt = (lat: number, lng: number) => wholeFeed(person, localView({ lat, lng }));
    expect(await feedAt(52.37, 4.9)).toHaveLength(1);

    await run({ elements: [node(4, 'Barge II', 51.92, 4.48)] });
    expect(await feedAt(52.37, 4.9)).toEqual([]);
    expect(await feedAt(51.92, 4.48)).toMatchObject([
      { venue: { name: 'Barge II', city: 'Rotterdam' } },
    ]);
  });

  it('fills in a venue that a user added, and keeps what the file leaves out', async () => {
    const person = await server.signUp();
    const { id } = await person.call('POST /venues', {
      body: { name: 'Dock', lat: 51.9, lng: -8.47, category: 'pub' },
    });
    expect(await run('name,lat,lng,address\nDock,51.9001,-8.47,Quay 7')).toMatchObject({
      added: 0,
      updated: 1,
    });
    expect(await venuesNamed('Dock')).toMatchObject([
      { id, lat: 51.9, address: 'Quay 7', category: 'pub' },
    ]);
  });

  it('does not bring back a removed venue', async () => {
    const file = { elements: [node(3, 'Gone', 48.2, 16.37)] };
    await run(file);
    await server.context.db
      .update(venues)
      .set({ removedAt: server.now() })
      .where(eq(venues.name, 'Gone'));
    expect((await run(file)).skips).toEqual([{ location: 'node/3', reason: 'removed' }]);
    expect(await venuesNamed('Gone')).toEqual([]);
  });

  it("lists a party by its venue's new clock when the venue moves", async () => {
    await server.setClock('2031-06-06T20:00:00Z');
    await run({ elements: [node(77, 'Wanderer', 21.3, -157.85)] });
    const [host, [venue]] = [await server.signUp(), await venuesNamed('Wanderer')];
    const times = { startsAt: '2031-06-07T10:00:00Z', endsAt: '2031-06-07T12:00:00Z' };
    const { id } = await throwParty(server, host, { venueId: venue!.id, ...times });
    const today = async () => (await host.call('GET /parties', { query: {} })).items;
    expect(await today()).toMatchObject([{ id }]);

    await run({ elements: [node(77, 'Wanderer', 51.5, -0.12)] });
    expect(await today()).toEqual([]);
  });

  it('adds nothing twice when two imports race', async () => {
    const reports = await Promise.all([1, 2].map(() => run('name,lat,lng\nTwin,45,9')));
    expect(reports.map(({ added }) => added).sort()).toEqual([0, 1]);
  });

  it('keeps nothing of an import that fails after its first batch', async () => {
    const rows = Array.from(
      { length: 1200 },
      (_, index) => `Bulk ${index},40.4,${-3.7 + index / 1e4}`,
    );
    const failing = importVenues(
      server.context,
      Buffer.from(['name,lat,lng', ...rows].join('\n')),
      {
        onProgress(_done, _total, step) {
          if (step === 'Saving') throw new Error('Interrupted');
        },
      },
    );
    await expect(failing).rejects.toThrow('Interrupted');
    expect(await venuesNamed('Bulk')).toEqual([]);
  });
});
