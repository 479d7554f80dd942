import { genresOf, type Genre } from '@nightlife/contract/rules/music';
import type { Statement } from '@nightlife/contract/rules/reading';
import { sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { LRUCache } from 'lru-cache';
import { posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { postPlaceColumns, type PostPlace } from '../posts/post-signals';
import { inGoodStanding } from '../visibility/policy';
import type { AuthoredPost } from '../visibility/posts';

/** What chooses a post for a viewer and counts it in a reading. Small enough to hold a day's. */
export interface PostFacts extends PostPlace, AuthoredPost, Statement {
  genderRatioWomenPct: number | null;
}

/** For a query that joins `users` on `byAuthor`. */
export const factColumns = {
  ...postPlaceColumns,
  unnamedLater: posts.unnamedLater,
  authorInGoodStanding: inGoodStanding(),
  authorIsBanned: sql<boolean>`(${users.bannedAt} is not null)`,
  locationVerified: posts.locationVerified,
  occupancy: posts.occupancy,
  vibe: posts.vibe,
  music: posts.music,
  queue: posts.queue,
  genderRatioWomenPct: posts.genderRatioWomenPct,
};
export type FactRow = SelectResultFields<typeof factColumns>;

const genresByTag = new LRUCache<string, Genre[]>({ max: 5000, memoMethod: genresOf });

type Naming = Pick<FactRow, 'named' | 'unnamedLater'>;

export function namingOf({ named, unnamedLater }: Naming): string {
  return named ? 'named' : unnamedLater ? 'once named' : 'unnamed';
}

/**
 * To strangers, a person's named and unnamed posts are by different people. Otherwise a count of
 * people that stood still, or fell when a name was taken off, would say whose an unnamed post is.
 */
export function voiceOf(post: Naming & { authorId: string }): string {
  return post.named ? post.authorId : `${post.authorId} ${namingOf(post)}`;
}

/** Field by field, because a spread would make each object several times as large. */
export function toFacts(row: FactRow): PostFacts {
  return {
    id: row.id,
    authorId: row.authorId,
    named: row.named,
    voice: voiceOf(row),
    authorInGoodStanding: row.authorInGoodStanding,
    authorIsBanned: row.authorIsBanned,
    venueId: row.venueId,
    lat: row.lat,
    lng: row.lng,
    cell: row.cell,
    taggedAtMs: row.taggedAtMs,
    locationVerified: row.locationVerified,
    occupancy: row.occupancy,
    vibe: row.vibe,
    music: row.music,
    genres: genresByTag.memo(row.music ?? ''),
    queue: row.queue,
    genderRatioWomenPct: row.genderRatioWomenPct,
  };
}
