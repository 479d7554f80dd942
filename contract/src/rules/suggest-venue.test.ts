import { expect, it } from 'vitest';
import { alternativeVenues, suggestVenue } from './suggest-venue';

const at = (metres: number) => ({ id: String(metres), lat: metres / 111_195, lng: 0 });

it.each([
  // Each venue is named by its distance in metres.
  ['the nearest, alone', 10, [], [20, 200], [20]],
  ['the next two within the error', 30, [], [10, 30, 50, 60], [10, 30, 50]],
  ['the next two as soon as one is within it', 10, [], [10, 30, 70], [10, 30, 70]],
  ['a familiar venue before a nearer one', 10, [50], [30, 50], [50, 30]],
  ["tonight's venue before the party's", 10, [90, 50], [30, 50, 90], [90, 50, 30]],
  ['the next bar after a walk, with the last one a tap away', 10, [400], [15, 400], [15, 400]],
  ['a familiar venue that a rough fix cannot rule out', 150, [400], [15, 400], [400, 15]],
  ['no familiar venue that is out of reach', 10, [1800], [15], [15]],
  ['nothing when all are out of reach', 10, [], [600], []],
])('offers %s', (_, accuracyM, familiar, nearest, offered) => {
  const around = {
    position: { lat: 0, lng: 0, accuracyM },
    familiar: familiar.map(at),
    nearest: nearest.map(at),
  };
  const suggested = suggestVenue(around);
  expect([suggested ?? [], alternativeVenues(around, suggested)].flat()).toEqual(offered.map(at));
});
