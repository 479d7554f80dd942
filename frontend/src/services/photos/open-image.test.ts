import { Platform } from 'react-native';
import { images } from '../../../test/fake-images';
import { openImage } from './open-image';

jest.mock('expo-image-manipulator', () => ({
  ...require('../../../test/fake-images').manipulator,
  SaveFormat: jest.requireActual('expo-image-manipulator/src/ImageManipulator.types').SaveFormat,
}));
jest.mock('expo-file-system', () => ({ File: require('../../../test/fake-images').SavedFile }));

async function savedFormat(uri: string) {
  images.add(uri, { width: 800, height: 1000 });
  const { photo } = await (await openImage(uri)).save(0.8);
  return images.saved(photo.uri)?.format;
}

test.each(['png', 'webp', 'gif'])('the clear parts of a %s never turn black', async (type) => {
  const format = await savedFormat(`file:///cache/ImagePicker/1.${type}`);
  expect(format).toBe(Platform.select({ android: 'webp', ios: 'jpeg' }));
});

test.each(['jpg', 'jpeg'])('a %s stays a JPEG', async (type) => {
  expect(await savedFormat(`file:///cache/ImagePicker/1.${type}`)).toBe('jpeg');
});
