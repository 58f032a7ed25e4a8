import { editTransaction } from '@/data/areas/money/ledger/transactions';
import { setLoanTerms } from '@/data/areas/money/loans/actions';
import { sharedByName } from '@/data/areas/money/people/by-name';
import { seedCategoryId } from '@/domain/money/categories';
import { ONE_PERCENT } from '@/domain/money/loans/terms';

import { sampleAccountId } from './ledger-plan';
import type { LifePart } from './life';

const FRIENDS = [['Ana', 'Luis'], ['Ana'], ['Luis'], ['Ana']];

/** The latest outings, shared with two friends, and the terms of the car's loan. */
export const samplePeople: LifePart = async (change) => {
  const outings = await change.rows('transactions', {
    where: "type = 'expense' and category_id = ? and currency = ? and splits is null",
    args: [seedCategoryId('fun'), change.settings.baseCurrency],
    orderBy: 'day desc, amount',
    limit: FRIENDS.length,
  });
  for (const [at, { id, amount }] of outings.entries()) {
    const between = [null, ...(FRIENDS[at] ?? [])].map((name) => ({ name }));
    await editTransaction(change, id, await sharedByName(change, amount, { between }));
  }
  const loanId = sampleAccountId('loan');
  const [paid] = await change.rows('transactions', {
    where: 'to_account_id = ?',
    args: [loanId],
    limit: 1,
  });
  if (paid) {
    await setLoanTerms(change, loanId, {
      yearlyRate: 6.5 * ONE_PERCENT,
      payment: paid.amount,
      categoryId: seedCategoryId('transport'),
    });
  }
};
