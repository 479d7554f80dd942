import type { IncomingHttpHeaders } from 'node:http';
import type { Logger } from 'pino';
import { z } from 'zod';

/** `amountMinor` counts the currency's smallest ISO 4217 unit: cents for EUR, yen for JPY. */
export interface Money {
  amountMinor: number;
  currency: string;
}

export interface SessionRequest extends Money {
  orderId: string;
  description: string;
  /** When the hold ends. A later payment is still honoured or refunded. */
  expiresAt: Date;
  /** Where the payment page sends the buyer when it is done, whatever the result. */
  returnUrl: string;
  /** Where the provider posts its signed results. */
  webhookUrl: string;
}

export const paymentSession = z.object({
  sessionId: z.string().min(1),
  url: z.url({ protocol: /^https?$/ }),
});
export type PaymentSession = z.infer<typeof paymentSession>;

export const paymentOutcome = z.discriminatedUnion('result', [
  z.object({
    result: z.literal('paid'),
    orderId: z.string(),
    paymentId: z.string().min(1),
    amountMinor: z.int().nonnegative(),
    currency: z.string().toUpperCase(),
  }),
  z.object({ result: z.enum(['failed', 'cancelled']), orderId: z.string() }),
]);
export type PaymentOutcome = z.infer<typeof paymentOutcome>;

export interface WebhookRequest {
  headers: IncomingHttpHeaders;
  /** The bytes as they were sent, since that is what a signature covers. */
  body: Buffer;
}

export interface RefundRequest extends Money {
  /** The same on every try. */
  refundId: string;
  paymentId: string;
}

export interface PaymentProvider {
  /** Gives the same session when asked again for the same order. */
  createSession(request: SessionRequest): Promise<PaymentSession>;
  /** Rejects unless the provider signed the request. Null for an event that settles nothing. */
  verifyResult(request: WebhookRequest): Promise<PaymentOutcome | null>;
  /** Null while the buyer has not finished. */
  lookUp(session: { orderId: string; sessionId: string }): Promise<PaymentOutcome | null>;
  /** Called until it gives `confirmed`, so it must move the money once for each `refundId`. */
  refund(request: RefundRequest): Promise<'confirmed' | 'pending'>;
}

/** The default export of an operator's module. */
export type CreatePaymentProvider = (tools: {
  log: Logger;
}) => PaymentProvider | Promise<PaymentProvider>;
