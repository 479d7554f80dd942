import { expect, test } from 'vitest';
import { likeVenues } from './like-venues';

const at = (name: string, metres: number) => ({ name, lat: 52.5 + metres / 111_195, lng: 13.4 });

test.each([
  ["Molly Malone's", 'Molly Malones', true],
  ['kitkat', 'Kit Kat Club', true],
  ['The Rockz Bar', 'Rockz', true],
  ['Bergain', 'Berghain', true],
  ['Renate', 'Salon zur wilden Renate', true],
  ['Bar Tausend', 'Bar Milano', false],
  ['Club', 'Club der Visionäre', false],
  ['Ä', 'O', false],
])('%s beside %s: %s', (added, listed, isAsked) => {
  expect(likeVenues(at(added, 0), [at(listed, 70)])).toHaveLength(Number(isAsked));
});

test('the nearest comes first, and one across town is another venue', () => {
  const listed = [at('Rockz', 900), at('Rockz', 150), at('Rocks', 70)];
  expect(likeVenues(at('Rockz', 0), listed)).toEqual([listed[2], listed[1]]);
});
