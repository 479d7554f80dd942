import { addVenue, newTown, post } from '../backend/test/support/posting';
import { cardOf } from './support/feed';
import { expect, test } from './support/test';

for (const { width, height, isCropped } of [
  { width: 320, height: 568, isCropped: true },
  { width: 375, height: 667, isCropped: true },
  { width: 390, height: 844, isCropped: false },
]) {
  test(`at ${width} × ${height}, the Feed opens on a post's venue and occupancy`, async ({
    server,
    openDevice,
  }) => {
    const person = await server.signUp();
    const venue = await addVenue(person, newTown(), 'Neon Cellar');
    const first = await post(person, venue, { occupancy: 'packed' });
    const { page } = await openDevice({ person, at: venue, viewport: { width, height } });
    await expect(page.getByRole('link', { name: /^Neon Cellar.*posting/ })).toBeVisible();

    const card = cardOf(page, first);
    const tab = (await page.getByRole('tab', { name: 'Camera' }).boundingBox())!;
    await expect(async () => {
      for (const text of ['Neon Cellar', 'Packed']) {
        const box = (await card.getByText(text, { exact: true }).boundingBox())!;
        expect(box.y + box.height).toBeLessThan(tab.y);
      }
    }).toPass({ timeout: 15_000 });
    const photo = (await card.getByRole('button', { name: /^Open post/ }).boundingBox())!;
    expect(photo.width / photo.height > 0.81).toBe(isCropped);
  });
}
