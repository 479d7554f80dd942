import type { venues } from '../../db/schema/venues';
import { newId } from '../plumbing/ids';
import { isSameVenue, type NamedPoint, type Place } from '../venues/place';
import type { ImportedVenue, Skip } from './records';

export type VenueRow = typeof venues.$inferSelect;

export interface Entry {
  location: string;
  venue: ImportedVenue;
  place: Place;
}

export interface Plan {
  added: VenueRow[];
  updated: VenueRow[];
  skips: Skip[];
}

/** Bands of latitude about 110 m wide, so that a chain's thousand branches are not all compared. */
const BANDS_PER_DEGREE = 1000;

class VenuesByName {
  private readonly bands = new Map<string, VenueRow[]>();

  add(row: VenueRow): void {
    const key = this.key(row, 0);
    this.bands.set(key, [...(this.bands.get(key) ?? []), row]);
  }

  find(place: NamedPoint): VenueRow | undefined {
    return [0, -1, 1]
      .flatMap((offset) => this.bands.get(this.key(place, offset)) ?? [])
      .find((row) => isSameVenue(row, place));
  }

  private key({ searchName, lat }: NamedPoint, offset: number): string {
    return `${Math.floor(lat * BANDS_PER_DEGREE) + offset} ${searchName}`;
  }
}

/** Decides what each entry of a file does to the stored venues. It changes the rows it is given. */
export function planImport(entries: Entry[], stored: VenueRow[], now: Date): Plan {
  const plan: Plan = { added: [], updated: [], skips: [] };
  const byExternalId = new Map(stored.map((row) => [row.externalPlaceId, row]));
  const byId = ({ venue }: Entry): VenueRow | undefined =>
    venue.externalPlaceId ? byExternalId.get(venue.externalPlaceId) : undefined;
  const met = new Set<VenueRow>();

  const update = (row: VenueRow, entry: Entry, changes: Partial<VenueRow>): void => {
    const { location } = entry;
    const differs = Object.entries(changes).some(
      ([key, value]) => row[key as keyof VenueRow] !== value,
    );
    if (met.has(row)) plan.skips.push({ location, reason: 'repeated' });
    else if (row.removedAt) plan.skips.push({ location, reason: 'removed' });
    else if (!differs) plan.skips.push({ location, reason: 'unchanged' });
    else plan.updated.push(Object.assign(row, changes));
    met.add(row);
  };

  // Venues known by id go first: they may have been renamed, which frees their old name.
  const unknown: Entry[] = [];
  for (const entry of entries) {
    const row = byId(entry);
    if (row) update(row, entry, { ...entry.place, ...details(entry, row) });
    else unknown.push(entry);
  }

  const byName = new VenuesByName();
  stored.forEach((row) => byName.add(row));
  for (const entry of unknown) {
    let row = byId(entry) ?? byName.find(entry.place);
    if (row) {
      // Sources place a venue a few metres apart, so a match by name does not move it.
      update(row, entry, { name: entry.place.name, ...details(entry, row) });
    } else {
      row = {
        id: newId(),
        ...entry.place,
        ...details(entry),
        addedBy: null,
        removedAt: null,
        createdAt: now,
      };
      plan.added.push(row);
      byName.add(row);
      met.add(row);
    }
    byExternalId.set(entry.venue.externalPlaceId ?? null, row);
  }
  return plan;
}

type Details = Pick<
  VenueRow,
  'externalPlaceId' | 'source' | 'address' | 'city' | 'category' | 'website' | 'openingHours'
>;

/** What the file leaves out stays as it is. */
function details({ venue, place }: Entry, row?: VenueRow): Details {
  const externalPlaceId = row?.externalPlaceId ?? venue.externalPlaceId ?? null;
  const hasMovedAway =
    row && row.externalPlaceId === venue.externalPlaceId && row.cell !== place.cell;
  return {
    externalPlaceId,
    source: externalPlaceId ? 'osm' : 'import',
    address: venue.address ?? row?.address ?? null,
    city: venue.city ?? (row && !hasMovedAway ? row.city : place.city),
    category: venue.category ?? row?.category ?? null,
    website: venue.website ?? row?.website ?? null,
    openingHours: venue.openingHours ?? row?.openingHours ?? null,
  };
}
