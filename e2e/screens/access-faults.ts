import type { Page } from '@playwright/test';
import axe from 'axe-core';

const TOUCH_TARGET = 44;

export async function axeFaults(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await (window as any as { axe: typeof axe }).axe.run({
      resultTypes: ['violations'],
      // The payment page in its frame is the provider's.
      iframes: false,
      // This one is off by default. Voice control depends on it.
      rules: { 'label-content-name-mismatch': { enabled: true } },
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
  });
}

/** Marks whatever a user can work on the top layer, and returns what is wrong with each. */
export function controlFaults(page: Page) {
  return page.evaluate((minimum) => {
    const ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
    const layer = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const hasPointer = (element: Element) => getComputedStyle(element).cursor === 'pointer';
    const faults: string[] = [];

    for (const element of layer.querySelectorAll<HTMLElement>('*')) {
      const role = element.getAttribute('role') ?? '';
      const isField = element.matches('input, textarea, select');
      const isPressable = hasPointer(element) && !hasPointer(element.parentElement!);
      if (!isField && !isPressable && !ROLES.includes(role)) continue;
      if (!element.checkVisibility({ visibilityProperty: true })) continue;

      element.toggleAttribute('data-control', true);
      const label = element.getAttribute('aria-label') ?? element.innerText.trim();
      const { offsetWidth: width, offsetHeight: height } = element;
      const name = label.slice(0, 40) || element.outerHTML.slice(0, 200);
      if (!isField && !ROLES.includes(role)) faults.push(`No role: ${name}`);
      if (!/[\p{L}\p{N}]/u.test(label)) faults.push(`No label: ${name}`);
      if (width < minimum || height < minimum) faults.push(`Only ${width}×${height}: ${name}`);
    }
    return faults;
  }, TOUCH_TARGET);
}

/** Goes once round with the Tab key, over the controls that `controlFaults` marked. */
export async function keyboardFaults(page: Page) {
  const stops = await page.evaluateHandle(() => {
    const reached = new Set<Element>();
    document.addEventListener('keyup', () => reached.add(document.activeElement!), true);
    return reached;
  });
  const controls = page.locator('[data-control]:not(:disabled, [aria-disabled=true])');
  const missed = () =>
    controls.evaluateAll(
      (all, reached) =>
        all
          .filter(
            (each) => each.checkVisibility({ visibilityProperty: true }) && !reached.has(each),
          )
          .map((each) => `Tab misses: ${each.ariaLabel ?? each.textContent}`),
      stops,
    );

  // A date field takes several stops, and so does the way round through the browser's own bar.
  const count = await controls.count();
  for (let round = 0; round < 5 && (await missed()).length > 0; round++) {
    for (let stop = 0; stop <= count; stop++) await page.keyboard.press('Tab');
  }
  return missed();
}

export function endlessAnimations(page: Page) {
  return page.evaluate(
    () =>
      document.getAnimations().filter((each) => each.effect?.getTiming().iterations === Infinity)
        .length,
  );
}
