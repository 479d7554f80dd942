import { plainDigits } from './digits';

/*
 * One way to search, on the phone and in SQL. A text is stored as its terms: from the start of each
 * word, the letters that follow, run together. A query matches if each of its words begins a term.
 */

/** Letters that carry their accent in their shape, so that decomposing leaves them alone. */
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ħ: 'h', ŧ: 't',
  ŋ: 'n', ə: 'e', ɛ: 'e', ɔ: 'o', ς: 'σ',
};
const SHAPED_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
/** Accents, Hebrew and Arabic vowel points, and what only shapes. Indic vowel signs spell, and stay. */
const DECORATION =
  /(?=\p{M})[\u0300-\u06ed\u1ab0-\u1aff\u1dc0-\u20ff\ufe00-\ufe2f]|[\p{Cf}\u0640]/gu;
/** Letters that people type as apostrophes. */
const APOSTROPHE = /[\u00b4\u02b9-\u02bf]/g;
/** These scripts put no space between words, so a word may start at any letter. */
const UNSPACED = '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3040-\\u30ff\\u3400-\\u9fff';
const WORD = new RegExp(
  `[${UNSPACED}]\\p{M}*|\\p{So}|[0-9]+|(?:(?![${UNSPACED}])[\\p{L}\\p{M}])+`,
  'gu',
);
/** Words that agree this far count as the same, which bounds what a long message stores. */
const TERM_LENGTH = 16;

/** No case, no accents, plain digits and single spaces. */
export function foldText(text: string): string {
  return plainDigits(text.replace(APOSTROPHE, "'").normalize('NFKD').toLowerCase())
    .replace(DECORATION, '')
    .replace(SHAPED_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** The folded words. Punctuation counts only in a text that has nothing else, such as `!!!`. */
export function searchWords(text: string): string[] {
  const folded = foldText(text);
  return folded.match(WORD) ?? folded.split(' ').filter(Boolean);
}

function toTerm(letters: string): string {
  return letters.length <= TERM_LENGTH ? letters : [...letters].slice(0, TERM_LENGTH).join('');
}

/** What a thing is found by, parted by spaces. Give each of its names as a text of its own. */
export function searchTerms(...texts: (string | null | undefined)[]): string {
  const terms = texts.flatMap((text) => {
    let following = '';
    return searchWords(text ?? '')
      .reverse()
      .map((word) => (following = toTerm(word + following)))
      .reverse();
  });
  return [...new Set(terms)].join(' ');
}

/** A query's words: parted at punctuation, at spaces alone, and not at all. One list must match. */
export function queryReadings(query: string): string[][] {
  const words = searchWords(query);
  const spaced = foldText(query)
    .split(' ')
    .flatMap((part) => part.match(WORD)?.join('') ?? []);
  const readings = [words, spaced, [words.join('')]].map((list) => list.map(toTerm).join(' '));
  return [...new Set(readings)].filter(Boolean).map((reading) => reading.split(' '));
}

/** Tests the result of `searchTerms`. An empty query matches everything. */
export function searchMatcher(query: string): (terms: string) => boolean {
  const readings = queryReadings(query);
  const begins = (terms: string, word: string): boolean =>
    terms.startsWith(word) || terms.includes(` ${word}`);
  return (terms) =>
    readings.length === 0 || readings.some((words) => words.every((word) => begins(terms, word)));
}
