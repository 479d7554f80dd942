import type { FriendshipState, Occupancy } from '@nightlife/contract/enums';
import { perServer, type Context } from '../../context';

/** All that a service tells the services above it. */
export interface Hooks {
  /** A name, photo or standing changed. Deleting an account starts with `hidden`. */
  'person.changed': { userId: string; change: 'edited' | 'hidden' | 'restored' };
  'privacy.changed': { userId: string; wasListedAsGoing: boolean };
  /** `userId` acted, and `state` is now their side of it. */
  'friendship.changed': { userId: string; otherId: string; state: FriendshipState };
  'block.changed': { userId: string; otherId: string; isBlocked: boolean };

  'post.published': { postId: string; authorId: string; venueId: string; occupancy: Occupancy };
  /** They were deleted, hidden or restored, or lost their author's name. */
  'posts.changed': { postIds: string[]; lostName?: true };
  'post.liked': { postId: string; authorId: string; userId: string; isLiked: boolean };

  'rsvp.changed': { partyId: string; userId: string; isGoing: boolean };
  /** It was published for the first time. */
  'party.listed': { partyId: string };
  /** Its standing changed, or anything that a ticket shows of it. */
  'party.edited': { partyId: string };
  /** Its time or venue changed. */
  'party.moved': { partyId: string };
  'party.cancelled': { partyId: string };
}

export type HookHandlers = {
  [Name in keyof Hooks]?: (tx: Context, payload: Hooks[Name]) => Promise<unknown>;
};

const handlersOf = perServer((): HookHandlers[] => []);

export function installHooks(context: Context, handlers: HookHandlers[]): void {
  handlersOf(context).push(...handlers);
}

/** The handlers take turns inside the caller's transaction, so one that fails undoes it all. */
export async function runHooks<Name extends keyof Hooks>(
  tx: Context,
  name: Name,
  payload: Hooks[Name],
): Promise<void> {
  if (!tx.deferred) throw new Error('runHooks needs a transaction.');
  for (const handlers of handlersOf(tx)) await handlers[name]?.(tx, payload);
}
