import { OCCUPANCIES, VIBES } from '@nightlife/contract/enums';
import { matchesTags } from '@nightlife/contract/rules/filters';
import { GENRES } from '@nightlife/contract/rules/music';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hasWantedTags, tagBits, wantedTags } from './tag-bits';

test("the server's bits choose what the app's rule chooses", () => {
  const genres = fc.subarray([...GENRES], { maxLength: 3 });
  const tags = fc.record({
    occupancy: fc.constantFrom(...OCCUPANCIES),
    vibe: fc.constantFrom(...VIBES),
    genres,
  });
  const filters = fc.record({
    occupancy: fc.subarray([...OCCUPANCIES]),
    vibe: fc.subarray([...VIBES]),
    music: genres,
  });
  fc.assert(
    fc.property(tags, filters, (given, wanted) => {
      const post = { ...given, music: given.genres.join(', ') || null };
      expect(hasWantedTags(post, tagBits(post), wantedTags(wanted))).toBe(
        matchesTags(post, wanted),
      );
    }),
    { numRuns: 2000, seed: 1 },
  );
});
