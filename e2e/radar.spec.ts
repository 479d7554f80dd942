import type { Locator, Page } from '@playwright/test';
import { newEmail } from '../backend/test/support/person';
import { addVenue, befriend, newTown, north, post } from '../backend/test/support/posting';
import { expect, test } from './support/test';
import { expectToast } from './support/toasts';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function swipeLeft(row: Locator) {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await mouse.move(x + width - 10, y + height / 2);
  await mouse.down();
  await mouse.move(x + width - 170, y + height / 2, { steps: 8 });
  await mouse.up();
}

test("the Radar filter shows only its venues' and friends' posts", async ({
  server,
  openDevice,
}) => {
  const [me, friend, stranger] = await Promise.all([
    server.signUp(),
    server.signUp(),
    server.signUp(),
  ]);
  const town = newTown();
  const cellar = await addVenue(stranger, town, 'Neon Cellar');
  const dock = await addVenue(stranger, north(town, 900), 'Dock 9');
  await befriend(me, friend);
  await post(stranger, cellar, { caption: 'Stranger at the cellar' });
  await post(stranger, dock, { caption: 'Stranger at the dock' });
  await post(friend, dock, { caption: 'Friend at the dock' });
  const { page } = await openDevice({
    person: me,
    at: town,
    viewport: { width: 390, height: 2200 },
  });
  const captions = page.getByText(/^(Stranger|Friend) at the/).filter({ visible: true });
  await expect(captions).toHaveCount(3);

  await button(page, 'Open My Radar').click();
  await page.getByLabel('Add friends and venues').fill('neon');
  await expect(button(page, 'Add Dock 9 to My Radar')).toBeHidden();
  await button(page, 'Add Neon Cellar to My Radar').click();
  await expect(button(page, 'Added: remove Neon Cellar from My Radar')).toBeVisible();
  await button(page, 'Show Radar posts').click();

  await expect(page.getByRole('checkbox', { name: 'My Radar' })).toBeChecked();
  await expect
    .poll(async () => (await captions.allTextContents()).sort())
    .toEqual(['Friend at the dock', 'Stranger at the cellar']);
});

test('a request arrives live with a badge, and the new friend shows where they are', async ({
  server,
  openDevice,
}) => {
  const ada = await server.signUp({ displayName: 'Ada' });
  const ben = await server.signUp({ displayName: 'Ben' });
  const venue = await addVenue(ben, newTown(), 'Dock 9');
  const adas = (await openDevice({ person: ada, path: '/radar' })).page;
  const bens = (await openDevice({ person: ben })).page;
  await expect(adas.getByText('Nothing on your Radar yet')).toBeVisible();
  await expect(bens.getByText('Live', { exact: true })).toBeVisible();

  await adas.getByLabel('Add friends and venues').fill('ben');
  await button(adas, 'Add friend: Ben').click();
  await expect(button(adas, /^Pending/)).toBeVisible();
  await button(adas, 'Clear search').click();
  await expect(adas.getByRole('heading', { name: 'Requests sent' })).toBeVisible();

  await expect(bens.getByRole('tab', { name: 'Profile, 1 new' })).toBeVisible();
  await button(bens, 'Open My Radar, 1 friend request').click();
  await button(bens, 'Accept Ada').click();
  await expect(adas.getByRole('heading', { name: 'Friends' })).toBeVisible();

  await post(ben, venue);
  await expect(button(adas, /^Dock 9/)).toContainText('Busy');
  const bensRow = button(adas, /^Ben Just now/);
  await expect(bensRow).toContainText('Location unverified');
  await expect(adas.getByText('1 friend is out now')).toBeVisible();

  await swipeLeft(bensRow);
  await button(adas, 'Unfriend').click();
  await expect(adas).toHaveURL('/radar');
  await expect(adas.getByText('Nothing on your Radar yet')).toBeVisible();
  await expect(bens.getByText('Nothing on your Radar yet')).toBeVisible();
});

