import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { BoxOffice } from '../backend/test/orders/box-office';
import { launchOptions } from './support/browser';
import { expect, test } from './support/test';

// Chromium plays this file as its camera, and opens it anew each time the camera starts.
const CAMERA_FILE = join(tmpdir(), `nightlife-camera-${randomUUID()}.mjpeg`);
test.use({ launchOptions: launchOptions([`--use-file-for-fake-video-capture=${CAMERA_FILE}`]) });
test.afterAll(() => rm(CAMERA_FILE, { force: true }));

test('the door reads the QR code on a guest’s screen, and admits their group once', async ({
  server,
  openDevice,
  watchdog,
}) => {
  watchdog.allowErrors(/409.*\/check-ins/);
  const office = await BoxOffice.open(server);
  const ada = await server.signUp({ displayName: 'Ada' });
  const order = await office.buy(ada, { quantity: 4 });
  await office.buy(await server.signUp({ displayName: 'Ben' }));

  const guest = await openDevice({ person: ada, path: `/orders/${order.id}` });
  const picture = await guest.page.getByRole('img', { name: 'QR code for the door' }).screenshot();
  await sharp(picture).resize(640, 480, { fit: 'contain' }).jpeg().toFile(CAMERA_FILE);

  const path = `/parties/${office.party.id}/door`;
  const { page } = await openDevice({ person: office.host, path });
  await expect(page.getByRole('alert')).toContainText(/Admitted.*1 of 4.*Ada/);
  await expect(page.locator('video')).toHaveCSS('transform', 'none');
  await page.getByRole('button', { name: 'Admit all' }).click();
  await expect(page.getByRole('alert')).toContainText('4 of 4');
  await expect(guest.page.getByText('4 of 4 admitted')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Already used');

  await page.getByRole('radio', { name: 'Guest list' }).click();
  await page.getByRole('textbox', { name: 'Search guests' }).fill('ben');
  await page.getByRole('button', { name: 'Admit Ben' }).click();
  await expect(page.getByText('5 of 5 inside')).toBeVisible();
});
