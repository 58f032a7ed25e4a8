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

test('the weekly review sets last week against the usual one and leads to the planner', async ({
  app,
  page,
}) => {
  await app.open({ fill: twoWeeks });
  await page.getByRole('button', { name: 'See it' }).click();
  const headline = page.getByTestId('review-headline');
  await expect(headline).toHaveText('You trained once and spent $20 less than in a usual week.');
  await expect(page.getByTestId('review-money')).toContainText('$30.00 spent');
  await expect(page.getByTestId('review-habits')).toContainText('42%Read3 of 7');
  await expect(page.getByTestId('review-highlights')).toContainText('45 min3 tasks finished');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Later week' }).click();
  await expect(page.getByTestId('review-money')).toContainText('$7.77 spent');
  await page.getByRole('button', { name: 'Plan next week' }).click();
  await expect(page.getByText('Jan 11 – Jan 17')).toBeVisible();

  await page.goto('/');
  await expect(page.getByRole('button', { name: /Weekly review/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'See it' })).toBeHidden();
});
