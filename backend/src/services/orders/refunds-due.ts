import type { RefundsDue } from '@nightlife/contract/schemas/party';
import { and, count, eq, gt, sql, sum, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { orders } from '../../db/schema/orders';
import { parties } from '../../db/schema/parties';
import type { Viewer } from '../auth/viewer';
import { requireHost } from '../listings/hosts';
import { heirId } from '../parties/hosting';

async function paidFor(context: Context, which: SQL | undefined): Promise<RefundsDue> {
  const isAhead = gt(parties.endsAt, context.clock.now());
  const amounts = await context.db
    .select({
      currency: orders.currency,
      totalMinor: sum(orders.totalMinor).mapWith(Number),
      orderCount: count(),
    })
    .from(orders)
    .innerJoin(parties, eq(parties.id, orders.partyId))
    .where(and(which, isAhead, eq(orders.status, 'paid'), gt(orders.totalMinor, 0)))
    .groupBy(orders.currency)
    .orderBy(orders.currency);
  return { amounts };
}

export async function refundsDueOnCancel(
  context: Context,
  viewer: Viewer,
  partyId: string,
): Promise<RefundsDue> {
  if (!viewer.isModerator) await requireHost(context, viewer, partyId);
  return paidFor(context, eq(parties.id, partyId));
}

/** Deleting an account cancels those of its parties that no co-host takes over. */
export function refundsDueOnDeletion(context: Context, viewer: Viewer): Promise<RefundsDue> {
  return paidFor(context, and(eq(parties.createdBy, viewer.id), sql`${heirId} is null`));
}
