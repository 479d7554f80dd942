import type { LiveEventName, LiveEvents } from '@nightlife/contract/events';
import type { Context } from '../../context';
import { defineSignal } from '../plumbing/signals';

export const eventEmitted = defineSignal<{
  rooms: string[];
  except: string[];
  event: LiveEventName;
  payload: unknown;
}>('event.emitted', ({ event }) => event === 'message.status');

export const membershipChanged = defineSignal<{
  userIds: string[];
  room: string;
  isMember: boolean;
}>('membership.changed', () => true);

export const GROUP_PREFIX = 'group:';

/** The Socket.IO room that holds all of one user's sockets. */
export const userRoom = (userId: string): string => `user:${userId}`;
/** The Socket.IO room behind a name given to `joinRoom` or `emitToRoom`. */
export const groupRoom = (name: string): string => GROUP_PREFIX + name;

export function emitToUsers<Name extends LiveEventName>(
  context: Context,
  userIds: readonly string[],
  event: Name,
  payload: LiveEvents[Name],
): void {
  // To Socket.IO, no rooms means everyone.
  if (userIds.length === 0) return;
  eventEmitted.send(context, { rooms: userIds.map(userRoom), except: [], event, payload });
}

/** A socket that is in several of the rooms gets the event once. */
export function emitToRoom<Name extends LiveEventName>(
  context: Context,
  room: string | readonly string[],
  event: Name,
  payload: LiveEvents[Name],
  exceptUserIds: readonly string[] = [],
): void {
  const rooms = [room].flat().map(groupRoom);
  if (rooms.length === 0) return;
  eventEmitted.send(context, { rooms, except: exceptUserIds.map(userRoom), event, payload });
}

/** Moves the users' open sockets. Sockets that connect later get it from a feature's `roomsOf`. */
export function joinRoom(context: Context, userIds: readonly string[], room: string): void {
  membershipChanged.send(context, { userIds: [...userIds], room, isMember: true });
}

export function leaveRoom(context: Context, userIds: readonly string[], room: string): void {
  membershipChanged.send(context, { userIds: [...userIds], room, isMember: false });
}
