import { fileURLToPath } from 'node:url';
import { BoxOffice } from '../backend/test/orders/box-office';
import { MailServer } from '../backend/test/support/services/smtp';
import { axeFaults } from './screens/access-faults';
import { button } from './support/night-out';
import { expect, test } from './support/test';

const PAYMENT_MODULE = fileURLToPath(
  new URL('../backend/test/orders/sample-provider.js', import.meta.url),
);

// Dev mode approves every host at once.
const inProduction = test.extend({
  serverOptions: async ({}, use) => {
    const mail = await new MailServer().start();
    await use({ mail, settings: { PAYMENT_MODULE } });
    await mail.stop();
  },
});

inProduction(
  'paid tickets go on sale once a moderator approves the host',
  async ({ server, openDevice }) => {
    const { host, party } = await BoxOffice.open(server);
    const path = `/parties/${party.id}`;
    const hosts = (await openDevice({ person: host, path })).page;
    const buyers = (
      await openDevice({ person: await server.signUp(), path: `${path}/checkout/ticket` })
    ).page;
    await expect(hosts.getByText('once a moderator has approved you')).toBeVisible();
    await expect(buyers.getByText('once a moderator has approved the host')).toBeVisible();

    const { page } = await openDevice({ person: await server.moderator(), path: '/moderation' });
    await page.getByRole('radio', { name: 'Hosts (1)' }).click();
    await expect(page.getByText('Night Shift at Cellar')).toBeVisible();
    await expect(button(page, 'Approve Host')).toBeVisible();
    await expect.poll(() => axeFaults(page)).toEqual([]);
    await button(page, 'Approve Host').click();
    await button(page, 'Approve').click();

    await expect(page.getByText('No hosts are waiting')).toBeVisible();
    await expect(hosts.getByText('once a moderator has approved you')).toBeHidden();
    await expect(button(buyers, 'Pay €20.00')).toBeEnabled();
  },
);
