import type { Point } from '@nightlife/contract/rules/distance';
import { NO_READING, type Reading } from '@nightlife/contract/rules/reading';
import type { Me, Tokens } from '@nightlife/contract/schemas/account';
import type { List } from '@nightlife/contract/schemas/common';
import type { Person } from '@nightlife/contract/schemas/person';
import type { Place } from '@nightlife/contract/schemas/place';
import type { Post } from '@nightlife/contract/schemas/post';
import type { VenueDetail, VenueRef } from '@nightlife/contract/schemas/venue';
import { randomUUID } from 'node:crypto';

export const BERLIN = { lat: 52.52, lng: 13.405 };
const YEAR_2100 = 4_102_444_800;

function user(number: number, displayName: string): Me & Person {
  return {
    id: `00000000-0000-4000-8000-00000000000${number}`,
    username: displayName.toLowerCase(),
    email: `${displayName.toLowerCase()}@example.com`,
    displayName,
    birthDate: '1995-04-12',
    gender: 'prefer_not_to_say',
    avatarKey: null,
    profileComplete: true,
    isModerator: false,
    notifications: { directMessages: true, partyUpdates: true, venueAlerts: true, friends: true },
    privacy: { findableByName: true, listedAsGoing: true, strangersMayMessage: true },
    isHidden: false,
    version: 1,
    termsAcceptedAt: '2024-01-01T00:00:00.000Z',
    createdAt: '2024-01-01T00:00:00.000Z',
  };
}

export const ada = user(1, 'Ada');
export const ben = user(2, 'Ben');

/** The same every time. A refresh moves on to the next `generation`. */
export function tokensOf({ id }: { id: string }, generation = 0): Tokens {
  const claims = JSON.stringify({ sub: id, sid: `session-${id}`, exp: YEAR_2100, generation });
  return {
    accessToken: `header.${Buffer.from(claims).toString('base64url')}.signature`,
    refreshToken: id,
  };
}

export function personOf({ id, username, displayName, avatarKey }: Person): Person {
  return { id, username, displayName, avatarKey };
}

export function aVenueRef(changes: Partial<VenueRef> = {}): VenueRef {
  return { id: randomUUID(), name: 'Neon Cellar', city: 'Berlin', ...BERLIN, ...changes };
}

export function minutesAgo(minutes: number): string {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}

export function aPost(changes: Partial<Post> = {}): Post {
  const taggedAt = changes.createdAt ?? minutesAgo(0);
  return {
    id: randomUUID(),
    clientId: randomUUID(),
    author: personOf(ben),
    named: true,
    queue: null,
    night: taggedAt.slice(0, 10),
    venue: aVenueRef(),
    photoKey: 'photo',
    blurhash: 'L00000fQfQfQfQfQfQfQfQfQfQfQ',
    caption: null,
    occupancy: 'busy',
    vibe: 'lively',
    music: null,
    genderRatioWomenPct: null,
    locationVerified: true,
    fromLibrary: false,
    status: 'published',
    taggedAt,
    createdAt: taggedAt,
    likeCount: 0,
    likedByMe: false,
    ...changes,
  };
}

/** A crowd of three that says "busy", just now. */
export function aReading(changes: Partial<Reading> = {}): Reading {
  const crowd = { peopleCount: 3, agreeCount: 3, peopleByAge: [3], level: 2, weight: 3 };
  return {
    ...NO_READING,
    ...crowd,
    occupancy: 'busy',
    vibe: 'lively',
    latestAt: minutesAgo(0),
    ...changes,
  };
}

export function aPlace(name: string, changes: Partial<Place> = {}, at: Point = BERLIN): Place {
  return {
    ...aReading(),
    venue: { ...aVenueRef({ name, ...at }), category: 'bar', timeZone: 'Europe/Berlin' },
    distanceM: null,
    photoKey: 'photo',
    blurhash: null,
    friends: [],
    party: null,
    ...changes,
  };
}

/** A venue that nobody has posted from. */
export function aVenueDetail(changes: Partial<VenueDetail> = {}): VenueDetail {
  return {
    ...aVenueRef(),
    address: null,
    category: null,
    timeZone: 'Europe/Berlin',
    source: 'user',
    summary: {
      occupancy: null,
      vibe: null,
      genderRatioWomenPct: null,
      postCount: 0,
      latestAt: null,
    },
    reading: NO_READING,
    friends: [],
    occupancyHistory: [],
    coverPhotoKey: null,
    onRadar: false,
    website: null,
    openingHours: null,
    opening: null,
    usual: [],
    ...changes,
  };
}

export function listOf<Item>(items: Item[], nextCursor: string | null = null): List<Item> {
  return { items, nextCursor };
}

/** A promise that the test settles, for a reply that has to be slow. */
export function deferred<Value = void>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((settle) => (resolve = settle));
  return { promise, resolve };
}
