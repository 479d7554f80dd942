import type { Page } from '@playwright/test';
import { BoxOffice, statusOf } from '../backend/test/orders/box-office';
import { report } from '../backend/test/support/partying';
import { addVenue, newTown, post } from '../backend/test/support/posting';
import { button } from './support/night-out';
import { expect, test } from './support/test';
import { expectToast } from './support/toasts';

async function pressAndConfirm(page: Page, name: string, question: string) {
  await page
    .getByRole('button', { name: new RegExp(`^${name}\\b`) })
    .first()
    .click();
  const dialog = page.getByRole('dialog').last();
  await expect(dialog).toContainText(question);
  await dialog.getByRole('button', { name, exact: true }).click();
}

test('three reports hide a post live, and dismissing them brings it back', async ({
  server,
  openDevice,
  watchdog,
}) => {
  const [author, reader, reporter, ...others] = await Promise.all(
    Array.from({ length: 5 }, () => server.signUp()),
  );
  const venue = await addVenue(author!);
  const { id, photoKey } = await post(author!, venue, { caption: 'Disputed photo' });
  watchdog.allowLostPhoto({ photoKey });
  watchdog.allowErrors(new RegExp(`404.*/posts/${id}`));
  const readers = (await openDevice({ person: reader, at: venue })).page;
  const reporters = (await openDevice({ person: reporter, at: venue, path: `/posts/${id}` })).page;

  await button(reporters, 'More options').click();
  await button(reporters, 'Report post').click();
  await reporters.getByRole('radio', { name: 'I am in this photo' }).click();
  await button(reporters, 'Send report').click();
  await expectToast(reporters, 'Reported. You will not see it again.');
  await expect(reporters.getByText('Disputed photo').filter({ visible: true })).toHaveCount(0);
  await expect(readers.getByText('Disputed photo')).toBeVisible();

  for (const person of others) await report(person, 'post', { id });
  await expect(readers.getByText('Disputed photo')).toBeHidden();

  const { page } = await openDevice({ person: await server.moderator(), path: '/me' });
  await button(page, 'Moderation Reports (1)').click();
  const card = page.getByRole('article');
  await expect(card).toContainText(
    /3 reports.*Hidden for review.*Disputed photo.*I am in this photo/,
  );
  await expect(card.getByAltText('The reported photo')).toHaveJSProperty('naturalWidth', 16);
  await button(page, 'Dismiss').click();

  await expect(page.getByText('No open reports')).toBeVisible();
  await expect(readers.getByText('Disputed photo')).toBeVisible();
});

test('a hide lands on an open feed, and is undone at once or from the hidden list', async ({
  server,
  openDevice,
  watchdog,
}) => {
  const [author, reader, first, second] = await Promise.all(
    [1, 2, 3, 4].map(() => server.signUp()),
  );
  const venue = await addVenue(author!);
  const disputed = await post(author!, venue, { caption: 'Disputed photo' });
  watchdog.allowLostPhoto(disputed);
  await report(first!, 'post', disputed);
  const inFeed = (await openDevice({ person: reader, at: venue })).page.getByText('Disputed photo');
  await expect(inFeed).toBeVisible();
  const moderator = await openDevice({ person: await server.moderator(), path: '/moderation' });

  await button(moderator.page, 'Hide').click();
  await button(moderator.page, 'Undo').click();
  await expectToast(moderator.page, 'Restored');
  await expect(inFeed).toBeVisible();

  await report(second!, 'post', disputed);
  const page = await moderator.relaunch('/moderation');
  await button(page, 'Hide').click();
  await expect(inFeed).toBeHidden();
  await page.getByRole('radio', { name: 'Hidden' }).click();
  await expect(page.getByAltText('The reported photo')).toHaveJSProperty('naturalWidth', 16);
  await button(page, 'Restore').click();

  await expect(page.getByText('Nothing is hidden')).toBeVisible();
  await expect(inFeed).toBeVisible();
});

