import type { List } from '@nightlife/contract/schemas/common';
import type { Person } from '@nightlife/contract/schemas/person';
import { and, desc, eq, sql, type Column, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import { blocks } from '../../db/schema/relationships';
import { users } from '../../db/schema/users';
import { invalid } from '../../errors';
import { runHooks } from '../plumbing/hooks';
import { pastCursor, toPage } from '../plumbing/cursor';
import { emitToUsers } from '../live/events';
import { transact } from '../plumbing/transact';
import { inGoodStanding } from '../visibility/policy';
import { viewerChanged } from '../visibility/viewer-state';
import type { Actor } from '../visibility/actor';
import { lockPair, personGone } from './find-person';
import { endFriendship } from './friends';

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
    const own = (column: Column): SQL =>
      sql`(select ${column} from ${users} where ${users.id} = ${viewer.id})`;
    const { rowCount } = await tx.db
      .insert(blocks)
      .values({
        blockerId: viewer.id,
        blockedId: otherId,
        blockerUsername: own(users.username),
        blockerDisplayName: own(users.displayName),
        createdAt: tx.clock.now(),
      })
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

const theirBlock = alias(blocks, 'their_block');

/** Someone who has also blocked the viewer stays as the viewer last knew them. */
const lastKnownColumns = {
  id: users.id,
  username: sql<string>`coalesce(${theirBlock.blockerUsername}, ${users.username})`,
  displayName: sql<string>`coalesce(${theirBlock.blockerDisplayName}, ${users.displayName})`,
  avatarKey: sql<string | null>`case when ${theirBlock.blockerId} is null and ${inGoodStanding()}
    then ${users.avatarKey} end`,
};

export async function listBlocked(
  context: Context,
  viewer: Actor,
  cursor?: string,
): Promise<List<Person>> {
  const rows = await context.db
    .select({ person: lastKnownColumns, blockedAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .leftJoin(
      theirBlock,
      and(eq(theirBlock.blockerId, users.id), eq(theirBlock.blockedId, viewer.id)),
    )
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
