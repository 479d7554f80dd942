import { FEED_WINDOW_MS } from '@nightlife/contract/limits';
import type { Context } from '../../context';
import { defineExactCache } from '../plumbing/exact-cache';
import { readHeldPosts, type HeldPost } from './held-posts';
import { likeChanged, postsChanged } from '../posts/post-signals';

/** A published post's like count, with all that decides who may hear of it. */
export type CountedPost = Omit<HeldPost, 'post'> & { likeCount: number };

async function readCounts(context: Context, ids: readonly string[]): Promise<CountedPost[]> {
  const found = await readHeldPosts(context, [...ids]);
  return found.map(({ post, ...facts }) => ({ ...facts, likeCount: post.likeCount }));
}

const counts = defineExactCache<string, CountedPost | null>({
  maxEntries: 50_000,
  async load(context, ids) {
    const found = new Map((await readCounts(context, ids)).map((post) => [post.id, post]));
    return ids.map((id) => found.get(id) ?? null);
  },
  keepExact(context, cache) {
    postsChanged.listen(context, ({ places }) => places.forEach(({ id }) => cache.drop(id)));
    likeChanged.listen(context, ({ postId, likeCount, likeVersion }) =>
      cache.update(postId, (post) => {
        if (post && post.likeVersion < likeVersion) Object.assign(post, { likeCount, likeVersion });
      }),
    );
  },
});

/** Those of the posts that are published. */
export async function countedPosts(context: Context, ids: string[]): Promise<CountedPost[]> {
  const held = (await counts.getMany(context, ids)).filter((post) => post !== null);
  // A change to an author is signalled for the last day's posts alone, so older ones are read again.
  const since = context.clock.now().getTime() - FEED_WINDOW_MS;
  const olderIds = held.filter((post) => post.createdAtMs <= since).map((post) => post.id);
  const older = await readCounts(context, olderIds);
  return [...held.filter((post) => post.createdAtMs > since), ...older];
}
