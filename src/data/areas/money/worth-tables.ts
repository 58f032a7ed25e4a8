import * as v from 'valibot';

import { amount, color, currency, day, icon, name, reference } from '@/data/engine/schema/columns';
import { flag, number, optional, table } from '@/data/engine/schema/table';
import { signedAmountRule } from '@/domain/validation';

export const worthTables = {
  goals: table({
    name,
    target: amount,
    currency,
    deadline: optional(day),
    /** Where contributions come from. Without one, the goal only tracks. */
    accountId: optional(reference),
    icon,
    color,
    archived: flag(),
  }),
  goal_contributions: table(
    {
      goalId: reference,
      /** In the goal's currency. Negative for a withdrawal. */
      amount: number(signedAmountRule),
      accountId: optional(reference),
      /** The signed effect on the account, in the account's currency. */
      accountAmount: optional(number(signedAmountRule)),
      day,
    },
    { mergeTogether: [['amount', 'accountId', 'accountAmount']] },
  ),
  net_worth_snapshots: table(
    { day, baseCurrency: currency, total: number(v.number()) },
    { mergeTogether: [['baseCurrency', 'total']] },
  ),
};
