import { ORDER_HOLD_MS } from '@nightlife/contract/limits';
import type { Order, OrderInput } from '@nightlife/contract/schemas/order';
import { and, eq, isNull } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { offers, orders } from '../../db/schema/orders';
import { conflict, invalid, notFound, unavailable } from '../../errors';
import { newId } from '../plumbing/ids';
import {
  availableOf,
  awaitsApproval,
  findOffers,
  isSelling,
  lockSales,
  type Sales,
  type StockedOffer,
} from '../offers/sales';
import { transact } from '../plumbing/transact';
import type { Viewer } from '../auth/viewer';
import { watchHold } from './holds';
import { announceOrders, tellBuyers } from './order-events';
import { dropHolds, markPaid } from './order-status';
import type { OrderRow } from './order-view';
import { requireProvider } from './provider';
import { countBought, getOrder } from './read-orders';

function checkOnSale(context: Context, sales: Sales, offer: StockedOffer, quantity: number): void {
  if (sales.status === 'cancelled') throw conflict('This party was cancelled.', 'sales_closed');
  if (!isSelling(context, sales))
    throw conflict('Sales for this party have closed.', 'sales_closed');
  if (awaitsApproval(context, sales, offer))
    throw conflict('This is not on sale yet.', 'not_on_sale');
  if (offer.priceMinor > 0) requireProvider(context);

  const available = availableOf(offer);
  if (available === 0) throw conflict('Sold out', 'sold_out');
  if (available < quantity) throw conflict(`Only ${available} left`, 'not_enough_left');
}

async function checkLimit(
  context: Context,
  viewer: Viewer,
  { id, maxPerPerson }: StockedOffer,
  quantity: number,
): Promise<void> {
  if (maxPerPerson === null) return;
  const owned = await countBought(context, viewer.id, id);
  if (owned + quantity <= maxPerPerson) return;
  const already = owned > 0 ? `, and you have ${owned}` : '';
  throw conflict(`The limit is ${maxPerPerson} per person${already}.`, 'over_limit');
}

/** Null for tickets. A table with no party size given is booked for all its seats. */
function partySizeOf(offer: StockedOffer, { quantity, partySize }: OrderInput): number | null {
  if (offer.capacity === null) return null;
  const seats = offer.capacity * quantity;
  if (partySize && partySize > seats) throw invalid(`That booking seats at most ${seats}.`);
  return partySize ?? seats;
}

async function holdStock(
  context: Context,
  viewer: Viewer,
  input: OrderInput,
): Promise<{ order: OrderRow; sales: Sales }> {
  const { clientId, partyId, kind, itemId, quantity } = input;
  const sales = await lockSales(context, partyId);
  if (!sales || sales.status === 'draft') throw notFound('That party was not found.');

  const own = eq(orders.userId, viewer.id);
  const [earlier] = await context.db
    .select()
    .from(orders)
    .where(and(own, eq(orders.clientId, clientId)));
  if (earlier) return { order: earlier, sales };

  // A refusal below rolls this back, so the buyer keeps the hold they had.
  const replaced = await dropHolds(
    context,
    and(own, eq(orders.partyId, partyId)),
    'cancelled',
    'replaced',
  );
  const [offer] = await findOffers(
    context,
    and(eq(offers.id, itemId), eq(offers.partyId, partyId), eq(offers.kind, kind)),
  );
  if (!offer) throw notFound('That offer is no longer available.');
  const partySize = partySizeOf(offer, input);
  checkOnSale(context, sales, offer, quantity);
  await checkLimit(context, viewer, offer, quantity);

  const totalMinor = offer.priceMinor * quantity;
  if (input.expectedTotalMinor !== undefined && input.expectedTotalMinor !== totalMinor) {
    throw conflict('The price has just changed. Check the new total.', 'price_changed');
  }
  const [order] = await context.db
    .insert(orders)
    .values({
      id: newId(),
      clientId,
      userId: viewer.id,
      partyId,
      kind,
      itemId,
      itemName: offer.name,
      quantity,
      partySize,
      // The party size is the buyer's estimate. A table is paid for with all its seats.
      admits: quantity * (offer.capacity ?? 1),
      totalMinor,
      minSpendMinor: offer.minSpendMinor === null ? null : offer.minSpendMinor * quantity,
      currency: sales.currency ?? context.config.DEFAULT_CURRENCY,
      status: 'pending',
      holdExpiresAt: fromNow(context.clock, ORDER_HOLD_MS),
      createdAt: context.clock.now(),
    })
    .onConflictDoNothing({ target: [orders.userId, orders.clientId] })
    .returning();
  if (!order) throw conflict('That order was already placed for another party.');

  await (totalMinor === 0 ? markPaid(context, order) : watchHold(context, order));
  await announceOrders(context, [...replaced, order]);
  return { order, sales };
}

/** Runs after the commit, so that a slow provider holds up no other buyer. */
async function openSession(context: Context, order: OrderRow, partyTitle: string): Promise<void> {
  const withoutSession = and(eq(orders.id, order.id), isNull(orders.providerOrderId));
  try {
    const session = await requireProvider(context).createSession({
      orderId: order.id,
      amountMinor: order.totalMinor,
      currency: order.currency,
      description: `${partyTitle}: ${order.quantity} × ${order.itemName}`,
      expiresAt: order.holdExpiresAt,
      returnUrl: `${context.publicUrl()}/api/payments/return`,
      webhookUrl: `${context.publicUrl()}/api/payments/webhook`,
    });
    await transact(context, async (tx) => {
      const opened = { providerOrderId: session.sessionId, paymentUrl: session.url };
      await tellBuyers(
        tx,
        await tx.db.update(orders).set(opened).where(withoutSession).returning(),
      );
    });
  } catch (err) {
    context.log.error({ err, orderId: order.id }, 'could not open a payment session');
    await transact(context, async (tx) =>
      announceOrders(tx, await dropHolds(tx, withoutSession, 'failed')),
    );
    throw unavailable('The payment page could not be opened. You were not charged.', 'no_session');
  }
}

export async function placeOrder(
  context: Context,
  viewer: Viewer,
  input: OrderInput,
): Promise<Order> {
  const { order, sales } = await transact(context, (tx) => holdStock(tx, viewer, input));
  const needsSession = order.status === 'pending' && order.totalMinor > 0 && !order.providerOrderId;
  if (needsSession) await openSession(context, order, sales.title);
  return getOrder(context, viewer, order.id);
}
