import {
  distanceM,
  EARTH_RADIUS_M,
  toRadians,
  type Point,
} from '@nightlife/contract/rules/distance';
import type { City } from '@nightlife/contract/schemas/venue';
import { cityAt, gazetteer } from './gazetteer';

/** A place this close to the centre of a metropolis this many times its size is a part of it. */
const METROPOLIS = { population: 1_000_000, reachM: 10_000, timesLarger: 10 };

function nearestPlace(point: Point): number {
  const { lats, lngs, southToNorth } = gazetteer();
  let [start, end] = [0, southToNorth.length];
  while (start < end) {
    const middle = (start + end) >> 1;
    if (lats[southToNorth[middle]!]! < point.lat) start = middle + 1;
    else end = middle;
  }

  // Walks north and south together, until latitude alone puts the rest farther than the best.
  let best = { index: 0, distance: Infinity };
  const visit = (index: number | undefined): boolean => {
    if (index === undefined) return false;
    const lat = lats[index]!;
    if (toRadians(Math.abs(lat - point.lat)) * EARTH_RADIUS_M > best.distance) return false;
    const distance = distanceM(point, { lat, lng: lngs[index]! });
    if (distance < best.distance) best = { index, distance };
    return true;
  };
  for (let step = 0; ; step++) {
    const north = visit(southToNorth[start + step]);
    const south = visit(southToNorth[start - step - 1]);
    if (!north && !south) return best.index;
  }
}

/** The list has boroughs such as Camden Town among its cities; those count as their metropolis. */
export function nearestCity(point: Point): City {
  const { populations } = gazetteer();
  const index = nearestPlace(point);
  const place = cityAt(index);
  const minimum = Math.max(METROPOLIS.population, populations[index]! * METROPOLIS.timesLarger);
  for (let larger = 0; populations[larger]! >= minimum; larger++) {
    const city = cityAt(larger);
    if (city.country === place.country && distanceM(city, place) <= METROPOLIS.reachM) return city;
  }
  return place;
}

/** As `DE`, going by the nearest town. */
export function countryCodeAt(point: Point): string {
  return gazetteer().countries[nearestPlace(point)]!;
}
