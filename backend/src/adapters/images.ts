import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import type { PhotoSize } from '@nightlife/contract/enums';
import { MINUTE_MS, PHOTO_MAX_BYTES, PHOTO_MAX_SIDE_PX } from '@nightlife/contract/limits';
import { encode as encodeBlurhash } from 'blurhash';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { invalid, tooLarge, type ApiError } from '../errors';
import { shrinkImage } from './shrink-image.js';

export interface RenderedPhoto {
  renditions: Record<PhotoSize, Buffer>;
  blurhash: string;
}

/** An image's bytes, or the path of a file that holds them. */
export type ImageSource = Buffer | string;

const MAX_MEGAPIXELS = 64;
const HEAVY_BYTES = 16_000_000;
const MAX_DECODING_BYTES = 190_000_000;
/** About how many rows libvips holds while it shrinks a PNG. */
const STRIP_ROWS = 4000;
const SIGNATURE_BYTES = 1024;

/** The feed's card is 4:5, so pixels outside that crop would be sent and never seen. */
const CARD = { width: 864, height: 1080 };
/** Grain and confetti cost the most bytes and hide compression best, so they get more of it. */
const CARD_QUALITIES = [66, 52, 40];
const CARD_BYTES = 110_000;
const THUMB = { side: 360, quality: 66 };
const FULL_QUALITIES = [82, 65, 45, 25];
/** Of libjpeg's tables, the one that keeps the most detail per byte. */
const QUANTISATION_TABLE = 3;

// Every upload is new, so libvips' cache of recent operations would only hold memory.
sharp.cache(false);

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
async function acceptedFormat(source: ImageSource): Promise<string> {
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

function damaged(format: string): ApiError {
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
  source: ImageSource;
  format: string;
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
  return { source, format, isHeavy: pixels * bytesPerPixel > HEAVY_BYTES };
}

interface Pixels {
  data: Buffer;
  info: { width: number; height: number; channels: 1 | 2 | 3 | 4 };
}

/** Each of our threads would keep a large decode's memory. A process gives it back by ending. */
async function shrinkApart(source: ImageSource): Promise<Pixels | null> {
  const child = fork(new URL('./shrink-process.js', import.meta.url), {
    execArgv: [],
    serialization: 'advanced',
    timeout: MINUTE_MS,
  });
  let pixels: Pixels | null | undefined;
  child.once('message', (reply: Pixels | null) => (pixels = reply));
  child.send([source, PHOTO_MAX_SIDE_PX]);
  await once(child, 'close');
  if (child.killed) throw tooLarge('That photo takes too long to read. Use a smaller one.');
  if (pixels === undefined) throw new Error('The process that shrinks large photos has failed.');
  return pixels;
}

/** A damaged file has a sound header, so only decoding finds it. */
async function decode({ source, format, isHeavy }: CheckedImage): Promise<Pixels> {
  const pixels = await (isHeavy
    ? shrinkApart(source)
    : shrinkImage(source, PHOTO_MAX_SIDE_PX).catch(() => null));
  if (!pixels) throw damaged(format);
  return pixels;
}

function open({ data, info: { width, height, channels } }: Pixels): Sharp {
  return sharp(data, { raw: { width, height, channels } });
}

function toJpeg(image: Sharp, quality: number): Promise<Buffer> {
  return image.jpeg({ quality, quantisationTable: QUANTISATION_TABLE }).toBuffer();
}

/** The largest centred crop of that shape, never enlarged. */
function crop(pixels: Pixels, width: number, height: number): Sharp {
  const scale = Math.min(1, pixels.info.width / width, pixels.info.height / height);
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return open(pixels).resize(scaled(width), scaled(height));
}

/** At the first quality that fits in that many bytes, or else at the last. */
async function toJpegWithin(image: Sharp, qualities: number[], bytes: number): Promise<Buffer> {
  const [quality, ...lower] = qualities;
  const jpeg = await toJpeg(image, quality!);
  return jpeg.length <= bytes || lower.length === 0 ? jpeg : toJpegWithin(image, lower, bytes);
}

async function fullSize(pixels: Pixels): Promise<Buffer> {
  const jpeg = await toJpegWithin(open(pixels), FULL_QUALITIES, PHOTO_MAX_BYTES);
  if (jpeg.length > PHOTO_MAX_BYTES) throw tooLarge('That photo cannot be made small enough.');
  return jpeg;
}

async function blurhashOf(pixels: Pixels): Promise<string> {
  const { data, info } = await crop(pixels, 16, 20)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return encodeBlurhash(new Uint8ClampedArray(data), info.width, info.height, 3, 4);
}

/**
 * Every rendition is encoded from bare pixels, so none can carry the upload's metadata. They are
 * made one after another, so that a photo occupies one of Node's threads.
 */
export async function renderPhoto(source: ImageSource): Promise<RenderedPhoto> {
  const pixels = await decode(await checkImage(source));
  const renditions = {
    full: await fullSize(pixels),
    feed: await toJpegWithin(crop(pixels, CARD.width, CARD.height), CARD_QUALITIES, CARD_BYTES),
    thumb: await toJpeg(crop(pixels, THUMB.side, THUMB.side), THUMB.quality),
  };
  return { renditions, blurhash: await blurhashOf(pixels) };
}
