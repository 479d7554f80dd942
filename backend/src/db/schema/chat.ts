import { HOST_ROLES, MESSAGE_STATUSES } from '@nightlife/contract/enums';
import { CARD_KINDS, REACTIONS, type Reaction } from '@nightlife/contract/rules/chat';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { parties } from './parties';
import { users } from './users';
import { termsOf } from './word-search';

/** A search reads a chat in stretches of this many numbers, newest first, until it has a page. */
export const SEARCH_STRETCH = sql.raw('2000');

/** Begins each indexed term, so that a search meets no hits from other chats or other stretches. */
export function stretchPrefix(conversationId: SQLWrapper, stretch: SQLWrapper): SQL {
  return sql`(left(md5(${conversationId}::text), 6) || (${stretch})::text || '.')`;
}

export function prefixedTerms(
  message: Record<'conversationId' | 'seq' | 'searchTerms', SQLWrapper>,
): SQL {
  const prefix = stretchPrefix(message.conversationId, sql`${message.seq} / ${SEARCH_STRETCH}`);
  return sql`${prefix} || replace(${message.searchTerms}, ' ', ' ' || ${prefix})`;
}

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
    slowModeSeconds: integer().notNull().default(0),
    announcementsOnly: boolean().notNull().default(false),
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
    /** Has written or reacted here, which shows a guest who is otherwise not listed. */
    hasSpoken: boolean().notNull().default(false),
    /** Has accepted a stranger's request without replying. */
    hasAccepted: boolean().notNull().default(false),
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
    cardKind: text({ enum: CARD_KINDS }),
    cardId: uuid(),
    /** Kept beside `reactions`, so that reading a message counts nothing. Null until the first. */
    reactionCounts: jsonb().$type<Partial<Record<Reaction, number>>>(),
    searchTerms: text(),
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
    index('messages_from_hosts')
      .on(table.conversationId, table.seq)
      .where(sql`${table.senderRole} is not null or ${table.isNotice}`),
    index('messages_by_member').on(table.senderId, table.conversationId, table.seq),
    // Every stretch would otherwise read the index's whole list of recent entries.
    index('messages_search')
      .using('gin', termsOf(prefixedTerms(table)))
      .with({ fastupdate: 'off' }),
    index('messages_cards')
      .on(table.cardId)
      .where(sql`${table.cardId} is not null`),
  ],
);

export const reactions = pgTable(
  'reactions',
  {
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    emoji: text({ enum: REACTIONS }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.messageId, table.userId] }),
    index('reactions_user').on(table.userId),
  ],
);

/** The members whom a message mentions or replies to. */
export const addressees = pgTable(
  'addressees',
  {
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    conversationId: uuid().notNull(),
    seq: integer().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** False once the sender has alerted as many people as one may. */
    isAlerted: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.messageId, table.userId] }),
    index('addressees_user').on(table.userId, table.conversationId, table.seq),
  ],
);
