import type { Page } from '@playwright/test';

import { createHabit } from '@/data/areas/habits/actions';
import { createTask } from '@/data/areas/tasks/actions';
import type { TestApp } from '@/data/testing/test-app';

import { signIn, submitSignUp } from './support/account';
import { test } from './support/backend';
import { expect, expectAccessible } from './support/fixtures';
import { button, field } from './support/locators';
import { tapTwice } from './support/taps';

const TASKS = ['One', 'Two', 'Three', 'Four', 'Five'];

async function withTasks({ act, store }: TestApp): Promise<void> {
  for (const title of TASKS) {
    await act(createTask, { title, dueDay: store.context.today });
  }
}

async function finish(page: Page, titles: string[]): Promise<void> {
  await page.getByRole('tab', { name: 'Tasks' }).click();
  for (const name of titles) {
    const box = page.getByRole('checkbox', { name, exact: true, checked: false });
    await box.click();
    await expect(box).toHaveCount(0);
  }
  await page.getByRole('tab', { name: 'Home' }).click();
}

const member = (page: Page, handle: string) => page.getByTestId(`member-${handle}`);

test('acceptance 8: five tasks raise XP by 25, and the league follows', async ({
  app,
  page,
  backend,
}) => {
  await backend.signUp('ana');
  await app.open({ path: '/sign-in', realClock: true, fill: withTasks });
  await signIn(page, 'ana');
  await expect(page.getByText('0 / 200 XP')).toBeVisible();
  await finish(page, TASKS);
  await expect(page.getByText('25 / 200 XP')).toBeVisible();

  await expect.poll(() => backend.sql('select weekly_xp from league_memberships')).toBe('25');
  await button(page, 'League and friends').click();
  await expect(member(page, 'ana')).toContainText('25 XP');
  await expect(page.getByText(/^Ends in /)).toBeVisible();
  await expectAccessible(page);
  expect(await backend.sql('select id from xp_events')).not.toContain('task');
});

test('solo XP merges, an outage counts queued XP once, and the week closes for both', async ({
  app,
  page,
  backend,
  newDevice,
}) => {
  const calls: string[] = [];
  page.on('request', (request) => /\/api\/(?!fx)/.test(request.url()) && calls.push(request.url()));
  await app.open({ realClock: true, fill: withTasks });
  await finish(page, ['One']);
  await button(page, 'League and friends').click();
  await button(page, 'Create account').click();
  expect(calls).toEqual([]);
  await submitSignUp(page, 'ana');
  await expect(member(page, 'ana')).toContainText('5 XP');

  await backend.signUp('ben');
  const ben = await newDevice();
  await ben.open({ path: '/sign-in', realClock: true, fill: withTasks });
  await signIn(ben.page, 'ben');
  await finish(ben.page, ['One', 'Two']);
  await button(ben.page, 'League and friends').click();
  await expect(member(ben.page, 'ben')).toContainText('10 XP');
  await expect(member(ben.page, 'ana')).toContainText('5 XP');

  backend.isReachable = false;
  await button(page, 'Back').click();
  await finish(page, ['Two', 'Three']);
  await page.goto('/league');
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(member(page, 'ana')).toContainText(/You5 XP/);

  // The first uploads after the outage arrive, and their replies are lost.
  const totalXp = () => backend.sql("select total_xp from profiles where handle = 'ana'");
  await page.route('**/api/xp', async (route) => {
    await route.fetch();
    await route.abort();
  });
  backend.isReachable = true;
  await button(page, 'Retry').click();
  await expect.poll(totalXp).toBe('15');
  await page.unrouteAll({ behavior: 'wait' });
  await button(page, 'Retry').click();
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
  await expect(member(page, 'ana')).toContainText('15 XP');
  expect(await totalXp()).toBe('15');

  await backend.closeLeagueWeek();
  await page.goto('/');
  await expect(page.getByText('You moved up to Bronze!')).toBeVisible();
  await expect(page.getByText('You finished #1 of 2 with 15 XP.')).toBeVisible();
  const told = page.waitForResponse('**/league/result/seen');
  await button(page, 'Continue').click();
  await told;
  await page.goto('/league');
  await expect(page.getByRole('heading', { name: 'Bronze' })).toBeVisible();
  await expect(page.getByText('Your league result')).toHaveCount(0);
  await page.getByRole('switch', { name: 'Take part in leagues' }).click();
  await expect(page.getByText('Leagues are off')).toBeVisible();

  await ben.page.reload();
  await expect(ben.page.getByText('You stay in Copper')).toBeVisible();
});

test('two people find each other, see streaks, nudge, and part', async ({
  app,
  page,
  backend,
  newDevice,
}) => {
  await backend.signUp('ana');
  await backend.signUp('ben');
  await app.open({ path: '/sign-in?next=/friends', realClock: true });
  await signIn(page, 'ana');
  await field(page, 'Find by handle').fill('@BE');
  await tapTwice(button(page, 'Add: ben'), page.getByText('Request sent'));
  await expect(page.getByText('Request sent')).toBeVisible();

  const { page: ben, open } = await newDevice();
  await open({
    path: '/sign-in',
    realClock: true,
    fill: ({ act }) => act(createHabit, { name: 'Stretch' }),
  });
  await signIn(ben, 'ben');
  await button(ben, 'View').click();
  await button(ben, 'Decline: ana').click();
  await expect(ben.getByText('Declined')).toBeVisible();
  await field(ben, 'Find by handle').fill('ana');
  await button(ben, 'Add: ana').click();
  await expect(ben.getByText('Request sent')).toBeVisible();
  await page.reload();
  await tapTwice(button(page, 'Accept: ben'), page.getByText('Accepted'));
  await expect(page.getByTestId('friend-ben')).toContainText('Not yet today');
  await button(page, 'Nudge: ben').click();
  await expect(page.getByTestId('friend-ben')).toContainText('Nudged');

  await ben.goto('/');
  await expect(ben.getByText('@ana nudged you.')).toBeVisible();
  await button(ben, 'Got it').click();
  await expect(ben.getByText('@ana nudged you.')).toHaveCount(0);
  const uploaded = ben.waitForResponse('**/api/xp');
  await ben.getByRole('checkbox', { name: 'Stretch' }).click();
  await uploaded;
  await page.reload();
  await expect(page.getByTestId('friend-ben')).toContainText(
    /Level 1 · 10 XP this week1 dayActive today/,
  );
  await expectAccessible(page);
  expect(await backend.dump()).not.toContain('Stretch');

  await button(page, /^ben Level/).click();
  await page.getByRole('dialog').getByText('Remove friend').click();
  await button(page, 'Remove friend').click();
  await expect(page.getByText('No friends yet')).toBeVisible();
  await field(page, 'Find by handle').fill('ben');
  await button(page, 'ben').click();
  await page.getByRole('dialog').getByText('Block').click();
  await button(page, 'Block').click();
  await button(page, 'Clear search').click();
  await expect(button(page, 'Unblock: ben')).toBeVisible();
  await ben.goto('/friends');
  await field(ben, 'Find by handle').fill('ana');
  await expect(ben.getByText('Nobody found for “ana”')).toBeVisible();
});
