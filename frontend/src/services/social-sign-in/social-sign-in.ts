import { ATTEMPT_EXPIRED } from '@nightlife/contract/rules/social-sign-in';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { request } from '../api/request';
import { serverUrl } from '../api/server-url';
import { signIn } from '../session/session';
import type { IssuerAnswer } from './issuer-answer';
import { returnAddress, visitIssuer } from './issuer-page';

/** The standard's word for a no, and one that some issuers use in its place. */
const DECLINED = ['access_denied', 'user_cancelled_authorize'];

async function challengeOf(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

export async function askIssuer(issuerId: string): Promise<IssuerAnswer | null> {
  const codeVerifier = randomUUID() + randomUUID();
  const { url } = await request('POST /auth/social/start', {
    body: { issuerId, codeChallenge: await challengeOf(codeVerifier), returnTo: returnAddress() },
  });
  return visitIssuer(new URL(url, serverUrl()).href, codeVerifier);
}

export async function signInWithAnswer(body: IssuerAnswer): Promise<void> {
  const error = new URLSearchParams(body.answer).get('error') ?? '';
  if (error === ATTEMPT_EXPIRED) throw new Error(t('account.signIn.tookTooLong'));
  if (!DECLINED.includes(error)) await signIn(await request('POST /auth/social', { body }));
}
