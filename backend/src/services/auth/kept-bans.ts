import { eq, inArray, isNull } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { identities } from '../../db/schema/identities';
import { keptBans } from '../../db/schema/moderation';
import { installation } from '../../db/schema/operations';
import { banned } from '../../errors';
import { keyedHash, newId, randomToken } from '../plumbing/ids';

/*
 * A mark is a keyed hash of one way to sign in. It recognises a deleted account's owner without
 * naming them. Its key is in the database, so that it outlasts any change of JWT_SECRET.
 */

/** An email address, or who someone is at an issuer, which need not vouch for any address. */
type SignInName = string | { issuer: string; subject: string };

/** Does nothing once there are keys. Bans stored before then were keyed by one of `secrets`. */
export async function createMarkKeys(db: Db, secrets: (Buffer | null)[]): Promise<void> {
  const hasBans = (await db.select().from(keptBans).limit(1)).length > 0;
  const earlier = hasBans ? secrets.flatMap((secret) => secret?.toString() ?? []) : [];
  await db
    .update(installation)
    .set({ markKeys: [randomToken(32), ...new Set(earlier)] })
    .where(isNull(installation.markKeys));
}

async function loadKeys({ db }: Context): Promise<string[]> {
  const [row] = await db.select().from(installation);
  if (!row?.markKeys) throw new Error('The installation has no key for marks.');
  return row.markKeys;
}

function markOf(key: string, name: SignInName): string {
  const text = typeof name === 'string' ? name : `${name.issuer} ${name.subject}`;
  return keyedHash({ secret: Buffer.from(key) }, 'ban', text);
}

/** One mark for each of an account's ways in. */
export async function marksOf(
  tx: Context,
  user: { id: string; email: string | null },
): Promise<string[]> {
  const [key] = await loadKeys(tx);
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
  const marks = (await loadKeys(context)).map((key) => markOf(key, name));
  if (await context.db.$count(keptBans, inArray(keptBans.mark, marks))) throw banned();
}

/** Tells whether there was such a ban. */
export async function liftKeptBan(tx: Context, id: string): Promise<boolean> {
  return (await tx.db.delete(keptBans).where(eq(keptBans.id, id)).returning()).length > 0;
}
