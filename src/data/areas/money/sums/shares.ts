import { loadRates } from '@/data/areas/rates/load';
import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { minor, type Money, ZERO } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';
import { allocate } from '@/domain/money/rates/convert';
import type { Converted } from '@/domain/money/rates/rates';
import { type TransactionType, valueIn } from '@/domain/money/transactions';

import { listAccounts } from '../lists';

/** The columns of a `Shareable`, as JSON, for a statement that calls its transactions `t`. */
export const SHAREABLE = `json_object('day', t.day, 'type', t.type, 'amount', t.amount,
  'currency', t.currency, 'accountId', t.account_id, 'accountAmount', t.account_amount,
  'categoryId', t.category_id, 'splits', json(t.splits))`;
export type Shareable = Pick<
  Row<'transactions'>,
  'day' | 'type' | 'amount' | 'currency' | 'accountId' | 'accountAmount' | 'categoryId' | 'splits'
>;

/** What one transaction brings to one category. */
export interface Share {
  day: Day;
  type: TransactionType;
  categoryId: string | null;
  original: Money;
  converted: Converted | null;
}

/**
 * Converts each transaction once and shares the result among its categories, so that the parts of
 * a split always add up to the whole. `signOf` says whether a type adds or subtracts.
 */
export async function sharesOf(
  db: Reader,
  rows: Shareable[],
  target: Currency,
  signOf: (type: TransactionType) => number,
): Promise<Share[]> {
  if (rows.length === 0) {
    return [];
  }
  const [accounts, rates] = await Promise.all([
    listAccounts(db),
    loadRates(db, [target, ...rows.map(({ currency }) => currency)]),
  ]);
  const currencies = new Map(accounts.map(({ id, currency }) => [id, currency]));
  const shares: Share[] = [];
  for (const {
    day,
    type,
    amount,
    currency,
    accountId,
    accountAmount,
    categoryId,
    splits,
  } of rows) {
    const accountCurrency = currencies.get(accountId) ?? null;
    const value = valueIn({ day, amount, currency, accountAmount, accountCurrency }, target, rates);
    const parts = splits ?? [{ categoryId, amount }];
    const whole = value?.amount ?? ZERO;
    const sizes = splits
      ? allocate(
          whole,
          splits.map((part) => part.amount),
        )
      : [whole];
    const sign = signOf(type);
    for (const [index, part] of parts.entries()) {
      shares.push({
        day,
        type,
        categoryId: part.categoryId,
        original: { amount: minor(sign * part.amount), currency },
        converted: value && { ...value, amount: minor(sign * (sizes[index] ?? 0)) },
      });
    }
  }
  return shares;
}
