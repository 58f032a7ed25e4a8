import { createHabit } from '@/data/areas/habits/actions';
import { tickHabit } from '@/data/areas/habits/ticks';
import { addTransaction } from '@/data/areas/money/ledger/transactions';
import { createTask } from '@/data/areas/tasks/actions';
import { completeTask } from '@/data/areas/tasks/completion';
import { logWorkout } from '@/data/areas/workouts/named';
import type { TestApp } from '@/data/testing/test-app';

import { expect, expectAccessible, test, TODAY } from './support/fixtures';

async function twoWeeks(app: TestApp): Promise<void> {
  const spend = (amount: number) =>
    app.act(addTransaction, {
      type: 'expense',
      amount,
      accountId: 'account.cash.USD',
      categoryId: 'category.food',
    });
  await app.openOn('2026-12-21');
  const habit = await app.act(createHabit, { name: 'Read' });
  await app.act(tickHabit, habit.id);
  await spend(5000);
  for (const day of ['2026-12-28', '2026-12-30', '2027-01-03']) {
    await app.openOn(day);
    await app.act(tickHabit, habit.id);
    await app.act(completeTask, (await app.act(createTask, { title: day })).id);
    await spend(1000);
  }
  await app.act(logWorkout, { durationMin: 45 });
  await app.openOn(TODAY);
  await spend(777);
}

test('the weekly review sets last week against the one before and leads to the planner', async ({
  app,
  page,
}) => {
  await app.open({ fill: twoWeeks });
  await page.getByRole('button', { name: 'See it' }).click();
  await expect(page.getByTestId('review-money')).toContainText('$30.00Down from $50.00Food$30.00');
  await expect(page.getByTestId('review-habits')).toContainText('43%Up from 14%Read3 of 7');
  await expect(page.getByTestId('review-tasks')).toContainText('3Up from 0');
  await expect(page.getByTestId('review-workouts')).toContainText('45 min');
  await expect(page.getByTestId('review-xp')).toContainText('Up from');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Later week' }).click();
  await expect(page.getByTestId('review-money')).toContainText('$7.77Down from $20.00');
  await page.getByRole('button', { name: 'Plan next week' }).click();
  await expect(page.getByRole('group', { name: 'Monday, January 11' })).toBeVisible();

  await page.goto('/');
  await expect(page.getByRole('button', { name: /Weekly review/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'See it' })).toBeHidden();
});
