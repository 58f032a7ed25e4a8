import { expect, type Locator } from '@playwright/test';

/** Enough for the timers that draw a result. A poll looks some twenty times at most. */
const FRAME_MS = 25;
/** What the test presses next is no third tap. */
const UNTIL_NEXT_TAP_MS = 1000;
/** A clock can only be paused at a time that is still to come. */
const TIME_TO_PAUSE_MS = 10_000;

/**
 * Taps one place on the screen, and again once `result` is drawn, whatever is there by then. The
 * page's clock is held meanwhile, so the taps are as close on a slow machine as on a fast one.
 */
export async function tapTwice(target: Locator, result: Locator): Promise<void> {
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const page = target.page();
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  const now = await page.evaluate(() => Date.now());
  await page.clock.pauseAt(now + TIME_TO_PAUSE_MS);
  await tap();
  await expect
    .poll(() => page.clock.runFor(FRAME_MS).then(() => result.count()))
    .toBeGreaterThan(0);
  await tap();
  await page.clock.runFor(FRAME_MS);
  await page.clock.runFor(UNTIL_NEXT_TAP_MS);
  await page.clock.setSystemTime(now);
  await page.clock.resume();
}
