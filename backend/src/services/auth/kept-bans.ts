import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { identities } from '../../db/schema/identities';
import { keptBans } from '../../db/schema/moderation';
import { banned } from '../../errors';
import { keyedHash } from '../plumbing/ids';

/** An email address, or who someone is at an issuer, which need not vouch for any address. */
type SignInName = string | { issuer: string; subject: string };

function banHash(context: Context, name: SignInName): string {
  return keyedHash(
    context,
    'ban',
    typeof name === 'string' ? name : `${name.issuer} ${name.subject}`,
  );
}

/** Call it when a banned account is deleted, so that none of its ways in can sign up again. */
export async function keepBan(
  tx: Context,
  user: { id: string; email: string | null },
): Promise<void> {
  const known = await tx.db.select().from(identities).where(eq(identities.userId, user.id));
  for (const name of user.email ? [user.email, ...known] : known) {
    await tx.db
      .insert(keptBans)
      .values({ mark: banHash(tx, name), bannedAt: tx.clock.now() })
      .onConflictDoNothing();
  }
}

export async function refuseKeptBan(context: Context, name: SignInName): Promise<void> {
  const isKept = eq(keptBans.mark, banHash(context, name));
  if (await context.db.$count(keptBans, isKept)) throw banned();
}
