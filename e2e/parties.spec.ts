import type { Page } from '@playwright/test';
import { rsvp, say } from '../backend/test/support/partying';
import { solidImage } from '../backend/test/support/posting';
import { BERLIN } from './support/feed';
import { berlinTime, bubble, button, fridayNight } from './support/night-out';
import { expect, test } from './support/test';

const cards = (page: Page) => page.getByRole('button', { name: /Kellerlicht/ });

test('Today lists one party and This Week three, and a night runs past midnight', async ({
  server,
  openDevice,
}) => {
  const { guest, listParty } = await fridayNight(server);
  await listParty('Tuesday Vinyl', '15T21:00', '16T01:00');
  await listParty('Saturday Disco', '12T23:00', '13T05:00');
  await listParty('Next Month', '30T23:00', '31T05:00');
  const phone = await openDevice({ person: guest, at: BERLIN, path: '/parties' });

  await expect(cards(phone.page)).toHaveText([/Basement Heat.*23:00.*You are going/]);
  await phone.page.getByRole('radio', { name: 'This Week' }).click();
  await expect(cards(phone.page)).toHaveText([/Basement Heat/, /Saturday Disco/, /Tuesday Vinyl/]);
  await expect(phone.page.getByRole('heading', { name: 'Tuesday 15 January' })).toBeVisible();

  await phone.page.close();
  await server.setClock(berlinTime('12T02:00'));
  const { page } = await openDevice({ person: guest, at: BERLIN, path: '/parties' });
  await expect(cards(page)).toHaveText([/Basement Heat.*On now/, /Saturday Disco/]);
});

test('Going opens the chat with its history, and Not going closes it on every device', async ({
  server,
  openDevice,
  watchdog,
}) => {
  const { guest, party } = await fridayNight(server);
  await say(guest, party, 'Who is bringing earplugs?');
  const newcomer = await server.signUp({ displayName: 'Yara' });
  const { page } = await openDevice({ person: newcomer, path: `/parties/${party.id}` });
  await expect(page.getByText('1 going')).toBeVisible();
  await expect(button(page, 'Open chat')).toBeDisabled();

  await button(page, 'Going').click();
  await expect(page.getByText('2 going')).toBeVisible();
  await button(page, 'Open chat').click();
  await expect(bubble(page, 'Who is bringing earplugs?')).toBeVisible();
  await expect(page.getByText('3 members')).toBeVisible();
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('earplugs');

  watchdog.allowErrors(/404.*\/conversations\//);
  await rsvp(newcomer, party, 'not_going');
  await expect(page.getByText('You are not in this chat')).toBeVisible();
  await expect.poll(stored).not.toContain('earplugs');
  await button(page, 'Back').click();
  await expect(button(page, 'Open chat')).toBeDisabled();
});

test("a party made and saved three times from New York stays on Berlin's clock", async ({
  server,
  openDevice,
}) => {
  const { host, guest } = await fridayNight(server);
  const { page } = await openDevice({
    person: host,
    at: BERLIN,
    path: '/parties',
    timezoneId: 'America/New_York',
  });

  await button(page, 'Create a party').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Transatlantic');
  await button(page, 'Choose a venue').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Kellerlicht/ })
    .click();
  await page.getByLabel('Start date').fill('2030-01-12');
  await page.getByLabel('Start time').fill('23:00');
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add a flyer').click();
  const buffer = await solidImage(1080, 1528).jpeg().toBuffer();
  await (await choosing).setFiles({ name: 'flyer.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, 'Change flyer')).toBeVisible();
  await button(page, 'Add a co-host').click();
  await page.getByRole('textbox', { name: 'Title' }).scrollIntoViewIfNeeded();
  await button(page, 'Save draft').click();
  await expect(page.getByText(/A username is/)).toBeInViewport();
  await page.getByRole('textbox', { name: 'Co-host 1' }).fill(guest.username);
  await button(page, 'Save draft').click();
  await expect(page.getByText('Only hosts can see this draft')).toBeVisible();

  const flyer = (await button(page, 'Open the flyer').boundingBox())!;
  const title = (await page.getByRole('heading', { name: 'Transatlantic' }).boundingBox())!;
  expect(flyer.width / flyer.height).toBeCloseTo(1080 / 1528);
  expect(title.y).toBeGreaterThan(flyer.y + flyer.height);
  await button(page, 'Open the flyer').click();
  await expect(page.getByRole('img', { name: 'Flyer of Transatlantic' })).toBeVisible();
  await page.keyboard.press('Escape');

  for (const save of ['Publish', 'Save changes', 'Save changes']) {
    await button(page, 'Edit').click();
    await expect(page.getByLabel('Start time')).toHaveValue('23:00');
    await button(page, save).click();
    await expect(page.getByLabel('Start time')).toHaveCount(0);
  }

  await expect(page.getByText(/Sat 12 Jan · 23:00 – 04:00 \(.* time\)/)).toBeVisible();
  expect((await guest.call('GET /me/parties')).items).toMatchObject([
    { startsAt: '2030-01-12T22:00:00.000Z', invited: true, flyerKey: expect.any(String) },
  ]);
});
