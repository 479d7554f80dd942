import type { Radar, RadarFriend, RadarVenue } from '@nightlife/contract/schemas/radar';
import type { VenueSummary } from '@nightlife/contract/schemas/venue';
import { randomUUID } from 'node:crypto';
import { aVenueRef } from './fixtures';

export function aFriend(
  displayName: string,
  { outSince, goingTo }: { outSince?: string; goingTo?: string } = {},
): RadarFriend {
  return {
    person: { id: randomUUID(), username: 'friend', displayName, avatarKey: null },
    outAt: outSince ? { venue: aVenueRef(), taggedAt: outSince } : null,
    goingTo: goingTo ? { partyId: randomUUID(), title: goingTo, venueName: 'Dock 9' } : null,
  };
}

export function aRadarVenue(name: string, reading: Partial<VenueSummary> = {}): RadarVenue {
  const summary = { occupancy: null, vibe: null, genderRatioWomenPct: null, latestAt: null };
  return {
    venue: aVenueRef({ name }),
    summary: { ...summary, postCount: 1, ...reading },
    alertWhenPacked: false,
  };
}

export function aRadar(changes: Partial<Radar> = {}): Radar {
  return { friends: [], venues: [], incoming: [], requested: [], ...changes };
}
