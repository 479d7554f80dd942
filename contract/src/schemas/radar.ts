import { z } from 'zod';
import { count, id, timestamp } from './common';
import { person } from './person';
import { reading } from './reading';
import { venueRef, venueSummary } from './venue';

const radarFriend = z.object({
  person,
  /** Where they posted from in the last three hours. */
  outAt: z
    .object({ venue: venueRef, taggedAt: timestamp, locationVerified: z.boolean() })
    .nullable(),
  /** The first of today's parties that they are going to. */
  goingTo: z
    .object({
      partyId: id,
      title: z.string(),
      venueName: z.string(),
      startsAt: timestamp,
      endsAt: timestamp,
      timeZone: z.string(),
    })
    .nullable(),
  alertWhenOut: z.boolean(),
});
export type RadarFriend = z.infer<typeof radarFriend>;

const radarVenue = z.object({
  venue: venueRef,
  summary: venueSummary,
  reading,
  alertWhenPacked: z.boolean(),
});
export type RadarVenue = z.infer<typeof radarVenue>;

export const radar = z.object({
  friends: z.array(radarFriend),
  /** By id, for the venues that friends are at. */
  readings: z.record(z.string(), reading),
  venues: z.array(radarVenue),
  /** The newest 500 of `incomingCount`. `GET /friend-requests` pages through them all. */
  incoming: z.array(person),
  incomingCount: count,
  requested: z.array(person),
});
export type Radar = z.infer<typeof radar>;

export const radarParams = z.object({ kind: z.enum(['user', 'venue']), id });
export const radarOptions = z.object({
  /** A venue's bell, which also tells of a newly listed party. */
  alertWhenPacked: z.boolean().optional(),
});
export const friendBell = z.object({ alertWhenOut: z.boolean() });

export const friendSuggestion = z.object({ person, party: z.object({ id, title: z.string() }) });
export type FriendSuggestion = z.infer<typeof friendSuggestion>;
