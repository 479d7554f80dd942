import { ORDER_KINDS, ORDER_STATUSES, PAYMENT_RESULTS } from '@nightlife/contract/enums';
import { ORDER_ENDINGS } from '@nightlife/contract/rules/order';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { parties } from './parties';
import { users } from './users';

/** A ticket type or a table package. What is held follows from the pending orders and the clock. */
export const offers = pgTable(
  'offers',
  {
    id: uuid().primaryKey(),
    partyId: uuid()
      .notNull()
      .references(() => parties.id, { onDelete: 'cascade' }),
    kind: text({ enum: ORDER_KINDS }).notNull(),
    position: integer().notNull(),
    name: text().notNull(),
    priceMinor: integer().notNull(),
    quantity: integer().notNull(),
    sold: integer().notNull().default(0),
    /** Over all of one person's orders. Null is no limit. */
    maxPerPerson: integer(),
    /** Null for tickets, like capacity. */
    minSpendMinor: integer(),
    capacity: integer(),
  },
  (table) => [
    index('offers_party').on(table.partyId),
    check('offers_never_oversold', sql`${table.sold} between 0 and ${table.quantity}`),
  ],
);

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    clientId: uuid(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    partyId: uuid()
      .notNull()
      .references(() => parties.id),
    kind: text({ enum: ORDER_KINDS }).notNull(),
    /** No foreign key: an order that was never paid outlives its offer, to meet a late payment. */
    itemId: uuid().notNull(),
    itemName: text().notNull(),
    quantity: integer().notNull(),
    partySize: integer(),
    totalMinor: bigint({ mode: 'number' }).notNull(),
    minSpendMinor: bigint({ mode: 'number' }),
    currency: text().notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    ending: text({ enum: ORDER_ENDINGS }),
    providerOrderId: text(),
    paymentUrl: text(),
    holdExpiresAt: instant().notNull(),
    qrCode: text().unique(),
    admits: integer().notNull(),
    admitted: integer().notNull().default(0),
    /** The `clientId` of each admission and each undo, so that a repeat of one changes nothing. */
    checkInIds: uuid().array().notNull().default([]),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('orders_client').on(table.userId, table.clientId),
    uniqueIndex('orders_one_pending')
      .on(table.userId, table.partyId)
      .where(sql`${table.status} = 'pending'`),
    index('orders_holds')
      .on(table.itemId)
      .where(sql`${table.status} = 'pending'`),
    index('orders_user').on(table.userId, table.createdAt, table.id),
    index('orders_party').on(table.partyId, table.createdAt, table.id),
    check('orders_never_overadmitted', sql`${table.admitted} between 0 and ${table.admits}`),
  ],
);

/** Money that the provider says it took. Each row backs a paid order or has a refund. */
export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    providerPaymentId: text().notNull().unique(),
    amountMinor: bigint({ mode: 'number' }).notNull(),
    currency: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('payments_order').on(table.orderId)],
);

export const refunds = pgTable('refunds', {
  id: uuid().primaryKey(),
  paymentId: uuid()
    .notNull()
    .unique()
    .references(() => payments.id),
  reason: text({
    enum: ['party_cancelled', 'not_available', 'wrong_amount', 'paid_twice', 'by_host'],
  }).notNull(),
  createdAt: instant().notNull(),
  confirmedAt: instant(),
});

/** The books of dev mode's stand-in provider. Empty in production. */
export const standInPayments = pgTable('stand_in_payments', {
  orderId: uuid().primaryKey(),
  sessionId: text().notNull().unique(),
  description: text().notNull(),
  amountMinor: bigint({ mode: 'number' }).notNull(),
  currency: text().notNull(),
  returnUrl: text().notNull(),
  result: text({ enum: PAYMENT_RESULTS }),
  refundId: text(),
});
