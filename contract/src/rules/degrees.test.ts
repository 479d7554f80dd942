import { expect, test } from 'vitest';
import { parseCoordinates } from './degrees';

test.each([
  ['52.511100, 13.443000', 52.5111, 13.443],
  [' (52.5111,13.4430) ', 52.5111, 13.443],
  ['52,5111, 13,4430', 52.5111, 13.443],
  ['40.72230° N, 73.98740° W', 40.7223, -73.9874],
  ['−33.8688 151.2093', -33.8688, 151.2093],
])('%s is a position', (text, lat, lng) => {
  expect(parseCoordinates(text)).toEqual({ lat, lng });
});

test.each([
  '',
  'Torstraße 1',
  '52.5111',
  '52.5, 13.4',
  '151.2093, -33.8688',
  '13.4430° E, 52.5111° N',
  '52.5111, 13.4430, 17.000',
])('“%s” is not', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('reads the digits and marks of other scripts', () => {
  expect(parseCoordinates('٥٢٫٥١١١، ۱۳٫۴۴۳۰')).toEqual({ lat: 52.5111, lng: 13.443 });
});
