import { HOST_ROLES, MESSAGE_STATUSES } from '@nightlife/contract/enums';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { parties } from './parties';
import { users } from './users';

export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey(),
    /** Null for a direct chat. */
    partyId: uuid()
      .unique()
      .references(() => parties.id, { onDelete: 'cascade' }),
    /** The two people of a direct chat, in the order of their ids. */
    firstUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    secondUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The number of the latest change. Raising it locks the row, so numbers follow commit order. */
    headSeq: integer().notNull().default(0),
    memberCount: integer().notNull().default(0),
  },
  (table) => [
    uniqueIndex('conversations_pair').on(table.firstUserId, table.secondUserId),
    index('conversations_second_user').on(table.secondUserId),
  ],
);

export const memberships = pgTable(
  'memberships',
  {
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** A leaver's row stays, so that leaving and coming back lifts no silence. */
    active: boolean().notNull().default(true),
    muted: boolean().notNull().default(false),
    silenced: boolean().notNull().default(false),
    lastReadSeq: integer().notNull().default(0),
    /** Null while a direct chat that the other person opened has nothing to show. */
    joinedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    index('memberships_user').on(table.userId),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    clientId: uuid(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    seq: integer().notNull(),
    changeSeq: integer().notNull(),
    senderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    senderRole: text({ enum: HOST_ROLES }),
    isNotice: boolean().notNull().default(false),
    isAnnouncement: boolean().notNull().default(false),
    body: text(),
    photoKey: text(),
    replyToId: uuid(),
    quotedPostId: uuid(),
    status: text({ enum: MESSAGE_STATUSES }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('messages_order').on(table.conversationId, table.seq),
    uniqueIndex('messages_changes').on(table.conversationId, table.changeSeq),
    uniqueIndex('messages_client').on(table.clientId, table.senderId),
    index('messages_sender').on(table.senderId, table.createdAt),
    index('messages_replies')
      .on(table.replyToId)
      .where(sql`${table.replyToId} is not null`),
    index('messages_quoting_post')
      .on(table.quotedPostId)
      .where(sql`${table.quotedPostId} is not null`),
    index('messages_announcements')
      .on(table.conversationId, table.seq)
      .where(sql`${table.isAnnouncement}`),
  ],
);
