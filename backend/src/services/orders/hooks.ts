import { eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { orders } from '../../db/schema/orders';
import type { HookHandlers } from '../plumbing/hooks';
import { refundPartyOrders } from './close-orders';
import { tellBuyers, tellHosts } from './order-events';

function ordersWhere(tx: Context, which: SQL): Promise<{ id: string; partyId: string }[]> {
  return tx.db.select({ id: orders.id, partyId: orders.partyId }).from(orders).where(which);
}

/** Every order shows its party's title, place and time, and whether it was cancelled. */
async function tellAllBuyers(tx: Context, { partyId }: { partyId: string }): Promise<void> {
  await tellBuyers(tx, await ordersWhere(tx, eq(orders.partyId, partyId)));
}

export const orderHooks: HookHandlers = {
  async 'party.cancelled'(tx, party) {
    await refundPartyOrders(tx, party.partyId);
    await tellAllBuyers(tx, party);
  },
  'party.edited': tellAllBuyers,
  async 'person.changed'(tx, { userId }) {
    tellHosts(tx, await ordersWhere(tx, eq(orders.userId, userId)));
  },
};
