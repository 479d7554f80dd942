import { GENDERS } from '@nightlife/contract/enums';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { termsOf } from './word-search';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    /** Lower case, and only ever a verified address. */
    email: text().unique(),
    username: text().notNull(),
    /** Null until the profile is complete, like birthDate and gender. */
    displayName: text(),
    birthDate: date(),
    gender: text({ enum: GENDERS }),
    avatarKey: text(),
    searchTerms: text(),
    /** Rises with each edit of the profile, so that a stale edit can be refused. */
    version: integer().notNull().default(1),
    findableByName: boolean().notNull().default(true),
    listedAsGoing: boolean().notNull().default(true),
    strangersMayMessage: boolean().notNull().default(true),
    notifyDirectMessages: boolean().notNull().default(true),
    notifyPartyUpdates: boolean().notNull().default(true),
    notifyVenueAlerts: boolean().notNull().default(true),
    notifyFriends: boolean().notNull().default(true),
    activitySeenAt: instant(),
    termsAcceptedAt: instant(),
    approvedToSellAt: instant(),
    hiddenAt: instant(),
    bannedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('users_terms').using('gin', termsOf(table.searchTerms)),
    uniqueIndex('users_username').on(sql`lower(${table.username})`),
    index('users_banned')
      .on(table.bannedAt, table.id)
      .where(sql`${table.bannedAt} is not null`),
  ],
);
