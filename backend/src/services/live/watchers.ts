import type { LiveEventName, LiveEvents } from '@nightlife/contract/events';
import type { Context } from '../../context';
import { eventEmitted } from './events';

export const SCREEN_ROOM_PREFIX = 'screen:';

/** The Socket.IO room of those who have a venue, post or party on screen. */
export function screenRoom(kind: 'venue' | 'post' | 'party', id: string): string {
  return `${SCREEN_ROOM_PREFIX}${kind}:${id}`;
}

/** Anyone can watch any id, so the payload must hold nothing private. */
export function emitToPartyWatchers<Name extends LiveEventName>(
  context: Context,
  partyId: string,
  event: Name,
  payload: LiveEvents[Name],
): void {
  eventEmitted.send(context, { rooms: [screenRoom('party', partyId)], except: [], event, payload });
}
