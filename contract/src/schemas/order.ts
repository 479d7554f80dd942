import { z } from 'zod';
import { ORDER_KINDS, ORDER_STATUSES } from '../enums';
import { MAX_TICKETS_PER_ORDER } from '../limits';
import { MAX_GUESTS_PER_PAGE, ORDER_ENDINGS } from '../rules/order';
import { count, id, listOf, mediaKey, numberInput, searchQuery, timestamp } from './common';
import { person } from './person';

const QUANTITY_MESSAGE = `Choose 1 to ${MAX_TICKETS_PER_ORDER}.`;

export const orderInput = z.object({
  clientId: id,
  partyId: id,
  kind: z.enum(ORDER_KINDS),
  itemId: id,
  quantity: z.int().min(1, QUANTITY_MESSAGE).max(MAX_TICKETS_PER_ORDER, QUANTITY_MESSAGE),
  partySize: z.int32().min(1).nullish(),
  /** The total that the buyer was shown. Another total refuses the order. */
  expectedTotalMinor: count.optional(),
});
export type OrderInput = z.infer<typeof orderInput>;

const sale = z.object({
  id,
  kind: z.enum(ORDER_KINDS),
  itemId: id,
  itemName: z.string(),
  quantity: count,
  partySize: count.nullable(),
  totalMinor: count,
  minSpendMinor: count.nullable(),
  currency: z.string(),
  status: z.enum(ORDER_STATUSES),
  /** How many people the order lets in, and how many of them are inside. */
  admits: count,
  admitted: count,
  createdAt: timestamp,
});

export const order = sale.extend({
  partyId: id,
  party: z.object({
    title: z.string(),
    flyerKey: mediaKey.nullable(),
    venueName: z.string(),
    timeZone: z.string(),
    startsAt: timestamp,
    endsAt: timestamp,
    isCancelled: z.boolean(),
  }),
  /** Why a cancelled or refunded order is so. Null where its buyer gave up paying. */
  ending: z.enum(ORDER_ENDINGS).nullable(),
  qrCode: z.string().nullable(),
  paymentUrl: z.string().nullable(),
  holdExpiresAt: timestamp.nullable(),
});
export type Order = z.infer<typeof order>;

export const reservation = sale.extend({ buyer: person.nullable() });
export type Reservation = z.infer<typeof reservation>;

export const reservationPage = listOf(reservation).extend({
  totals: z.object({
    tickets: count,
    tables: count,
    guests: count,
    admitted: count,
    revenueMinor: count,
  }),
});
export type ReservationPage = z.infer<typeof reservationPage>;

export const reservationsQuery = searchQuery.extend({
  limit: numberInput.pipe(z.int().min(1).max(MAX_GUESTS_PER_PAGE)).optional(),
});
export type ReservationsQuery = z.infer<typeof reservationsQuery>;

export const checkInInput = z
  .object({
    /** Sending a check-in again, as after a lost reply, admits nobody more. */
    clientId: id.optional(),
    qrCode: z.string().max(2000).optional(),
    /** For a guest picked from the list. */
    orderId: id.optional(),
    count: z.int32().min(1).default(1),
  })
  .refine(({ qrCode, orderId }) => !qrCode !== !orderId, 'Give either a code or an order.');
export type CheckInInput = z.infer<typeof checkInInput>;

export const undoCheckInQuery = z.object({
  /** How many admissions to take back. Those made at other doors meanwhile stay. */
  count: numberInput.pipe(z.int32().min(1)).optional(),
  /** Sending a `count` again, as after a lost reply, takes nobody more back. */
  clientId: id.optional(),
  /** With no `count`, all are taken back but this many. */
  keep: numberInput.pipe(z.int32().nonnegative()).default(0),
});
export type UndoCheckInQuery = z.infer<typeof undoCheckInQuery>;
