import type { ReportAction } from '@nightlife/contract/enums';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { reports } from '../../db/schema/reports';
import { conflict, notFound } from '../../errors';
import type { Actor } from '../visibility/actor';
import { transact } from '../plumbing/transact';
import { ban, banDeparted } from './bans';
import { hideItem, isHiddenByModerator } from './hidden-items';
import { hidingOf } from './hiding';
import { requireImpartial } from './impartiality';
import { lockReportsOn, openReportsOn } from './open-reports';
import { recordAction } from './record-action';

type Report = typeof reports.$inferSelect;

/** Undoes what reports hid, but never what a moderator hid. */
async function lift(tx: Context, { targetKind, targetId }: Report): Promise<void> {
  if (!(await isHiddenByModerator(tx, targetId))) await hidingOf[targetKind].restore(tx, targetId);
}

const ACTIONS: Record<
  ReportAction,
  (tx: Context, moderator: Actor, report: Report) => Promise<void>
> = {
  hide: hideItem,
  async dismiss(tx, moderator, report) {
    await lift(tx, report);
    await recordAction(tx, moderator, 'dismiss', report.targetKind, report.targetId);
  },
  async ban(tx, moderator, report) {
    const { authorId, authorMarks, targetKind } = report;
    await (authorId ? ban(tx, moderator, authorId) : banDeparted(tx, moderator, authorMarks));
    // The ban itself now hides a person or holds a party, so that lifting it brings them back.
    if (targetKind === 'user' || targetKind === 'party') await lift(tx, report);
    else if (authorId) await hideItem(tx, moderator, report);
  },
};

/** Settles every open report on the item that this one is about. */
export function resolveReport(
  context: Context,
  moderator: Actor,
  reportId: string,
  action: ReportAction,
): Promise<void> {
  return transact(context, async (tx) => {
    const [report] = await tx.db.select().from(reports).where(eq(reports.id, reportId));
    if (!report) throw notFound('That report was not found.');
    await requireImpartial(tx, moderator, report.authorId);
    await lockReportsOn(tx, report.targetId);
    const settled = await tx.db
      .update(reports)
      .set({ status: action === 'dismiss' ? 'dismissed' : 'actioned', authorMarks: null })
      .where(openReportsOn(report.targetId))
      .returning({ id: reports.id });
    if (!settled.some(({ id }) => id === report.id)) {
      throw conflict('This report has been settled already.', 'already_settled');
    }
    await ACTIONS[action](tx, moderator, report);
  });
}
