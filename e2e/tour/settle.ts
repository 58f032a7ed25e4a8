import type { Page } from '@playwright/test';

/** Counts the database calls and requests under way. Call it before opening the app. */
export async function watchWork(page: Page): Promise<void> {
  await page.addInitScript(`
    window.underWay = new Set();
    window.Worker = class extends Worker {
      constructor(...parameters) {
        super(...parameters);
        this.addEventListener('message', ({ data }) => underWay.delete(data.id));
      }
      postMessage(message) {
        underWay.add(message.id);
        super.postMessage(message);
      }
    };
    const send = fetch;
    window.fetch = (...parameters) => {
      underWay.add(parameters);
      return send(...parameters).finally(() => underWay.delete(parameters));
    };`);
}

/** Waits until a screen is drawn, nothing is under way and the page has stopped changing. */
export function settle(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const QUIET_FRAMES = 4;
    const { underWay } = window as unknown as { underWay: Set<unknown> };
    const isDrawn = () =>
      [...document.querySelectorAll('[role=main]')].some((main) =>
        main.checkVisibility({ visibilityProperty: true }),
      );
    let quiet = 0;
    const observer = new MutationObserver(() => (quiet = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
      attributes: true,
    });
    while (quiet < QUIET_FRAMES) {
      await new Promise(requestAnimationFrame);
      quiet = underWay.size === 0 && isDrawn() ? quiet + 1 : 0;
    }
    observer.disconnect();
  });
}
