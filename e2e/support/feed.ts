import type { Page } from '@playwright/test';
import { expect } from './test';

export const BERLIN = { lat: 52.52, lng: 13.405 };

export const cardOf = (page: Page, { id }: { id: string }) =>
  page.getByTestId(`post-${id}`).filter({ visible: true });

export const likeButton = (page: Page) =>
  page.getByRole('button', { name: /^(Like|Unlike), / }).filter({ visible: true });

export async function expectLive(page: Page) {
  await expect(page.getByText('Live', { exact: true })).toBeVisible({ timeout: 40_000 });
}

/** The cache is written a moment after it changes, so a test waits for that before a relaunch. */
export async function expectStored(page: Page, text: string) {
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text);
}

/** From the Feed to the tag sheet, with both required tags chosen. */
export async function shootAndTag(page: Page, venueName: string) {
  await page.getByRole('tab', { name: 'Camera' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('radio', { name: 'Packed' }).click();
  await page.getByRole('radio', { name: 'Wild' }).click();
  await expect(page.getByRole('button', { name: `Venue: ${venueName}` })).toBeVisible();
}
