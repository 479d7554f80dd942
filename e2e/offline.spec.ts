import { HOUR_MS } from '@nightlife/contract/limits';
import { addVenue, post, wholeFeed } from '../backend/test/support/posting';
import type { AppServer } from './support/app-server';
import { BERLIN, cardOf, expectLive, expectStored, likeButton, shootAndTag } from './support/feed';
import { expect, test } from './support/test';

const like = (person: { put: (path: string) => unknown }, { id }: { id: string }) =>
  person.put(`/posts/${id}/like`);

async function aNight(server: AppServer) {
  const me = await server.signUp({ displayName: 'Ada' });
  const other = await server.signUp({ displayName: 'Ben' });
  const venue = await addVenue(other, BERLIN, 'Neon Cellar');
  return { me, other, venue, first: await post(other, venue) };
}

test('the feed and a queued post outlive two offline launches, and all catches up', async ({
  server,
  openDevice,
  watchdog,
}) => {
  watchdog.allowErrors(/404.*\/media\//);
  const { me, other, venue, first } = await aNight(server);
  const phone = await openDevice({ person: me, at: BERLIN });
  await expectStored(phone.page, first.id);
  await shootAndTag(phone.page, venue.name);
  await phone.goOffline();
  await phone.page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(phone.page.getByText('Sending…')).toBeVisible();

  for (let launch = 0; launch < 2; launch++) {
    const page = await phone.relaunch();
    const stored = await page.evaluate(() => JSON.stringify(localStorage));
    await expect(page.getByText('Waiting to send: 1 post')).toBeVisible();
    await expect(page.getByText('Sending…')).toBeVisible();
    await expect(cardOf(page, first)).toBeVisible();
    await page.getByRole('button', { name: 'Refresh' }).click();
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toBe(stored);
  }

  await other.delete(`/posts/${first.id}`);
  await phone.goOnline();
  const { page } = phone;
  await expectLive(page);
  await expect(page.getByRole('article')).toContainText(['Ada']);
  await expect(cardOf(page, first)).toBeHidden();
  await expect(page.getByText('Sending…')).toBeHidden();

  const published = await wholeFeed(other, { scope: 'global' });
  expect(published).toMatchObject([{ author: { id: me.id }, locationVerified: true }]);
  expect((await other.get(`/media/${published[0]!.photoKey}`)).status).toBe(200);
});

test('feed, detail and venue catch up after the socket alone drops', async ({
  server,
  openDevice,
}) => {
  const { me, other, venue, first } = await aNight(server);
  const phone = await openDevice({ person: me, at: BERLIN });
  const { page } = phone;
  await expectLive(page);
  await cardOf(page, first)
    .getByRole('link', { name: /Neon Cellar/ })
    .click();
  await expect(page.getByRole('button', { name: 'Add to My Radar' })).toBeVisible();
  await page.getByRole('button', { name: /, by Ben$/ }).click();
  await expect(page.getByRole('button', { name: 'Message' })).toBeVisible();

  await phone.dropSocket();
  await like(other, first);
  await post(other, venue, { occupancy: 'quiet' });
  phone.restoreSocket();

  await expect(likeButton(page)).toHaveAccessibleName('Like, 1 like');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /, by Ben$/ })).toHaveCount(2);
  await expect(page.getByText(/^From 2 posts/)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(cardOf(page, first).getByRole('button', { name: 'Like, 1 like' })).toBeAttached();
});

test('an expired token and a restart cost one refresh, and nothing is missed', async ({
  server,
  openDevice,
  watchdog,
}) => {
  watchdog.allowErrors(
    /status of (401|503)/,
    /ERR_CONNECTION_|ERR_EMPTY_RESPONSE|WebSocket connection/,
  );
  const { me, other, venue } = await aNight(server);
  const phone = await openDevice({ person: me, at: BERLIN });
  const { page } = phone;
  await expectLive(page);
  let refreshes = 0;
  page.on('response', (reply) => (refreshes += Number(reply.url().endsWith('/auth/refresh'))));

  await phone.goOffline();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await server.stop();
  await server.start();
  await server.setClock(new Date(Date.now() + HOUR_MS));
  const missed = await post(other, venue);
  await phone.goOnline();

  await expectLive(page);
  await expect(cardOf(page, missed)).toContainText('Just now');
  expect(refreshes).toBe(1);
});

test('five quick taps on like, with slow replies, only ever show 4 or 5', async ({
  server,
  openDevice,
}) => {
  const { me, other, first } = await aNight(server);
  for (const fan of [other, await server.signUp(), await server.signUp(), await server.signUp()]) {
    await like(fan, first);
  }
  const { page } = await openDevice({ person: me, at: BERLIN });
  await expectLive(page);
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/like', async (route) => {
    const response = await route.fetch();
    await released;
    await route.fulfill({ response });
  });
  const seen = await likeButton(page).evaluateHandle((button) => {
    const counts = new Set<string | undefined>();
    const note = () => counts.add(button.ariaLabel?.match(/\d+/)?.[0]);
    new MutationObserver(note).observe(button, { attributes: true });
    return counts;
  });

  for (let tap = 0; tap < 5; tap++) await likeButton(page).click();
  release();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain('outbox');
  await expect(likeButton(page)).toHaveAccessibleName('Unlike, 5 likes');
  expect(await seen.evaluate((counts) => [...counts].sort())).toEqual(['4', '5']);
  expect((await me.get(`/posts/${first.id}`)).body).toMatchObject({
    likeCount: 5,
    likedByMe: true,
  });
});
