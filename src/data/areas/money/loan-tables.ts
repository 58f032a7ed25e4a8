import * as v from 'valibot';

import { amountIn, anyId, day, owner, signedAmountIn } from '@/data/engine/schema/columns';
import { number, optional, table, together } from '@/data/engine/schema/table';
import { ZERO } from '@/domain/money/amount';
import { MAX_YEARLY_PERCENT, ONE_PERCENT } from '@/domain/money/loans/terms';
import { because, integerRule, signedAmountRule } from '@/domain/validation';

/** Of a payment into a loan, the interest that the user gave. Null leaves it to the loan's terms. */
export const INTEREST_COLUMN = optional({
  ...signedAmountIn('toAccountId'),
  rule: v.pipe(signedAmountRule, v.minValue(ZERO, because('negative'))),
});

export const loanTables = {
  /** What makes a debt account a loan. A change of rate or payment is a further row. */
  loan_terms: table({
    accountId: owner('accounts'),
    fromDay: day,
    ...together({
      yearlyRate: number(integerRule(0, MAX_YEARLY_PERCENT * ONE_PERCENT)),
      payment: amountIn('accountId'),
    }),
    /** Where its interest is spent. It follows that category's heirs, and is no reason to keep it. */
    categoryId: optional(anyId),
  }),
};

type LoanTables = typeof loanTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends LoanTables {}
}
