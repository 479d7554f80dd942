import { setAppState } from '../../../test/app-state';
import { device, location, moveDevice } from '../../../test/fake-device';
import { useDeviceLocation } from '../../store/slices/location';
import { followDevice, locateDevice, readPosition } from './location';

beforeEach(() => useDeviceLocation.setState(useDeviceLocation.getInitialState()));

it('lets Android offer to turn location on only when the user asked to be found', async () => {
  device.position = null;

  await locateDevice();
  await readPosition();
  await locateDevice('again');

  const offers = location.getCurrentPositionAsync.mock.calls.map(
    ([options]: any) => options.mayShowUserSettingsDialog,
  );
  expect(offers).toEqual([false, true, true]);
  expect(useDeviceLocation.getState().status).toBe('unavailable');
});

it.each([
  ['undetermined', 'unless_refused', 1],
  ['denied', 'unless_refused', 0],
  ['denied', 'again', 1],
  ['granted', 'again', 0],
] as const)('with permission %s and %s, asks %i times', async (permission, ask, times) => {
  device.locationPermission = permission;
  await locateDevice(ask);

  expect(location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(times);
  expect(useDeviceLocation.getState().status).toBe(permission === 'granted' ? 'found' : 'denied');
});

it('forgets the position once "Allow Once" has run out, and may still ask', async () => {
  await locateDevice();
  device.locationPermission = 'undetermined';
  await locateDevice('never');
  expect(useDeviceLocation.getState().point).toBeNull();

  await locateDevice();
  expect(location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

const settle = () => new Promise((resolve) => setImmediate(resolve));

it('asks once more after Android’s "Only this time" has run out, and takes a no', async () => {
  await locateDevice();
  Object.assign(device, { locationPermission: 'denied', mayAskAfterDenial: true });

  await Promise.all([locateDevice(), locateDevice()]);
  await locateDevice();

  expect(location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('follows the phone while the app is in front, and ignores a drift', async () => {
  const point = () => useDeviceLocation.getState().point;
  const stop = followDevice();
  await settle();
  moveDevice({ lat: 52.5206, lng: 13.405 });
  expect(point()).toEqual({ lat: 52.52, lng: 13.405 });
  moveDevice({ lat: 52.4, lng: 13.06 });
  expect(point()).toEqual({ lat: 52.4, lng: 13.06 });

  setAppState('background');
  await settle();
  expect(device.positionWatchers.size).toBe(0);
  moveDevice({ lat: 53.55, lng: 10 });
  setAppState('active');
  await settle();
  expect([point(), device.positionWatchers.size]).toEqual([{ lat: 53.55, lng: 10 }, 1]);

  stop();
  await settle();
  expect(device.positionWatchers.size).toBe(0);
});
