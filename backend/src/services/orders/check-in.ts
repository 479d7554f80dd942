import { isolate } from '@nightlife/contract/rules/text';
import type {
  CheckInInput,
  Reservation,
  UndoCheckInQuery,
} from '@nightlife/contract/schemas/order';
import { and, arrayContains, eq, gt, isNotNull, not, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { orders } from '../../db/schema/orders';
import { conflict, notFound, type ApiError } from '../../errors';
import { transact } from '../plumbing/transact';
import type { Viewer } from '../auth/viewer';
import { requireHost } from '../listings/hosts';
import { tellBuyers, tellHosts } from './order-events';
import { findReservations, listedOrder, requireReservation } from './reservations';

function refusalOf({ status, admits, admitted, buyer, itemName }: Reservation): ApiError {
  const guest = [...(buyer ? [buyer.displayName] : []), itemName].map(isolate).join(', ');
  if (status !== 'paid') return conflict(`${guest}: this order was cancelled.`, 'ticket_void');
  const inside = `${guest}: ${admitted} of ${admits} already in.`;
  return conflict(inside, admitted === admits ? 'already_used' : 'too_many_guests');
}

/** Whether an order has already had this admission or undo, and the value that records it. */
function once(clientId: string | undefined): { isCounted: SQL; checkInIds?: SQL } {
  if (!clientId) return { isCounted: sql`false` };
  return {
    isCounted: arrayContains(orders.checkInIds, [clientId]),
    checkInIds: sql`array_append(${orders.checkInIds}, ${clientId})`,
  };
}

export async function checkIn(
  context: Context,
  viewer: Viewer,
  partyId: string,
  { clientId, qrCode, orderId, count }: CheckInInput,
): Promise<Reservation> {
  await requireHost(context, viewer, partyId);
  const presented = and(
    eq(orders.partyId, partyId),
    isNotNull(orders.qrCode),
    orderId ? eq(orders.id, orderId) : eq(orders.qrCode, qrCode ?? ''),
  );
  const { isCounted, checkInIds } = once(clientId);

  return transact(context, async (tx) => {
    // One conditional update, so that two doors cannot both take the last place.
    const [admitted] = await tx.db
      .update(orders)
      .set({
        admitted: sql`${orders.admitted} + ${count}`,
        checkInIds,
      })
      .where(
        and(
          presented,
          eq(orders.status, 'paid'),
          sql`${orders.admits} - ${orders.admitted} >= ${count}`,
          not(isCounted),
        ),
      )
      .returning({ id: orders.id });
    const [reservation] = await findReservations(tx, presented, 1);
    if (!reservation) throw notFound('This is not a ticket for this party.', 'unknown_ticket');
    if (!admitted) {
      const isRepeat =
        reservation.status === 'paid' && (await tx.db.$count(orders, and(presented, isCounted)));
      if (isRepeat) return reservation;
      throw refusalOf(reservation);
    }

    await tellBuyers(tx, [admitted]);
    tellHosts(tx, [{ ...admitted, partyId }]);
    return reservation;
  });
}

/** Takes back mistaken admissions. A `count` leaves those of other doors alone. */
export async function undoCheckIn(
  context: Context,
  viewer: Viewer,
  { id: partyId, orderId }: { id: string; orderId: string },
  { count, clientId, keep }: UndoCheckInQuery,
): Promise<Reservation> {
  await requireHost(context, viewer, partyId);
  const listed = listedOrder(partyId, orderId);
  const { isCounted, checkInIds } = once(clientId);
  const undone = count
    ? { admitted: sql`greatest(${orders.admitted} - ${count}, 0)`, checkInIds }
    : { admitted: keep, checkInIds: [] };
  const applies = count ? not(isCounted) : gt(orders.admitted, keep);

  return transact(context, async (tx) => {
    await tx.db.update(orders).set(undone).where(and(listed, applies));
    const reservation = await requireReservation(tx, listed);
    await tellBuyers(tx, [reservation]);
    tellHosts(tx, [{ id: orderId, partyId }]);
    return reservation;
  });
}
