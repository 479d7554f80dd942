export interface AccountEvents {
  /** To the user's sockets, just before they are closed. */
  'account.closed': { reason: 'banned' | 'deleted' };
}
