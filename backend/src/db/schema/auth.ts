import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { users } from './users';

export interface StoredCode {
  codeHash: string;
  tries: number;
  expiresAtMs: number;
}

/** One row to an address, whose columns hold its newest code. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    emailHash: text().primaryKey(),
    codeHash: text().notNull(),
    tries: integer().notNull(),
    expiresAt: instant().notNull(),
    /** These work until the mail server has accepted a newer one. Newest first. */
    earlier: jsonb().$type<StoredCode[]>().notNull().default([]),
  },
  (table) => [index('sign_in_codes_expiry').on(table.expiresAt)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The number of the newest refresh token that has been used. Older ones are void. */
    generation: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index('sessions_user').on(table.userId),
    index('sessions_expiry').on(table.expiresAt),
  ],
);
