import { fileSystem } from './fake-device';

interface Size {
  width: number;
  height: number;
}
type Source = Size & { bytesAtFullQuality?: number };
type Saved = Size & { format: string; compress: number; bytes: number };

const sources = new Map<string, Source>();
const savedFiles = new Map<string, Saved>();

/** The pictures that the stand-in for expo-image-manipulator can open, and what it has saved. */
export const images = {
  add: (uri: string, source: Source) => void sources.set(uri, source),
  saved: (uri: string) => savedFiles.get(uri),
  /** Native objects that still hold a bitmap. */
  unreleased: 0,
};

function held<Value extends object>(value: Value) {
  images.unreleased++;
  return { ...value, release: () => void images.unreleased-- };
}

function render({ width, height, bytesAtFullQuality = 500_000 }: Source) {
  return held({
    width,
    height,
    async saveAsync({ format, compress }: Pick<Saved, 'format' | 'compress'>) {
      const uri = `file:///cache/ImageManipulator/${savedFiles.size}.jpg`;
      savedFiles.set(uri, {
        width,
        height,
        format,
        compress,
        bytes: bytesAtFullQuality * compress,
      });
      return { uri, width, height };
    },
  });
}

export const manipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri: string) {
      let image = sources.get(uri);
      const context: object = held({
        resize(size: Size) {
          image &&= { ...image, ...size };
          return context;
        },
        async renderAsync() {
          if (!image) throw new Error(`Could not load the image: ${uri}`);
          return render(image);
        },
      });
      return context;
    },
  },
};

/** A file that also knows the size of a saved picture. */
export class SavedFile extends fileSystem.File {
  get size() {
    return savedFiles.get(this.uri)?.bytes ?? 0;
  }
}
