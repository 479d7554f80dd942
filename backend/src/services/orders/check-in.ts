import type { CheckInInput, Reservation } from '@nightlife/contract/schemas/order';
import { and, arrayContains, eq, gt, isNotNull, not, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { orders } from '../../db/schema/orders';
import { conflict, notFound, type ApiError } from '../../errors';
import { transact } from '../plumbing/transact';
import type { Viewer } from '../auth/viewer';
import { requireHost } from '../listings/hosts';
import { tellBuyers, tellHosts } from './order-events';
import { findReservations, listedOrder, requireReservation } from './reservations';

function refusalOf({ status, admits, admitted, buyer, itemName }: Reservation): ApiError {
  const guest = buyer ? `${buyer.displayName}, ${itemName}` : itemName;
  if (status !== 'paid') return conflict(`${guest}: this order was cancelled.`, 'ticket_void');
  const inside = `${guest}: ${admitted} of ${admits} already in.`;
  return conflict(inside, admitted === admits ? 'already_used' : 'too_many_guests');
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
  const isCounted = clientId ? arrayContains(orders.checkInIds, [clientId]) : sql`false`;

  return transact(context, async (tx) => {
    // One conditional update, so that two doors cannot both take the last place.
    const [admitted] = await tx.db
      .update(orders)
      .set({
        admitted: sql`${orders.admitted} + ${count}`,
        checkInIds: clientId ? sql`array_append(${orders.checkInIds}, ${clientId})` : undefined,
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

    await tellBuyers(tx, [admitted.id]);
    await tellHosts(tx, partyId);
    return reservation;
  });
}

/** Takes back mistaken admissions. It names how many stay inside, so a repeat changes nothing. */
export async function undoCheckIn(
  context: Context,
  viewer: Viewer,
  { id: partyId, orderId }: { id: string; orderId: string },
  keep: number,
): Promise<Reservation> {
  await requireHost(context, viewer, partyId);
  const listed = listedOrder(partyId, orderId);

  return transact(context, async (tx) => {
    await tx.db
      .update(orders)
      .set({ admitted: keep, checkInIds: [] })
      .where(and(listed, gt(orders.admitted, keep)));
    const reservation = await requireReservation(tx, listed);
    await tellBuyers(tx, [orderId]);
    await tellHosts(tx, partyId);
    return reservation;
  });
}
