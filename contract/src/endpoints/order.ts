import { z } from 'zod';
import { id, idParams, listOf, pageQuery } from '../schemas/common';
import {
  checkInInput,
  order,
  orderInput,
  reservation,
  reservationPage,
  reservationsQuery,
  undoCheckInQuery,
} from '../schemas/order';
import type { EndpointTable } from './endpoint';

export const orderEndpoints = {
  'POST /orders': {
    summary: 'Hold tickets or a table and start paying',
    access: 'member',
    body: orderInput,
    response: order,
  },
  'GET /orders': {
    summary: 'List own orders, newest first',
    access: 'member',
    query: pageQuery,
    response: listOf(order),
  },
  'GET /orders/:id': {
    summary: 'Get an own order',
    access: 'member',
    params: idParams,
    response: order,
  },
  'GET /parties/:id/reservations': {
    summary: 'List who bought what, as a host',
    access: 'member',
    params: idParams,
    query: reservationsQuery,
    response: reservationPage,
  },
  'POST /parties/:id/check-ins': {
    summary: 'Admit guests, as a host',
    access: 'member',
    params: idParams,
    body: checkInInput,
    response: reservation,
  },
  'DELETE /parties/:id/check-ins/:orderId': {
    summary: "Take back some of an order's admissions, as a host",
    access: 'member',
    params: idParams.extend({ orderId: id }),
    query: undoCheckInQuery,
    response: reservation,
  },
  'POST /parties/:id/refunds': {
    summary: "Cancel and refund one order, as the party's creator",
    access: 'member',
    params: idParams,
    body: z.object({ orderId: id }),
    response: reservation,
  },
  'POST /payments/webhook': {
    summary: "Take the payment provider's signed result",
    access: 'public',
  },
} as const satisfies EndpointTable;
