import { z } from 'zod';
import { PLACE_SORTS } from '../rules/filters';
import { id, mediaKey, pageQuery, timestamp } from './common';
import { person } from './person';
import { feedView } from './post';
import { reading } from './reading';
import { opening, venueRef } from './venue';

const partyTonight = z.object({ id, title: z.string(), startsAt: timestamp, endsAt: timestamp });
export type PartyTonight = z.infer<typeof partyTonight>;

/** A venue as it is right now. */
export const place = reading.extend({
  venue: venueRef.extend({ category: z.string().nullable(), timeZone: z.string() }),
  /** From the request's point. Null without one, and in events. */
  distanceM: z.number().nullable(),
  /** Of the latest post in the reading. */
  photoKey: mediaKey.nullable(),
  blurhash: z.string().nullable(),
  /** Those whose latest post of the last three hours is from here. */
  friends: z.array(person),
  party: partyTonight.nullable(),
});
export type Place = z.infer<typeof place>;

export const nearbyPlace = place.extend({ opening: opening.nullable() });
export type NearbyPlace = z.infer<typeof nearbyPlace>;

export const placesQuery = feedView
  .safeExtend({ ...pageQuery.shape, sort: z.enum(PLACE_SORTS).default('hot') })
  .refine(
    ({ sort, lat, lng }) => sort !== 'near' || (lat !== undefined && lng !== undefined),
    'Sorting by distance needs lat and lng.',
  );
export type PlacesQuery = z.infer<typeof placesQuery>;
