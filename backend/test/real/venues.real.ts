import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { importVenues } from '../../src/services/venue-import/import-venues';
import { readVenueFile } from '../../src/services/venue-import/read-venue-file';
import { formatImportReport } from '../../src/services/venue-import/report';
import { useServer } from '../support/server';
import { FOLDER, realFiles } from './files';

/** A file's row in SOURCES.md has a cell that ends its counts as "records; named and placed". */
function statedCounts(name: string) {
  const rows = readFileSync(join(FOLDER, 'SOURCES.md'), 'utf8').split('\n');
  const cells = rows.find((row) => row.startsWith(`| ${name} `))?.split('|') ?? [];
  const [, records, usable] =
    cells.map((cell) => /^ (?:\d+ \w+, )?(\d+)(?: \w+)?; (\d+)/.exec(cell)).find(Boolean) ?? [];
  if (!records) throw new Error(`SOURCES.md gives no counts for ${name}.`);
  return { records: Number(records), usable: Number(usable) };
}

describe.each(realFiles(/\.(csv|geojson|json)$/i))('$name', ({ name, bytes }) => {
  const server = useServer();

  it('imports with the stated counts, and a second time adds nothing', async () => {
    const { records, usable } = statedCounts(name);
    const report = await importVenues(server.context, bytes);
    console.log(`${name}: ${formatImportReport(report)}`);

    expect(report.added + report.skips.length).toBe(records);
    // The stated count knows no rule that the same name within 50 m is one venue.
    const repeated = report.skips.filter(({ reason }) => reason === 'repeated').length;
    expect(report.added + repeated).toBe(usable);
    expect(await importVenues(server.context, bytes)).toMatchObject({ added: 0, updated: 0 });
  });

  it('finds its venues by name and place, with their names intact', async () => {
    const person = await server.signUp();
    const venues = readVenueFile(bytes).venues.map(({ venue }) => venue);
    const sample = [
      venues[0]!,
      ...venues.filter((venue) => /[^ -~]/.test(venue.name)).slice(0, 10),
    ];
    for (const { name: q, lat, lng } of sample) {
      const { items } = await person.call('GET /venues', { query: { q, lat, lng } });
      const found = items.find((venue) => venue.name === q);
      expect(found?.distanceM, q).toBeLessThan(50);
      expect(found?.city).toBeTruthy();
      expect(bytes.toString().normalize()).toContain(q.match(/\p{L}+/u)![0]);
    }
  });
});
