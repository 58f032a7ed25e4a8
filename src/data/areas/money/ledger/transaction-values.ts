import * as v from 'valibot';

import type { NewValues, Row } from '@/data/engine/schema/rows';
import type { Day } from '@/domain/calendar/days';
import { type Minor, minor, type Money, ZERO } from '@/domain/money/amount';
import { tidyShares } from '@/domain/money/people/shares';
import { categoryKindOf, directionOf } from '@/domain/money/transactions';
import { refuseField } from '@/domain/refusal';
import { amountRule, currencyRule, dayRule, validate } from '@/domain/validation';

import { type Content, CONTENT_COLUMNS } from '../content-columns';
import type { PROVENANCE_COLUMNS } from '../ledger-tables';
import type { Account } from '../lists';
import type { Books } from './books';
import { contentIn } from './content';
import type { Names } from './names';

/**
 * Content with its day, which is today unless given. The currency is the account's unless given,
 * and the amounts in other currencies are converted at the day's rate.
 */
export type TransactionInput = Pick<Content, 'type' | 'amount' | 'accountId'> &
  Partial<Content> &
  Names & { day?: Day };

export type Provenance = Pick<Row<'transactions'>, keyof typeof PROVENANCE_COLUMNS>;
export type EnteredValues = Omit<NewValues<'transactions'>, keyof Provenance>;

type SecondAmount = 'accountAmount' | 'toAmount';

const contentSchema = v.object(
  Object.fromEntries(Object.entries(CONTENT_COLUMNS).map(([key, { rule }]) => [key, rule])),
) as unknown as v.GenericSchema<unknown, Content>;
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
  field: SecondAmount,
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

function filingOf(books: Books, input: TransactionInput): Pick<Content, 'categoryId' | 'splits'> {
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

function instalmentsOf(input: TransactionInput, account: Account): Content['instalments'] {
  const instalments = (input.type === 'expense' && !input.paidById && input.instalments) || null;
  return instalments && account.kind !== 'card'
    ? refuseField('instalments', { code: 'instalmentsNeedCard' })
    : instalments;
}

/** Checks an entry and works out what it does to its accounts, or refuses at the field. */
export function transactionValues(books: Books, input: TransactionInput): EnteredValues {
  const account = accountAt(books, input.accountId, 'accountId');
  const priced = validate(pricedSchema, {
    amount: input.amount,
    currency: input.currency ?? account.currency,
    day: input.day ?? books.today,
  });
  const { shares = null, paidById = null } = input.type === 'transfer' ? {} : input;
  const moved = paidById
    ? ZERO
    : amountFor(books, priced, account, 'accountAmount', input.accountAmount);
  const converted: SecondAmount[] =
    paidById || priced.currency === account.currency ? [] : ['accountAmount'];
  let toAmount: Minor | null = null;
  if (input.type === 'transfer') {
    const receiver = accountAt(books, input.toAccountId, 'toAccountId');
    if (receiver === account) {
      refuseField('toAccountId', { code: 'sameAccount' });
    }
    toAmount = moved;
    if (receiver.currency !== account.currency) {
      toAmount = amountFor(books, priced, receiver, 'toAmount', input.toAmount);
      converted.push(...(receiver.currency === priced.currency ? [] : ['toAmount' as const]));
    }
  }
  return Object.assign(contentIn(input), priced, filingOf(books, input), {
    accountAmount: minor(moved && directionOf(input.type) * moved),
    shares: tidyShares(shares),
    paidById,
    toAccountId: toAmount === null ? null : (input.toAccountId ?? null),
    toAmount,
    typedAmounts: converted.length > 0 ? converted.filter((field) => input[field]) : null,
    instalments: instalmentsOf(input, account),
    // Search matches letter by letter, so an accent must be one character with its letter.
    note: input.note?.trim().normalize('NFC') || null,
  });
}

/** The input as content that can be posted again and again, or a refusal at the field. */
export function checkedContent(books: Books, input: TransactionInput): Content {
  const { typedAmounts, ...values } = transactionValues(books, input);
  if (values.instalments) {
    refuseField('instalments', { code: 'instalmentsCannotRepeat' });
  }
  const typed = (field: SecondAmount): Minor | null =>
    typedAmounts?.includes(field) ? (input[field] ?? null) : null;
  return validate(contentSchema, {
    ...values,
    accountAmount: typed('accountAmount'),
    toAmount: typed('toAmount'),
  });
}
