import type { Page } from '@playwright/test';
import { BoxOffice, TABLE, tickets } from '../backend/test/orders/box-office';
import { expect, test } from './support/test';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const qrCode = (page: Page) => page.getByRole('img', { name: 'QR code for the door' });
const answer = (page: Page, name: string) =>
  page.getByTitle('Payment page').contentFrame().getByRole('button', { name }).click();

test('two tickets with one left are refused, and nothing is charged', async ({
  server,
  openDevice,
  watchdog,
}) => {
  watchdog.allowErrors(/409.*\/orders/);
  const office = await BoxOffice.open(server, tickets(1));
  const person = await server.signUp();
  const { page } = await openDevice({ person, path: `/parties/${office.party.id}` });

  await page.getByRole('button', { name: 'Buy tickets' }).click();
  await button(page, 'Increase Tickets').click();
  await button(page, 'Pay €40.00').click();
  await expect(page.getByText('Only 1 left')).toBeVisible();
  expect((await person.call('GET /orders')).items).toEqual([]);
});

test('a failed payment frees the ticket, and a completed one shows its QR code, offline too', async ({
  server,
  openDevice,
}) => {
  const office = await BoxOffice.open(server, tickets(1));
  const person = await server.signUp();
  const phone = await openDevice({ person, path: `/parties/${office.party.id}/checkout/ticket` });

  await button(phone.page, 'Pay €20.00').click();
  await expect(phone.page.getByRole('timer')).toHaveText(/Held for \d+:\d\d/);
  expect(await office.stock()).toMatchObject({ available: 0 });
  await answer(phone.page, 'Fail');
  await expect(phone.page.getByRole('heading', { name: 'Payment failed' })).toBeVisible();
  expect(await office.stock()).toMatchObject({ available: 1 });

  await button(phone.page, 'Order again').click();
  await button(phone.page, 'Pay €20.00').click();
  await expect(phone.page.getByRole('timer')).toBeVisible();

  let page = await phone.relaunch(`/parties/${office.party.id}/checkout/ticket`);
  await button(page, 'Continue paying').click();
  await answer(page, 'Approve');
  await expect(qrCode(page)).toBeVisible();
  await button(page, 'I’m going').click();
  await expect(button(page, 'Open chat')).toBeVisible();
  expect(await office.read()).toMatchObject({ goingCount: 1, soldOut: true });

  const { qrCode: code } = (await person.call('GET /orders')).items[0]!;
  await expect
    .poll(async () => JSON.stringify(await phone.context.storageState({ indexedDB: true })))
    .toContain(code!);
  await phone.goOffline();
  page = await phone.relaunch('/orders');
  await expect(page.getByRole('button', { name: /Payment failed/i })).toBeVisible();
  await page.getByRole('button', { name: /Paid/i }).click();
  await expect(qrCode(page)).toBeVisible();
});

test('a host’s prices are read with the currency’s own decimals', async ({
  server,
  openDevice,
}) => {
  const office = await BoxOffice.open(server, { currency: null });
  const editor = `/party-editor/${office.party.id}`;
  const phone = await openDevice({ person: office.host, path: editor });
  const field = (name: string) => phone.page.getByRole('textbox', { name, exact: true });

  await button(phone.page, 'Add a ticket type').click();
  await field('Currency').fill('eur');
  await field('Name').fill('Early bird');
  await field('Price').fill('1,000');
  await field('Quantity').fill('50');
  await button(phone.page, 'Save changes').click();
  await expect(phone.page.getByText('Is that thousands or decimals?')).toBeVisible();
  await field('Price').fill('19,99');
  await button(phone.page, 'Save changes').click();
  await expect.poll(office.stock).toMatchObject({ priceMinor: 1999, currency: 'EUR' });

  await phone.relaunch(editor);
  await expect(field('Price')).toHaveValue('19.99');
  await field('Currency').fill('JPY');
  await field('Price').fill('3000');
  await button(phone.page, 'Save changes').click();
  await expect.poll(office.stock).toMatchObject({ priceMinor: 3000, currency: 'JPY' });
  await phone.relaunch(`/parties/${office.party.id}/checkout/ticket`);
  await expect(button(phone.page, 'Pay ¥3,000')).toBeVisible();
});

test('a reserved table reaches the host live, and is refunded when the party is cancelled', async ({
  server,
  openDevice,
}) => {
  const office = await BoxOffice.open(server, { tablePackages: [TABLE] });
  const party = `/parties/${office.party.id}`;
  const host = await openDevice({ person: office.host, path: `${party}/reservations` });
  await expect(host.page.getByText('No reservations yet')).toBeVisible();

  const person = await server.signUp({ displayName: 'Ada' });
  const { page } = await openDevice({ person, path: `${party}/checkout/table` });
  await button(page, 'Increase Guests').click();
  await button(page, 'Pay €150.00').click();
  await answer(page, 'Approve');
  await expect(page.getByText('Admits up to 6')).toBeVisible();
  await expect(host.page.getByText('1 × Booth · 3 guests')).toBeVisible();

  await office.cancel();
  await expect(page.getByRole('heading', { name: 'The party was cancelled' })).toBeVisible();
  await expect(page.getByText('Refunded', { exact: true })).toBeVisible();
  await expect(qrCode(page)).toBeHidden();
});
