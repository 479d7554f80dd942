import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { once } from 'node:events';
import { expect, test } from './support/test';

test('the watchdog reports errors and other servers, until the test declares them', async ({
  openDevice,
  watchdog,
}) => {
  const other = createServer((_request, response) => response.end()).listen(0, '127.0.0.1');
  await once(other, 'listening');
  const origin = `http://127.0.0.1:${(other.address() as AddressInfo).port}`;
  // The app's own content policy would stop the request before it was made.
  const { page } = await openDevice({ bypassCSP: true });
  await expect(page.getByLabel('Email', { exact: true })).toBeVisible();
  expect(watchdog.surprises).toEqual([]);

  await page.evaluate(async (url) => {
    console.error('Logged');
    setTimeout(() => {
      throw new Error('Thrown');
    });
    await fetch(url, { mode: 'no-cors' });
  }, origin);
  other.close();

  await expect
    .poll(() => watchdog.surprises)
    .toEqual([
      expect.stringContaining('Logged'),
      expect.stringContaining('Thrown'),
      `A request went to ${origin}`,
    ]);
  watchdog.allowErrors(/Logged/, /Thrown/);
  watchdog.allowOrigin(origin);
  expect(watchdog.surprises).toEqual([]);
});

test('a surprise fails a test that otherwise passes', async ({ openDevice, watchdog }) => {
  const { page } = await openDevice();
  await page.evaluate(() => console.error('Undeclared'));
  await expect.poll(() => watchdog.surprises).toHaveLength(1);
  // From here on only the fixture's teardown can fail, and it must.
  test.fail();
});