test('an invitation link leads through sign-up to that friend on the Radar', async ({
  server,
  openDevice,
}) => {
  const ada = await server.signUp({ displayName: 'Ada' });
  const adas = (await openDevice({ person: ada, path: '/radar' })).page;
  await adas.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(adas, 'Invite friends').click();
  await expect(adas.getByRole('img', { name: 'QR code of your link' })).toBeVisible();
  await button(adas, 'Copy link').click();
  await expectToast(adas, 'copied');
  const link = new URL(await adas.evaluate(() => navigator.clipboard.readText()));
  await adas.goto('/');

  const email = newEmail();
  const { page } = await openDevice({ path: link.pathname });
  await expect(page.getByRole('heading', { name: 'Ada' })).toBeVisible();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await button(page, 'Email me a code').click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  const { code } = await server.nobody.call('GET /dev/mail', { query: { to: email } });
  await page.getByLabel('Code', { exact: true }).fill(code);
  await page.getByLabel('Display name').fill('Noa');
  await page.getByLabel('Birth date').fill('1999-01-01');
  await page.getByRole('radio', { name: 'Non-binary' }).click();
  await page.getByRole('checkbox', { name: /^I accept/ }).check();
  await button(page, 'Continue').click();
  await button(page, 'Send friend request').click();
  await expect(button(page, 'Pending: withdraw your request to Ada')).toBeVisible();

  await button(adas, 'Activity, 1 unread').click();
  await expect(adas.getByText('Noa wants to be friends')).toBeVisible();
  await button(adas, 'Accept Noa').click();
  await expect(page.getByRole('switch', { name: 'Tell me when Ada is out' })).toBeVisible();
  await button(adas, 'Back').click();
  await expect(button(adas, 'Activity')).toBeVisible();
});

test('a venue shows its live reading, and comes back with its alert after a swipe and Undo', async ({
  server,
  openDevice,
}) => {
  const [me, poster] = await Promise.all([server.signUp(), server.signUp()]);
  const venue = await addVenue(poster, newTown(), 'Dock 9');
  await me.call('PUT /radar/:kind/:id', { params: { kind: 'venue', id: venue.id } });
  const { page } = await openDevice({ person: me, path: '/radar' });
  const row = button(page, /^Dock 9/);
  const alert = page.getByRole('switch', { name: 'Tell me when Dock 9 is packed' });
  await expect(row).toContainText('No posts in the last 3 hours');

  const { id } = await post(poster, venue, { occupancy: 'packed', vibe: 'wild' });
  await expect(row).toContainText(/Packed.*Just now/);
  await poster.call('DELETE /posts/:id', { params: { id } });
  await expect(row).toContainText('No posts in the last 3 hours');

  await expect(alert).not.toBeChecked();
  await alert.press('Space');
  await expectToast(page, 'You will hear when Dock 9 is packed');
  await swipeLeft(row);
  await expect(page.getByText('Nothing on your Radar yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(alert).toBeChecked();

  await button(page, 'Edit').click();
  await button(page, 'Remove Dock 9 from My Radar').click();
  await expect(row).toBeHidden();
  await expect.poll(async () => (await me.call('GET /radar')).venues).toEqual([]);
});

test('blocking from a profile hides that person until they are unblocked in Settings', async ({
  server,
  openDevice,
  watchdog,
}) => {
  const me = await server.signUp();
  const ben = await server.signUp({ displayName: 'Ben' });
  const venue = await addVenue(ben, newTown(), 'Dock 9');
  const { id } = await post(ben, venue, { caption: 'By Ben' });
  // The open profile, and the post that led to it, are fetched again as the block lands.
  watchdog.allowErrors(new RegExp(`404.*/(users/${ben.id}|posts/${id})`));
  const { page } = await openDevice({ person: me, at: venue });

  await page.getByRole('link', { name: "Open Ben's profile" }).click();
  await expect(button(page, 'Post at Dock 9, Busy')).toBeVisible();
  await expect(page.getByText('Tonight’s posts are for friends')).toBeVisible();
  await button(page, 'More options').click();
  await button(page, 'Block Ben').click();
  await page
    .getByRole('dialog', { name: 'Block Ben?' })
    .getByRole('button', { name: 'Block' })
    .click();
  await expect(page.getByText(/No one's posting nearby/)).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Settings').click();
  await button(page, 'Blocked people').click();
  await button(page, 'Unblock Ben').click();
  await expect(page.getByText('You have blocked nobody')).toBeVisible();
  await page.goBack();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(page.getByText('By Ben')).toBeVisible();
});
