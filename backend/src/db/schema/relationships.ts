import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { users } from './users';
import { venues } from './venues';

/** Two rows per pair, one from each side, so that every look-up is one index range. */
export const friendships = pgTable(
  'friendships',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    otherId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    state: text({ enum: ['requested', 'incoming', 'friends'] }).notNull(),
    /** This side sent the request. */
    didAsk: boolean().notNull().default(false),
    alertWhenOut: boolean().notNull().default(false),
    lastAlertAt: instant(),
    /** Null also for a friendship made before release 1.2.0. */
    acceptedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.otherId] }),
    index('friendships_other').on(table.otherId),
    index('friendships_state').on(table.userId, table.state, table.createdAt, table.otherId),
    index('friendships_bells')
      .on(table.otherId)
      .where(sql`${table.alertWhenOut}`),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blockedId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The blocker's names as the blocked person could last see them. */
    blockerUsername: text().notNull().default(''),
    blockerDisplayName: text().notNull().default(''),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index('blocks_blocked').on(table.blockedId),
  ],
);

export const radarVenues = pgTable(
  'radar_venues',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    venueId: uuid()
      .notNull()
      .references(() => venues.id, { onDelete: 'cascade' }),
    alertWhenPacked: boolean().notNull().default(false),
    lastAlertAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.venueId] }),
    index('radar_venues_venue').on(table.venueId),
  ],
);
