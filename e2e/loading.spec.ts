import { addVenue, post } from '../backend/test/support/posting';
import { BERLIN, cardOf } from './support/feed';
import { expect, test } from './support/test';

test('a photo that leaves the screen stops downloading', async ({ server, openDevice }) => {
  const [author, person] = [await server.signUp(), await server.signUp()];
  const slow = await post(author, await addVenue(author, BERLIN));
  const { page } = await openDevice({ person, at: BERLIN, path: '/me' });
  const photo = new RegExp(`${slow.photoKey}\\?size=feed`);
  // Never answered, like a download on a network that is too slow for the reader.
  await page.route(photo, () => undefined);

  const asked = page.waitForRequest(photo);
  await page.getByRole('tab', { name: 'Feed' }).click();
  const download = await asked;
  await expect(cardOf(page, slow)).toBeVisible();
  await page.getByRole('checkbox', { name: 'My Radar' }).click();
  await expect.poll(() => download.failure()?.errorText).toBe('net::ERR_ABORTED');
});

test('the small icon font draws every icon on the tabs', async ({ server, openDevice }) => {
  const { page } = await openDevice({ person: await server.signUp(), at: BERLIN });
  // An icon of the font is as wide as it is tall, and the box for a missing one is not.
  const widths = () =>
    page.locator('[style*="font-family: ionicons"]').evaluateAll((icons) => {
      const canvas = document.createElement('canvas').getContext('2d')!;
      canvas.font = '100px ionicons';
      return [...new Set(icons.map((icon) => canvas.measureText(icon.textContent!).width))];
    });

  for (const name of ['Feed', 'Parties', 'Chats', 'Profile']) {
    await page.getByRole('tab', { name, exact: true }).click();
    await expect.poll(widths).toEqual([100]);
  }
});
