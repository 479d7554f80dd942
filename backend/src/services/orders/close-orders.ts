import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { offers, orders, payments } from '../../db/schema/orders';
import { lockSales } from '../offers/sales';
import { announceOrders, tellBuyers, tellHosts } from './order-events';
import { dropHolds } from './order-status';
import { startRefunds } from './refunds';

/** Those who hold a ticket or a table, whether or not they said Going. */
export async function buyerIdsOf(context: Context, partyId: string): Promise<string[]> {
  const buyers = await context.db
    .selectDistinct({ userId: orders.userId })
    .from(orders)
    .where(and(eq(orders.partyId, partyId), eq(orders.status, 'paid')));
  return buyers.flatMap(({ userId }) => userId ?? []);
}

/** Voids every order of a cancelled party and refunds what was paid, in the caller's transaction. */
export async function refundPartyOrders(context: Context, partyId: string): Promise<void> {
  await lockSales(context, partyId);
  const ofParty = eq(orders.partyId, partyId);
  const taken = await context.db
    .select({ id: payments.id })
    .from(payments)
    .innerJoin(orders, eq(orders.id, payments.orderId))
    .where(and(ofParty, eq(orders.status, 'paid')));
  const voided = await context.db
    .update(orders)
    .set({
      status: sql`case when ${orders.status} = 'paid' and ${orders.totalMinor} > 0
        then 'refund_pending' else 'cancelled' end`,
    })
    .where(and(ofParty, inArray(orders.status, ['pending', 'paid'])))
    .returning({ id: orders.id });
  await context.db.update(offers).set({ sold: 0 }).where(eq(offers.partyId, partyId));

  const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);
  await startRefunds(context, idsOf(taken), 'party_cancelled');
  await tellBuyers(context, idsOf(voided));
  await tellHosts(context, partyId);
}

/** Keeps a deleted account's orders as records that name nobody. A late payment is refunded. */
export async function detachBuyer(context: Context, userId: string): Promise<void> {
  const own = eq(orders.userId, userId);
  const dropped = await dropHolds(context, own, 'cancelled');
  await context.db
    .update(orders)
    .set({ userId: null, clientId: null, paymentUrl: null })
    .where(own);
  await announceOrders(context, dropped);
}
