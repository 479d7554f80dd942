import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { orders } from '../../db/schema/orders';

/** Those who hold a ticket or a table, whether or not they said Going. */
export async function buyerIdsOf(context: Context, partyId: string): Promise<string[]> {
  const buyers = await context.db
    .selectDistinct({ userId: orders.userId })
    .from(orders)
    .where(and(eq(orders.partyId, partyId), eq(orders.status, 'paid')));
  return buyers.flatMap(({ userId }) => userId ?? []);
}
