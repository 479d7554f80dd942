import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { parties } from './parties';

/**
 * When each thing last happened to a party: one row, however many people it concerns. The rest of
 * Activity is read from friendships, likes, posts and RSVPs.
 */
export const partyNews = pgTable(
  'party_news',
  {
    partyId: uuid()
      .notNull()
      .references(() => parties.id, { onDelete: 'cascade' }),
    kind: text({ enum: ['party_listed', 'party_changed', 'party_cancelled'] }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.partyId, table.kind] })],
);
