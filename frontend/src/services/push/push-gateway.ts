import type { AppNotification } from '@nightlife/contract/schemas/notification';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { request } from '../api/request';
import { emitLive } from '../connection/connection';
import { onLiveEvent } from '../connection/live-events';
import { createListeners } from '../listeners';
import type { Account } from '../session/account';
import { onSystemPushToken, systemPushToken } from './device-token';

/** How notifications reach this device. It pairs with the server's push sender. */
export interface PushGateway {
  /** The address under which the server's sender reaches this device. */
  getToken(account: Account): Promise<string>;
  registerDevice(token: string): Promise<void>;
  /** Returns the function that stops listening. */
  onNotification(handler: (notification: AppNotification) => Promise<void>): () => void;
  /** Gives the handlers a notification that leads nowhere, to show that alerts work. */
  fireTest(content: Pick<AppNotification, 'title' | 'body'>): Promise<void>;
}

const TOKEN_KEY = 'device-token';
const tests = createListeners<[AppNotification]>();

const followed = new WeakSet<Account>();

async function madeUpToken({ storage }: Account): Promise<string> {
  const token = (await storage.getItem(TOKEN_KEY)) ?? `local:${randomUUID()}`;
  await storage.setItem(TOKEN_KEY, token);
  return token;
}

function registerLaterTokens(account: Account): void {
  if (followed.has(account) || account.closed.aborted) return;
  followed.add(account);
  const stop = onSystemPushToken((token) => pushGateway.registerDevice(token).catch(console.warn));
  account.closed.addEventListener('abort', stop);
}

/**
 * With the operator's push module, the phone's system delivers notifications. Without one they come
 * over the app's own socket, so only while the app runs.
 */
export const pushGateway: PushGateway = {
  async getToken(account) {
    const token = await systemPushToken();
    if (!token) return madeUpToken(account);
    registerLaterTokens(account);
    return token;
  },

  async registerDevice(token) {
    const platform = Platform.select({ ios: 'ios', android: 'android', default: 'web' } as const);
    await request('PUT /devices', { body: { token, platform } });
  },

  onNotification(handler) {
    // The server repeats a notification until it hears back, and that answer can get lost.
    const handled = new Set<string>();
    const stopTests = tests.add(handler);
    const stopEvents = onLiveEvent('notification', async (notification) => {
      const { id } = notification;
      if (!handled.has(id)) {
        handled.add(id);
        await handler(notification);
      }
      await emitLive('notification.received', { id });
    });
    return () => {
      stopTests();
      stopEvents();
    };
  },

  fireTest: (content) =>
    tests.notify({
      ...content,
      id: randomUUID(),
      path: null,
      conversationId: null,
      messageId: null,
      partyId: null,
      venueId: null,
    }),
};
