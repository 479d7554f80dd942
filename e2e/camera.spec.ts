import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { addVenue, north, post, solidImage, wholeFeed } from '../backend/test/support/posting';
import { expectStored } from './support/feed';
import { expect, test } from './support/test';
import { expectToast } from './support/toasts';

const HERE = { lat: 52.52, lng: 13.405 };
const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function pick(page: Page, name: string, buffer: Buffer, mimeType = 'image/jpeg') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (await chooser).setFiles({ name, mimeType, buffer });
}

async function tag(page: Page) {
  await page.getByRole('radio', { name: 'Packed' }).click();
  await page.getByRole('radio', { name: 'Wild' }).click();
}

test('a post takes five taps and no scrolling on a small phone, and the camera stops', async ({
  server,
  openDevice,
}) => {
  const person = await server.signUp();
  await addVenue(person, north(HERE, 300), 'Second Nearest');
  await addVenue(person, north(HERE, 40), 'Nearest');
  const { page } = await openDevice({ person, at: HERE, viewport: { width: 320, height: 568 } });

  await page.getByRole('tab', { name: 'Camera' }).click();
  await expect(button(page, 'Take photo')).toBeEnabled();
  const stream = await page.locator('video').evaluateHandle((video: any) => video.srcObject);
  await button(page, 'Take photo').click();
  for (const control of [
    button(page, 'Venue: Nearest. Change'),
    page.getByRole('radio', { name: 'Wild' }),
    button(page, 'Post'),
  ]) {
    await expect(control).toBeInViewport({ ratio: 1 });
  }
  await tag(page);
  await button(page, 'Post').click();

  await expect
    .poll(() => wholeFeed(person, { scope: 'global' }))
    .toMatchObject([
      {
        venue: { name: 'Nearest' },
        locationVerified: true,
        fromLibrary: false,
        genderRatioWomenPct: null,
      },
    ]);
  expect(await stream.evaluate((media) => media.active)).toBe(false);
});

test('on a street of bars, the neighbours and the music need no scrolling', async ({
  server,
  openDevice,
}) => {
  const person = await server.signUp();
  for (const [name, metres] of [
    ['Rockz', 0],
    ['Next Door', 18],
    ['Corner Pub', 35],
  ] as const) {
    await addVenue(person, north(HERE, metres), name);
  }
  const viewport = { width: 360, height: 640 };
  const { page, context } = await openDevice({ person, at: HERE, path: '/camera', viewport });
  await button(page, 'Take photo').click();
  await tag(page);
  for (const control of [
    button(page, 'I am at Corner Pub'),
    page.getByRole('radio', { name: 'Live music' }),
    page.getByRole('radio', { name: 'Friends' }),
  ]) {
    await expect(control).toBeInViewport({ ratio: 1 });
  }

  await page.getByLabel('Caption').fill('Front left');
  await context.setGeolocation({
    latitude: north(HERE, 20).lat,
    longitude: HERE.lng,
    accuracy: 20,
  });
  await expect(page.getByText('20 m', { exact: true })).toBeVisible();
  await expect(button(page, 'Venue: Rockz. Change')).toBeInViewport({ ratio: 1 });
  await button(page, 'Post').click();
  await expect
    .poll(() => wholeFeed(person, { scope: 'global' }))
    .toMatchObject([{ venue: { name: 'Rockz' }, locationVerified: true }]);
});

