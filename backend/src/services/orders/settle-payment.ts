import { id as uuid } from '@nightlife/contract/schemas/common';
import { eq } from 'drizzle-orm';
import type { PaymentOutcome, WebhookRequest } from '../../adapters/payments/payment-provider';
import type { Context } from '../../context';
import { offers, orders, payments } from '../../db/schema/orders';
import { forbidden } from '../../errors';
import { newId } from '../plumbing/ids';
import { availableOf, findOffers, isSelling, type Sales } from '../offers/sales';
import { transact } from '../plumbing/transact';
import { announceOrders } from './order-events';
import { dropHolds, lockOrder, markPaid } from './order-status';
import type { OrderRow } from './order-view';
import { requireProvider } from './provider';
import { countBought } from './read-orders';
import { startRefunds } from './refunds';

type Capture = Extract<PaymentOutcome, { result: 'paid' }>;

/** The order's own hold must be dropped first, so that it does not count against itself. */
async function canHonour(context: Context, order: OrderRow, sales: Sales): Promise<boolean> {
  if (!order.userId || order.currency !== sales.currency || !isSelling(context, sales))
    return false;
  const [offer] = await findOffers(context, eq(offers.id, order.itemId));
  if (!offer || availableOf(offer) < order.quantity) return false;
  if (offer.maxPerPerson === null) return true;
  // A replaced order can still be paid, so the limit that each order met alone is checked again.
  const owned = await countBought(context, order.userId, offer.id);
  return owned === 0 || owned + order.quantity <= offer.maxPerPerson;
}

/** Every payment leaves here as a paid order or with a refund. */
async function applyCapture(
  context: Context,
  order: OrderRow,
  sales: Sales,
  { paymentId, amountMinor, currency }: Capture,
): Promise<void> {
  const [payment] = await context.db
    .insert(payments)
    .values({
      id: newId(),
      orderId: order.id,
      providerPaymentId: paymentId,
      amountMinor,
      currency,
      createdAt: context.clock.now(),
    })
    .onConflictDoNothing({ target: payments.providerPaymentId })
    .returning({ id: payments.id });
  if (!payment) return;

  if (amountMinor !== order.totalMinor || currency !== order.currency) {
    context.log.error({ orderId: order.id }, 'a payment does not match its order and is refunded');
    return startRefunds(context, [payment.id], 'wrong_amount');
  }
  if (['paid', 'refund_pending', 'refunded'].includes(order.status)) {
    return startRefunds(context, [payment.id], 'paid_twice');
  }

  const thisOrder = eq(orders.id, order.id);
  await dropHolds(context, thisOrder, 'cancelled');
  if (await canHonour(context, order, sales)) {
    await markPaid(context, order);
  } else {
    await context.db
      .update(orders)
      .set({ status: 'refund_pending', ending: 'not_available' })
      .where(thisOrder);
    await startRefunds(context, [payment.id], 'not_available');
  }
  await announceOrders(context, [order]);
}

/** Takes a verified result. It may come late, twice, or out of order. */
export async function applyOutcome(context: Context, outcome: PaymentOutcome): Promise<void> {
  await transact(context, async (tx) => {
    const isOurs = uuid.safeParse(outcome.orderId).success;
    const locked = isOurs ? await lockOrder(tx, outcome.orderId) : undefined;
    if (!locked) {
      // The operator's account with the provider may serve other shops too.
      context.log.warn({ orderId: outcome.orderId }, 'a payment result names no order of ours');
    } else if (outcome.result === 'paid') {
      await applyCapture(tx, locked.order, locked.sales, outcome);
    } else {
      const { id, holdExpiresAt } = locked.order;
      // A provider reports a session that ran out as cancelled or failed.
      const ending = holdExpiresAt <= tx.clock.now() ? 'expired' : null;
      await announceOrders(tx, await dropHolds(tx, eq(orders.id, id), outcome.result, ending));
    }
  });
}

export async function receiveWebhook(context: Context, request: WebhookRequest): Promise<void> {
  const outcome = await requireProvider(context)
    .verifyResult(request)
    .catch((err: unknown) => {
      context.log.warn({ err }, 'refused a payment result');
      throw forbidden('This result could not be verified.', 'bad_signature');
    });
  if (outcome) await applyOutcome(context, outcome);
}
