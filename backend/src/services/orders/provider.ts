import type { PaymentProvider } from '../../adapters/payments/payment-provider';
import type { Context } from '../../context';
import { conflict } from '../../errors';

export function requireProvider(context: Context): PaymentProvider {
  if (context.payments) return context.payments;
  throw conflict('Payments are not set up on this server yet.', 'payments_not_set_up');
}
