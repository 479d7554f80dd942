import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { bannedEmails } from '../../db/schema/moderation';
import { users } from '../../db/schema/users';
import { banned } from '../../errors';
import { placeholderUsername } from '../account/usernames';
import { keyedHash, newId } from '../ids';
import { lockKey, transact } from '../transact';

const banHash = (context: Context, email: string): string => keyedHash(context, 'ban', email);

/** Call it when a banned account is deleted, so that its address cannot sign up again. */
export async function keepEmailBanned(context: Context, email: string): Promise<void> {
  const emailHash = banHash(context, email);
  await context.db
    .insert(bannedEmails)
    .values({ emailHash, bannedAt: context.clock.now() })
    .onConflictDoNothing();
}

/** Returns the id of a new account whose profile is still to be filled in. */
export async function createAccount(context: Context, email: string | null): Promise<string> {
  const id = newId();
  await context.db
    .insert(users)
    .values({ id, email, username: placeholderUsername(id), createdAt: context.clock.now() });
  return id;
}

/** Returns the account's id. `email` must be verified and in lower case. */
export function findOrCreateAccount(context: Context, email: string): Promise<string> {
  return transact(context, async (tx) => {
    await lockKey(tx, `email:${email}`);
    const [user] = await tx.db.select({ id: users.id }).from(users).where(eq(users.email, email));
    if (user) return user.id;
    const isBanned = await tx.db.$count(
      bannedEmails,
      eq(bannedEmails.emailHash, banHash(tx, email)),
    );
    if (isBanned) throw banned();
    return createAccount(tx, email);
  });
}

export async function accountExists(context: Context, userId: string): Promise<boolean> {
  return (await context.db.$count(users, eq(users.id, userId))) > 0;
}
