import type { Page } from '@playwright/test';

import { logWorkout } from '@/data/areas/workouts/named';

import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, topSheet } from './support/locators';

const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).last();

test('a live workout is prefilled, survives a restart, sets a best and becomes a template', async ({
  app,
  page,
}) => {
  const sets = [
    { weight: 70, reps: 8 },
    { weight: 70, reps: 6 },
  ];
  await app.open({
    path: '/workouts',
    fill: (data) =>
      data.act(logWorkout, {
        name: 'Chest',
        day: '2027-01-04',
        exercises: [{ name: 'bench', sets }],
      }),
  });
  await button(page, /^Chest/).click();
  await button(page, 'Repeat this workout').click();

  const weight = field(page, 'Bench press, set 1, kg');
  await expect(weight).toHaveValue('70');
  await weight.fill('-5');
  await expect(shown(page, 'This can’t be negative.')).toBeVisible();
  await expect(weight).toHaveValue('-5');
  await weight.fill('72,5');
  await expect(field(page, 'Bench press, set 2, kg')).toHaveValue('72.5');
  await page.getByRole('checkbox', { name: 'Bench press, set 1' }).click();
  await expect(button(page, 'Bench press, set 1: New best')).toBeVisible();
  await expect(page.getByRole('timer')).toBeVisible();
  await expectAccessible(page);

  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + 45_000);
  await page.goto('/');
  await button(page, /Chest.*Resume/).click();
  await expect(weight).toHaveValue('72.5');
  await expect(page.getByRole('checkbox', { name: 'Bench press, set 1' })).toBeChecked();
  await expect(page.getByRole('timer')).toContainText(/0:[0-4]\d/);
  await button(page, 'Skip').click();
  await expect(page.getByRole('timer')).toBeHidden();

  await button(page, 'Finish').click();
  await page.getByText('Finish with ticked sets only').click();
  await expect(shown(page, /\+15 XP/)).toBeVisible();
  await expect(shown(page, '580 kg')).toBeVisible();
  await expect(shown(page, '−400 kg against Jan 4')).toBeVisible();
  await expect(button(page, /^Bench press.*\+2.5 kg/)).toBeVisible();
  await button(page, 'More actions').click();
  await page.getByText('Save as template').click();
  await expect(shown(page, 'Template saved')).toBeVisible();
  await button(page, /^Bench press/).click();
  await expect(shown(page, '91.8 kg')).toBeVisible();
  await expectAccessible(page);
  await page.goto('/workouts');
  await button(page, 'Start Leg day').click();
  await page.getByRole('checkbox').first().click();
  await button(page, 'Finish').click();
  await expect(topSheet(page)).toContainText('No set is filled in');
  await expect(button(page, 'Tick all and finish')).toBeHidden();
  await button(topSheet(page), 'Discard workout').click();
  await button(page, 'Start Chest').click();
  await button(page, 'Add set: Bench press').click();
  await button(page, 'Finish').click();
  await expect(shown(page, 'No set is ticked')).toBeVisible();
  await button(page, 'Tick all and finish').click();
  await button(page, 'More actions').click();
  await button(page, 'Update the template “Chest”').click();
  await expect(shown(page, 'Template saved')).toBeVisible();
  await page.goto('/workouts');
  await button(page, 'Start Chest').click();
  await expect(field(page, 'Bench press, set 2, kg')).toHaveValue('72.5');
});

test('a past workout is logged, edited and deleted, and the free limit comes before a start', async ({
  app,
  page,
}) => {
  await app.open({
    path: '/workouts',
    weightUnit: 'lb',
    async fill(data) {
      for (let count = 0; count < 9; count += 1) {
        await data.act(logWorkout, { day: '2026-12-01' });
      }
    },
  });
  await expect(shown(page, '1 free workout left this month.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Log a past workout').click();
  await field(page, 'Name').fill('Garage');
  await field(page, 'Duration').fill('0');
  await button(page, 'Add exercise').click();
  await field(page, 'Search exercises').fill('sentadillas');
  await page.getByRole('checkbox', { name: /^Squat/ }).click();
  await field(page, 'Search exercises').fill('Sled push');
  await button(page, 'Create “Sled push”').click();
  await page.getByRole('radio', { name: 'Distance and time' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await field(page, 'Squat, set 1, lb').fill('100');
  await field(page, 'Squat, set 1, Reps').fill('5');
  await field(page, 'Sled push, set 1, mi').fill('0.25');
  await field(page, 'Sled push, set 1, Time').fill('3.30');
  await page.setViewportSize({ width: 390, height: 500 });
  await field(page, 'Note').fill('Cold');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a number from 1 to 1440.')).toBeInViewport();
  await page.setViewportSize({ width: 390, height: 844 });
  await expectAccessible(page);
  await field(page, 'Duration').fill('40');
  await button(page, 'Save').click();

  await button(page, 'Start a workout').click();
  await expect(shown(page, 'The free plan includes 10 workouts a month.')).toBeVisible();
  await page.goBack();
  await page.getByRole('tab', { name: 'History' }).click();
  await button(page, /^Garage.*1,500 lb/).click();
  await expect(shown(page, '0.25 mi · 3:30')).toBeVisible();
  await button(page, 'Edit').click();
  await field(page, 'Squat, set 3, Reps').fill('3');
  await button(page, 'Save').click();
  await expect(shown(page, '100 lb × 3')).toBeVisible();

  await button(page, 'More actions').click();
  await page.getByText('Delete', { exact: true }).click();
  await expect(shown(page, 'Workout deleted')).toBeVisible();
  await expect(button(page, /^Garage/)).toBeHidden();
  await button(page, 'Undo').click();
  await expect(button(page, /^Garage.*1,300 lb/)).toBeVisible();
});

test('a starter programme leads from Home, keeps the screen awake, and says why a weight rose', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const mark = (value: string) => (document.documentElement.dataset.awake = value);
    const request = async () => mark('yes') && { release: () => mark('no') };
    Object.defineProperty(navigator, 'wakeLock', { value: { request } });
  });
  await app.open({ path: '/programmes' });
  await button(page, /^First barbell strength/).click();
  await button(page, 'Follow this program').click();
  await button(page, 'Start Strength A').click();
  await expect(page.locator('html')).toHaveAttribute('data-awake', 'yes');
  await field(page, 'Squat, set 1, kg').fill('60');
  await button(page, 'Options for Squat').click();
  await button(page, /^Add warm-up sets/).click();
  await expect(field(page, 'Squat, set 3, kg')).toHaveValue('47.5');
  await button(page, 'Options for Squat').click();
  await button(page, 'Plate calculator').click();
  await expect(page.getByTestId('loaded-bar')).toHaveText('On each side20');
  await button(page, 'Back').click();
  await button(page, 'Finish').click();
  await button(page, 'Tick all and finish').click();
  await expect(shown(page, '900 kg')).toBeVisible();
  await expect(shown(page, 'Up from 60 kg: you made every rep')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('data-awake', 'no');

  await page.goto('/planner');
  await expect(button(page, /^Strength B.*Squat goes up to 62.5 kg/)).toBeVisible();
  await page.goto('/');
  await button(page, /^Strength B.*Squat goes up to 62.5 kg/).click();
  await expect(field(page, 'Squat, set 3, kg')).toHaveValue('62.5');
});
