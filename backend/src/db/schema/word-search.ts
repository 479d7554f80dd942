import { queryReadings } from '@nightlife/contract/rules/search';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Splits at spaces alone, so that no character has a meaning of its own. GIN can index it. */
export function wordsOf(text: SQLWrapper): SQL {
  return sql`array_to_tsvector(array_remove(string_to_array(left(${text}, 200), ' '), ''))`;
}

/** Takes case and accents off a text. */
export function folded(text: SQLWrapper): SQL {
  return sql`lower(regexp_replace(normalize(${text}, NFKD), '[\\u0300-\\u036f]', '', 'g'))`;
}

/** Holds if each word of `wanted` begins one of `words`. */
export function hasWordsStarting(words: SQL, wanted: SQLWrapper): SQL {
  return sql`${words} @@ (replace(nullif(${wordsOf(wanted)}::text, ''), ' ', ':* & ') || ':*')::tsquery`;
}

/** A `searchTerms` column as GIN can index it. No character in it has a meaning of its own. */
export function termsOf(searchTerms: SQLWrapper): SQL {
  return sql`array_to_tsvector(string_to_array(${searchTerms}, ' '))`;
}

/** What someone typed, as the value for a placeholder given to `matchesSearch`. */
export function toTermQuery(query: string): string {
  const quoted = (word: string): string => `'${word.replace(/['\\]/g, '$&$&')}':*`;
  return queryReadings(query)
    .map((words) => words.map(quoted).join(' & '))
    .join(' | ');
}

/** `searchMatcher` in SQL, except that an empty query matches nothing. */
export function matchesSearch(searchTerms: SQLWrapper, query: string | SQLWrapper): SQL {
  const wanted = typeof query === 'string' ? toTermQuery(query) : query;
  return sql`${termsOf(searchTerms)} @@ ${wanted}::tsquery`;
}
