import type { Locator } from '@playwright/test';
import sharp from 'sharp';
import { endlessAnimations } from './access-faults';
import { control, expect, expectShown, press, test } from './test';

async function hasWhiteRing(element: Locator) {
  const { data, info } = await sharp(await element.screenshot())
    .raw()
    .toBuffer({ resolveWithObject: true });
  const leftEdge = (Math.floor(info.height / 2) * info.width + 1) * info.channels;
  return [...data.subarray(leftEdge, leftEdge + 3)].every((level) => level > 200);
}

test('Tab goes through the Feed from top to bottom, and shows where it is', async ({ open }) => {
  const page = await open({ from: '/' });
  await expectShown(page, { shows: /^Caption/ });
  await expectShown(page, { shows: /Packed · \d+ m/ });

  // prettier-ignore
  const order = [
    'Find a venue', 'Refresh', /Change city/, /^Open My Radar/, /Activity/,
    'Posts', 'Places', 'Local', 'Global', 'My Radar',
    'Filters', 'Not packed', '1.5 km', 'Techno', 'House', 'Hip-hop', 'Chill', 'Wild',
  ];
  for (const name of [...order, /Packed · \d+ m/, /^Open post/]) {
    await page.keyboard.press('Tab');
    const focused = page.locator(':focus');
    await expect(focused).toHaveAccessibleName(name);
    await focused.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    expect(await hasWhiteRing(focused), String(name)).toBe(true);
  }
  expect(await hasWhiteRing(control(page, 'Refresh'))).toBe(false);
});

test('Back returns the focus to the control that opened the screen', async ({ open }) => {
  const page = await open({ from: '/' });
  await page.keyboard.press('Tab');
  await press(page, [/^Open My Radar/]);
  await expectShown(page, { shows: /^Strangerw/ });
  await press(page, ['Back']);
  await expect(control(page, /^Open My Radar/)).toBeFocused();
});

test('keys do what a double tap, a drag and a swipe do', async ({ open }) => {
  const page = await open({ as: 'host', from: '/posts/:post' });
  await press(page, [/^Like/, /^Unlike/]);
  await expect(control(page, 'Like, 0 likes')).toBeVisible();

  await page.goto('/camera');
  await press(page, ['Take photo']);
  const ratio = page.getByRole('slider');
  await ratio.press('End');
  await ratio.press('ArrowLeft');
  await expect(ratio).toHaveAttribute('aria-valuenow', '90');

  await page.goto('/radar');
  await press(page, ['Edit', /^Remove Venuew/]);
  await expect(control(page, 'Undo')).toBeVisible();
});

test('what pulses stops when motion is reduced, and a sheet opens in place', async ({ open }) => {
  const page = await open({ from: '/' }, { reducedMotion: 'no-preference' });
  await expectShown(page, { shows: /^Caption/ });
  await expect.poll(() => endlessAnimations(page)).toBeGreaterThan(0);

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(() => endlessAnimations(page)).toBe(0);

  const firstTop = await page.evaluateHandle(() => ({
    seen: new Promise((resolve) => {
      new MutationObserver(() => {
        const title = document.querySelector('[aria-modal] h2');
        if (title) resolve(title.getBoundingClientRect().top);
      }).observe(document.body, { childList: true, subtree: true });
    }),
  }));
  await press(page, [/Change city/]);
  const title = page.getByRole('heading', { name: 'Choose a city' });
  await title.hover();
  expect(await firstTop.evaluate(({ seen }) => seen)).toBe((await title.boundingBox())!.y);
});
