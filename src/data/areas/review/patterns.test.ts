import { expect, test } from 'vitest';

import { addHabitHistory } from '@/data/areas/habits/bulk';
import { addTransactions } from '@/data/areas/money/ledger/transactions';
import { listAccounts } from '@/data/areas/money/lists';
import { createRandom } from '@/data/areas/sample/random';
import { patternLife, PLANTED, sparseLife } from '@/data/testing/pattern-life';
import { openTestApp } from '@/data/testing/test-app';
import { addDays, weekdayOf } from '@/domain/calendar/days';
import { seedCategoryId } from '@/domain/money/categories';
import { findPattern, PATTERN_DAYS } from '@/domain/patterns/patterns';

import { patternUpTo } from './patterns';

const TODAY = '2027-01-06';
const seeds = (first, length) => Array.from({ length }, (_, at) => first + at);

test('at most 5% of lives with no link show a pattern', () => {
  const shown = seeds(7000, 100).filter((seed) => findPattern(patternLife(seed, PATTERN_DAYS)));
  expect(shown.length).toBeLessThanOrEqual(5);
});

test('a strong link is found in 90% of lives, and never in a month', () => {
  const found = (days) =>
    seeds(8000, 60).filter((seed) => {
      const planted = PLANTED[seed % PLANTED.length];
      const { factor, outcome } = findPattern(patternLife(seed, days, planted)) ?? {};
      return factor?.name === planted.factor && outcome?.name === planted.outcome;
    });
  expect(found(PATTERN_DAYS).length).toBeGreaterThanOrEqual(54);
  expect(found(29)).toEqual([]);
});

test('someone who logs only workouts and eating out is shown a strong link, and no lucky one', () => {
  const shown = (planted) =>
    seeds(9000, 100).filter((seed) => findPattern(sparseLife(seed, planted)));
  expect(shown(PLANTED[0]).length).toBeGreaterThanOrEqual(90);
  expect(shown().length).toBeLessThanOrEqual(5);
});

/** Twenty weeks of daily fares, with lunch out on the days without cooking. */
async function lifeWith(cooks) {
  const app = await openTestApp();
  const days = seeds(1, 140).map((back) => addDays(TODAY, -back));
  const cooked = days.filter(cooks);
  const [{ id: accountId }] = await app.read(listAccounts);
  const expense = (category, amount) => (day) => ({
    type: 'expense',
    day,
    amount,
    currency: 'USD',
    accountId,
    categoryId: seedCategoryId(category),
  });
  await app.act(addHabitHistory, [{ name: 'Cook', ticks: cooked.map((day) => ({ day })) }], null);
  await app.act(addTransactions, [
    ...days.map(expense('transport', 250)),
    ...days.filter((day) => !cooked.includes(day)).map(expense('food', 1200)),
  ]);
  return { cooked, pattern: await app.read(patternUpTo, TODAY) };
}

test('a pattern comes with the averages of its closed days', async () => {
  const random = createRandom(1);
  const { cooked, pattern } = await lifeWith((_, at) => at === 139 || random.chance(50));
  expect(pattern).toMatchObject({
    factor: { name: 'Cook' },
    outcome: { name: 'Food' },
    withIt: { days: cooked.length, average: 0 },
    withoutIt: { days: 140 - cooked.length, average: 1200 },
    from: '2026-08-19',
    to: '2027-01-05',
  });
});

test('cooking on weekdays and eating out at weekends is the calendar, and no pattern', async () => {
  expect((await lifeWith((day) => weekdayOf(day) < 6)).pattern).toBeNull();
});
