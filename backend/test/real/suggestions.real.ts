import {
  EARTH_RADIUS_M,
  toRadians,
  type Point,
  type Position,
} from '@nightlife/contract/rules/distance';
import {
  alternativeVenues,
  nearestVenues,
  suggestVenue,
} from '@nightlife/contract/rules/suggest-venue';
import { toLocalVenue, type LocalVenue } from '@nightlife/contract/rules/venue-parts';
import { describe, expect, it } from 'vitest';
import { seededRandom } from '../../src/dev/random';
import { importVenues } from '../../src/services/venue-import/import-venues';
import { useServer } from '../support/server';
import { realFiles } from './files';

const BERLIN = { lat: 52.52, lng: 13.405 };
const ERRORS_M = [10, 20, 40, 60, 80, 100];
const VISITS_PER_VENUE = 3;
const METRES_PER_DEGREE = toRadians(EARTH_RADIUS_M);

const random = seededRandom(process.env.SEED ?? 'a night out');

/** Off by exactly the error that it states, in any direction. */
function fixNear({ lat, lng }: Point, errorM: number): Position {
  const bearing = random.between(0, 2 * Math.PI);
  const degrees = errorM / METRES_PER_DEGREE;
  return {
    lat: lat + degrees * Math.cos(bearing),
    lng: lng + (degrees * Math.sin(bearing)) / Math.cos(toRadians(lat)),
    accuracyM: errorM,
  };
}

/** How often, in percent, the true venue is the suggestion, and how often at most one tap away. */
function simulate(venues: LocalVenue[], errorM: number, post: 'first' | 'second') {
  const places = venues.flatMap((venue) =>
    Array.from({ length: VISITS_PER_VENUE }, () => {
      const position = fixNear(venue, errorM);
      const familiar = post === 'second' ? [venue] : [];
      const around = { position, familiar, nearest: nearestVenues(venues, position, 30) };
      const suggested = suggestVenue(around);
      return [suggested, ...alternativeVenues(around, suggested)].indexOf(venue);
    }),
  );
  const percent = (hits: number[]) => Math.floor((1000 * hits.length) / places.length) / 10;
  return {
    errorM,
    post,
    suggested: percent(places.filter((place) => place === 0)),
    withinOneTap: percent(places.filter((place) => place >= 0)),
  };
}

describe.each(realFiles(/berlin-bars\.csv$/))('$name', ({ bytes }) => {
  const server = useServer();

  it('puts the true venue within one tap of a first post, and suggests it for a second', async () => {
    const { added } = await importVenues(server.context, bytes);
    const { parts } = await (await server.signUp()).call('POST /venues/local', { body: BERLIN });
    const venues = parts.flatMap((part) => part.venues.map(toLocalVenue));
    // The download's order depends on random ids, and the seed alone must decide the result.
    venues.sort((a, b) => a.lat - b.lat || a.lng - b.lng || a.name.localeCompare(b.name));
    expect(venues).toHaveLength(added);

    const first = ERRORS_M.map((errorM) => simulate(venues, errorM, 'first'));
    const second = ERRORS_M.map((errorM) => simulate(venues, errorM, 'second'));
    console.log(`Suggestions among ${venues.length} venues, in percent:`);
    console.table([...first, ...second]);

    expect(first.find(({ errorM }) => errorM === 60)?.withinOneTap).toBeGreaterThanOrEqual(95);
    expect(second.map(({ suggested }) => suggested)).toEqual(ERRORS_M.map(() => 100));
  });
});
