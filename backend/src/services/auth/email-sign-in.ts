import { randomInt } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@nightlife/contract/limits';
import type { Tokens } from '@nightlife/contract/schemas/account';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { signInCodes } from '../../db/schema/auth';
import { invalid, unavailable } from '../../errors';
import { isSameSecret, keyedHash } from '../plumbing/ids';
import { consumeRate, refundRate, type RateLimit } from '../plumbing/rate-limit';
import { transact } from '../plumbing/transact';
import { findOrCreateAccount } from './accounts';
import { signInsPerNetwork } from './network-limit';
import { startSession } from './sessions';

const CODE_MINUTES = 10;
const MAX_TRIES = 5;

const UNUSED_CODES_PER_EMAIL: RateLimit = {
  name: 'codes-per-email',
  limit: 10,
  windowMs: HOUR_MS,
  message: 'Too many codes were sent to this address. Try again later.',
};

const CODES_PER_NETWORK = signInsPerNetwork('codes-per-network');

const hashEmail = (context: Context, email: string): string => keyedHash(context, 'email', email);
const hashCode = (context: Context, email: string, code: string): string =>
  keyedHash(context, 'code', `${email} ${code}`);

export async function sendSignInCode(
  context: Context,
  email: string,
  networkAddress: string,
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    codeHash: hashCode(context, email, code),
    tries: 0,
    expiresAt: fromNow(context.clock, CODE_MINUTES * MINUTE_MS),
  };
  await transact(context, async (tx) => {
    await consumeRate(tx, UNUSED_CODES_PER_EMAIL, email);
    await tx.db
      .insert(signInCodes)
      .values({ emailHash: hashEmail(tx, email), ...fresh })
      .onConflictDoUpdate({ target: signInCodes.emailHash, set: fresh });
    await consumeRate(tx, CODES_PER_NETWORK, networkAddress);
  });

  try {
    await context.mailer.send({
      to: email,
      subject: `${code} is your Nightlife Live code`,
      text: `Your sign-in code is ${code}.\n\nIt works once, for ten minutes. If you did not ask for it, ignore this email.\n`,
    });
  } catch (err) {
    context.log.error({ err }, 'could not send a sign-in code');
    // The code goes with the refund, or an outage would hand out unlimited guesses.
    await context.db.delete(signInCodes).where(eq(signInCodes.codeHash, fresh.codeHash));
    await refundRate(context, UNUSED_CODES_PER_EMAIL, email);
    throw unavailable('We could not send the email. Check the address, or try again in a moment.');
  }
}

export async function signInWithCode(
  context: Context,
  email: string,
  code: string,
): Promise<Tokens> {
  const ofEmail = eq(signInCodes.emailHash, hashEmail(context, email));
  const tokens = await transact(context, async (tx) => {
    const [stored] = await tx.db
      .update(signInCodes)
      .set({ tries: sql`${signInCodes.tries} + 1` })
      .where(
        and(ofEmail, lt(signInCodes.tries, MAX_TRIES), gt(signInCodes.expiresAt, tx.clock.now())),
      )
      .returning();
    if (!stored) throw invalid('That code no longer works. Ask for a new one.', 'code_expired');
    // Not thrown, because the spent try must be committed.
    if (!isSameSecret(hashCode(tx, email, code), stored.codeHash)) return null;

    await tx.db.delete(signInCodes).where(ofEmail);
    await refundRate(tx, UNUSED_CODES_PER_EMAIL, email);
    return startSession(tx, await findOrCreateAccount(tx, email));
  });
  if (!tokens) throw invalid('That code is not right. Check it and try again.', 'code_wrong');
  return tokens;
}
