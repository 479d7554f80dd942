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
