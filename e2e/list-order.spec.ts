import { addVenue, post } from '../backend/test/support/posting';
import { BERLIN, cardOf, expectLive } from './support/feed';
import { expect, test } from './support/test';

test('Tab meets the cards in the order shown, after others have arrived live', async ({
  server,
  openDevice,
}) => {
  const [ada, ben] = [await server.signUp(), await server.signUp()];
  const postAt = async (name: string) => post(ada, await addVenue(ada, BERLIN, name));
  const oldest = await postAt('Oldest');
  const viewport = { width: 390, height: 2400 };
  const { page } = await openDevice({ person: ben, at: BERLIN, viewport });
  await expect(cardOf(page, oldest)).toBeVisible();
  await expectLive(page);
  for (const name of ['Middle', 'Newest']) {
    await expect(cardOf(page, await postAt(name))).toBeVisible();
  }

  const met: string[] = [];
  for (let presses = 0; met.length < 3 && presses < 60; presses++) {
    await page.keyboard.press('Tab');
    const label = await page.evaluate(() => document.activeElement?.ariaLabel);
    met.push(...(label?.match(/(?<=^Open post.*)(Newest|Middle|Oldest)/)?.slice(1) ?? []));
  }
  expect(met).toEqual(['Newest', 'Middle', 'Oldest']);
});
