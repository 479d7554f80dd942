import { searchMatcher, searchTerms, searchWords } from '@nightlife/contract/rules/search';
import { tameText } from '@nightlife/contract/rules/text';

const WORDS_BEFORE = 6;
const MAX_WORDS = 40;

/** A found message's words from just before the first that matches, with the matches marked. */
export function excerptOf(body: string, query: string): { text: string; isMatch: boolean }[] {
  const matchers = searchWords(query).map(searchMatcher);
  const words = tameText(body)
    .split(/\s+/)
    .map((word) => {
      const terms = searchTerms(word);
      return { text: `${word} `, isMatch: matchers.some((matches) => matches(terms)) };
    });
  const start = Math.max(words.findIndex(({ isMatch }) => isMatch) - WORDS_BEFORE, 0);
  const shown = words.slice(start, start + MAX_WORDS);
  return start > 0 ? [{ text: '… ', isMatch: false }, ...shown] : shown;
}
