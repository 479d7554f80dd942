import type { Page } from '@playwright/test';
import { detailOf, rsvp, say, textsOf } from '../backend/test/support/partying';
import { befriend } from '../backend/test/support/posting';
import type { AppServer } from './support/app-server';
import { bubble, button, fridayNight, write } from './support/night-out';
import { expect, test } from './support/test';

/** Milo asks a question and puts the phone away, and 500 messages follow. */
async function anHourAway(server: AppServer) {
  const night = await fridayNight(server);
  const { host, guest, party } = night;
  const friend = await server.signUp({ displayName: 'Ada' });
  const crowd = await Promise.all(Array.from({ length: 10 }, () => server.signUp()));
  await befriend(guest, friend);
  await Promise.all([friend, ...crowd].map((person) => rsvp(person, party)));
  let line = 0;
  async function aHundredLines() {
    for (let round = 0; round < 10; round++) {
      await Promise.all(crowd.map((person) => say(person, party, `Line ${++line}`)));
    }
  }

  const question = await say(guest, party, 'When is the headliner on?');
  for (const matters of [
    () => say(host, party, 'Set times: 23, 1 and 3', { isAnnouncement: true }),
    () => say(host, party, 'At three', { replyToId: question.id }),
    () => say(friend, party, `@${question.sender!.username} we are upstairs`),
    () => say(host, party, 'Cloakroom is full', { isAnnouncement: true }),
  ]) {
    await aHundredLines();
    await matters();
  }
  await aHundredLines();
  return night;
}

const view = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

test('after 500 messages, what matters is two taps away, and looking or replying loses nothing', async ({
  server,
  openDevice,
}) => {
  const { host, guest, party } = await anHourAway(server);
  const { page } = await openDevice({ person: guest, path: '/chats' });

  await test.step('each missed alert shows, and leaves the chat in reach', async () => {
    const alertOf = (text: string) => page.getByRole('alert').filter({ hasText: text });
    for (const text of ['Set times', 'At three', 'we are upstairs']) {
      await alertOf(text).getByRole('button', { name: 'Dismiss notification' }).click();
    }
    const alert = (await alertOf('Cloakroom').boundingBox())!;
    const row = (await button(page, /^Basement Heat.*2 messages for you/).boundingBox())!;
    expect(alert.y).toBeGreaterThan(row.y + row.height);
  });

  await test.step('every announcement', async () => {
    await button(page, /^Basement Heat.*2 messages for you/).click();
    await button(page, /^Pinned/i).click();
    await expect(bubble(page, 'Set times: 23, 1 and 3')).toBeInViewport();
    await expect(bubble(page, 'Cloakroom is full')).toBeInViewport();
    await button(page, 'Back').click();
  });

  await test.step('the answer to my question', async () => {
    await button(page, /^Basement Heat.*2 messages for you/).click();
    await button(page, 'Jump to the first of 2 messages for you').click();
    await expect(bubble(page, 'At three')).toBeInViewport({ ratio: 1 });
  });

  await test.step('a reply keeps my place', async () => {
    await bubble(page, 'At three').getByText('At three').click();
    await button(page, 'Reply').click();
    await write(page, 'Thanks');
    await expect.poll(async () => (await textsOf(host, party)).at(-1)).toBe('Thanks');
    await expect(bubble(page, 'At three')).toBeInViewport({ ratio: 1 });
  });

  await test.step('a search hit opens in place, and I can return', async () => {
    await button(page, 'Search this chat').click();
    await page.getByRole('textbox', { name: 'Search messages' }).fill('CLOAK');
    await button(page, /Cloakroom is full/).click();
    await expect(bubble(page, 'Cloakroom is full')).toBeInViewport({ ratio: 1 });
    await expect(page.getByText(/^Line 4[01]\d$/).first()).toBeVisible();
    await button(page, 'Back to results').click();
    await expect(page.getByText('No more results')).toBeVisible();
    await button(page, 'Close search').click();
    await expect(bubble(page, 'At three')).toBeInViewport();
  });

  await test.step('so does a view', async () => {
    await view(page, 'Hosts').click();
    await expect(page.getByTestId('timeline').getByText('Promoter')).toHaveCount(3);
    await view(page, 'All').click();
    await expect(page.getByText(/^Line 2[01]\d$/).first()).toBeVisible();
    await expect(bubble(page, 'At three')).toBeInViewport();
  });

  await button(page, 'Back').click();
  await expect(button(page, /^Basement Heat.*A message for you.*100 unread/)).toBeVisible();
  await expect.poll(async () => (await detailOf(guest, party)).forMeSeqs).toHaveLength(1);
});
