import { describe, expect, test } from 'vitest';
import type { Occupancy } from '../enums';
import { MINUTE_MS } from '../limits';
import { genresOf } from './music';
import { ageReading, heatOf, NO_READING, readingOf, type Statement } from './reading';

const NOW = Date.parse('2030-06-15T23:00:00Z');
let voices = 0;

function said(occupancy: Occupancy, minutesAgo: number, more: Partial<Statement> = {}): Statement {
  const tags = { occupancy, vibe: 'lively', music: null, queue: null } as const;
  const taggedAtMs = NOW - minutesAgo * MINUTE_MS;
  const genres = genresOf(more.music);
  return { ...tags, voice: `${voices++}`, taggedAtMs, locationVerified: true, genres, ...more };
}
const crowd = (count: number, occupancy: Occupancy, minutesAgo: number) =>
  Array.from({ length: count }, () => said(occupancy, minutesAgo));
const read = (...statements: Statement[]) => readingOf(statements, NOW);
const unverified = { locationVerified: false };

test.each([
  ['a crowd outweighs a stray voice', [said('empty', 0), ...crowd(3, 'packed', 10)], 'packed'],
  ['the newer of two wins', [said('quiet', 0), said('packed', 20)], 'quiet'],
  ['a tie goes to the latest', [said('empty', 0), said('packed', 0)], 'empty'],
  ['being there counts', [said('empty', 0, unverified), said('packed', 20)], 'packed'],
  ['old voices fade', [said('quiet', 0), ...crowd(3, 'packed', 150)], 'quiet'],
  ['opposites meet', [said('empty', 0), said('busy', 1), said('packed', 2)], 'busy'],
])('%s', (_name, statements, occupancy) => {
  expect(read(...statements).occupancy).toBe(occupancy);
});

test('a person counts once, by their latest post of three hours', () => {
  const ana = { voice: 'ana' };
  expect(read(said('quiet', 5, ana), said('packed', 6, ana), said('packed', 180))).toMatchObject({
    occupancy: 'quiet',
    peopleCount: 1,
  });
  expect(read(said('packed', 180))).toBe(NO_READING);
});

test.each([
  [null, [said('packed', 0), said('quiet', 10)]],
  ['filling', [said('packed', 0, { voice: 'ana' }), said('quiet', 60, { voice: 'ana' })]],
  ['emptying', [...crowd(2, 'quiet', 0), ...crowd(3, 'packed', 90)]],
  ['steady', [said('busy', 0), said('busy', 60)]],
  ['steady', [said('empty', 0), ...crowd(6, 'packed', 35)]],
])('the trend can be %s', (trend, statements) => {
  expect(read(...statements).trend).toBe(trend);
});

test('music, vibe and queue are what most say, of those who say anything', () => {
  const techno = (music: string) => said('busy', 9, { music, vibe: 'wild', queue: 'long' });
  expect(
    read(said('busy', 0, { music: 'Pop', queue: 'none' }), techno('Techno'), techno('hard techno')),
  ).toMatchObject({ music: 'techno', genres: ['techno'], vibe: 'wild', queue: 'long' });
  expect(read(said('busy', 0), said('busy', 9, { music: 'Schlager' }))).toMatchObject({
    music: 'Schlager',
    genres: [],
    queue: null,
  });
});

describe('as time passes', () => {
  const reading = read(said('packed', 0, { queue: 'long' }), said('busy', 60), said('busy', 150));
  const after = (minutes: number) => ageReading(reading, NOW + minutes * MINUTE_MS);

  test('a saved reading loses its people, then its queue and trend, then everything', () => {
    expect(after(29)).toBe(reading);
    expect(after(30)).toMatchObject({ peopleCount: 2, queue: 'long', trend: 'filling' });
    expect(after(120)).toMatchObject({ peopleCount: 1, queue: null, trend: null });
    expect(after(180)).toEqual(NO_READING);
  });

  test('it cools, and a crowd is hotter than one voice', () => {
    expect(heatOf(reading, NOW + 60 * MINUTE_MS)).toBeLessThan(heatOf(reading, NOW));
    expect(heatOf(read(...crowd(5, 'busy', 0)), NOW)).toBeGreaterThan(
      heatOf(read(said('packed', 0)), NOW),
    );
  });
});
