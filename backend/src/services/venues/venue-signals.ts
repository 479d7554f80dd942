import type { Venue } from '@nightlife/contract/schemas/venue';
import type { Context } from '../../context';
import { eventEmitted } from '../live/events';
import { screenRoom } from '../live/watchers';
import { cachesStale, defineSignal } from '../plumbing/signals';

export const venueAdded = defineSignal<{ cell: number }>('venue.added');

/** Call it in the transaction that changes any number of venues, anywhere. */
export function announceVenues(tx: Context): void {
  cachesStale.send(tx, null);
}

/** Call it in the transaction that corrects a venue, or with null in the one that removes it. */
export function announceVenue(tx: Context, venueId: string, venue: Venue | null): void {
  announceVenues(tx);
  const rooms = [screenRoom('venue', venueId)];
  eventEmitted.send(tx, { rooms, except: [], event: 'venue.changed', payload: { venueId, venue } });
}
