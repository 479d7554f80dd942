import { isolate } from '@nightlife/contract/rules/text';
import type { Reservation } from '@nightlife/contract/schemas/order';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { offers, orders } from '../../db/schema/orders';
import { forbidden } from '../../errors';
import type { Viewer } from '../auth/viewer';
import { notify } from '../notifications/notify';
import { lockSales } from '../offers/sales';
import { requireStillOn } from '../listings/party-status';
import { transact } from '../plumbing/transact';
import { voidOrders } from './close-orders';
import { announceOrders } from './order-events';
import { listedOrder, requireReservation } from './reservations';

/** Cancels one order, refunds it and puts its stock back on sale. A repeat changes nothing. */
export async function refundOrder(
  context: Context,
  viewer: Viewer,
  partyId: string,
  orderId: string,
): Promise<Reservation> {
  const listed = listedOrder(partyId, orderId);
  return transact(context, async (tx) => {
    const sales = await lockSales(tx, partyId);
    if (sales?.sellerId !== viewer.id)
      throw forbidden("Only the party's creator can refund an order.");
    const order = await requireReservation(tx, listed);
    if (order.status !== 'paid') return order;
    // By then the operator may have paid the host out.
    requireStillOn(tx, sales);

    const voided = await voidOrders(tx, eq(orders.id, orderId), 'by_host');
    await tx.db
      .update(offers)
      .set({ sold: sql`${offers.sold} - ${order.quantity}` })
      .where(eq(offers.id, order.itemId));
    await announceOrders(tx, voided);
    const outcome = order.totalMinor > 0 ? 'refunded' : 'cancelled';
    const body = `The host ${outcome} your order of ${order.quantity} × ${isolate(order.itemName)}.`;
    await notify(tx, order.buyer ? [order.buyer.id] : [], { title: sales.title, body, partyId });
    return requireReservation(tx, listed);
  });
}
