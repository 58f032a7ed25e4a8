import { createHabit } from '@/data/areas/habits/actions';
import type { TestApp } from '@/data/testing/test-app';

import { signIn, submitSignIn, submitSignUp, YESTERDAY } from './support/account';
import { PASSWORD, test } from './support/backend';
import { expect, expectAccessible } from './support/fixtures';
import { button, field } from './support/locators';

async function withFiveHabits({ act }: TestApp): Promise<void> {
  for (const name of ['One', 'Two', 'Three', 'Four', 'Five']) {
    await act(createHabit, { name });
  }
}

test('a trial goes from the limit through sign-up, back to the form, and on to its lapse', async ({
  app,
  page,
  backend,
}) => {
  await app.open({ path: '/habits', realClock: true, today: YESTERDAY, fill: withFiveHabits });
  await button(page, 'Add habit').click();
  await field(page, 'Name').fill('Six');
  await button(page, 'Save').click();
  await expect(page.getByText('Purchase isn’t set up on this server.')).toBeVisible();
  await button(page, 'Start 7-day free trial').click();
  await submitSignUp(page, 'ana');
  await expect(field(page, 'Name')).toHaveValue('Six');
  await button(page, 'Save').click();
  await expect(button(page, /^Six Daily/)).toBeVisible();

  await page.goto('/settings');
  await button(page, /^Pro trial Ends on/).click();
  await button(page, 'Cancel trial').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel trial' }).click();
  await expect(page.getByText(/^Cancelled\. Yours until/).last()).toBeVisible();

  await backend.lapsePlan('ana');
  await page.goto('/');
  await expect(page.getByText('Your Pro trial has ended')).toBeVisible();
  await button(page, 'Choose').click();
  await expect(page.getByRole('switch', { name: 'Six' })).not.toBeChecked();
  await button(page, 'Close').click();
  await expect(page.getByText('Your Pro trial has ended')).toHaveCount(0);
  await expect(page.getByTestId('habits-card').getByRole('checkbox', { name: 'Six' })).toHaveCount(
    0,
  );
  await button(page, 'Settings').click();
  await button(page, /^Free plan You’ve had your free trial/).click();
  await expect(page.getByText('Purchase isn’t set up on this server.')).toBeVisible();
  await expect(button(page, 'Start 7-day free trial')).toHaveCount(0);
  await button(page, /^Choose what stays active 1 record is read-only/).click();
  await page.getByRole('switch', { name: 'Six' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Habits: choose exactly 5.')).toBeVisible();
  await page.getByRole('switch', { name: 'One' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, /^Choose what stays active/).click();
  await expect(page.getByText(/^You can choose again on/)).toBeVisible();
  await page.goto('/');
  await page.getByRole('checkbox', { name: 'Six' }).click();
  await expect(page.getByText('Six · streak 1')).toBeVisible();
});

test('passwords are reset and changed, and someone else is asked about the records', async ({
  app,
  page,
  backend,
}) => {
  await backend.signUp('ana');
  await app.open({ path: '/sign-in?mode=up&next=/profile', realClock: true, fill: withFiveHabits });
  await submitSignUp(page, 'a');
  await expect(page.getByText('Use 3 to 20 letters')).toBeVisible();
  await field(page, 'Handle').fill('@ANA');
  await field(page, 'Password').press('Enter');
  await expect(page.getByText('That handle is taken.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Sign in' }).click();
  await submitSignIn(page, 'ana', 'not the password');
  await expect(page.getByText('That email and password don’t match.')).toBeVisible();
  await button(page, 'Forgot your password?').click();
  await button(page, 'Send code').click();
  await field(page, 'Code').fill(await backend.readResetCode('ana@example.com'));
  await field(page, 'New password').fill('short');
  await button(page, 'Set password and sign in').click();
  await expect(page.getByText('Use 8 to 256 characters.')).toBeVisible();
  await field(page, 'New password').fill('a second password');
  await button(page, 'Set password and sign in').click();

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('a second password');
  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Save').click();
  await button(page, 'Change handle').click();
  await field(page, 'Handle').fill('ana_runs');
  await button(page, 'Save').click();
  await expect(page.getByText('@ana_runs')).toBeVisible();

  await backend.sql('delete from sessions');
  await page.goto('/league');
  await expect(page.getByText('Your session ended. Sign in again.')).toBeVisible();
  await button(page, 'Sign in').click();
  await signIn(page, 'ana');
  await page.goto('/profile');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => backend.sql('select count(*) from sessions')).toBe('0');

  await backend.signUp('ben');
  await button(page, 'Settings').click();
  await button(page, /^Sign in For leagues/).click();
  await submitSignIn(page, 'ben');
  await expect(page.getByText('This device holds @ana_runs’s records')).toBeVisible();
  await button(page, 'Erase and start fresh').click();
  await button(page, 'Erase').click();
  await button(page, 'Get started').click();
  await button(page, 'Settings').click();
  await expect(button(page, /^@ben/)).toBeVisible();
  await page.goto('/');
  await expect(page.getByText('0 / 200 XP')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'One' })).toHaveCount(0);
});

test('someone else keeps the records, and the first account keeps its XP', async ({
  app,
  page,
  backend,
}) => {
  await backend.signUp('ana');
  await backend.signUp('ben');
  const totals = () => backend.sql('select total_xp from profiles order by handle');
  await app.open({ path: '/sign-in', realClock: true, fill: withFiveHabits });
  await signIn(page, 'ana');
  await page.getByRole('checkbox', { name: 'One' }).click();
  await page.getByRole('checkbox', { name: 'Two' }).click();
  await expect.poll(totals).toBe('20\n0');

  await backend.sql('delete from sessions');
  await page.goto('/league');
  await button(page, 'Sign in').click();
  await submitSignIn(page, 'ben');
  await button(page, 'Keep the records').click();
  await button(page, 'See what’s due').click();
  await expect(page.getByText(/^0 \/ 200 XP/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Three' }).click();
  await expect(page.getByText('10 / 200 XP')).toBeVisible();
  await expect.poll(totals).toBe('20\n10');
});

test('without the server, signing up keeps what was typed and the paywall offers a retry', async ({
  app,
  page,
  backend,
}) => {
  backend.isReachable = false;
  await app.open({ path: '/paywall', realClock: true });
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  backend.isReachable = true;
  await button(page, 'Retry').click();
  await button(page, 'Start 7-day free trial').click();
  backend.isReachable = false;
  await submitSignUp(page, 'ana');
  await expect(page.getByText(/reach the server/)).toBeVisible();
  backend.isReachable = true;
  await field(page, 'Password').press('Enter');
  await expect(page.getByText('Your Pro trial has started')).toBeVisible();
});
