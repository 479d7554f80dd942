import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/schema/users';
import { newId } from '../plumbing/ids';
import { lockKey, transact } from '../plumbing/transact';
import { refuseKeptBan } from './kept-bans';

/** Stands until the profile is complete. It gives away nothing of the email address. */
function placeholderUsername(userId: string): string {
  return `guest_${userId.replaceAll('-', '').slice(-20)}`;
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
    await refuseKeptBan(tx, email);
    return createAccount(tx, email);
  });
}

export async function accountExists(context: Context, userId: string): Promise<boolean> {
  return (await context.db.$count(users, eq(users.id, userId))) > 0;
}
