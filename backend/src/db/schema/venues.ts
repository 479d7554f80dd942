import { doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { users } from './users';

export const venues = pgTable(
  'venues',
  {
    id: uuid().primaryKey(),
    externalPlaceId: text(),
    source: text({ enum: ['osm', 'import', 'user'] }).notNull(),
    name: text().notNull(),
    /** The name without case or accents. */
    searchName: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** The square of the 0.25° grid that holds the venue. */
    cell: integer().notNull(),
    address: text(),
    city: text().notNull(),
    category: text(),
    timeZone: text().notNull(),
    addedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    removedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('venues_cell').on(table.cell),
    index('venues_external').on(table.externalPlaceId),
    index('venues_added_by').on(table.addedBy, table.createdAt),
  ],
);
