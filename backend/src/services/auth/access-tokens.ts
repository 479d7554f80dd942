import { MINUTE_MS } from '@nightlife/contract/limits';
import { compactVerify, decodeJwt, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { fromNow } from '../../clock';
import { perServer, type Context } from '../../context';
import { unauthorized } from '../../errors';

const ACCESS_TOKEN_MS = 15 * MINUTE_MS;

export interface Claims {
  userId: string;
  sessionId: string;
  expiresAtMs: number;
}

export function signAccessToken(
  context: Context,
  userId: string,
  sessionId: string,
): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setIssuedAt(context.clock.now())
    .setExpirationTime(fromNow(context.clock, ACCESS_TOKEN_MS))
    .sign(context.secret);
}

// Checking a signature costs more than serving a cached feed page.
const verifiedOf = perServer(() => new LRUCache<string, Claims>({ max: 50_000 }));

async function verify(context: Context, token: string): Promise<Claims> {
  const { payload } = await jwtVerify<{ sub: string; sid: string; exp: number }>(
    token,
    context.secret,
    {
      algorithms: ['HS256'],
      requiredClaims: ['sub', 'sid', 'exp'],
      currentDate: context.clock.now(),
    },
  ).catch(() => {
    throw unauthorized();
  });
  const claims = { userId: payload.sub, sessionId: payload.sid, expiresAtMs: payload.exp * 1000 };
  verifiedOf(context).set(token, claims);
  return claims;
}

export async function readAccessToken(context: Context, token: string): Promise<Claims> {
  const claims = verifiedOf(context).get(token) ?? (await verify(context, token));
  if (claims.expiresAtMs <= context.clock.now().getTime()) throw unauthorized();
  return claims;
}

/** Whom this server gave the token to, however long ago. It proves no right to anything. */
export function holderOf(context: Context, token: string): Promise<string | undefined> {
  return compactVerify(token, context.secret, { algorithms: ['HS256'] }).then(
    () => decodeJwt(token).sub,
    () => undefined,
  );
}
