import type { PaymentResult } from '@nightlife/contract/enums';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import {
  paymentOutcome,
  type PaymentOutcome,
  type PaymentProvider,
  type WebhookRequest,
} from '../../adapters/payments/payment-provider';
import type { Context } from '../../context';
import { standInPayments as books } from '../../db/schema/orders';
import { notFound } from '../../errors';
import { isSameSecret, keyedHash, randomToken } from '../../services/plumbing/ids';

const SIGNATURE_HEADER = 'x-stand-in-signature';

export type StandInSession = typeof books.$inferSelect;

function sign(context: Context, body: Buffer): string {
  return keyedHash(context, 'stand-in-payments', body.toString());
}

function outcomeOf(session: StandInSession, result: PaymentResult): PaymentOutcome {
  const { orderId, sessionId, amountMinor, currency } = session;
  return result === 'paid'
    ? { result, orderId, paymentId: sessionId, amountMinor, currency }
    : { result, orderId };
}

export async function findSession(context: Context, where: SQL): Promise<StandInSession> {
  const [session] = await context.db.select().from(books).where(where);
  if (!session) throw notFound('There is no such payment.');
  return session;
}

export function signOutcome(context: Context, outcome: PaymentOutcome): WebhookRequest {
  const body = Buffer.from(JSON.stringify(outcome));
  return {
    body,
    headers: { 'content-type': 'application/json', [SIGNATURE_HEADER]: sign(context, body) },
  };
}

/** Enters the buyer's answer in the books, and gives the webhook that reports it. */
export async function finishSession(
  context: Context,
  orderId: string,
  result: PaymentResult,
): Promise<WebhookRequest> {
  const ofOrder = eq(books.orderId, orderId);
  const session = await findSession(context, ofOrder);
  // Money that was taken stays taken, whatever is reported afterwards.
  await context.db
    .update(books)
    .set({ result })
    .where(and(ofOrder, sql`${books.result} is distinct from 'paid'`));
  return signOutcome(context, outcomeOf(session, result));
}

/** A provider that moves no money. Its books are in the database, which every server shares. */
export function createStandInProvider(context: Context): PaymentProvider {
  return {
    async createSession({ orderId, description, amountMinor, currency, returnUrl }) {
      await context.db
        .insert(books)
        .values({
          orderId,
          sessionId: randomToken(),
          description,
          amountMinor,
          currency,
          returnUrl,
        })
        .onConflictDoNothing();
      const { sessionId } = await findSession(context, eq(books.orderId, orderId));
      return { sessionId, url: `${context.publicUrl()}/api/dev/pay/${sessionId}` };
    },

    async verifyResult({ headers, body }) {
      const isSigned = isSameSecret(String(headers[SIGNATURE_HEADER]), sign(context, body));
      if (!isSigned) throw new Error('The signature does not match.');
      return paymentOutcome.parse(JSON.parse(body.toString()));
    },

    async lookUp({ sessionId }) {
      const session = await findSession(context, eq(books.sessionId, sessionId));
      return session.result && outcomeOf(session, session.result);
    },

    async refund({ refundId, paymentId }) {
      const captured = and(eq(books.sessionId, paymentId), eq(books.result, 'paid'));
      await context.db
        .update(books)
        .set({ refundId })
        .where(and(captured, isNull(books.refundId)));
      const session = await findSession(context, eq(books.sessionId, paymentId));
      if (session.refundId !== refundId) throw new Error('There is nothing left to refund.');
      return 'confirmed';
    },
  };
}
