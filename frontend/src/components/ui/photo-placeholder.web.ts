import { decode, isBlurhashValid } from 'blurhash';
import type { ImageSource } from 'expo-image';

/** A blur has no detail to lose, and the browser smooths it as it scales it up. */
const SIZE = 8;

const canvas = Object.assign(document.createElement('canvas'), { width: SIZE, height: SIZE });
const context = canvas.getContext('2d', { willReadFrequently: true });

/** expo-image would draw a blurhash into a 12 kB blob that it never frees, for every post seen. */
export function placeholderOf(blurhash: string): ImageSource | null {
  if (!context || !isBlurhashValid(blurhash).result) return null;

  const image = context.createImageData(SIZE, SIZE);
  image.data.set(decode(blurhash, SIZE, SIZE));
  context.putImageData(image, 0, 0);
  return { uri: canvas.toDataURL() };
}
