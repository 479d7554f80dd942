import { OCCUPANCIES } from '@nightlife/contract/enums';
import { LIVE_WINDOW_MS } from '@nightlife/contract/limits';
import type { RelatedPerson } from '@nightlife/contract/schemas/person';
import type { Radar, RadarFriend, RadarVenue } from '@nightlife/contract/schemas/radar';
import { NO_READING } from '../../services/radar/edited-radar';

export type RadarRow = { key: string } & (
  | { type: 'heading'; section: 'incoming' | 'out' | 'venues' | 'friends' | 'requested' }
  | { type: 'request'; person: RelatedPerson }
  | { type: 'friend'; friend: RadarFriend }
  | { type: 'venue'; entry: RadarVenue }
);

/** A saved Radar can be hours old, and must not say that someone is out who has long gone home. */
export function withoutStaleReadings(radar: Radar, now: number): Radar {
  const isLive = (at: string | null | undefined): boolean =>
    !!at && now - Date.parse(at) < LIVE_WINDOW_MS;
  return {
    ...radar,
    friends: radar.friends.map((friend) =>
      isLive(friend.outAt?.taggedAt) ? friend : { ...friend, outAt: null },
    ),
    venues: radar.venues.map((entry) =>
      isLive(entry.summary.latestAt) ? entry : { ...entry, summary: NO_READING },
    ),
  };
}

const heatOf = ({ summary }: RadarVenue): number =>
  summary.occupancy ? OCCUPANCIES.indexOf(summary.occupancy) : -1;

const hottestFirst = (a: RadarVenue, b: RadarVenue): number =>
  heatOf(b) - heatOf(a) || a.venue.name.localeCompare(b.venue.name);

const liveliestFirst = (a: RadarFriend, b: RadarFriend): number =>
  (b.outAt?.taggedAt ?? '').localeCompare(a.outAt?.taggedAt ?? '') ||
  Number(!!b.goingTo) - Number(!!a.goingTo) ||
  a.person.displayName.localeCompare(b.person.displayName);

function section(
  name: Extract<RadarRow, { type: 'heading' }>['section'],
  rows: RadarRow[],
): RadarRow[] {
  return rows.length > 0 ? [{ type: 'heading', key: name, section: name }, ...rows] : [];
}

/** What needs an answer, then what is happening now, then the rest. */
export function radarRows(radar: Radar): RadarRow[] {
  const friends = [...radar.friends].sort(liveliestFirst);
  const friendRow = (friend: RadarFriend): RadarRow => ({
    type: 'friend',
    key: friend.person.id,
    friend,
  });
  const requestRows = (friendship: 'incoming' | 'requested'): RadarRow[] =>
    radar[friendship].map((person) => ({
      type: 'request',
      key: person.id,
      person: { ...person, friendship },
    }));

  return [
    ...section('incoming', requestRows('incoming')),
    ...section('out', friends.filter((friend) => friend.outAt).map(friendRow)),
    ...section(
      'venues',
      [...radar.venues]
        .sort(hottestFirst)
        .map((entry) => ({ type: 'venue', key: entry.venue.id, entry })),
    ),
    ...section('friends', friends.filter((friend) => !friend.outAt).map(friendRow)),
    ...section('requested', requestRows('requested')),
  ];
}
