import { detailOf, rsvp, say, textsOf } from '../backend/test/support/partying';
import { befriend } from '../backend/test/support/posting';
import { BERLIN, expectStored, shootAndTag } from './support/feed';
import { bubble, button, fridayNight, write } from './support/night-out';
import { expect, test } from './support/test';

test('Going and Radar edits made offline show at once, outlive a relaunch and are sent', async ({
  server,
  openDevice,
}) => {
  const { guest: milo, host: noor, party } = await fridayNight(server);
  const yara = await server.signUp({ displayName: 'Yara' });
  await befriend(yara, noor);
  await milo.call('PUT /friends/:userId', { params: { userId: yara.id } });
  const phone = await openDevice({ person: yara, at: BERLIN, path: `/parties/${party.id}` });
  // Lists hold the title and the people too, so each wait is for what one screen alone stores.
  await expectStored(phone.page, 'ticketTypes');
  let page = await phone.relaunch('/radar');
  await expect(button(page, /^Add Kellerlicht/)).toBeVisible();
  await expectStored(page, 'outAt');
  await phone.goOffline();

  await button(page, /^Add Kellerlicht/).click();
  await page.getByRole('switch', { name: 'Tell me when Kellerlicht is packed' }).click();
  await button(page, /^Accept Milo/).click();
  await button(page, 'Edit').click();
  await button(page, /^Remove Noor/).click();
  await button(page, 'Unfriend').click();
  await expect(
    page.getByText('Waiting to send: 3 changes').filter({ visible: true }),
  ).toBeVisible();

  page = await phone.relaunch(`/parties/${party.id}`);
  await button(page, 'Going').click();
  await expect(page.getByText(/^2 going/).filter({ visible: true })).toBeVisible();
  await expect(page.getByText('is sent once you are back online')).toBeVisible();
  await expect(button(page, 'Open chat')).toBeDisabled();

  page = await phone.relaunch('/radar');
  await expect(page.getByRole('switch', { name: 'Kellerlicht' })).toBeChecked();
  await expect(button(page, /^Noor/)).toHaveCount(0);
  await phone.goOnline();

  await expect(button(page, /^Basement Heat.*Kellerlicht/)).toBeVisible({
    timeout: 30_000,
  });
  await expect
    .poll(() => yara.call('GET /radar'))
    .toMatchObject({
      friends: [{ person: { id: milo.id } }],
      venues: [{ alertWhenPacked: true }],
    });
  await expect
    .poll(
      async () => (await noor.call('GET /parties/:id', { params: { id: party.id } })).goingCount,
    )
    .toBe(2);

  await rsvp(milo, party, 'not_going');
  await expect(button(page, /^Basement Heat/)).toHaveCount(0);
});

test('a mute waits for the network, and a goodbye is sent before Not going', async ({
  server,
  openDevice,
  watchdog,
}) => {
  const { host, guest, party } = await fridayNight(server);
  await say(host, party, 'Welcome');
  const phone = await openDevice({ person: guest, path: `/parties/${party.id}` });
  const { page } = phone;
  await button(page, 'Open chat').click();
  await expect(bubble(page, 'Welcome')).toBeVisible();
  await phone.goOffline();

  await button(page, 'Mute').click();
  await expect(button(page, 'Unmute')).toBeVisible();
  await phone.goOnline();
  await expect
    .poll(() => detailOf(guest, party), { timeout: 30_000 })
    .toMatchObject({ muted: true });

  await phone.goOffline();
  await write(page, 'Sorry, I cannot make it');
  await button(page, 'Back').click();
  await button(page, 'Not going').click();
  await expect(button(page, 'Open chat')).toBeDisabled();
  watchdog.allowErrors(/404.*\/conversations\//);
  await phone.goOnline();

  await expect
    .poll(async () => (await detailOf(host, party)).memberCount, { timeout: 30_000 })
    .toBe(1);
  expect(await textsOf(host, party)).toEqual(['Welcome', 'Sorry, I cannot make it']);
});

test('a slow post shows as sending on its venue and the profile too', async ({
  server,
  openDevice,
}) => {
  const { guest, venue } = await fridayNight(server);
  const { page, context } = await openDevice({ person: guest, at: BERLIN });
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await context.route('**/api/posts', (route) => released.then(() => route.fallback()));
  const sending = page.getByText('Sending…').filter({ visible: true });
  await shootAndTag(page, venue.name);
  await button(page, 'Post').click();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('heading', { name: 'Milo' })).toBeVisible();
  await expect(sending).toHaveCount(1);
  await button(page, 'My Radar').click();
  await button(page, /^Kellerlicht/).click();
  await expect(button(page, 'Post here')).toBeVisible();
  await expect(sending).toHaveCount(1);

  release();
  await expect(button(page, /by Milo$/)).toBeVisible();
  await expect(sending).toHaveCount(0);
});
