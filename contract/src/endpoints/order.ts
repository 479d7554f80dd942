import { idParams, listOf, pageQuery, searchQuery } from '../schemas/common';
import { checkInInput, order, orderInput, reservation, reservationPage } from '../schemas/order';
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
    query: searchQuery,
    response: reservationPage,
  },
  'POST /parties/:id/check-ins': {
    summary: 'Admit guests, as a host',
    access: 'member',
    params: idParams,
    body: checkInInput,
    response: reservation,
  },
  'POST /payments/webhook': {
    summary: "Take the payment provider's signed result",
    access: 'public',
  },
} as const satisfies EndpointTable;
