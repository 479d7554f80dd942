import { distanceM } from '@nightlife/contract/rules/distance';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cellOf, cellsWithin } from './grid';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const wrap = (lng: number) => (lng > 180 ? lng - 360 : lng < -180 ? lng + 360 : lng);

test('a circle lists the cell of every point inside it, each cell once', () => {
  const lat = fc.oneof(between(-90, 90), between(89.5, 90), between(-90, -89.5));
  const lng = fc.oneof(between(-180, 180), between(179.5, 180), between(-180, -179.5));
  const eastward = fc.oneof(between(-0.5, 0.5), between(-180, 180));
  fc.assert(
    fc.property(lat, lng, between(-0.23, 0.23), eastward, (lat, lng, north, east) => {
      const point = { lat: Math.max(-90, Math.min(90, lat + north)), lng: wrap(lng + east) };
      fc.pre(distanceM({ lat, lng }, point) <= 25_000);
      const cells = cellsWithin({ lat, lng }, 25_000);
      return cells.includes(cellOf(point)) && new Set(cells).size === cells.length;
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a city needs only a handful of cells', () => {
  expect(cellsWithin({ lat: 52.52, lng: 13.405 }, 25_000).length).toBeLessThanOrEqual(12);
});

test('180° east and 180° west are one meridian', () => {
  expect(cellOf({ lat: -16.8, lng: 180 })).toBe(cellOf({ lat: -16.8, lng: -180 }));
});
