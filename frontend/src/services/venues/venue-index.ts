import { searchMatcher, searchTerms } from '@nightlife/contract/rules/search';
import {
  toLocalVenue,
  type LocalVenue,
  type VenuePart,
} from '@nightlife/contract/rules/venue-parts';

/** Worked out once for each part, so that a refresh costs only the parts that changed. */
function perPart<Result>(compute: (part: VenuePart) => Result): (part: VenuePart) => Result {
  const results = new WeakMap<VenuePart, Result>();
  return (part) => {
    const result = results.get(part) ?? compute(part);
    results.set(part, result);
    return result;
  };
}

const venuesOf = perPart((part) => part.venues.map(toLocalVenue));
const termsOf = perPart((part) => venuesOf(part).map(({ name }) => searchTerms(name)));

/** All of them when the search is empty. */
export function findVenues(parts: VenuePart[], search: string): LocalVenue[] {
  if (!search) return parts.flatMap(venuesOf);
  const matches = searchMatcher(search);
  return parts.flatMap((part) => {
    const terms = termsOf(part);
    return venuesOf(part).filter((_, index) => matches(terms[index] ?? ''));
  });
}

/** Readies one part at a time, so that neither a tap nor the first letter typed waits for all. */
export function prepareSearch(parts: VenuePart[]): () => void {
  const waiting = [...parts];
  let timer = setTimeout(prepareNext);
  function prepareNext(): void {
    const part = waiting.shift();
    if (!part) return;
    termsOf(part);
    timer = setTimeout(prepareNext);
  }
  return () => clearTimeout(timer);
}
