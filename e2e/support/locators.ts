import type { Locator, Page } from '@playwright/test';

type Finder = (within: Page | Locator, name: string | RegExp) => Locator;

function byRole(role: Parameters<Page['getByRole']>[0]): Finder {
  return (within, name) => within.getByRole(role, { name, exact: true });
}

export const button = byRole('button');
export const checkbox = byRole('checkbox');
export const field = byRole('textbox');
export const tab = byRole('tab');

export function topSheet(page: Page): Locator {
  return page.getByRole('dialog').last();
}

export function option(page: Page, name: string | RegExp): Locator {
  return topSheet(page).getByRole('radio', { name });
}

/** Covered screens stay mounted, so a test id alone may match twice. */
export function visible(page: Page, testId: string): Locator {
  return page.getByTestId(testId).filter({ visible: true });
}
