import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { users } from './users';

export const media = pgTable(
  'media',
  {
    key: text().primaryKey(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** What the photo is attached to, which decides who may fetch it. Null until attached. */
    usage: text({ enum: ['post', 'avatar', 'flyer', 'message'] }),
    attachedTo: uuid(),
    blurhash: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('media_owner').on(table.ownerId),
    index('media_unattached')
      .on(table.createdAt)
      .where(sql`${table.usage} is null`),
  ],
);
