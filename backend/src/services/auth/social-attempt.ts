import { MINUTE_MS } from '@nightlife/contract/limits';
import { ATTEMPT_EXPIRED } from '@nightlife/contract/rules/social-sign-in';
import { errors, jwtVerify, SignJWT } from 'jose';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { invalid } from '../../errors';
import { keyedHash } from '../plumbing/ids';

const ATTEMPT_MS = 15 * MINUTE_MS;

/** One sign-in under way. It travels, signed, as the `state`, so any server can finish it. */
export type SocialAttempt = {
  issuerId: string;
  codeChallenge: string;
  nonce: string;
  returnTo: string;
};

const keyOf = (context: Context): Buffer => Buffer.from(keyedHash(context, 'social-attempt', ''));

export function sealAttempt(context: Context, attempt: SocialAttempt): Promise<string> {
  return new SignJWT(attempt)
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(fromNow(context.clock, ATTEMPT_MS))
    .sign(keyOf(context));
}

async function verify(context: Context, state: string): Promise<SocialAttempt> {
  const options = { algorithms: ['HS256'], currentDate: context.clock.now() };
  return (await jwtVerify<SocialAttempt>(state, keyOf(context), options)).payload;
}

export function openAttempt(context: Context, state: string): Promise<SocialAttempt> {
  return verify(context, state).catch(() => {
    throw invalid('That sign-in took too long and has run out. Try again.', ATTEMPT_EXPIRED);
  });
}

/** The rest of an answer can hold the person's name, which we have no use for. */
const ANSWER_FIELDS = ['code', 'state', 'iss', 'error'];

/** Always leads back to the app. The answer rides in the fragment, which no proxy gets to log. */
export async function returnAddress(context: Context, answer: URLSearchParams): Promise<string> {
  try {
    const { returnTo } = await verify(context, answer.get('state') ?? '');
    const fields = [...answer].filter(([name]) => ANSWER_FIELDS.includes(name));
    return `${returnTo}#${new URLSearchParams(fields)}`;
  } catch (error) {
    // jose checks the signature before the time, so an expired attempt's address is our own.
    const returnTo = error instanceof errors.JWTExpired ? String(error.payload.returnTo) : '/';
    return `${returnTo}#error=${ATTEMPT_EXPIRED}`;
  }
}
