import { and, desc, eq, gt } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { fromNow } from '../clock';
import type { Context } from '../context';
import { tooOften } from '../errors';

/** A limit on the rows that one user creates in any stretch of time, counted from those rows. */
export interface RollingLimit {
  owner: PgColumn;
  time: PgColumn;
  limit: number;
  windowMs: number;
  message: string;
}

/** The caller must hold a lock that makes this user's writes take turns. */
export async function enforceRollingLimit(
  tx: Context,
  { owner, time, limit, windowMs, message }: RollingLimit,
  userId: string,
): Promise<void> {
  const since = fromNow(tx.clock, -windowMs);
  const [blocking] = await tx.db
    .select({ time })
    .from(time.table)
    .where(and(eq(owner, userId), gt(time, since)))
    .orderBy(desc(time))
    .offset(limit - 1)
    .limit(1);
  if (blocking) throw tooOften(message, Number(blocking.time) - since.getTime());
}
