import type { List } from '@nightlife/contract/schemas/common';
import type { Order } from '@nightlife/contract/schemas/order';
import { and, eq, sum, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { orders } from '../../db/schema/orders';
import { notFound } from '../../errors';
import { pastCursor, toPage } from '../plumbing/cursor';
import type { Viewer } from '../auth/viewer';
import { findOrders } from './order-view';

export const ORDERS_PAGE_SIZE = 50;

export function olderThan(cursor: string | undefined): SQL | undefined {
  return pastCursor(cursor, [orders.createdAt, orders.id]);
}

export async function getOrder(context: Context, viewer: Viewer, orderId: string): Promise<Order> {
  const own = and(eq(orders.id, orderId), eq(orders.userId, viewer.id));
  const [found] = await findOrders(context, own, 1);
  if (!found) throw notFound('That order was not found.');
  return found.order;
}

export async function listOrders(
  context: Context,
  viewer: Viewer,
  { cursor }: { cursor?: string },
): Promise<List<Order>> {
  const own = and(eq(orders.userId, viewer.id), olderThan(cursor));
  const found = await findOrders(context, own, ORDERS_PAGE_SIZE + 1);
  return toPage(
    found.map(({ order }) => order),
    ORDERS_PAGE_SIZE,
    ({ createdAt, id }) => [createdAt, id],
  );
}

/** How many of one offer a person has paid for. */
export async function countBought(
  context: Context,
  userId: string,
  itemId: string,
): Promise<number> {
  const [bought] = await context.db
    .select({ total: sum(orders.quantity) })
    .from(orders)
    .where(and(eq(orders.userId, userId), eq(orders.itemId, itemId), eq(orders.status, 'paid')));
  return Number(bought?.total ?? 0);
}
