import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { radarVenues } from '../../db/schema/relationships';
import { conflict } from '../../errors';
import type { Actor } from '../visibility/actor';
import { lockPerson } from '../people/find-person';
import { transact } from '../plumbing/transact';
import { holdVenue } from '../venues/find-venue';
import { announceRadars } from '../people/radar-changes';
import { RADAR_CAPACITY } from '../visibility/radar-members';

/** Leaves the alert switch as it is unless `alertWhenPacked` is given. */
export function watchVenue(
  context: Context,
  viewer: Actor,
  venueId: string,
  alertWhenPacked?: boolean,
): Promise<void> {
  return transact(context, async (tx) => {
    await lockPerson(tx, viewer.id);
    await holdVenue(tx, venueId);
    await tx.db
      .insert(radarVenues)
      .values({ userId: viewer.id, venueId, alertWhenPacked, createdAt: tx.clock.now() })
      .onConflictDoUpdate({
        target: [radarVenues.userId, radarVenues.venueId],
        set: { alertWhenPacked: alertWhenPacked ?? radarVenues.alertWhenPacked },
      });
    if ((await tx.db.$count(radarVenues, eq(radarVenues.userId, viewer.id))) > RADAR_CAPACITY) {
      throw conflict(`My Radar holds ${RADAR_CAPACITY} venues. Remove one first.`, 'radar_full');
    }
    announceRadars(tx, [viewer.id]);
  });
}

export function unwatchVenue(context: Context, viewer: Actor, venueId: string): Promise<void> {
  return transact(context, async (tx) => {
    const { rowCount } = await tx.db
      .delete(radarVenues)
      .where(and(eq(radarVenues.userId, viewer.id), eq(radarVenues.venueId, venueId)));
    if (rowCount) announceRadars(tx, [viewer.id]);
  });
}
