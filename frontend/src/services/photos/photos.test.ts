import { launchImageLibraryAsync } from 'expo-image-picker';
import { images } from '../../../test/fake-images';
import { pickPhoto, preparePhoto } from '.';

jest.mock('expo-image-manipulator', () => require('../../../test/fake-images').manipulator);
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  ...require('../../../test/fake-device').fileSystem,
  File: require('../../../test/fake-images').SavedFile,
}));

const picks = (asset: object | null) =>
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: !asset, assets: asset && [asset] } as any);

test.each([
  [3024, 4032, 1200, 1600],
  [4608, 1976, 1600, 686],
  [100, 100, 100, 100],
  [9000, 2, 1600, 1],
])('%i × %i becomes a JPEG of %i × %i', async (fromWidth, fromHeight, width, height) => {
  images.add('file:///in', { width: fromWidth, height: fromHeight });
  const photo = await preparePhoto('file:///in');
  expect(photo).toMatchObject({ width, height });
  expect(images.saved(photo.uri)).toMatchObject({ format: 'jpeg', width, height });
  expect(images.unreleased).toBe(0);
});

test.each([
  ['light', 100_000, 0.82],
  ['heavy', 500_000, 0.6],
])('a %s photo of %i bytes is sent at quality %f', async (_, bytesAtFullQuality, compress) => {
  images.add('file:///in', { width: 1600, height: 1200, bytesAtFullQuality });
  expect(images.saved((await preparePhoto('file:///in')).uri)).toMatchObject({ compress });
});

test('lowers the quality until the file is within 2 MB', async () => {
  images.add('file:///noise', { width: 1600, height: 1600, bytesAtFullQuality: 4_000_000 });
  const { uri } = await preparePhoto('file:///noise');
  expect(images.saved(uri)).toMatchObject({ compress: 0.45, bytes: 1_800_000 });
});

test('converts a picked HEIC, sized by the decoded image and not by the picker', async () => {
  images.add('file:///a.heic', { width: 3024, height: 4032 });
  picks({ uri: 'file:///a.heic', mimeType: 'image/heic', width: 4032, height: 3024 });
  const photo = await pickPhoto();
  expect(images.saved(photo!.uri)).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
});

test('gives null when the picker is closed', async () => {
  picks(null);
  expect(await pickPhoto()).toBeNull();
});

test.each([
  ['notes.jpg', /could not be read as a photo/],
  ['IMG_1.HEIC', /HEIC photos cannot be opened/],
])('names the cause when %s cannot be decoded', async (fileName, message) => {
  picks({ uri: 'file:///missing', fileName });
  await expect(pickPhoto()).rejects.toThrow(message);
});
