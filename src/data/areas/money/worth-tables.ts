import * as v from 'valibot';

import {
  amountIn,
  color,
  currency,
  day,
  icon,
  name,
  owner,
  reference,
  signedAmountIn,
} from '@/data/engine/schema/columns';
import { flag, number, optional, table, together } from '@/data/engine/schema/table';
import { integerRule } from '@/domain/validation';

export const worthTables = {
  goals: table(
    {
      name,
      ...together({ target: amountIn('currency'), currency }),
      deadline: optional(day),
      /** Where contributions come from. Without one, the goal only tracks. */
      accountId: optional(reference('accounts')),
      /** Its progress is that account's balance, and it takes no contributions. */
      follows: flag(),
      ...together({
        /** The percentage of each income that it offers to take, from that day on. */
        incomeShare: optional(number(integerRule(1, 100))),
        shareFrom: optional(day),
      }),
      icon,
      color,
      archived: flag(),
    },
    {
      recoverable: {},
    },
  ),
  goal_contributions: table(
    {
      goalId: owner('goals'),
      ...together({
        /** In the goal's currency. Negative for a withdrawal. */
        amount: signedAmountIn('goalId'),
        accountId: optional(reference('accounts')),
        /** The signed effect on the account, in the account's currency. */
        accountAmount: optional(signedAmountIn('accountId')),
      }),
      day,
    },
    {
      // A withdrawal might no longer have the money to take.
      recoverable: { where: 'amount > 0', namedAfter: 'goalId', amount: 'amount' },
    },
  ),
  net_worth_snapshots: table({
    day,
    ...together({
      baseCurrency: currency,
      total: { ...number(v.number()), currencyFrom: 'baseCurrency' },
    }),
  }),
};

type WorthTables = typeof worthTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends WorthTables {}
}
