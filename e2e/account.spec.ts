import type { Page } from '@playwright/test';
import { BoxOffice } from '../backend/test/orders/box-office';
import { openDirect, pushesTo, say } from '../backend/test/support/partying';
import { newEmail } from '../backend/test/support/person';
import { addVenue, befriend, post, solidImage } from '../backend/test/support/posting';
import type { AppServer } from './support/app-server';
import { expect, test } from './support/test';
import { expectToast } from './support/toasts';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function askForCode(page: Page, server: AppServer, email: string) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await button(page, 'Email me a code').click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  return (await server.nobody.call('GET /dev/mail', { query: { to: email } })).code;
}

async function fillProfile(page: Page, birthDate: string) {
  await page.getByLabel('Display name').fill('Noa');
  await page.getByLabel('Birth date').fill(birthDate);
  await page.getByRole('radio', { name: 'Non-binary' }).click();
  await page.getByRole('checkbox', { name: /^I accept the terms/ }).check();
  await button(page, 'Continue').click();
}

test('a 16-year-old cannot finish signing up, and an adult lands on the link they came by', async ({
  server,
  openDevice,
  watchdog,
}) => {
  watchdog.allowErrors(/422.*\/auth\/email/);
  const email = newEmail();
  const { page } = await openDevice({ path: '/settings' });

  const code = await askForCode(page, server, email);
  await page.getByLabel('Code', { exact: true }).fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('code');
  await page.getByLabel('Code', { exact: true }).fill(code);

  await button(page, 'Continue').click();
  await expect(page.getByText('Accept the terms to continue.')).toBeVisible();

  const opened = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'Terms' }).click();
  await expect((await opened).getByRole('heading', { name: 'House rules' })).toBeVisible();
  await (await opened).close();

  await fillProfile(page, `${new Date().getFullYear() - 16}-01-01`);
  await expect(page.getByRole('alert')).toHaveText('You must be 18 or older to use Nightlife.');
  const account = await server.signIn(email);
  expect(await account.call('GET /me')).toMatchObject({ displayName: null, birthDate: null });

  await fillProfile(page, '1999-01-01');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  expect((await account.call('GET /me')).termsAcceptedAt).not.toBeNull();
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Profile' })).toHaveAttribute('aria-selected', 'true');
  await expect(page).toHaveURL('/me');
});

test('a birth date is the same day in Los Angeles and in Auckland', async ({
  server,
  openDevice,
}) => {
  for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
    const person = await server.signIn();
    const { page } = await openDevice({ person, timezoneId, locale: 'en-US', path: '/me/edit' });

    await fillProfile(page, '2008-06-15');

    await expect(page.getByText('June 15, 2008')).toBeVisible();
    expect((await person.call('GET /me')).birthDate).toBe('2008-06-15');
  }
});

test('editing a profile keeps what was typed through a refusal and a stray Back', async ({
  server,
  openDevice,
  watchdog,
}) => {
  watchdog.allowErrors(/409.*\/me$/);
  await server.signUp({ username: 'taken' });
  const person = await server.signUp();
  const { page } = await openDevice({ person, path: '/me' });
  await button(page, 'Edit profile').click();

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  const buffer = await solidImage(400, 400).jpeg().toBuffer();
  await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, 'Change photo')).toBeVisible();
  await page.getByLabel('Display name').fill('<b>نور</b>');
  await page.getByLabel('Username').fill('TAKEN');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('username');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.getByLabel('Username').fill('noor');
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: '<b>نور</b>' })).toBeVisible();
  await expect(page.getByText('@noor')).toBeVisible();
  const { avatarKey } = await person.call('GET /me');
  await expect(page.locator(`img[src*="${avatarKey}"]`)).toBeVisible();
});

test('settings are saved, and signing out leaves nothing to come back to', async ({
  server,
  openDevice,
}) => {
  const person = await server.signUp();
  const phone = await openDevice({ person, path: '/settings' });

  await phone.page.getByRole('switch', { name: 'Direct messages' }).click();
  await expect
    .poll(async () => (await person.call('GET /me')).notifications)
    .toEqual({ directMessages: false, partyUpdates: true, venueAlerts: true, friends: true });

  await phone.page.getByRole('button', { name: 'Sign out' }).click();
  await expect(button(phone.page, 'Email me a code')).toBeVisible();
  await expect(phone.page).toHaveURL('/');
  await expect(button(await phone.relaunch('/me'), 'Email me a code')).toBeVisible();
});

test('after a sign-out with no network, the next launch stops the pushes to that device', async ({
  server,
  openDevice,
}) => {
  const [person, friend] = await Promise.all([server.signUp(), server.signUp()]);
  await befriend(person, friend);
  const chat = await openDirect(friend, { userId: person.id });
  const phone = await openDevice({ path: '/settings' });
  const code = await askForCode(phone.page, server, person.email);
  const registered = phone.page.waitForResponse('**/api/devices');
  await phone.page.getByLabel('Code', { exact: true }).fill(code);
  await registered;
  await say(friend, chat, 'Before');
  await expect.poll(() => pushesTo(server, person)).toHaveLength(1);
  const { refreshToken } = JSON.parse(await phone.page.evaluate(() => localStorage.tokens));

  await phone.goOffline();
  await phone.page.getByRole('button', { name: 'Sign out' }).click();
  await expect(button(phone.page, 'Email me a code')).toBeVisible();
  expect(JSON.stringify(await phone.context.storageState())).not.toContain(refreshToken);
  await phone.page.close();
  await phone.goOnline();
  const told = phone.context.waitForEvent('response', (reply) =>
    reply.url().includes('/auth/sessions/'),
  );
  await phone.relaunch();
  await told;

  await say(friend, chat, 'After');
  // Setting the clock waits for the jobs that are due.
  await server.setClock(new Date());
  expect(await pushesTo(server, person)).toHaveLength(1);
  expect((await server.nobody.post('/auth/refresh', { refreshToken })).status).toBe(401);
});

test('deleting an account warns of unused tickets, and can be called off', async ({
  server,
  openDevice,
}) => {
  const office = await BoxOffice.open(server);
  const person = await server.signUp();
  await office.scan({ qrCode: (await office.buy(person)).qrCode });
  await office.buy(person);
  const { page } = await openDevice({ person, path: '/settings' });

  await button(page, 'Delete account').click();
  await expect(page.getByText('You have 1 unused ticket or table order.')).toBeVisible();
  await button(page, 'Cancel').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await person.get('/me')).status).toBe(200);
});

test('deleting an account signs its other devices out and removes its posts', async ({
  server,
  openDevice,
  watchdog,
}) => {
  // Requests that are under way when the account goes are refused.
  watchdog.allowErrors(/status of 401/);
  const [leaver, reader] = await Promise.all([server.signUp(), server.signUp()]);
  const venue = await addVenue(leaver);
  watchdog.allowLostPhoto(await post(leaver, venue, { caption: 'My last night' }));
  const readers = await openDevice({ person: reader, at: venue });
  const tablet = await openDevice({ person: leaver, at: venue });
  const { page } = await openDevice({ person: leaver, path: '/settings' });
  await expect(readers.page.getByText('My last night')).toBeVisible();
  await expect(tablet.page.getByText('Live', { exact: true })).toBeVisible();

  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();

  await expectToast(page, 'Your account is deleted.');
  await expect(button(page, 'Email me a code')).toBeVisible();
  await expect(button(tablet.page, 'Email me a code')).toBeVisible();
  await expect(readers.page.getByText('My last night')).toBeHidden();
  expect((await reader.get(`/users/${leaver.id}`)).status).toBe(404);
});
