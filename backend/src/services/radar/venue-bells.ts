import { isolate } from '@nightlife/contract/rules/text';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { parties } from '../../db/schema/parties';
import { posts } from '../../db/schema/posts';
import { radarVenues } from '../../db/schema/relationships';
import { venues } from '../../db/schema/venues';
import { defineJob } from '../jobs/job';
import { notify } from '../notifications/notify';
import { transact } from '../plumbing/transact';
import { recentPlaces } from '../posts/post-signals';
import { turnedPackedFor } from '../readings/venue-readings';
import { holdVenue } from '../venues/find-venue';
import { notBlocked } from '../visibility/policy';
import { notYetTonight } from './once-a-night';
import { partyIsOn } from './whereabouts';

async function withBellOn(tx: Context, venueId: string, where: SQL | undefined): Promise<string[]> {
  const rows = await tx.db
    .select({ userId: radarVenues.userId })
    .from(radarVenues)
    .where(and(eq(radarVenues.venueId, venueId), sql`${radarVenues.alertWhenPacked}`, where));
  return rows.map(({ userId }) => userId);
}

/** Tells each watcher for whom this post turned the venue's reading to packed, once a night. */
export async function alertIfTurnedPacked(
  tx: Context,
  { postId, authorId, venueId }: Record<'postId' | 'authorId' | 'venueId', string>,
): Promise<void> {
  const venue = await holdVenue(tx, venueId);
  const isDue = notYetTonight(tx, radarVenues.lastAlertAt, venue);
  const waiting = await withBellOn(tx, venueId, and(isDue, ne(radarVenues.userId, authorId)));
  if (waiting.length === 0) return;
  const [place] = await recentPlaces(tx, eq(posts.id, postId));
  const turned = place ? await turnedPackedFor(tx, place, waiting) : [];
  if (turned.length === 0) return;
  const alerted = await tx.db
    .update(radarVenues)
    .set({ lastAlertAt: tx.clock.now() })
    .where(
      and(
        eq(radarVenues.venueId, venueId),
        sql`${radarVenues.userId} = any(${sql.param(turned)})`,
        isDue,
      ),
    )
    .returning({ userId: radarVenues.userId });
  await notify(
    tx,
    alerted.map(({ userId }) => userId),
    { title: venue.name, body: 'It is packed right now.', venueId },
  );
}

export const ringForNewParty = defineJob<string>('new-party-bells', (context, partyId) =>
  transact(context, async (tx) => {
    const [party] = await tx.db
      .select({ title: parties.title, createdBy: parties.createdBy, venue: venues })
      .from(parties)
      .innerJoin(venues, eq(venues.id, parties.venueId))
      .where(and(eq(parties.id, partyId), partyIsOn));
    if (!party) return;
    const creatorId = sql`${party.createdBy}::uuid`;
    const hearsFromCreator = sql`${radarVenues.userId} is distinct from ${creatorId}
      and ${notBlocked(creatorId, radarVenues.userId)}`;
    await notify(tx, await withBellOn(tx, party.venue.id, hearsFromCreator), {
      title: party.venue.name,
      body: `New party: ${isolate(party.title)}`,
      setting: 'venueAlerts',
      partyId,
    });
  }),
);