test('a party is refunded by Hide, or held by a ban until a moderator cancels it', async ({
  server,
  openDevice,
}) => {
  const [buyer, reporter] = [await server.signUp(), await server.signUp()];
  async function ticketOfReportedParty() {
    const office = await BoxOffice.open(server);
    await report(reporter, 'party', office.party);
    return office.buy(buyer);
  }
  const [ofHidden, ofHeld] = [await ticketOfReportedParty(), await ticketOfReportedParty()];
  const { page } = await openDevice({ person: await server.moderator(), path: '/moderation' });

  await pressAndConfirm(page, 'Hide', '€20.00 is refunded');
  await expect(page.getByRole('article')).toHaveCount(1);
  await expect.poll(() => statusOf(buyer, ofHidden)).toBe('refunded');

  await pressAndConfirm(page, 'Ban', 'Their parties wait, off sale');
  await expect(page.getByText('No open reports')).toBeVisible();
  await page.getByRole('radio', { name: 'Bans' }).click();
  await expect(page.getByText('Off sale while Host is banned')).toBeVisible();
  expect(await statusOf(buyer, ofHeld)).toBe('paid');
  await pressAndConfirm(page, 'Cancel party', '€20.00 is refunded');
  await expect(page.getByText('Off sale while Host is banned')).toBeHidden();
  await expect.poll(() => statusOf(buyer, ofHeld)).toBe('refunded');
});

test('a ban lands on an open app, outlasts a restart, and is lifted with none', async ({
  server,
  openDevice,
  watchdog,
}) => {
  watchdog.allowErrors(/status of 403/);
  const troll = await server.signUp({ displayName: 'Troll' });
  watchdog.allowLostPhoto(await post(troll, await addVenue(troll), { caption: 'Watch out' }));
  await report(await server.signUp(), 'user', troll, 'Threats');
  const phone = await openDevice({ person: troll });
  await expect(phone.page.getByText('Live', { exact: true })).toBeVisible();
  const { page } = await openDevice({ person: await server.moderator(), path: '/moderation' });
  await expect(page.getByRole('article')).toContainText(/Threats.*Their latest posts.*Watch out/);
  await expect(page.getByAltText('A photo that they posted')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );

  await pressAndConfirm(page, 'Ban', 'You can lift the ban later');
  await expect(phone.page.getByText('Your account is banned')).toBeVisible();
  await expect((await phone.relaunch()).getByText('Your account is banned')).toBeVisible();
  await expect(button(phone.page, 'Delete account')).toBeVisible();

  await page.getByRole('radio', { name: 'Bans' }).click();
  await button(page, 'Unban Troll').click();
  await expect(page.getByText('Nobody is banned')).toBeVisible();
  await expect(phone.page.getByText('Live', { exact: true })).toBeVisible();
});

test('a moderator corrects a venue that a user added, then removes it', async ({
  server,
  openDevice,
}) => {
  const person = await server.signUp();
  const { id } = await addVenue(person, newTown(), 'Dok 9');
  const { page } = await openDevice({ person: await server.moderator(), path: '/moderation' });
  await page.getByRole('radio', { name: 'Venues' }).click();

  await button(page, 'Correct Dok 9').click();
  await page.getByLabel('Name', { exact: true }).fill('Dock 9');
  await page.getByLabel('Latitude').fill('95');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a number from -90 to 90.');
  await page.getByLabel('Latitude').fill('52,5');
  await button(page, 'Save').click();

  await button(page, 'Correct Dock 9').click();
  expect((await person.get(`/venues/${id}`)).body).toMatchObject({ name: 'Dock 9', lat: 52.5 });
  await pressAndConfirm(page, 'Remove venue', 'Remove Dock 9?');
  await expect(page.getByText('No added venues')).toBeVisible();
  expect((await person.get(`/venues/${id}`)).status).toBe(404);
});
