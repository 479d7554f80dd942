import { addPushTokenListener, getDevicePushTokenAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { server } from '../../../test/fake-server';
import { goOffline, goOnline, renderElement, settle } from '../../../test/render';
import { Notifications } from '../../components/notifications/Notifications';
import { request } from '../api/request';

const registered = () => server.calls('PUT /devices').map(({ body }) => body);

async function plugInPushModule() {
  server.on('GET /config', { ...(await request('GET /config')), pushEnabled: true });
}

it('asks the system for no token when the server could not use it', async () => {
  await renderElement(<Notifications />);
  expect(registered()[0].token).toMatch(/^local:/);
  expect(new Set(registered().map(({ token }) => token)).size).toBe(1);
  expect(getDevicePushTokenAsync).not.toHaveBeenCalled();
});

it("registers the system's token, and each one that replaces it", async () => {
  await plugInPushModule();
  await renderElement(<Notifications />);
  expect(registered().at(-1)).toEqual({ token: 'native-token', platform: Platform.OS });

  jest.mocked(addPushTokenListener).mock.lastCall![0]({ type: 'ios', data: 'next-token' });
  await settle();
  expect(registered().at(-1)).toEqual({ token: 'next-token', platform: Platform.OS });
});

it('registers it after a launch with no signal, once there is one', async () => {
  await plugInPushModule();
  await renderElement(<></>);
  await goOffline();
  await renderElement(<Notifications />);
  await goOnline();
  expect(registered().at(-1)).toMatchObject({ token: 'native-token' });
});
