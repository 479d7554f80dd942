import { REPORT_ACTIONS, REPORT_TARGETS } from '@nightlife/contract/enums';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { users } from './users';

/** Holds no name and no text, so a record can outlive the accounts that it concerns. */
export const moderatorActions = pgTable(
  'moderator_actions',
  {
    id: uuid().primaryKey(),
    moderatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    action: text({
      enum: [
        ...REPORT_ACTIONS,
        'restore',
        'unban',
        'cancel_party',
        'approve_host',
        'correct_venue',
        'remove_venue',
      ],
    }).notNull(),
    targetKind: text({ enum: [...REPORT_TARGETS, 'venue'] }).notNull(),
    /** Null once a person who was the target has deleted their account. */
    targetId: uuid(),
    createdAt: instant().notNull(),
    /** Set on a hide once it is undone, or repeated by a later one. */
    supersededAt: instant(),
  },
  (table) => [
    index('moderator_actions_target').on(table.targetId),
    index('moderator_actions_moderator').on(table.moderatorId),
    index('moderator_actions_hides')
      .on(table.createdAt, table.id)
      .where(sql`${table.action} = 'hide' and ${table.supersededAt} is null`),
  ],
);

/** Keeps the ban of an account that was deleted. Its rows, one to a way in, share id and date. */
export const keptBans = pgTable('banned_emails', {
  mark: text('email_hash').primaryKey(),
  id: uuid().notNull().defaultRandom(),
  bannedAt: instant().notNull(),
});
