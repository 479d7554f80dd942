import { fitToLimit, type OpenImage } from './photo';

// The manipulator's web version resizes in JavaScript and encodes a PNG at every step, which takes
// seconds for a phone's photo. A canvas does it natively.
export async function openImage(uri: string): Promise<OpenImage> {
  const source = new Image();
  source.src = uri;
  await source.decode();

  const size = fitToLimit({ width: source.naturalWidth, height: source.naturalHeight });
  const canvas = new OffscreenCanvas(size.width, size.height);
  const drawing = canvas.getContext('2d');
  if (!drawing) throw new Error('The browser gave no 2D canvas.');
  // JPEG would turn what is transparent black, where the server makes it white.
  drawing.fillStyle = 'white';
  drawing.fillRect(0, 0, size.width, size.height);
  drawing.imageSmoothingQuality = 'high';
  drawing.drawImage(source, 0, 0, size.width, size.height);

  return {
    async save(quality) {
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return { photo: { uri: URL.createObjectURL(blob), ...size }, bytes: blob.size };
    },
    release() {
      canvas.width = 0;
    },
  };
}
