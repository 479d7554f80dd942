import { NO_READING, type Reading } from '@nightlife/contract/rules/reading';
import type { Radar, RadarFriend, RadarVenue } from '@nightlife/contract/schemas/radar';
import { randomUUID } from 'node:crypto';
import { aVenueRef, minutesAgo } from './fixtures';

export function aFriend(displayName: string, changes: Partial<RadarFriend> = {}): RadarFriend {
  const person = { id: randomUUID(), username: 'friend', displayName, avatarKey: null };
  return { person, outAt: null, goingTo: null, alertWhenOut: false, ...changes };
}

export function outAt(venue = aVenueRef(), minutes = 12, locationVerified = true) {
  return { outAt: { venue, taggedAt: minutesAgo(minutes), locationVerified } };
}

export function goingTo(title: string, endsInMinutes = 240) {
  const times = { startsAt: minutesAgo(60), endsAt: minutesAgo(-endsInMinutes), timeZone: 'UTC' };
  return { goingTo: { partyId: randomUUID(), title, venueName: 'Dock 9', ...times } };
}

export function aRadarVenue(name: string, reading: Reading = NO_READING): RadarVenue {
  const { occupancy, vibe, latestAt, peopleCount: postCount } = reading;
  return {
    venue: aVenueRef({ name }),
    summary: { occupancy, vibe, latestAt, postCount, genderRatioWomenPct: null },
    reading,
    alertWhenPacked: false,
  };
}

export function aRadar(changes: Partial<Radar> = {}): Radar {
  const incomingCount = changes.incoming?.length ?? 0;
  return {
    friends: [],
    readings: {},
    venues: [],
    incoming: [],
    incomingCount,
    requested: [],
    ...changes,
  };
}
