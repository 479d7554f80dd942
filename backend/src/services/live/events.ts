import type { LiveEventName, LiveEvents } from '@nightlife/contract/events';
import type { Context } from '../../context';
import { defineSignal } from '../plumbing/signals';

/** These take something from a user's sight. */
const VITAL_EVENTS: LiveEventName[] = [
  'message.status',
  'messages.changed',
  'conversation.lost',
  'notification.withdrawn',
];
const isVital = ({ event }: { event: LiveEventName }): boolean => VITAL_EVENTS.includes(event);

export const eventEmitted = defineSignal<{
  rooms: string[];
  except: string[];
  event: LiveEventName;
  payload: unknown;
}>('event.emitted', isVital);

export const eventsEmittedToEach = defineSignal<{
  event: LiveEventName;
  payloads: [userId: string, payload: unknown][];
  exceptSessionId?: string;
}>('events.emitted-to-each', isVital);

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

/** Gives each user a payload of their own. The session that caused the change needs no echo. */
export function emitToEach<Name extends LiveEventName>(
  context: Context,
  event: Name,
  payloads: [userId: string, payload: LiveEvents[Name]][],
  exceptSessionId?: string,
): void {
  if (payloads.length > 0) eventsEmittedToEach.send(context, { event, payloads, exceptSessionId });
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
