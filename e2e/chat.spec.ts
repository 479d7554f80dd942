import type { Locator, Page } from '@playwright/test';
import { openDirect, pushesTo, rsvp, say, textsOf } from '../backend/test/support/partying';
import { befriend, post, solidImage } from '../backend/test/support/posting';
import { expectStored } from './support/feed';
import { bubble, button, fridayNight, write } from './support/night-out';
import { expect, test } from './support/test';

const topOf = async (element: Locator) => Math.round((await element.boundingBox())!.y);

async function scrollUpTo(page: Page, element: Locator) {
  await expect(async () => {
    await page.getByTestId('timeline').hover();
    await page.mouse.wheel(0, -500);
    await expect(element).toBeInViewport({ ratio: 1, timeout: 250 });
  }).toPass({ intervals: [0] });
}

test('an announcement alerts those going, and a tap opens that chat', async ({
  server,
  openDevice,
}) => {
  const { host, guest, party, chatPath } = await fridayNight(server);
  const { page } = await openDevice({ person: guest });
  const hosts = (await openDevice({ person: host, path: chatPath })).page;
  const announce = async (text: string) => {
    await hosts.getByRole('checkbox', { name: 'Announcement' }).click();
    await write(hosts, text);
  };

  await announce('Doors are open');
  const banner = page.getByRole('alert').getByRole('button', { name: /Doors are open/ });
  await banner.waitFor();
  // The header's buttons stay in reach. Back has this one's place on other screens.
  const { x, y } = (await button(page, 'Refresh').boundingBox())!;
  const reached = await page.evaluate(
    ([left, top]) => document.elementFromPoint(left!, top!)?.closest('button')?.ariaLabel,
    [x + 22, y + 40],
  );
  expect(reached).toBe('Refresh');
  await banner.click();

  await expect(page).toHaveURL(chatPath);
  await expect(button(page, /Pinned · Noor Doors are open/i)).toBeVisible();
  await expect(bubble(page, 'Doors are open')).toContainText('Promoter');

  await announce('Last entry at two');
  await expect(button(page, /Pinned · Noor Last entry at two/i)).toBeVisible();
  await expect.poll(() => pushesTo(server, guest)).toHaveLength(2);
  await expect(page.getByRole('alert')).toHaveCount(0);

  await button(page, 'Back').click();
  await expect(page).toHaveURL('/chats');
  await expect(page.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
  await say(host, party, 'An ordinary message');
  await expect(page.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();
});

test('offline, history opens and a message waits; reconnecting sends it and catches up', async ({
  server,
  openDevice,
}) => {
  const { host, guest, party, chatPath } = await fridayNight(server);
  const regretted = await say(host, party, 'Free drinks all night');
  const phone = await openDevice({ person: guest, path: chatPath });
  await expect(bubble(phone.page, 'Free drinks all night')).toBeVisible();
  await expect
    .poll(() => phone.page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('floorSeq');

  await phone.goOffline();
  await write(phone.page, 'In the basement');
  await expect(bubble(phone.page, 'In the basement')).toContainText('Sending…');
  await host.call('DELETE /messages/:id', { params: { id: regretted.id } });
  await say(host, party, 'One free drink');

  const page = await phone.relaunch(chatPath);
  await expect(bubble(page, 'Free drinks all night')).toBeVisible();
  await expect(bubble(page, 'In the basement')).toContainText('Sending…');

  await phone.goOnline();
  // The app waits up to 20 s between its attempts.
  await expect(bubble(page, 'In the basement').getByRole('img', { name: 'Sent' })).toBeVisible({
    timeout: 30_000,
  });
  await expect(bubble(page, 'One free drink')).toBeVisible();
  await expect(bubble(page, 'Free drinks all night')).toHaveCount(0);
  expect(await textsOf(host, party)).toEqual(['One free drink', 'In the basement']);
});

test('a lost reply makes one row, one bubble and one notification', async ({
  server,
  openDevice,
  watchdog,
}) => {
  const { host, guest } = await fridayNight(server);
  await befriend(host, guest);
  await host.call('PUT /devices', { body: { token: 'noor', platform: 'ios' } });
  const chat = await openDirect(guest, { userId: host.id });
  const phone = await openDevice({ person: guest, path: `/chats/${chat.conversationId}` });
  await phone.dropSocket();
  watchdog.allowErrors(/ERR_FAILED.*\/messages/);
  let sends = 0;
  await phone.page.route('**/messages', async (route) => {
    if (route.request().method() !== 'POST' || ++sends > 1) return route.fallback();
    await route.fetch();
    await route.abort();
  });

  await write(phone.page, 'Only once');

  await expect.poll(() => sends).toBe(2);
  await expect(bubble(phone.page, 'Only once').getByRole('img', { name: 'Sent' })).toHaveCount(1);
  await expect(phone.page.getByText('Sending…')).toHaveCount(0);
  expect(await textsOf(host, chat)).toEqual(['Only once']);
  const chatAlerts = async () =>
    (await pushesTo(server, host)).filter((push) => push.conversationId);
  await expect.poll(chatAlerts).toHaveLength(1);
});

test('nothing moves when older messages load or new ones arrive', async ({
  server,
  openDevice,
}) => {
  const { host, guest, party, chatPath } = await fridayNight(server);
  await rsvp(guest, party, 'not_going');
  for (let line = 1; line <= 70; line++) await say(host, party, `Line ${line}`);
  await rsvp(guest, party);
  const { page, context } = await openDevice({ person: guest, path: chatPath });
  let releaseOlder = () => {};
  const released = new Promise<void>((resolve) => (releaseOlder = resolve));
  await context.route(/messages\?before/, (route) => released.then(() => route.fallback()));
  await expect(bubble(page, 'Line 70')).toBeInViewport();

  const reading = bubble(page, 'Line 24');
  await scrollUpTo(page, page.getByRole('progressbar'));
  const place = await topOf(reading);
  releaseOlder();
  await expect(bubble(page, 'Line 21')).toHaveCount(1);
  await expect.poll(() => topOf(reading)).toBe(place);

  for (const text of ['New 1', 'New 2', 'New 3']) await say(host, party, text);
  await expect(button(page, 'Jump to latest, 3 new')).toBeVisible();
  expect(await topOf(reading)).toBe(place);

  await button(page, 'Jump to latest, 3 new').click();
  await expect(bubble(page, 'New 3')).toBeInViewport();
  for (let burst = 0; burst < 3; burst++) {
    await Promise.all(Array.from({ length: 10 }, () => say(host, party, 'A\ntall\nmessage')));
  }
  await say(host, party, 'Following along');
  await expect(bubble(page, 'Following along')).toBeInViewport({ ratio: 1 });

  // What a phone's keyboard does to the window.
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(bubble(page, 'Following along')).toBeInViewport({ ratio: 1 });
});

test('a chat opens at its first unread message, and reading clears every device', async ({
  server,
  openDevice,
}) => {
  const { host, guest, party, chatPath } = await fridayNight(server);
  for (let line = 1; line <= 130; line++) await say(host, party, `Line ${line}`);
  const tablet = (await openDevice({ person: guest, path: '/chats' })).page;
  await expect(button(tablet, /Noor: Line 130 .* unread$/)).toBeVisible();

  const { page } = await openDevice({ person: guest, path: chatPath });

  await expect(page.getByText('New messages')).toBeInViewport();
  await expect(bubble(page, 'Line 1')).toBeInViewport();
  await button(page, /^Jump to latest, 100 new/).click();
  await expect(bubble(page, 'Line 130')).toBeInViewport();
  await expect(button(tablet, /Noor: Line 130$/)).toBeVisible();
});

test('a stored chat that fell far behind opens at its first unread message too', async ({
  server,
  openDevice,
}) => {
  const { host, guest, party, chatPath } = await fridayNight(server);
  await say(guest, party, 'See you there');
  const phone = await openDevice({ person: guest, path: chatPath });
  await expect(bubble(phone.page, 'See you there')).toBeVisible();
  await button(phone.page, 'Back').click();
  await say(host, party, 'Line 1');
  await expectStored(phone.page, 'Line 1');
  await phone.page.close();
  for (let line = 2; line <= 80; line++) await say(host, party, `Line ${line}`);

  const page = await phone.relaunch(chatPath);

  await expect(bubble(page, 'Line 5')).toBeInViewport();
  await expect(page.getByText('New messages')).toBeInViewport();
});

test('a tap on a quote leads to the original, however far back it was loaded', async ({
  server,
  openDevice,
}) => {
  const { host, guest, party, chatPath } = await fridayNight(server);
  await rsvp(guest, party, 'not_going');
  const lines = [];
  for (let line = 1; line <= 130; line++) lines.push(await say(host, party, `Line ${line}`));
  await say(host, party, 'As I said', { replyToId: lines[19]!.id });
  await rsvp(guest, party);
  const { page } = await openDevice({ person: guest, path: chatPath });

  await bubble(page, 'As I said').getByText('Line 20').click();

  await expect(bubble(page, 'Line 21')).toBeInViewport({ ratio: 1 });
  await expect(bubble(page, 'Line 20').first()).toBeInViewport({ ratio: 1 });
  await button(page, 'Jump to latest').click();
  await expect(bubble(page, 'As I said')).toBeInViewport();
});

test('a stranger writes from a post, and photos and replies follow once answered', async ({
  server,
  openDevice,
}) => {
  const { host, guest, venue } = await fridayNight(server);
  const { id } = await post(host, venue);
  const { page } = await openDevice({ person: guest, path: `/posts/${id}` });

  await button(page, /^Message/).click();
  await write(page, 'How long is the queue?');
  await expect(bubble(page, 'How long is the queue?')).toContainText('Post from Kellerlicht');
  await expect(button(page, 'Add a photo')).toHaveCount(0);

  await say(host, { conversationId: page.url().split('/').at(-1)! }, 'Ten minutes');
  await bubble(page, 'Ten minutes').focus();
  await page.keyboard.press('Enter');
  await button(page, 'Reply').click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeFocused();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  const buffer = await solidImage(400, 300).jpeg().toBuffer();
  await (await choosing).setFiles({ name: 'queue.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, 'Remove photo')).toBeVisible();
  await write(page, 'Here now');

  const reply = bubble(page, 'Here now');
  await expect(reply.getByRole('img', { name: 'Sent' })).toBeVisible();
  await expect(reply).toContainText('Ten minutes');
  await expect(reply.getByRole('img', { name: 'Photo' })).toHaveJSProperty('naturalHeight', 300);
});
