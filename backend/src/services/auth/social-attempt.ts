import { MINUTE_MS } from '@nightlife/contract/limits';
import { jwtVerify, SignJWT } from 'jose';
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

export async function openAttempt(context: Context, state: string): Promise<SocialAttempt> {
  try {
    const options = { algorithms: ['HS256'], currentDate: context.clock.now() };
    return (await jwtVerify<SocialAttempt>(state, keyOf(context), options)).payload;
  } catch {
    throw invalid('That sign-in has run out. Go back to the app and try again.', 'social_expired');
  }
}
