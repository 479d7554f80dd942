import type { Page } from '@playwright/test';
import { AppServer } from '../support/app-server';
import type { DeviceOptions } from '../support/device';
import { BERLIN } from '../support/feed';
import { test as base, expect } from '../support/test';
import { longNight, NOW, type LongNight } from './long-night';
import { SCREENS, type Name, type Place, type Way } from './places';

interface Fixtures {
  open: (place: Pick<Place, 'as' | 'from' | 'refusal'>, options?: DeviceOptions) => Promise<Page>;
}

/** These tests only look, so one server with one night serves them all. */
export const test = base.extend<Fixtures, { night: LongNight & { server: AppServer } }>({
  night: [
    async ({}, use) => {
      const server = await AppServer.create();
      await use({ server, ...(await longNight(server)) });
      await server.remove();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  server: async ({ night: { server } }, use) => {
    await server.setClock(NOW);
    await use(server);
  },

  open: async ({ night, openDevice, watchdog }, use) => {
    await use(async ({ as = 'guest', from, refusal }, options) => {
      if (refusal) watchdog.allowErrors(refusal);
      const { page } = await openDevice({
        person: as === 'nobody' ? undefined : night.people[as],
        at: BERLIN,
        path: night.urlOf(from),
        reducedMotion: 'reduce',
        ...options,
      });
      return page;
    });
  },
});

export function control(page: Page, name: Name) {
  const [first, ...others] = (['button', 'link', 'tab', 'radio', 'checkbox'] as const).map((role) =>
    page.getByRole(role, { name, exact: true }),
  );
  return others.reduce((any, other) => any.or(other), first!).first();
}

/** Presses each control by keyboard, as someone with no pointer would. */
export async function press(page: Page, names: Name[]) {
  for (const name of names) {
    await expect(control(page, name)).toBeEnabled();
    await control(page, name).press('Enter');
  }
}

export async function goThrough(page: Page, { type, press: names }: Way) {
  if (type) await page.getByRole('textbox', { name: type[0], exact: true }).fill(type[1]);
  await press(page, names);
}

export async function expectShown(page: Page, { shows }: Pick<Place, 'shows'>) {
  await expect(page.getByText(shows, { exact: true }).filter({ visible: true })).not.toHaveCount(0);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
}

export async function expectTab(page: Page, path: string) {
  await expect(page).toHaveURL(path);
  await expect(page.getByRole('tab', { selected: true })).toBeVisible();
  await expectShown(
    page,
    SCREENS.find((screen) => screen.path === path)!,
  );
}

/** Lists draw their rows over several frames, so a check may take more than one look. */
export const expectNo = (faults: (page: Page) => Promise<string[]>, page: Page) =>
  expect.poll(() => faults(page), faults.name).toEqual([]);

/** The narrowest phone, with the browser's text size at 200%. */
export async function reloadCramped(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.setViewportSize({ width: 320, height: 568 });
  await page.reload();
}

export { expect };
