import { HOUR_MS } from '@nightlife/contract/limits';
import { eq } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { orders } from '../../db/schema/orders';
import { defineJob } from '../jobs/job';
import { transact } from '../plumbing/transact';
import { announceOrders } from './order-events';
import { dropHolds } from './order-status';
import type { OrderRow } from './order-view';
import { requireProvider } from './provider';
import { applyOutcome } from './settle-payment';

/** A payment whose result got lost is found while its stock is still held. */
const LOOK_UP_LEAD_MS = 30_000;
/** A payment that was under way when the hold ended has settled by then. */
const LAST_LOOK_UP_MS = HOUR_MS;

/** Asks the provider about an order, and tells whether the order is still without a payment. */
async function lookUpOrder(context: Context, orderId: string): Promise<boolean> {
  const [order] = await context.db.select().from(orders).where(eq(orders.id, orderId));
  const isUnpaid = order && ['pending', 'failed', 'cancelled'].includes(order.status);
  if (!isUnpaid) return false;
  if (!order.providerOrderId) return true;

  const outcome = await requireProvider(context).lookUp({
    orderId,
    sessionId: order.providerOrderId,
  });
  if (outcome) await applyOutcome(context, { ...outcome, orderId });
  return outcome?.result !== 'paid';
}

export const lookUpPaymentJob = defineJob<{ orderId: string }>(
  'orders.look-up',
  async (context, { orderId }) => void (await lookUpOrder(context, orderId)),
);

export const expireHoldJob = defineJob<{ orderId: string }>(
  'orders.expire',
  async (context, { orderId }) => {
    const isUnpaid = await lookUpOrder(context, orderId).catch((err: unknown) => {
      context.log.warn({ err, orderId }, 'could not look a payment up before its hold ended');
      return true;
    });
    await transact(context, async (tx) => {
      await announceOrders(tx, await dropHolds(tx, eq(orders.id, orderId), 'cancelled', 'expired'));
      if (!isUnpaid) return;
      await lookUpPaymentJob.enqueue(tx, { orderId }, fromNow(tx.clock, LAST_LOOK_UP_MS));
    });
  },
);

export async function watchHold(context: Context, { id, holdExpiresAt }: OrderRow): Promise<void> {
  const justBefore = new Date(holdExpiresAt.getTime() - LOOK_UP_LEAD_MS);
  await lookUpPaymentJob.enqueue(context, { orderId: id }, justBefore);
  await expireHoldJob.enqueue(context, { orderId: id }, holdExpiresAt);
}
