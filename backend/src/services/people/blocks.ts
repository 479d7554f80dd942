import type { List } from '@nightlife/contract/schemas/common';
import type { Person } from '@nightlife/contract/schemas/person';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { blocks } from '../../db/schema/relationships';
import { users } from '../../db/schema/users';
import { invalid } from '../../errors';
import { runHooks } from '../plumbing/hooks';
import { pastCursor, toPage } from '../plumbing/cursor';
import { emitToUsers } from '../live/events';
import { transact } from '../plumbing/transact';
import { viewerChanged } from '../visibility/viewer-state';
import type { Actor } from '../visibility/actor';
import { lockPair, personGone } from './find-person';
import { endFriendship } from './friends';
import { personColumns } from './person-columns';

const PAGE_SIZE = 50;

async function announceBlock(tx: Context, a: string, b: string, isBlocked: boolean): Promise<void> {
  viewerChanged.send(tx, [a, b]);
  await runHooks(tx, 'block.changed', { userId: a, otherId: b, isBlocked });
  emitToUsers(tx, [a], 'person.changed', { userId: b });
  emitToUsers(tx, [b], 'person.changed', { userId: a });
}

/** Works on anyone, also on someone who has blocked the viewer or is hidden from them. */
export function block(context: Context, viewer: Actor, otherId: string): Promise<void> {
  return transact(context, async (tx) => {
    if (otherId === viewer.id) throw invalid('You cannot block yourself.');
    if (!(await lockPair(tx, viewer.id, otherId))) throw personGone();
    const { rowCount } = await tx.db
      .insert(blocks)
      .values({ blockerId: viewer.id, blockedId: otherId, createdAt: tx.clock.now() })
      .onConflictDoNothing();
    if (!rowCount) return;
    await announceBlock(tx, viewer.id, otherId, true);
    await endFriendship(tx, viewer, otherId);
  });
}

export function unblock(context: Context, viewer: Actor, otherId: string): Promise<void> {
  return transact(context, async (tx) => {
    const { rowCount } = await tx.db
      .delete(blocks)
      .where(and(eq(blocks.blockerId, viewer.id), eq(blocks.blockedId, otherId)));
    if (rowCount) await announceBlock(tx, viewer.id, otherId, false);
  });
}

export async function listBlocked(
  context: Context,
  viewer: Actor,
  cursor?: string,
): Promise<List<Person>> {
  const rows = await context.db
    .select({ person: personColumns, blockedAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(
      and(
        eq(blocks.blockerId, viewer.id),
        sql`${users.displayName} is not null`,
        pastCursor(cursor, [blocks.createdAt, users.id]),
      ),
    )
    .orderBy(desc(blocks.createdAt), desc(users.id))
    .limit(PAGE_SIZE + 1);
  const page = toPage(rows, PAGE_SIZE, (row) => [row.blockedAt, row.person.id]);
  return { ...page, items: page.items.map((row) => row.person) };
}
