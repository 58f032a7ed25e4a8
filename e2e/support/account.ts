import { expect, type Page } from '@playwright/test';

import { addDays, asDay } from '@/domain/calendar/days';

import { PASSWORD } from './backend';
import { field } from './locators';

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
