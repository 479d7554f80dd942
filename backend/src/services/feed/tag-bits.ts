import { OCCUPANCIES, VIBES } from '@nightlife/contract/enums';
import type { Filters, Tags } from '@nightlife/contract/rules/filters';
import { GENRES } from '@nightlife/contract/rules/music';

/* `matchesTags` on one bit for each tag, which tests a day's posts in a fraction of a millisecond. */

/** Every post has this one, so that a view with no music filter holds those that name no genre. */
const ANY_MUSIC = 'any music';
const TAGS: readonly (string | null)[] = [...OCCUPANCIES, ...VIBES, ...GENRES, ANY_MUSIC];

function bitsOf(tags: readonly (string | null)[]): number {
  return tags.reduce((bits, tag) => (tag ? bits | (1 << TAGS.indexOf(tag)) : bits), 0);
}

export function tagBits({ occupancy, vibe, genres }: Tags): number {
  return bitsOf([occupancy, vibe, ...genres, ANY_MUSIC]);
}

export type WantedTags = Record<'occupancy' | 'vibe' | 'music', number>;

export function wantedTags({ occupancy, vibe, music }: Filters): WantedTags {
  return {
    occupancy: bitsOf(occupancy?.length ? occupancy : OCCUPANCIES),
    vibe: bitsOf(vibe?.length ? vibe : VIBES),
    music: bitsOf(music?.length ? music : [ANY_MUSIC]),
  };
}

export function hasWantedTags(bits: number, { occupancy, vibe, music }: WantedTags): boolean {
  return (bits & music) !== 0 && (bits & occupancy) !== 0 && (bits & vibe) !== 0;
}

/** The last index from `start` up to `end` whose bits are wanted, or one before `start`. */
export function lastWanted(list: number[], wanted: WantedTags, start: number, end: number): number {
  // Music is the tag that can be rare, so the loop is kept to that one test.
  const { music } = wanted;
  let index = end - 1;
  while (index >= start && !(list[index]! & music && hasWantedTags(list[index]!, wanted))) index--;
  return index;
}
