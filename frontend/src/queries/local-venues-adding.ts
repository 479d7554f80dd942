import { likeVenues } from '@nightlife/contract/rules/like-venues';
import { isLocal, roundForReads } from '@nightlife/contract/rules/distance';
import type { VenueInput } from '@nightlife/contract/schemas/venue';
import { randomUUID } from 'expo-crypto';
import { ApiError } from '../services/api/api-error';
import { request } from '../services/api/request';
import { findVenues } from '../services/venues/venue-index';
import { isOffline } from '../store/slices/connection';
import {
  noteVenue,
  refreshLocalVenues,
  useLocalVenues,
  type KnownVenue,
} from './local-venues-store';

/** The listed venues that someone who adds this one may have meant. */
export async function findLikeVenues(added: VenueInput): Promise<KnownVenue[]> {
  const { parts, centre } = useLocalVenues.getState();
  if (isOffline() || (centre && isLocal(centre, added)))
    return likeVenues(added, findVenues(parts, ''));
  const { items } = await request('GET /venues', { query: roundForReads(added) });
  return likeVenues(added, items);
}

export async function addVenue(body: VenueInput): Promise<KnownVenue> {
  const venue = await request('POST /venues', { body });
  noteVenue(venue);
  void refreshLocalVenues();
  return venue;
}

/** With the server out of reach, the venue is added when the post that names it goes out. */
export async function addVenueForPost(input: VenueInput): Promise<KnownVenue> {
  try {
    if (!isOffline()) return await addVenue(input);
  } catch (error) {
    if (!(error instanceof ApiError && error.isOutage)) throw error;
  }
  return { ...input, id: randomUUID(), city: '', unlisted: input };
}
