import type { FriendshipState } from '@nightlife/contract/enums';
import type { LiveEvents } from '@nightlife/contract/events';
import { NO_READING } from '@nightlife/contract/rules/reading';
import type { Person } from '@nightlife/contract/schemas/person';
import type { Radar } from '@nightlife/contract/schemas/radar';
import type { VenueRef } from '@nightlife/contract/schemas/venue';

const NO_SUMMARY = {
  occupancy: null,
  vibe: null,
  genderRatioWomenPct: null,
  postCount: 0,
  latestAt: null,
};

export interface VenueEdit {
  venue: VenueRef;
  onRadar: boolean;
  /** Left out, it stays as it is. */
  alertWhenPacked?: boolean;
}

export interface FriendshipEdit {
  person: Person;
  /** What asking, accepting or ending is expected to lead to. */
  state: Extract<FriendshipState, 'requested' | 'friends' | 'none'>;
}

export interface BellEdit {
  person: Person;
  alertWhenOut: boolean;
}

export function withVenueEdit(radar: Radar, { venue, onRadar, alertWhenPacked }: VenueEdit): Radar {
  const known = radar.venues.find((entry) => entry.venue.id === venue.id);
  const others = radar.venues.filter((entry) => entry !== known);
  const entry = known ?? {
    venue,
    summary: NO_SUMMARY,
    reading: NO_READING,
    alertWhenPacked: false,
  };
  const edited = { ...entry, alertWhenPacked: alertWhenPacked ?? entry.alertWhenPacked };
  return { ...radar, venues: onRadar ? [...others, edited] : others };
}

/** Someone who is in the list keeps their place, and a newcomer leads it. Null takes them out. */
export function withListed(people: Person[], userId: string, person: Person | null): Person[] {
  if (person && !people.some(({ id }) => id === userId)) return [person, ...people];
  return people.flatMap((listed) => (listed.id === userId ? (person ?? []) : listed));
}

export function withPerson(radar: Radar, change: LiveEvents['radar.person']): Radar {
  const { userId, friendship, entry, incomingCount } = change;
  const personIf = (state: FriendshipState): Person | null =>
    friendship === state && entry ? entry.person : null;
  const others = radar.friends.filter(({ person }) => person.id !== userId);
  return {
    ...radar,
    friends: friendship === 'friends' && entry ? [...others, entry] : others,
    incoming: withListed(radar.incoming, userId, personIf('incoming')),
    requested: withListed(radar.requested, userId, personIf('requested')),
    incomingCount,
  };
}

export function withFriendshipEdit(radar: Radar, { person, state }: FriendshipEdit): Radar {
  const known = radar.friends.find((friend) => friend.person.id === person.id);
  const wasWaiting = radar.incoming.some(({ id }) => id === person.id);
  return withPerson(radar, {
    userId: person.id,
    friendship: state,
    entry: known ?? { person, outAt: null, goingTo: null, alertWhenOut: false },
    incomingCount: radar.incomingCount - Number(wasWaiting),
  });
}

export function withBellEdit(radar: Radar, { person, alertWhenOut }: BellEdit): Radar {
  const friends = radar.friends.map((friend) =>
    friend.person.id === person.id ? { ...friend, alertWhenOut } : friend,
  );
  return { ...radar, friends };
}

export function withReading(
  radar: Radar,
  { venueId, summary, reading }: LiveEvents['venue.now'],
): Radar {
  return {
    ...radar,
    // It can arrive just before the news that a friend is there.
    readings: { ...radar.readings, [venueId]: reading },
    venues: radar.venues.map((entry) =>
      entry.venue.id === venueId ? { ...entry, summary, reading } : entry,
    ),
  };
}
