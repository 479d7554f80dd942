import { PAYMENT_RESULTS, type PaymentResult } from '@nightlife/contract/enums';
import { formatMoney } from '@nightlife/contract/rules/money';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import { standInPayments } from '../../db/schema/orders';
import { unavailable } from '../../errors';
import { acceptRawBytes } from '../../middleware/body';
import { parseInput } from '../../middleware/input';
import { escapeHtml, sendPage } from '../../routes/html-page';
import { route } from '../../routes/route';
import { findSession, finishSession, type StandInSession } from './stand-in-provider';

const BUTTONS: Record<PaymentResult, string> = {
  paid: 'Approve',
  failed: 'Fail',
  cancelled: 'Cancel',
};
const pageParams = z.object({ sessionId: z.string().regex(/^[\w-]+$/) });
const answerParams = pageParams.extend({ result: z.enum(PAYMENT_RESULTS) });

/** Reports through the same route, and the same signature check, as a real provider. */
async function report(
  server: FastifyInstance,
  context: Context,
  orderId: string,
  result: PaymentResult,
): Promise<void> {
  const webhook = await finishSession(context, orderId, result);
  const reply = await server.inject({ method: 'POST', url: '/api/payments/webhook', ...webhook });
  if (reply.statusCode >= 300) throw unavailable(`The webhook answered ${reply.statusCode}.`);
}

function paymentForm({ sessionId, description, amountMinor, currency }: StandInSession): string {
  const buttons = PAYMENT_RESULTS.map(
    (result) => `<button formaction="${sessionId}/${result}">${BUTTONS[result]}</button>`,
  );
  return `<p>Test payment. No money moves.</p>
    <h1>${formatMoney(amountMinor, currency)}</h1>
    <p>${escapeHtml(description)}</p>
    <form method="post">${buttons.join('')}</form>`;
}

export const standInRoutes = [
  route('POST /dev/payments/:orderId', ({ context, request, params, body }) =>
    report(request.server, context, params.orderId, body.result),
  ),
];

/** The page needs no dev key: like a real provider's, its address is the secret. */
export function serveStandInPage(api: FastifyInstance, context: Context): void {
  const sessionOf = (sessionId: string): Promise<StandInSession> =>
    findSession(context, eq(standInPayments.sessionId, sessionId));
  acceptRawBytes(api);

  api.get('/dev/pay/:sessionId', async (request, reply) => {
    const session = await sessionOf(parseInput(pageParams, request.params).sessionId);
    return sendPage(reply, 'Test payment', paymentForm(session));
  });
  api.post('/dev/pay/:sessionId/:result', async (request, reply) => {
    const { sessionId, result } = parseInput(answerParams, request.params);
    const { orderId, returnUrl } = await sessionOf(sessionId);
    await report(api, context, orderId, result);
    return reply.redirect(returnUrl, 303);
  });
}
