import { loadRates } from '@/data/areas/rates/load';
import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { type Minor, minor, type Money, ZERO } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';
import { ownPart } from '@/domain/money/people/shares';
import { allocate } from '@/domain/money/rates/convert';
import type { Converted } from '@/domain/money/rates/rates';
import { type TransactionType, valueIn } from '@/domain/money/transactions';

import { listAccounts } from '../lists';

/** The columns of a `Shareable`, as JSON, for a statement that calls its transactions `t`. */
export const SHAREABLE = `json_object('day', t.day, 'type', t.type, 'amount', t.amount,
  'currency', t.currency, 'accountId', t.account_id, 'accountAmount', t.account_amount,
  'categoryId', t.category_id, 'splits', json(t.splits), 'shares', json(t.shares))`;
export type Shareable = Pick<
  Row<'transactions'>,
  | 'day'
  | 'type'
  | 'amount'
  | 'currency'
  | 'accountId'
  | 'accountAmount'
  | 'categoryId'
  | 'splits'
  | 'shares'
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
 * Converts the user's own part of each transaction once and shares the result among its categories,
 * so that the parts of a split always add up to the whole. `signOf` says whether a type adds or subtracts.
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
  for (const row of rows) {
    const { day, type, amount, currency, accountId, accountAmount, splits } = ownPart(row);
    const accountCurrency = currencies.get(accountId) ?? null;
    const value = valueIn({ day, amount, currency, accountAmount, accountCurrency }, target, rates);
    const parts = splits ?? [row];
    const weights = parts.map((part) => part.amount);
    const sizesOf = (whole: Minor): Minor[] => (splits ? allocate(whole, weights) : [whole]);
    const [originals, sizes] = [sizesOf(amount), sizesOf(value?.amount ?? ZERO)];
    const sign = signOf(type);
    for (const [index, part] of parts.entries()) {
      shares.push({
        day,
        type,
        categoryId: part.categoryId,
        original: { amount: minor(sign * (originals[index] ?? 0)), currency },
        converted: value && { ...value, amount: minor(sign * (sizes[index] ?? 0)) },
      });
    }
  }
  return shares;
}
