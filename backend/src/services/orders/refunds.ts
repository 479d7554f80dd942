import { and, eq, isNull, notExists } from 'drizzle-orm';
import type { Context } from '../../context';
import { orders, payments, refunds } from '../../db/schema/orders';
import { batchesOf } from '../plumbing/batches';
import { newId } from '../plumbing/ids';
import { defineJob } from '../jobs/job';
import { transact } from '../plumbing/transact';
import { tellBuyers, tellHosts } from './order-events';
import { lockOrder } from './order-status';
import { requireProvider } from './provider';

type RefundReason = (typeof refunds.$inferSelect)['reason'];

async function confirmRefund(context: Context, refundId: string, orderId: string): Promise<void> {
  await lockOrder(context, orderId);
  await context.db
    .update(refunds)
    .set({ confirmedAt: context.clock.now() })
    .where(and(eq(refunds.id, refundId), isNull(refunds.confirmedAt)));

  const stillOwed = context.db
    .select({ id: refunds.id })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .where(and(eq(payments.orderId, orderId), isNull(refunds.confirmedAt)));
  const [refunded] = await context.db
    .update(orders)
    .set({ status: 'refunded' })
    .where(and(eq(orders.id, orderId), eq(orders.status, 'refund_pending'), notExists(stillOwed)))
    .returning({ id: orders.id, partyId: orders.partyId });
  if (!refunded) return;
  await tellBuyers(context, [refunded]);
  tellHosts(context, [refunded]);
}

export const refundJob = defineJob<{ refundId: string }>(
  'orders.refund',
  async (context, { refundId }) => {
    const [owed] = await context.db
      .select({ payment: payments })
      .from(refunds)
      .innerJoin(payments, eq(payments.id, refunds.paymentId))
      .where(and(eq(refunds.id, refundId), isNull(refunds.confirmedAt)));
    if (!owed) return;

    const { providerPaymentId: paymentId, amountMinor, currency, orderId } = owed.payment;
    const state = await requireProvider(context).refund({
      refundId,
      paymentId,
      amountMinor,
      currency,
    });
    if (state !== 'confirmed') throw new Error(`Refund ${refundId} is not confirmed yet.`);
    await transact(context, (tx) => confirmRefund(tx, refundId, orderId));
  },
);

/** Keeps one statement well under PostgreSQL's limit on parameters. */
const INSERT_BATCH = 1000;

/** Records that these payments are owed back. A payment that already has a refund gets no other. */
export async function startRefunds(
  context: Context,
  paymentIds: string[],
  reason: RefundReason,
): Promise<void> {
  const createdAt = context.clock.now();
  for (const batch of batchesOf(paymentIds, INSERT_BATCH)) {
    const started = await context.db
      .insert(refunds)
      .values(batch.map((paymentId) => ({ id: newId(), paymentId, reason, createdAt })))
      .onConflictDoNothing({ target: refunds.paymentId })
      .returning({ refundId: refunds.id });
    await refundJob.enqueueMany(context, started);
  }
}
