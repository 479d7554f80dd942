import { SAME_VENUE_RADIUS_M } from '@nightlife/contract/limits';
import { distanceM, type Point } from '@nightlife/contract/rules/distance';
import { foldText, searchTerms } from '@nightlife/contract/rules/search';
import timeZoneAt from '@photostructure/tz-lookup';
import { nearestCity } from '../geo/nearest-city';
import { cellOf } from '../geo/grid';

export interface NamedPoint extends Point {
  searchName: string;
}

export interface Place extends NamedPoint {
  name: string;
  searchTerms: string;
  cell: number;
  city: string;
  timeZone: string;
}

/** The columns of a venue that follow from its name and coordinates. */
export function describePlace(given: Point & { name: string; city?: string | null }): Place {
  const { name, lat, lng } = given;
  return {
    name,
    searchName: foldText(name),
    searchTerms: searchTerms(name),
    lat,
    lng,
    cell: cellOf(given),
    city: given.city || nearestCity(given).name,
    timeZone: timeZoneAt(lat, lng),
  };
}

export function isSameVenue(a: NamedPoint, b: NamedPoint): boolean {
  return a.searchName === b.searchName && distanceM(a, b) <= SAME_VENUE_RADIUS_M;
}
