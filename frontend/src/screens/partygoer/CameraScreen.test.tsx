import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Modal, Platform } from 'react-native';
import {
  askForCamera,
  cameraPermission,
  sentPost,
  shoot,
  tagAndPost,
  tap,
  venueAt,
} from '../../../test/camera';
import { device, limitStorage, location } from '../../../test/fake-device';
import { lostReply, refusal, server } from '../../../test/fake-server';
import { BERLIN, aPost, deferred, listOf } from '../../../test/fixtures';
import { currentRoute, goOffline, goOnline, renderScreen } from '../../../test/render';
import { useOutbox } from '../../store/slices/outbox';
import { chooseCity } from '../../store/slices/view';
import { CameraScreen } from './CameraScreen';

const { launchImageLibraryAsync } = jest.requireMock('expo-image-picker');

const near = venueAt('Neon Cellar', 80);
const far = venueAt('Far Hall', 2000);

beforeEach(() => {
  server.listVenues([far, near]);
  server.on('GET /venues', listOf([far, near]));
  server.on('POST /posts', ({ body }) => aPost({ clientId: body.clientId }));
});

test('posts to the nearest venue with the exact position, and stops the camera', async () => {
  await renderScreen(CameraScreen);
  await shoot();
  expect(screen.queryByTestId('lens')).toBeNull();
  expect(screen.getByText('80 m')).toBeOnTheScreen();
  await tagAndPost();

  expect(await sentPost()).toMatchObject({
    venueId: near.id,
    occupancy: 'packed',
    vibe: 'wild',
    genderRatioWomenPct: null,
    fromLibrary: false,
    named: true,
    queue: null,
    position: { ...BERLIN, accuracyM: 20 },
  });
  await waitFor(() => expect(currentRoute().name).toBe('Tabs'));
});

describe('the photo travels while it is tagged', () => {
  let cameraRoute: string;
  beforeEach(async () => {
    await renderScreen(CameraScreen);
    cameraRoute = currentRoute().name;
    await shoot();
  });

  test('from the first tag on, and Post waits for that same upload', async () => {
    const upload = deferred<{ key: string }>();
    server.on('POST /media', upload.promise);
    expect(server.calls('POST /media')).toEqual([]);
    await tap('radio', 'Packed');
    await waitFor(() => expect(server.calls('POST /media')).toHaveLength(1));

    await tagAndPost();
    await waitFor(() => expect(currentRoute().name).toBe('Tabs'));
    upload.resolve({ key: 'early' });
    expect(await sentPost()).toMatchObject({ photoKey: 'early' });
    expect(server.calls('POST /media')).toHaveLength(1);
    expect(server.calls('DELETE /media/:key')).toEqual([]);
  });

  test('once it is there, the post leaves before the Feed is drawn', async () => {
    let sentFrom;
    server.on('POST /posts', ({ body }) => {
      sentFrom = currentRoute().name;
      return aPost({ clientId: body.clientId });
    });
    await tagAndPost();
    await waitFor(() => expect(currentRoute().name).toBe('Tabs'));
    expect(sentFrom).toBe(cameraRoute);
  });

  test('a retake takes it back, and the new photo is the one posted', async () => {
    await tap('radio', 'Packed');
    await tap('button', 'Retake');
    await waitFor(() =>
      expect(server.calls('DELETE /media/:key')).toMatchObject([{ params: { key: 'upload-1' } }]),
    );
    await shoot();
    await tagAndPost();
    expect(await sentPost()).toMatchObject({ photoKey: 'upload-2' });
  });

  test('if the server asked to wait, the queue waits too', async () => {
    server.on('POST /media', () =>
      Promise.reject(refusal(503, 'Busy.', {}, { 'retry-after': '600' })),
    );
    await tagAndPost();
    await waitFor(() =>
      expect(useOutbox.getState().items).toMatchObject([{ state: 'queued', reason: 'Busy.' }]),
    );
    expect(server.calls('POST /media')).toHaveLength(1);
  });

  test('if that fails, the queue uploads its own copy', async () => {
    server.on('POST /media', () => {
      if (server.calls('POST /media').length === 1) throw lostReply();
      return { key: 'again' };
    });
    await tagAndPost();
    expect(await sentPost()).toMatchObject({ photoKey: 'again' });
  });
});

