import { referenceIn } from '@nightlife/contract/rules/order';
import { searchTerms } from '@nightlife/contract/rules/search';
import type {
  Reservation,
  ReservationPage,
  ReservationsQuery,
} from '@nightlife/contract/schemas/order';
import { and, desc, eq, isNotNull, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context';
import { orders } from '../../db/schema/orders';
import { users } from '../../db/schema/users';
import { matchesSearch } from '../../db/schema/word-search';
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

/** As the door searches the list that it holds: by name, username, offer or reference. */
async function matching(
  context: Context,
  partyId: string,
  search: string,
): Promise<SQL | undefined> {
  const sold = await context.db
    .selectDistinct({ name: orders.itemName })
    .from(orders)
    .where(eq(orders.partyId, partyId));
  const itemTerms = Object.fromEntries(sold.map(({ name }) => [name, searchTerms(name) || null]));
  const terms = sql`concat_ws(' ', nullif(${users.searchTerms}, ''),
    ${JSON.stringify(itemTerms)}::jsonb ->> ${orders.itemName})`;
  const reference = referenceIn(search);
  return or(
    matchesSearch(terms, search),
    reference ? sql`starts_with(replace(${orders.id}::text, '-', ''), ${reference})` : undefined,
  );
}

export async function totalsOf(
  context: Context,
  partyId: string,
): Promise<ReservationPage['totals']> {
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
  { q, cursor, limit = ORDERS_PAGE_SIZE }: ReservationsQuery,
): Promise<ReservationPage> {
  await requireHost(context, viewer, partyId);
  const listed = and(
    eq(orders.partyId, partyId),
    isNotNull(orders.qrCode),
    q ? await matching(context, partyId, q) : undefined,
    olderThan(cursor),
  );
  const found = await findReservations(context, listed, limit + 1);
  return {
    ...toPage(found, limit, ({ createdAt, id }) => [createdAt, id]),
    totals: await totalsOf(context, partyId),
  };
}
