import type { Reservation, ReservationPage } from '@nightlife/contract/schemas/order';
import { and, desc, eq, isNotNull, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context';
import { orders } from '../../db/schema/orders';
import { users } from '../../db/schema/users';
import { notFound } from '../../errors';
import { toPage } from '../plumbing/cursor';
import { personColumns } from '../people/person-columns';
import type { Viewer } from '../auth/viewer';
import { requireHost } from '../listings/hosts';
import { toSale } from './order-view';
import { olderThan, ORDERS_PAGE_SIZE } from './read-orders';

/** Blocks and bans hide nobody here: the door needs every name. */
export async function findReservations(
  context: Context,
  where: SQL | undefined,
  limit: number,
): Promise<Reservation[]> {
  const rows = await context.db
    .select({ row: orders, buyer: personColumns })
    .from(orders)
    .leftJoin(users, eq(users.id, orders.userId))
    .where(where)
    .orderBy(desc(orders.createdAt), desc(orders.id))
    .limit(limit);
  return rows.map(({ row, buyer }) => ({ ...toSale(row), buyer }));
}

/** An order on this party's guest list, which holds every order that was ever valid. */
export function listedOrder(partyId: string, orderId: string): SQL | undefined {
  return and(eq(orders.id, orderId), eq(orders.partyId, partyId), isNotNull(orders.qrCode));
}

export async function requireReservation(
  context: Context,
  where: SQL | undefined,
): Promise<Reservation> {
  const [reservation] = await findReservations(context, where, 1);
  if (!reservation) throw notFound('That order is not on this guest list.');
  return reservation;
}

function matching(search: string | undefined): SQL | undefined {
  if (!search) return undefined;
  const contains = (column: SQLWrapper): SQL => sql`strpos(lower(${column}), lower(${search})) > 0`;
  return or(
    contains(users.displayName),
    contains(sql`'@' || ${users.username}`),
    contains(orders.itemName),
  );
}

async function totalsOf(context: Context, partyId: string): Promise<ReservationPage['totals']> {
  const total = (value: SQLWrapper, only: SQL = sql`true`): SQL<number> =>
    sql`coalesce(sum(${value}) filter (where ${only}), 0)`.mapWith(Number);
  const [totals] = await context.db
    .select({
      tickets: total(orders.quantity, eq(orders.kind, 'ticket')),
      tables: total(orders.quantity, eq(orders.kind, 'table')),
      guests: total(orders.admits),
      admitted: total(orders.admitted),
      revenueMinor: total(orders.totalMinor),
    })
    .from(orders)
    .where(and(eq(orders.partyId, partyId), eq(orders.status, 'paid')));
  return totals!;
}

/** Lists every order that was ever valid. The totals count those that still are, whatever the search. */
export async function listReservations(
  context: Context,
  viewer: Viewer,
  partyId: string,
  { q, cursor }: { q?: string; cursor?: string },
): Promise<ReservationPage> {
  await requireHost(context, viewer, partyId);
  const listed = and(
    eq(orders.partyId, partyId),
    isNotNull(orders.qrCode),
    matching(q),
    olderThan(cursor),
  );
  const found = await findReservations(context, listed, ORDERS_PAGE_SIZE + 1);
  return {
    ...toPage(found, ORDERS_PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]),
    totals: await totalsOf(context, partyId),
  };
}
