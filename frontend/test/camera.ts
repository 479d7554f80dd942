import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { images } from './fake-images';
import { server } from './fake-server';
import { BERLIN, aVenueRef } from './fixtures';
import { settle } from './render';

// Import this before the screen under test, so that the screen meets these stand-ins.
jest.mock('expo-image-manipulator', () => require('./fake-images').manipulator);
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  ...require('./fake-device').fileSystem,
  File: require('./fake-images').SavedFile,
}));
jest.mock('expo-camera', () => {
  const { Component, createElement } = require('react');
  class CameraView extends Component {
    takePictureAsync = async () => ({ uri: 'file:///camera.jpg' });
    render = () => createElement('CameraView', { ...this.props, testID: 'lens' });
  }
  return { CameraView, useCameraPermissions: jest.fn() };
});

export const north = (metres: number) => ({ ...BERLIN, lat: BERLIN.lat + metres / 111_195 });

export function venueAt(name: string, metresNorth: number) {
  const details = {
    address: null,
    category: null,
    timeZone: 'Europe/Berlin',
    source: 'osm',
  } as const;
  return { ...aVenueRef({ name, ...north(metresNorth) }), ...details, distanceM: metresNorth };
}

export const askForCamera = jest.fn();
export const cameraPermission = (granted: boolean, canAskAgain = true) =>
  jest
    .mocked(useCameraPermissions)
    .mockReturnValue([{ granted, canAskAgain }, askForCamera, jest.fn()] as any);

export async function tap(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export async function shoot() {
  fireEvent(screen.getByTestId('lens'), 'cameraReady');
  await tap('button', 'Take photo');
  await screen.findByRole('button', { name: 'Post' });
}

export async function tagAndPost() {
  await tap('radio', 'Packed');
  await tap('radio', 'Wild');
  await tap('button', 'Post');
}

/** The body of the latest post, once there are this many. */
export async function sentPost(count = 1) {
  await waitFor(() => expect(server.calls('POST /posts')).toHaveLength(count));
  return server.calls('POST /posts').at(-1)!.body;
}

beforeEach(() => {
  cameraPermission(true);
  images.add('file:///camera.jpg', { width: 3024, height: 4032 });
});
