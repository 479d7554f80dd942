import { FEED_WINDOW_MS } from '@nightlife/contract/limits';
import type { Place } from '@nightlife/contract/schemas/place';
import type { Post } from '@nightlife/contract/schemas/post';
import { and, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { venues } from '../../db/schema/venues';
import { defineExactCache } from '../plumbing/exact-cache';
import { atVenue, byAuthor, isPublished, postColumns, toPost } from '../posts/post-rows';
import { likeChanged, postsChanged, type PostPlace } from '../posts/post-signals';
import { factColumns, toFacts, type PostFacts } from './post-facts';

/** A whole published post, as the server holds it for all viewers at once. */
export interface HeldPost {
  facts: PostFacts;
  /** With its author, named or not. */
  post: Post;
  venue: Place['venue'];
  likeVersion: number;
}

const rowsById = prepared((db) =>
  db
    .select({
      ...postColumns,
      facts: factColumns,
      category: venues.category,
      likeVersion: posts.likeVersion,
    })
    .from(posts)
    .innerJoin(users, byAuthor)
    .innerJoin(venues, atVenue)
    .where(and(sql`${posts.id} = any(${sql.placeholder('ids')}::uuid[])`, isPublished)),
);

async function readPosts(context: Context, ids: readonly string[]): Promise<HeldPost[]> {
  const rows = ids.length > 0 ? await rowsById(context.db).execute({ ids }) : [];
  return rows.map(({ facts, category, likeVersion, ...row }) => ({
    facts: toFacts(facts),
    post: toPost({ ...row, likedByMe: false, showsAuthor: true }),
    venue: { ...row.venue, category, timeZone: row.timeZone },
    likeVersion,
  }));
}

const postsById = defineExactCache<string, HeldPost | null>({
  maxEntries: 30_000,
  async load(context, ids) {
    const found = new Map((await readPosts(context, ids)).map((held) => [held.post.id, held]));
    return ids.map((id) => found.get(id) ?? null);
  },
  keepExact(context, cache) {
    postsChanged.listen(context, ({ places }) => places.forEach(({ id }) => cache.drop(id)));
    likeChanged.listen(context, ({ postId, likeCount, likeVersion }) =>
      cache.update(postId, (held) => {
        if (!held || held.likeVersion >= likeVersion) return;
        held.likeVersion = likeVersion;
        held.post = { ...held.post, likeCount };
      }),
    );
  },
});

export function isInFeeds(context: Context, post: PostPlace): boolean {
  return post.taggedAtMs > context.clock.now().getTime() - FEED_WINDOW_MS;
}

/** Those of the posts that are published. The last day's come first, in the order asked for. */
export async function heldPosts(context: Context, ids: readonly string[]): Promise<HeldPost[]> {
  const held = (await postsById.getMany(context, ids)).filter((post) => post !== null);
  const sinceMs = context.clock.now().getTime() - FEED_WINDOW_MS;
  const recent = held.filter(({ facts }) => facts.taggedAtMs > sinceMs);
  if (recent.length === held.length) return held;
  // A change to an author or a venue is not signalled for every older post, so those are read again.
  const older = held.filter(({ facts }) => facts.taggedAtMs <= sinceMs).map(({ post }) => post.id);
  return [...recent, ...(await readPosts(context, older))];
}
