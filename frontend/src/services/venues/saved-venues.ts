import { distanceM, type Point } from '@nightlife/contract/rules/distance';
import { toLocalVenue, type VenuePart } from '@nightlife/contract/rules/venue-parts';
import type { AccountStorage } from '../session/account-storage';
import { hasShape, parseStored, type Shape } from '../storage/stored-shape';

const KEY = 'local-venues';
/** About 13,000 venues. Android cannot read back a value over 2 MB. */
const MAX_BYTES = 1_800_000;

const ROW: Shape[] = ['string', 'string', 'number', 'number', 'string', 'string?', 'string?'];
const isRow = (row: unknown): boolean =>
  Array.isArray(row) && ROW.every((shape, index) => hasShape(row[index], shape));

export async function readSavedVenues(storage: AccountStorage): Promise<VenuePart[]> {
  const json = await storage.getItem(KEY).catch(() => null);
  return parseStored<VenuePart[]>(json, [{ version: 'string', venues: [isRow] }]) ?? [];
}

/** Saves the parts nearest to `centre`, as many as fit. The centre itself is not saved. */
export function saveVenues(
  storage: AccountStorage,
  parts: VenuePart[],
  centre: Point,
): Promise<void> {
  const nearestFirst = parts
    .map((part) => ({
      json: JSON.stringify(part),
      metres: Math.min(...part.venues.map((row) => distanceM(centre, toLocalVenue(row)))),
    }))
    .sort((a, b) => a.metres - b.metres);

  let room = MAX_BYTES;
  const fitting = nearestFirst.filter(
    ({ json }) => (room -= new TextEncoder().encode(json).length) > 0,
  );
  // Sorted as text, because an order by distance would tell where the phone was.
  return storage.setItem(
    KEY,
    `[${fitting
      .map(({ json }) => json)
      .sort()
      .join()}]`,
  );
}

export function dropSavedVenues(storage: AccountStorage): Promise<void> {
  return storage.removeItem(KEY);
}
