import { sql } from 'drizzle-orm';
import type { Context, Deferred } from '../../context';
import { errorCode, isForeignKeyViolation } from '../../errors';
import { markUndelivered, noteDelivery } from './delivery-markers';
import { broadcastSignals } from './signals';

const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 3;

type Work<Result> = (tx: Context) => Promise<Result>;

/** A broken reference means that a row was deleted after it was read. The next attempt sees that. */
function hasLostRace(error: unknown): boolean {
  return errorCode(error) === DEADLOCK || isForeignKeyViolation(error);
}

async function transactOnce<Result>(context: Context, work: Work<Result>): Promise<Result> {
  const deferred: Deferred = { signals: [], callbacks: [] };
  const { result, marker } = await context.database.withConnection(async (db, client) => {
    const tx = { ...context, db, deferred };
    await client.query('begin');
    try {
      const result = await work(tx);
      const marker = deferred.signals.length > 0 ? await markUndelivered(tx) : null;
      const { command } = await client.query('commit');
      if (command !== 'COMMIT') throw new Error('A failed statement rolled the transaction back.');
      return { result, marker };
    } catch (error) {
      // A broken connection has rolled back already, and the first error says more.
      await client.query('rollback').catch(() => {});
      throw error;
    }
  });

  const delivery = deferred.signals.length > 0 && broadcastSignals(context, deferred.signals);
  for (const callback of deferred.callbacks) callback();
  const isDelivered = await delivery;
  if (marker) noteDelivery(context, marker, isDelivered);
  return result;
}

/**
 * Runs `work` in a transaction, or in the caller's if there is one. Events go out after the commit.
 * Losing a race runs it again, so it must touch nothing but the database.
 */
export async function transact<Result>(context: Context, work: Work<Result>): Promise<Result> {
  if (context.deferred) return work(context);
  for (let attempt = 1; ; attempt++) {
    try {
      return await transactOnce(context, work);
    } catch (error) {
      if (!hasLostRace(error) || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

/** Starts `callback` on this server once the transaction commits. A crash loses it; a job is kept. */
export function afterCommit(context: Context, callback: () => unknown): void {
  const run = async (): Promise<void> => {
    try {
      await callback();
    } catch (err) {
      context.log.error({ err }, 'work after a commit failed');
    }
  };
  if (context.deferred) context.deferred.callbacks.push(() => void run());
  else void run();
}

/** Makes transactions that lock the same key take turns, on every server. */
export async function lockKey(tx: Context, key: string): Promise<void> {
  if (!tx.deferred) throw new Error('lockKey needs a transaction.');
  if (tx.database.isEmbedded) return; // Its transactions take turns anyway.
  await tx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}
