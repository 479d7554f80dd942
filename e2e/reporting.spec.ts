import type { Page } from '@playwright/test';
import { say } from '../backend/test/support/partying';
import { bubble, button, fridayNight } from './support/night-out';
import { expect, test } from './support/test';
import { expectToast } from './support/toasts';

async function sendReport(page: Page, reason: string, outcome = 'You will not see it again.') {
  await page.getByRole('radio', { name: reason }).click();
  await button(page, 'Send report').click();
  await expectToast(page, outcome);
}

test('a message, a party and a person are each reported where they are shown', async ({
  server,
  openDevice,
  watchdog,
}) => {
  const { host, guest, party, chatPath } = await fridayNight(server);
  watchdog.allowErrors(new RegExp(`404.*/(parties/${party.id}|users/${host.id})`));
  await say(host, party, 'Something rude');
  const phone = await openDevice({ person: guest, path: chatPath });

  await bubble(phone.page, 'Something rude').hover();
  await phone.page.mouse.down();
  await expect(button(phone.page, 'Report')).toBeVisible();
  await phone.page.mouse.up();
  await button(phone.page, 'Report').click();
  await sendReport(phone.page, 'Harassment or hate');
  await expect(bubble(phone.page, 'Something rude')).toHaveCount(0);

  await button(await phone.relaunch(`/parties/${party.id}`), 'More options').click();
  await button(phone.page, 'Report party').click();
  await sendReport(phone.page, 'Spam, scam or fake');

  await button(await phone.relaunch(`/people/${host.id}`), 'More options').click();
  await button(phone.page, 'Report Noor').click();
  await expect(phone.page.getByText('Reporting a person also blocks them')).toBeVisible();
  await sendReport(phone.page, 'Someone under 18', 'Reported and blocked.');

  const { page } = await openDevice({ person: await server.moderator(), path: '/moderation' });
  await expect(page.getByRole('article')).toContainText([
    /Message.*Noor.*Something rude.*In the chat of Basement Heat.*Harassment or hate/,
    /Party.*Basement Heat.*At Kellerlicht · Fri 11 Jan · 23:00.*Spam, scam or fake/,
    /Person.*Noor.*Someone under 18/,
  ]);
});
