import { DAY_MS } from '@nightlife/contract/limits';
import type { Tokens } from '@nightlife/contract/schemas/account';
import { and, eq, gt, lte } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { sessions } from '../../db/schema/auth';
import { unauthorized, type ApiError } from '../../errors';
import { isSameSecret, keyedHash, newId } from '../plumbing/ids';
import { forgetDevices, forgetDevicesWithNoSession } from '../notifications/devices';
import { transact } from '../plumbing/transact';
import { holderOf, signAccessToken } from './access-tokens';
import { accountExists } from './accounts';
import { sessionEnded } from './viewer';

const IDLE_SESSION_MS = 180 * DAY_MS;

interface TokenId {
  id: string;
  generation: number;
}

/** Signed and not stored, so that a repeated refresh gets the same successor as the lost one. */
function refreshTokenFor(context: Context, { id, generation }: TokenId): string {
  const name = `${id}.${generation}`;
  return `${name}.${keyedHash(context, 'refresh-token', name)}`;
}

function readRefreshToken(context: Context, token: string): TokenId | null {
  const [id = '', generation] = token.split('.');
  const claimed = { id, generation: Number(generation) };
  return isSameSecret(token, refreshTokenFor(context, claimed)) ? claimed : null;
}

async function issueTokens(context: Context, userId: string, token: TokenId): Promise<Tokens> {
  return {
    accessToken: await signAccessToken(context, userId, token.id),
    refreshToken: refreshTokenFor(context, token),
  };
}

export async function startSession(context: Context, userId: string): Promise<Tokens> {
  const token = { id: newId(), generation: 0 };
  const expiresAt = fromNow(context.clock, IDLE_SESSION_MS);
  await context.db.insert(sessions).values({ ...token, userId, expiresAt });
  return issueTokens(context, userId, token);
}

/** A device keeps its drafts through a forced sign-in, unless it hears that the account is gone. */
async function explainEnd(context: Context, spentToken: string): Promise<ApiError> {
  const userId = await holderOf(context, spentToken);
  return userId && !(await accountExists(context, userId))
    ? unauthorized('This account was deleted.', 'account_deleted')
    : unauthorized();
}

/** A refresh token works until its successor is used, since replies get lost. */
export async function refreshSession(
  context: Context,
  refreshToken: string,
  spentToken = '',
): Promise<Tokens> {
  const token = readRefreshToken(context, refreshToken);
  if (!token) throw unauthorized();
  const [session] = await context.db
    .update(sessions)
    .set({ generation: token.generation, expiresAt: fromNow(context.clock, IDLE_SESSION_MS) })
    .where(
      and(
        eq(sessions.id, token.id),
        lte(sessions.generation, token.generation),
        gt(sessions.expiresAt, context.clock.now()),
      ),
    )
    .returning();
  if (!session) throw await explainEnd(context, spentToken);
  return issueTokens(context, session.userId, { ...token, generation: token.generation + 1 });
}

/** Its devices get no more notifications. Ending a session that has ended already is harmless. */
export function endSession(context: Context, id: string, deviceToken?: string): Promise<void> {
  return transact(context, async (tx) => {
    const [session] = await tx.db.delete(sessions).where(eq(sessions.id, id)).returning();
    if (!session) return;
    sessionEnded.send(tx, { userId: session.userId, sessionId: session.id });
    if (deviceToken) await forgetDevices(tx, session.userId, [deviceToken]);
    else await forgetDevicesWithNoSession(tx, session.userId);
  });
}

export async function signOut(
  context: Context,
  refreshToken: string,
  deviceToken?: string,
): Promise<void> {
  const token = readRefreshToken(context, refreshToken);
  if (token) await endSession(context, token.id, deviceToken);
}
