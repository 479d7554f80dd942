import type { FastifyInstance } from 'fastify';
import { approveHost, listHostsAwaitingApproval } from '../services/moderation/host-approvals';
import { checkIn, undoCheckIn } from '../services/orders/check-in';
import { placeOrder } from '../services/orders/place-order';
import { getOrder, listOrders } from '../services/orders/read-orders';
import { refundOrder } from '../services/orders/refund-order';
import { refundsDueOnCancel, refundsDueOnDeletion } from '../services/orders/refunds-due';
import { listReservations } from '../services/orders/reservations';
import { receiveWebhook } from '../services/orders/settle-payment';
import { sendPage } from './html-page';
import { route } from './route';

export const orderRoutes = [
  route('POST /orders', ({ context, viewer, body }) => placeOrder(context, viewer, body)),
  route('GET /orders', ({ context, viewer, query }) => listOrders(context, viewer, query)),
  route('GET /orders/:id', ({ context, viewer, params }) => getOrder(context, viewer, params.id)),
  route('GET /parties/:id/reservations', ({ context, viewer, params, query }) =>
    listReservations(context, viewer, params.id, query),
  ),
  route('POST /parties/:id/check-ins', ({ context, viewer, params, body }) =>
    checkIn(context, viewer, params.id, body),
  ),
  route('DELETE /parties/:id/check-ins/:orderId', ({ context, viewer, params, query }) =>
    undoCheckIn(context, viewer, params, query),
  ),
  route('POST /parties/:id/refunds', ({ context, viewer, params, body }) =>
    refundOrder(context, viewer, params.id, body.orderId),
  ),
  route('GET /parties/:id/refunds-due', ({ context, viewer, params }) =>
    refundsDueOnCancel(context, viewer, params.id),
  ),
  route('GET /me/refunds-due', ({ context, viewer }) => refundsDueOnDeletion(context, viewer)),
  route(
    'POST /payments/webhook',
    ({ context, request: { headers, body } }) =>
      receiveWebhook(context, { headers, body: Buffer.isBuffer(body) ? body : Buffer.alloc(0) }),
    { rawRequest: true },
  ),
  route('GET /host-approvals', ({ context, query }) => listHostsAwaitingApproval(context, query)),
  route('PUT /host-approvals/:userId', ({ context, viewer, params }) =>
    approveHost(context, viewer, params.userId),
  ),
];

/** Where a payment page ends. It proves nothing, so it changes nothing and claims no result. */
export function serveReturnPage(api: FastifyInstance): void {
  api.get('/payments/return', (_request, reply) =>
    sendPage(
      reply,
      'Back to the app',
      '<h1>One moment</h1><p>The app shows the result as soon as it is confirmed.</p>',
    ),
  );
}
