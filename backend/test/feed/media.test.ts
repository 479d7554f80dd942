import { randomBytes } from 'node:crypto';
import { PHOTO_SIZES } from '@nightlife/contract/enums';
import { DAY_MS, HOUR_MS } from '@nightlife/contract/limits';
import sharp from 'sharp';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { hidePost, restorePost } from '../../src/services/posts/post-status';
import type { Person } from '../support/person';
import { addVenue, post, postInput, sendFile, solidImage, upload } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();
let owner: Person;
let stranger: Person;

beforeAll(async () => {
  owner = await server.signUp();
  stranger = await server.signUp();
});

async function served(bytes: Buffer, size = 'full') {
  const { body, headers } = await owner.get(`/media/${await upload(owner, bytes)}?size=${size}`);
  expect(headers.get('content-type')).toBe('image/jpeg');
  return body as Buffer;
}

async function expectColour(jpeg: Buffer, expected: number[], left = 2, top = 2) {
  const pixel = await sharp(jpeg).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  expected.forEach((value, channel) => expect(Math.abs(pixel[channel]! - value)).toBeLessThan(14));
}

function noise(side: number) {
  const raw = { width: side, height: side, channels: 3 } as const;
  return sharp(randomBytes(side * side * 3), { raw });
}

async function filesOf(key: string) {
  const names: string[] = [];
  for await (const name of server.context.storage.list())
    if (name.startsWith(key)) names.push(name);
  return names;
}

const setAvatar = (person: Person, avatarKey: string | null) =>
  person.put('/me', { displayName: person.displayName, avatarKey });

