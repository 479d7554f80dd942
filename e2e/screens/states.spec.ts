import type { Page, Route } from '@playwright/test';
import { BERLIN } from '../support/feed';
import { fridayNight } from '../support/night-out';
import { test as onEmptyServer } from '../support/test';
import { axeFaults, controlFaults } from './access-faults';
import { layoutFaults } from './layout-faults';
import { fillIn, USER_TEXT } from './long-night';
import { EMPTY, FETCHING, titleOf, type Way } from './places';
import { expect, expectNo, expectShown, goThrough, reloadCramped, test } from './test';

/** Every read but the account's own, without which no screen opens. */
const READS = /\/api\/(?!me$|auth\/)/;

/** Refused for now. A 5xx shows the same, but only after seconds of retries. */
const BUSY = { status: 429, json: { code: 'too_many', message: 'Too many requests. Try again.' } };

const OPEN_SEA = { lat: 30, lng: -40 };

const STALLS = [
  {
    state: 'loading',
    answer: () => undefined,
    sign: (page: Page) => page.getByRole('progressbar'),
  },
  {
    state: 'failed',
    answer: (route: Route) => route.fulfill(BUSY),
    sign: (page: Page) => page.getByRole('button', { name: 'Try again' }),
  },
  {
    state: 'offline',
    answer: (route: Route) => route.abort('internetdisconnected'),
    sign: (page: Page) => page.getByText('You are offline', { exact: true }),
  },
];

async function expectNoFaults(page: Page) {
  await expectNo(axeFaults, page);
  await expectNo(controlFaults, page);
  await expectNo(layoutFaults, page);
}

async function visit(page: Page, place: Way, url: string) {
  await page.goto(url);
  await goThrough(page, place);
}

for (const { state, answer, sign } of STALLS) {
  test(`every screen that fetches, ${state}`, async ({ openDevice, night, watchdog }) => {
    test.slow();
    watchdog.allowErrors(/status of 429|ERR_INTERNET_DISCONNECTED/);
    const phone = await openDevice({
      person: night.people.moderator,
      at: BERLIN,
      // A path that starts no app, so that nothing is saved before the reads are stopped.
      path: '/api/health',
      reducedMotion: 'reduce',
      viewport: { width: 320, height: 568 },
    });
    const { page } = phone;
    await page.route(READS, answer);
    if (state === 'offline') await phone.dropSocket();

    for (const place of FETCHING) {
      await test.step(titleOf(place), async () => {
        await visit(page, place, night.urlOf(place.from));
        await expect(sign(page).filter({ visible: true })).not.toHaveCount(0);
        await expectNoFaults(page);
      });
    }
  });
}

onEmptyServer('every screen that can be empty, with large text', async ({ server, openDevice }) => {
  onEmptyServer.slow();
  const { host, venue, listParty } = await fridayNight(server);
  const party = await listParty(USER_TEXT, '12T23:00', '13T04:00');
  const urlOf = fillIn({
    venue: venue.id,
    party: party.id,
    chat: party.conversationId,
    friend: host.id,
  });
  const people = { host, moderator: await server.moderator() };

  for (const [as, person] of Object.entries(people)) {
    const { page } = await openDevice({ person, at: OPEN_SEA, reducedMotion: 'reduce' });
    await reloadCramped(page);
    for (const place of EMPTY.filter((each) => (each.as ?? 'moderator') === as)) {
      await onEmptyServer.step(titleOf(place), async () => {
        await visit(page, place, urlOf(place.from));
        await expectShown(page, place);
        await expectNoFaults(page);
      });
    }
  }
});
