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
const BAND_DEGREES = 0.1;
const BAND_M = toRadians(BAND_DEGREES) * EARTH_RADIUS_M;

interface Atlas {
  /** The places of each band of latitude, from south to north. */
  bands: number[][];
  /** Largest first. */
  metropolises: number[];
}

const bandOf = (lat: number): number => Math.floor((lat + 90) / BAND_DEGREES);

let drawn: Atlas | undefined;

function atlas(): Atlas {
  if (drawn) return drawn;
  const { lats, populations } = gazetteer();
  drawn = { bands: Array.from({ length: bandOf(90) + 1 }, () => []), metropolises: [] };
  for (let index = 0; index < lats.length; index++) {
    drawn.bands[bandOf(lats[index]!)]!.push(index);
    if (populations[index]! >= METROPOLIS.population) drawn.metropolises.push(index);
  }
  drawn.metropolises.sort((a, b) => populations[b]! - populations[a]!);
  return drawn;
}

function pointAt(index: number): Point {
  const { lats, lngs } = gazetteer();
  return { lat: lats[index]!, lng: lngs[index]! };
}

/** Walks north and south together, until latitude alone puts the rest farther than the best. */
function nearestPlace(point: Point): number {
  const { bands } = atlas();
  const home = bandOf(point.lat);
  let best = { index: 0, distance: Infinity };
  for (let step = 0; step < bands.length && (step - 1) * BAND_M < best.distance; step++) {
    for (const band of new Set([home + step, home - step])) {
      for (const index of bands[band] ?? []) {
        const distance = distanceM(point, pointAt(index));
        if (distance < best.distance) best = { index, distance };
      }
    }
  }
  return best.index;
}

/** The list has boroughs such as Camden Town among its cities; those count as their metropolis. */
export function nearestCity(point: Point): City {
  const { populations, countries } = gazetteer();
  const place = nearestPlace(point);
  const metropolis = atlas().metropolises.find(
    (city) =>
      countries[city] === countries[place] &&
      populations[city]! >= populations[place]! * METROPOLIS.timesLarger &&
      distanceM(pointAt(city), pointAt(place)) <= METROPOLIS.reachM,
  );
  return cityAt(metropolis ?? place);
}

/** As `DE`, going by the nearest town. */
export function countryCodeAt(point: Point): string {
  return gazetteer().countries[nearestPlace(point)]!;
}
