import { z } from 'zod';
import { id, timestamp } from './common';
import { person } from './person';
import { venueRef, venueSummary } from './venue';

const radarFriend = z.object({
  person,
  /** Where they posted from in the last three hours. */
  outAt: z.object({ venue: venueRef, taggedAt: timestamp }).nullable(),
  goingTo: z.object({ partyId: id, title: z.string(), venueName: z.string() }).nullable(),
});
export type RadarFriend = z.infer<typeof radarFriend>;

const radarVenue = z.object({
  venue: venueRef,
  summary: venueSummary,
  alertWhenPacked: z.boolean(),
});
export type RadarVenue = z.infer<typeof radarVenue>;

export const radar = z.object({
  friends: z.array(radarFriend),
  venues: z.array(radarVenue),
  incoming: z.array(person),
  requested: z.array(person),
});
export type Radar = z.infer<typeof radar>;

export const radarParams = z.object({ kind: z.enum(['user', 'venue']), id });
export const radarOptions = z.object({ alertWhenPacked: z.boolean().optional() });
