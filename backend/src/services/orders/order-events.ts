import { MAX_TICKETS_PER_ORDER } from '@nightlife/contract/limits';
import { inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { offers, orders } from '../../db/schema/orders';
import { emitToPartyWatchers } from '../live/watchers';
import { emitToUsers } from '../live/events';
import { availableOf, findOffers } from '../offers/sales';
import { hostIdsOf } from '../listings/hosts';
import { findOrders, type OrderRow } from './order-view';

/** Above this, one order cannot change what anyone else may buy. */
const LOW_STOCK = 2 * MAX_TICKETS_PER_ORDER;

export async function tellBuyers(context: Context, orderIds: string[]): Promise<void> {
  if (orderIds.length === 0) return;
  const changed = sql`${orders.id} = any(${sql.param(orderIds)}::uuid[])`;
  for (const { buyerId, order } of await findOrders(context, changed, orderIds.length)) {
    if (buyerId) emitToUsers(context, [buyerId], 'order.changed', order);
  }
}

export async function tellHosts(context: Context, partyId: string): Promise<void> {
  emitToUsers(context, await hostIdsOf(context, partyId), 'reservations.changed', { partyId });
}

/** For orders that took or gave back stock. Onlookers hear only of scarce offers. */
export async function announceOrders(context: Context, changed: OrderRow[]): Promise<void> {
  if (changed.length === 0) return;
  await tellBuyers(
    context,
    changed.map(({ id }) => id),
  );
  const itemIds = changed.map(({ itemId }) => itemId);
  const stock = await findOffers(context, inArray(offers.id, itemIds));
  const scarce = stock.filter((offer) => availableOf(offer) < LOW_STOCK);
  for (const partyId of new Set(scarce.map((offer) => offer.partyId))) {
    emitToPartyWatchers(context, partyId, 'party.changed', { partyId });
  }
}
