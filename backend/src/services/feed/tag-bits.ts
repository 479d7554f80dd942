import { OCCUPANCIES, VIBES } from '@nightlife/contract/enums';
import type { Tags } from '@nightlife/contract/rules/filters';
import { GENRES, genresOf } from '@nightlife/contract/rules/music';
import { searchWords } from '@nightlife/contract/rules/search';
import type { FeedView } from '@nightlife/contract/schemas/post';
import { LRUCache } from 'lru-cache';

/* `matchesTags` on one bit for each tag, which tests a day's posts in a fraction of a millisecond. */

/** A post, or a reading. */
type Tagged = Tags & { music: string | null };

/** Every post has this one, so that a view with no music filter holds those that name no genre. */
const ANY_MUSIC = 'any music';
/** The music tag is more than a genre's name. Only such tags are read for a filter like "polka". */
const OTHER_MUSIC = 'other music';
const TAGS: readonly string[] = [...OCCUPANCIES, ...VIBES, ...GENRES, ANY_MUSIC, OTHER_MUSIC];

function bitsOf(tags: readonly (string | null)[]): number {
  return tags.reduce((bits, tag) => (tag ? bits | (1 << TAGS.indexOf(tag)) : bits), 0);
}

export function tagBits({ occupancy, vibe, genres, music }: Tagged): number {
  const saysMore = music && (genres.length === 0 || /[^a-z]/i.test(music));
  return bitsOf([occupancy, vibe, ...genres, ANY_MUSIC, saysMore ? OTHER_MUSIC : null]);
}

/** With a space around each word, so that one holds another by whole words only. */
const phrases = new LRUCache<string, string>({
  max: 20_000,
  memoMethod: (music) => ` ${searchWords(music).join(' ')} `,
});

export interface WantedTags extends Record<'occupancy' | 'vibe' | 'music', number> {
  /** The phrases of the wanted music that is no genre. */
  otherMusic: string[];
}

export function wantedTags({
  occupancy,
  vibe,
  music = [],
}: Pick<FeedView, 'occupancy' | 'vibe' | 'music'>): WantedTags {
  const kinds = music.map((choice) => genresOf(choice)[0] ?? OTHER_MUSIC);
  const others = music.filter((_, index) => kinds[index] === OTHER_MUSIC);
  return {
    occupancy: bitsOf(occupancy?.length ? occupancy : OCCUPANCIES),
    vibe: bitsOf(vibe?.length ? vibe : VIBES),
    music: bitsOf(kinds.length > 0 ? kinds : [ANY_MUSIC]),
    otherMusic: others.map((choice) => phrases.memo(choice)),
  };
}

/** The quick part of `hasWantedTags`, which turns away nearly all that fail it. */
export function hasWantedBits(bits: number, { occupancy, vibe, music }: WantedTags): boolean {
  return (bits & music) !== 0 && (bits & occupancy) !== 0 && (bits & vibe) !== 0;
}

/** The rest of `hasWantedTags`, for what has the wanted bits. */
export function hasWantedWords({ genres, music }: Tagged, wanted: WantedTags): boolean {
  if (wanted.otherMusic.length === 0 || bitsOf(genres) & wanted.music) return true;
  const said = phrases.memo(music ?? '');
  return wanted.otherMusic.some((phrase) => said.includes(phrase));
}

export function hasWantedTags(tagged: Tagged, bits: number, wanted: WantedTags): boolean {
  return hasWantedBits(bits, wanted) && hasWantedWords(tagged, wanted);
}

/** The last index from `start` up to `end` whose bits are wanted, or one before `start`. */
export function lastWanted(list: number[], wanted: WantedTags, start: number, end: number): number {
  // Music is the tag that can be rare, so the loop is kept to that one test.
  const { music } = wanted;
  let index = end - 1;
  while (index >= start && !(list[index]! & music && hasWantedBits(list[index]!, wanted))) index--;
  return index;
}
