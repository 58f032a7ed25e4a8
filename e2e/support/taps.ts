import { expect, type Locator } from '@playwright/test';

/** Taps one place on the screen, and again once `result` is drawn, whatever is there by then. */
export async function tapTwice(target: Locator, result: Locator): Promise<void> {
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const tap = () => target.page().touchscreen.tap(x + width / 2, y + height / 2);
  await tap();
  await expect.poll(() => result.count(), { intervals: [20] }).toBeGreaterThan(0);
  await tap();
}
