import { eq, sql } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { rateCounters } from '../../db/schema/operations';
import { tooOften } from '../../errors';
import { keyedHash } from './ids';

export interface RateLimit {
  name: string;
  limit: number;
  windowMs: number;
  message: string;
}

const isOver = sql`${rateCounters.resetsAt} <= ${sql.placeholder('now')}`;

const countUse = prepared((db) =>
  db
    .insert(rateCounters)
    .values({ key: sql.placeholder('key'), count: 1, resetsAt: sql.placeholder('resetsAt') })
    .onConflictDoUpdate({
      target: rateCounters.key,
      set: {
        count: sql`case when ${isOver} then 1 else ${rateCounters.count} + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else ${rateCounters.resetsAt} end`,
      },
    })
    .returning(),
);

/** Counts one use by `subject` across all servers, and throws a 429 past the limit. */
export async function consumeRate(
  context: Context,
  rate: RateLimit,
  subject: string,
): Promise<void> {
  const now = context.clock.now();
  const [counter] = await countUse(context.db).execute({
    key: keyedHash(context, rate.name, subject),
    now,
    resetsAt: fromNow(context.clock, rate.windowMs),
  });
  if (counter && counter.count > rate.limit) {
    throw tooOften(rate.message, counter.resetsAt.getTime() - now.getTime());
  }
}

/** Gives uses back, for attempts that should not count. */
export async function refundRate(
  context: Context,
  rate: RateLimit,
  subject: string,
): Promise<void> {
  await context.db
    .update(rateCounters)
    .set({ count: sql`${rateCounters.count} - 1` })
    .where(eq(rateCounters.key, keyedHash(context, rate.name, subject)));
}
