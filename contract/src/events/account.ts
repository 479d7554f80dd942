import type { Me } from '../schemas/account';

export interface AccountEvents {
  /** To the user's devices, after a change to their profile, settings or standing. */
  'me.changed': Me;
  /** To the user's sockets, just before they are closed. */
  'account.closed': { reason: 'banned' | 'deleted' };
}
