import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { refusal, server } from '../../../test/fake-server';
import { aReading, aVenueDetail, aVenueRef, listOf } from '../../../test/fixtures';
import { aFriend, aRadar, aRadarVenue, goingTo, outAt } from '../../../test/radar-fixtures';
import { currentRoute, renderScreen, settle } from '../../../test/render';
import { RadarScreen } from './RadarScreen';

beforeEach(() => server.on('GET /venues', listOf([])));

async function swipe() {
  const row = { close: jest.fn() };
  act(() => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpen('right', row));
  await settle();
  return row;
}

async function press(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await settle();
}

it('says where a friend is and where they are going, and leads to the venue', async () => {
  const venue = aVenueRef();
  const friend = aFriend('Ben', { ...outAt(venue, 12, false), ...goingTo('Warehouse') });
  server.on(
    'GET /radar',
    aRadar({ friends: [friend], readings: { [venue.id]: aReading({ occupancy: 'packed' }) } }),
  );
  await renderScreen(RadarScreen);

  expect(await screen.findByText(/^12 ?m.* · Location unverified$/)).toBeOnTheScreen();
  for (const text of ['Packed', 'Warehouse', 'On now · Dock 9', '1 friend is out now']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await press(/^Neon Cellar/);
  expect(currentRoute()).toEqual({ name: 'Venue', params: { venueId: venue.id } });
});

it('gives a friend a bell, and a remove button only under Edit', async () => {
  server.on('GET /radar', aRadar({ friends: [aFriend('Ben')] }));
  server.on('PUT /friends/:userId/bell', () => undefined);
  await renderScreen(RadarScreen);
  const remove = () => screen.queryByRole('button', { name: 'Remove Ben from My Radar' });

  fireEvent.press(await screen.findByRole('switch', { name: 'Tell me when Ben is out' }));
  await waitFor(() =>
    expect(server.calls('PUT /friends/:userId/bell')).toMatchObject([
      { body: { alertWhenOut: true } },
    ]),
  );
  await settle();
  expect(screen.getByRole('switch')).toBeChecked();

  expect(remove()).toBeNull();
  await press('Edit');
  expect(remove()).toBeOnTheScreen();
});

it('shows six people called Alex beside the venues, and a way to any more', async () => {
  const alexes = (count: number) =>
    Array.from({ length: count }, () => ({
      ...aFriend('Alex').person,
      friendship: 'none' as const,
    }));
  server.on('GET /users', ({ query }) =>
    query.cursor ? listOf(alexes(2)) : listOf(alexes(7), 'more'),
  );
  server.on('GET /venues', listOf([{ ...aVenueDetail({ name: 'Alex Bar' }), distanceM: null }]));
  await renderScreen(RadarScreen);
  const expectAlexes = (count: number) =>
    waitFor(() => expect(screen.getAllByText('Alex')).toHaveLength(count));

  fireEvent.changeText(screen.getByLabelText('Add friends and venues'), 'alex');
  await screen.findByText('Alex Bar');
  await expectAlexes(6);
  await press('Show more people');
  await expectAlexes(7);
  await press('Show more people');
  await expectAlexes(9);
  expect(screen.queryByText('Show more people')).toBeNull();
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
    await screen.findByRole('switch', { name: 'Tell me when Dock 9 is packed or lists a party' }),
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
