import { expect } from 'vitest';

import { editBudget } from '@/data/areas/money/budgets/actions';
import { editCategory } from '@/data/areas/money/categories';
import { editGoal } from '@/data/areas/money/goals/actions';
import { editAccount } from '@/data/areas/money/ledger/accounts';
import { editTransaction } from '@/data/areas/money/ledger/transactions';
import { editRepeat } from '@/data/areas/money/repeats/editing';
import { editStatedBalance } from '@/data/areas/money/stated/actions';
import { editManualRate } from '@/data/areas/rates/manual';
import type { Change } from '@/data/engine/store/change';

import { allRecords } from '../records';
import { step } from './money-draws';

/** Each form's action, which is given only the fields that were touched. */
const FORMS = {
  transactions: editTransaction,
  accounts: editAccount,
  stated_balances: editStatedBalance,
  categories: editCategory,
  budgets: editBudget,
  goals: editGoal,
  repeats: editRepeat,
  manual_rates: editManualRate,
};

async function saveAll(change: Change): Promise<void> {
  for (const table of Object.keys(FORMS) as (keyof typeof FORMS)[]) {
    for (const { id } of await change.rows(table)) {
      await FORMS[table](change, id, {});
    }
  }
}

/** It takes in the records of other parts too, such as bills and matched payments. */
export const saveUntouched = step('save every form untouched', {}, async ({ act, read }) => {
  const before = await read(allRecords);
  await act(saveAll);
  expect(await read(allRecords)).toEqual(before);
});
