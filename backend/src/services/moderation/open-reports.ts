import type { ReportTarget } from '@nightlife/contract/enums';
import { REPORTS_TO_HIDE } from '@nightlife/contract/limits';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { reports } from '../../db/schema/reports';
import { lockKey } from '../plumbing/transact';
import { hidingOf } from './hiding';

/** Reports on one item, and the decision about them, take turns. */
export function lockReportsOn(tx: Context, targetId: string): Promise<void> {
  return lockKey(tx, `reports:${targetId}`);
}

export function openReportsOn(targetId: string): SQL | undefined {
  return and(eq(reports.targetId, targetId), eq(reports.status, 'open'));
}

export async function hideIfOftenReported(
  tx: Context,
  kind: ReportTarget,
  id: string,
): Promise<void> {
  // A deleted account's report does not count, or one person could sign up three times over.
  const counted = and(openReportsOn(id), isNotNull(reports.reporterId));
  if ((await tx.db.$count(reports, counted)) >= REPORTS_TO_HIDE) await hidingOf[kind].hide(tx, id);
}
