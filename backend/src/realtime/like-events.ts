import type { Context } from '../context';
import { heldPosts, type HeldPost } from '../services/feed/held-posts';
import { createBatcher } from '../services/live/batch';
import { groupBy } from '../services/plumbing/group-by';
import { likeChanged } from '../services/posts/post-signals';
import { maySeePost } from '../services/visibility/posts';
import { loadViewers, toWatchers } from './watcher-groups';
import { countedPostsOf } from './counted-posts';
import type { LiveServer, LiveSocket } from './socket';
import type { InTurn } from './turns';
import type { Watcher } from './watching';

/** However many likes a post gets, its count goes out at most this often. */
const LIKE_INTERVAL_MS = 250;

interface DueCount {
  postId: string;
  /** It has just named the post, and may be showing an old count. Left out when the count changed. */
  newcomer?: LiveSocket;
}

function watchersOf(context: Context, { post, likeVersion }: HeldPost, due: DueCount[]): Watcher[] {
  const counted = countedPostsOf(context);
  const newcomers = due.flatMap(({ newcomer }) => newcomer ?? []);
  if (newcomers.length < due.length) {
    return counted.socketsNaming(post.id).map((socket) => ({ socket }));
  }
  // Nobody can hold an old count of a post that has only ever had one.
  if (likeVersion === 0) return [];
  return newcomers
    .filter((socket) => counted.isNaming(socket, post.id))
    .map((socket) => ({ socket }));
}

async function sendCounts(context: Context, io: LiveServer, due: DueCount[]): Promise<void> {
  const byPost = groupBy(due, ({ postId }) => postId);
  const posts = await heldPosts(context, [...byPost.keys()]);
  const watchers = posts.map((held) => watchersOf(context, held, byPost.get(held.post.id)!));
  const viewerOf = await loadViewers(context, watchers.flat());
  for (const [index, { post, facts }] of posts.entries()) {
    const told = watchers[index]!.filter((watcher) => maySeePost(viewerOf(watcher), facts));
    toWatchers(io, told)?.emit('like.changed', { postId: post.id, likeCount: post.likeCount });
  }
}

/** A newcomer's first count goes in the same batches as the changes, so it cannot overtake one. */
export function startLikeEvents(context: Context, io: LiveServer, inTurn: InTurn): void {
  const note = createBatcher<DueCount>(context, LIKE_INTERVAL_MS, (due) =>
    inTurn(() => sendCounts(context, io, due)),
  );
  likeChanged.listen(context, ({ postId }) => note({ postId }));
  countedPostsOf(context).onNamed((newcomer, postId) => note({ postId, newcomer }));
}
