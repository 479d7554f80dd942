import type { FriendshipState } from '../enums';
import { HOUR_MS } from '../limits';

/** A post reaches strangers' view of its author's profile only at this age. */
export const STRANGER_DELAY_MS = 6 * HOUR_MS;
export const MAX_WATCHED_PROFILES = 5;

export function seesWholeProfile({ friendship }: { friendship: FriendshipState }): boolean {
  return friendship === 'friends' || friendship === 'self';
}
