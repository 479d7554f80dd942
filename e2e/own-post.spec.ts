import { addVenue } from '../backend/test/support/posting';
import { BERLIN, expectLive, shootAndTag } from './support/feed';
import { expect, test } from './support/test';

test("under the Radar filter, one's own post at a followed venue waits for no fetch", async ({
  server,
  openDevice,
}) => {
  const ada = await server.signUp();
  const venue = await addVenue(ada, BERLIN, 'Neon Cellar');
  await ada.put(`/radar/venue/${venue.id}`);
  const { page } = await openDevice({ person: ada, at: BERLIN, path: '/radar' });
  await expect(page.getByRole('button', { name: /^Neon Cellar/ })).toBeVisible();
  await page.getByRole('button', { name: 'Show Radar posts' }).click();
  await expect(page.getByRole('checkbox', { name: 'My Radar' })).toBeChecked();
  await expect(page.getByText('Quiet on your Radar')).toBeVisible();
  await expectLive(page);

  await page.route('**/api/feed/near?*', () => {});
  await shootAndTag(page, venue.name);
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByRole('article')).toContainText('Neon Cellar');
});
