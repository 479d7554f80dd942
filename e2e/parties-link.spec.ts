import { solidImage, upload } from '../backend/test/support/posting';
import { button, fridayNight } from './support/night-out';
import { expect, test } from './support/test';

test('a shared party shows before any script has run, beside sign-in, and in full after it', async ({
  server,
  openDevice,
}) => {
  const { host, guest, listParty } = await fridayNight(server);
  const flyerKey = await upload(host, await solidImage(540, 764).jpeg().toBuffer());
  const party = await listParty('Neon <b>Nights</b>', '11T22:00', '12T05:00', { flyerKey });

  async function visit(javaScriptEnabled: boolean) {
    return (await openDevice({ path: `/parties/${party.id}`, javaScriptEnabled })).page;
  }
  const [bare, page] = [await visit(false), await visit(true)];
  await expect(button(page, 'Email me a code')).toBeInViewport();
  await expect(page.getByRole('article')).toBeHidden();

  for (const visitors of [bare, page]) {
    await expect(visitors.getByRole('heading', { name: party.title })).toBeVisible();
    await expect(visitors.getByText(/Fri,? 11 Jan, 22:00/)).toBeVisible();
    await expect(visitors.getByText('Kellerlicht · Berlin')).toBeVisible();
    await expect(visitors.locator(`img[src*="${flyerKey}"]`)).toHaveJSProperty('naturalWidth', 540);
  }

  await page.getByLabel('Email', { exact: true }).fill(guest.email);
  await button(page, 'Email me a code').click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  const { code } = await server.nobody.call('GET /dev/mail', { query: { to: guest.email } });
  await page.getByLabel('Code', { exact: true }).fill(code);

  await button(page, 'Going').click();
  await expect(page.getByRole('heading', { name: party.title })).toBeVisible();
  await expect(button(page, 'Open chat')).toBeEnabled();
});
