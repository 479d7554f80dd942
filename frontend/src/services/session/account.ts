import type { Tokens } from '@nightlife/contract/schemas/account';
import { jwtDecode } from 'jwt-decode';
import { useSession } from '../../store/slices/session';
import { createListeners } from '../listeners';
import { createAccountStorage, type AccountStorage } from './account-storage';

/** One stay of one person in the app. Work begun for it stops when `closed` fires. */
export interface Account {
  readonly userId: string;
  readonly storage: AccountStorage;
  readonly closed: AbortSignal;
  tokens: Tokens;
  /** The refresh in flight, which every request that needs one shares. */
  refreshing?: Promise<void>;
}

/** `expired` keeps what the account stored, so that its queue is sent after the next sign-in. */
export type CloseReason = 'signed_out' | 'expired';

const opening = createListeners<[Account]>();
const closing = createListeners<[Account, CloseReason]>();
let current: { account: Account; controller: AbortController } | null = null;

/** Runs before the account's first screen, which waits for it. */
export const onAccountOpen = opening.add;
export const onAccountClose = closing.add;

export function currentAccount(): Account | null {
  return current?.account ?? null;
}

export function claimsOf(tokens: Tokens): { sub: string; sid: string; exp: number } {
  return jwtDecode(tokens.accessToken);
}

/** Runs once the account's stored data is back. The first screen waits for it. */
export type Prepare = (account: Account) => Promise<void>;

export async function openAccount(tokens: Tokens, prepare?: Prepare): Promise<void> {
  const userId = claimsOf(tokens).sub;
  const controller = new AbortController();
  const storage = createAccountStorage(userId, controller.signal);
  const account = { userId, storage, closed: controller.signal, tokens };
  current = { account, controller };

  // Stored data that cannot be read must not lock its owner out.
  await opening.notify(account).catch(console.warn);
  if (!account.closed.aborted) await prepare?.(account);
  if (!account.closed.aborted) useSession.setState({ status: 'signed_in', userId });
}

export async function closeAccount(reason: CloseReason): Promise<void> {
  const closed = current;
  current = null;
  closed?.controller.abort();
  useSession.setState({ status: 'signed_out', userId: null });
  if (!closed) return;

  await closing.notify(closed.account, reason).catch(console.warn);
  if (reason === 'signed_out') await closed.account.storage.clear();
}

/** The tokens stay, because a banned person may still delete their account. */
export function markBanned(): void {
  useSession.setState({ status: 'banned' });
}

export function markBanLifted(): void {
  if (useSession.getState().status === 'banned') useSession.setState({ status: 'signed_in' });
}
