import { DEVICE_PLATFORMS } from '@nightlife/contract/enums';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { sessions } from './auth';
import { instant } from './columns';
import { users } from './users';

export const devices = pgTable(
  'devices',
  {
    /** A token can be longer than an index entry may be. */
    tokenHash: text().primaryKey(),
    token: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The device is forgotten when this session ends. Null if release 1.0.0 registered it. */
    sessionId: uuid().references(() => sessions.id, { onDelete: 'cascade' }),
    platform: text({ enum: DEVICE_PLATFORMS }).notNull(),
    registeredAt: instant().notNull(),
  },
  (table) => [index('devices_user').on(table.userId), index('devices_session').on(table.sessionId)],
);

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    body: text().notNull(),
    path: text(),
    /** The person whom it tells of. A block, a ban or their deletion takes it back. */
    aboutUserId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    messageId: uuid(),
    conversationId: uuid(),
    partyId: uuid(),
    venueId: uuid(),
    /** The device tokens that it went to. Null until it is sent. */
    sentTo: text().array(),
    /** Until this is set, every new connection of the user is shown the notification. */
    receivedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('notifications_user').on(table.userId, table.createdAt),
    uniqueIndex('notifications_message').on(table.messageId, table.userId),
    index('notifications_about')
      .on(table.aboutUserId)
      .where(sql`${table.aboutUserId} is not null`),
    index('notifications_age').on(table.createdAt),
  ],
);
