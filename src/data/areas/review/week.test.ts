import { expect, test } from 'vitest';

import { addTransaction } from '@/data/areas/money/ledger/transactions';
import { seedAccountId } from '@/data/areas/settings/actions';
import { openTestApp } from '@/data/testing/test-app';

import { weekReview } from './week';

test('a week whose only expense posted itself has no spending to praise', async () => {
  const app = await openTestApp({ today: '2027-01-12' });
  const expense = { type: 'expense', accountId: seedAccountId('USD'), categoryId: 'category.food' };
  await app.act(addTransaction, { ...expense, amount: 30_000, day: '2026-12-30' });
  await app.act(addTransaction, { ...expense, amount: 999, day: '2027-01-05', source: 'repeat' });
  expect(await app.read(weekReview, '2027-01-04')).toMatchObject({
    week: { hasSpendingLogged: false },
    before: { hasSpendingLogged: true },
  });
});
