import type { Page } from '@playwright/test';

export interface Look {
  /** What is shown and what a screen reader says, in the screen or sheet in front. */
  words: string[];
  /** Text that is cut, broken or overlapping, and controls that are too small or out of reach. */
  faults: string[];
}

// This runs in the page, so it can use nothing from outside itself.
function measure(): Look {
  const SLACK = 1.5;
  const SMALLEST_TARGET = 44 - SLACK;
  const SMALLEST_BODY = 80;
  const CONTROLS =
    'button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const front = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const words: string[] = [];
  const faults = new Set<string>();
  const isShown = (element: Element) => element.checkVisibility({ visibilityProperty: true });
  const scrolls = (overflow: string) => overflow === 'auto' || overflow === 'scroll';
  const nameOf = (element: Element) => element.ariaLabel ?? element.textContent?.slice(0, 60);

  /** The nearest box that scrolls or floats: only things in the same one can be compared. */
  function layerOf(element: Element): Element {
    const { overflowX, overflowY, position } = getComputedStyle(element);
    const isLayer = scrolls(overflowX) || scrolls(overflowY) || position === 'fixed';
    return isLayer || element.role === 'status' || !element.parentElement
      ? element
      : layerOf(element.parentElement);
  }

  function isCut(element: Element, box: DOMRect): boolean {
    const sideways = { checked: true };
    const upright = { checked: true };
    for (let around: Element | null = element; around; around = around.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(around);
      const edge = around.getBoundingClientRect();
      const holds = around !== element && around.matches(CONTROLS);
      // A line's box is a little taller than its letters.
      const spare = box.height / 5;
      sideways.checked &&= !scrolls(overflowX);
      upright.checked &&= !scrolls(overflowY);
      const beside = box.left < edge.left - SLACK || box.right > edge.right + SLACK;
      const beyond = box.top < edge.top - spare || box.bottom > edge.bottom + spare;
      if (
        (sideways.checked && beside && (holds || overflowX === 'hidden')) ||
        (upright.checked && beyond && (holds || overflowY === 'hidden'))
      ) {
        return true;
      }
    }
    return false;
  }

  const lines: { text: string; box: DOMRect; owner: Element; layer: Element }[] = [];
  const walker = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const owner = node.parentElement;
    const text = node.textContent ?? '';
    if (!owner || !text.trim() || !isShown(owner)) {
      continue;
    }
    words.push(text);
    const forScreenReaders =
      !owner.checkVisibility({ opacityProperty: true }) || owner.offsetWidth <= 1;
    // A one-line list, such as a workout's exercises, ends in an ellipsis by design.
    const isSummary = getComputedStyle(owner).whiteSpace === 'nowrap' && text.includes(', ');
    if (forScreenReaders || isSummary) {
      continue;
    }
    const layer = layerOf(owner);
    for (const { 0: word, index } of text.matchAll(/[^ \n/@–-]+/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const isHandle = word.includes('_');
      const [box, ...rest] = range.getClientRects();
      if (box && isCut(owner, box)) {
        faults.add(`cut: ${text}`);
      } else if (box && !isHandle && rest.some(({ top }) => top > box.top + SLACK)) {
        faults.add(`broken word: ${word}`);
      } else if (box) {
        lines.push({ text, box, owner, layer });
      }
    }
  }
  lines.forEach((one, index) => {
    for (const other of lines.slice(index + 1)) {
      const across = Math.min(one.box.right, other.box.right) - Math.max(one.box.x, other.box.x);
      const down = Math.min(one.box.bottom, other.box.bottom) - Math.max(one.box.y, other.box.y);
      const meets = across > SLACK && down > Math.min(one.box.height, other.box.height) / 3;
      if (meets && one.owner !== other.owner && one.layer === other.layer) {
        faults.add(`overlap: ${one.text} / ${other.text}`);
      }
    }
  });

  for (const element of [...front.querySelectorAll('*'), front].filter(isShown)) {
    words.push(
      ...['aria-label', 'aria-valuetext', 'placeholder'].flatMap(
        (name) => element.getAttribute(name) ?? [],
      ),
    );
    if (element.matches(CONTROLS)) {
      const box = element.getBoundingClientRect();
      if (Math.min(box.width, box.height) < SMALLEST_TARGET) {
        faults.add(`small: ${nameOf(element)}`);
      } else if (element.parentElement && isCut(element.parentElement, box)) {
        faults.add(`out of reach: ${nameOf(element)}`);
      }
    } else if (element.scrollHeight > element.clientHeight + SLACK) {
      if (element.clientHeight < SMALLEST_BODY && scrolls(getComputedStyle(element).overflowY)) {
        faults.add(`no room to scroll: ${nameOf(element)}`);
      }
    }
  }
  return { words, faults: [...faults] };
}

export function lookAt(page: Page): Promise<Look> {
  return page.evaluate(measure);
}
