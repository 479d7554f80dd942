import type { Logger } from 'pino';
import { inTime, loadOperatorModule } from '../operator-module';
import { paymentOutcome, paymentSession, type PaymentProvider } from './payment-provider';

const METHODS = ['createSession', 'verifyResult', 'lookUp', 'refund'] as const;
const SETTING = 'PAYMENT_MODULE';

/** An operator's module has no types at run time, so what it returns is checked like any input. */
function guard(provider: PaymentProvider): PaymentProvider {
  const outcome = paymentOutcome.nullable();
  return {
    createSession: async (request) =>
      paymentSession.parse(await inTime(SETTING, provider.createSession(request))),
    verifyResult: async (request) =>
      outcome.parse(await inTime(SETTING, provider.verifyResult(request))),
    lookUp: async (session) => outcome.parse(await inTime(SETTING, provider.lookUp(session))),
    refund: async (request) => inTime(SETTING, provider.refund(request)),
  };
}

export async function loadPaymentProvider(path: string, log: Logger): Promise<PaymentProvider> {
  return guard(await loadOperatorModule<PaymentProvider>(SETTING, path, METHODS, log));
}
