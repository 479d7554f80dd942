import { eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { offers, orders } from '../../db/schema/orders';
import { parties } from '../../db/schema/parties';
import { users } from '../../db/schema/users';

/** What decides whether a party sells. The seller is its creator: join `users` on `createdBy`. */
export const salesColumns = {
  partyId: parties.id,
  title: parties.title,
  status: parties.status,
  endsAt: parties.endsAt,
  currency: parties.currency,
  sellerId: parties.createdBy,
  sellerBannedAt: users.bannedAt,
  sellerApprovedAt: users.approvedToSellAt,
};

export type Sales = SelectResultFields<typeof salesColumns>;

export type Offer = typeof offers.$inferSelect;
export type StockedOffer = Offer & { held: number };

const isParty = eq(parties.id, sql.placeholder('partyId'));
const lockParty = prepared((db) =>
  db.select({ id: parties.id }).from(parties).where(isParty).for('no key update'),
);
const selectSales = prepared((db) =>
  db
    .select(salesColumns)
    .from(parties)
    .leftJoin(users, eq(users.id, parties.createdBy))
    .where(isParty),
);

/** Every change to a party's stock or orders takes this lock first, so they happen one at a time. */
export async function lockSales(context: Context, partyId: string): Promise<Sales | undefined> {
  await lockParty(context.db).execute({ partyId });
  // Read apart from the lock: a join that had to wait would keep its stale seller.
  const [sales] = await selectSales(context.db).execute({ partyId });
  return sales;
}

export function isSelling(context: Context, sales: Sales): boolean {
  const hasSeller = sales.sellerId !== null && sales.sellerBannedAt === null;
  return hasSeller && sales.status === 'published' && context.clock.now() < sales.endsAt;
}

export function awaitsApproval(context: Context, sales: Sales, offer: Offer): boolean {
  return offer.priceMinor > 0 && sales.sellerApprovedAt === null && !context.config.isDev;
}

/** How many of an offer are in unexpired holds. */
export function heldCount(now: Date | Placeholder): SQL<number> {
  const holds = sql`select coalesce(sum(${orders.quantity}), 0) from ${orders}
    where ${orders.itemId} = ${offers.id} and ${orders.status} = 'pending'
      and ${orders.holdExpiresAt} > ${now}`;
  return sql`(${holds})`.mapWith(Number);
}

export async function findOffers(
  context: Context,
  where: SQL | undefined,
): Promise<StockedOffer[]> {
  const rows = await context.db
    .select({ offer: offers, held: heldCount(context.clock.now()) })
    .from(offers)
    .where(where);
  return rows.map(({ offer, held }) => ({ ...offer, held }));
}

export function availableOf({ quantity, sold, held }: StockedOffer): number {
  return Math.max(0, quantity - sold - held);
}
