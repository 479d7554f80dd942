import type { ReportTarget } from '@nightlife/contract/enums';
import type { List } from '@nightlife/contract/schemas/common';
import type { HiddenItem } from '@nightlife/contract/schemas/moderation';
import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { messages } from '../../db/schema/chat';
import { moderatorActions } from '../../db/schema/moderation';
import { parties } from '../../db/schema/parties';
import { posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { venues } from '../../db/schema/venues';
import { conflict } from '../../errors';
import { pastCursor, toPage } from '../plumbing/cursor';
import type { Actor } from '../visibility/actor';
import { personColumns } from '../people/person-columns';
import { atVenue } from '../posts/post-rows';
import { transact } from '../plumbing/transact';
import { isListed } from '../venues/find-venue';
import { hidingOf } from './hiding';
import { requireImpartial } from './impartiality';
import { lockReportsOn } from './open-reports';
import { recordAction } from './record-action';
import { contentOf } from './reported-content';

const PAGE_SIZE = 20;

const { id, action, targetKind, targetId, createdAt, supersededAt } = moderatorActions;

const isStandingHide = sql`${action} = 'hide' and ${supersededAt} is null`;
const standingHideOf = (itemId: string): SQL | undefined =>
  and(eq(targetId, itemId), isStandingHide);

/** Nothing brings back what was deleted, a post at a removed venue, or a cancelled party. */
const canReturn = sql`case ${targetKind}
  when 'post' then (select ${posts.status} = 'hidden' and ${isListed}
    from ${posts} join ${venues} on ${atVenue} where ${posts.id} = ${targetId})
  when 'message' then (select ${messages.status} = 'hidden' and ${messages.senderId} is not null
    from ${messages} where ${messages.id} = ${targetId})
  when 'party' then (select ${parties.status} <> 'cancelled'
    from ${parties} where ${parties.id} = ${targetId})
  when 'user' then exists (select from ${users} where ${users.id} = ${targetId})
  end`;

const targetColumns = {
  targetKind: sql<ReportTarget>`${targetKind}`,
  targetId: sql<string>`${targetId}`,
};

export async function isHiddenByModerator(tx: Context, itemId: string): Promise<boolean> {
  return (await tx.db.$count(moderatorActions, standingHideOf(itemId))) > 0;
}

async function supersedeHides(tx: Context, itemId: string): Promise<void> {
  await tx.db
    .update(moderatorActions)
    .set({ supersededAt: tx.clock.now() })
    .where(standingHideOf(itemId));
}

export async function hideItem(
  tx: Context,
  moderator: Actor,
  item: { targetKind: ReportTarget; targetId: string },
): Promise<void> {
  await hidingOf[item.targetKind].hide(tx, item.targetId);
  await hidingOf[item.targetKind].makeFinal?.(tx, item.targetId);
  await supersedeHides(tx, item.targetId);
  await recordAction(tx, moderator, 'hide', item.targetKind, item.targetId);
}

/** Those who reported the item still do not see it, and a ban of its author stays. */
export function restoreItem(context: Context, moderator: Actor, itemId: string): Promise<void> {
  return transact(context, async (tx) => {
    await lockReportsOn(tx, itemId);
    const [item] = await tx.db
      .select(targetColumns)
      .from(moderatorActions)
      .where(and(standingHideOf(itemId), canReturn))
      .for('update');
    if (!item)
      throw conflict('This has been restored already, or is gone for good.', 'not_restorable');
    await requireImpartial(tx, moderator, (await contentOf(tx, [item])).get(itemId)?.authorId);
    await hidingOf[item.targetKind].restore(tx, item.targetId);
    await supersedeHides(tx, item.targetId);
    await recordAction(tx, moderator, 'restore', item.targetKind, item.targetId);
  });
}

export async function listHiddenItems(
  context: Context,
  cursor: string | undefined,
): Promise<List<HiddenItem>> {
  const hides = await context.db
    .select({ id, createdAt, ...targetColumns })
    .from(moderatorActions)
    .where(and(isStandingHide, canReturn, pastCursor(cursor, [createdAt, id])))
    .orderBy(desc(createdAt), desc(id))
    .limit(PAGE_SIZE + 1);
  const page = toPage(hides, PAGE_SIZE, (hide) => [hide.createdAt, hide.id]);

  const contents = await contentOf(context, page.items);
  const authorIds = [...contents.values()].flatMap(({ authorId }) => authorId ?? []);
  const authors = await context.db
    .select(personColumns)
    .from(users)
    .where(inArray(users.id, authorIds));
  const items = page.items.map((hide) => {
    const content = contents.get(hide.targetId);
    return {
      id: hide.targetId,
      targetKind: hide.targetKind,
      author: authors.find((author) => author.id === content?.authorId) ?? null,
      text: content?.text ?? null,
      photoKey: content?.photoKey ?? null,
      hiddenAt: hide.createdAt.toISOString(),
    };
  });
  return { ...page, items };
}
