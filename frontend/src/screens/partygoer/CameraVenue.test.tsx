import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { create } from 'zustand';
import { north, sentPost, shoot, tagAndPost, tap, venueAt } from '../../../test/camera';
import { device, location, moveDevice, storedText } from '../../../test/fake-device';
import { refusal, server } from '../../../test/fake-server';
import { BERLIN, aPost, ada, listOf, minutesAgo, personOf } from '../../../test/fixtures';
import { aParty } from '../../../test/chat-fixtures';
import { emit, goOffline, goOnline, killApp, renderScreen, settle } from '../../../test/render';
import { AddVenueSheet } from '../../components/venue/AddVenueSheet';
import { useOutbox } from '../../store/slices/outbox';
import { chooseCity } from '../../store/slices/view';
import { CameraScreen } from './CameraScreen';

const rockz = venueAt('Rockz', 0);
const nextDoor = venueAt('Next Door', 18);
const corner = venueAt('Corner Pub', 35);
const club = venueAt('Kit Kat Club', 50);
const upTheRoad = venueAt('Up The Road', 450);
const basement = venueAt('Café Basement', 1800);
const STREET = [rockz, nextDoor, corner, club, upTheRoad, basement];

const useIsCameraOpen = create(() => false);
const AppWithCamera = (props: any) => (useIsCameraOpen() ? <CameraScreen {...props} /> : null);

const expectSaved = (text: string) =>
  waitFor(async () => expect((await storedText()).includes(text)).toBe(true));

async function openApp() {
  useIsCameraOpen.setState(false);
  await renderScreen(AppWithCamera);
}

async function openCamera() {
  act(() => useIsCameraOpen.setState(true));
  await settle();
  await shoot();
}

async function relaunchIntoCamera() {
  await killApp();
  await openApp();
  await openCamera();
}

async function loseTheNetwork() {
  await openApp();
  await expectSaved('Rockz');
  await goOffline();
}

const shownVenue = (name: string) =>
  screen.findByRole('button', { name: `Venue: ${name}. Change` });
const otherVenues = () =>
  screen
    .queryAllByRole('button', { name: /^I am at/ })
    .map(({ props }) => props.accessibilityLabel);

async function addVenue(name: string) {
  await tap('button', /^Venue:|Choose a venue/);
  await tap('button', 'Add a missing venue');
  fireEvent.changeText(screen.getByLabelText('Venue name'), name);
  await tap('button', 'Add venue');
}

beforeEach(() => {
  server.listVenues(STREET);
  server.on('POST /posts', ({ body: { clientId, venueId, music } }) =>
    aPost({
      id: clientId,
      clientId,
      music,
      author: personOf(ada),
      venue: STREET.find(({ id }) => id === venueId) ?? rockz,
    }),
  );
});

test('the venue that is shown stays when the fix drifts to the bar next door', async () => {
  await relaunchIntoCamera();
  await shownVenue('Rockz');
  act(() => moveDevice(north(11)));
  expect(otherVenues()).toEqual(['I am at Next Door', 'I am at Corner Pub']);
  await tagAndPost();
  expect(await sentPost()).toMatchObject({ venueId: rockz.id, position: north(11) });
});

test('suggests the venue of my party, though a bar is nearer', async () => {
  const party = aParty({
    venue: club,
    myRsvp: 'going',
    startsAt: minutesAgo(30),
    endsAt: minutesAgo(-240),
  });
  server.on('GET /me/rsvps', listOf([party]));
  await relaunchIntoCamera();
  await shownVenue('Kit Kat Club');
  expect(otherVenues()).toEqual(['I am at Rockz', 'I am at Next Door']);
});

test('the second post keeps the corrected venue, its music and who sees the name', async () => {
  await relaunchIntoCamera();
  await tap('button', 'I am at Corner Pub');
  await tap('radio', 'Techno');
  await tap('radio', 'Long queue');
  await tap('radio', 'Friends');
  await tagAndPost();
  const first = { venueId: corner.id, music: 'Techno', named: false };
  expect(await sentPost()).toMatchObject({ ...first, queue: 'long' });

  await relaunchIntoCamera();
  await shownVenue('Corner Pub');
  expect(screen.getByText('As in your last post')).toBeOnTheScreen();
  await tagAndPost();
  expect(await sentPost(2)).toMatchObject({ ...first, queue: null });

  await relaunchIntoCamera();
  await tap('button', 'I am at Rockz');
  await tagAndPost();
  expect(await sentPost(3)).toMatchObject({ venueId: rockz.id, music: null });
});

test('a post that is still queued counts as tonight’s, and a deleted one does not', async () => {
  await loseTheNetwork();
  await openCamera();
  await tap('button', 'I am at Corner Pub');
  await tagAndPost();
  await relaunchIntoCamera();
  await shownVenue('Corner Pub');

  await goOnline();
  await emit('post.removed', { postId: (await sentPost()).clientId });
  await relaunchIntoCamera();
  expect(await shownVenue('Rockz')).toBeOnTheScreen();
});

test.each([basement, upTheRoad])(
  'offline, $distanceM m on, the post goes to $name',
  async (venue) => {
    await loseTheNetwork();
    device.position = { ...north(venue.distanceM), accuracyM: 20 };
    await openCamera();
    await shownVenue(venue.name);
    await tagAndPost();
    await goOnline();
    expect(await sentPost()).toMatchObject({ venueId: venue.id });
  },
);

