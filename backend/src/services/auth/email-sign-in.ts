import { randomInt } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@nightlife/contract/limits';
import type { Tokens } from '@nightlife/contract/schemas/account';
import type { Context } from '../../context';
import { invalid, unavailable } from '../../errors';
import { isSameSecret, keyedHash } from '../plumbing/ids';
import { consumeRate, refundRate, type RateLimit } from '../plumbing/rate-limit';
import { transact } from '../plumbing/transact';
import { findOrCreateAccount } from './accounts';
import { signInsPerNetwork } from './network-limit';
import { startSession } from './sessions';
import { lockCodes, saveCodes } from './stored-codes';

const CODE_MINUTES = 10;

const UNUSED_CODES_PER_EMAIL: RateLimit = {
  name: 'codes-per-email',
  limit: 10,
  windowMs: HOUR_MS,
  message: 'Too many codes were sent to this address. Try again later.',
};

const CODES_PER_NETWORK = signInsPerNetwork('codes-per-network');

const hashCode = (context: Context, email: string, code: string): string =>
  keyedHash(context, 'code', `${email} ${code}`);

async function withdrawCode(tx: Context, email: string, codeHash: string): Promise<void> {
  const codes = await lockCodes(tx, email);
  const unsent = codes.find((code) => code.codeHash === codeHash);
  await saveCodes(
    tx,
    email,
    codes.filter((code) => code !== unsent),
  );
  // A code that was guessed at still counts, or an outage would hand out unlimited guesses.
  if (unsent?.tries === 0) await refundRate(tx, UNUSED_CODES_PER_EMAIL, email);
}

async function voidCodesBefore(tx: Context, email: string, codeHash: string): Promise<void> {
  const codes = await lockCodes(tx, email);
  const kept = codes.findIndex((code) => code.codeHash === codeHash) + 1;
  if (kept > 0) await saveCodes(tx, email, codes.slice(0, kept));
}

export async function sendSignInCode(
  context: Context,
  email: string,
  networkAddress: string,
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = hashCode(context, email, code);
  const expiresAtMs = context.clock.now().getTime() + CODE_MINUTES * MINUTE_MS;
  const isResend = await transact(context, async (tx) => {
    const earlier = await lockCodes(tx, email);
    await consumeRate(tx, UNUSED_CODES_PER_EMAIL, email);
    await saveCodes(tx, email, [{ codeHash, tries: 0, expiresAtMs }, ...earlier]);
    await consumeRate(tx, CODES_PER_NETWORK, networkAddress);
    return earlier.length > 0;
  });

  const outcome = await context.mailer
    .send({
      to: email,
      subject: `${code} is your Nightlife Live code`,
      text: `Your sign-in code is ${code}.\n\nIt works once, for ten minutes. If you did not ask for it, ignore this email.\n`,
    })
    .catch(async (err: unknown) => {
      context.log.error({ err }, 'could not send a sign-in code');
      await transact(context, (tx) => withdrawCode(tx, email, codeHash));
      throw unavailable(
        'We could not send the email. Check the address, or try again in a moment.',
      );
    });
  if (outcome === 'unconfirmed') context.log.warn('the mail server did not confirm a sign-in code');
  else if (isResend) await transact(context, (tx) => voidCodesBefore(tx, email, codeHash));
}

export async function signInWithCode(
  context: Context,
  email: string,
  code: string,
): Promise<Tokens> {
  const given = hashCode(context, email, code);
  const tokens = await transact(context, async (tx) => {
    const codes = await lockCodes(tx, email);
    if (codes.length === 0)
      throw invalid('That code no longer works. Ask for a new one.', 'code_expired');
    if (!codes.some(({ codeHash }) => isSameSecret(given, codeHash))) {
      await saveCodes(
        tx,
        email,
        codes.map((each) => ({ ...each, tries: each.tries + 1 })),
      );
      // Not thrown, because the spent try must be committed.
      return null;
    }
    await saveCodes(tx, email, []);
    await refundRate(tx, UNUSED_CODES_PER_EMAIL, email);
    return startSession(tx, await findOrCreateAccount(tx, email));
  });
  if (!tokens) throw invalid('That code is not right. Check it and try again.', 'code_wrong');
  return tokens;
}
