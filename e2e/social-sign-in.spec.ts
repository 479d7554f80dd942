import { TestIssuer } from '../backend/test/support/services/oidc';
import { expect, test } from './support/test';

const withIssuer = test.extend<{ issuer: TestIssuer }>({
  issuer: async ({}, use) => {
    const issuer = await new TestIssuer().listen();
    await use(issuer);
    issuer.close();
  },
  serverOptions: ({ issuer }, use) => use({ settings: issuer.settings }),
});

withIssuer('signs in through a real provider', async ({ server, issuer, watchdog, openDevice }) => {
  issuer.serve(server.url);
  watchdog.allowOrigin(issuer.url);
  watchdog.allowErrors(/422.*auth\/social$/);
  // The provider's page that posts a refusal has this status.
  watchdog.allowErrors(new RegExp(`400.*${issuer.url}/auth/`));
  issuer.account.email = (await server.signUp({ displayName: 'Noor' })).email;
  const { page } = await openDevice({ path: '/me' });
  const answer = async (choice: string) => {
    await page.getByRole('button', { name: 'Continue with Club ID' }).click();
    await page.getByRole('button', { name: choice }).click();
  };

  await answer('Deny');
  await expect(page.getByRole('button', { name: 'Continue with Club ID' })).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);

  issuer.forgedClaims = { aud: 'another-app' };
  await answer('Allow');
  await expect(page.getByText('Club ID did not confirm who you are')).toBeVisible();

  // The provider has a session by now, and still asks who is signing in.
  issuer.forgedClaims = {};
  await page.getByRole('button', { name: 'Continue with Club ID' }).click();
  await expect(page.getByRole('button', { name: 'Allow' })).toBeVisible();
  await server.setClock(new Date(Date.now() + 16 * 60_000));
  await page.getByRole('button', { name: 'Allow' }).click();
  await expect(page.getByRole('alert')).toContainText('That sign-in took too long');

  await answer('Allow');
  await expect(page.getByText('Noor').first()).toBeVisible();
  await expect(page).toHaveURL(`${server.url}/me`);
});

test('the social button works in dev mode with no set-up', async ({ openDevice }) => {
  const { page } = await openDevice();
  await page.getByRole('button', { name: 'Continue with Test ID' }).click();
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
  await expect(page.getByLabel('Display name')).toBeVisible();
});
