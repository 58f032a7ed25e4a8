import type { Day } from '../calendar/days';
import { type Converted, exactly, type Rates } from '../rates/rates';
import type { Minor, Money } from './amount';
import type { CategoryKind } from './categories';
import type { Currency } from './currency';

export const TRANSACTION_TYPES = ['expense', 'income', 'transfer', 'refund', 'adjustment'] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];
/** An adjustment comes only from setting an account's balance. */
export type EntryType = Exclude<TransactionType, 'adjustment'>;

export const MAX_SPLITS = 50;

export interface Split {
  categoryId: string;
  amount: Minor;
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

/** A transaction's size in `target`: what the account really moved by, else at its day's rate. */
export function valueIn(priced: Priced, target: Currency, rates: Rates): Converted | null {
  return priced.currency !== target && priced.accountCurrency === target
    ? exactly(Math.abs(priced.accountAmount))
    : rates.convert(priced, target, priced.day);
}
