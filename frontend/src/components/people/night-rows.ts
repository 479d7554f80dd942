import { FEED_WINDOW_MS } from '@nightlife/contract/limits';
import { seesWholeProfile, STRANGER_DELAY_MS } from '@nightlife/contract/rules/people';
import type { RelatedPerson } from '@nightlife/contract/schemas/person';
import type { Post } from '@nightlife/contract/schemas/post';

export const COLUMNS = 3;

export type NightRow = { key: string; posts: Post[] } & (
  | { type: 'heading'; night: string; venueNames: string[] }
  | { type: 'photos'; namesVenues: boolean }
);

/**
 * A saved grid may date from a friendship that has ended, so the server's rule is applied again.
 * `origin` is the post that led here, whose author the viewer knows already.
 */
export function postsShown(
  person: Pick<RelatedPerson, 'id' | 'friendship'>,
  posts: Post[],
  origin: Post | null | undefined,
  now: number,
): Post[] {
  if (seesWholeProfile(person)) return posts;
  const shown = posts.filter(({ named, taggedAt }) => {
    const age = now - Date.parse(taggedAt);
    return named && age >= STRANGER_DELAY_MS && age < FEED_WINDOW_MS;
  });
  if (origin?.author?.id !== person.id || shown.some(({ id }) => id === origin.id)) return shown;
  return [origin, ...shown].sort((a, b) => b.taggedAt.localeCompare(a.taggedAt));
}

/** Takes the posts newest first. */
export function nightRows(posts: Post[]): NightRow[] {
  const nights = new Map<string, Post[]>();
  for (const post of posts) nights.set(post.night, [...(nights.get(post.night) ?? []), post]);

  return [...nights].flatMap(([night, ofNight]) => {
    const venueNames = [...new Set(ofNight.map(({ venue }) => venue.name))];
    const rows: NightRow[] = [{ type: 'heading', key: night, night, venueNames, posts: ofNight }];
    for (let start = 0; start < ofNight.length; start += COLUMNS) {
      rows.push({
        type: 'photos',
        key: `${night}:${start}`,
        posts: ofNight.slice(start, start + COLUMNS),
        namesVenues: venueNames.length > 1,
      });
    }
    return rows;
  });
}
