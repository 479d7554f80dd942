import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import sharp, { type Metadata } from 'sharp';
import { invalid, tooLarge, type ApiError } from '../errors';

/** An image's bytes, or the path of a file that holds them. */
export type ImageSource = Buffer | string;

const MAX_MEGAPIXELS = 64;
const HEAVY_BYTES = 16_000_000;
const MAX_DECODING_BYTES = 190_000_000;
/** About how many rows libvips holds while it shrinks a PNG. */
const STRIP_ROWS = 4000;
const SIGNATURE_BYTES = 1024;

const ACCEPTED = { JPEG: /^\xff\xd8\xff/, PNG: /^\x89PNG\r\n/, WebP: /^RIFF.{4}WEBP/s };
const REFUSED = {
  HEIC: /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s,
  AVIF: /^.{4}ftypavi[fs]/s,
  GIF: /^GIF8/,
  TIFF: /^(II\*\0|MM\0\*)/,
  SVG: /<svg[\s>]/i,
};

function formatAmong(signatures: Record<string, RegExp>, bytes: Buffer): string | undefined {
  const start = bytes.toString('latin1', 0, SIGNATURE_BYTES);
  return Object.entries(signatures).find(([, signature]) => signature.test(start))?.[0];
}

/** Goes by the file's first bytes, so that no other decoder ever sees an upload. */
export async function acceptedFormat(source: ImageSource): Promise<string> {
  const bytes =
    typeof source === 'string'
      ? await buffer(createReadStream(source, { end: SIGNATURE_BYTES }))
      : source;
  const format = formatAmong(ACCEPTED, bytes);
  if (format) return format;
  const refused = formatAmong(REFUSED, bytes);
  const cause = refused ? `${refused} files are not supported.` : 'That file is not an image.';
  throw invalid(`${cause} Use a JPEG, PNG or WebP photo.`, 'unsupported_image');
}

export function damaged(format: string): ApiError {
  return invalid(`That ${format} file is damaged or truncated.`, 'damaged_image');
}

/** Most images are read a strip at a time. These kinds are held whole before they can be shrunk. */
function heldBytesPerPixel(header: Metadata): number {
  const { format, isProgressive, channels, chromaSubsampling, depth, hasAlpha } = header;
  if (format === 'webp') return hasAlpha ? 5 : 4;
  // libjpeg keeps two bytes for each sample.
  if (format === 'jpeg')
    return isProgressive ? 2 * (chromaSubsampling === '4:2:0' ? 1.5 : channels) : 0;
  const rowShare = isProgressive ? 1 : Math.min(1, STRIP_ROWS / header.height);
  return rowShare * channels * (depth === 'ushort' ? 2 : 1);
}

interface CheckedImage {
  /** Decoding it takes far more memory than an ordinary photo. */
  isHeavy: boolean;
}

/** Reads the header alone, and refuses what cannot be used. */
export async function checkImage(source: ImageSource): Promise<CheckedImage> {
  const format = await acceptedFormat(source);
  const header = await sharp(source, { failOn: 'error', limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(damaged(format)));
  const pixels = header.width * header.height;
  if (pixels > MAX_MEGAPIXELS * 1e6) {
    throw tooLarge(`A photo can have at most ${MAX_MEGAPIXELS} megapixels.`, 'too_many_pixels');
  }
  const bytesPerPixel = heldBytesPerPixel(header);
  if (pixels * bytesPerPixel > MAX_DECODING_BYTES) {
    const kind = `${header.isProgressive ? 'progressive ' : ''}${format}`;
    const most = Math.floor(MAX_DECODING_BYTES / bytesPerPixel / 1e6);
    throw tooLarge(`A ${kind} like this can have at most ${most} megapixels.`, 'too_many_pixels');
  }
  return { isHeavy: pixels * bytesPerPixel > HEAVY_BYTES };
}
