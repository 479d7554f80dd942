import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** One row, written by the first server that opens the database. */
export const installation = pgTable('installation', {
  id: integer().primaryKey(),
  /** Once dev, always dev: dev mode lets anyone sign in as anyone. */
  mode: text({ enum: ['production', 'dev'] }).notNull(),
  /** Keys the marks of deleted accounts. The first makes new marks; the others read earlier ones. */
  markKeys: text().array(),
  /** Recognises the secret that keyed an older release's bans. Null if it stored none. */
  banSecretCheck: text(),
  /** False until the rows that an older release stored have their search terms. */
  hasSearchTerms: boolean().notNull().default(false),
});

export const jobs = pgTable(
  'jobs',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    payload: jsonb().$type<{ value?: unknown }>().notNull(),
    /** While a server runs the job, this is when its claim lapses. */
    runAt: instant().notNull(),
    attempts: integer().notNull().default(0),
  },
  (table) => [index('jobs_due').on(table.runAt)],
);

export const rateCounters = pgTable(
  'rate_counters',
  {
    key: text().primaryKey(),
    count: integer().notNull(),
    resetsAt: instant().notNull(),
  },
  (table) => [index('rate_counters_reset').on(table.resetsAt)],
);

/** Marks a transaction whose events are not yet known to have gone out. */
export const deliveryMarkers = pgTable('delivery_markers', {
  id: uuid().primaryKey(),
  /** The connection that wrote it, which ends with its server. Null once that server has given up. */
  writerPid: integer(),
  createdAt: instant().notNull(),
});
