import { searchMatcher, searchTerms, searchWords } from '@nightlife/contract/rules/search';
import type { City } from '@nightlife/contract/schemas/venue';
import { groupBy } from '../plumbing/group-by';
import { namesHolding, type FoldedNames } from './city-names';
import { cityAt, gazetteer, nameAt } from './gazetteer';
import { US_STATES } from './us-states';

const MAX_MATCHES = 30;
const MAX_REGION_WORDS = 4;
const OTHER_COUNTRY_NAMES: Record<string, string> = {
  US: 'USA United States of America',
  GB: 'UK Great Britain England Scotland Wales',
  TR: 'Turkey',
};

/**
 * A match ranks by the city's population times one of these. Other names weigh less, because they
 * include nicknames, former names and airport codes.
 */
const WEIGHTS = {
  wholeName: 4,
  nameStart: 1,
  wholeOtherName: 0.2,
  otherNameStart: 0.04,
  words: 0.03,
};

interface Match {
  index: number;
  weight: number;
}

function findMatches(
  words: string[],
  isInRegion: (index: number) => boolean = () => true,
): Match[] {
  const wanted = words.join('');
  const matches = searchMatcher(words.join(' '));
  const longest = words.reduce((a, b) => (b.length > a.length ? b : a));
  // Two letters are inside too many names to be looked for anywhere but at the start.
  const mayBeInside = longest.length > 2;
  const weightOf = ({ index, name, others }: FoldedNames): number => {
    if (name.startsWith(wanted)) return name === wanted ? WEIGHTS.wholeName : WEIGHTS.nameStart;
    if (others.includes(`,${wanted}`)) {
      return others.includes(`,${wanted},`) ? WEIGHTS.wholeOtherName : WEIGHTS.otherNameStart;
    }
    const mayMatch = mayBeInside && words.every((word) => name.includes(word));
    return mayMatch && matches(searchTerms(nameAt(index))) ? WEIGHTS.words : 0;
  };

  const found: Match[] = [];
  for (const names of namesHolding(mayBeInside ? longest : `,${wanted}`)) {
    const weight = isInRegion(names.index) ? weightOf(names) : 0;
    if (weight > 0) found.push({ index: names.index, weight });
  }
  return found;
}

const termsByRegion = new Map<string, string>();

/** What a city's country, or its US state, is found by. */
function regionTermsAt(index: number): string {
  const { countries, states } = gazetteer();
  const [code, state] = [countries[index]!, states[index]!];
  const terms =
    termsByRegion.get(code + state) ??
    searchTerms(code, cityAt(index).country, OTHER_COUNTRY_NAMES[code], state, US_STATES[state]);
  termsByRegion.set(code + state, terms);
  return terms;
}

function findInRegion(words: string[], regionWords: string[]): Match[] {
  const matches = searchMatcher(regionWords.join(' '));
  return findMatches(words, (index) => matches(regionTermsAt(index)));
}

/** By a city's name in any language, with or without its country or state before or after it. */
export function searchCities(text: string): City[] {
  const { populations } = gazetteer();
  const words = searchWords(text).filter((word) => !word.includes(','));
  if (words.length === 0) return [];
  let matches = findMatches(words);
  for (let count = 1; count < words.length && count <= MAX_REGION_WORDS; count++) {
    matches = matches.concat(
      findInRegion(words.slice(0, -count), words.slice(-count)),
      findInRegion(words.slice(count), words.slice(0, count)),
    );
  }

  const rankOf = ({ index, weight }: Match): number => weight * (populations[index]! + 1);
  // A village that has the whole name must not be crowded out by larger, longer-named cities.
  const isWhole = ({ weight }: Match): number => Number(weight === WEIGHTS.wholeName);
  matches.sort((a, b) => isWhole(b) - isWhole(a) || rankOf(b) - rankOf(a));
  return Array.from(groupBy(matches, ({ index }) => index).values(), ([best]) => best!)
    .slice(0, MAX_MATCHES)
    .sort((a, b) => rankOf(b) - rankOf(a))
    .map(({ index }) => cityAt(index));
}
