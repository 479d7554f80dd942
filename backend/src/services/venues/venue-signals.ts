import type { Venue } from '@nightlife/contract/schemas/venue';
import type { Context } from '../../context';
import { eventEmitted } from '../live/events';
import { screenRoom } from '../live/watchers';
import { defineSignal } from '../plumbing/signals';

/** Names the venue where just one was added. */
export const venuesChanged = defineSignal<{ added?: { id: string; cell: number } }>(
  'venues.changed',
);

/** Call it in the transaction that changes any number of venues, anywhere. */
export function announceVenues(tx: Context): void {
  venuesChanged.send(tx, {});
}

/** Call it in the transaction that corrects a venue, or with null in the one that removes it. */
export function announceVenue(tx: Context, venueId: string, venue: Venue | null): void {
  announceVenues(tx);
  const rooms = [screenRoom('venue', venueId)];
  eventEmitted.send(tx, { rooms, except: [], event: 'venue.changed', payload: { venueId, venue } });
}
