import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { fitToLimit, type OpenImage } from './photo';

/**
 * Android's JPEG turns what is transparent black. WebP keeps it, for the server to make white, as
 * iOS does itself. Android's picker names its copy by the file's type.
 */
function formatFor(uri: string): SaveFormat {
  const losesClearParts = Platform.OS === 'android' && /\.(png|webp|gif)$/.test(uri);
  return losesClearParts ? SaveFormat.WEBP : SaveFormat.JPEG;
}

export async function openImage(uri: string): Promise<OpenImage> {
  const format = formatFor(uri);
  const context = ImageManipulator.manipulate(uri);
  try {
    // Only the decoded image has the upright size: a picker may report it before EXIF rotation.
    const original = await context.renderAsync();
    const size = fitToLimit(original);
    original.release();
    const image = await context.resize(size).renderAsync();
    return {
      async save(compress) {
        const { uri, width, height } = await image.saveAsync({ format, compress });
        return { photo: { uri, width, height }, bytes: new File(uri).size };
      },
      release: () => image.release(),
    };
  } finally {
    context.release();
  }
}
