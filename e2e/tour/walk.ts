import { type ElementHandle, expect, type Page } from '@playwright/test';

import { settle } from './settle';
import type { Step } from './stops';

const MOST_SHEETS = 5;

/** The control in front with that name, or else the first whose name starts so. */
async function control(page: Page, name: string, kinds: string): Promise<ElementHandle> {
  const found = await page.waitForFunction(
    ([wanted = '', selector = '']) => {
      const front = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document;
      const named = [...front.querySelectorAll(selector)]
        .filter((element) => element.checkVisibility({ visibilityProperty: true }))
        .map((element) => ({ element, text: element.ariaLabel ?? element.textContent ?? '' }));
      const match =
        named.find(({ text }) => text === wanted) ??
        named.find(({ text }) => text.startsWith(wanted));
      return match?.element;
    },
    [name, kinds],
  );
  return found.asElement() as ElementHandle;
}

/** As the browser's Forward button does, which spares a reload. */
function goTo(page: Page, path: string): Promise<void> {
  return page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Takes a step, and says whether it shows something to inspect. */
export async function take(page: Page, step: Step): Promise<boolean> {
  const kind = step.charAt(0);
  const rest = step.slice(1);
  if (kind === '/') {
    await goTo(page, step);
  } else if (kind === '>' || kind === '<') {
    const kinds = 'button, [role=tab], [role=radio], [role=checkbox]';
    await (await control(page, rest, kinds)).click();
  } else if (kind === '?') {
    await expect(page.getByText(rest).filter({ visible: true }).first()).toBeVisible();
  } else if (kind === '!') {
    await page.keyboard.press(rest);
  } else if (kind === '@') {
    const chooser = page.waitForEvent('filechooser');
    await take(page, '<Elegir un archivo');
    const file = { name: 'extracto.csv', mimeType: 'text/csv', buffer: Buffer.from(rest) };
    await (await chooser).setFiles(file);
  } else {
    const [name = '', text = ''] = step.split('=');
    await (await control(page, name, 'input, textarea')).fill(text);
  }
  await settle(page);
  return '/>?'.includes(kind);
}

/** Closes every sheet, and discards what was typed. */
export async function leave(page: Page): Promise<void> {
  const discard = page.locator('[role=dialog] button', { hasText: /^Descartar$/ });
  const sheets = page.locator('[role=dialog]');
  for (let closed = 0; closed < MOST_SHEETS && (await sheets.count()) > 0; closed += 1) {
    await ((await discard.isVisible()) ? discard.click() : page.keyboard.press('Escape'));
    await settle(page);
  }
  expect(await sheets.count(), 'sheets that would not close').toBe(0);
}