test('a library photo is turned upright and posted at a venue added on the spot', async ({
  server,
  openDevice,
}) => {
  const person = await server.signUp();
  const { page } = await openDevice({ person, at: HERE, path: '/camera' });

  await pick(page, 'notes.jpg', Buffer.from('not a photo'));
  await expect(page.getByText(/could not be read as a photo/)).toBeVisible();
  await pick(page, 'IMG_1.heic', Buffer.from('\0\0\0\x18ftypheic'), 'image/heic');
  await expect(page.getByText(/HEIC photos cannot be opened here/)).toBeVisible();
  await pick(
    page,
    'sideways.jpg',
    await solidImage(4032, 3024).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );

  await tag(page);
  await page.getByRole('slider', { name: 'Gender ratio' }).focus();
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('ArrowRight');
  await button(page, 'Choose a venue').click();
  await page.getByLabel('Search venues').fill('<b>100%_</b>');
  await button(page, 'Add a missing venue').click();
  await button(page, 'Add venue').click();
  await expect(button(page, 'Venue: <b>100%_</b>. Change')).toBeVisible();
  await button(page, 'Post').click();

  const feed = () => wholeFeed(person, { scope: 'global' });
  await expect.poll(feed).toMatchObject([{ fromLibrary: true, genderRatioWomenPct: 60 }]);
  const { body } = await person.get(`/media/${(await feed())[0]!.photoKey}?size=full`);
  expect(await sharp(body).metadata()).toMatchObject({ width: 1200, height: 1600 });
});

test('what is transparent in a PNG is white in the post, as it is through the API', async ({
  server,
  openDevice,
}) => {
  const person = await server.signUp();
  await addVenue(person, HERE, 'Basement');
  const { page } = await openDevice({ person, at: HERE, path: '/camera' });
  await pick(
    page,
    'clear.png',
    await solidImage(40, 50).ensureAlpha(0).png().toBuffer(),
    'image/png',
  );
  await tag(page);
  await expect(button(page, 'Venue: Basement. Change')).toBeVisible();
  await button(page, 'Post').click();

  const feed = () => wholeFeed(person, { scope: 'global' });
  await expect.poll(feed).toHaveLength(1);
  const { body } = await person.get(`/media/${(await feed())[0]!.photoKey}`);
  expect((await sharp(body).stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

test('opened offline, the camera still knows the venues around it', async ({
  server,
  openDevice,
}) => {
  const person = await server.signUp();
  await addVenue(person, HERE, 'Basement');
  const phone = await openDevice({ person, at: HERE });
  await expectStored(phone.page, 'local-venues');

  await phone.goOffline();
  const page = await phone.relaunch('/camera');
  await button(page, 'Take photo').click();
  await expect(button(page, 'Venue: Basement. Change')).toBeVisible();
  await tag(page);
  await button(page, 'Post').click();
  await expect(page.getByText('Sending…')).toBeVisible();

  await phone.goOnline();
  await expect
    .poll(() => wholeFeed(person, { scope: 'global' }), { timeout: 40_000 })
    .toMatchObject([{ locationVerified: true }]);
});

test('with camera and location denied, a library photo posts as unverified', async ({
  server,
  openDevice,
}) => {
  const person = await server.signUp();
  const venue = await addVenue(person, HERE, 'Basement');
  const { page } = await openDevice({ person, permissions: [], path: `/venues/${venue.id}` });

  await button(page, 'Post here').click();
  await expect(page.getByText('The camera is off for Nightlife')).toBeVisible();
  await pick(page, 'room.jpg', await solidImage(100, 100).jpeg().toBuffer());
  await expect(page.getByText(/location unverified/)).toBeVisible();
  await tag(page);
  await button(page, 'Post').click();
  await expect
    .poll(() => wholeFeed(person, { scope: 'global' }))
    .toMatchObject([{ locationVerified: false }]);
});

test('an own post is saved, and shared as a card and as a link', async ({ server, openDevice }) => {
  const person = await server.signUp();
  const { id } = await post(person, await addVenue(person, HERE));
  const permissions = ['clipboard-read', 'clipboard-write'];
  const { page } = await openDevice({ person, permissions, path: `/posts/${id}` });
  const downloadBy = async (name: string) => {
    const download = page.waitForEvent('download');
    await button(page, name).click();
    return sharp(await (await download).path()).metadata();
  };

  await button(page, 'Save or share').click();
  expect(await downloadBy('Save photo')).toMatchObject({ format: 'jpeg', width: 16, height: 20 });
  expect(await downloadBy('Share card')).toMatchObject({ format: 'jpeg', width: 350 });
  await button(page, 'Copy link').click();
  await expectToast(page, 'Link copied.');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${server.url}/posts/${id}`,
  );
});
