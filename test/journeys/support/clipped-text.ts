import type { Page } from '@playwright/test';

/**
 * Lists the rendered texts that are truncated, extend past their container or the viewport, or
 * wrap in the middle of a word. Text that a horizontal scroll reveals is not clipped.
 */
export function findClippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const TOLERANCE_PX = 1;
    await document.fonts.ready;

    function createRange(node: Node, start: number, end: number): Range {
      const range = document.createRange();
      range.setStart(node, start);
      range.setEnd(node, end);
      return range;
    }

    function isTruncated(element: Element): boolean {
      if (getComputedStyle(element).textOverflow !== 'ellipsis') return false;
      const lineHeight = parseFloat(getComputedStyle(element).fontSize);
      return (
        element.scrollWidth > element.clientWidth ||
        element.scrollHeight >= element.clientHeight + lineHeight
      );
    }

    function overflowsContainer(word: Range, element: Element): boolean {
      const { left, right } = word.getBoundingClientRect();
      for (let container = element; container; container = container.parentElement) {
        const { display, overflowX } = getComputedStyle(container);
        if (overflowX === 'auto' || overflowX === 'scroll') return false;
        if (display === 'contents') continue;
        const bounds = container.getBoundingClientRect();
        if (left < bounds.left - TOLERANCE_PX || right > bounds.right + TOLERANCE_PX) return true;
        if (['absolute', 'fixed'].includes(getComputedStyle(container).position)) return false;
      }
      return false;
    }

    const problems = new Set<string>();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const { parentElement: element, textContent: text } = node;
      // Text for screen readers only is one pixel wide.
      if (!element.checkVisibility() || element.getBoundingClientRect().width <= 1) continue;
      const words = [...text.matchAll(/\p{L}+/gu)].map(match =>
        createRange(node, match.index, match.index + match[0].length),
      );
      // An email address or URL has no spaces, so a long one must wrap within a word.
      const isAddress = /^\S+(@|:\/\/)\S+$/.test(text);
      if (isTruncated(element)) problems.add(`truncated: ${text}`);
      else if (words.some(word => overflowsContainer(word, element)))
        problems.add(`overflows: ${text}`);
      else if (!isAddress && words.some(word => word.getClientRects().length > 1))
        problems.add(`wraps within a word: ${text}`);
    }
    return [...problems];
  });
}
