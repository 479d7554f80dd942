import type { PhotoSize } from '@nightlife/contract/enums';
import { PHOTO_MAX_BYTES, PHOTO_MAX_SIDE_PX } from '@nightlife/contract/limits';
import { encode as encodeBlurhash } from 'blurhash';
import sharp, { type JpegOptions, type Sharp } from 'sharp';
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

interface Jpeg {
  data: Buffer;
  info: { width: number; height: number };
}

function toJpeg(image: Sharp, quality: number): Promise<Jpeg> {
  return image
    .jpeg({ quality, quantisationTable: QUANTISATION_TABLE })
    .toBuffer({ resolveWithObject: true });
}

/** At the first quality that fits in that many bytes, or else at the last. */
async function toJpegWithin(image: Sharp, qualities: number[], bytes: number): Promise<Jpeg> {
  const [quality, ...lower] = qualities;
  const jpeg = await toJpeg(image, quality!);
  return jpeg.data.length <= bytes || lower.length === 0 ? jpeg : toJpegWithin(image, lower, bytes);
}

/** Upright, opaque sRGB with no metadata. A damaged file has a sound header, so only this finds it. */
async function fullSize(source: ImageSource, coding: JpegOptions = {}): Promise<Jpeg> {
  const format = await acceptedFormat(source);
  const image = sharp(source, { failOn: 'error' })
    .resize(PHOTO_MAX_SIDE_PX, PHOTO_MAX_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .autoOrient()
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .jpeg(coding);
  const jpeg = await toJpegWithin(image, FULL_QUALITIES, PHOTO_MAX_BYTES).catch(() =>
    Promise.reject(damaged(format)),
  );
  if (jpeg.data.length > PHOTO_MAX_BYTES) throw tooLarge('That photo cannot be made small enough.');
  return jpeg;
}

/** The largest centred crop of that shape, never enlarged. */
function crop({ data, info }: Jpeg, width: number, height: number): Sharp {
  const scale = Math.min(1, info.width / width, info.height / height);
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return sharp(data).resize(scaled(width), scaled(height));
}

async function blurhashOf(photo: Jpeg): Promise<string> {
  const { data, info } = await crop(photo, 16, 20)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return encodeBlurhash(new Uint8ClampedArray(data), info.width, info.height, 3, 4);
}

/**
 * They come from the JPEG, since decoded pixels would stay in memory until a garbage collection,
 * which a rush outruns. They are made one after another, so that a photo occupies one thread.
 */
async function withSmallSizes(full: Jpeg): Promise<RenderedPhoto> {
  const card = await toJpegWithin(crop(full, CARD.width, CARD.height), CARD_QUALITIES, CARD_BYTES);
  const thumb = await toJpeg(crop(full, THUMB.side, THUMB.side), THUMB.quality);
  return {
    renditions: { full: full.data, feed: card.data, thumb: thumb.data },
    blurhash: await blurhashOf(card),
  };
}

export function renderPhoto(source: ImageSource): Promise<RenderedPhoto> {
  return fullSize(source).then(withSmallSizes);
}

/** Its full size is a little larger: optimal coding holds the whole output beside the whole input. */
export function renderHeavyPhoto(source: ImageSource): Promise<RenderedPhoto> {
  return fullSize(source, { optimiseCoding: false }).then(withSmallSizes);
}
