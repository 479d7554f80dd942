import { createHash } from 'node:crypto';
import { LOCAL_RADIUS_M } from '@nightlife/contract/limits';
import type { Point } from '@nightlife/contract/rules/distance';
import type { LocalVenues, VenuePart, VenueRow } from '@nightlife/contract/rules/venue-parts';
import { and, sql } from 'drizzle-orm';
import { perServer, type Context } from '../../context';
import { venues } from '../../db/schema/venues';
import { cellOf, cellsWithin } from '../geo/grid';
import { defineExactCache } from '../plumbing/exact-cache';
import { groupBy } from '../plumbing/group-by';
import { isListed } from './find-venue';
import { listedVenueColumns, type ListedVenue } from './venue-columns';
import { venuesChanged } from './venue-signals';

const VENUES_PER_PART = 200;

/** Five decimals are about a metre. */
const shortened = (degrees: number): number => Number(degrees.toFixed(5));

function toRow({ id, name, lat, lng, city, address, category }: ListedVenue): VenueRow {
  return [id, name, shortened(lat), shortened(lng), city, address, category];
}

/** A venue's id decides its part, so a change to one venue leaves the other parts as they were. */
function toParts(listed: ListedVenue[]): VenuePart[] {
  const partCount = 2 ** Math.ceil(Math.log2(Math.max(1, listed.length / VENUES_PER_PART)));
  const parts = groupBy(listed, ({ id }) => parseInt(id.slice(-6), 16) % partCount);
  return Array.from(parts.values(), (part) => {
    const content = {
      hasOsm: part.some(({ source }) => source === 'osm'),
      venues: part.map(toRow),
    };
    const hash = createHash('sha256').update(JSON.stringify(content)).digest('base64url');
    return { version: hash.slice(0, 12), ...content };
  });
}

const loadedCells = perServer(() => new Set<number>());

export const venuesByCell = defineExactCache<number, { venues: ListedVenue[]; parts: VenuePart[] }>(
  {
    maxEntries: 2000,
    async load(context, cells) {
      for (const cell of cells) loadedCells(context).add(cell);
      const rows = await context.db
        .select(listedVenueColumns)
        .from(venues)
        .where(and(sql`${venues.cell} = any(${sql.param(cells)})`, isListed))
        .orderBy(venues.id);
      const byCell = groupBy(rows, cellOf);
      return cells
        .map((cell) => byCell.get(cell) ?? [])
        .map((listed) => ({ venues: listed, parts: toParts(listed) }));
    },
    keepExact(context, cache) {
      venuesChanged.listen(context, ({ cell }) => {
        for (const changed of cell === undefined ? loadedCells(context) : [cell])
          cache.drop(changed);
      });
    },
  },
);

/** Whole cells of the grid, so that a device which moves across town downloads little or nothing. */
export async function getLocalVenues(
  context: Context,
  { held = [], ...centre }: Point & { held?: string[] },
): Promise<LocalVenues> {
  const cells = await venuesByCell.getMany(context, cellsWithin(centre, LOCAL_RADIUS_M));
  const parts = cells.flatMap((cell) => cell.parts);
  const versions = new Set(held);
  return {
    kept: parts.map(({ version }) => version).filter((version) => versions.has(version)),
    parts: parts.filter(({ version }) => !versions.has(version)),
  };
}
