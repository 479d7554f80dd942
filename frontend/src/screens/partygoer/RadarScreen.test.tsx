import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { refusal, server } from '../../../test/fake-server';
import { listOf, minutesAgo } from '../../../test/fixtures';
import { aFriend, aRadar, aRadarVenue } from '../../../test/radar-fixtures';
import { currentRoute, renderScreen, settle } from '../../../test/render';
import { RadarScreen } from './RadarScreen';

beforeEach(() => server.on('GET /venues', listOf([])));

async function swipe() {
  const row = { close: jest.fn() };
  act(() => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpen('right', row));
  await settle();
  return row;
}

async function press(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await settle();
}

it('says where a friend is and where they are going, and leads to the venue', async () => {
  const friend = aFriend('Ben', { outSince: minutesAgo(12), goingTo: 'Warehouse' });
  server.on('GET /radar', aRadar({ friends: [friend] }));
  await renderScreen(RadarScreen);

  expect(await screen.findByText(/^Neon Cellar · 12 ?m/)).toBeOnTheScreen();
  expect(screen.getByText('Going to Warehouse at Dock 9')).toBeOnTheScreen();
  expect(screen.getByText('1 friend is out now')).toBeOnTheScreen();
  await press('Open Neon Cellar');
  expect(currentRoute()).toEqual({ name: 'Venue', params: { venueId: friend.outAt!.venue.id } });
});

it('keeps the friendship, and slides the row back, when a swipe is not confirmed', async () => {
  server.on('GET /radar', aRadar({ friends: [aFriend('Ben')] }));
  await renderScreen(RadarScreen);
  await screen.findByText('Ben');

  const row = await swipe();
  await press('Cancel');

  expect(row.close).toHaveBeenCalled();
  expect(server.calls('DELETE /friends/:userId')).toEqual([]);
});

it('brings a swiped venue back with its alert on Undo', async () => {
  const entry = { ...aRadarVenue('Dock 9'), alertWhenPacked: true };
  let venues = [entry];
  server.on('GET /radar', () => aRadar({ venues }));
  server.on('DELETE /radar/:kind/:id', () => void (venues = []));
  server.on(
    'PUT /radar/:kind/:id',
    ({ body }) => void (venues = [{ ...entry, alertWhenPacked: !!body.alertWhenPacked }]),
  );
  await renderScreen(RadarScreen);
  await screen.findByText('Dock 9');

  await swipe();
  await waitFor(() => expect(screen.queryByText('Dock 9')).toBeNull());
  await press('Undo');

  expect(
    await screen.findByRole('switch', { name: 'Tell me when Dock 9 is packed' }),
  ).toBeChecked();
});

it('says why an alert was not saved, and shows it as off again', async () => {
  server.on('GET /radar', aRadar({ venues: [aRadarVenue('Dock 9')] }));
  server.on('PUT /radar/:kind/:id', () => {
    throw refusal(409, 'Your Radar is full.');
  });
  await renderScreen(RadarScreen);

  fireEvent.press(await screen.findByRole('switch'));

  expect(await screen.findByText('Dock 9: Your Radar is full.')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
});
