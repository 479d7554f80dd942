import { expect, test } from 'vitest';
import { GENRES, genresOf } from './music';

test.each([
  ['melodic techno', ['techno']],
  ['TECHNO/house!!', ['techno', 'house']],
  ['tech-house', ['house']],
  ['Afro house', ['house']],
  ['Hip-hop', ['hip_hop']],
  ["R'n'B", ['hip_hop']],
  ['Drum & Bass', ['drum_and_bass']],
  ['Reggaetón', ['latin']],
  ['K-pop', ['pop']],
  ['Live band', ['live']],
  ['popular warehouse tunes', []],
])('%s names %j', (music, genres) => {
  expect(genresOf(music)).toEqual(genres);
});

test('each genre names itself', () => {
  expect(GENRES.flatMap(genresOf)).toEqual(GENRES);
});
