import {
  foldText,
  searchMatcher,
  searchTerms,
  searchWords,
} from '@nightlife/contract/rules/search';
import type { City } from '@nightlife/contract/schemas/venue';
import { groupBy } from '../plumbing/group-by';
import { cityAt, gazetteer } from './gazetteer';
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

interface Searchable {
  /** Folded, and with their words run together. */
  names: string[];
  otherNames: string[];
  /** Each country or US state, with its cities. */
  regions: { terms: string; cities: number[] }[];
}

let prepared: Searchable | undefined;

/** Made on the first search, which a server that only places venues never makes. */
function searchable(): Searchable {
  if (prepared) return prepared;
  const { names, otherNames, countries, states } = gazetteer();
  const lettersOf = (text: string): string => foldText(text).replace(/[^\p{L}\p{M}\d,]/gu, '');
  const byRegion = groupBy([...names.keys()], (index) => countries[index]! + states[index]!);
  const regions = Array.from(byRegion.values(), (cities) => {
    const code = countries[cities[0]!]!;
    const { country, state = '' } = cityAt(cities[0]!);
    const terms = searchTerms(code, country, OTHER_COUNTRY_NAMES[code], state, US_STATES[state]);
    return { terms, cities };
  });
  prepared = {
    names: names.map(lettersOf),
    otherNames: otherNames.map((list) => list && lettersOf(`,${list},`)),
    regions,
  };
  return prepared;
}

/** Weighs a city by its names, or gives 0 when none matches. */
function scaleFor(words: string[]): (index: number) => number {
  const { names, otherNames } = searchable();
  const wanted = words.join('');
  const [start, whole] = [`,${wanted}`, `,${wanted},`];
  const matches = searchMatcher(words.join(' '));
  return (index) => {
    const [name, others] = [names[index]!, otherNames[index]!];
    if (name.startsWith(wanted)) return name === wanted ? WEIGHTS.wholeName : WEIGHTS.nameStart;
    if (others.includes(start)) {
      return others.includes(whole) ? WEIGHTS.wholeOtherName : WEIGHTS.otherNameStart;
    }
    // Terms are worked out only for the few names that could match. Two letters are in too many.
    const mayMatch = wanted.length > 2 && words.every((word) => name.includes(word));
    return mayMatch && matches(searchTerms(gazetteer().names[index])) ? WEIGHTS.words : 0;
  };
}

interface Match {
  index: number;
  weight: number;
}

function matchesAmong(cities: Iterable<number>, words: string[]): Match[] {
  const weightOf = scaleFor(words);
  const found: Match[] = [];
  for (const index of cities) {
    const weight = weightOf(index);
    if (weight > 0) found.push({ index, weight });
  }
  return found;
}

function citiesIn(regionWords: string[]): number[] {
  const matches = searchMatcher(regionWords.join(' '));
  return searchable().regions.flatMap(({ terms, cities }) => (matches(terms) ? cities : []));
}

/** By a city's name in any language, with or without its country or state before or after it. */
export function searchCities(text: string): City[] {
  const { populations } = gazetteer();
  const words = searchWords(text);
  if (words.length === 0) return [];
  let matches = matchesAmong(populations.keys(), words);
  for (let count = 1; count < words.length && count <= MAX_REGION_WORDS; count++) {
    matches = matches.concat(
      matchesAmong(citiesIn(words.slice(-count)), words.slice(0, -count)),
      matchesAmong(citiesIn(words.slice(0, count)), words.slice(count)),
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
