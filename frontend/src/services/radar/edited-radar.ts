import type { FriendshipState } from '@nightlife/contract/enums';
import type { Person } from '@nightlife/contract/schemas/person';
import type { Radar } from '@nightlife/contract/schemas/radar';
import type { VenueRef } from '@nightlife/contract/schemas/venue';

export const NO_READING = {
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

export function withVenueEdit(radar: Radar, { venue, onRadar, alertWhenPacked }: VenueEdit): Radar {
  const known = radar.venues.find((entry) => entry.venue.id === venue.id);
  const others = radar.venues.filter((entry) => entry !== known);
  const entry = known ?? { venue, summary: NO_READING, alertWhenPacked: false };
  const edited = { ...entry, alertWhenPacked: alertWhenPacked ?? entry.alertWhenPacked };
  return { ...radar, venues: onRadar ? [...others, edited] : others };
}

export function withFriendshipEdit(radar: Radar, { person, state }: FriendshipEdit): Radar {
  const isOther = ({ id }: Person): boolean => id !== person.id;
  const known = radar.friends.find((friend) => !isOther(friend.person));
  const friends = radar.friends.filter((friend) => friend !== known);
  const requested = radar.requested.filter(isOther);
  return {
    ...radar,
    friends:
      state === 'friends' ? [...friends, known ?? { person, outAt: null, goingTo: null }] : friends,
    requested: state === 'requested' ? [person, ...requested] : requested,
    incoming: radar.incoming.filter(isOther),
  };
}
