import { LOCAL_RADIUS_M, VERIFIED_RADIUS_M } from '../limits';

export interface Point {
  lat: number;
  lng: number;
}

export interface Position extends Point {
  accuracyM?: number | null | undefined;
}

export const EARTH_RADIUS_M = 6_371_008.8;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance. */
export function distanceM(from: Point, to: Point): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function isLocal(centre: Point, place: Point): boolean {
  return distanceM(centre, place) <= LOCAL_RADIUS_M;
}

/** About 100 m: enough to find what is nearby, too coarse to find a person. */
export function roundForReads({ lat, lng }: Point): Point {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

export type Presence = 'verified' | 'unverified' | 'too_far';

export function presenceAt(venue: Point, position: Position | null | undefined): Presence {
  if (!position) return 'unverified';
  const gap = distanceM(venue, position) - VERIFIED_RADIUS_M;
  if (gap <= 0) return 'verified';
  return gap <= (position.accuracyM ?? 0) ? 'unverified' : 'too_far';
}
