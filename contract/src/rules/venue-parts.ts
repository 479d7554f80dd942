import type { Point } from './distance';

export type VenueRow = [
  id: string,
  name: string,
  lat: number,
  lng: number,
  city: string,
  address: string | null,
  category: string | null,
];

/** A few hundred venues at most. Its version changes with any of them. */
export interface VenuePart {
  version: string;
  /** Whether any of them is from OpenStreetMap, which asks for credit. */
  hasOsm: boolean;
  venues: VenueRow[];
}

export interface LocalVenues {
  /** Those of the held versions that are still right. The device drops the others. */
  kept: string[];
  parts: VenuePart[];
}

export interface LocalVenue extends Point {
  id: string;
  name: string;
  city: string;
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
