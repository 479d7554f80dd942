import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library/legacy';
import { shareAsync } from 'expo-sharing';
import { Image, Linking, Platform } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { captureRef } from 'react-native-view-shot';
import { aPost } from '../../../test/fixtures';
import { renderElement } from '../../../test/render';
import { PictureSheet } from './PictureSheet';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-media-library/legacy', () => ({
  requestPermissionsAsync: jest.fn(),
  saveToLibraryAsync: jest.fn(),
}));

const post = aPost({ genderRatioWomenPct: 0 });
const tap = (name: string) => userEvent.press(screen.getByRole('button', { name }));
const allowSaving = (granted: boolean) =>
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as any);

beforeEach(async () => {
  File.downloadFileAsync = jest.fn(async (_url, file) => file as File);
  await renderElement(<PictureSheet post={post} visible onClose={jest.fn()} />);
});

test('shares the card as a file once its photo has loaded', async () => {
  jest
    .mocked(captureRef)
    .mockResolvedValue(Platform.OS === 'ios' ? '/tmp/card.jpg' : 'file:///tmp/card.jpg');
  expect(screen.getByText('0%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share card' })).toBeDisabled();
  fireEvent(screen.UNSAFE_getByType(Image), 'load');
  await tap('Share card');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      'file:///tmp/card.jpg',
      expect.objectContaining({ mimeType: 'image/jpeg' }),
    ),
  );
});

test('puts the link to the post on the card', () => {
  expect(screen.UNSAFE_getByType(QRCode).props.value).toMatch(
    new RegExp(`^http.*/posts/${post.id}$`),
  );
});

test('saves the full photo, asking only to add to the library', async () => {
  allowSaving(true);
  await tap('Save photo');
  await screen.findByText('Photo saved.');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(jest.mocked(File.downloadFileAsync).mock.calls[0]![0]).toMatch(
    /\/media\/photo\?size=full$/,
  );
  expect(saveToLibraryAsync).toHaveBeenCalledWith(`file:///cache/nightlife-${post.id}.jpg`);
});

test('explains a denied library and offers Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  allowSaving(false);
  await tap('Save photo');
  await screen.findByText(/Allow Nightlife to add/);
  await tap('Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(saveToLibraryAsync).not.toHaveBeenCalled();
});

test('says so when the download fails', async () => {
  allowSaving(true);
  jest.mocked(File.downloadFileAsync).mockRejectedValue(new Error('UnableToDownload'));
  await tap('Save photo');
  expect(await screen.findByText(/That did not work/)).toBeOnTheScreen();
});

test("copies a link to the post on the server's public address", async () => {
  await tap('Copy link');
  await screen.findByText('Link copied.');
  expect(setStringAsync).toHaveBeenCalledWith(`https://nightlife.test/posts/${post.id}`);
});
