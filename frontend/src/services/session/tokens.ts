import type { Tokens } from '@nightlife/contract/schemas/account';
import { ApiError } from '../api/api-error';
import { sendHttp } from '../api/http';
import { serverNow } from '../api/server-clock';
import { claimsOf, closeAccount, currentAccount, type Account, type CloseReason } from './account';
import { clearVault, readVault, writeVault } from './token-vault';

const EXPIRY_MARGIN_MS = 10_000;

export async function readStoredTokens(): Promise<Tokens | null> {
  const stored = await readVault();
  return stored ? JSON.parse(stored) : null;
}

export function storeTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
  return writeVault(JSON.stringify({ accessToken, refreshToken }));
}

/** Returns to Sign-in. Only the server's refusal leads here, never a failing network. */
export async function expireAccount(
  account: Account,
  reason: CloseReason = 'expired',
): Promise<void> {
  if (!account.closed.aborted) await Promise.all([closeAccount(reason), clearVault()]);
}

async function rotateTokens(account: Account): Promise<void> {
  // Browser tabs share the vault, and another may have rotated the tokens or changed the account.
  const stored = await readStoredTokens();
  if (account.closed.aborted) return;
  if (!stored || claimsOf(stored).sub !== account.userId) return closeAccount('expired');

  try {
    account.tokens = await sendHttp<Tokens>({
      method: 'POST',
      url: '/auth/refresh',
      data: stored,
      signal: account.closed,
    });
  } catch (error) {
    if (error instanceof ApiError && error.status === 401) {
      await expireAccount(account, error.code === 'account_deleted' ? 'signed_out' : 'expired');
    }
    throw error;
  }
  if (!account.closed.aborted) await storeTokens(account.tokens);
}

/** Gives the token that follows `spentToken`. Any number of callers cost one refresh. */
export async function replaceAccessToken(account: Account, spentToken: string): Promise<string> {
  if (account.tokens.accessToken === spentToken) {
    account.refreshing ??= rotateTokens(account).finally(() => delete account.refreshing);
    await account.refreshing;
  }
  return account.tokens.accessToken;
}

export async function accessTokenOf(account: Account): Promise<string> {
  const { accessToken } = account.tokens;
  const expiresSoon = claimsOf(account.tokens).exp * 1000 - serverNow() < EXPIRY_MARGIN_MS;
  return expiresSoon ? replaceAccessToken(account, accessToken) : accessToken;
}

/** For the few loads that do not go through `request`, such as a private photo. */
export async function getAccessToken(): Promise<string | null> {
  const account = currentAccount();
  return account && accessTokenOf(account);
}
