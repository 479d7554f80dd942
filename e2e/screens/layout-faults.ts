import type { Page } from '@playwright/test';
import { USER_TEXT } from './long-night';

/**
 * Finds text that leaves the window or its control, is clipped, lies on other text, or breaks inside
 * a word. Only what a user wrote may end in an ellipsis.
 */
export function layoutFaults(page: Page) {
  return page.evaluate((userText) => {
    const SLACK = 2;
    const layer = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const faults = new Set<string>();
    const placed: { line: DOMRect; pane: Element | undefined; block: Element; text: string }[] = [];

    function ancestry(element: Element | null): Element[] {
      return element ? [element, ...ancestry(element.parentElement)] : [];
    }
    function linesOf(node: Node, start: number, end: number) {
      const range = new Range();
      range.setStart(node, start);
      range.setEnd(node, end);
      return [...range.getClientRects()].filter(({ width }) => width > 0);
    }
    function isShortened(element: Element) {
      const { textOverflow, webkitLineClamp } = getComputedStyle(element);
      const isOver =
        element.scrollWidth > element.clientWidth ||
        element.scrollHeight > element.clientHeight + SLACK;
      return isOver && (textOverflow === 'ellipsis' || webkitLineClamp !== 'none');
    }
    const scrolls = (element: Element, axis: 'overflowX' | 'overflowY') =>
      ['auto', 'scroll'].includes(getComputedStyle(element)[axis]);

    /** Follows one axis outwards, up to the view that scrolls along it. */
    function isCut(line: DOMRect, parents: Element[], axis: 'overflowX' | 'overflowY') {
      const [from, to] =
        axis === 'overflowX' ? (['left', 'right'] as const) : (['top', 'bottom'] as const);
      for (const parent of parents) {
        if (scrolls(parent, axis)) return false;
        const bounds =
          getComputedStyle(parent)[axis] === 'hidden' || parent.matches('[tabindex="0"]');
        const box = parent.getBoundingClientRect();
        if (bounds && (line[from] < box[from] - SLACK || line[to] > box[to] + SLACK)) return true;
      }
      return false;
    }

    const texts = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const node = texts.currentNode;
      const text = node.textContent!;
      const element = node.parentElement!;
      if (!element.checkVisibility({ visibilityProperty: true })) continue;
      if (!text.trim() || element.closest('[aria-hidden=true], textarea')) continue;

      const parents = ancestry(element);
      const block = element.closest('div, h1, h2, h3')!;
      const note = (fault: string) => faults.add(`${fault}: ${text.slice(0, 40)}`);
      const shortened = isShortened(block);
      if (shortened && !block.textContent!.includes(userText)) note('Shortened');

      const pane = parents.find((parent) => scrolls(parent, 'overflowY'));
      if (pane && pane.scrollHeight > pane.clientHeight && pane.clientHeight < innerHeight / 4) {
        faults.add(`Only ${pane.clientHeight} points are left to scroll in`);
      }
      const strip = parents.find((parent) => scrolls(parent, 'overflowX'))?.getBoundingClientRect();
      // Word by word, because the space at the end of a line may hang over the edge.
      const words = [...text.matchAll(/\S+/g)].flatMap(({ 0: word, index }) =>
        linesOf(node, index, index + word.length),
      );
      for (const line of shortened ? [block.getBoundingClientRect()] : words) {
        if (isCut(line, parents, 'overflowX')) note('Cut off at the side');
        if (isCut(line, parents, 'overflowY')) note('Cut off above or below');
        // What has scrolled out of a strip is not drawn, so it covers nothing.
        const x = Math.max(line.x, strip?.x ?? -Infinity);
        Object.assign(line, {
          x,
          width: Math.max(0, Math.min(line.right, strip?.right ?? Infinity) - x),
        });
        const under = placed.find(
          (other) =>
            other.pane === pane &&
            other.block !== block &&
            Math.min(line.right, other.line.right) - Math.max(line.x, other.line.x) > SLACK &&
            Math.min(line.bottom, other.line.bottom) - Math.max(line.y, other.line.y) > 2 * SLACK,
        );
        if (under) note(`On top of “${under.text.slice(0, 20)}”`);
        placed.push({ line, pane, block, text });
      }
      if (shortened || text.includes(userText)) continue;
      for (const { 0: word, index } of text.matchAll(/[\p{L}\p{N}]+([.,:]\p{N}+)*/gu)) {
        const rows = new Set(linesOf(node, index, index + word.length).map(({ y }) => y));
        if (rows.size > 1) note(`“${word}” breaks`);
      }
    }

    for (const element of layer.querySelectorAll('[role], input, textarea')) {
      if (!element.checkVisibility({ visibilityProperty: true })) continue;
      if (isCut(element.getBoundingClientRect(), ancestry(element.parentElement), 'overflowX')) {
        faults.add(`Cut off at the side: ${element.ariaLabel ?? element.textContent}`);
      }
    }
    return [...faults];
  }, USER_TEXT);
}
