import type { Page } from '@playwright/test';

import { PASSWORD } from './backend';
import { expect } from './fixtures';

/** Every byte that the origin keeps in files and in local storage, as text. */
export async function storedBytes(page: Page): Promise<string> {
  // The app's worker holds its files open, so they are read from a page without it.
  await page.goto(new URL('/robots.txt', page.url()).href);
  return page.evaluate(async () => {
    async function textOf(folder: FileSystemDirectoryHandle): Promise<string> {
      let text = '';
      for await (const entry of folder.values()) {
        text += await (entry.kind === 'file' ? (await entry.getFile()).text() : textOf(entry));
      }
      return text;
    }
    return JSON.stringify(localStorage) + (await textOf(await navigator.storage.getDirectory()));
  });
}

export function button(page: Page, name: string | RegExp): ReturnType<Page['getByRole']> {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true }).last();
}

/** Fills the sign-in form that is on screen. */
export async function submitSignIn(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.keyboard.press('Enter');
}

export async function enterKey(page: Page, key: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Recovery key' }).fill(key);
  await page.keyboard.press('Enter');
}

export function expectSyncStatus(page: Page, status: string): Promise<void> {
  return expect(page.getByTestId('sync-status')).toContainText(status, { timeout: 20_000 });
}

/** Takes the new key that is on screen through its confirmation, and returns it. */
export async function confirmNewKey(page: Page): Promise<string> {
  const key = await page.getByTestId('recovery-key').innerText();
  await button(page, 'I have saved it').click();
  await enterKey(page, key);
  await expectSyncStatus(page, 'Up to date');
  return key;
}
