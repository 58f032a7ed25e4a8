import type { Locator } from '@playwright/test';

/** Long enough for the first tap's result to be drawn, and short enough to be one double tap. */
const BETWEEN_TAPS_MS = 350;

/** Taps the same place on the screen twice, whatever is there the second time. */
export async function tapTwice(target: Locator): Promise<void> {
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const { touchscreen } = target.page();
  await touchscreen.tap(x + width / 2, y + height / 2);
  await target.page().waitForTimeout(BETWEEN_TAPS_MS);
  await touchscreen.tap(x + width / 2, y + height / 2);
}
