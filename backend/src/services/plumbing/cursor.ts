import type { List } from '@nightlife/contract/schemas/common';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { invalid } from '../../errors';

type CursorValue = string | number | boolean | Date | null;

export function encodeCursor(values: readonly CursorValue[]): string {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

/** Reads a cursor back as the tuple that `shape` describes. Anything else is a 422. */
export function decodeCursor<Values>(
  cursor: string | undefined,
  shape: z.ZodType<Values>,
): Values | undefined {
  if (!cursor) return undefined;
  try {
    const text = Buffer.from(cursor, 'base64url').toString();
    if (text.includes('\\u0000')) throw new Error('NUL');
    return shape.parse(JSON.parse(text));
  } catch {
    throw invalid('This list has lost its place. Refresh it and try again.', 'bad_cursor');
  }
}

const cursorTime = z.iso
  .datetime()
  .transform((text) => new Date(text))
  .refine((time) => time.getTime() >= 0);

export const timeAndIdCursor = z.tuple([cursorTime, z.guid()]);

/** Selects the rows after a time-and-id cursor, in a list that is sorted by those two columns. */
export function pastCursor(
  cursor: string | undefined,
  [time, id]: [Column, Column],
  order: 'desc' | 'asc' = 'desc',
): SQL | undefined {
  const last = decodeCursor(cursor, timeAndIdCursor);
  const beyond = sql.raw(order === 'desc' ? '<' : '>');
  return last && sql`(${time}, ${id}) ${beyond} (${last[0].toISOString()}, ${last[1]})`;
}

/** Makes a page from rows that were fetched with a limit of `size + 1`. */
export function toPage<Row>(
  rows: Row[],
  size: number,
  cursorOf: (row: Row) => readonly CursorValue[],
): List<Row> {
  const items = rows.slice(0, size);
  const last = items.at(-1);
  return { items, nextCursor: rows.length > size && last ? encodeCursor(cursorOf(last)) : null };
}
