import { repeatSchema } from '@/domain/calendar/repeat';

import { amount, currency, day, note, reference } from '../database/columns';
import { flag, json, oneOf, optional, table } from '../database/table';

export const budgetTables = {
  budgets: table({ categoryId: reference, rollover: flag() }),
  /** A budget's limit from one month on, so that changing it never rewrites past months. */
  budget_limits: table(
    { budgetId: reference, fromMonth: day, amount, currency },
    { mergeTogether: [['amount', 'currency']] },
  ),
  repeats: table(
    {
      type: oneOf(['expense', 'income', 'transfer']),
      amount,
      currency,
      accountId: reference,
      toAccountId: optional(reference),
      toAmount: optional(amount),
      categoryId: optional(reference),
      note,
      schedule: json(repeatSchema),
      startsOn: day,
      endsOn: optional(day),
      /** Otherwise each occurrence waits for confirmation. */
      postsItself: flag(),
    },
    { mergeTogether: [['type', 'amount', 'currency', 'accountId', 'toAccountId', 'toAmount']] },
  ),
};
