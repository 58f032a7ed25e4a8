import type { Day } from '../calendar/days';
import { type Minor, minor, type Money } from './amount';
import type { CategoryKind } from './categories';
import type { Currency } from './currency';
import { allocate } from './rates/convert';
import { type Converted, exactly, type Rates } from './rates/rates';

export const ENTRY_TYPES = ['expense', 'income', 'transfer', 'refund'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];
/** An adjustment comes from a file or states a person's debt, and is neither spending nor income. */
export const TRANSACTION_TYPES = [...ENTRY_TYPES, 'adjustment'] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const MAX_SPLITS = 50;

export interface Split {
  categoryId: string;
  amount: Minor;
}

/** The same parts, in the same proportions, of another amount. One too small to show drops out. */
export function rescaled(splits: Split[], amount: Minor): Split[] {
  const shares = allocate(
    amount,
    splits.map((part) => part.amount),
  );
  return splits.flatMap((part, at) => (shares[at] ? [{ ...part, amount: shares[at] }] : []));
}

interface Filing {
  categoryId: string | null;
  splits: Split[] | null;
}

/** Moves each part to the category that `heirOf` gives, if any. Parts that meet become one. */
export function refiled(
  { categoryId, splits }: Filing,
  heirOf: (categoryId: string | null) => string | undefined,
): Filing {
  if (!splits) {
    return { categoryId: heirOf(categoryId) ?? categoryId, splits };
  }
  const sums = new Map<string, Minor>();
  for (const part of splits) {
    const id = heirOf(part.categoryId) ?? part.categoryId;
    sums.set(id, minor((sums.get(id) ?? 0) + part.amount));
  }
  const parts = [...sums].map(([id, amount]) => ({ categoryId: id, amount }));
  return parts.length > 1
    ? { categoryId: null, splits: parts }
    : { categoryId: parts[0]?.categoryId ?? null, splits: null };
}

/** Null for what is neither spending nor income. A refund goes back to its expense category. */
export function categoryKindOf(type: TransactionType): CategoryKind | null {
  if (type === 'transfer' || type === 'adjustment') {
    return null;
  }
  return type === 'income' ? 'income' : 'expense';
}

/** Whether money leaves the account (-1) or enters it (1). */
export function directionOf(type: EntryType): 1 | -1 {
  return type === 'income' || type === 'refund' ? 1 : -1;
}

export interface Priced extends Money {
  day: Day;
  accountAmount: Minor;
  accountCurrency: Currency | null;
}

/** A transaction's size in `target`: what the account really moved by, if it did, else at its day's rate. */
export function valueIn(priced: Priced, target: Currency, rates: Rates): Converted | null {
  if (priced.amount === 0) {
    return exactly(priced.amount);
  }
  return priced.currency !== target && priced.accountCurrency === target && priced.accountAmount
    ? exactly(minor(Math.abs(priced.accountAmount)))
    : rates.convert(priced, target, priced.day);
}

/** How much of `whole`, an entry's size in any currency, its parts in these categories make up. */
export function shareIn(
  categoryIds: string[],
  parts: { categoryId?: string | null; amount: Minor }[],
  whole: Minor,
): Minor {
  return minor(
    allocate(
      whole,
      parts.map(({ amount }) => amount),
    )
      .filter((_, index) => categoryIds.includes(parts[index]?.categoryId ?? ''))
      .reduce((sum, share) => sum + share, 0),
  );
}
