import type { List } from '@nightlife/contract/schemas/common';
import type { ReportedItem } from '@nightlife/contract/schemas/moderation';
import { and, eq, inArray, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import { reports } from '../../db/schema/reports';
import { users } from '../../db/schema/users';
import { pastCursor, toPage } from '../plumbing/cursor';
import { personColumns } from '../people/person-columns';
import type { Actor } from '../visibility/actor';
import { mayDecideOwnCase } from './impartiality';
import { contentOf, latestPostsOf } from './reported-content';

const PAGE_SIZE = 20;
const REASONS_SHOWN = 50;

const isOpen = eq(reports.status, 'open');

export async function listReportedItems(
  context: Context,
  moderator: Actor,
  cursor: string | undefined,
): Promise<List<ReportedItem>> {
  const { db } = context;
  const earlier = alias(reports, 'earlier');
  const earlierOnSameItem = db
    .select({ id: earlier.id })
    .from(earlier)
    .where(
      and(
        eq(earlier.targetId, reports.targetId),
        eq(earlier.status, 'open'),
        sql`(${earlier.createdAt}, ${earlier.id}) < (${reports.createdAt}, ${reports.id})`,
      ),
    );
  const oldest = await db
    .select({
      id: reports.id,
      targetKind: reports.targetKind,
      targetId: reports.targetId,
      status: reports.status,
      author: personColumns,
      mayBan: sql<boolean>`${reports.authorId} is not null or ${reports.authorMarks} is not null`,
      text: reports.textCopy,
      createdAt: reports.createdAt,
    })
    .from(reports)
    .leftJoin(users, eq(users.id, reports.authorId))
    .where(
      and(
        isOpen,
        notExists(earlierOnSameItem),
        pastCursor(cursor, [reports.createdAt, reports.id], 'asc'),
      ),
    )
    .orderBy(reports.createdAt, reports.id)
    .limit(PAGE_SIZE + 1);
  const page = toPage(oldest, PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]);

  const targetIds = page.items.map(({ targetId }) => targetId);
  const open = await db
    .select()
    .from(reports)
    .where(and(isOpen, inArray(reports.targetId, targetIds)))
    .orderBy(reports.createdAt, reports.id);
  const contents = await contentOf(context, page.items);
  const isAlone = await mayDecideOwnCase(context, moderator);
  const items = page.items.map(async (item) => {
    const content = contents.get(item.targetId);
    const onItem = open.filter(({ targetId }) => targetId === item.targetId);
    return {
      ...item,
      text: item.text ?? content?.text ?? null,
      photoKey: content?.photoKey ?? null,
      place: content?.place ?? null,
      time: content?.time?.toISOString() ?? null,
      timeZone: content?.timeZone ?? null,
      posts: item.targetKind === 'user' ? await latestPostsOf(context, item.targetId) : [],
      hidden: content?.hidden ?? false,
      deleted: !content,
      mayDecide: isAlone || item.author?.id !== moderator.id,
      reportCount: onItem.length,
      reports: onItem
        .slice(0, REASONS_SHOWN)
        .map(({ id, reason, createdAt }) => ({ id, reason, createdAt: createdAt.toISOString() })),
      createdAt: item.createdAt.toISOString(),
    };
  });
  return { ...page, items: await Promise.all(items) };
}
