import { DAY_MS } from '@nightlife/contract/limits';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { parties, partyHosts, rsvps } from '../../db/schema/parties';
import { users } from '../../db/schema/users';
import type { HookHandlers } from '../plumbing/hooks';
import { guestIsListed } from '../visibility/guests';
import { friendIds } from '../visibility/radar-members';
import { announcePartyChange, partyNews } from './party-events';
import { acceptedHostIds } from './party-people';

/** The page of an older party shows a change to its people when it is next opened. */
const LIVE_AFTER_END_MS = 7 * DAY_MS;

const isRecent = (tx: Context): SQL => gt(parties.endsAt, fromNow(tx.clock, -LIVE_AFTER_END_MS));

/** Strangers hear nothing of an unlisted guest: even an event with no change would place them. */
async function announceGuest(tx: Context, userId: string, wasListed = false): Promise<void> {
  const going = await tx.db
    .select({
      partyId: parties.id,
      since: rsvps.updatedAt,
      isListed: guestIsListed(parties.id),
      onlookerIds: sql<string[]>`array${friendIds(userId)} || ${acceptedHostIds} || ${users.id}`,
    })
    .from(rsvps)
    .innerJoin(parties, eq(parties.id, rsvps.partyId))
    .innerJoin(users, eq(users.id, rsvps.userId))
    .where(and(eq(rsvps.userId, userId), eq(rsvps.status, 'going'), isRecent(tx)));
  for (const { since, isListed, ...news } of going) {
    partyNews.send(tx, { ...news, guestSinceMs: isListed || wasListed ? +since : undefined });
  }
}

/** A new name shows on the page. A change of standing can take the party off every list. */
async function announceHost(tx: Context, userId: string, isForAll: boolean): Promise<void> {
  const hosted = await tx.db
    .select({ id: parties.id })
    .from(partyHosts)
    .innerJoin(parties, eq(parties.id, partyHosts.partyId))
    .where(and(eq(partyHosts.userId, userId), isRecent(tx)));
  for (const { id } of hosted) partyNews.send(tx, { partyId: id, isForPage: true, isForAll });
}

export const partyHooks: HookHandlers = {
  async 'person.changed'(tx, { userId, change }) {
    await announceGuest(tx, userId);
    await announceHost(tx, userId, change !== 'edited');
  },
  'privacy.changed': (tx, { userId }) => announceGuest(tx, userId, true),
  'party.edited': async (tx, { partyId }) => announcePartyChange(tx, partyId),
};