test('flash is the lamp at the back and the screen at the front', async () => {
  await renderScreen(CameraScreen);
  const lens = () => screen.getByTestId('lens').props;
  expect(lens()).toMatchObject({ facing: 'back', flash: 'off' });
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  await tap('switch', 'Flash');
  expect(lens()).toMatchObject({ facing: 'back', flash: 'on' });
  await tap('button', 'Flip camera');
  expect(lens()).toMatchObject({ facing: 'front', flash: 'screen' });
});

test('flipping keeps the camera that is open, and the shutter ready', async () => {
  await renderScreen(CameraScreen);
  const lens = screen.getByTestId('lens');
  fireEvent(lens, 'cameraReady');
  await tap('button', 'Flip camera');
  expect(screen.getByTestId('lens') === lens).toBe(true);
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('with no storage left, says so and keeps the caption', async () => {
  await renderScreen(CameraScreen);
  await shoot();
  fireEvent.changeText(screen.getByLabelText('Caption'), 'Worth the queue');
  await limitStorage(-Infinity);
  await tagAndPost();
  expect(await screen.findByText(/no storage left/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Worth the queue');
  expect(server.calls('POST /posts')).toEqual([]);
});

test('a screen reader can set the ratio to 0, which is sent as a value', async () => {
  await renderScreen(CameraScreen);
  await shoot();
  const slider = screen.getByLabelText('Gender ratio');
  expect(slider).toHaveAccessibilityValue({ text: 'Not set' });
  for (let step = 0; step < 7; step++) {
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  }
  expect(slider).toHaveAccessibilityValue({ text: '0% women' });
  await tagAndPost();
  expect(await sentPost()).toMatchObject({ genderRatioWomenPct: 0 });
});

test('a scroll that starts on the slider leaves it unset, and a slide sets it', async () => {
  await renderScreen(CameraScreen);
  await shoot();
  const slider = () => screen.getByLabelText('Gender ratio');
  const touch = (handler: string, pageX: number, pageY: number) =>
    act(() => slider().props[handler]({ nativeEvent: { pageX, pageY, locationX: pageX } }));
  fireEvent(slider(), 'layout', { nativeEvent: { layout: { width: 226 } } });

  touch('onResponderGrant', 50, 500);
  touch('onResponderMove', 54, 440);
  touch('onResponderRelease', 54, 440);
  expect(slider()).toHaveAccessibilityValue({ text: 'Not set' });
  touch('onResponderGrant', 50, 500);
  touch('onResponderMove', 133, 510);
  expect(slider()).toHaveAccessibilityValue({ text: '60% women' });
});

test('says what is missing or too long, and keeps what was typed', async () => {
  await renderScreen(CameraScreen);
  await shoot();
  await tap('button', 'Post');
  expect(screen.getByText('Choose how busy it is.')).toBeOnTheScreen();

  const family = '👨‍👩‍👧‍👦';
  fireEvent.changeText(screen.getByLabelText('Caption'), family.repeat(201));
  await tagAndPost();
  expect(screen.getByText('Keep it to 200 characters. This has 201.')).toBeOnTheScreen();
  expect(useOutbox.getState().items).toEqual([]);
  expect(server.calls('POST /posts')).toEqual([]);

  fireEvent.changeText(screen.getByLabelText('Caption'), family.repeat(200));
  await tap('button', 'Post');
  expect(await sentPost()).toMatchObject({ caption: family.repeat(200) });
});

test('does not queue a post for a venue that is too far away', async () => {
  server.listVenues([far]);
  await renderScreen(CameraScreen);
  await shoot();
  await tagAndPost();
  await tap('button', /Far Hall/);
  await tap('button', 'Post');
  expect(screen.getByText(/You are 2.0 km away/)).toBeOnTheScreen();
  expect(currentRoute().name).toBe('UnderTest');
  expect(useOutbox.getState().items).toEqual([]);
  expect(server.calls('POST /posts')).toEqual([]);
});

test('with location denied, a venue is chosen by hand and the post is unverified', async () => {
  device.locationPermission = 'denied';
  await renderScreen(CameraScreen);
  await shoot();
  await tap('button', 'Choose a venue');
  await tap('button', /Far Hall/);
  expect(screen.getByText(/location unverified/)).toBeOnTheScreen();
  await tagAndPost();
  expect(await sentPost()).toMatchObject({ venueId: far.id, position: null });
});

test('adds a venue over the picker with no second modal on iOS, and closes both', async () => {
  server.on('POST /venues', venueAt('Back Room', 0));
  await renderScreen(CameraScreen);
  await shoot();
  await tap('button', /Neon Cellar/);
  await tap('button', 'Add a missing venue');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);

  fireEvent.changeText(screen.getByLabelText('Venue name'), 'Back Room');
  await tap('button', 'Add venue');

  expect(await screen.findByRole('button', { name: /Back Room/ })).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
});

describe('a missing venue', () => {
  async function startAdding() {
    server.on('POST /venues', venueAt('Back Room', 0));
    await renderScreen(CameraScreen);
    act(() => chooseCity({ name: 'Berlin', country: 'Germany', ...BERLIN }));
    await shoot();
    await tap('button', /Neon Cellar|Choose a venue/);
    await tap('button', 'Add a missing venue');
    fireEvent.changeText(screen.getByLabelText('Venue name'), 'Back Room');
  }
  async function addAt(coordinates: string) {
    fireEvent.changeText(screen.getByLabelText('Coordinates'), coordinates);
    await tap('button', 'Add venue');
  }

  test('is placed by coordinates in any script when location is off, never at the city centre', async () => {
    device.locationPermission = 'denied';
    await startAdding();
    await addAt('');
    expect(await screen.findByText(/Paste two numbers/)).toBeOnTheScreen();
    await addAt('٥٢٫٥١١١، ۱۳.۴۴۳۰');
    await screen.findByRole('button', { name: /Back Room/ });
    expect(server.calls('POST /venues')).toMatchObject([{ body: { lat: 52.5111, lng: 13.443 } }]);
  });

  test('asks before it is put far from the chosen city', async () => {
    device.locationPermission = 'denied';
    server.on('GET /cities', listOf([{ name: 'Qalansiyah', country: 'Yemen', lat: 12, lng: 53 }]));
    await startAdding();
    await addAt('13.4430, 52.5111');
    expect(await screen.findByText('Is it near Qalansiyah, Yemen?')).toBeOnTheScreen();
    await tap('button', 'Keep editing');
    expect(server.calls('POST /venues')).toEqual([]);
  });

  test('asks for location again from someone who says that they are there', async () => {
    device.locationPermission = 'denied';
    await startAdding();
    await tap('radio', 'I am there now');
    await tap('button', 'Add venue');
    expect(await screen.findByText(/Location is off, or has no signal/)).toBeOnTheScreen();

    location.requestForegroundPermissionsAsync.mockResolvedValueOnce({
      status: 'granted',
      granted: true,
    });
    await tap('button', 'Add venue');
    await screen.findByRole('button', { name: /Back Room/ });
    expect(server.calls('POST /venues')).toMatchObject([{ body: BERLIN }]);
  });

  test('is not placed by an approximate location', async () => {
    device.position = { ...BERLIN, accuracyM: 3000 };
    await startAdding();
    await tap('button', 'Add venue');
    expect(await screen.findByText(/could be 3.0 km out/)).toBeOnTheScreen();
    expect(server.calls('POST /venues')).toEqual([]);
  });
});

test('offline, the post waits with the last known venue', async () => {
  await renderScreen(CameraScreen);
  await screen.findByText('Neon Cellar');
  await goOffline();
  await shoot();
  await tagAndPost();
  await waitFor(() => expect(currentRoute().name).toBe('Tabs'));
  await goOnline();
  expect(await sentPost()).toMatchObject({ venueId: near.id });
});

test('with the camera denied for good, offers Settings and the library', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ assets: [{ uri: 'file:///camera.jpg' }] } as any);
  cameraPermission(false, false);
  await renderScreen(CameraScreen);
  await tap('button', 'Open Settings');
  expect(openSettings).toHaveBeenCalled();

  await tap('button', 'Choose from library');
  await tagAndPost();
  expect(await sentPost()).toMatchObject({ fromLibrary: true });
});

test('asks again while the system still allows it', async () => {
  cameraPermission(false);
  await renderScreen(CameraScreen);
  await tap('button', 'Allow camera');
  expect(askForCamera).toHaveBeenCalled();
});

test('asks before a photo is thrown away', async () => {
  await renderScreen(CameraScreen);
  await shoot();
  await tap('button', 'Close');
  await tap('button', 'Keep editing');
  expect(screen.getByRole('button', { name: 'Post' })).toBeOnTheScreen();
});
