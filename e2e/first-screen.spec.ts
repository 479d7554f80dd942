import type { Locator, Page } from '@playwright/test';
import { throwParty } from '../backend/test/support/partying';
import { addVenue, befriend, newTown, north, post } from '../backend/test/support/posting';
import { cardOf } from './support/feed';
import { expect, test } from './support/test';

const PHONES = [
  { viewport: { width: 390, height: 844 }, safeArea: { top: 47, bottom: 34 } },
  { viewport: { width: 360, height: 640 } },
];

async function expectAboveTabBar(page: Page, content: Locator) {
  await expect(async () => {
    const [box, tabs] = [
      await content.boundingBox(),
      await page.getByRole('tablist').boundingBox(),
    ];
    expect(box!.y + box!.height).toBeLessThanOrEqual(tabs!.y);
  }).toPass({ timeout: 15_000 });
}

test('the first screen holds a whole card, five places, or a post with its author and heart', async ({
  server,
  openDevice,
}) => {
  const [person, friend] = [await server.signUp(), await server.signUp()];
  await befriend(person, friend);
  const town = newTown();
  const tags = { music: 'Techno', queue: 'short', genderRatioWomenPct: 60 } as const;
  const posts = [];
  for (let count = 1; count <= 5; count++) {
    const venue = await addVenue(person, north(town, 200 * count), `Cellar ${count}`);
    await throwParty({ now: () => new Date() }, friend, { venueId: venue.id });
    posts.push(
      await post(friend, venue, { ...tags, caption: 'Cannot hear myself think. '.repeat(7) }),
    );
  }

  for (const phone of PHONES) {
    const { page } = await openDevice({ person, at: town, ...phone });
    await expect(page.getByRole('region', { name: 'Hot right now' })).toContainText('Techno');
    await expectAboveTabBar(page, cardOf(page, posts.at(-1)!));

    await page.getByRole('radio', { name: 'Places' }).click();
    for (const { venue } of posts)
      await expectAboveTabBar(page, page.getByTestId(`place-${venue.id}`));

    await page.goto(`/posts/${posts[0]!.id}`);
    await expect(page.getByRole('link', { name: /profile$/ })).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: /^Like, / })).toBeInViewport({ ratio: 1 });
  }
});
