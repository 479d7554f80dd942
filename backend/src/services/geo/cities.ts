import {
  distanceM,
  EARTH_RADIUS_M,
  toRadians,
  type Point,
} from '@nightlife/contract/rules/distance';
import type { City } from '@nightlife/contract/schemas/venue';
import { foldText } from './fold-text';
import { cityAt, gazetteer } from './gazetteer';

const MAX_MATCHES = 30;

/** A place this close to the centre of a metropolis this many times its size is a part of it. */
const METROPOLIS = { population: 1_000_000, reachM: 10_000, timesLarger: 10 };

/**
 * A match ranks by the city's population times one of these. Other names weigh less, because they
 * include nicknames, former names and airport codes.
 */
const WEIGHTS = { wholeName: 4, nameStart: 1, wholeOtherName: 0.2, otherNameStart: 0.04 };

let folded: { names: string[]; otherNames: string[] } | undefined;

/** Folded on the first search, which a server that only places venues never makes. */
function searchable(): NonNullable<typeof folded> {
  const { names, otherNames } = gazetteer();
  return (folded ??= {
    names: names.map(foldText),
    otherNames: otherNames.map((list) => list && foldText(`,${list},`)),
  });
}

/** Weighs a city by its names: null when none matches, and 0 when its own only contains the text. */
function scaleFor(wanted: string): (name: string, otherNames: string) => number | null {
  const [start, whole] = [`,${wanted}`, `,${wanted},`];
  return (name, otherNames) => {
    const at = name.indexOf(wanted);
    if (at === 0) return name === wanted ? WEIGHTS.wholeName : WEIGHTS.nameStart;
    if (otherNames && otherNames.includes(start)) {
      return otherNames.includes(whole) ? WEIGHTS.wholeOtherName : WEIGHTS.otherNameStart;
    }
    return at > 0 ? 0 : null;
  };
}

/** Cities with a name that starts with the text, in any language, then names that contain it. */
export function searchCities(text: string): City[] {
  const { names, otherNames } = searchable();
  const { populations } = gazetteer();
  const weightOf = scaleFor(foldText(text));
  const largestByWeight = new Map<number, number[]>();
  names.forEach((name, index) => {
    const weight = weightOf(name, otherNames[index]!);
    if (weight === null) return;
    const largest = largestByWeight.get(weight) ?? [];
    if (largest.length < MAX_MATCHES) largestByWeight.set(weight, [...largest, index]);
  });

  const matches = [...largestByWeight].flatMap(([weight, indexes]) =>
    indexes.map((index) => ({ index, weight, rank: weight * (populations[index]! + 1) })),
  );
  // A village that has the whole name must not be crowded out by larger, longer-named cities.
  const isWhole = ({ weight }: { weight: number }): number => Number(weight === WEIGHTS.wholeName);
  return matches
    .sort((a, b) => isWhole(b) - isWhole(a) || b.rank - a.rank)
    .slice(0, MAX_MATCHES)
    .sort((a, b) => b.rank - a.rank)
    .map(({ index }) => cityAt(index));
}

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
