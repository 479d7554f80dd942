import type { OrderEnding } from '@nightlife/contract/rules/order';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { offers, orders } from '../../db/schema/orders';
import { randomToken } from '../plumbing/ids';
import { lockSales, type Sales } from '../offers/sales';
import { tellHosts } from './order-events';
import type { OrderRow } from './order-view';

const QR_CODE_BYTES = 18;

/** Takes the party's lock, then reads the order as it stands under that lock. */
export async function lockOrder(
  context: Context,
  orderId: string,
): Promise<{ order: OrderRow; sales: Sales } | undefined> {
  const byId = eq(orders.id, orderId);
  const [found] = await context.db.select({ partyId: orders.partyId }).from(orders).where(byId);
  const sales = found && (await lockSales(context, found.partyId));
  if (!sales) return undefined;
  const [order] = await context.db.select().from(orders).where(byId).for('no key update');
  return order && { order, sales };
}

/** Ends the holds of the matching orders, and leaves any that are no longer pending alone. */
export function dropHolds(
  context: Context,
  where: SQL | undefined,
  status: 'failed' | 'cancelled',
  ending: OrderEnding | null = null,
): Promise<OrderRow[]> {
  return context.db
    .update(orders)
    .set({ status, ending })
    .where(and(eq(orders.status, 'pending'), where))
    .returning();
}

/** Turns an order into tickets. The caller holds the party's lock and has checked the stock. */
export async function markPaid(context: Context, order: OrderRow): Promise<void> {
  await context.db
    .update(offers)
    .set({ sold: sql`${offers.sold} + ${order.quantity}` })
    .where(eq(offers.id, order.itemId));
  await context.db
    .update(orders)
    .set({ status: 'paid', ending: null, qrCode: randomToken(QR_CODE_BYTES) })
    .where(eq(orders.id, order.id));
  tellHosts(context, [order]);
}
