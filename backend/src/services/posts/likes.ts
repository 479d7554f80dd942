import type { LikeState } from '@nightlife/contract/schemas/post';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { likes, posts } from '../../db/schema/posts';
import { emitToUsers } from '../live/events';
import type { Actor } from '../visibility/actor';
import { runHooks } from '../plumbing/hooks';
import { transact } from '../plumbing/transact';
import { postGone } from './find-posts';
import { postVisibleTo } from './post-rows';
import { likeChanged } from './post-signals';

const postId = sql.placeholder('postId');
const userId = sql.placeholder('userId');

const lockPost = prepared((db) =>
  db
    .select({ id: posts.id, authorId: posts.userId, likeCount: posts.likeCount })
    .from(posts)
    .where(and(eq(posts.id, postId), postVisibleTo(userId)))
    .for('no key update'),
);

const addLike = prepared((db) =>
  db
    .insert(likes)
    .values({ postId, userId, createdAt: sql.placeholder('now') })
    .onConflictDoNothing(),
);

const removeLike = prepared((db) =>
  db.delete(likes).where(and(eq(likes.postId, postId), eq(likes.userId, userId))),
);

const shiftCounts = prepared((db) =>
  db
    .update(posts)
    .set({
      likeCount: sql`${posts.likeCount} + ${sql.placeholder('step')}`,
      likeVersion: sql`${posts.likeVersion} + 1`,
    })
    .where(sql`${posts.id} = any(${sql.placeholder('postIds')}::uuid[])`)
    .returning({
      postId: posts.id,
      cell: posts.cell,
      likeCount: posts.likeCount,
      likeVersion: posts.likeVersion,
    }),
);

async function countLikes(
  tx: Context,
  liker: Actor,
  postIds: string[],
  step: 1 | -1,
): Promise<void> {
  for (const counted of await shiftCounts(tx.db).execute({ postIds, step })) {
    likeChanged.send(tx, { ...counted, userId: liker.id });
  }
}

/** Takes the wanted state, so that sending it twice changes nothing. */
export function setLike(
  context: Context,
  viewer: Actor,
  id: string,
  likedByMe: boolean,
): Promise<LikeState> {
  return transact(context, async (tx) => {
    const values = { postId: id, userId: viewer.id, now: tx.clock.now() };
    const [post] = await lockPost(tx.db).execute(values);
    if (!post) throw postGone();
    const { rowCount } = await (likedByMe ? addLike : removeLike)(tx.db).execute(values);
    if (!rowCount) return { likeCount: post.likeCount, likedByMe };

    const step = likedByMe ? 1 : -1;
    const state = { likeCount: post.likeCount + step, likedByMe };
    await countLikes(tx, viewer, [post.id], step);
    emitToUsers(tx, [viewer.id], 'like.mine', { postId: post.id, ...state });
    await runHooks(tx, 'post.liked', {
      postId: id,
      authorId: post.authorId,
      userId: viewer.id,
      isLiked: likedByMe,
    });
    return state;
  });
}

export async function withdrawAllLikes(tx: Context, liker: Actor): Promise<void> {
  const withdrawn = await tx.db
    .delete(likes)
    .where(eq(likes.userId, liker.id))
    .returning({ postId: likes.postId });
  await countLikes(
    tx,
    liker,
    withdrawn.map((like) => like.postId),
    -1,
  );
}
