import { activityHooks } from './activity/hooks';
import { chatHooks } from './chat/hooks';
import { orderHooks } from './orders/hooks';
import { partyHooks } from './parties/hooks';
import type { HookHandlers } from './plumbing/hooks';
import { postHooks } from './posts/hooks';
import { radarHooks } from './radar/hooks';

/** In the order in which they run, which is the order of locks: posts, parties, then chats. */
export const hookHandlers: HookHandlers[] = [
  postHooks,
  partyHooks,
  chatHooks,
  radarHooks,
  activityHooks,
  // Last, so that the others can still tell who had paid for a cancelled party.
  orderHooks,
];
