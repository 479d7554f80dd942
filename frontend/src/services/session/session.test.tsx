import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { device, storedText } from '../../../test/fake-device';
import { lostReply, refusal, server } from '../../../test/fake-server';
import { ada } from '../../../test/fixtures';
import { emit, killApp, renderElement, settle } from '../../../test/render';
import { wireDataLayer } from '../../queries/wiring';
import { useConnection } from '../../store/slices/connection';
import { useSession } from '../../store/slices/session';
import { request } from '../api/request';
import { serverNow } from '../api/server-clock';
import { reconnectNow } from '../connection/connection';
import { onCatchUp } from '../connection/live-events';
import { currentAccount } from './account';
import { signOut } from './session';

// Read here, because the mocks' calls are cleared between tests and the wiring happens once.
wireDataLayer();
const netInfoSettings = jest.mocked(NetInfo.configure).mock.calls[0]?.[0];

const start = (user: typeof ada | null = ada) => renderElement(<></>, { user });
const sessionStatus = () => useSession.getState().status;
const connectionBecomes = (status: string) =>
  waitFor(() => expect(useConnection.getState().status).toBe(status));
const attempt = (work: () => Promise<unknown>) => act(() => work().catch((error) => error));

describe('tokens', () => {
  it('refreshes once for five requests that get 401 together', async () => {
    await start();
    server.expireTokens();
    const replies = await act(() => Promise.all([1, 2, 3, 4, 5].map(() => request('GET /radar'))));

    expect(replies).toHaveLength(5);
    expect(server.calls('POST /auth/refresh')).toHaveLength(1);
    expect(sessionStatus()).toBe('signed_in');
  });

  it('stays signed in when the refresh gets no reply', async () => {
    await start();
    server.expireTokens();
    server.on('POST /auth/refresh', () => Promise.reject(lostReply()));
    expect(await attempt(() => request('GET /radar'))).toMatchObject({ status: 0 });
    expect(sessionStatus()).toBe('signed_in');
  });

  it('returns to Sign-in when the refresh is refused', async () => {
    await start();
    server.users = [];
    await attempt(() => request('GET /radar'));
    expect(sessionStatus()).toBe('signed_out');
    expect(device.keychain.size).toBe(0);
  });

  it.each([
    ['unauthorized', true],
    ['account_deleted', false],
  ])('after a refresh refused as %s, keeps drafts: %s', async (code, isKept) => {
    await start();
    await currentAccount()!.storage.setItem('note', 'half a thought');
    server.expireTokens();
    server.on('POST /auth/refresh', () => Promise.reject(refusal(401, 'No.', { code })));
    await attempt(() => request('GET /radar'));

    expect(server.calls('POST /auth/refresh')[0]!.body).toHaveProperty('accessToken');
    expect(sessionStatus()).toBe('signed_out');
    expect((await storedText()).includes('half a thought')).toBe(isKept);
  });

  it('keeps the tokens in the keychain alone, and finds them on the next launch', async () => {
    await start();
    await killApp();
    expect(await storedText()).not.toContain('signature');
    await start(null);
    expect(useSession.getState()).toEqual({ status: 'signed_in', userId: ada.id });
  });

  it('ignores a token that outlived the app in the keychain', async () => {
    await start();
    await killApp();
    await AsyncStorage.clear();
    await start(null);
    expect(sessionStatus()).toBe('signed_out');
    expect(device.keychain.size).toBe(0);
  });
});

describe('a sign-out', () => {
  const ended = () => server.calls('DELETE /auth/sessions/:id').map(({ params }) => params.id);
  const isTold = () => waitFor(() => expect(ended()).toEqual([`session-${ada.id}`]));

  async function signOutOffline() {
    await start();
    server.isReachable = false;
    await act(signOut);
    expect([sessionStatus(), device.keychain.size, ended()]).toEqual(['signed_out', 0, []]);
  }

  it('made offline reaches the server once the network is back', async () => {
    await signOutOffline();
    server.isReachable = true;
    await isTold();
  });

  it('made offline outlasts a restart, and is forgotten once the server has heard', async () => {
    await signOutOffline();
    await killApp();
    server.isReachable = true;
    await start(null);
    await isTold();
    await settle();
    expect(await storedText()).not.toContain(ada.id);
  });
});

describe('a ban', () => {
  it('is noticed in any reply', async () => {
    await start();
    server.on('GET /radar', () => Promise.reject(refusal(403, 'Banned.', { banned: true })));
    await attempt(() => request('GET /radar'));
    expect(sessionStatus()).toBe('banned');
  });

  it('lands on an open app, which keeps the tokens that deleting the account needs', async () => {
    await start();
    await emit('account.closed', { reason: 'banned' });
    expect(sessionStatus()).toBe('banned');
    expect(device.keychain.size).toBe(1);
  });
});

describe('the connection', () => {
  it('never lets NetInfo poll a third party', () => {
    expect(netInfoSettings?.reachabilityShouldRun?.()).toBe(false);
  });

  it('refreshes a spent token once, subscribes, and only then catches up', async () => {
    await start();
    await connectionBecomes('live');
    const heardAtCatchUp: string[][] = [];
    const stop = onCatchUp(() => heardAtCatchUp.push(server.heard.map(({ name }) => name).sort()));
    server.heard = [];
    server.expireTokens();
    act(() => server.dropSockets());
    await connectionBecomes('live');
    stop();

    expect(server.calls('POST /auth/refresh')).toHaveLength(1);
    expect(heardAtCatchUp.at(-1)).toEqual(['feed.watch', 'screens.watch']);
  });

  it('distrusts a silent socket when the app comes back to the front', async () => {
    await start();
    await connectionBecomes('live');
    server.isSilent = true;
    act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, on]) => on('active')));
    await connectionBecomes('connecting');
  });

  it('is not offline while the socket alone is blocked', async () => {
    server.acceptsSockets = false;
    await start();
    expect(useConnection.getState().status).toBe('connecting');
    server.isReachable = false;
    act(reconnectNow);
    await connectionBecomes('offline');
  });

  it("follows the server's clock, not the device's", async () => {
    server.clockOffsetMs = 3_600_000;
    await start();
    expect(Math.round((serverNow() - Date.now()) / 60_000)).toBe(60);
  });
});
