import type { LocalVenues, VenueRef, VenueRow } from '../schemas/venue';

/** A few hundred venues at most. Its version changes with any of them. */
export interface VenuePart {
  version: string;
  /** Whether any of them is from OpenStreetMap, which asks for credit. */
  hasOsm: boolean;
  venues: VenueRow[];
}

export interface LocalVenue extends VenueRef {
  address: string | null;
  category: string | null;
}

/** What a device holds once `POST /venues/local` has answered the versions of `held`. */
export function mergeVenueParts(held: VenuePart[], { kept, parts }: LocalVenues): VenuePart[] {
  return [...held.filter(({ version }) => kept.includes(version)), ...parts];
}

export function toLocalVenue([id, name, lat, lng, city, address, category]: VenueRow): LocalVenue {
  return { id, name, lat, lng, city, address, category };
}
