import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Milliseconds, so that a time survives the trip through JavaScript and a cursor unchanged. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}
