import type { Locator, Page } from '@playwright/test';

import { createHabit } from '@/data/areas/habits/actions';
import { tickHabit } from '@/data/areas/habits/ticks';
import { createTask } from '@/data/areas/tasks/actions';
import { logWorkout } from '@/data/areas/workouts/named';

import { expect, expectAccessible, test } from './support/fixtures';
import { button, checkbox, field } from './support/locators';

const streak = (page: Page, count: number): Locator =>
  page.getByRole('img', { name: `Streak: ${count}`, exact: true });

test('acceptance 3: a missed day shows a streak of 0, until it is backfilled', async ({
  app,
  page,
}) => {
  await app.open({
    today: '2027-01-05',
    async fill({ act }) {
      const { id } = await act(createHabit, { name: 'Meditate' });
      for (const day of ['2027-01-02', '2027-01-03', '2027-01-04']) {
        await act(tickHabit, id, day);
      }
    },
  });
  await expect(streak(page, 3)).toBeVisible();
  await app.reopenOn('2027-01-06');
  await expect(streak(page, 0)).toBeVisible();

  await checkbox(page, 'Meditate').click();
  await expect(page.getByText('Meditate · streak 1')).toBeVisible();
  await page.reload();
  await expect(checkbox(page, 'Meditate')).toBeChecked();

  await page.getByRole('tab', { name: 'Habits' }).click();
  await checkbox(page, 'Meditate, Tuesday').click();
  await expect(streak(page, 5)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(streak(page, 1)).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Meditate Streak/).click();
  await button(page, 'Tuesday, January 5, not done').click();
  await button(page, 'Skip this day').click();
  await expect(page.getByRole('group', { name: 'Current streak: 4 days' })).toBeVisible();
  await button(page, 'Pause').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Pause' }).click();
  await expect(button(page, 'Resume')).toBeVisible();
  await app.reopenOn('2027-01-20');
  await expect(page.getByRole('group', { name: 'Current streak: 4' })).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 4: a sixth habit opens the paywall and is not created', async ({ app, page }) => {
  await app.open({
    path: '/habits',
    async fill({ act }) {
      for (const name of ['One', 'Two', 'Three', 'Four', 'Five']) {
        await act(createHabit, { name });
      }
    },
  });
  await button(page, 'Add habit').click();
  await field(page, 'Name').fill('Six');
  await button(page, 'Save').click();
  await expect(page.getByText('The free plan includes 5 habits.')).toBeVisible();
  await page.goBack();
  await expect(field(page, 'Name')).toHaveValue('Six');
  await page.goto('/');
  await expect(page.getByTestId('habits-card').getByRole('checkbox')).toHaveCount(5);
  await expect(checkbox(page, 'Six')).toHaveCount(0);
});

test('a habit with a unit is made, filled in, edited, archived and deleted', async ({
  app,
  page,
}) => {
  await app.open({ path: '/habits' });
  await button(page, 'New habit').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('This can’t be empty.');
  await field(page, 'Name').fill('Run');
  await field(page, 'Target per day').fill('40');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a number from 1 to 31.');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await field(page, 'Target per week').fill('12,5');
  await field(page, 'Unit').fill('km');
  await button(page, 'Save').click();

  await checkbox(page, 'Run, Today').click();
  await field(page, 'Total for the day').fill('5.25');
  await page.keyboard.press('Enter');
  await button(page, /5\.25 of 12\.5 km this week/).click();
  await button(page, 'Edit habit').click();
  await field(page, 'Target per week').fill('5');
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Current streak: 1' })).toBeVisible();

  await button(page, 'More actions').click();
  await button(page, 'Archive').click();
  await button(page, 'Archived').click();
  await button(page, 'Unarchive Run').click();
  await button(page, 'Back').click();
  await button(page, /^Run /).click();
  await button(page, 'More actions').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Build a habit')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(streak(page, 1)).toBeVisible();
});

test('habits tick themselves from workouts and from days without spending', async ({
  app,
  page,
}) => {
  await app.open({
    path: '/habits',
    today: '2027-01-04',
    fill: ({ act }) => act(logWorkout, { durationMin: 30 }),
  });
  await button(page, 'Work out').click();
  await expect(checkbox(page, 'Work out, Today')).toBeChecked();
  await button(page, 'No eating out').click();
  await expect(checkbox(page, 'No eating out, Today')).not.toBeChecked();

  await app.reopenOn('2027-01-07');
  await expect(checkbox(page, 'No eating out, Monday')).toBeChecked();
  await expect(checkbox(page, 'No eating out, Tuesday')).not.toBeChecked();
  await expectAccessible(page);
  await checkbox(page, 'Wed, Jan 6').click();
  await button(page, 'I didn’t spend').click();
  await expect(checkbox(page, 'No eating out, Tuesday')).toBeChecked();
  await expect(checkbox(page, 'No eating out, Wednesday')).not.toBeChecked();
  await expect(page.getByText('Did you keep')).toHaveCount(0);
});

