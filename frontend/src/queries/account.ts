import type { Me, NotificationSettings } from '@nightlife/contract/schemas/account';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { request } from '../services/api/request';
import { serverNow } from '../services/api/server-clock';
import { reconnectNow } from '../services/connection/connection';
import { onLiveEvent } from '../services/connection/live-events';
import { markBanLifted } from '../services/session/account';
import { signIn, signOut } from '../services/session/session';
import { showError } from '../store/slices/overlays';
import { cacheMe } from './me';

export async function sendSignInCode(email: string): Promise<void> {
  await request('POST /auth/email', { body: { email } });
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  const { accessToken, refreshToken } = await request('POST /auth/email', {
    body: { email, code },
  });
  if (accessToken && refreshToken) await signIn({ accessToken, refreshToken });
}

export function useSaveNotifications(): UseMutationResult<
  Me,
  Error,
  Partial<NotificationSettings>
> {
  return useMutation({
    scope: { id: 'notification-settings' },
    mutationFn: (body: Partial<NotificationSettings>) => request('PUT /me/notifications', { body }),
    onSuccess: cacheMe,
    onError: (error) => showError(error),
  });
}

/** Lets a banned account back in if the server does. */
export async function checkBan(): Promise<void> {
  const me = await request('GET /me').catch(() => null);
  if (!me) return;
  cacheMe(me);
  markBanLifted();
  reconnectNow();
}

export async function deleteAccount(): Promise<void> {
  // The live event can overtake the reply, and the sign-out that follows it cuts the request off.
  let isDeleted = false;
  const stop = onLiveEvent('account.closed', ({ reason }) => (isDeleted = reason === 'deleted'));
  try {
    await request('DELETE /me');
  } catch (error) {
    if (!isDeleted) throw error;
  } finally {
    stop();
  }
  await signOut();
}

/** Paid orders that would still let someone in. */
export async function countUnusedOrders(cursor?: string): Promise<number> {
  const { items, nextCursor } = await request('GET /orders', { query: { cursor } });
  const unused = items.filter(
    ({ status, admitted, admits, party }) =>
      status === 'paid' && admitted < admits && Date.parse(party.endsAt) > serverNow(),
  );
  return unused.length + (nextCursor ? await countUnusedOrders(nextCursor) : 0);
}
