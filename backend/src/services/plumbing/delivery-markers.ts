import { inArray, lt, sql } from 'drizzle-orm';
import { fromNow } from '../../clock';
import { perServer, type Context } from '../../context';
import { prepared } from '../../db/prepared';
import { deliveryMarkers } from '../../db/schema/operations';
import { newId } from './ids';
import { broadcastSignals, CACHES_STALE, EVENTS_LOST } from './signals';

const LOST_AFTER_MS = 5000;

const deliveredOf = perServer(() => new Set<string>());

const insertMarker = prepared((db) =>
  db.insert(deliveryMarkers).values({
    id: sql.placeholder('id'),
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

export function confirmDelivery(context: Context, marker: string): void {
  deliveredOf(context).add(marker);
}

export async function clearDeliveredMarkers(context: Context): Promise<void> {
  const delivered = deliveredOf(context);
  const ids = [...delivered];
  if (ids.length === 0) return;
  await context.db
    .delete(deliveryMarkers)
    .where(sql`${deliveryMarkers.id} = any(${sql.param(ids)})`);
  for (const id of ids) delivered.delete(id);
}

/** A marker that nobody cleared means that a server died, or was cut off, just after a commit. */
export async function repairLostEvents(context: Context): Promise<void> {
  await clearDeliveredMarkers(context);
  // A repair that cannot go out would be tried, and heard here, every second.
  if (!context.bus.isConnected()) return;
  const overdue = lt(deliveryMarkers.createdAt, fromNow(context.clock, -LOST_AFTER_MS));
  if ((await context.db.$count(deliveryMarkers, overdue)) === 0) return;

  // One repair covers every commit so far, however recent.
  const covered = await context.db.select().from(deliveryMarkers).limit(10_000);
  context.log.warn('events were lost; telling clients to catch up');
  if (!(await broadcastSignals(context, [CACHES_STALE, EVENTS_LOST]))) return;
  const ids = covered.map(({ id }) => id);
  await context.db.delete(deliveryMarkers).where(inArray(deliveryMarkers.id, ids));
}
