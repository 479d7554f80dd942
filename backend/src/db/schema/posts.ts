import { OCCUPANCIES, VIBES } from '@nightlife/contract/enums';
import { QUEUES } from '@nightlife/contract/rules/queue';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { users } from './users';
import { venues } from './venues';

export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey(),
    clientId: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    /** The venue's place, copied so that the Local feed reads one index. Never the poster's. */
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    cell: integer().notNull(),
    photoKey: text().notNull(),
    blurhash: text().notNull(),
    caption: text(),
    occupancy: text({ enum: OCCUPANCIES }).notNull(),
    vibe: text({ enum: VIBES }).notNull(),
    music: text(),
    queue: text({ enum: QUEUES }),
    genderRatioWomenPct: integer(),
    locationVerified: boolean().notNull(),
    fromLibrary: boolean().notNull(),
    /** Whether everyone sees the author, or friends alone. */
    named: boolean().notNull().default(true),
    /** It was published with the name, which strangers may remember. */
    unnamedLater: boolean().notNull().default(false),
    likeCount: integer().notNull().default(0),
    /** Rises with every change of the count, so that a cache can tell the later of two counts. */
    likeVersion: integer().notNull().default(0),
    status: text({ enum: ['published', 'hidden', 'deleted'] }).notNull(),
    taggedAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => {
    const published = sql`${table.status} = 'published'`;
    // Ascending indexes read backwards match a plain DESC order; Drizzle's DESC ones do not.
    return [
      uniqueIndex('posts_client').on(table.userId, table.clientId),
      index('posts_newest').on(table.taggedAt, table.id).where(published),
      index('posts_cell').on(table.cell, table.taggedAt, table.id).where(published),
      index('posts_venue').on(table.venueId, table.taggedAt, table.id).where(published),
      index('posts_author').on(table.userId, table.taggedAt, table.id).where(published),
      index('posts_user').on(table.userId, table.createdAt, table.id),
    ];
  },
);

export const likes = pgTable(
  'likes',
  {
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.postId, table.userId] }),
    index('likes_newest').on(table.postId, table.createdAt, table.userId),
    index('likes_user').on(table.userId, table.createdAt),
  ],
);
