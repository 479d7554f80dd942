import { DAY_MS } from '@nightlife/contract/limits';
import { and, eq, lt } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { posts, withdrawnPosts } from '../../db/schema/posts';
import { defineTask } from '../jobs/job';
import { lockPerson } from '../people/find-person';
import { transact } from '../plumbing/transact';
import type { Actor } from '../visibility/actor';
import { deletePost } from './post-status';

/** By then the post's upload has been swept, so its request can no longer publish anything. */
const REMEMBERED_MS = 7 * DAY_MS;

/** Deletes the post if it has arrived, and has it refused if it arrives later. */
export function withdrawPost(context: Context, viewer: Actor, clientId: string): Promise<void> {
  return transact(context, async (tx) => {
    await lockPerson(tx, viewer.id);
    const [arrived] = await tx.db
      .select({ id: posts.id })
      .from(posts)
      .where(and(eq(posts.userId, viewer.id), eq(posts.clientId, clientId)));
    if (arrived) return deletePost(tx, viewer, arrived.id);
    await tx.db
      .insert(withdrawnPosts)
      .values({ userId: viewer.id, clientId, createdAt: tx.clock.now() })
      .onConflictDoNothing();
  });
}

export const sweepWithdrawnPosts = defineTask('sweep-withdrawn-posts', DAY_MS, (context) =>
  context.db
    .delete(withdrawnPosts)
    .where(lt(withdrawnPosts.createdAt, fromNow(context.clock, -REMEMBERED_MS))),
);
