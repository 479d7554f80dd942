import type { Me, Tokens } from '@nightlife/contract/schemas/account';
import type { List } from '@nightlife/contract/schemas/common';
import type { Person } from '@nightlife/contract/schemas/person';
import type { Post } from '@nightlife/contract/schemas/post';
import type { VenueRef } from '@nightlife/contract/schemas/venue';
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
    notifications: { directMessages: true, partyUpdates: true, venueAlerts: true },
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

export function listOf<Item>(items: Item[], nextCursor: string | null = null): List<Item> {
  return { items, nextCursor };
}

/** A promise that the test settles, for a reply that has to be slow. */
export function deferred<Value = void>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((settle) => (resolve = settle));
  return { promise, resolve };
}
