import type { Context } from '../../context';
import { moderatorActions } from '../../db/schema/moderation';
import { newId } from '../plumbing/ids';
import type { Actor } from '../visibility/actor';

type ActionRow = typeof moderatorActions.$inferSelect;

/** Call it in the transaction that carries the action out. */
export async function recordAction(
  tx: Context,
  moderator: Actor,
  action: ActionRow['action'],
  targetKind: ActionRow['targetKind'],
  targetId: string | null,
): Promise<void> {
  await tx.db.insert(moderatorActions).values({
    id: newId(),
    moderatorId: moderator.id,
    action,
    targetKind,
    targetId,
    createdAt: tx.clock.now(),
  });
}
