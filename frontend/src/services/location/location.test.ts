import { device, location } from '../../../test/fake-device';
import { useDeviceLocation } from '../../store/slices/location';
import { locateDevice, readPosition } from './location';

beforeEach(() => useDeviceLocation.setState(useDeviceLocation.getInitialState()));

it('lets Android offer to turn location on only when the user asked to be found', async () => {
  device.position = null;

  await locateDevice();
  await readPosition();
  await locateDevice('again');

  const offers = location.getCurrentPositionAsync.mock.calls.map(
    ([options]: any) => options.mayShowUserSettingsDialog,
  );
  expect(offers).toEqual([false, false, true]);
  expect(useDeviceLocation.getState().status).toBe('unavailable');
});

it.each([
  ['undetermined', 'if_never_asked', 1],
  ['denied', 'if_never_asked', 0],
  ['denied', 'again', 1],
  ['granted', 'again', 0],
] as const)('with permission %s and %s, asks %i times', async (permission, ask, times) => {
  device.locationPermission = permission;
  await locateDevice(ask);

  expect(location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(times);
  expect(useDeviceLocation.getState().status).toBe(permission === 'granted' ? 'found' : 'denied');
});
