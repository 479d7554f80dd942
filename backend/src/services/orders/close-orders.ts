import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { offers, orders, payments } from '../../db/schema/orders';
import { lockSales } from '../offers/sales';
import { announceOrders, tellHosts } from './order-events';
import { dropHolds } from './order-status';
import type { OrderRow } from './order-view';
import { startRefunds } from './refunds';

/** Ends the matching orders and refunds what was paid. The caller holds the lock and frees the stock. */
export async function voidOrders(
  context: Context,
  which: SQL,
  reason: 'party_cancelled' | 'by_host',
): Promise<OrderRow[]> {
  const taken = await context.db
    .select({ id: payments.id })
    .from(payments)
    .innerJoin(orders, eq(orders.id, payments.orderId))
    .where(and(which, eq(orders.status, 'paid')));
  const voided = await context.db
    .update(orders)
    .set({
      status: sql`case when ${orders.status} = 'paid' and ${orders.totalMinor} > 0
        then 'refund_pending' else 'cancelled' end`,
      ending: reason,
    })
    .where(and(which, inArray(orders.status, ['pending', 'paid'])))
    .returning();
  await startRefunds(
    context,
    taken.map(({ id }) => id),
    reason,
  );
  tellHosts(context, voided);
  return voided;
}

/** Voids every order of a cancelled party and refunds what was paid, in the caller's transaction. */
export async function refundPartyOrders(context: Context, partyId: string): Promise<void> {
  await lockSales(context, partyId);
  await voidOrders(context, eq(orders.partyId, partyId), 'party_cancelled');
  await context.db.update(offers).set({ sold: 0 }).where(eq(offers.partyId, partyId));
}

/** Keeps a deleted account's orders as records that name nobody. A late payment is refunded. */
export async function detachBuyer(context: Context, userId: string): Promise<void> {
  const own = eq(orders.userId, userId);
  const dropped = await dropHolds(context, own, 'cancelled');
  const detached = await context.db
    .update(orders)
    .set({ userId: null, clientId: null, paymentUrl: null })
    .where(own)
    .returning();
  tellHosts(context, detached);
  await announceOrders(context, dropped);
}
