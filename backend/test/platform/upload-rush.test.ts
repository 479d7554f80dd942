import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, it, onTestFinished } from 'vitest';
import { withUploadSlot } from '../../src/services/media/upload-slots';
import { eventually } from '../support/live-client';
import { sendFile, solidImage, upload } from '../support/posting';
import { useServer } from '../support/server';
import { startStalledUpload } from '../support/stalled-upload';

const server = useServer();
const incomingFiles = () => readdir(join(server.context.config.DATA_DIR, 'incoming'));

it("refuses an account's uploads past its share, and gives the share back when they break off", async () => {
  const [hog, other] = [await server.signUp(), await server.signUp()];
  const stall = () => startStalledUpload(server.url, hog.accessToken!, Buffer.alloc(100_000));
  const stalled = [stall(), stall(), stall()];
  onTestFinished(() => stalled.forEach(({ hangUp }) => hangUp()));
  await eventually(async () => expect(await incomingFiles()).toHaveLength(3));

  stalled.push(stall());
  const refusal = await stalled[3]!.reply;
  expect([refusal.statusCode, refusal.headers['retry-after']]).toEqual([429, '3']);
  expect((await other.get(`/media/${await upload(other)}`)).status).toBe(200);

  for (const { hangUp } of stalled) hangUp();
  await eventually(async () => expect(await incomingFiles()).toEqual([]));
  expect((await sendFile(hog, Buffer.alloc(19_000_000))).body.code).toBe('unsupported_image');
  expect(await incomingFiles()).toEqual([]);
});

it('refuses everyone while it has 400 uploads in hand', async () => {
  const person = await server.signUp();
  let finish = () => {};
  const finished = new Promise<void>((resolve) => (finish = resolve));
  const inHand = Array.from({ length: 400 }, (_, index) =>
    withUploadSlot(server.context, { userId: `user ${index}`, bytes: 1 }, () => finished),
  );
  const { status, headers } = await sendFile(person, await solidImage(9, 9).jpeg().toBuffer());
  finish();
  await Promise.all(inHand);
  expect([status, headers.has('retry-after')]).toEqual([503, true]);
  await upload(person);
});

it('refuses by its header a photo that would take too much memory to decode', async () => {
  const jpeg = await solidImage(16, 16)
    .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
    .toBuffer();
  const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc2]));
  for (const offset of [5, 7]) jpeg.writeUInt16BE(7900, frameHeader + offset);
  expect(await sendFile(await server.signUp(), jpeg)).toMatchObject({
    status: 413,
    body: { message: 'A progressive JPEG like this can have at most 31 megapixels.' },
  });
});

it('takes a heavy photo, and tells a damaged one apart', async () => {
  const person = await server.signUp();
  const heavy = await solidImage(3200, 2400).withMetadata({ orientation: 6 }).png().toBuffer();
  const { body } = await person.get(`/media/${await upload(person, heavy)}?size=full`);
  expect(await sharp(body).metadata()).toMatchObject({ width: 1200, height: 1600 });
  const cutShort = heavy.subarray(0, heavy.length / 2);
  expect((await sendFile(person, cutShort)).body.code).toBe('damaged_image');
});

it('takes 160 photos from 20 people at once, and leaves no file waiting', async () => {
  const people = await Promise.all(Array.from({ length: 20 }, () => server.signUp()));
  const keys = await Promise.all(
    Array.from({ length: 160 }, (_, index) => upload(people[index % 20]!)),
  );
  expect(new Set(keys).size).toBe(160);
  expect(await incomingFiles()).toEqual([]);
});
