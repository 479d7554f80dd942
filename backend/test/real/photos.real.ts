import { PHOTO_SIZES } from '@nightlife/contract/enums';
import { PHOTO_MAX_BYTES, PHOTO_MAX_SIDE_PX } from '@nightlife/contract/limits';
import sharp, { type Sharp } from 'sharp';
import { expect, it } from 'vitest';
import { addVenue, post, sendFile, upload } from '../support/posting';
import { useServer } from '../support/server';
import { realFiles } from './files';

const server = useServer();

const GRID = 16;
/** The mean difference of a channel, out of 255. A turned or mirrored photo is off by 20 or more. */
const TOLERANCE = 5;
/** No profile says which inks a bare CMYK file means, so its colours are only roughly known. */
const CMYK_TOLERANCE = 25;
const TURNS: Record<number, number> = { 1: 0, 3: 180, 6: 90, 8: 270 };
const P3_TO_SRGB = [
  [1.2249, -0.2247, 0],
  [-0.042, 1.0419, 0],
  [-0.0197, -0.0786, 1.0979],
];

const toLinear = (value: number) =>
  value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
const toGamma = (value: number) =>
  value <= 0.0031308 ? value * 12.92 : 1.055 * value ** (1 / 2.4) - 0.055;

/** Apple's Display P3 has the curve of sRGB. Other P3 profiles name a plain gamma of 2.2. */
function fromP3(pixel: number[], profile: string) {
  const curve = /2.2.Gamma/.test(profile) ? (value: number) => value ** 2.2 : toLinear;
  const linear = pixel.map((value) => curve(value / 255));
  const mixed = P3_TO_SRGB.map((row) =>
    row.reduce((sum, share, index) => sum + share * linear[index]!, 0),
  );
  return mixed.map((value) => 255 * toGamma(Math.min(1, Math.max(0, value))));
}

const fromCmyk = ([c, m, y, k]: number[]) =>
  [c!, m!, y!].map((ink) => ((255 - ink) * (255 - k!)) / 255);
const overWhite = ([r, g, b, a]: number[]) =>
  [r!, g!, b!].map((value) => 255 + ((value - 255) * a!) / 255);

/** The mean colour of each square of a grid, after `convert` has been applied to every pixel. */
async function grid(image: Sharp, convert = (pixel: number[]) => pixel) {
  const side = GRID * 16;
  const { data, info } = await image
    .resize(side, side, { fit: 'fill' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const means = Array<number>(GRID * GRID * 3).fill(0);
  for (let index = 0; index < side * side; index++) {
    const square = Math.floor(index / side / 16) * GRID + Math.floor((index % side) / 16);
    const pixel = convert([...data.subarray(index * info.channels, (index + 1) * info.channels)]);
    pixel.forEach((value, channel) => (means[square * 3 + channel]! += value / 256));
  }
  return means;
}

/** Works out the right look from the stored numbers, not with the conversions that the server uses. */
async function expectedLook(bytes: Buffer) {
  const { orientation = 1, space, icc, hasAlpha, width, height } = await sharp(bytes).metadata();
  const stored = sharp(bytes, { ignoreIcc: true }).rotate(TURNS[orientation]!);
  const [uprightWidth, uprightHeight] = orientation > 4 ? [height, width] : [width, height];
  const scale = Math.min(1, PHOTO_MAX_SIDE_PX / Math.max(width, height));
  const size = {
    width: Math.round(uprightWidth * scale),
    height: Math.round(uprightHeight * scale),
  };
  if (space === 'cmyk') {
    const colours = await grid(stored.pipelineColourspace('cmyk').toColourspace('cmyk'), fromCmyk);
    return { size, colours, tolerance: CMYK_TOLERANCE };
  }
  const profile = icc?.toString('latin1').replaceAll('\0', '') ?? '';
  const isP3 = profile.includes('P3');
  const toSrgb = (pixel: number[]) => (isP3 ? fromP3(pixel, profile) : pixel);
  const colours = await grid(stored, hasAlpha ? overWhite : toSrgb);
  return { size, colours, tolerance: isP3 ? 2 : TOLERANCE };
}

it.each(realFiles(/\.(jpe?g|png|webp)$/i))(
  '$name posts upright, in its colours and without metadata',
  async ({ bytes }) => {
    const person = await server.signUp();
    const { photoKey } = await post(person, await addVenue(person), {
      photoKey: await upload(person, bytes),
    });
    const served = async (size: string): Promise<Buffer> =>
      (await server.nobody.get(`/media/${photoKey}?size=${size}`)).body;

    for (const size of PHOTO_SIZES) {
      const jpeg = await served(size);
      const { format, space, exif, xmp, iptc, icc, orientation } = await sharp(jpeg).metadata();
      expect({ format, space, exif, xmp, iptc, icc, orientation }).toEqual({
        format: 'jpeg',
        space: 'srgb',
      });
      expect(jpeg.length).toBeLessThanOrEqual(PHOTO_MAX_BYTES);
    }

    const full = await served('full');
    const { size, colours, tolerance } = await expectedLook(bytes);
    expect(await sharp(full).metadata()).toMatchObject(size);
    const shown = await grid(sharp(full));
    const difference = shown.reduce(
      (sum, value, index) => sum + Math.abs(value - colours[index]!),
      0,
    );
    expect(difference / shown.length).toBeLessThan(tolerance);
  },
);

it.each(realFiles(/\.hei[cf]$/i))('$name is refused as HEIC', async ({ bytes }) => {
  const { status, body } = await sendFile(await server.signUp(), bytes);
  expect(status).toBe(422);
  expect(body.message).toContain('HEIC');
});
