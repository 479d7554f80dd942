import { createHash } from 'node:crypto';
import { email, type Tokens } from '@nightlife/contract/schemas/account';
import { and, eq } from 'drizzle-orm';
import {
  IssuerRefusal,
  type Handshake,
  type Identity,
  type Issuer,
} from '../../adapters/identity/issuer';
import type { Context } from '../../context';
import { identities } from '../../db/schema/identities';
import { invalid, notFound, unavailable } from '../../errors';
import { randomToken } from '../plumbing/ids';
import { consumeRate } from '../plumbing/rate-limit';
import { lockKey, transact } from '../plumbing/transact';
import { createAccount, findOrCreateAccount } from './accounts';
import { refuseKeptBan } from './kept-bans';
import { signInsPerNetwork } from './network-limit';
import { startSession } from './sessions';
import { openAttempt, sealAttempt, type SocialAttempt } from './social-attempt';

const WEB_PATH = /^\/(?![/\\])[!"$-~]*$/;
const APP_LINK = /^nightlife:\/\/[!"$-~]*$/;
const EXPO_GO_LINK = /^exp:\/\/[!"$-~]*$/;

const ANSWERS_PER_NETWORK = signInsPerNetwork('social-answers-per-network');

function findIssuer(context: Context, id: string): Issuer {
  const issuer = context.issuers.find((candidate) => candidate.id === id);
  if (!issuer) throw notFound('That way to sign in is not set up.');
  return issuer;
}

function handshakeOf(context: Context, state: string, nonce: string): Handshake {
  return { redirectUri: `${context.publicUrl()}/api/auth/social/callback`, state, nonce };
}

export async function startSocialSignIn(
  context: Context,
  request: Omit<SocialAttempt, 'nonce'>,
): Promise<string> {
  const issuer = findIssuer(context, request.issuerId);
  const ownAddresses = [WEB_PATH, APP_LINK, ...(context.config.isDev ? [EXPO_GO_LINK] : [])];
  if (!ownAddresses.some((pattern) => pattern.test(request.returnTo))) {
    throw invalid('Sign-in can only return to this app.');
  }

  const nonce = randomToken();
  const state = await sealAttempt(context, { ...request, nonce });
  try {
    return await issuer.signInUrl(handshakeOf(context, state, nonce), request.codeChallenge);
  } catch (err) {
    context.log.error({ err, issuer: issuer.id }, 'could not reach a sign-in issuer');
    throw unavailable(`${issuer.name} cannot be reached. Try again, or sign in by email.`);
  }
}

async function accountOf(tx: Context, issuer: string, identity: Identity): Promise<string> {
  const { subject, verifiedEmail } = identity;
  await lockKey(tx, `identity:${issuer} ${subject}`);
  const [known] = await tx.db
    .select({ userId: identities.userId })
    .from(identities)
    .where(and(eq(identities.issuer, issuer), eq(identities.subject, subject)));
  if (known) return known.userId;
  await refuseKeptBan(tx, { issuer, subject });

  const address = email.safeParse(verifiedEmail).data;
  const userId = await (address ? findOrCreateAccount(tx, address) : createAccount(tx, null));
  await tx.db.insert(identities).values({ issuer, subject, userId });
  return userId;
}

export async function finishSocialSignIn(
  context: Context,
  { answer: answerText, codeVerifier }: { answer: string; codeVerifier: string },
  networkAddress: string,
): Promise<Tokens> {
  const answer = new URLSearchParams(answerText);
  const state = answer.get('state') ?? '';
  const attempt = await openAttempt(context, state);
  const issuer = findIssuer(context, attempt.issuerId);
  const refusal = invalid(
    `${issuer.name} did not confirm who you are. Try again.`,
    'social_failed',
  );

  // Checked here too, because an issuer that does not know PKCE would take a stolen code.
  const challenge = createHash('sha256').update(codeVerifier).digest('base64url');
  if (challenge !== attempt.codeChallenge) throw refusal;

  await consumeRate(context, ANSWERS_PER_NETWORK, networkAddress);
  const identity = await issuer
    .identify(handshakeOf(context, state, attempt.nonce), answer, codeVerifier)
    .catch((error: unknown) => {
      // The error's cause holds the tokens, so only its message is logged.
      const code = error instanceof IssuerRefusal ? error.code : undefined;
      context.log.warn(
        { issuer: issuer.id, code, reason: String(error) },
        'refused a social sign-in',
      );
      throw refusal;
    });
  return transact(context, async (tx) =>
    startSession(tx, await accountOf(tx, issuer.id, identity)),
  );
}
