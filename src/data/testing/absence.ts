import { createHabit, NEW_HABIT } from '@/data/areas/habits/actions';
import { tickHabit } from '@/data/areas/habits/ticks';
import { createAccount } from '@/data/areas/money/ledger/accounts';
import { createRepeat } from '@/data/areas/money/repeats/rules';
import { createTask } from '@/data/areas/tasks/actions';
import { addDays, asDay, type Day } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';

import type { TestApp } from './test-app';

export const LEFT_ON: Day = asDay('2027-02-03');
export const BACK_ON: Day = asDay('2027-02-17');

/**
 * Someone who stops on `LEFT_ON` with 2,400 in Checking and a streak of three. Rent of 600, a phone
 * bill of 30 and eleven tasks fall due before `BACK_ON`.
 */
export async function leaveLife(app: TestApp): Promise<void> {
  await app.openOn(addDays(LEFT_ON, -2));
  const { baseCurrency: currency } = app.store.context.settings;
  const openingBalance = minor(240_000);
  await app.act(
    createAccount,
    { name: 'Checking', kind: 'bank', currency, openingBalance },
    'bank',
  );
  for (const [note, amount, nextOn] of [
    ['Rent', 60_000, '2027-02-10'],
    ['Phone', 3000, '2027-02-14'],
  ] as const) {
    await app.act(createRepeat, {
      type: 'expense',
      amount: minor(amount),
      currency,
      accountId: 'bank',
      categoryId: 'category.bills',
      note,
      schedule: { unit: 'month', interval: 1 },
      postsItself: false,
      nextOn: asDay(nextOn),
    });
  }
  for (let at = 1; at <= 11; at += 1) {
    await app.act(createTask, { title: `Task ${at}`, dueDay: addDays(LEFT_ON, at), priority: 1 });
  }
  const habit = await app.act(createHabit, { ...NEW_HABIT, name: 'Read' });
  for (const daysLeft of [2, 1, 0]) {
    await app.openOn(addDays(LEFT_ON, -daysLeft));
    await app.act(tickHabit, habit.id);
  }
}
