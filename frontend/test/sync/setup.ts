// Lets the app's data layer run under Node. Only the device's modules are replaced, and the
// network is the real one with faults added.
import { environmentManager } from '@tanstack/react-query';
import { setMaxListeners } from 'node:events';
import { vi } from 'vitest';
import '../../src/locales/i18n';
import { network, throughNetwork } from './network';

vi.hoisted(() => vi.stubGlobal('__DEV__', false));
environmentManager.setIsServer(() => false);
// Every request in flight listens for the sign-out, and Node suspects a leak above ten.
setMaxListeners(100);

vi.mock('axios', async (importOriginal) => {
  const axios = await importOriginal<typeof import('axios')>();
  const adapter = throughNetwork(axios.default.getAdapter('http'));
  const create = (defaults: object) => axios.default.create({ ...defaults, adapter, proxy: false });
  return { ...axios, create };
});

vi.mock('../../src/services/connection/open-socket', async (importOriginal) => {
  const real = await importOriginal<typeof import('../../src/services/connection/open-socket')>();
  return {
    openSocket(token: string) {
      // With no token the server refuses the handshake, which is how a blocked socket looks too.
      const isBlocked = network.isDown || network.blocksSockets;
      network.socket = real.openSocket(isBlocked ? '' : token);
      return network.socket
        .onAny((name) => network.received.push(name))
        .onAnyOutgoing((name) => network.sent.push(name));
    },
  };
});

vi.mock('../../src/services/backoff', () => ({ backoffDelay: () => 15 }));
vi.mock('../../src/services/api/server-url', () => ({ serverUrl: () => network.server.url }));
vi.mock('../../src/services/api/photo-form', () => import('../../src/services/api/photo-form.web'));
vi.mock(
  '../../src/services/outbox/queued-photos',
  () => import('../../src/services/outbox/queued-photos.web'),
);

const { memory } = vi.hoisted(() => ({
  memory() {
    const values = new Map<string, unknown>();
    return {
      get: async (key: string) => values.get(key) ?? null,
      set: async (key: string, value: unknown) => void values.set(key, value),
      del: async (key: string) => void values.delete(key),
      keys: async () => [...values.keys()],
    };
  },
}));

vi.mock('idb-keyval', memory);
vi.mock('@react-native-async-storage/async-storage', () => {
  const { get, set, del, keys } = memory();
  return { default: { getItem: get, setItem: set, removeItem: del, getAllKeys: keys } };
});
vi.mock('expo-secure-store', () => {
  const { get, set, del } = memory();
  const calls = { getItemAsync: get, setItemAsync: set, deleteItemAsync: del };
  return { ...calls, AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1 };
});
vi.mock('@react-native-community/netinfo', () => ({
  default: { configure() {}, addEventListener: () => () => {} },
}));
vi.mock('react-native', () => ({ AppState: { addEventListener: () => ({ remove() {} }) } }));
vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ status: 'denied', granted: false }),
}));
vi.mock('@dev-plugins/react-query', () => ({ useReactQueryDevTools() {} }));
vi.mock('../../src/services/push/alerts', () => ({ askToNotify() {} }));
