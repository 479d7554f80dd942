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
