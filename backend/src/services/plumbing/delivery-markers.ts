import { MINUTE_MS } from '@nightlife/contract/limits';
import { and, lt, or, sql, type SQL } from 'drizzle-orm';
import { fromNow } from '../../clock';
import { perServer, type Context } from '../../context';
import { prepared } from '../../db/prepared';
import { deliveryMarkers } from '../../db/schema/operations';
import { newId } from './ids';
import { broadcastSignals, CACHES_STALE, EVENTS_LOST } from './signals';

/*
 * A transaction with events writes a marker, which its server clears once they have gone out. A
 * repair makes every client fetch, so it must not be set off by a server that is merely slow.
 */

/** For a marker whose server has died or failed to send. It also spaces repairs out. */
const LOST_AFTER_MS = 5000;
/** For one whose server is still connected to the database. */
const FROZEN_AFTER_MS = MINUTE_MS;

const outcomesOf = perServer(() => new Map<string, boolean>());

const isOneOf = (ids: string[]): SQL => sql`${deliveryMarkers.id} = any(${sql.param(ids)})`;

const insertMarker = prepared((db) =>
  db.insert(deliveryMarkers).values({
    id: sql.placeholder('id'),
    writerPid: sql`pg_backend_pid()`,
    createdAt: sql.placeholder('createdAt'),
  }),
);

export async function markUndelivered(tx: Context): Promise<string | null> {
  // An embedded database dies with its only server, whose clients catch up as they reconnect.
  if (tx.database.isEmbedded) return null;
  const id = newId();
  await insertMarker(tx.db).execute({ id, createdAt: tx.clock.now() });
  return id;
}

export function noteDelivery(context: Context, marker: string, isDelivered: boolean): void {
  outcomesOf(context).set(marker, isDelivered);
}

/** Those whose events could not be sent are disowned, so that any server repairs them. */
export async function clearDeliveredMarkers(context: Context): Promise<void> {
  const outcomes = outcomesOf(context);
  const ids = [...outcomes.keys()];
  const delivered = ids.filter((id) => outcomes.get(id));
  const failed = ids.filter((id) => !outcomes.get(id));
  if (delivered.length > 0) await context.db.delete(deliveryMarkers).where(isOneOf(delivered));
  if (failed.length > 0) {
    await context.db.update(deliveryMarkers).set({ writerPid: null }).where(isOneOf(failed));
  }
  for (const id of ids) outcomes.delete(id);
}

export async function repairLostEvents(context: Context): Promise<void> {
  await clearDeliveredMarkers(context);
  // A repair that cannot go out would be tried, and heard here, every second.
  if (!context.bus.isConnected()) return;
  const olderThan = (ms: number): SQL => lt(deliveryMarkers.createdAt, fromNow(context.clock, -ms));
  const hasNoWriter = sql`(${deliveryMarkers.writerPid}
    in (select pid from pg_stat_activity)) is not true`;
  const isLost = and(olderThan(LOST_AFTER_MS), or(hasNoWriter, olderThan(FROZEN_AFTER_MS)));
  if ((await context.db.$count(deliveryMarkers, isLost)) === 0) return;

  // One repair covers every commit so far, however recent.
  const covered = await context.db.select().from(deliveryMarkers).limit(10_000);
  context.log.warn('events were lost; telling clients to catch up');
  if (!(await broadcastSignals(context, [CACHES_STALE, EVENTS_LOST]))) return;
  await context.db.delete(deliveryMarkers).where(isOneOf(covered.map(({ id }) => id)));
}
