import { once } from 'node:events';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { post } from '../backend/test/support/posting';
import { buildWorker } from '../scripts/build-worker';
import { filesAt } from '../scripts/files';
import { BERLIN, cardOf, expectLive, expectStored } from './support/feed';
import { fridayNight } from './support/night-out';
import { expect, test } from './support/test';

const SCRIPT_HASH = /[0-9a-f]{4}(?=[0-9a-f]{28}\.js)/g;

const workerIsReady = (page: Page) =>
  page.evaluate(async () => void (await navigator.serviceWorker.ready));

function storedByWorker(page: Page) {
  return page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
}

/** Gives every script a new name, as a release that changed them all would. The worker comes last. */
async function releaseAgain(folder: string) {
  for (const file of filesAt(folder).filter((name) => /[0-9a-f]{32}\.js$|\.html$/.test(name))) {
    const text = readFileSync(file, 'utf8');
    rmSync(file);
    writeFileSync(file.replace(SCRIPT_HASH, '0000'), text.replace(SCRIPT_HASH, '0000'));
  }
  await buildWorker(folder);
}

test('the app can be installed, opens with no signal, and its worker stores nothing private', async ({
  server,
  openDevice,
  watchdog,
}) => {
  const { guest, host, venue, party } = await fridayNight(server);
  const first = await post(host, venue);
  const phone = await openDevice({ person: guest, at: BERLIN, serviceWorkers: 'allow' });
  await workerIsReady(phone.page);
  await expectStored(phone.page, first.id);

  const page = await phone.relaunch(`/parties/${party.id}`);
  await expect(page.locator('meta[property="og:title"]')).toHaveAttribute(
    'content',
    /Basement Heat/,
  );
  await expectStored(page, 'ticketTypes');
  const session = await phone.context.newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  watchdog.allowErrors(
    /ERR_(CONNECTION|EMPTY_RESPONSE|INTERNET)|WebSocket connection|status of 50[23]/,
  );
  await server.stop();
  await phone.context.setOffline(true);
  await session.send('Network.clearBrowserCache');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Basement Heat' })).toBeVisible();
  await page.goto('/');
  await expect(cardOf(page, first)).toBeVisible();

  const proxy = createServer((_, reply) => reply.writeHead(502, { connection: 'close' }).end());
  await once(proxy.listen(Number(new URL(server.url).port), '127.0.0.1'), 'listening');
  try {
    await phone.context.setOffline(false);
    await page.goto(`/parties/${party.id}`);
    await expect(page.getByRole('heading', { name: 'Basement Heat' })).toBeVisible();
  } finally {
    proxy.close();
  }

  const built = filesAt('frontend/dist').map((file) => file.replace('frontend/dist', ''));
  expect(built).toEqual(expect.arrayContaining(await storedByWorker(page)));
});

const withOwnBuild = test.extend<{ webFolder: string }>({
  webFolder: async ({}, use) => {
    const folder = mkdtempSync(join(tmpdir(), 'nightlife-web-'));
    cpSync('frontend/dist', folder, {
      recursive: true,
      filter: (file) => !/\.(gz|br)$/.test(file),
    });
    await use(folder);
    rmSync(folder, { recursive: true });
  },
  serverOptions: ({ webFolder }, use) => use({ settings: { WEB_DIR: webFolder } }),
});

withOwnBuild(
  'a new release takes over at the next launch, and an open page keeps its own chunks',
  async ({ server, openDevice, webFolder }) => {
    const phone = await openDevice({
      person: await server.signUp(),
      at: BERLIN,
      serviceWorkers: 'allow',
    });
    await workerIsReady(phone.page);
    const page = await phone.relaunch();
    await expectLive(page);
    const scripts = () => page.evaluate(() => [...document.scripts].map(({ src }) => src));
    const oldScripts = (await storedByWorker(page)).filter((path) => path.endsWith('.js'));
    const oldWorker = await page.evaluateHandle(() => navigator.serviceWorker.controller);

    await releaseAgain(webFolder);
    // One call can join the browser's own check, which may have begun before the release.
    const update = () =>
      page.evaluate(async (old) => {
        const registration = await navigator.serviceWorker.ready;
        await registration.update();
        const { installing, waiting, active } = registration;
        return (installing ?? waiting ?? (active === old ? null : active))?.state;
      }, oldWorker);
    await expect.poll(update, { timeout: 40_000 }).toBe('activated');
    for (const path of oldScripts) {
      expect((await fetch(server.url + path)).status).toBe(404);
      expect(
        await page.evaluate(async (url) => (await fetch(url, { cache: 'no-store' })).status, path),
      ).toBe(200);
    }

    await page.reload();
    await page.getByRole('tab', { name: 'Chats' }).click();
    await expect(page.getByRole('heading', { name: 'Chats', exact: true })).toBeVisible();
    for (const script of await scripts()) expect(script).toMatch(/-0000[0-9a-f]{28}\.js$/);
  },
);
