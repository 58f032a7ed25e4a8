import fc from 'fast-check';
import { test } from 'vitest';

import { addTransaction } from '@/data/areas/money/ledger/transactions';
import { seedAccountId } from '@/data/areas/settings/actions';
import { addDays } from '@/domain/calendar/days';
import { seedCategoryId } from '@/domain/money/categories';

import { HABITS_PART } from './habits';
import { expectLivesToMatch } from './life';
import { WORKOUTS_PART } from './workouts';

const LUNCH = {
  type: 'expense',
  amount: 900,
  currency: 'USD',
  accountId: seedAccountId('USD'),
  categoryId: seedCategoryId('food'),
};

/** Gives the links something to follow: late expenses, and workouts that come, move and go. */
const EVIDENCE = {
  ...WORKOUTS_PART,
  steps: fc.oneof(
    WORKOUTS_PART.steps,
    fc.nat(5).map((back) => ({
      title: `spend ${back} days ago`,
      run: ({ act, today }) => act(addTransaction, { ...LUNCH, day: addDays(today, -back) }),
    })),
  ),
};

test('habits are the model’s through changes of every term, Undo and other devices', async () => {
  await expectLivesToMatch([HABITS_PART, EVIDENCE], { seed: 1, lives: 6, steps: 60 });
}, 600_000);
