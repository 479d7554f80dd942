import type { Page } from '@playwright/test';
import { BERLIN } from './support/feed';
import { bubble, button, fridayNight, write } from './support/night-out';
import { expect, test } from './support/test';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

test.use({ serverOptions: { settings: { DEFAULT_CURRENCY: 'EUR' } } });

test('a promoter lists a night, sells it out, refunds a guest and has a co-host run the door', async ({
  server,
  openDevice,
  watchdog,
}) => {
  test.slow();
  const { host, guest: milo, venue } = await fridayNight(server);
  const rui = await server.signUp({ displayName: 'Rui' });
  const promoter = (await openDevice({ person: host, at: BERLIN, path: `/venues/${venue.id}` }))
    .page;

  await button(promoter, 'Host a party here').click();
  await field(promoter, 'Title').fill('Last Dance');
  await button(promoter, 'Add a ticket type').click();
  await expect(field(promoter, 'Currency')).toHaveValue('EUR');
  await field(promoter, 'Name').fill('Entry');
  await field(promoter, 'Price').fill('15');
  await field(promoter, 'Quantity').fill('3');
  await field(promoter, 'Limit per person').fill('2');
  await button(promoter, 'Add a co-host').click();
  await field(promoter, 'Co-host 1').fill(rui.username);
  await button(promoter, 'Publish').click();
  await expect(promoter.getByText('You are hosting')).toBeVisible();
  const path = new URL(promoter.url()).pathname;

  const guest = (await openDevice({ person: milo, path })).page;
  await button(guest, 'Buy tickets').click();
  await button(guest, 'Increase Tickets').click();
  await expect(button(guest, 'Increase Tickets')).toBeDisabled();
  await button(guest, 'Pay €30.00').click();
  await guest
    .getByTitle('Payment page')
    .contentFrame()
    .getByRole('button', { name: 'Approve' })
    .click();
  await button(guest, 'I’m going').click();
  await expect(button(guest, 'Open chat')).toBeEnabled();
  await guest.goto(`${path}/checkout/ticket`);
  watchdog.allowErrors(/409.*\/orders/);
  await button(guest, 'Pay €15.00').click();
  await expect(guest.getByText('The limit is 2 per person, and you have 2.')).toBeVisible();
  await guest.goto(path);

  const yara = await server.signUp({ displayName: 'Yara' });
  const { id: partyId, ticketTypes } = await yara.call('GET /parties/:id', {
    params: { id: path.split('/').at(-1)! },
  });
  const { id: orderId } = await yara.call('POST /orders', {
    body: {
      clientId: crypto.randomUUID(),
      partyId,
      kind: 'ticket',
      itemId: ticketTypes[0]!.id,
      quantity: 1,
    },
  });
  await server.nobody.call('POST /dev/payments/:orderId', {
    params: { orderId },
    body: { result: 'paid' },
  });
  await expect(button(guest, 'Tickets sold out')).toBeDisabled();

  await button(promoter, 'Open chat').click();
  await promoter.getByRole('checkbox', { name: 'Announcement' }).click();
  await write(promoter, 'We are sold out');
  await guest
    .getByRole('alert')
    .getByRole('button', { name: /We are sold out/ })
    .click();
  await expect(bubble(guest, 'We are sold out')).toBeVisible();
  await guest.goto(path);

  await button(promoter, 'Back').click();
  await button(promoter, 'Reservations').click();
  await button(promoter, 'Options for Yara').click();
  await button(promoter, 'Refund €15.00').click();
  await expect(promoter.getByText('Refund Yara?')).toBeVisible();
  await button(promoter, 'Refund €15.00').last().click();
  await expect(promoter.getByText('Refunded', { exact: true })).toBeVisible();
  await expect(button(guest, 'Buy tickets')).toBeEnabled();
  await button(guest, /^Show your ticket/).click();

  const door = (await openDevice({ person: rui, path })).page;
  await button(door, 'Accept').click();
  await button(door, 'Door').click();
  await door.getByRole('radio', { name: 'Guest list' }).click();
  await button(door, 'Admit Milo').click();
  await button(door, 'Admit all').click();
  await expect(guest.getByText('2 of 2 admitted')).toBeVisible();
  await expect(door.getByRole('alert')).toContainText('2 of 2');
  await button(door, 'Undo').click();
  await expect(guest.getByText('1 of 2 admitted')).toBeVisible();
  await expect(button(door, 'Admit Milo')).toBeVisible();
});
