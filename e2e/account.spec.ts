import { createHabit } from '@/data/areas/habits/actions';
import type { TestApp } from '@/data/testing/test-app';

import { confirmEmail, signIn, submitSignIn, submitSignUp, YESTERDAY } from './support/account';
import { PASSWORD, test } from './support/backend';
import { enterKey } from './support/backup';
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
  await confirmEmail(page, backend, 'ana');
  await expect(field(page, 'Name')).toHaveValue('Six');
  await button(page, 'Save').click();
  await expect(button(page, /^Six Streak/)).toBeVisible();

  await page.goto('/settings');
  await button(page, /^Pro trial Ends on/).click();
  await button(page, 'Cancel trial').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel trial' }).click();
  await expect(page.getByText(/^Cancelled\. Yours until/).last()).toBeVisible();
  await button(page, 'Resume').click();
  await expect(button(page, 'Cancel trial')).toBeVisible();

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
  await field(page, 'Code').fill(await backend.readCode('ana@example.com'));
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

  await page.goto('/backup-restore');
  await button(page, 'Turn on backup').click();
  const key = await page.getByTestId('recovery-key').innerText();
  await button(page, 'I have saved it').click();
  await enterKey(page, key);
  await expect(page.getByText('Upload @ana’s records too?')).toBeVisible();
  expect(await backend.sql('select count(*) from vaults')).toBe('0');
});

test('signing up keeps what was typed without the server, and waits for one that is starting', async ({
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
  backend.isStarting = true;
  await field(page, 'Password').press('Enter');
  await expect(page.getByText(/^The server is still starting. This goes on/)).toBeVisible();
  Object.assign(backend, { isReachable: true, isStarting: false });
  await confirmEmail(page, backend, 'ana');
  await expect(page.getByText('Your Pro trial has started')).toBeVisible();
});

test('the owner claims an address, changes it, and signs another device out', async ({
  app,
  page,
  backend,
}) => {
  await backend.signUp('ana');
  await app.open({ path: '/sign-in?mode=up&next=/profile', realClock: true });
  await field(page, 'Handle').fill('real_ana');
  await submitSignIn(page, 'ana', 'her own password');
  await button(page, 'It’s my email, but not my account').click();
  await confirmEmail(page, backend, 'ana');
  await button(page, 'Change email').click();
  await field(page, 'New email').fill('new@example.com');
  await field(page, 'Current password').fill('her own password');
  await button(page, 'Continue').click();
  await field(page, 'Code').fill(await backend.readCode('new@example.com'));
  await expectAccessible(page);
  await button(page, 'Confirm').click();
  await expect(page.getByText('new@example.com', { exact: true })).toBeVisible();

  await backend.sql(
    "insert into sessions (user_id, device) select user_id, 'Pixel 8' from profiles",
  );
  await button(page, 'Signed-in devices').click();
  await expect(page.getByText('This device')).toBeVisible();
  await button(page, 'Sign out: Pixel 8').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign out: Pixel 8')).toHaveCount(0);
});

test('scripts cannot read the refresh token, not even an older one, and one server never gets another’s', async ({
  app,
  page,
  context,
  backend,
  baseURL,
}) => {
  const { userId, email } = await backend.signUp('ana');
  const stored = () => page.evaluate(() => localStorage.getItem('secret.tokens') + document.cookie);
  const store = (tokens: object) =>
    page.evaluate((text) => localStorage.setItem('secret.tokens', text), JSON.stringify(tokens));
  await app.open({ path: '/sign-in', realClock: true });
  await signIn(page, 'ana');
  expect(await stored()).not.toMatch(/refreshToken|session-/);
  await store({ ...JSON.parse(await stored()), accessToken: 'expired' });
  await page.goto('/devices');
  await expect(page.getByText('This device')).toBeVisible();

  const older = await fetch(`${baseURL}/api/auth/sign-in`, {
    method: 'POST',
    body: JSON.stringify({ email, password: PASSWORD }),
  });
  await store({ ...(await older.json()).tokens, userId });
  await page.reload();
  await expect(page.getByText('This device')).toBeVisible();
  expect(await stored()).not.toMatch(/refreshToken|session-/);

  // To the app, the same backend under its full address is another server.
  await page.goto('/server-form');
  for (const [address, message] of [
    ['http://example.com', /^Use an https/],
    [`${baseURL}/elsewhere`, /^No up-to-date server/],
  ] as const) {
    await field(page, 'Server address').fill(address);
    await button(page, 'Use this server').click();
    await expect(page.getByText(message)).toBeVisible();
  }
  const held = JSON.parse(await stored());
  await field(page, 'Server address').fill(`${baseURL}/api/`);
  await button(page, 'Use this server').click();
  await button(page, 'Switch').click();
  await expect(page.getByText('Server changed')).toBeVisible();
  await expect.poll(async () => (await context.cookies()).length).toBe(1);
  await page.goto('/sign-in');
  await signIn(page, 'ana');
  await store(held);
  await page.goto('/league');
  await expect(page.getByText('Your session ended. Sign in again.')).toBeVisible();
});
