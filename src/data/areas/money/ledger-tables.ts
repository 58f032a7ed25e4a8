import * as v from 'valibot';

import {
  amountIn,
  anyId,
  color,
  currency,
  day,
  icon,
  importId,
  name,
  note,
  position,
  reference,
  signedAmountIn,
} from '@/data/engine/schema/columns';
import { flag, oneOf, optional, partsOf, table, text, together } from '@/data/engine/schema/table';
import { ACCOUNT_KINDS } from '@/domain/money/accounts';
import { CATEGORY_KEYS, CATEGORY_KINDS } from '@/domain/money/categories';
import { MAX_SPLITS, TRANSACTION_TYPES } from '@/domain/money/transactions';

export const ledgerTables = {
  accounts: table({
    /** Null for the seeded cash account until it is renamed. */
    name: optional(name),
    kind: oneOf(ACCOUNT_KINDS),
    currency,
    /** Signed. What it held before its first entry, where no stated balance tells. */
    openingBalance: signedAmountIn('currency'),
    /** From version 1, and emptied once it has become a stated balance. */
    balanceStatedOn: optional(day),
    archived: flag(),
    position,
  }),
  categories: table({
    /** Null for a seeded category until it is renamed. */
    name: optional(name),
    seedKey: optional(oneOf(CATEGORY_KEYS)),
    kind: oneOf(CATEGORY_KINDS),
    icon,
    color,
    archived: flag(),
    position,
    /** Set on deletion: the category that took its records. */
    movedToId: optional(anyId),
  }),
  transactions: table(
    {
      ...together({
        type: oneOf(TRANSACTION_TYPES),
        amount: amountIn('currency'),
        currency,
        accountId: reference('accounts'),
        /** The signed effect on the account, in the account's currency. */
        accountAmount: signedAmountIn('accountId'),
        toAccountId: optional(reference('accounts')),
        /** What a transfer brought, in the receiving account's currency. */
        toAmount: optional(amountIn('toAccountId')),
        /** In place of a category. The parts add up to `amount`. */
        splits: optional(
          partsOf(
            { categoryId: reference('categories'), amount: amountIn('currency') },
            MAX_SPLITS,
          ),
        ),
      }),
      categoryId: optional(reference('categories')),
      day,
      note,
      source: oneOf(['manual', 'voice', 'import', 'repeat']),
      repeatId: optional(reference('repeats')),
      importId,
      /** What identifies the row in its bank file, so that importing it again adds nothing. */
      importKey: optional(text(v.string())),
    },
    {
      datedBy: 'day',
      indexes: {
        // Holds what search and its total read, so that they never walk the much wider table.
        day: '(day, created_at, type, currency, amount, note) where deleted_at is null',
        account: '(account_id, day) where deleted_at is null',
        to_account: '(to_account_id, day) where deleted_at is null and to_account_id is not null',
        category: '(category_id, day) where deleted_at is null',
        split: '(day) where deleted_at is null and splits is not null',
        currency: '(currency, day) where deleted_at is null',
      },
    },
  ),
};

type LedgerTables = typeof ledgerTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends LedgerTables {}
}
