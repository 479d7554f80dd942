import { randomUUID } from 'node:crypto';
import { SCREENS } from './places';
import { expect, expectShown, expectTab, press, test } from './test';

const WITH_ID = SCREENS.filter(({ path }) => path.includes(':'));
const GONE = /^(Not available|This post is gone|You are not in this chat)$/;

for (const [kind, id] of [
  ['an id that nothing has', randomUUID()],
  ['something that is no id', 'oops'],
] as const) {
  test(`a link with ${kind} says so, and Back leads to its tab`, async ({ open, watchdog }) => {
    test.slow();
    watchdog.allowErrors(/status of 4\d\d/);
    const page = await open({ from: '/' });
    for (const { path, tab } of WITH_ID) {
      await test.step(path, async () => {
        await page.goto(path.replace(/:\w+/g, id));
        await expectShown(page, { shows: GONE });
        await press(page, ['Back']);
        await expectTab(page, tab!);
      });
    }
  });
}

test('an unknown address opens the Feed', async ({ open }) => {
  const page = await open({ from: '/no/such/screen' });
  await expect(page.getByRole('tab', { name: 'Feed', selected: true })).toBeVisible();
  await expectTab(page, '/');
});
