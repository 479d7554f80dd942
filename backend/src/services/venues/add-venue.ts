import { DAY_MS, VENUES_PER_DAY } from '@nightlife/contract/limits';
import type { Venue, VenueInput } from '@nightlife/contract/schemas/venue';
import type { Context } from '../../context';
import { venues } from '../../db/schema/venues';
import { newId } from '../plumbing/ids';
import type { Actor } from '../visibility/actor';
import { defineRollingLimit } from '../plumbing/rolling-limit';
import { transact } from '../plumbing/transact';
import { findSameVenues, lockVenueList } from './find-venue';
import { describePlace, type Place } from './place';
import { venueColumns } from './venue-columns';
import { venuesChanged } from './venue-signals';

const enforceDailyLimit = defineRollingLimit({
  owner: venues.addedBy,
  time: venues.createdAt,
  limit: VENUES_PER_DAY,
  windowMs: DAY_MS,
  message: `You can add ${VENUES_PER_DAY} venues a day. Try again later.`,
});

export function venueFields(input: VenueInput): Place & Pick<Venue, 'address' | 'category'> {
  return {
    ...describePlace(input),
    address: input.address || null,
    category: input.category || null,
  };
}

/** Adding a venue that is already listed gives that venue, and counts towards no limit. */
export function addVenue(context: Context, viewer: Actor, input: VenueInput): Promise<Venue> {
  const fields = venueFields(input);
  return transact(context, async (tx) => {
    await lockVenueList(tx);
    const [listed] = await findSameVenues(tx, fields);
    if (listed) return listed;
    await enforceDailyLimit(tx, viewer.id);
    const [added] = await tx.db
      .insert(venues)
      .values({
        ...fields,
        id: newId(),
        source: 'user',
        addedBy: viewer.id,
        createdAt: tx.clock.now(),
      })
      .returning(venueColumns);
    venuesChanged.send(tx, { added: { id: added!.id, cell: fields.cell } });
    return added!;
  });
}
