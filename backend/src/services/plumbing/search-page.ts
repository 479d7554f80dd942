import type { List } from '@nightlife/contract/schemas/common';
import { z } from 'zod';
import { decodeCursor, toPage } from './cursor';

const PAGE_SIZE = 30;

/** A search ranks no more matches than this, so that a common word costs no more than a rare one. */
export const MAX_MATCHES = 1000;

const offsetCursor = z.tuple([z.int().min(0).max(MAX_MATCHES)]);

/** Pages by position, since a cursor that held a distance would give away where the user is. */
export async function searchPage<Row>(
  cursor: string | undefined,
  fetchRows: (offset: number, limit: number) => Promise<Row[]>,
): Promise<List<Row>> {
  const [offset] = decodeCursor(cursor, offsetCursor) ?? [0];
  const next = offset + PAGE_SIZE;
  const rows = await fetchRows(offset, next < MAX_MATCHES ? PAGE_SIZE + 1 : PAGE_SIZE);
  return toPage(rows, PAGE_SIZE, () => [next]);
}
