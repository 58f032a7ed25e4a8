import * as v from 'valibot';

import { loadRates } from '@/data/areas/rates/load';
import type { Row, Values } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { byId } from '@/domain/collections';
import { type Minor, minor, type Money } from '@/domain/money/amount';
import { type Currency, isCurrency } from '@/domain/money/currency';
import type { Rates } from '@/domain/money/rates/rates';
import {
  categoryKindOf,
  directionOf,
  type EntryType,
  type Split,
} from '@/domain/money/transactions';
import { refuseField } from '@/domain/refusal';
import { amountRule, currencyRule, dayRule, validate } from '@/domain/validation';

import { type Account, type Category, listAccounts, listCategories } from '../lists';

/** What a person says about a transaction. Every amount is positive. */
export interface TransactionInput {
  type: EntryType;
  amount: Minor;
  /** The account's unless given. */
  currency?: Currency;
  accountId: string;
  /** In the account's currency, where that differs. Converted at the day's rate unless given. */
  accountAmount?: Minor | null;
  toAccountId?: string | null;
  /** What a transfer brought, where the currencies differ. Converted unless given. */
  toAmount?: Minor | null;
  categoryId?: string | null;
  splits?: Split[] | null;
  /** Today unless given. */
  day?: Day;
  note?: string | null;
}

export type Provenance = Pick<
  Row<'transactions'>,
  'source' | 'repeatId' | 'importId' | 'importKey'
>;
export type EnteredValues = Omit<Values<'transactions'>, keyof Provenance>;

/** What is needed to check any number of transactions without going back to the database. */
export interface Books {
  today: Day;
  accounts: Map<string, Account>;
  categories: Map<string, Category>;
  rates: Rates;
}

export async function openBooks(db: Reader, inputs: TransactionInput[]): Promise<Books> {
  const [accountList, categories] = await Promise.all([listAccounts(db), listCategories(db)]);
  const accounts = byId(accountList);
  const currencies = new Set<Currency>();
  for (const { currency, accountId, toAccountId } of inputs) {
    const held = [accountId, toAccountId].map((id) => accounts.get(id ?? '')?.currency);
    for (const code of [currency, ...held]) {
      if (code && isCurrency(code)) {
        currencies.add(code);
      }
    }
  }
  const rates = await loadRates(db, currencies);
  return { today: db.today, accounts, categories: byId(categories), rates };
}

const pricedSchema = v.object({ amount: amountRule, currency: currencyRule, day: dayRule });

function accountAt(books: Books, id: string | null | undefined, field: string): Account {
  return (
    books.accounts.get(id ?? '') ?? refuseField(field, { code: id ? 'missingRecord' : 'required' })
  );
}

function amountFor(
  books: Books,
  priced: Money & { day: Day },
  account: Account,
  field: 'accountAmount' | 'toAmount',
  given: Minor | null | undefined,
): Minor {
  if (priced.currency === account.currency) {
    return priced.amount;
  }
  if (typeof given === 'number') {
    return given > 0 ? given : refuseField(field, { code: 'notPositive' });
  }
  const converted = books.rates.convert(priced, account.currency, priced.day);
  return minor(Math.max(1, (converted ?? refuseField(field, { code: 'noRate' })).amount));
}

function filingOf(
  books: Books,
  input: TransactionInput,
): Pick<EnteredValues, 'categoryId' | 'splits'> {
  const kind = categoryKindOf(input.type);
  const parts = input.splits?.length ? input.splits : null;
  const ids = parts?.map(({ categoryId }) => categoryId) ?? [input.categoryId];
  if (!kind || (!parts && !input.categoryId)) {
    return { categoryId: null, splits: null };
  }
  const field = parts ? 'splits' : 'categoryId';
  for (const id of ids) {
    const category =
      books.categories.get(id ?? '') ?? refuseField(field, { code: 'missingRecord' });
    if (category.kind !== kind) {
      refuseField(field, { code: 'invalid' });
    }
  }
  if (parts && parts.reduce((sum, { amount }) => sum + amount, 0) !== input.amount) {
    refuseField(field, { code: 'splitsDoNotAddUp' });
  }
  return ids.length > 1
    ? { categoryId: null, splits: parts }
    : { categoryId: ids[0] ?? null, splits: null };
}

/** Checks an entry and works out what it does to its accounts, or refuses at the field. */
export function transactionValues(books: Books, input: TransactionInput): EnteredValues {
  const account = accountAt(books, input.accountId, 'accountId');
  const priced = validate(pricedSchema, {
    amount: input.amount,
    currency: input.currency ?? account.currency,
    day: input.day ?? books.today,
  });
  const moved = amountFor(books, priced, account, 'accountAmount', input.accountAmount);
  let toAmount: Minor | null = null;
  if (input.type === 'transfer') {
    const receiver = accountAt(books, input.toAccountId, 'toAccountId');
    if (receiver === account) {
      refuseField('toAccountId', { code: 'sameAccount' });
    }
    toAmount =
      receiver.currency === account.currency
        ? moved
        : amountFor(books, priced, receiver, 'toAmount', input.toAmount);
  }
  const { categoryId, splits } = filingOf(books, input);
  return {
    type: input.type,
    amount: priced.amount,
    currency: priced.currency,
    day: priced.day,
    accountId: account.id,
    accountAmount: minor(directionOf(input.type) * moved),
    toAccountId: toAmount === null ? null : (input.toAccountId ?? null),
    toAmount,
    categoryId,
    splits,
    // Search matches letter by letter, so an accent must be one character with its letter.
    note: input.note?.trim().normalize('NFC') || null,
  };
}
