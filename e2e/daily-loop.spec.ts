import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { button, checkbox, field, tab } from './support/locators';

/** Reloads in the very frame that first draws the tick, before anything else can finish. */
async function tickAndReloadAtOnce(page: Page, name: string): Promise<void> {
  const reloaded = page.waitForEvent('load');
  await checkbox(page, name).evaluate((check: HTMLElement) => {
    new MutationObserver(() => check.ariaChecked === 'true' && location.reload()).observe(check, {
      attributes: true,
    });
    check.click();
  });
  await reloaded;
}

test('a new user’s day is all there after a restart, however soon it comes', async ({
  app,
  page,
}) => {
  await app.open({ fresh: true });
  await button(page, 'Get started').click();
  await button(page, 'Quick add').click();
  await field(page, 'Quick add').fill('spent 20 on lunch');
  await field(page, 'Quick add').press('Enter');
  await button(page, 'Confirm').click();
  await expect(page.getByTestId('spent-card')).toContainText('$20.00');

  await tab(page, 'Habits').click();
  await button(page, /Meditate/).click();
  await tab(page, 'Tasks').click();
  await field(page, 'Add a task').fill('Call the bank');
  await field(page, 'Add a task').press('Enter');
  await expect(checkbox(page, 'Call the bank')).toBeVisible();
  await tab(page, 'Home').click();
  await tickAndReloadAtOnce(page, 'Meditate');
  await expect(checkbox(page, 'Meditate')).toBeChecked();
  await tickAndReloadAtOnce(page, 'Call the bank');

  await tab(page, 'Workouts').click();
  await button(page, 'Start At home').click();
  const set = await page.getByRole('checkbox').first().getAttribute('aria-label');
  await field(page, `${set}, Reps`).fill('12');
  await tickAndReloadAtOnce(page, String(set));
  await expect(checkbox(page, String(set))).toBeChecked();
  await expect(field(page, `${set}, Reps`)).toHaveValue('12');
  await button(page, 'Finish').click();
  await button(page, 'Finish with ticked sets only').click();
  await expect(page.getByText('Workout finished')).toBeVisible();

  await page.goto('/');
  // 2 for the expense, 10 for the habit, 5 for the task and 15 for the workout.
  await expect(page.getByText('32 / 200 XP')).toBeVisible();
  await tab(page, 'Money').click();
  await expect(button(page, /Lunch.*\$20\.00/i)).toBeVisible();
  await tab(page, 'Tasks').click();
  await expect(checkbox(page, 'Call the bank')).toBeChecked();
  await tab(page, 'Habits').click();
  await expect(checkbox(page, 'Meditate, Today')).toBeChecked();
  await tab(page, 'Workouts').click();
  await expect(button(page, /^At home.*Today/)).toBeVisible();
});

test.describe('on a desktop', () => {
  test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false });

  async function tabTo(page: Page, name: string): Promise<void> {
    const focusedName = () =>
      page.evaluate(() => document.activeElement?.ariaLabel ?? document.activeElement?.textContent);
    for (let presses = 0; presses < 60 && (await focusedName()) !== name; presses += 1) {
      await page.keyboard.press('Tab');
    }
    expect(await focusedName()).toBe(name);
  }

  test('the keyboard alone logs an expense and a habit, and a sheet gives its focus back', async ({
    app,
    page,
  }) => {
    async function press(name: string, key = 'Enter'): Promise<void> {
      await expect(page.getByLabel(name).or(page.getByText(name)).first()).toBeAttached();
      await tabTo(page, name);
      await page.keyboard.press(key);
    }
    await app.open({ fresh: true });
    await press('Get started');
    await press('Add transaction');
    await expect(field(page, 'Amount')).toBeFocused();
    await page.keyboard.type('12.5');
    await press('Date: Today');
    await press('Yesterday', 'Space');
    await expect(button(page, 'Date: Yesterday')).toBeFocused();
    await press('Save');
    await expect(page.getByTestId('spent-card')).toContainText('$12.50');
    await expect(button(page, 'Add transaction')).toBeFocused();

    await press('Habits');
    await press('Add habit');
    await expect(field(page, 'Name')).toBeFocused();
    await page.keyboard.type('Stretch');
    await press('Save');
    await press('Stretch, Today', 'Space');
    await expect(checkbox(page, 'Stretch, Today')).toBeChecked();
  });
});
