import type { Page } from '@playwright/test';
import { addVenue, post } from '../backend/test/support/posting';
import type { Device } from './support/device';
import { BERLIN, cardOf, expectLive } from './support/feed';
import { expect, test } from './support/test';

const heartOf = (page: Page, shown: { id: string }) =>
  cardOf(page, shown).getByRole('button', { name: /^(Like|Unlike), / });

const scrollTo = (page: Page, top: number) =>
  page.getByTestId('feed').evaluate((list, y) => void (list.scrollTop = y), top);

/** The payloads of one event among Socket.IO's frames. */
function eventsIn(frames: string[], name: string) {
  return frames
    .filter((frame) => frame.includes(`["${name}",`))
    .map((frame) => JSON.parse(frame.slice(frame.indexOf('[')))[1]);
}

function setVisibility(page: Page, value: DocumentVisibilityState) {
  return page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);
}

test('a count is sent only while its card is in sight, and is right whenever it is', async ({
  server,
  openDevice,
}) => {
  const [ada, ben] = [await server.signUp(), await server.signUp()];
  const venue = await addVenue(ada, BERLIN);
  let newest = await post(ada, venue);
  for (let count = 1; count < 16; count++) newest = await post(count % 2 ? ben : ada, venue);

  const fanPhone = await openDevice({ person: ada, at: BERLIN });
  const { page: fan } = fanPhone;
  const phone = await openDevice({ person: ben, at: BERLIN });
  const { page: reader } = phone;
  await expectLive(reader);
  let likeCount = 0;
  const expectCurrent = () =>
    expect(heartOf(reader, newest)).toHaveAccessibleName(new RegExp(`^Like, ${likeCount} like`));

  /** The fan's own device has its card in sight, so it tells when the count has gone out. */
  async function toggleLike() {
    likeCount = 1 - likeCount;
    await heartOf(fan, newest).click();
    await expect.poll(() => countsTo(fanPhone).at(-1)).toBe(likeCount);
  }
  const countsTo = (device: Device) =>
    eventsIn(device.received, 'like.changed')
      .filter(({ postId }) => postId === newest.id)
      .map((heard) => heard.likeCount);
  const isNamed = () =>
    eventsIn(phone.sent, 'screens.watch').at(-1).countedPostIds.includes(newest.id);

  async function missLike(leave: () => Promise<unknown>, comeBack: () => Promise<unknown>) {
    await leave();
    await expect.poll(isNamed).toBe(false);
    await phone.confirmWatch();
    const before = countsTo(phone);
    await toggleLike();
    expect(countsTo(phone)).toEqual(before);
    await comeBack();
    await expectCurrent();
    await expect.poll(() => countsTo(phone)).toEqual([...before, likeCount]);
  }

  await test.step('in sight, it is live', async () => {
    await expect.poll(isNamed).toBe(true);
    await toggleLike();
    await expectCurrent();
  });

  await test.step('scrolled away and back', () =>
    missLike(
      () => scrollTo(reader, 6000),
      () => scrollTo(reader, 0),
    ));

  await test.step('on another tab and back', () =>
    missLike(
      () => reader.getByRole('tab', { name: 'Parties' }).click(),
      () => reader.getByRole('tab', { name: 'Feed' }).click(),
    ));

  await test.step('in the background and back', () =>
    missLike(
      () => setVisibility(reader, 'hidden'),
      () => setVisibility(reader, 'visible'),
    ));

  await test.step('after a new socket, it is right and live', async () => {
    await phone.dropSocket();
    await toggleLike();
    phone.restoreSocket();
    await expectLive(reader);
    await expectCurrent();
    await toggleLike();
    await expectCurrent();
  });
});
