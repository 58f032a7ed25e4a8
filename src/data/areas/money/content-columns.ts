import { tagIds } from '@/data/areas/tags/tables';
import { amountIn, currency, note, reference } from '@/data/engine/schema/columns';
import {
  type Columns,
  flag,
  json,
  oneOf,
  optional,
  partsOf,
  together,
  type ValuesOf,
} from '@/data/engine/schema/table';
import { instalmentsSchema } from '@/domain/money/instalments/terms';
import { ENTRY_TYPES, MAX_SPLITS } from '@/domain/money/transactions';

import { INTEREST_COLUMN } from './loan-tables';
import { SHARES_COLUMN } from './people-tables';

const PAYMENT = {
  type: oneOf(ENTRY_TYPES),
  amount: amountIn('currency'),
  currency,
  accountId: reference('accounts'),
  /** What the account was charged, in another currency. Null follows the day's rate. */
  accountAmount: optional(amountIn('accountId')),
  /** The person whose money moved. The account's then does not. */
  paidById: optional(reference('people')),
  /** The app picked the account, so the record teaches it nothing. */
  accountGuessed: flag(),
  toAccountId: optional(reference('accounts')),
  /** What a transfer brought, in another currency. Null follows the day's rate. */
  toAmount: optional(amountIn('toAccountId')),
  /** In place of a category. The parts add up to `amount`. */
  splits: optional(
    partsOf({ categoryId: reference('categories'), amount: amountIn('currency') }, MAX_SPLITS),
  ),
  categoryId: optional(reference('categories')),
};

/** Each of these is valid whatever the others hold. */
export const DETAIL_COLUMNS = {
  instalments: optional(json(instalmentsSchema)),
  loanInterest: INTEREST_COLUMN,
  note,
  payeeId: optional(reference('payees')),
  shares: SHARES_COLUMN,
  tagIds,
};

export type Details = ValuesOf<typeof DETAIL_COLUMNS>;

/** What a person says about a payment, apart from its day. Every amount is positive. */
export type Content = ValuesOf<typeof PAYMENT> & Details;

export const CONTENT_COLUMNS = { ...together(PAYMENT), ...DETAIL_COLUMNS };
export const PAYMENT_KEYS = Object.keys(PAYMENT) as (keyof typeof PAYMENT)[];
export const CONTENT_KEYS = Object.keys(CONTENT_COLUMNS) as (keyof Content)[];

/**
 * For a table that holds some of the payment's columns in its own way. Its type and filing
 * merge apart from its amount and accounts, so the table must `mend` a merged row.
 */
export function contentColumnsWith<Own extends Columns>(
  own: Own,
): Omit<typeof CONTENT_COLUMNS, keyof Own> & Own {
  const payment = { ...PAYMENT, ...own };
  const { type, categoryId, splits, ...moved } = payment;
  return {
    ...payment,
    ...together(moved),
    ...together({ type, categoryId, splits }),
    ...DETAIL_COLUMNS,
  };
}
