import type { Order } from '@nightlife/contract/schemas/order';
import { and, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { orders } from '../../db/schema/orders';
import { hostIdsOf } from '../listings/hosts';
import { defineBatch } from '../live/batch';
import { emitToEach, emitToUsers } from '../live/events';
import { stockChanged } from '../parties/party-events';
import { groupBy } from '../plumbing/group-by';
import { findOrders, type OrderRow } from './order-view';
import { findReservations, totalsOf } from './reservations';

const GUEST_LIST_INTERVAL_MS = 500;

type OrderRef = Pick<OrderRow, 'id' | 'partyId'>;

function isAmong(changed: { id: string }[]): SQL {
  return sql`${orders.id} = any(${sql.param(changed.map(({ id }) => id))}::uuid[])`;
}

export async function tellBuyers(context: Context, changed: { id: string }[]): Promise<void> {
  if (changed.length === 0) return;
  const found = await findOrders(context, isAmong(changed), changed.length);
  emitToEach(
    context,
    'order.changed',
    found.flatMap<[string, Order]>(({ buyerId, order }) => (buyerId ? [[buyerId, order]] : [])),
  );
}

export const guestListChanges = defineBatch<OrderRef[]>(
  'guest-list',
  GUEST_LIST_INTERVAL_MS,
  async (context, batch) => {
    for (const [partyId, changed] of groupBy(batch.flat(), (order) => order.partyId)) {
      const listed = and(isAmong(changed), isNotNull(orders.qrCode));
      const reservations = await findReservations(context, listed, changed.length);
      if (reservations.length === 0) continue;
      const change = { partyId, reservations, totals: await totalsOf(context, partyId) };
      emitToUsers(context, await hostIdsOf(context, partyId), 'reservations.changed', change);
    }
  },
);

export function tellHosts(context: Context, changed: OrderRef[]): void {
  const refs = changed.map(({ id, partyId }) => ({ id, partyId }));
  if (refs.length > 0) guestListChanges.add(context, refs);
}

/** For orders that took or gave back stock. */
export async function announceOrders(context: Context, changed: OrderRef[]): Promise<void> {
  await tellBuyers(context, changed);
  for (const partyId of new Set(changed.map((order) => order.partyId))) {
    stockChanged.send(context, partyId);
  }
}
