import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import { identities } from '../../db/schema/identities';
import { keptBans } from '../../db/schema/moderation';
import { banned } from '../../errors';
import { keyedHash, newId } from '../plumbing/ids';
import { loadMarkKeys } from './mark-keys';

/*
 * A mark is a keyed hash of one way to sign in. It recognises a deleted account's owner without
 * naming them.
 */

/** An email address, or who someone is at an issuer, which need not vouch for any address. */
type SignInName = string | { issuer: string; subject: string };

function markOf(key: string, name: SignInName): string {
  const text = typeof name === 'string' ? name : `${name.issuer} ${name.subject}`;
  return keyedHash({ secret: Buffer.from(key) }, 'ban', text);
}

/** One mark for each of an account's ways in. */
export async function marksOf(
  tx: Context,
  user: { id: string; email: string | null },
): Promise<string[]> {
  const [key] = await loadMarkKeys(tx);
  const known = await tx.db.select().from(identities).where(eq(identities.userId, user.id));
  return (user.email ? [user.email, ...known] : known).map((name) => markOf(key!, name));
}

/** From now on, none of these ways in can sign up. */
export async function keepBan(tx: Context, marks: readonly string[]): Promise<void> {
  if (marks.length === 0) return;
  const ban = { id: newId(), bannedAt: tx.clock.now() };
  await tx.db
    .insert(keptBans)
    .values(marks.map((mark) => ({ mark, ...ban })))
    .onConflictDoNothing();
}

export async function refuseKeptBan(context: Context, name: SignInName): Promise<void> {
  const marks = (await loadMarkKeys(context)).map((key) => markOf(key, name));
  if (await context.db.$count(keptBans, inArray(keptBans.mark, marks))) throw banned();
}

/** Tells whether there was such a ban. */
export async function liftKeptBan(tx: Context, id: string): Promise<boolean> {
  return (await tx.db.delete(keptBans).where(eq(keptBans.id, id)).returning()).length > 0;
}
