import type { Tokens } from '@nightlife/contract/schemas/account';
import { request } from '../api/request';
import { restoreServerClock } from '../api/server-clock';
import { closeAccount, currentAccount, onAccountClose, openAccount } from './account';
import { clearVault } from './token-vault';
import { readStoredTokens, storeTokens } from './tokens';

/** Picks up where the last launch left off. It needs no network. */
export async function restoreSession(): Promise<void> {
  try {
    const [tokens] = await Promise.all([readStoredTokens(), restoreServerClock()]);
    if (tokens) return await openAccount(tokens);
  } catch (error) {
    console.warn(error);
  }
  await closeAccount('expired');
}

export async function signIn(tokens: Tokens): Promise<void> {
  if (currentAccount()) await signOut();
  await storeTokens(tokens);
  await openAccount(tokens);
}

/** Clears all that the device holds of the account. It does not wait for the network. */
export async function signOut(): Promise<void> {
  const account = currentAccount();
  await Promise.all([closeAccount('signed_out'), clearVault()]);
  if (!account) return;

  const body = { refreshToken: account.tokens.refreshToken, deviceToken: account.deviceToken };
  // The device has forgotten the token, so a server that cannot be told just lets it run out.
  request('POST /auth/sign-out', { body }).catch(() => undefined);
}

/** Registers clean-up for whenever an account leaves the app, by choice or not. */
export function onSignOut(cleanUp: () => unknown): () => void {
  return onAccountClose(() => cleanUp());
}
