import { addVenue, post } from '../backend/test/support/posting';
import { expect, test } from './support/test';

test("a venue's summary follows its posts live, and it can join My Radar", async ({
  server,
  openDevice,
  watchdog,
}) => {
  const [reader, poster] = [await server.signUp(), await server.signUp()];
  const venue = await addVenue(poster);
  const { page } = await openDevice({ person: reader, path: `/venues/${venue.id}` });
  const summary = page.getByRole('region', { name: 'Right now' });
  await expect(summary).toContainText('No posts in the last 3 hours.');

  await post(poster, venue, { occupancy: 'quiet', genderRatioWomenPct: 0 });
  await post(poster, venue, { occupancy: 'busy', genderRatioWomenPct: 60 });
  await expect(summary).toContainText('From 2 posts');
  await expect(summary).not.toContainText('%');

  const latest = await post(poster, venue, {
    occupancy: 'packed',
    vibe: 'wild',
    genderRatioWomenPct: 60,
  });
  await expect(summary).toContainText(/Packed.*Wild.*40%.*From 3 posts/);
  await expect(page.getByRole('button', { name: /^Packed .*, Wild, by/ })).toBeVisible();
  await expect(page.locator(`img[src*="${latest.photoKey}"]`).first()).toBeAttached();

  watchdog.allowLostPhoto(latest);
  await poster.call('DELETE /posts/:id', { params: { id: latest.id } });
  await expect(summary).toContainText(/Busy.*From 2 posts/);
  await expect(page.getByRole('button', { name: /^Packed .*, Wild, by/ })).toHaveCount(0);

  await page.getByRole('button', { name: 'Add to My Radar' }).click();
  await expect(page.getByRole('button', { name: 'On My Radar' })).toBeVisible();
  await expect
    .poll(async () => (await reader.call('GET /radar')).venues)
    .toMatchObject([{ venue: { id: venue.id } }]);
});