describe('re-encoding', () => {
  test('a sideways phone photo comes out upright at 1200×1600', async () => {
    const marker = await solidImage(400, 400, '#00ff00').png().toBuffer();
    const photo = await solidImage(4032, 3024, '#000000')
      .composite([{ input: marker, left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const full = await served(photo);
    expect(await sharp(full).metadata()).toMatchObject({ width: 1200, height: 1600 });
    await expectColour(full, [0, 255, 0], 1190, 10);
  });

  test('even pure noise fits in 2 MB', async () => {
    const bytes = await noise(1600).png({ compressionLevel: 0 }).toBuffer();
    expect((await served(bytes)).length).toBeLessThanOrEqual(2_000_000);
  });

  test('a grainy photo is compressed harder for the feed', async () => {
    const grainy = await sharp(await noise(300).png().toBuffer())
      .resize(1200)
      .jpeg()
      .toBuffer();
    const atFirstQuality = sharp(grainy)
      .resize(864, 1080)
      .jpeg({ quality: 66, quantisationTable: 3 });
    expect((await served(grainy, 'feed')).length).toBeLessThan(
      0.8 * (await atFirstQuality.toBuffer()).length,
    );
  });

  test('the feed size is a 4:5 crop and the thumbnail a square', async () => {
    const photo = await solidImage(1600, 1200).jpeg().toBuffer();
    expect(await sharp(await served(photo, 'feed')).metadata()).toMatchObject({
      width: 864,
      height: 1080,
    });
    expect(await sharp(await served(photo, 'thumb')).metadata()).toMatchObject({
      width: 360,
      height: 360,
    });
  });

  test('no stored file keeps EXIF, XMP or a colour profile', async () => {
    const tagged = await solidImage(200, 200)
      .withExif({ IFD0: { Artist: 'SECRET' }, IFD3: { GPSLatitude: '52/1 30/1 0/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">SECRET</x:xmpmeta>')
      .withIccProfile('p3')
      .jpeg()
      .toBuffer();
    expect(tagged.includes('SECRET')).toBe(true);
    const names = await filesOf(await upload(owner, tagged));
    expect(names).toHaveLength(PHOTO_SIZES.length);
    for (const name of names) {
      const stored = (await server.context.storage.get(name))!;
      const { exif, xmp, icc } = await sharp(stored).metadata();
      expect([exif, xmp, icc, stored.includes('SECRET')]).toEqual([
        undefined,
        undefined,
        undefined,
        false,
      ]);
    }
  });

  const red = () => solidImage(100, 100, '#c83232');
  const transparent = () =>
    sharp({ create: { width: 100, height: 100, channels: 4, background: '#00000000' } });
  test.each([
    ['CMYK', () => red().withIccProfile('cmyk').toColourspace('cmyk').jpeg(), [200, 50, 50]],
    ['wide-gamut', () => red().withIccProfile('p3').jpeg(), [200, 50, 50]],
    ['WebP', () => red().webp(), [200, 50, 50]],
    ['16-bit PNG', () => red().toColourspace('rgb16').png(), [200, 50, 50]],
    [
      'greyscale',
      () => solidImage(100, 100, '#808080').toColourspace('b-w').png(),
      [128, 128, 128],
    ],
    ['transparent PNG', () => transparent().png(), [255, 255, 255]],
    ['transparent WebP', () => transparent().webp(), [255, 255, 255]],
  ])('a small %s image keeps its colours and is not enlarged', async (_name, image, colour) => {
    const key = await upload(owner, await image().toBuffer());
    for (const size of PHOTO_SIZES) {
      const { body } = await owner.get(`/media/${key}?size=${size}`);
      expect(await sharp(body).metadata()).toMatchObject({ height: 100, space: 'srgb' });
      await expectColour(body, colour);
    }
  });

  test('a strip one pixel high is accepted', async () => {
    const full = await served(await solidImage(1000, 1).png().toBuffer());
    expect(await sharp(full).metadata()).toMatchObject({ width: 1000, height: 1 });
  });
});

describe('refusals', () => {
  const half = (bytes: Buffer) => bytes.subarray(0, bytes.length / 2);
  test.each([
    [/JPEG file is damaged or truncated/, async () => half(await noise(200).jpeg().toBuffer())],
    [/PNG file is damaged or truncated/, async () => half(await noise(200).png().toBuffer())],
    [/SVG/, async () => Buffer.from('<?xml version="1.0"?><svg width="9" height="9"></svg>')],
    [/HEIC/, async () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    [/GIF/, () => solidImage(9, 9).gif().toBuffer()],
    [/not an image/, async () => Buffer.from('just some words')],
    [/not an image/, async () => Buffer.alloc(0)],
  ])('422 names the cause: %s', async (cause, file) => {
    const { status, body } = await sendFile(owner, await file());
    expect([status, body.message]).toEqual([422, expect.stringMatching(cause)]);
  });

  test('too many pixels, or too many bytes, is a 413', async () => {
    const jpeg = await solidImage(16, 16).jpeg().toBuffer();
    const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(20_000, frameHeader + 5);
    jpeg.writeUInt16BE(20_000, frameHeader + 7);
    expect(await sendFile(owner, jpeg)).toMatchObject({
      status: 413,
      body: { code: 'too_many_pixels' },
    });
    expect((await sendFile(owner, Buffer.alloc(20_000_001))).status).toBe(413);
  });

  test('the photo must be the multipart field "file"', async () => {
    const jpeg = await solidImage(9, 9).jpeg().toBuffer();
    const brokenForm = { 'content-type': 'multipart/form-data; boundary=x' };
    expect((await sendFile(owner, jpeg, 'photo')).status).toBe(422);
    expect((await owner.post('/media', {})).status).toBe(422);
    expect((await owner.request('POST', '/media', 'no form', brokenForm)).status).toBe(422);
  });

  test('a failed write is a 503, so that the app tries again', async () => {
    const put = vi.spyOn(server.context.storage, 'put').mockRejectedValueOnce(new Error('full'));
    const logged = vi.spyOn(server.context.log, 'error').mockImplementationOnce(() => {});
    expect((await sendFile(owner, await solidImage(9, 9).jpeg().toBuffer())).status).toBe(503);
    put.mockRestore();
    logged.mockRestore();
  });
});

describe('who gets a photo', () => {
  test('an unattached upload is for its uploader alone, and is not cached', async () => {
    const path = `/media/${await upload(owner)}`;
    expect((await owner.get(path)).headers.get('cache-control')).toBe('private, no-store');
    expect((await stranger.get(path)).status).toBe(404);
    expect((await server.nobody.get(path)).status).toBe(404);
  });

  test('only the uploader can attach a key, and only once', async () => {
    const venue = await addVenue(owner);
    const photoKey = await upload(owner);
    const attempt = async (person: Person) =>
      (await person.post('/posts', await postInput(person, venue, { photoKey }))).status;
    expect([await attempt(stranger), (await setAvatar(stranger, photoKey)).status]).toEqual([
      422, 422,
    ]);
    expect([await attempt(owner), await attempt(owner)]).toEqual([200, 422]);
  });

  test("a post's photo is public until the post is hidden or deleted", async () => {
    const moderator = await server.moderator();
    const { id, photoKey } = await post(owner, await addVenue(owner));
    const path = `/media/${photoKey}`;
    expect((await server.nobody.get(path)).headers.get('cache-control')).toBe(
      'public, max-age=3600',
    );

    await hidePost(server.context, id);
    expect((await stranger.get(path)).status).toBe(404);
    expect((await moderator.get(path)).headers.get('cache-control')).toBe('private, no-store');
    await restorePost(server.context, id);
    expect((await server.nobody.get(path)).status).toBe(200);

    await owner.call('DELETE /posts/:id', { params: { id } });
    expect((await moderator.get(path)).status).toBe(404);
    await server.finishJobs();
    expect(await filesOf(photoKey)).toEqual([]);
  });

  test('an avatar is public until it is replaced', async () => {
    const [first, second] = [await upload(owner), await upload(owner)];
    const statuses = () =>
      Promise.all([first, second].map(async (key) => (await stranger.get(`/media/${key}`)).status));
    await setAvatar(owner, first);
    await setAvatar(owner, first);
    expect(await statuses()).toEqual([200, 404]);
    await setAvatar(owner, second);
    expect(await statuses()).toEqual([404, 200]);
    await setAvatar(owner, null);
    expect(await statuses()).toEqual([404, 404]);
  });

  test('only its uploader can take an upload back, and only while nothing uses it', async () => {
    const key = await upload(owner);
    const { photoKey } = await post(owner, await addVenue(owner));
    const statusAfterDeleting = async (person: Person, key: string) => {
      await person.call('DELETE /media/:key', { params: { key } });
      return (await owner.get(`/media/${key}`)).status;
    };
    expect(await statusAfterDeleting(stranger, key)).toBe(200);
    expect(await statusAfterDeleting(owner, photoKey)).toBe(200);
    expect(await statusAfterDeleting(owner, key)).toBe(404);
    await server.advance(HOUR_MS);
    expect(await filesOf(key)).toEqual([]);
  });

  test('unattached uploads are swept after two days', async () => {
    const abandoned = await upload(owner);
    const { photoKey } = await post(owner, await addVenue(owner));
    await server.advance(2 * DAY_MS - HOUR_MS);
    expect(await filesOf(abandoned)).toHaveLength(3);
    await server.advance(2 * HOUR_MS);
    expect(await filesOf(abandoned)).toEqual([]);
    expect(await filesOf(photoKey)).toHaveLength(3);
  });
});
