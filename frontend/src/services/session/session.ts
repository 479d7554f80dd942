import type { Tokens } from '@nightlife/contract/schemas/account';
import { restoreServerClock } from '../api/server-clock';
import { claimsOf, closeAccount, currentAccount, openAccount, type Prepare } from './account';
import { endSession } from './ended-sessions';
import { clearVault, onVaultClearedElsewhere } from './token-vault';
import { readStoredTokens, storeTokens } from './tokens';

/** Picks up where the last launch left off. It needs no network. */
export async function restoreSession(prepare: Prepare): Promise<void> {
  try {
    const [tokens] = await Promise.all([readStoredTokens(), restoreServerClock()]);
    if (tokens) return await openAccount(tokens, prepare);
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
  await Promise.all([
    account && endSession(claimsOf(account.tokens).sid),
    closeAccount('signed_out'),
    clearVault(),
  ]);
}

export function wireSession(): void {
  onVaultClearedElsewhere(() => void closeAccount('expired'));
}
