import { DAY_MS } from '@nightlife/contract/limits';
import type { ReportInput } from '@nightlife/contract/schemas/moderation';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { memberships, messages } from '../../db/schema/chat';
import { reports } from '../../db/schema/reports';
import { invalid, notFound } from '../../errors';
import { block } from '../people/blocks';
import { newId } from '../plumbing/ids';
import type { Actor } from '../visibility/actor';
import { consumeRate, type RateLimit } from '../plumbing/rate-limit';
import { transact } from '../plumbing/transact';
import { viewerChanged } from '../visibility/viewer-state';
import { hidingOf } from './hiding';
import { hideIfOftenReported, lockReportsOn } from './open-reports';
import { findContent } from './reported-content';

const REPORTS_PER_USER: RateLimit = {
  name: 'reports',
  limit: 100,
  windowMs: DAY_MS,
  message: 'You have sent a lot of reports today. Try again tomorrow.',
};

/** Having been in the chat is enough, so that blocking or leaving first does not bar a report. */
async function couldHaveRead(tx: Context, userId: string, messageId: string): Promise<boolean> {
  const found = await tx.db
    .select({ id: messages.id })
    .from(messages)
    .innerJoin(memberships, eq(memberships.conversationId, messages.conversationId))
    .where(and(eq(messages.id, messageId), eq(memberships.userId, userId)));
  return found.length > 0;
}

/** One report per person and item, for good: after a dismissal the same people cannot try again. */
export function fileReport(
  context: Context,
  { id: reporterId }: Actor,
  { targetKind, targetId, reason }: ReportInput,
): Promise<void> {
  return transact(context, async (tx) => {
    const [item] = await findContent[targetKind](tx, [targetId]);
    if (!item || (targetKind === 'message' && !(await couldHaveRead(tx, reporterId, item.id)))) {
      throw notFound('That is no longer there to report.');
    }
    if (item.authorId === reporterId) throw invalid('You cannot report what is your own.');

    await lockReportsOn(tx, item.id);
    if (targetKind === 'user') await block(tx, { id: reporterId }, item.id);
    const filed = await tx.db
      .insert(reports)
      .values({
        id: newId(),
        reporterId,
        targetKind,
        targetId,
        authorId: item.authorId,
        reason,
        textCopy: item.text,
        status: 'open',
        createdAt: tx.clock.now(),
      })
      .onConflictDoNothing()
      .returning({ id: reports.id });
    if (filed.length === 0) return;
    await consumeRate(tx, REPORTS_PER_USER, reporterId);
    viewerChanged.send(tx, [reporterId]);
    await hidingOf[targetKind].hideFrom?.(tx, item.id, reporterId);
    await hideIfOftenReported(tx, targetKind, item.id);
  });
}
