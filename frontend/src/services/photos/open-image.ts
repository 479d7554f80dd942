import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { fitToLimit, type OpenImage } from './photo';

export async function openImage(uri: string): Promise<OpenImage> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Only the decoded image has the upright size: a picker may report it before EXIF rotation.
    const original = await context.renderAsync();
    const size = fitToLimit(original);
    original.release();
    const image = await context.resize(size).renderAsync();
    return {
      async saveJpeg(compress) {
        const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
        return { photo: { uri, width, height }, bytes: new File(uri).size };
      },
      release: () => image.release(),
    };
  } finally {
    context.release();
  }
}
