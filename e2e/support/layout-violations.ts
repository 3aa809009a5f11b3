import type { Page } from '@playwright/test';

/** Runs in the page, so it can use nothing from this module's scope. */
function findTextViolations(root: Element): string[] {
  /** Glyph boxes and rounding exceed a line's box by up to this many pixels. */
  const TOLERANCE = 2;
  /** A longer word, or an email address, may be wider than its column and has to break. */
  const MAX_UNBROKEN_WORD_LENGTH = 10;

  interface Word {
    text: string;
    /** The outermost Text that holds the word. */
    block: Element;
    boxes: DOMRect[];
  }

  function listAncestors(element: Element): Element[] {
    return element.parentElement ? [element.parentElement, ...listAncestors(element.parentElement)] : [];
  }

  function isScrollable(element: Element, property: 'overflowX' | 'overflowY'): boolean {
    return ['auto', 'scroll'].includes(getComputedStyle(element)[property]);
  }

  function findScrollView(element: Element): Element | undefined {
    return listAncestors(element).find((it) => isScrollable(it, 'overflowX') || isScrollable(it, 'overflowY'));
  }

  function listWords(node: Text): Word[] {
    const block = node.parentElement!.closest('[dir="auto"]');
    if (!block?.checkVisibility({ opacityProperty: true, visibilityProperty: true })) return [];
    // Inactive tabs and a pager's adjacent pages stay mounted.
    if (block.parentElement!.closest('[aria-hidden="true"]')) return [];
    const fontSize = parseFloat(getComputedStyle(node.parentElement!).fontSize);
    return [...node.data.matchAll(/\S+@\S+|[\p{L}\p{N}'’]+/gu)].map(({ 0: text, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + text.length);
      // A range's box includes the font's leading, which adjacent lines share.
      const boxes = [...range.getClientRects()].map(
        ({ x, y, width, height }) => new DOMRect(x, y + (height - fontSize) / 2, width, fontSize),
      );
      return { text, block, boxes };
    });
  }

  function isInside(box: DOMRect, container: Element, axis: 'x' | 'y'): boolean {
    const bounds = container.getBoundingClientRect();
    const [start, end] = axis === 'x' ? (['left', 'right'] as const) : (['top', 'bottom'] as const);
    return box[start] >= bounds[start] - TOLERANCE && box[end] <= bounds[end] + TOLERANCE;
  }

  /** Reports whether `box` leaves a control or a view that hides its overflow, where no scrolling reveals it. */
  function isClipped(box: DOMRect, block: Element, axis: 'x' | 'y'): boolean {
    const property = axis === 'x' ? 'overflowX' : 'overflowY';
    for (const ancestor of listAncestors(block)) {
      if (isScrollable(ancestor, property)) return false;
      const isBoundary = getComputedStyle(ancestor)[property] !== 'visible' || ancestor.matches('[tabindex="0"]');
      if (isBoundary && !isInside(box, ancestor, axis)) return true;
    }
    return false;
  }

  function isTruncated({ block, boxes }: Word): boolean {
    if (getComputedStyle(block).textOverflow !== 'ellipsis') return false;
    return boxes.some((box) => !isInside(box, block, 'x') || !isInside(box, block, 'y'));
  }

  function intersects(first: DOMRect, second: DOMRect): boolean {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return width > TOLERANCE && height > TOLERANCE;
  }

  const words: Word[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) words.push(...listWords(walker.currentNode as Text));

  const violations = new Set<string>();
  const wordsByScrollView = new Map<Element | undefined, Word[]>();
  for (const word of words) {
    const { text, block, boxes } = word;
    const label = `"${block.textContent}"`;
    if (isTruncated(word)) {
      violations.add(`truncated: ${label}`);
      continue;
    }
    if (boxes.some((box) => isClipped(box, block, 'x'))) violations.add(`overflows horizontally: ${label}`);
    if (boxes.some((box) => isClipped(box, block, 'y'))) violations.add(`clipped: ${label}`);
    const isBroken = boxes.some(({ y }) => y !== boxes[0]!.y);
    if (isBroken && text.length <= MAX_UNBROKEN_WORD_LENGTH) violations.add(`broken word: "${text}"`);

    // Content that scrolls passes under the bars around it, so only words of one scroll view are compared.
    const scrollView = findScrollView(block);
    const earlierWords = wordsByScrollView.get(scrollView) ?? [];
    const overlappedWord = earlierWords.find(
      (other) => other.block !== block && other.boxes.some((first) => boxes.some((box) => intersects(first, box))),
    );
    if (overlappedWord) violations.add(`overlap: "${overlappedWord.block.textContent}" and ${label}`);
    wordsByScrollView.set(scrollView, [...earlierWords, word]);
  }
  return [...violations];
}

/** Runs in the page. Scrolls each control to the middle of its scroll views, as a user can, and hit-tests it there. */
function findUnreachableControls(root: Element): string[] {
  const initialOffsets = new Map<Element, { scrollLeft: number; scrollTop: number }>();

  function getCentre(element: Element): { x: number; y: number } {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  }

  // `scrollIntoView` would also scroll views that hide their overflow.
  function scrollToCentre(control: Element): void {
    for (let view = control.parentElement; view; view = view.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(view);
      if (overflowX !== 'auto' && overflowY !== 'auto') continue;
      if (!initialOffsets.has(view))
        initialOffsets.set(view, { scrollLeft: view.scrollLeft, scrollTop: view.scrollTop });
      if (overflowX === 'auto') view.scrollLeft += getCentre(control).x - getCentre(view).x;
      if (overflowY === 'auto') view.scrollTop += getCentre(control).y - getCentre(view).y;
    }
  }

  function isReachable(control: Element): boolean {
    scrollToCentre(control);
    const { x, y } = getCentre(control);
    // The top edge is for a control that lies behind others by design, such as a sheet's scrim.
    const topY = control.getBoundingClientRect().top + 4;
    return [y, topY].some((pointY) => control.contains(document.elementFromPoint(x, pointY)));
  }

  const names = [...root.querySelectorAll('[tabindex="0"], a, button, input, textarea')]
    .filter((control) => control.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
    .filter((control) => !control.closest('[aria-hidden="true"], [aria-disabled="true"], [inert]'))
    .filter((control) => !isReachable(control))
    .map((control) => control.getAttribute('aria-label') ?? control.textContent);
  initialOffsets.forEach((offsets, view) => Object.assign(view, offsets));
  return names.map((name) => `unreachable: "${name}"`);
}

/** Runs in the page. */
function findCrampedScrollViews(root: Element): string[] {
  const MIN_WINDOW_FRACTION = 0.25;
  return [...root.querySelectorAll('div')]
    .filter((view) => view.scrollHeight > view.clientHeight && getComputedStyle(view).overflowY === 'auto')
    .filter((view) => view.clientHeight < innerHeight * MIN_WINDOW_FRACTION && !view.closest('[aria-hidden="true"]'))
    .map((view) => `scroll view of ${view.clientHeight} pt`);
}

/**
 * Lists, for the open sheet or else the screen: text that is truncated, clipped, overlapped or broken inside a word,
 * controls that cannot be pressed, and scroll views that the bars around them leave too short to read in.
 */
export async function listLayoutViolations(page: Page): Promise<string[]> {
  const root = page.locator('body, [role="dialog"]').last();
  return [
    ...(await root.evaluate(findTextViolations)),
    ...(await root.evaluate(findCrampedScrollViews)),
    ...(await root.evaluate(findUnreachableControls)),
  ];
}
