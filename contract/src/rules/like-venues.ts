import { distance as editDistance } from 'fastest-levenshtein';
import { distanceM, type Point } from './distance';
import { searchWords } from './search';

/** A phone indoors can be this far off. */
const LIKE_VENUE_RADIUS_M = 200;
const MAX_SUGGESTED = 3;
const MIN_SHARED_LETTERS = 4;
const LETTERS_PER_TYPO = 5;
const FILLER = new Set(['the', 'bar', 'club', 'klub', 'pub', 'cafe', 'lounge', 'nightclub', 'and']);

interface NamedPoint extends Point {
  name: string;
}

/** The words that tell a venue from others. "The Club" has no better ones than its own. */
function tellingWords(name: string): string[] {
  const words = searchWords(name);
  const telling = words.filter((word) => !FILLER.has(word));
  return telling.length > 0 ? telling : words;
}

function isPartOf(letters: string, words: string[]): boolean {
  return (
    letters.length >= MIN_SHARED_LETTERS &&
    words.some((_, start) => words.slice(start).join('').startsWith(letters))
  );
}

function areAlike(words: string[], otherWords: string[]): boolean {
  const [name, other] = [words.join(''), otherWords.join('')];
  const typos = Math.floor(Math.max(name.length, other.length) / LETTERS_PER_TYPO);
  return editDistance(name, other) <= typos || isPartOf(name, otherWords) || isPartOf(other, words);
}

/** The listed venues that someone who adds this one may have meant, nearest first. */
export function likeVenues<Listed extends NamedPoint>(
  added: NamedPoint,
  listed: readonly Listed[],
): Listed[] {
  const words = tellingWords(added.name);
  return listed
    .filter(
      (venue) =>
        distanceM(added, venue) <= LIKE_VENUE_RADIUS_M && areAlike(words, tellingWords(venue.name)),
    )
    .sort((a, b) => distanceM(added, a) - distanceM(added, b))
    .slice(0, MAX_SUGGESTED);
}