/** Drags the row at `from` onto the row at `to` with a finger. */
async function dragRow(page: Page, from: number, to: number): Promise<void> {
  const [start, end] = await Promise.all(
    [from, to].map((at) => page.getByTestId('grip').nth(at).boundingBox()),
  );
  const session = await page.context().newCDPSession(page);
  const steps = 12;
  for (let step = 0; step <= steps; step += 1) {
    const point = { x: start!.x + 20, y: start!.y + 26 + ((end!.y - start!.y) * step) / steps };
    await session.send('Input.dispatchTouchEvent', {
      type: step ? 'touchMove' : 'touchStart',
      touchPoints: [point],
    });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a routine is ordered by dragging, and its run survives a restart', async ({ app, page }) => {
  await app.open({
    path: '/habits?tab=routines',
    async fill({ act }) {
      await act(createHabit, { name: 'Stretch' });
      await act(createTask, { title: 'Post the letter' });
    },
  });
  await button(page, 'New routine').click();
  await field(page, 'Name').fill('Morning');
  await field(page, 'New step').fill('Make the bed');
  await page.keyboard.press('Enter');
  await button(page, 'Add a habit').click();
  await page.getByRole('radio', { name: 'Stretch' }).click();
  await button(page, 'Add a task').click();
  await page.getByRole('radio', { name: 'Post the letter' }).click();
  const rows = page.getByTestId('order-row');
  await expect(rows).toHaveText([/bed/, /Stretch/, /Post/]);
  await expectAccessible(page);
  await dragRow(page, 0, 2);
  await expect(rows).toHaveText([/Stretch/, /Post/, /bed/]);
  await button(page, 'Options for Post the letter').click();
  await button(page, 'Move up').click();
  await button(page, 'Save').click();

  await button(page, /^Morning Next: Post the letter/).click();
  await checkbox(page, 'Post the letter').click();
  await checkbox(page, 'Stretch').click();
  await expect(page.getByText('2 of 3 done')).toBeVisible();
  await page.reload();
  await expect(page.getByText('2 of 3 done')).toBeVisible();
  await expectAccessible(page);

  await app.reopenOn('2027-01-07');
  await expect(page.getByText('0 of 2 done')).toBeVisible();
  await page.goto('/');
  await expect(streak(page, 1)).toBeVisible();
});

test('quick taps all count toward a target, and a double tap ticks a weekly habit once', async ({
  app,
  page,
}) => {
  await app.open({
    async fill({ act }) {
      await act(createHabit, { name: 'Water', target: 8 });
      await act(createHabit, { name: 'Swim', frequency: 'weekly', target: 3 });
    },
  });
  for (const name of ['Swim', 'Water']) {
    // All three land before the first is saved, as they can on a busy phone.
    await checkbox(page, name).evaluate((ring: HTMLElement) => {
      ring.click();
      ring.click();
      ring.click();
    });
  }
  await expect(button(page, /^Water · 3 of 8/)).toBeVisible();
  await expect(button(page, /^Swim · 1 of 3/)).toBeVisible();
});

test('a timer runs on through a restart, and a note ticks nothing', async ({ app, page }) => {
  await app.open({
    path: '/habits',
    fill: ({ act }) => act(createHabit, { name: 'Piano', unit: 'min', target: 30 }),
  });
  await checkbox(page, 'Piano, Today').click();
  await button(page, 'Start timer').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await app.reopenOn('2027-01-06', '12:50');
  await button(page, /^Piano/).click();
  await button(page, 'Stop').click();
  await expect(page.getByText('20 of 30 min').last()).toBeVisible();

  await button(page, 'Tuesday, January 5, not done').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Add a note' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Away');
  await button(page, 'Save note').click();
  await page.getByRole('dialog', { name: 'Piano' }).getByRole('button', { name: 'Close' }).click();
  await expect(button(page, 'Tuesday, January 5, not done, with a note')).toBeVisible();
});

test('a habit becomes a limit, and a cost shows the money saved', async ({ app, page }) => {
  await app.open({ path: '/habits', fill: ({ act }) => act(createHabit, { name: 'No smoking' }) });
  await button(page, /^No smoking/).click();
  await button(page, 'Edit habit').click();
  await checkbox(page, 'Cut down or quit').click();
  await field(page, 'Cost of one').fill('0.50');
  await field(page, 'How many you used to have').fill('20');
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Money saved: $0.00' })).toBeVisible();
  await app.reopenOn('2027-01-09');
  await expect(page.getByRole('group', { name: 'Money saved: $30.00' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Without a slip: 3 days' })).toBeVisible();
});
