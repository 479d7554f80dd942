import { REPORT_REASONS } from '@nightlife/contract/rules/report-reasons';
import { and, arrayOverlaps, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { keptBans, moderatorActions } from '../../db/schema/moderation';
import { reports } from '../../db/schema/reports';
import { banned } from '../../errors';
import { marksOf } from '../auth/kept-bans';
import { block } from '../people/blocks';
import { newId } from '../plumbing/ids';
import { hideIfOftenReported } from './open-reports';

interface Author {
  id: string;
  email: string | null;
}

const offeredReason = sql`coalesce((select offered
  from unnest(${sql.param(Object.values(REPORT_REASONS))}::text[]) as offered
  where starts_with(${reports.reason}, offered)), '')`;

const withPersonAs = (id: string): SQL =>
  sql`case when ${reports.targetKind} = 'user' then ${id}::uuid else ${reports.targetId} end`;

/**
 * For an account that is about to be deleted. Its open reports can still end in a ban. They keep no
 * id, name or text of it, and of each reason only what was picked from the list.
 */
export async function keepOpenReportsOn(tx: Context, author: Author): Promise<void> {
  const isAbout = eq(reports.authorId, author.id);
  await tx.db.update(reports).set({ reason: '' }).where(eq(reports.reporterId, author.id));
  // A party outlives its creator, and stays out of its reporters' sight.
  const isSpent = and(ne(reports.status, 'open'), ne(reports.targetKind, 'party'));
  await tx.db.delete(reports).where(and(isAbout, isSpent));
  const marks = sql.param(await marksOf(tx, author));
  await tx.db
    .update(reports)
    .set({
      reason: offeredReason,
      textCopy: null,
      targetId: withPersonAs(newId()),
      authorMarks: sql`case when ${reports.status} = 'open' then ${marks}::text[] end`,
    })
    .where(isAbout);
  await tx.db
    .update(moderatorActions)
    .set({ targetId: null })
    .where(eq(moderatorActions.targetId, author.id));
}

/** For a profile that was just completed: signing up again sheds no open report, nor its block. */
export async function resumeReportsOn(tx: Context, author: Author): Promise<void> {
  const marks = await marksOf(tx, author);
  const resumed = await tx.db
    .update(reports)
    .set({ authorId: author.id, authorMarks: null, targetId: withPersonAs(author.id) })
    .where(arrayOverlaps(reports.authorMarks, marks))
    .returning();
  // A ban can come between signing in and finishing the profile.
  if (await tx.db.$count(keptBans, inArray(keptBans.mark, marks))) throw banned();

  const onPerson = resumed.filter(({ targetKind }) => targetKind === 'user');
  for (const { reporterId } of onPerson) {
    if (reporterId) await block(tx, { id: reporterId }, author.id);
  }
  if (onPerson.length > 0) await hideIfOftenReported(tx, 'user', author.id);
}
