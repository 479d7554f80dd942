import { readdir, readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import type { Page } from '@playwright/test';
import { BERLIN } from '../support/feed';
import { axeFaults, controlFaults, endlessAnimations, keyboardFaults } from './access-faults';
import { layoutFaults } from './layout-faults';
import { SCREENS, SHEETS, titleOf, VIEWS, type Place } from './places';
import {
  control,
  expect,
  expectNo,
  expectShown,
  expectTab,
  goThrough,
  press,
  reloadCramped,
  test,
} from './test';

const SOURCE = new URL('../../frontend/src/', import.meta.url);
const read = (path: string) => readFile(new URL(path, SOURCE), 'utf8');
const idsOf = (places: Place[]) => new Set(places.map(({ id }) => id));

async function expectAccessible(page: Page, place: Place) {
  await expectShown(page, place);
  await expectNo(axeFaults, page);
  await expectNo(controlFaults, page);
  await expectNo(layoutFaults, page);
  await expectNo(keyboardFaults, page);
  expect(await endlessAnimations(page)).toBe(0);
}

async function expectToFit(page: Page, place: Place) {
  await expectShown(page, place);
  await expectNo(layoutFaults, page);
  await expectNo(controlFaults, page);
}

test('the table has every route', async () => {
  const tabs = (await read('navigation/Tabs.tsx')).matchAll(/\.Screen\s+name="(\w+)"/g);
  const stacked = (await read('navigation/paths.ts')).matchAll(/(\w+): \{ path: '/g);
  const routes = [...tabs, ...stacked].map(([, name]) => name);
  expect(new Set(routes)).toEqual(idsOf(SCREENS));
});

test('the table has every sheet', async () => {
  const sheets = new Set<string>();
  for (const path of await readdir(SOURCE, { recursive: true })) {
    if (/(?<!\.test)\.tsx$/.test(path) && /<Sheet(Frame)?\s/.test(await read(path))) {
      sheets.add(basename(path, '.tsx'));
    }
  }
  // Sheet is what the others are made of, and only iOS opens one for a date.
  expect(sheets).toEqual(idsOf(SHEETS).add('Sheet').add('DateField'));
});

for (const screen of SCREENS) {
  test(`screen: ${titleOf(screen)}`, async ({ open, night: { urlOf } }) => {
    const page = await open(screen);
    await goThrough(page, screen);
    await expect(page).toHaveURL(urlOf(screen.path));
    await expectAccessible(page, screen);

    if (screen.from !== screen.path) {
      await page.goBack();
      await expect(page).toHaveURL(urlOf(screen.from));
      await expect(control(page, screen.press[0]!)).toBeVisible();
      await page.goForward();
      await expect(page).toHaveURL(urlOf(screen.path));
    }

    await reloadCramped(page);
    await expectToFit(page, screen);
    await expect(page).toHaveURL(urlOf(screen.path));

    if (!screen.tab) return;
    await press(page, [/^(Back|Close)$/]);
    await expectTab(page, screen.tab);
  });
}

for (const view of VIEWS) {
  test(`view: ${titleOf(view)}`, async ({ open }) => {
    const page = await open(view);
    await goThrough(page, view);
    await expectAccessible(page, view);

    await reloadCramped(page);
    await goThrough(page, view);
    await expectToFit(page, view);
  });
}

for (const sheet of SHEETS) {
  test(`sheet: ${titleOf(sheet)}`, async ({ open }) => {
    const page = await open(sheet);
    await goThrough(page, sheet);
    await expectAccessible(page, sheet);
    await expect(page.getByRole('dialog').last().locator(':focus')).toHaveCount(1);

    await page.keyboard.press('Escape');
    await expect(control(page, sheet.opener ?? sheet.press.at(-1)!)).toBeFocused();

    await reloadCramped(page);
    await goThrough(page, sheet);
    await expectToFit(page, sheet);
  });
}

test('offline with nothing saved, every screen still fits', async ({ openDevice, night }) => {
  test.slow();
  const phone = await openDevice({ person: night.people.guest, at: BERLIN, path: '/settings' });
  const { page } = phone;
  await reloadCramped(page);
  await expectShown(page, { shows: 'Sign out' });
  await phone.goOffline();

  for (const { path } of SCREENS) {
    await test.step(path, async () => {
      // A change of address that loads nothing, as the browser's own Back and Forward make.
      await page.evaluate((url) => {
        history.pushState(null, '', url);
        dispatchEvent(new PopStateEvent('popstate'));
      }, night.urlOf(path));
      await expectNo(controlFaults, page);
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await expectNo(layoutFaults, page);
    });
  }
});
