import { MINUTE_MS } from '@nightlife/contract/limits';
import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { perServer, type Context } from '../../context';
import { prepared } from '../../db/prepared';
import { users } from '../../db/schema/users';
import { cachesStale, defineSignal } from '../live/signals';

/** The signed-in person behind a request or a socket. */
export interface Viewer {
  id: string;
  isModerator: boolean;
  isBanned: boolean;
  profileComplete: boolean;
}

/** Send it when an account is banned, unbanned or deleted. It also closes the account's sockets. */
export const accountChanged = defineSignal<{ userId: string }>('account.changed', () => true);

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
    .from(users)
    .where(eq(id, sql.placeholder('userId'))),
);

// Holding the promise means that a change also drops a read that is still on its way.
const cacheOf = perServer(
  () => new LRUCache<string, Promise<Viewer | null>>({ max: 100_000, ttl: 10 * MINUTE_MS }),
);

export function keepViewersFresh(context: Context): void {
  accountChanged.listen(context, ({ userId }) => void cacheOf(context).delete(userId));
  cachesStale.listen(context, () => cacheOf(context).clear());
}

/** Null once the account is deleted. Not for use inside a transaction. */
export function loadViewer(context: Context, userId: string): Promise<Viewer | null> {
  const cache = cacheOf(context);
  const cached = context.bus.isConnected() && cache.get(userId);
  if (cached) return cached;
  const loading = selectAccount(context.database.db)
    .execute({ userId })
    .then(([user]) => (user ? toViewer(context, user) : null));
  cache.set(userId, loading);
  loading.catch(() => cache.delete(userId));
  return loading;
}
