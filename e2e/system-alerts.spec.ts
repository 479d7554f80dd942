import type { Page } from '@playwright/test';
import { openDirect, say } from '../backend/test/support/partying';
import { befriend } from '../backend/test/support/posting';
import { fridayNight } from './support/night-out';
import { expect, test } from './support/test';

const ANNOUNCE = { isAnnouncement: true };

/**
 * Puts the page out of sight, and watches the browser's own Notification class. A headless browser
 * has no tray to look into and no tab to hide.
 */
async function watchFromBackground(page: Page) {
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  const tray = await page.evaluateHandle(() => {
    const open = new Set<Notification>();
    window.Notification = class extends Notification {
      constructor(title: string, options?: NotificationOptions) {
        super(title, options);
        open.add(this);
      }
      override close() {
        open.delete(this);
        super.close();
      }
    };
    Object.defineProperty(document, 'hidden', { value: true });
    return open;
  });
  return {
    bodies: () => tray.evaluate((open) => [...open].map(({ body }) => body)),
    clickOldest: () => tray.evaluate(([oldest]) => oldest!.dispatchEvent(new Event('click'))),
  };
}

test('a page in the background raises system alerts, which open their chat and go at sign-out', async ({
  server,
  openDevice,
}) => {
  const { host, guest, party, chatPath } = await fridayNight(server);
  await befriend(host, guest);
  const direct = await openDirect(host, { userId: guest.id });
  const { page } = await openDevice({ person: guest, permissions: ['notifications'] });
  const tray = await watchFromBackground(page);

  await say(host, party, 'Doors are open', ANNOUNCE);
  await expect.poll(tray.bodies).toEqual([expect.stringContaining('Doors are open')]);
  await say(host, direct, 'Where are you?');
  await expect.poll(tray.bodies).toHaveLength(2);

  await tray.clickOldest();
  await expect(page).toHaveURL(chatPath);
  expect(await tray.bodies()).toEqual(['Where are you?']);

  // Another tab signs out.
  const settings = await page.context().newPage();
  await settings.goto('/settings');
  await settings.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  await expect.poll(tray.bodies).toEqual([]);
});

test('without permission there is no system alert, and the chat still works', async ({
  server,
  openDevice,
}) => {
  const { host, guest, party, chatPath } = await fridayNight(server);
  const { page } = await openDevice({ person: guest });
  const tray = await watchFromBackground(page);

  await say(host, party, 'Doors are open', ANNOUNCE);
  const banner = page.getByRole('alert').getByRole('button', { name: /Doors are open/ });
  await expect(banner).toBeVisible();
  expect(await tray.bodies()).toEqual([]);
  await banner.click();
  await expect(page).toHaveURL(chatPath);
});

test('Settings fires a test notification', async ({ server, openDevice }) => {
  const person = await server.signUp();
  const { page } = await openDevice({ person, path: '/settings', permissions: ['notifications'] });
  await page.getByRole('button', { name: 'Send a test notification' }).click();
  await expect(page.getByRole('alert')).toContainText('Alerts work on this device.');
});
