import { HOST_ROLES, RSVP_STATUSES } from '@nightlife/contract/enums';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { users } from './users';
import { venues } from './venues';

export const parties = pgTable(
  'parties',
  {
    id: uuid().primaryKey(),
    clientId: uuid().notNull(),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    title: text().notNull(),
    description: text().notNull(),
    flyerKey: text(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    /** When the party enters Today and This Week, worked out on the venue's clock. */
    todayFrom: instant().notNull(),
    weekFrom: instant().notNull(),
    /** "Ended" is never stored: it follows from the clock. */
    status: text({ enum: ['draft', 'published', 'cancelled'] }).notNull(),
    currency: text(),
    goingCount: integer().notNull().default(0),
    goingVersion: integer().notNull().default(0),
    version: integer().notNull().default(1),
    /** When it was first published. */
    listedAt: instant(),
    hiddenAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('parties_client').on(table.createdBy, table.clientId),
    index('parties_ending').on(table.endsAt),
    index('parties_starting').on(table.startsAt, table.id),
    index('parties_venue').on(table.venueId, table.endsAt),
  ],
);

export const partyHosts = pgTable(
  'party_hosts',
  {
    partyId: uuid()
      .notNull()
      .references(() => parties.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    role: text({ enum: HOST_ROLES }).notNull(),
    acceptedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.partyId, table.userId] }),
    index('party_hosts_user').on(table.userId),
  ],
);

export const rsvps = pgTable(
  'rsvps',
  {
    partyId: uuid()
      .notNull()
      .references(() => parties.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    status: text({ enum: RSVP_STATUSES }).notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.partyId, table.userId] }),
    index('rsvps_user').on(table.userId, table.updatedAt),
    index('rsvps_going')
      .on(table.partyId, table.updatedAt)
      .where(sql`${table.status} = 'going'`),
  ],
);

/** The parties whose guests an account has been shown in its current day. */
export const guestListViews = pgTable('guest_list_views', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** The few faces on the party's page. */
  faces: uuid().array().notNull().default([]),
  /** The whole list, in the party's chat. */
  members: uuid().array().notNull().default([]),
  resetsAt: instant().notNull(),
});
