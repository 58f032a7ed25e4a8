import { loadRates } from '@/data/areas/rates/load';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import type { Minor, Money } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';
import { type Split, type TransactionType, valueIn } from '@/domain/money/transactions';
import { allocate } from '@/domain/rates/convert';
import type { Converted } from '@/domain/rates/rates';

import { listAccounts } from '../ledger/lists';

/** The columns of a `SharedTuple`, for a statement that calls its transactions `t`. */
export const SHARED_TUPLE = `json_array(t.day, t.type, t.amount, t.currency, t.account_id,
  t.account_amount, t.category_id, json(t.splits))`;
export type SharedTuple = [
  Day,
  TransactionType,
  Minor,
  Currency,
  string,
  Minor,
  string | null,
  Split[] | null,
];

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
  tuples: SharedTuple[],
  target: Currency,
  signOf: (type: TransactionType) => number,
): Promise<Share[]> {
  if (tuples.length === 0) {
    return [];
  }
  const [accounts, rates] = await Promise.all([
    listAccounts(db),
    loadRates(db, [target, ...tuples.map((tuple) => tuple[3])]),
  ]);
  const currencies = new Map(accounts.map(({ id, currency }) => [id, currency]));
  const shares: Share[] = [];
  for (const [
    day,
    type,
    amount,
    currency,
    accountId,
    accountAmount,
    categoryId,
    splits,
  ] of tuples) {
    const accountCurrency = currencies.get(accountId) ?? null;
    const value = valueIn({ day, amount, currency, accountAmount, accountCurrency }, target, rates);
    const parts = splits ?? [{ categoryId, amount }];
    const whole = value?.amount ?? 0;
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
        original: { amount: sign * part.amount, currency },
        converted: value && { ...value, amount: sign * (sizes[index] ?? 0) },
      });
    }
  }
  return shares;
}
