import { sql } from 'drizzle-orm';
import { doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { users } from './users';
import { termsOf } from './word-search';

export const venues = pgTable(
  'venues',
  {
    id: uuid().primaryKey(),
    externalPlaceId: text(),
    source: text({ enum: ['osm', 'import', 'user'] }).notNull(),
    name: text().notNull(),
    /** The name without case or accents. */
    searchName: text().notNull(),
    searchTerms: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** The square of the 0.25° grid that holds the venue. */
    cell: integer().notNull(),
    address: text(),
    city: text().notNull(),
    category: text(),
    website: text(),
    /** In OpenStreetMap's syntax, or free text. */
    openingHours: text(),
    timeZone: text().notNull(),
    addedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    removedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('venues_cell').on(table.cell),
    index('venues_name').on(table.searchName, table.id),
    index('venues_terms').using('gin', termsOf(table.searchTerms)),
    index('venues_added')
      .on(table.createdAt, table.id)
      .where(sql`${table.source} = 'user'`),
    index('venues_external').on(table.externalPlaceId),
    index('venues_added_by').on(table.addedBy, table.createdAt),
  ],
);
