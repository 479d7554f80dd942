import type { Route } from '@playwright/test';
import { addVenue, post } from '../backend/test/support/posting';
import { BERLIN, cardOf, expectLive, expectStored } from './support/feed';
import { button } from './support/night-out';
import { expect, test } from './support/test';

const ICON = '[style*="font-family: ionicons"]';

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

for (const [ending, isLost] of [
  ['has come', false],
  ['is lost', true],
] as const) {
  test(`no other photo is asked for until the first ${ending}`, async ({
    server,
    openDevice,
    watchdog,
  }) => {
    const author = await server.signUp();
    const venue = await addVenue(author, BERLIN);
    const posts = [];
    for (let count = 0; count < 4; count++) posts.unshift(await post(author, venue));
    const { page } = await openDevice({ person: await server.signUp(), at: BERLIN, path: '/me' });
    await page.setViewportSize({ width: 390, height: 700 });
    const asked: Route[] = [];
    await page.route('**/api/media/**', (route) => void asked.push(route));
    const addresses = () => asked.map((route) => route.request().url().split('/').at(-1));

    await page.getByRole('tab', { name: 'Feed' }).click();
    await expect(page.getByRole('region').getByText(venue.name)).toBeVisible();
    await expectLive(page);
    await expect.poll(addresses).toEqual([`${posts[0]!.photoKey}?size=feed`]);

    if (isLost) watchdog.allowErrors(/ERR_FAILED/);
    await (isLost ? asked[0]!.abort() : asked[0]!.continue());
    await expect.poll(addresses).toContain(`${posts[1]!.photoKey}?size=feed`);
    await expect.poll(addresses).toContain(`${posts[0]!.photoKey}?size=thumb`);
  });
}

test('a photo on its way shows a blur that leaves no blob behind', async ({
  server,
  openDevice,
}) => {
  const author = await server.signUp();
  const slow = await post(author, await addVenue(author, BERLIN));
  const { page } = await openDevice({ person: await server.signUp(), at: BERLIN, path: '/me' });
  await page.route('**/api/media/**', () => undefined);
  await page.getByRole('tab', { name: 'Feed' }).click();

  const blur = cardOf(page, slow).locator('img[src^="data:"]');
  await expect(blur).toBeVisible();
  await expect(blur).toHaveJSProperty('naturalWidth', 8);
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(0);
});

test('a saved post is painted first, and stays put as the controls join it', async ({
  server,
  openDevice,
}) => {
  const author = await server.signUp();
  const saved = await post(author, await addVenue(author, BERLIN));
  const { page } = await openDevice({ person: await server.signUp(), at: BERLIN });
  await expectStored(page, saved.id);
  await expectStored(page, 'peopleByAge');
  await page.addInitScript(`
    window.looks = new Set();
    (function look() {
      const box = document.querySelector('[role=article]')?.getBoundingClientRect();
      const hasTabs = !!document.querySelector('[role=tablist]');
      if (box) looks.add(JSON.stringify({ top: box.top, height: box.height, hasTabs }));
      requestAnimationFrame(look);
    })();
  `);

  await page.reload();
  await expectLive(page);
  const { y: top, height } = (await cardOf(page, saved).boundingBox())!;
  await expect
    .poll(() => page.evaluate('[...looks].map((look) => JSON.parse(look))'))
    .toEqual([false, true].map((hasTabs) => ({ top, height, hasTabs })));
});

test('the first script asks to be compiled while it downloads', async ({ server, request }) => {
  const page = await (await request.get(server.url)).text();
  const [script] = /\/_expo\/[^"]*index-[^"]*/.exec(page)!;
  const source = await (await request.get(server.url + script)).text();
  expect(source.split('\n', 1)).toEqual(['//# allFunctionsCalledOnLoad']);
});

test('an icon font that takes a minute still draws the first icons', async ({
  server,
  openDevice,
}) => {
  const { page } = await openDevice({ person: await server.signUp(), path: '/api/health' });
  await page.clock.install();
  const asked: Route[] = [];
  await page.route(/ionicons.*\.ttf/i, (route) => void asked.push(route));
  await page.goto('/', { waitUntil: 'commit' });
  await expectLive(page);
  await expect.poll(() => asked.length).toBe(1);

  await page.clock.fastForward('01:00');
  await asked[0]!.continue();

  await expect(button(page, 'Refresh').locator(ICON)).toBeVisible();
  await expect.poll(() => page.evaluate(() => document.fonts.check('1px ionicons'))).toBe(true);
});

test('the small icon font draws every icon on the tabs', async ({ server, openDevice }) => {
  const { page } = await openDevice({ person: await server.signUp(), at: BERLIN });
  // An icon of the font is as wide as it is tall, and the box for a missing one is not.
  const widths = () =>
    page.locator(ICON).evaluateAll((icons) => {
      const canvas = document.createElement('canvas').getContext('2d')!;
      canvas.font = '100px ionicons';
      return [...new Set(icons.map((icon) => canvas.measureText(icon.textContent!).width))];
    });

  for (const name of ['Feed', 'Parties', 'Chats', 'Profile']) {
    await page.getByRole('tab', { name, exact: true }).click();
    await expect.poll(widths).toEqual([100]);
  }
});
