import type { Post } from '@nightlife/contract/schemas/post';
import { and, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { venues } from '../../db/schema/venues';
import { atVenue, byAuthor, isPublished, postColumns, toPost } from '../posts/post-rows';
import type { PostPlace, PostsChange } from '../posts/post-signals';
import { inGoodStanding, type AuthoredItem } from '../visibility/policy';

/** A published post as the server holds it for all viewers at once. */
export interface HeldPost extends PostPlace, AuthoredItem {
  post: Post;
  createdAtMs: number;
  likeVersion: number;
}

const heldColumns = {
  ...postColumns,
  cell: posts.cell,
  likeVersion: posts.likeVersion,
  authorInGoodStanding: inGoodStanding(),
};

function toHeldPost(row: SelectResultFields<typeof heldColumns>): HeldPost {
  const { cell, likeVersion, authorInGoodStanding, ...shown } = row;
  return {
    id: row.id,
    authorId: row.author.id,
    authorInGoodStanding,
    venueId: row.venue.id,
    lat: row.venue.lat,
    lng: row.venue.lng,
    cell,
    taggedAtMs: row.taggedAt.getTime(),
    createdAtMs: row.createdAt.getTime(),
    likeVersion,
    post: toPost({ ...shown, likedByMe: false }),
  };
}

const rowsById = prepared((db) =>
  db
    .select(heldColumns)
    .from(posts)
    .innerJoin(users, byAuthor)
    .innerJoin(venues, atVenue)
    .where(and(sql`${posts.id} = any(${sql.placeholder('ids')}::uuid[])`, isPublished)),
);

/** Those of the posts that are published. */
export async function readHeldPosts(context: Context, ids: string[]): Promise<HeldPost[]> {
  return ids.length > 0 ? (await rowsById(context.db).execute({ ids })).map(toHeldPost) : [];
}

const readings = new WeakMap<PostsChange, Promise<HeldPost[]>>();

/** One query serves all the listeners of a signal. */
export function readChangedPosts(context: Context, signal: PostsChange): Promise<HeldPost[]> {
  const ids = signal.places.map((place) => place.id);
  const reading = readings.get(signal) ?? readHeldPosts(context, ids);
  readings.set(signal, reading);
  return reading;
}
