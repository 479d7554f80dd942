import { BERLIN } from './support/feed';
import { expect, test } from './support/test';

test.use({ serverOptions: { demo: true } });

test('one tap signs in as a demo person, and a night appears in an empty town', async ({
  openDevice,
}) => {
  test.slow();
  const { page } = await openDevice({ at: { lat: 64.146, lng: -21.94 } });
  await page.getByRole('button', { name: 'Sign in as Maya Okafor' }).click();
  await expect(page.getByText(/Reykjavík · \d+ m/).first()).toBeVisible({ timeout: 60_000 });
});

test('techno, not packed, within 1.5 km is five taps from launch, with no scrolling', async ({
  openDevice,
}) => {
  test.slow();
  const { page } = await openDevice({ at: BERLIN, viewport: { width: 360, height: 640 } });
  await page.getByRole('button', { name: 'Sign in as Maya Okafor' }).click();

  const match = page.getByTestId(/^place-/).filter({ hasText: 'Techno', hasNotText: 'Packed' });
  for (const target of [
    page.getByRole('radio', { name: 'Places' }),
    page.getByRole('checkbox', { name: 'Not packed' }),
    page.getByRole('checkbox', { name: '1.5 km' }),
    page.getByRole('checkbox', { name: 'Techno' }),
    match.first(),
  ]) {
    await expect(target).toBeInViewport({ ratio: 1, timeout: 60_000 });
    await target.tap();
  }
  await expect(page.getByRole('region', { name: 'Right now' })).toContainText('Techno');
  await expect(page.getByText(/^(\d+ m|1\.[0-5] km) · \d+ min walk$/)).toBeVisible();
});
