import { and, desc, eq, gt, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { tooOften } from '../../errors';

/** A limit on the rows that one user creates in any stretch of time, counted from those rows. */
interface RollingLimit {
  owner: PgColumn;
  time: PgColumn;
  limit: number;
  windowMs: number;
  message: string;
}

/** Whoever enforces the limit must hold a lock that makes this user's writes take turns. */
export function defineRollingLimit({
  owner,
  time,
  limit,
  windowMs,
  message,
}: RollingLimit): (tx: Context, userId: string) => Promise<void> {
  const oldestOfFullWindow = prepared((db) =>
    db
      .select({ time })
      .from(time.table)
      .where(and(eq(owner, sql.placeholder('userId')), gt(time, sql.placeholder('since'))))
      .orderBy(desc(time))
      .offset(limit - 1)
      .limit(1),
  );
  return async (tx, userId) => {
    const since = fromNow(tx.clock, -windowMs);
    const [oldest] = await oldestOfFullWindow(tx.db).execute({ userId, since });
    if (oldest) throw tooOften(message, Number(oldest.time) - since.getTime());
  };
}
