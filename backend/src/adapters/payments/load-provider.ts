import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Logger } from 'pino';
import { OperatorError } from '../../errors';
import {
  paymentOutcome,
  paymentSession,
  type CreatePaymentProvider,
  type PaymentProvider,
} from './payment-provider';

const METHODS = ['createSession', 'verifyResult', 'lookUp', 'refund'] as const;
const CALL_TIMEOUT_MS = 10_000;

function inTime<Result>(call: Promise<Result>): Promise<Result> {
  let timer: NodeJS.Timeout;
  const deadline = new Promise<never>((_, reject) => {
    timer = setTimeout(reject, CALL_TIMEOUT_MS, new Error('The payment provider did not answer.'));
  });
  return Promise.race([call, deadline]).finally(() => clearTimeout(timer));
}

/** An operator's module has no types at run time, so what it returns is checked like any input. */
function guard(provider: PaymentProvider): PaymentProvider {
  const outcome = paymentOutcome.nullable();
  return {
    createSession: async (request) =>
      paymentSession.parse(await inTime(provider.createSession(request))),
    verifyResult: async (request) => outcome.parse(await inTime(provider.verifyResult(request))),
    lookUp: async (session) => outcome.parse(await inTime(provider.lookUp(session))),
    refund: async (request) => inTime(provider.refund(request)),
  };
}

export async function loadPaymentProvider(path: string, log: Logger): Promise<PaymentProvider> {
  try {
    const loaded: { default?: CreatePaymentProvider } = await import(
      pathToFileURL(resolve(path)).href
    );
    if (typeof loaded.default !== 'function') throw new Error('its default export is no function');
    const provider = await loaded.default({ log });
    const missing = METHODS.filter((method) => typeof provider?.[method] !== 'function');
    if (missing.length > 0) throw new Error(`its provider lacks ${missing.join(', ')}`);
    return guard(provider);
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    throw new OperatorError(`PAYMENT_MODULE ${path} cannot be used: ${cause}`);
  }
}
