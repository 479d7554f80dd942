import type { FriendshipState } from '@nightlife/contract/enums';
import type { Radar } from '@nightlife/contract/schemas/radar';
import { useCallback } from 'react';
import { request } from '../services/api/request';
import { defineOutboxKind } from '../services/outbox/outbox';
import {
  withBellEdit,
  withFriendshipEdit,
  withVenueEdit,
  type BellEdit,
  type FriendshipEdit,
  type VenueEdit,
} from '../services/radar/edited-radar';
import { showError } from '../store/slices/overlays';
import { refreshPeople } from './people';
import { afterRadarChange, patchRadar, useRadarFact } from './radar';
import { showRefusal } from './refusals';

const venueOutbox = defineOutboxKind<VenueEdit, unknown>('radar-venue', {
  shape: { venue: { id: 'string', name: 'string' }, onRadar: 'boolean' },
  send({ payload: { venue, onRadar, alertWhenPacked } }) {
    const params = { kind: 'venue', id: venue.id } as const;
    return onRadar
      ? request('PUT /radar/:kind/:id', { params, body: { alertWhenPacked } })
      : request('DELETE /radar/:kind/:id', { params });
  },
  onSent(_, { payload }) {
    patchRadar((radar) => withVenueEdit(radar, payload));
    void afterRadarChange(payload.venue.id);
  },
  onRefused: (error, { payload }) => showRefusal(payload.venue.name, error),
});

const PERSON = { id: 'string', displayName: 'string' } as const;

const friendshipOutbox = defineOutboxKind<FriendshipEdit, void>('friendship', {
  shape: { person: PERSON, state: 'string' },
  async send({ payload: { person, state } }) {
    const params = { userId: person.id };
    await request(state === 'none' ? 'DELETE /friends/:userId' : 'PUT /friends/:userId', {
      params,
    });
    // The outcome depends on the other person too, so the edit shows until it has been read back.
    await Promise.all([afterRadarChange(person.id), refreshPeople()]);
  },
  onSent: () => undefined,
  onRefused: (error, { payload }) => showRefusal(payload.person.displayName, error),
});

const bellOutbox = defineOutboxKind<BellEdit, unknown>('friend-bell', {
  shape: { person: PERSON, alertWhenOut: 'boolean' },
  send: ({ payload: { person, alertWhenOut } }) =>
    request('PUT /friends/:userId/bell', { params: { userId: person.id }, body: { alertWhenOut } }),
  onSent: (_, { payload }) => patchRadar((radar) => withBellEdit(radar, payload)),
  onRefused: (error, { payload }) => showRefusal(payload.person.displayName, error),
});

const friendshipId = (userId: string): string => `friendship:${userId}`;

/** Adds a venue, removes it or sets its alert. It shows its own failure. */
export function editVenue(payload: VenueEdit): Promise<void> {
  const id = `radar-venue:${payload.venue.id}`;
  return venueOutbox.enqueue({ id, lane: 'radar-venues', payload }).catch(showError);
}

/** Asks, accepts, declines, withdraws or unfriends. It shows its own failure. */
export function editFriendship(payload: FriendshipEdit): Promise<void> {
  const id = friendshipId(payload.person.id);
  return friendshipOutbox.enqueue({ id, lane: 'friendships', payload }).catch(showError);
}

/** It shares the friendships' lane, so that it follows an Accept that is still waiting. */
export function editFriendBell(payload: BellEdit): Promise<void> {
  const id = `friend-bell:${payload.person.id}`;
  return bellOutbox.enqueue({ id, lane: 'friendships', payload }).catch(showError);
}

export function useFriendship(userId: string, saved: FriendshipState): FriendshipState {
  return friendshipOutbox.useItem(friendshipId(userId))?.payload.state ?? saved;
}

/** Gives the function that lays the viewer's unsent edits over their Radar. */
export function useRadarEdits(): (radar: Radar) => Radar {
  const venues = venueOutbox.useItems();
  const friendships = friendshipOutbox.useItems();
  const bells = bellOutbox.useItems();
  return useCallback(
    (saved) => {
      let radar = saved;
      for (const { payload } of venues) radar = withVenueEdit(radar, payload);
      for (const { payload } of friendships) radar = withFriendshipEdit(radar, payload);
      for (const { payload } of bells) radar = withBellEdit(radar, payload);
      return radar;
    },
    [venues, friendships, bells],
  );
}

export function useIsOnRadar(venueId: string): boolean {
  const edited = useRadarEdits();
  return (
    useRadarFact((radar) => edited(radar).venues.some(({ venue }) => venue.id === venueId)) ?? false
  );
}

/** How many friend requests wait for an answer. */
export function useRequestCount(): number {
  const edited = useRadarEdits();
  return useRadarFact((radar) => edited(radar).incomingCount) ?? 0;
}

export function wireRadarEdits(): void {
  venueOutbox.register();
  friendshipOutbox.register();
  bellOutbox.register();
}
