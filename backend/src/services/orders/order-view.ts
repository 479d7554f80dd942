import type { Order, Reservation } from '@nightlife/contract/schemas/order';
import { desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { orders } from '../../db/schema/orders';
import { parties } from '../../db/schema/parties';
import { venues } from '../../db/schema/venues';

export type OrderRow = typeof orders.$inferSelect;

/** What buyer and host both see of an order. */
export function toSale(row: OrderRow): Omit<Reservation, 'buyer'> {
  return {
    id: row.id,
    kind: row.kind,
    itemId: row.itemId,
    itemName: row.itemName,
    quantity: row.quantity,
    partySize: row.partySize,
    totalMinor: row.totalMinor,
    minSpendMinor: row.minSpendMinor,
    currency: row.currency,
    status: row.status,
    admits: row.admits,
    admitted: row.admitted,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Orders as their buyers see them, newest first. */
export async function findOrders(
  context: Context,
  where: SQL | undefined,
  limit: number,
): Promise<{ buyerId: string | null; order: Order }[]> {
  const rows = await context.db
    .select({
      row: orders,
      party: {
        title: parties.title,
        flyerKey: parties.flyerKey,
        startsAt: parties.startsAt,
        endsAt: parties.endsAt,
        isCancelled: sql<boolean>`${parties.status} = 'cancelled'`,
      },
      venue: { venueName: venues.name, timeZone: venues.timeZone },
    })
    .from(orders)
    .innerJoin(parties, eq(parties.id, orders.partyId))
    .innerJoin(venues, eq(venues.id, parties.venueId))
    .where(where)
    .orderBy(desc(orders.createdAt), desc(orders.id))
    .limit(limit);

  return rows.map(({ row, party, venue }) => ({
    buyerId: row.userId,
    order: {
      ...toSale(row),
      partyId: row.partyId,
      party: {
        ...party,
        ...venue,
        startsAt: party.startsAt.toISOString(),
        endsAt: party.endsAt.toISOString(),
      },
      ending: row.ending,
      qrCode: row.status === 'paid' ? row.qrCode : null,
      paymentUrl: row.status === 'pending' ? row.paymentUrl : null,
      holdExpiresAt: row.status === 'pending' ? row.holdExpiresAt.toISOString() : null,
    },
  }));
}
