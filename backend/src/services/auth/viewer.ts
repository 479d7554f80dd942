import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { idList } from '../../db/id-list';
import { prepared } from '../../db/prepared';
import { sessions } from '../../db/schema/auth';
import { users } from '../../db/schema/users';
import { defineExactCache } from '../plumbing/exact-cache';
import { defineSignal } from '../plumbing/signals';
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
const selectAccounts = prepared((db) =>
  db
    .select({ id, email, displayName, bannedAt, sessionId: sessions.id })
    .from(users)
    .leftJoin(sessions, eq(sessions.userId, id))
    .where(sql`${id} = any(${idList('userIds')})`),
);

interface Account {
  viewer: Viewer;
  /** Whether each session that has been asked about is open. */
  isOpen: Map<string | null, boolean>;
}

async function readAccounts(
  context: Context,
  userIds: readonly string[],
): Promise<(Account | null)[]> {
  const found = new Map<string, Account>();
  for (const row of await selectAccounts(context.db).execute({ userIds })) {
    const account = found.get(row.id) ?? { viewer: toViewer(context, row), isOpen: new Map() };
    found.set(row.id, account);
    account.isOpen.set(row.sessionId, true);
  }
  return userIds.map((userId) => found.get(userId) ?? null);
}

const accounts = defineExactCache<string, Account | null>({
  maxEntries: 100_000,
  load: readAccounts,
  keepExact(context, { drop }) {
    accountChanged.listen(context, ({ userId }) => drop(userId));
    sessionEnded.listen(context, ({ userId }) => drop(userId));
  },
});

/** Opens the cache ahead of the other listeners to its signals, which read from it. */
export async function keepViewersFresh(context: Context): Promise<void> {
  await accounts.getMany(context, []);
}

/** Null once the session has ended or the account is deleted. */
export async function loadViewer(
  context: Context,
  { userId, sessionId }: Claims,
): Promise<Viewer | null> {
  const account = await accounts.get(context, userId);
  if (account && !account.isOpen.has(sessionId)) {
    // A new session is not announced, since its first request could overtake the signal.
    const [fresh] = await readAccounts(context, [userId]);
    account.isOpen.set(sessionId, fresh?.isOpen.has(sessionId) ?? false);
  }
  return account?.isOpen.get(sessionId) ? account.viewer : null;
}
