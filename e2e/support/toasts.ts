import { expect, type Page } from '@playwright/test';

declare global {
  interface Window {
    shownStatuses: Set<string>;
  }
}

/** Runs in the page. A toast goes by itself, and on a slow machine before a test has looked. */
export function recordToasts() {
  window.shownStatuses = new Set();
  new MutationObserver(() => {
    for (const status of document.querySelectorAll('[role=status]')) {
      if (status.checkVisibility({ visibilityProperty: true })) {
        window.shownStatuses.add(status.textContent);
      }
    }
  }).observe(document, { childList: true, characterData: true, subtree: true });
}

/** Waits until the page has shown it, whether or not it is still there. */
export function expectToast(page: Page, text: string) {
  return expect
    .poll(() => page.evaluate(() => [...window.shownStatuses]))
    .toContainEqual(expect.stringContaining(text));
}
