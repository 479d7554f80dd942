import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { ORDER_HOLD_MS } from '@nightlife/contract/limits';
import { beforeAll, describe, expect, it } from 'vitest';
import { loadPaymentProvider } from '../../src/adapters/payments/load-provider';
import type {
  PaymentProvider,
  PaymentSession,
  WebhookRequest,
} from '../../src/adapters/payments/payment-provider';
import { finishSession } from '../../src/dev/payments/stand-in-provider';
import { useServer } from '../support/server';

/** Plays the buyer at the provider, and returns the webhook that the provider then sends. */
type PlayBuyer = (
  session: PaymentSession & { orderId: string },
  result: 'paid' | 'failed',
) => Promise<WebhookRequest>;

interface Subject {
  provider: PaymentProvider;
  playBuyer: PlayBuyer;
}

const REFUND_TIMEOUT_MS = 30_000;
const OPERATORS_MODULE = process.env.PAYMENT_MODULE;
const SAMPLE_MODULE = resolve(import.meta.dirname, 'sample-provider.js');
const server = useServer();

async function fromModule(path: string): Promise<Subject> {
  const provider = await loadPaymentProvider(path, server.context.log);
  const { playBuyer } = await import(pathToFileURL(resolve(path)).href);
  if (!playBuyer) throw new Error(`${path} must export playBuyer: see docs/payments.md.`);
  return { provider, playBuyer };
}

async function standIn(): Promise<Subject> {
  return {
    provider: server.context.payments!,
    playBuyer: ({ orderId }, result) => finishSession(server.context, orderId, result),
  };
}

const subjects: Record<string, () => Promise<Subject>> = OPERATORS_MODULE
  ? { [OPERATORS_MODULE]: () => fromModule(OPERATORS_MODULE) }
  : { 'the stand-in': standIn, 'a loaded module': () => fromModule(SAMPLE_MODULE) };

describe.each(Object.entries(subjects))('%s', (_name, open) => {
  const money = { amountMinor: 1999, currency: process.env.DEFAULT_CURRENCY ?? 'USD' };
  let provider: PaymentProvider;
  let playBuyer: PlayBuyer;
  beforeAll(async () => void ({ provider, playBuyer } = await open()));

  const expiresAt = new Date(Date.now() + ORDER_HOLD_MS);
  async function startPaying(orderId: string = randomUUID()) {
    const session = await provider.createSession({
      ...money,
      orderId,
      expiresAt,
      description: 'Night Shift: 1 × Entry 🎟',
      returnUrl: `${server.url}/api/payments/return`,
      webhookUrl: `${server.url}/api/payments/webhook`,
    });
    return { ...session, orderId };
  }

  it('gives each order one session of its own', async () => {
    const session = await startPaying();
    expect(await startPaying(session.orderId)).toEqual(session);
    expect((await startPaying()).sessionId).not.toBe(session.sessionId);
  });

  it('has no result before the buyer answers', async () => {
    expect(await provider.lookUp(await startPaying())).toBeNull();
  });

  it('reports a payment alike by webhook, by its repeat and by look-up', async () => {
    const session = await startPaying();
    const webhook = await playBuyer(session, 'paid');
    const outcome = await provider.verifyResult(webhook);
    expect(outcome).toEqual({
      ...money,
      result: 'paid',
      orderId: session.orderId,
      paymentId: expect.any(String),
    });
    expect(await provider.verifyResult(webhook)).toEqual(outcome);
    expect(await provider.lookUp(session)).toEqual(outcome);
  });

  it('reports a failure, and never as paid', async () => {
    const session = await startPaying();
    const outcome = await provider.verifyResult(await playBuyer(session, 'failed'));
    expect(outcome).toEqual({ result: 'failed', orderId: session.orderId });
    expect((await provider.lookUp(session))?.result).not.toBe('paid');
  });

  it('rejects a result that is unsigned or carries another’s signature', async () => {
    const paid = await playBuyer(await startPaying(), 'paid');
    const failed = await playBuyer(await startPaying(), 'failed');
    await expect(provider.verifyResult({ body: paid.body, headers: {} })).rejects.toThrow();
    await expect(
      provider.verifyResult({ body: paid.body, headers: failed.headers }),
    ).rejects.toThrow();
  });

  it('confirms a refund, and confirms it again when asked again', async () => {
    const outcome = await provider.verifyResult(await playBuyer(await startPaying(), 'paid'));
    if (outcome?.result !== 'paid') throw new Error('The payment did not go through.');
    const request = { ...money, refundId: randomUUID(), paymentId: outcome.paymentId };
    await expect
      .poll(() => provider.refund(request), { timeout: REFUND_TIMEOUT_MS, interval: 1000 })
      .toBe('confirmed');
    expect(await provider.refund(request)).toBe('confirmed');
  });
});

it.each([
  ['is missing', './no-such-module.js', /PAYMENT_MODULE .* cannot be used/],
  ['exports no function', resolve(import.meta.dirname, 'box-office.ts'), /default export/],
])('names the setting when the module %s', async (_case, path, message) => {
  await expect(loadPaymentProvider(path, server.context.log)).rejects.toThrow(message);
});
