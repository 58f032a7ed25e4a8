import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** The breaches of WCAG 2.2 AA that axe finds on the screen as it is now. */
export async function accessibilityFaults(page: Page): Promise<string[]> {
  // Loading axe takes longer than running it, so a page that has it is sent an empty script.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, help, nodes }) =>
    nodes.map(({ html }) => `${id}: ${help}: ${html.slice(0, 300)}`),
  );
}

export async function expectAccessible(page: Page): Promise<void> {
  // Contrast is wrong while a sheet or a toast fades in, so a failure is looked at again.
  await expect
    .poll(() => accessibilityFaults(page), { timeout: 15_000, intervals: [500, 3000] })
    .toEqual([]);
}