test('searches 10,000 saved venues after an offline launch, as each letter is typed', async () => {
  const city = Array.from({ length: 10_000 }, (_, index) => venueAt(`Bar ${index}`, 600 + index));
  server.listVenues([...city, ...STREET]);
  await loseTheNetwork();
  await relaunchIntoCamera();
  await tap('button', /^Venue:/);

  for (const [typed, found] of [
    ['kitkat', 'Kit Kat Club'],
    ['cafe', 'Café Basement'],
    ['9999', 'Bar 9999'],
  ]) {
    fireEvent.changeText(screen.getByLabelText('Search venues'), typed);
    expect(screen.getByText(found!)).toBeOnTheScreen();
  }
});

test('asks only for what has changed, and saves no position', async () => {
  device.position = { lat: 52.52178, lng: 13.40764, accuracyM: 20 };
  await openApp();
  await expectSaved('Rockz');
  await relaunchIntoCamera();

  const held = server.calls('POST /venues/local').map(({ body }) => body.held.length);
  expect([held[0], held.at(-1)]).toEqual([0, 1]);
  expect(await storedText()).not.toMatch(/52\.522|52\.52178|13\.40[78]/);
});

test('with location denied, the venues are those of the city that was picked last', async () => {
  const lisbon = { name: 'Lisbon', country: 'Portugal', lat: 38.72, lng: -9.14 };
  device.locationPermission = 'denied';
  await openApp();
  act(() => chooseCity({ name: 'Berlin', country: 'Germany', ...BERLIN }));
  await expectSaved('Rockz');
  server.listVenues([{ ...venueAt('Lux', 0), lat: lisbon.lat, lng: lisbon.lng }]);
  act(() => chooseCity(lisbon));
  await expectSaved('Lux');

  await goOffline();
  await openCamera();
  await tap('button', 'Choose a venue');
  expect(screen.getByText('Lux')).toBeOnTheScreen();
  expect(screen.queryByText('Rockz')).toBeNull();
});

test('after a move with no fix, the old position is not shown as current', async () => {
  await openApp();
  device.lastFix = { ...BERLIN, accuracyM: 20, ageMs: 30_000 };
  device.position = null;
  await openCamera();
  expect(screen.getByText('Your location is not known.')).toBeOnTheScreen();
  await tap('button', 'Choose a venue');
  expect(screen.queryByText(/\d k?m/)).toBeNull();

  await tap('button', /Café Basement/);
  expect(screen.getByText(/location unverified/)).toBeOnTheScreen();
  await tagAndPost();
  expect(await sentPost()).toMatchObject({ venueId: basement.id, position: null });
});

test('a recent fix stands in for one that does not come, so Post does not wait for that', async () => {
  await openApp();
  device.lastFix = { ...BERLIN, accuracyM: 35, ageMs: 20_000 };
  location.getCurrentPositionAsync.mockImplementation(() => new Promise(() => undefined));
  await openCamera();
  await shownVenue('Rockz');
  await tagAndPost();
  expect(await sentPost()).toMatchObject({ position: { ...BERLIN, accuracyM: 35 } });
});

describe('a venue that is added offline', () => {
  beforeEach(async () => {
    await loseTheNetwork();
    await openCamera();
    await addVenue('Back Room');
    await shownVenue('Back Room');
    await tagAndPost();
    await killApp();
    await openApp();
  });

  test('is queued with its post', async () => {
    const added = venueAt('Back Room', 0);
    server.on('POST /venues', added);
    await goOnline();
    expect(await sentPost()).toMatchObject({ venueId: added.id });
    expect(server.calls('POST /venues')).toMatchObject([
      { body: { name: 'Back Room', ...BERLIN } },
    ]);
  });

  test('does not hold up other posts for a day when it is one too many', async () => {
    server.on('POST /venues', () =>
      Promise.reject(refusal(429, 'Five a day.', {}, { 'retry-after': '80000' })),
    );
    await goOnline();
    await waitFor(() =>
      expect(useOutbox.getState().items).toMatchObject([
        { state: 'failed', reason: 'Five a day.' },
      ]),
    );
  });
});

describe('adding a venue with a like name 70 m from a listed one', () => {
  beforeEach(async () => {
    device.position = { ...north(120), accuracyM: 20 };
    server.on('POST /venues', venueAt('KitKat', 120));
    await relaunchIntoCamera();
    await tap('button', 'I am at Corner Pub');
    await addVenue('KitKat');
    await screen.findByText('Did you mean…?');
  });

  test('offers the listed one', async () => {
    const sheet = within(screen.UNSAFE_getByType(AddVenueSheet));
    await userEvent.press(sheet.getByRole('button', { name: /^Kit Kat Club/ }));
    await shownVenue('Kit Kat Club');
    expect(screen.queryByText('Did you mean…?')).toBeNull();
    expect(server.calls('POST /venues')).toEqual([]);
  });

  test('still adds it when it is another place', async () => {
    await tap('button', 'No, add it as a new venue');
    expect(await shownVenue('KitKat')).toBeOnTheScreen();
  });
});
