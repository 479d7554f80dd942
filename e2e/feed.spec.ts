import type { Page } from '@playwright/test';
import { addVenue, befriend, north, post } from '../backend/test/support/posting';
import { BERLIN, cardOf, expectLive, likeButton, shootAndTag } from './support/feed';
import { expect, test } from './support/test';

test('a tagged photo reaches a second device, is liked on both, and is deleted everywhere', async ({
  server,
  openDevice,
  watchdog,
}) => {
  const [ada, ben] = await Promise.all(
    ['Ada', 'Ben'].map((displayName) => server.signUp({ displayName })),
  );
  const venue = await addVenue(ada!, north(BERLIN, 100), 'Neon Cellar');
  const { page: poster } = await openDevice({ person: ada, at: BERLIN });
  const { page: reader } = await openDevice({ person: ben, at: north(BERLIN, 2100) });

  await test.step('an empty Local feed offers the camera', async () => {
    await expect(reader.getByText("No one's posting nearby yet — be the first")).toBeVisible();
    await expect(reader.getByRole('button', { name: 'Take a photo' })).toBeVisible();
    await expectLive(reader);
  });

  await test.step('the post arrives with its tags', async () => {
    await shootAndTag(poster, venue.name);
    const ratio = poster.getByRole('slider', { name: 'Gender ratio' });
    await ratio.press('Home');
    for (let step = 0; step < 6; step++) await ratio.press('ArrowRight');
    await poster.getByRole('button', { name: 'Post', exact: true }).click();

    const card = reader.getByRole('article');
    for (const text of ['Neon Cellar', 'Packed', 'Wild', '60% women', '2.0 km', 'Ada']) {
      await expect(card).toContainText(text);
    }
    await expect(card.getByRole('img', { name: 'Posted from the venue' })).toBeVisible();
    await expect(poster.getByRole('article')).toHaveCount(1);
  });

  await test.step('a like, and taking it back, show on both', async () => {
    await reader.getByRole('button', { name: /^Open post/ }).dblclick();
    await expect(likeButton(reader)).toHaveAccessibleName('Unlike, 1 like');
    await expect(likeButton(poster)).toHaveAccessibleName('Like, 1 like');
    await likeButton(reader).click();
    await expect(likeButton(reader)).toHaveAccessibleName('Like, 0 likes');
    await expect(likeButton(poster)).toHaveAccessibleName('Like, 0 likes');
  });

  await test.step('deleting it empties the feeds and the venue summary', async () => {
    watchdog.allowErrors(/404.*\/(media|posts)\//);
    await reader
      .getByRole('article')
      .getByRole('link', { name: /Neon Cellar/ })
      .click();
    const packed = reader.getByText('Packed', { exact: true }).filter({ visible: true });
    await expect(reader.getByRole('button', { name: 'Add to My Radar' })).toBeVisible();
    await expect(packed.nth(1)).toBeVisible();

    await poster.getByRole('button', { name: /^Open post/ }).click();
    await poster.getByRole('button', { name: 'Delete', exact: true }).click();
    await poster.getByRole('button', { name: 'Delete post' }).click();
    await expect(poster.getByText(/be the first/)).toBeVisible();
    await expect(packed).toHaveCount(0);
    await reader.getByRole('button', { name: 'Back' }).click();
    await expect(reader.getByText(/be the first/)).toBeVisible();
    await expect(reader.getByRole('region', { name: 'Hot right now' })).toBeHidden();
  });
});

test("the Radar filter shows only a followed venue's and friends' posts", async ({
  server,
  openDevice,
}) => {
  const [me, friend, stranger] = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
  ];
  await befriend(me, friend);
  const followed = await addVenue(me, BERLIN, 'Followed');
  const other = await addVenue(me, north(BERLIN, 900), 'Other');
  const faraway = await addVenue(me, north(BERLIN, 90_000), 'Faraway');
  await post(friend, faraway, { caption: 'Friend far away' });
  await post(stranger, other, { caption: 'Stranger elsewhere' });
  await post(friend, other, { caption: 'Friend elsewhere' });
  const atFollowed = await post(stranger, followed, { caption: 'Stranger at followed' });

  // Tall enough for the list to draw every card at once.
  const phone = await openDevice({
    person: me,
    at: BERLIN,
    viewport: { width: 390, height: 3200 },
  });
  const { page } = phone;
  await cardOf(page, atFollowed)
    .getByRole('link', { name: /Followed/ })
    .click();
  await page.getByRole('button', { name: 'Add to My Radar' }).click();
  await expect(page.getByRole('button', { name: 'On My Radar' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('checkbox', { name: 'My Radar' }).click();
  await expect.poll(() => captions(page)).toEqual(['Stranger at followed', 'Friend elsewhere']);

  await post(stranger, other, { caption: 'Stranger live elsewhere' });
  await post(stranger, followed, { caption: 'Stranger live' });
  const local = ['Stranger live', 'Stranger at followed', 'Friend elsewhere'];
  await expect.poll(() => captions(page)).toEqual(local);
  await page.getByRole('button', { name: 'Show Global' }).click();
  await expect.poll(() => captions(page)).toEqual([...local, 'Friend far away']);

  await phone.relaunch();
  await expect.poll(() => captions(phone.page)).toEqual([...local, 'Friend far away']);
});

/** From top to bottom. A recycling list keeps its cards in no particular order. */
function captions(page: Page) {
  return page
    .getByText(/^(Friend|Stranger) /)
    .evaluateAll((texts) =>
      texts
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((text) => text.textContent),
    );
}

test('with location denied, Local shows the city that the reader picks', async ({
  server,
  openDevice,
}) => {
  const person = await server.signUp();
  const inLagos = await post(person, await addVenue(person, { lat: 6.45, lng: 3.4 }));
  const { page } = await openDevice({ person });

  await page.getByRole('button', { name: 'Choose a city' }).click();
  await page.getByRole('textbox', { name: 'Search cities' }).fill('lágos');
  // Lagos is among the busy cities before any search. Only the results have its island too.
  await expect(page.getByRole('button', { name: 'Lagos Island Nigeria' })).toBeVisible();
  await page.getByRole('button', { name: 'Lagos Nigeria' }).click();
  await expect(page.getByRole('button', { name: 'Lagos. Change city' })).toBeVisible();
  await expect(cardOf(page, inLagos)).toBeVisible();
});

test('nothing moves when posts arrive above a reader, live or after a gap', async ({
  server,
  openDevice,
}) => {
  const people = await Promise.all(Array.from({ length: 5 }, () => server.signUp()));
  const venue = await addVenue(people[0]!, BERLIN, 'Neon Cellar');
  let count = 0;
  const wordy = { caption: 'word '.repeat(40), music: 'music '.repeat(6), fromLibrary: true };
  const postOne = () => post(people[count++ % people.length]!, venue, count % 3 ? {} : wordy);
  const posts = [];
  while (posts.length < 24) posts.unshift(await postOne());

  // On a screen this short, a wordy card is taller than the others.
  const viewport = { width: 360, height: 560 };
  const phone = await openDevice({ person: people[0], at: BERLIN, viewport });
  const { page } = phone;
  await expectLive(page);
  const scrollUntil = (target: { id: string }) =>
    expect(async () => {
      await page.getByTestId('feed').evaluate((list) => list.scrollBy(0, 600));
      await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(drawn)));
      expect(await cardOf(page, target).count()).toBe(1);
    }).toPass({ intervals: [0], timeout: 60_000 });
  await scrollUntil(posts[14]!);
  const fifteenth = cardOf(page, posts[14]!);
  await fifteenth.scrollIntoViewIfNeeded();
  await fifteenth.hover();
  const place = await fifteenth.boundingBox();

  for (let arrived = 0; arrived < 3; arrived++) await postOne();
  await expect(page.getByRole('button', { name: '3 new' })).toBeVisible();
  expect(await fifteenth.boundingBox()).toEqual(place);

  await phone.dropSocket();
  let newest = posts[0]!;
  for (let missed = 0; missed < 22; missed++) newest = await postOne();
  phone.restoreSocket();
  await expect(page.getByRole('button', { name: '25 new' })).toBeVisible();
  expect(await fifteenth.boundingBox()).toEqual(place);

  await fifteenth.getByRole('link', { name: /Neon Cellar/ }).dispatchEvent('click');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect.poll(() => fifteenth.boundingBox()).toEqual(place);

  await scrollUntil(posts[23]!);
  expect(await page.getByRole('article').count()).toBeLessThan(10);
  await page.getByRole('button', { name: '25 new' }).click();
  await expect(cardOf(page, newest)).toBeInViewport({ ratio: 0.5 });
  expect(await page.getByTestId('feed').evaluate((list) => list.scrollTop)).toBe(0);
  await expect(page.getByRole('button', { name: '25 new' })).toBeHidden();
});
