import { z } from 'zod';
import { OCCUPANCIES, VIBES } from '../enums';
import { TEXT_LIMITS } from '../limits';
import { count, id, latitude, longitude, mediaKey, text, timestamp } from './common';

export const city = z.object({
  name: z.string(),
  /** In the United States, where many cities share a name. */
  state: z.string().optional(),
  country: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type City = z.infer<typeof city>;

export const venueRef = z.object({
  id,
  name: z.string(),
  city: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type VenueRef = z.infer<typeof venueRef>;

export const venue = venueRef.extend({
  address: z.string().nullable(),
  category: z.string().nullable(),
  timeZone: z.string(),
  source: z.enum(['osm', 'import', 'user']),
});
export type Venue = z.infer<typeof venue>;

export const nearbyVenue = venue.extend({ distanceM: z.number().nullable() });
export type NearbyVenue = z.infer<typeof nearbyVenue>;

/** What the last three hours of posts say about a venue. */
export const venueSummary = z.object({
  occupancy: z.enum(OCCUPANCIES).nullable(),
  vibe: z.enum(VIBES).nullable(),
  genderRatioWomenPct: z.number().nullable(),
  postCount: count,
  latestAt: timestamp.nullable(),
});
export type VenueSummary = z.infer<typeof venueSummary>;

export const venueDetail = venue.extend({
  summary: venueSummary,
  /** Oldest first, one entry per half hour that has posts; level runs from 0 (empty) to 3. */
  occupancyHistory: z.array(z.object({ at: timestamp, level: z.number() })),
  coverPhotoKey: mediaKey.nullable(),
  onRadar: z.boolean(),
});
export type VenueDetail = z.infer<typeof venueDetail>;

export const hotVenue = z.object({
  venue: venueRef,
  occupancy: z.enum(OCCUPANCIES),
  peopleCount: count,
  photoKey: mediaKey,
  latestAt: timestamp,
});
export type HotVenue = z.infer<typeof hotVenue>;

export const venueInput = z.object({
  name: text('Venue name', TEXT_LIMITS.venueName, 1),
  lat: latitude,
  lng: longitude,
  address: text('Address', TEXT_LIMITS.address).nullish(),
  category: text('Category', TEXT_LIMITS.category).nullish(),
});
export type VenueInput = z.infer<typeof venueInput>;
