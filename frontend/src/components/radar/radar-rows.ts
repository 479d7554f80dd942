import { LIVE_WINDOW_MS } from '@nightlife/contract/limits';
import { ageReading, heatOf, NO_READING, type Reading } from '@nightlife/contract/rules/reading';
import type { RelatedPerson } from '@nightlife/contract/schemas/person';
import type { Radar, RadarFriend, RadarVenue } from '@nightlife/contract/schemas/radar';
import type { VenueRef } from '@nightlife/contract/schemas/venue';

const REQUESTS_SHOWN = 3;

type Section = 'out' | 'going' | 'incoming' | 'venues' | 'friends' | 'requested';

export type RadarRow = { key: string } & (
  | { type: 'heading'; section: Section }
  | { type: 'atVenue'; venue: VenueRef; reading: Reading; friends: RadarFriend[] }
  | { type: 'atParty'; party: NonNullable<RadarFriend['goingTo']>; friends: RadarFriend[] }
  | { type: 'request'; person: RelatedPerson }
  | { type: 'allRequests'; count: number }
  | { type: 'friend'; friend: RadarFriend }
  | { type: 'venue'; entry: RadarVenue }
);

/** A saved Radar can be hours old, and must not say that someone is out who has long gone home. */
export function agedRadar(radar: Radar, now: number): Radar {
  return {
    ...radar,
    friends: radar.friends.map(({ outAt, goingTo, ...friend }) => ({
      ...friend,
      outAt: outAt && now - Date.parse(outAt.taggedAt) < LIVE_WINDOW_MS ? outAt : null,
      goingTo: goingTo && now < Date.parse(goingTo.endsAt) ? goingTo : null,
    })),
    venues: radar.venues.map((entry) => ({ ...entry, reading: ageReading(entry.reading, now) })),
  };
}

/** The largest group comes first. Friends for whom `placeOf` gives nothing are left out. */
function gather(
  friends: RadarFriend[],
  placeOf: (friend: RadarFriend) => string | undefined,
): RadarFriend[][] {
  const groups = new Map<string, RadarFriend[]>();
  for (const friend of friends) {
    const id = placeOf(friend);
    if (id) groups.set(id, [...(groups.get(id) ?? []), friend]);
  }
  return [...groups.values()].sort((a, b) => b.length - a.length);
}

function venueGroups(friends: RadarFriend[], readings: Radar['readings'], now: number): RadarRow[] {
  return gather(friends, ({ outAt }) => outAt?.venue.id).map((group) => {
    const { venue } = group[0]!.outAt!;
    const reading = ageReading(readings[venue.id] ?? NO_READING, now);
    return { type: 'atVenue', key: `at:${venue.id}`, venue, reading, friends: group };
  });
}

/** A friend who has arrived at their party's venue is shown there alone. */
function partyGroups(friends: RadarFriend[]): RadarRow[] {
  const onTheirWay = friends.filter(
    ({ outAt, goingTo }) => outAt?.venue.name !== goingTo?.venueName,
  );
  return gather(onTheirWay, ({ goingTo }) => goingTo?.partyId).map((group) => {
    const party = group[0]!.goingTo!;
    return { type: 'atParty', key: party.partyId, party, friends: group };
  });
}

function requestRows(radar: Radar, friendship: 'incoming' | 'requested'): RadarRow[] {
  return radar[friendship].map((person) => ({
    type: 'request',
    key: person.id,
    person: { ...person, friendship },
  }));
}

function incomingRows(radar: Radar): RadarRow[] {
  const rows = requestRows(radar, 'incoming').slice(0, REQUESTS_SHOWN);
  const count = radar.incomingCount;
  return count > rows.length ? [...rows, { type: 'allRequests', key: 'allRequests', count }] : rows;
}

function section(name: Section, rows: RadarRow[]): RadarRow[] {
  return rows.length > 0 ? [{ type: 'heading', key: name, section: name }, ...rows] : [];
}

/** Tonight, then what needs an answer, then the rest. */
export function radarRows(radar: Radar, now: number): RadarRow[] {
  const friends = [...radar.friends].sort((a, b) =>
    a.person.displayName.localeCompare(b.person.displayName),
  );
  const venues = [...radar.venues].sort(
    (a, b) =>
      heatOf(b.reading, now) - heatOf(a.reading, now) || a.venue.name.localeCompare(b.venue.name),
  );
  const withoutPlans = friends.filter(({ outAt, goingTo }) => !outAt && !goingTo);
  return [
    ...section('out', venueGroups(friends, radar.readings, now)),
    ...section('going', partyGroups(friends)),
    ...section('incoming', incomingRows(radar)),
    ...section(
      'venues',
      venues.map((entry) => ({ type: 'venue', key: entry.venue.id, entry })),
    ),
    ...section(
      'friends',
      withoutPlans.map((friend) => ({ type: 'friend', key: friend.person.id, friend })),
    ),
    ...section('requested', requestRows(radar, 'requested')),
  ];
}
