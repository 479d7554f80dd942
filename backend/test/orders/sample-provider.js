// The shape of an operator's payment module. A Map stands where the calls to a provider would be.
import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

const sessions = new Map();
const webhookSecret = randomBytes(32);
const sign = (body) => createHmac('sha256', webhookSecret).update(body).digest();

export default function createProvider() {
  return {
    async createSession({ orderId, amountMinor, currency }) {
      const sessionId = `session-${orderId}`;
      if (!sessions.has(sessionId))
        sessions.set(sessionId, { amountMinor, currency, outcome: null });
      return { sessionId, url: `https://pay.example/${sessionId}` };
    },

    async verifyResult({ headers, body }) {
      const signature = Buffer.from(headers['x-signature'] ?? '', 'hex');
      if (!timingSafeEqual(signature, sign(body))) throw new Error('The signature does not match.');
      return JSON.parse(body.toString());
    },

    async lookUp({ sessionId }) {
      return sessions.get(sessionId).outcome;
    },

    async refund({ refundId, paymentId }) {
      sessions.get(paymentId).refundId ??= refundId;
      return 'confirmed';
    },
  };
}

/** For the test suite alone: pays or fails a session, and returns the webhook that follows. */
export async function playBuyer({ orderId, sessionId }, result) {
  const session = sessions.get(sessionId);
  const { amountMinor, currency } = session;
  session.outcome =
    result === 'paid'
      ? { result, orderId, paymentId: sessionId, amountMinor, currency }
      : { result, orderId };
  const body = Buffer.from(JSON.stringify(session.outcome));
  return { body, headers: { 'x-signature': sign(body).toString('hex') } };
}
