import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { posts } from '../../db/schema/posts';
import { lockPerson } from '../people/find-person';
import { transact } from '../plumbing/transact';
import { recordWithdrawal } from '../plumbing/withdrawals';
import type { Actor } from '../visibility/actor';
import { deletePost } from './post-status';

/** Deletes the post if it has arrived, and has it refused if it arrives later. */
export function withdrawPost(context: Context, viewer: Actor, clientId: string): Promise<void> {
  return transact(context, async (tx) => {
    await lockPerson(tx, viewer.id);
    const [arrived] = await tx.db
      .select({ id: posts.id })
      .from(posts)
      .where(and(eq(posts.userId, viewer.id), eq(posts.clientId, clientId)));
    if (arrived) return deletePost(tx, viewer, arrived.id);
    await recordWithdrawal(tx, viewer.id, clientId);
  });
}
