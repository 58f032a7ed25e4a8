import { expect, type Page } from '@playwright/test';

import { addDays, asDay } from '@/domain/calendar/days';

import { type Backend, PASSWORD } from './backend';
import { button, field } from './locators';

/** Seeds are made at noon, so those that must be older than the real clock are made on this day. */
export const YESTERDAY = addDays(asDay(new Date().toISOString().slice(0, 10)), -1);

/** Fills in the sign-in screen, which must be open, for an account made by `backend.signUp`. */
export async function submitSignIn(page: Page, handle: string, password = PASSWORD): Promise<void> {
  await field(page, 'Email').fill(`${handle}@example.com`);
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
}

export async function signIn(page: Page, handle: string): Promise<void> {
  await submitSignIn(page, handle);
  await expect(page).not.toHaveURL(/sign-in/);
}

export async function submitSignUp(page: Page, handle: string): Promise<void> {
  await field(page, 'Handle').fill(handle);
  await submitSignIn(page, handle);
}

/** Goes through the screen that confirms an address, which must be open. */
export async function confirmEmail(page: Page, backend: Backend, handle: string): Promise<void> {
  await button(page, 'Send code').click();
  await field(page, 'Code').fill(await backend.readCode(`${handle}@example.com`));
  await field(page, 'Code').press('Enter');
}
