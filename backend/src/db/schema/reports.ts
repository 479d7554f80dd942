import { REPORT_STATUSES, REPORT_TARGETS } from '@nightlife/contract/enums';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { users } from './users';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey(),
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    targetKind: text({ enum: REPORT_TARGETS }).notNull(),
    targetId: uuid().notNull(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Keyed hashes of a deleted author's ways in, kept while the report is open. */
    authorMarks: text().array(),
    reason: text().notNull(),
    /** The item's text when it was reported, so that editing it hides nothing. */
    textCopy: text(),
    status: text({ enum: REPORT_STATUSES }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('reports_reporter').on(table.reporterId, table.targetKind, table.targetId),
    index('reports_target').on(table.targetId),
    index('reports_author').on(table.authorId),
    index('reports_author_marks').using('gin', table.authorMarks),
    index('reports_open')
      .on(table.createdAt, table.id)
      .where(sql`${table.status} = 'open'`),
  ],
);
