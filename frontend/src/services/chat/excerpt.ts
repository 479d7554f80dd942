import { searchMatcher, searchTerms, searchWords } from '@nightlife/contract/rules/search';
import { tameText } from '@nightlife/contract/rules/text';

const WORDS_BEFORE = 6;
const MAX_WORDS = 40;

interface Run {
  text: string;
  isMatch: boolean;
}

/** Each run becomes an element, and a screen of hits would otherwise hold hundreds. */
function joined(words: Run[]): Run[] {
  const runs: Run[] = [];
  for (const word of words) {
    const last = runs.at(-1);
    if (last?.isMatch === word.isMatch) last.text += word.text;
    else runs.push(word);
  }
  return runs;
}

/** A found message's text from just before the first word that matches, with the matches marked. */
export function excerptOf(body: string, query: string): Run[] {
  const matchers = searchWords(query).map(searchMatcher);
  const words = tameText(body)
    .split(/\s+/)
    .map((word) => {
      const terms = searchTerms(word);
      return { text: `${word} `, isMatch: matchers.some((matches) => matches(terms)) };
    });
  const start = Math.max(words.findIndex(({ isMatch }) => isMatch) - WORDS_BEFORE, 0);
  const shown = words.slice(start, start + MAX_WORDS);
  return joined(start > 0 ? [{ text: '… ', isMatch: false }, ...shown] : shown);
}
