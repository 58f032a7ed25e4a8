import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails on any breach of WCAG 2.2 AA that axe finds on the screen as it is now. */
export async function expectAccessible(page: Page): Promise<void> {
  // Contrast is wrong while a sheet or a toast fades in, so a failure is looked at again.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page })
      .options({ resultTypes: ['violations'] })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
      .setLegacyMode()
      .analyze();
    const found = violations.flatMap(({ id, help, nodes }) =>
      nodes.map(({ html }) => `${id}: ${help}: ${html.slice(0, 300)}`),
    );
    expect(found).toEqual([]);
  }).toPass({ timeout: 15_000, intervals: [500, 3000] });
}
