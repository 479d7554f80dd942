import type { PhotoSize } from '@nightlife/contract/enums';
import { PHOTO_MAX_BYTES, PHOTO_MAX_SIDE_PX } from '@nightlife/contract/limits';
import { encode as encodeBlurhash } from 'blurhash';
import sharp, { type Sharp } from 'sharp';
import { tooLarge } from '../errors';
import { acceptedFormat, damaged, type ImageSource } from './check-image';

export interface RenderedPhoto {
  renditions: Record<PhotoSize, Buffer>;
  blurhash: string;
}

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

interface Pixels {
  data: Buffer;
  info: { width: number; height: number; channels: 1 | 2 | 3 | 4 };
}

/** Upright, opaque sRGB pixels. A damaged file has a sound header, so only decoding finds it. */
async function decode(source: ImageSource): Promise<Pixels> {
  const format = await acceptedFormat(source);
  return sharp(source, { failOn: 'error' })
    .resize(PHOTO_MAX_SIDE_PX, PHOTO_MAX_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .autoOrient()
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => Promise.reject(damaged(format)));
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
  const pixels = await decode(source);
  const renditions = {
    full: await fullSize(pixels),
    feed: await toJpegWithin(crop(pixels, CARD.width, CARD.height), CARD_QUALITIES, CARD_BYTES),
    thumb: await toJpeg(crop(pixels, THUMB.side, THUMB.side), THUMB.quality),
  };
  return { renditions, blurhash: await blurhashOf(pixels) };
}
