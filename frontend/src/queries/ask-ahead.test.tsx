import { screen, waitFor } from '@testing-library/react-native';
import { device, location, storedText } from '../../test/fake-device';
import { server } from '../../test/fake-server';
import { ada, aPost, aVenueRef, deferred, listOf } from '../../test/fixtures';
import { killApp, launch } from '../../test/render';
import { App } from '../App';
import { useDeviceLocation } from '../store/slices/location';

const postAt = (name: string) => aPost({ venue: aVenueRef({ name }) });

/** Keeps the app from its first screen until the returned function is called. */
function holdBackMe() {
  const me = deferred<typeof ada>();
  server.on('GET /me', () => me.promise);
  return () => me.resolve(ada);
}

it('asks for the feed and the Hot strip beside the account, and not again for the screen', async () => {
  const answerMe = holdBackMe();
  server.on('GET /feed', listOf([postAt('Back Room')]));
  server.acceptsSockets = false;
  await launch(<App />);
  expect(server.calls('GET /feed').map(({ query }) => query.lat)).toEqual([52.52]);
  expect(server.calls('GET /feed/hot')).toHaveLength(1);

  // A refused socket is explained by another request, which this leaves unanswered.
  holdBackMe();
  answerMe();
  await screen.findByText('Back Room');
  expect(server.calls('GET /feed')).toHaveLength(1);
  expect(server.calls('GET /feed/hot')).toHaveLength(1);
});

it('catches up with what happened between that reply and the subscription', async () => {
  const answerMe = holdBackMe();
  server.on('GET /feed', listOf([postAt('Deleted')]));
  await launch(<App />);
  expect(server.calls('GET /feed')).toHaveLength(1);

  server.on('GET /feed', listOf([postAt('Meanwhile')]));
  answerMe();
  await screen.findByText('Meanwhile');
  expect(screen.queryByText('Deleted')).toBeNull();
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

it('keeps the venues around a position that came before the first screen', async () => {
  server.acceptsSockets = false;
  await launch(<App />);
  await waitFor(() => expect(server.calls('GET /venues')[0]?.query.lat).toBe(52.52));
});

it('asks nothing ahead for a profile that is known to be unfinished', async () => {
  const unfinished = { ...ada, profileComplete: false };
  await launch(<App />, unfinished);
  await waitFor(async () => expect(await storedText()).toContain('profileComplete'));
  await killApp();
  const before = server.calls('GET /feed').length;
  location.getCurrentPositionAsync.mockClear();

  await launch(<App />, unfinished);
  expect(server.calls('GET /feed')).toHaveLength(before);
  expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
});
