import { MINUTE_MS } from '@nightlife/contract/limits';
import { setAppState } from '../../../test/app-state';
import { device, location, moveDevice } from '../../../test/fake-device';
import { BERLIN } from '../../../test/fixtures';
import { trackExactPosition } from './exact-position';

const report = jest.fn();
let stop: () => void;

async function track() {
  stop = trackExactPosition(report);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  stop();
  jest.useRealTimers();
});

it('asks for a fix that comes at once indoors, and keeps a closer one from the watch', async () => {
  device.position = { ...BERLIN, accuracyM: 65 };
  await track();
  expect(location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ accuracy: location.Accuracy.Balanced }),
  );

  moveDevice({ ...BERLIN, accuracyM: 8 });
  moveDevice({ ...BERLIN, accuracyM: 65 });
  expect(report).toHaveBeenLastCalledWith({ ...BERLIN, accuracyM: 8 });
});

it.each([
  [20_000, [[{ ...BERLIN, accuracyM: 30 }]]],
  [5 * MINUTE_MS, []],
])('with no answer in a second and a fix of %i ms ago, reports %j', async (ageMs, reports) => {
  device.lastFix = { ...BERLIN, accuracyM: 30, ageMs };
  location.getCurrentPositionAsync.mockImplementation(() => new Promise(() => undefined));
  await track();
  await jest.advanceTimersByTimeAsync(1000);
  expect(report.mock.calls).toEqual(reports);
});

it('takes no left-over fix for the present one, however close it was', async () => {
  device.lastFix = {
    lat: BERLIN.lat + 0.0004,
    lng: BERLIN.lng,
    accuracyM: 5,
    ageMs: 5 * MINUTE_MS,
  };
  device.position = { ...BERLIN, accuracyM: 65 };
  await track();
  expect(report.mock.calls).toEqual([[device.position]]);
});

it('keeps the fix from the door for two minutes in a basement', async () => {
  await track();
  device.position = null;
  await jest.advanceTimersByTimeAsync(1.9 * MINUTE_MS);
  expect(report).toHaveBeenLastCalledWith(expect.objectContaining(BERLIN));
  await jest.advanceTimersByTimeAsync(0.2 * MINUTE_MS);
  expect(report).toHaveBeenLastCalledWith(null);
});

it('drops a fix that grew old while the timers were stopped', async () => {
  await track();
  setAppState('background');
  device.position = null;
  jest.setSystemTime(Date.now() + 30 * MINUTE_MS);
  setAppState('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(report).toHaveBeenLastCalledWith(null);
});

it('keeps a recent fix when the wait for a new one runs out', async () => {
  device.lastFix = { ...BERLIN, accuracyM: 30, ageMs: 20_000 };
  location.getCurrentPositionAsync.mockImplementation(() => new Promise(() => undefined));
  await track();
  await jest.advanceTimersByTimeAsync(50_000);
  expect(report).toHaveBeenLastCalledWith(expect.objectContaining(BERLIN));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(report).toHaveBeenLastCalledWith(null);
});
