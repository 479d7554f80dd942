import { MINUTE_MS } from '@nightlife/contract/limits';
import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { perServer, type Context } from '../../context';
import { prepared } from '../../db/prepared';
import { sessions } from '../../db/schema/auth';
import { users } from '../../db/schema/users';
import { cachesStale, defineSignal } from '../plumbing/signals';
import type { Claims } from './access-tokens';

/** The signed-in person behind a request or a socket. */
export interface Viewer {
  id: string;
  isModerator: boolean;
  isBanned: boolean;
  profileComplete: boolean;
}

/** Send it when an account is banned, unbanned or deleted. It also closes the account's sockets. */
export const accountChanged = defineSignal<{ userId: string }>('account.changed', () => true);

/** Voids the session's access tokens and closes its sockets. */
export const sessionEnded = defineSignal<{ userId: string; sessionId: string }>(
  'session.ended',
  () => true,
);

type UserRow = typeof users.$inferSelect;

export function toViewer(
  context: Context,
  user: Pick<UserRow, 'id' | 'email' | 'displayName' | 'bannedAt'>,
): Viewer {
  return {
    id: user.id,
    isModerator: user.email !== null && context.config.MODERATOR_EMAILS.includes(user.email),
    isBanned: user.bannedAt !== null,
    profileComplete: user.displayName !== null,
  };
}

const { id, email, displayName, bannedAt } = users;
const selectAccount = prepared((db) =>
  db
    .select({ id, email, displayName, bannedAt })
    .from(sessions)
    .innerJoin(users, eq(id, sessions.userId))
    .where(and(eq(sessions.id, sql.placeholder('sessionId')), eq(id, sql.placeholder('userId')))),
);

// Holding the promise means that a change also drops a read that is still on its way.
type ViewerBySession = Map<string, Promise<Viewer | null>>;

const cacheOf = perServer(
  () => new LRUCache<string, ViewerBySession>({ max: 100_000, ttl: 10 * MINUTE_MS }),
);

export function keepViewersFresh(context: Context): void {
  const forget = ({ userId }: { userId: string }): void => void cacheOf(context).delete(userId);
  accountChanged.listen(context, forget);
  sessionEnded.listen(context, forget);
  cachesStale.listen(context, () => cacheOf(context).clear());
}

/** Null once the session has ended or the account is deleted. Not for use inside a transaction. */
export function loadViewer(
  context: Context,
  { userId, sessionId }: Claims,
): Promise<Viewer | null> {
  const cache = cacheOf(context);
  const known = context.bus.isConnected() ? cache.get(userId) : undefined;
  const cached = known?.get(sessionId);
  if (cached) return cached;
  const loading = selectAccount(context.database.db)
    .execute({ userId, sessionId })
    .then(([user]) => (user ? toViewer(context, user) : null));
  if (known) known.set(sessionId, loading);
  else cache.set(userId, new Map([[sessionId, loading]]));
  loading.catch(() => cache.delete(userId));
  return loading;
}
