import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { signInCodes, type StoredCode } from '../../db/schema/auth';
import { keyedHash } from '../plumbing/ids';
import { lockKey } from '../plumbing/transact';

const MAX_TRIES = 5;

const hashEmail = (context: Context, email: string): string => keyedHash(context, 'email', email);

/** An address's codes that still work, newest first. They stay locked until `tx` ends. */
export async function lockCodes(tx: Context, email: string): Promise<StoredCode[]> {
  const emailHash = hashEmail(tx, email);
  await lockKey(tx, `codes:${emailHash}`);
  const [row] = await tx.db.select().from(signInCodes).where(eq(signInCodes.emailHash, emailHash));
  if (!row) return [];
  const { codeHash, tries, expiresAt, earlier } = row;
  const nowMs = tx.clock.now().getTime();
  return [{ codeHash, tries, expiresAtMs: expiresAt.getTime() }, ...earlier].filter(
    (code) => code.tries < MAX_TRIES && code.expiresAtMs > nowMs,
  );
}

export async function saveCodes(tx: Context, email: string, codes: StoredCode[]): Promise<void> {
  const emailHash = hashEmail(tx, email);
  const [newest, ...earlier] = codes;
  if (!newest) {
    await tx.db.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
    return;
  }
  const { codeHash, tries, expiresAtMs } = newest;
  const row = { codeHash, tries, expiresAt: new Date(expiresAtMs), earlier };
  await tx.db
    .insert(signInCodes)
    .values({ emailHash, ...row })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: row });
}
