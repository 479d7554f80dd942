import { listedFrom } from '@nightlife/contract/rules/nights';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context';
import { parties } from '../../db/schema/parties';
import { runHooks } from '../plumbing/hooks';

/** As `Fri 8 Jan, 23:00`, for text that the server writes. */
export function dayAndTime(time: Date, timeZone: string): string {
  const day = { weekday: 'short', day: 'numeric', month: 'short' } as const;
  return time.toLocaleString('en-GB', { ...day, hour: '2-digit', minute: '2-digit', timeZone });
}

export function listingTimes(
  startsAt: Date,
  timeZone: string,
): { todayFrom: Date; weekFrom: Date } {
  return {
    todayFrom: listedFrom(startsAt, 'today', timeZone),
    weekFrom: listedFrom(startsAt, 'week', timeZone),
  };
}

/** For when a correction has renamed or moved a venue, perhaps into another time zone. */
export async function relistPartiesAt(
  tx: Context,
  venue: { id: string; timeZone: string },
): Promise<void> {
  const upcoming = await tx.db
    .select({ id: parties.id, startsAt: parties.startsAt })
    .from(parties)
    .where(and(eq(parties.venueId, venue.id), gt(parties.endsAt, tx.clock.now())));
  for (const { id, startsAt } of upcoming) {
    await tx.db
      .update(parties)
      .set(listingTimes(startsAt, venue.timeZone))
      .where(eq(parties.id, id));
    await runHooks(tx, 'party.edited', { partyId: id });
  }
}
