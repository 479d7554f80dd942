import { render, screen, waitFor } from '@testing-library/react-native';
import { device, location, storedText } from '../../test/fake-device';
import { server } from '../../test/fake-server';
import { ada, aPost, aVenueRef, deferred, listOf } from '../../test/fixtures';
import { killApp, launch, settle } from '../../test/render';
import { App } from '../App';
// A first compile of the lazy screens can outlast a test's time limit, which imports do not have.
import '../navigation/later-screens';
import { useDeviceLocation } from '../store/slices/location';
import { DataProvider } from './DataProvider';

const postAt = (name: string) => aPost({ venue: aVenueRef({ name }) });

/** Leaves the account unanswered until the returned function is called. */
function holdBackMe({ afterCalls = 0 } = {}) {
  const me = deferred<typeof ada>();
  server.on('GET /me', () => (server.calls('GET /me').length > afterCalls ? me.promise : ada));
  return () => me.resolve(ada);
}

it('finds the position beside the account, and asks for the feed without a screen', async () => {
  const answerMe = holdBackMe();
  await launch(<DataProvider>{null}</DataProvider>);
  expect(useDeviceLocation.getState().status).toBe('found');

  answerMe();
  await settle();
  expect(server.calls('GET /feed').map(({ query }) => query.lat)).toEqual([52.52]);
  expect(server.calls('GET /places')).toHaveLength(1);
});

it('asks again only once the socket has subscribed, and so misses nothing', async () => {
  server.on('GET /feed', listOf([postAt('Deleted')]));
  server.acceptsSockets = false;
  // A refused socket is explained by another request, and a catch-up would follow its answer.
  const answerMe = holdBackMe({ afterCalls: 1 });
  // A reply counts as fresh for 5 s, and a slow machine can take longer to draw the Feed.
  const frozen = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await launch(<App />);
  await screen.findByText('Deleted');
  frozen.mockRestore();
  expect(server.calls('GET /feed')).toHaveLength(1);
  expect(server.calls('GET /places')).toHaveLength(1);

  server.on('GET /feed', listOf([postAt('Meanwhile')]));
  server.acceptsSockets = true;
  answerMe();
  await screen.findByText('Meanwhile');
  expect(screen.queryByText('Deleted')).toBeNull();
});

it('shows a saved post before it asks for anything, and starts the rest after that frame', async () => {
  server.on('GET /feed', listOf([postAt('Saved')]));
  await launch(<App />);
  await waitFor(async () => expect(await storedText()).toContain('Saved'));
  await killApp();
  const asked = () => [...server.calls('GET /me'), ...server.calls('GET /feed')].length;
  const askedBefore = asked();
  location.getCurrentPositionAsync.mockClear();
  server.on('GET /feed', listOf([postAt('Fresh')]));

  jest.useFakeTimers({ doNotFake: ['setImmediate', 'queueMicrotask', 'nextTick'] });
  try {
    render(<App />);
    await settle();
    expect(screen.getByText('Saved')).toBeOnTheScreen();
    expect(asked()).toBe(askedBefore);
    expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();

    await screen.findByText('Fresh');
    expect(screen.getByRole('tab', { name: 'Feed' })).toBeSelected();
    await screen.findByText('Live');
  } finally {
    jest.useRealTimers();
  }
});

it('draws its controls although the first post never comes', async () => {
  server.on('GET /feed', () => deferred<never>().promise);
  await launch(<App />);
  expect(await screen.findByRole('radio', { name: 'Global' })).toBeOnTheScreen();
});

it('prompts for the position only once the Feed is there', async () => {
  const answerMe = holdBackMe();
  device.locationPermission = 'undetermined';
  await launch(<App />);
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(useDeviceLocation.getState().status).toBe('locating');

  answerMe();
  await waitFor(() => expect(location.requestForegroundPermissionsAsync).toHaveBeenCalled());
});

it('opens without a position that is slow to come', async () => {
  const fix = deferred<Awaited<ReturnType<typeof location.getCurrentPositionAsync>>>();
  location.getCurrentPositionAsync
    .mockReturnValueOnce(fix.promise)
    .mockReturnValueOnce(fix.promise);
  server.on('GET /feed', listOf([postAt('Back Room')]));
  await launch(<App />);
  await screen.findByRole('button', { name: 'Choose a city' });

  fix.resolve({ coords: { latitude: 52.52, longitude: 13.405, accuracy: 20 } });
  await screen.findByText('Back Room');
});

it('asks for no feed while the profile is unfinished, and no position once that is known', async () => {
  const unfinished = { ...ada, profileComplete: false };
  await launch(<App />, unfinished);
  await waitFor(async () => expect(await storedText()).toContain('profileComplete'));
  await killApp();
  location.getCurrentPositionAsync.mockClear();

  await launch(<App />, unfinished);
  expect(server.calls('GET /feed')).toHaveLength(0);
  expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
});
