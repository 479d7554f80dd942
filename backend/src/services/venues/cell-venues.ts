import { createHash } from 'node:crypto';
import { LOCAL_RADIUS_M } from '@nightlife/contract/limits';
import type { Point } from '@nightlife/contract/rules/distance';
import type { LocalVenues, VenuePart, VenueRow } from '@nightlife/contract/rules/venue-parts';
import { and, eq, sql, type SQL } from 'drizzle-orm';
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

interface Cell {
  /** In the order of their ids. */
  venues: ListedVenue[];
  parts: VenuePart[];
}

function toCell(listed: ListedVenue[] = []): Cell {
  listed.sort((a, b) => (a.id < b.id ? -1 : 1));
  return { venues: listed, parts: toParts(listed) };
}

function readListed(context: Context, where: SQL): Promise<ListedVenue[]> {
  return context.db.select(listedVenueColumns).from(venues).where(and(where, isListed));
}

const loadedCells = perServer(() => new Set<number>());

export const venuesByCell = defineExactCache<number, Cell>({
  maxEntries: 2000,
  async load(context, cells) {
    for (const cell of cells) loadedCells(context).add(cell);
    const rows = await readListed(context, sql`${venues.cell} = any(${sql.param(cells)})`);
    const byCell = groupBy(rows, cellOf);
    return cells.map((cell) => toCell(byCell.get(cell)));
  },
  keepExact(context, cache) {
    venuesChanged.listen(context, ({ added }) => {
      if (!added) return loadedCells(context).forEach((cell) => cache.drop(cell));
      cache.update(added.cell, async (cell) => {
        const current = await readListed(context, eq(venues.id, added.id));
        const others = cell.venues.filter(({ id }) => id !== added.id);
        const here = current.filter((venue) => cellOf(venue) === added.cell);
        Object.assign(cell, toCell([...others, ...here]));
      });
    });
  },
});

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
