export const SCREEN_ROOM_PREFIX = 'screen:';

/** The Socket.IO room of those who have a venue, post or party on screen. */
export function screenRoom(kind: 'venue' | 'post' | 'party', id: string): string {
  return `${SCREEN_ROOM_PREFIX}${kind}:${id}`;
}
