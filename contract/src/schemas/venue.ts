import { z } from 'zod';
import { OCCUPANCIES, VIBES } from '../enums';
import { TEXT_LIMITS } from '../limits';
import { GENRES } from '../rules/music';
import type { LocalVenues } from '../rules/venue-parts';
import { count, id, latitude, line, longitude, mediaKey, timestamp } from './common';
import { person } from './person';
import { reading } from './reading';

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

/** The latest tags of the last three hours. */
export const venueSummary = z.object({
  occupancy: z.enum(OCCUPANCIES).nullable(),
  vibe: z.enum(VIBES).nullable(),
  genderRatioWomenPct: z.number().nullable(),
  postCount: count,
  latestAt: timestamp.nullable(),
});
export type VenueSummary = z.infer<typeof venueSummary>;

/** All of a venue's page that follows from its posts of the last day. */
const venueNow = z.object({
  summary: venueSummary,
  reading,
  /** Those whose latest post of the last three hours is from here. */
  friends: z.array(person),
  /** Oldest first, one entry per half hour that has posts; level runs from 0 (empty) to 3. */
  occupancyHistory: z.array(z.object({ at: timestamp, level: z.number() })),
  coverPhotoKey: mediaKey.nullable(),
});
export type VenueNow = z.infer<typeof venueNow>;

/** Whether a venue is open, and until when that holds. Null where no change is in sight. */
export const opening = z.object({ isOpen: z.boolean(), until: timestamp.nullable() });
export type Opening = z.infer<typeof opening>;

/** The fullest hour of one night of the week, going by past weeks. */
const usualNight = z.object({
  /** The day of the night's evening, from 0 (Sunday) to 6. */
  weekday: z.int(),
  /** On the venue's clock, from 0 to 23. */
  hour: z.int(),
  occupancy: z.enum(OCCUPANCIES),
  genre: z.enum(GENRES).nullable(),
});
export type UsualNight = z.infer<typeof usualNight>;

export const venueDetail = venue.extend({
  ...venueNow.shape,
  website: z.string().nullable(),
  openingHours: z.string().nullable(),
  /** Null where the hours are missing or cannot be read. */
  opening: opening.nullable(),
  /** Tonight's weekday first, then the following ones. */
  usual: z.array(usualNight),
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
  name: line('Venue name', TEXT_LIMITS.venueName, 1),
  lat: latitude,
  lng: longitude,
  address: line('Address', TEXT_LIMITS.address).nullish(),
  category: line('Category', TEXT_LIMITS.category).nullish(),
});
export type VenueInput = z.infer<typeof venueInput>;

const MAX_HELD_PARTS = 2000;

export const localVenuesInput = z.object({
  lat: latitude,
  lng: longitude,
  /** The versions of the parts that the device holds. */
  held: z.array(z.string().max(32)).max(MAX_HELD_PARTS).optional(),
});

const nullableText = z.string().nullable();
/** Id, name, latitude, longitude, city, address and category. */
const venueRow = z.tuple([
  id,
  z.string(),
  z.number(),
  z.number(),
  z.string(),
  nullableText,
  nullableText,
]);

export const localVenues = z.object({
  kept: z.array(z.string()),
  parts: z.array(z.object({ version: z.string(), hasOsm: z.boolean(), venues: z.array(venueRow) })),
}) satisfies z.ZodType<LocalVenues>;
