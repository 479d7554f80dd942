import { DAY_MS } from '@nightlife/contract/limits';
import { and, eq, lt, sql } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { withdrawals } from '../../db/schema/withdrawals';

/** Far longer than a request can be on its way. */
const REMEMBERED_MS = 7 * DAY_MS;

/** The caller holds a lock that the write with this `clientId` also takes. */
export async function recordWithdrawal(
  tx: Context,
  userId: string,
  clientId: string,
): Promise<void> {
  await tx.db
    .insert(withdrawals)
    .values({ userId, clientId, createdAt: tx.clock.now() })
    .onConflictDoNothing();
}

const selectWithdrawal = prepared((db) =>
  db
    .select()
    .from(withdrawals)
    .where(
      and(
        eq(withdrawals.userId, sql.placeholder('userId')),
        eq(withdrawals.clientId, sql.placeholder('clientId')),
      ),
    ),
);

export async function isWithdrawn(tx: Context, userId: string, clientId: string): Promise<boolean> {
  return (await selectWithdrawal(tx.db).execute({ userId, clientId })).length > 0;
}

export async function forgetOldWithdrawals({ db, clock }: Context): Promise<void> {
  await db.delete(withdrawals).where(lt(withdrawals.createdAt, fromNow(clock, -REMEMBERED_MS)));
}
