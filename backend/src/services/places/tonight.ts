import type { PartyTonight } from '@nightlife/contract/schemas/place';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { parties } from '../../db/schema/parties';
import { partyListedFor } from '../listings/party-access';
import { partyNews } from '../parties/party-events';
import { defineExactCache } from '../plumbing/exact-cache';
import { groupBy } from '../plumbing/group-by';
import { STRANGER } from '../readings/readings';
import type { ViewerState } from '../visibility/viewer-state';

const { id, venueId, title, startsAt, endsAt, todayFrom } = parties;
const listingColumns = { id, venueId, title, startsAt, endsAt, todayFrom };
type Listing = Pick<typeof parties.$inferSelect, keyof typeof listingColumns>;

interface Programme {
  /** Earliest first. */
  byVenue: Map<string, Listing[]>;
  /** Listings that were moved or taken down, and that a device may still show. */
  former: Listing[];
}

function readListings(context: Context, where?: SQL): Promise<Listing[]> {
  return context.db
    .select(listingColumns)
    .from(parties)
    .where(and(where, partyListedFor(STRANGER.userId, context.clock.now())));
}

function byVenueOf(listings: Listing[]): Programme['byVenue'] {
  listings.sort((a, b) => Number(a.startsAt) - Number(b.startsAt) || (a.id < b.id ? -1 : 1));
  return groupBy(listings, (listing) => listing.venueId);
}

/** Every listed party that has not ended. There are few enough to hold as one entry. */
const programmes = defineExactCache<'all', Programme>({
  maxEntries: 1,
  load: async (context) => [{ byVenue: byVenueOf(await readListings(context)), former: [] }],
  keepExact(context, cache) {
    partyNews.listen(context, ({ partyId, isForAll }) => {
      if (!isForAll) return;
      cache.update('all', async (programme) => {
        const current = await readListings(context, eq(parties.id, partyId));
        const now = context.clock.now();
        const held = [...programme.byVenue.values()].flat();
        const left = held.filter(
          (each) => each.id === partyId && each.venueId !== current[0]?.venueId,
        );
        const others = held.filter((each) => each.id !== partyId && each.endsAt > now);
        programme.former = [...programme.former, ...left].filter((each) => each.endsAt > now);
        programme.byVenue = byVenueOf([...others, ...current]);
      });
    });
  },
});

/** Gives a function that finds a venue's first party in Today. */
export async function partiesTonight(
  context: Context,
): Promise<(viewer: ViewerState, venue: string) => PartyTonight | null> {
  const { byVenue } = await programmes.get(context, 'all');
  const now = context.clock.now();
  return ({ reported }, venue) => {
    const party = byVenue
      .get(venue)
      ?.find((each) => each.todayFrom <= now && now < each.endsAt && !reported.has(each.id));
    if (!party) return null;
    const times = { startsAt: party.startsAt.toISOString(), endsAt: party.endsAt.toISOString() };
    return { id: party.id, title: party.title, ...times };
  };
}

/** Where a party is listed, and where it was. */
export async function venuesOfParty(context: Context, partyId: string): Promise<string[]> {
  const { byVenue, former } = await programmes.get(context, 'all');
  const listings = [...byVenue.values(), former].flat().filter((each) => each.id === partyId);
  return listings.map((each) => each.venueId);
}
