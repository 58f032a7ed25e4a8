import { type EntryChoices, entryChoices } from '@/data/areas/money/ledger/recent';
import type { Transaction } from '@/data/areas/money/ledger/transactions';
import type { Reader } from '@/data/engine/store/reader';
import { type Day, isDay } from '@/domain/calendar/days';
import { mainAccount } from '@/domain/money/accounts';
import { minor, ZERO } from '@/domain/money/amount';
import { isCurrency } from '@/domain/money/currency';
import { type Draft, otherCurrencies } from '@/domain/money/draft';
import { categoryKindOf, type EntryType } from '@/domain/money/transactions';
import type { NumberFormats } from '@/i18n/number-formats';

/** What a link may fill in. `amount` is text as it would be typed. */
export type EntryParams = Partial<
  Record<
    | 'id'
    | 'type'
    | 'amount'
    | 'currency'
    | 'accountId'
    | 'toAccountId'
    | 'categoryId'
    | 'day'
    | 'note',
    string
  >
>;

export interface EntryStart extends EntryChoices {
  edited: Transaction | null;
}

const TYPES: EntryType[] = ['expense', 'income', 'transfer', 'refund'];

export async function entryStart(db: Reader, id: string | undefined): Promise<EntryStart> {
  const [choices, edited] = await Promise.all([
    entryChoices(db),
    id ? db.find('transactions', id) : null,
  ]);
  return { ...choices, edited };
}

/** The accounts and category that an entry of this type starts with: those of the last such entry. */
export function defaultsFor(
  { accounts, categories, last, defaultAccountId }: EntryChoices,
  type: EntryType,
): Pick<Draft, 'accountId' | 'toAccountId' | 'categoryId'> {
  const recent = last[type === 'refund' ? 'expense' : type];
  // Pay rarely lands on the card that paid for lunch, and no card pays off a loan.
  const main = type === 'income' || type === 'transfer' ? mainAccount(accounts) : undefined;
  const accountId = recent?.accountId ?? main?.id ?? defaultAccountId ?? '';
  const other = accounts.find(({ id, archived }) => !archived && id !== accountId);
  const usual = categories.find(({ kind, archived }) => !archived && kind === categoryKindOf(type));
  return {
    accountId,
    toAccountId: recent?.toAccountId ?? other?.id ?? null,
    categoryId: recent?.categoryId ?? usual?.id ?? null,
  };
}

export function newDraft(
  choices: EntryChoices,
  params: EntryParams,
  today: Day,
  base: string,
): Draft {
  const type = TYPES.find((known) => known === params.type) ?? 'expense';
  const defaults = defaultsFor(choices, type);
  const accountOf = (wanted?: string | null) => choices.accounts.find(({ id }) => id === wanted);
  const toAccountId = accountOf(params.toAccountId)?.id;
  const payer = mainAccount(choices.accounts.filter(({ id }) => id !== toAccountId));
  const usual = toAccountId ? (payer?.id ?? defaults.accountId) : defaults.accountId;
  const account = accountOf(params.accountId) ?? accountOf(usual);
  const category = choices.categories.find(
    ({ id, kind }) => id === params.categoryId && kind === categoryKindOf(type),
  );
  return {
    type,
    amount: params.amount ?? '',
    currency:
      params.currency && isCurrency(params.currency)
        ? params.currency
        : (account?.currency ?? base),
    accountId: account?.id ?? '',
    accountAmount: '',
    toAccountId:
      toAccountId ??
      (defaults.toAccountId === account?.id ? defaults.accountId : defaults.toAccountId),
    toAmount: '',
    categoryId: category?.id ?? defaults.categoryId,
    parts: [],
    day: params.day && isDay(params.day) ? params.day : today,
    note: params.note ?? '',
  };
}

export function draftOf(row: Transaction, choices: EntryChoices, format: NumberFormats): Draft {
  const [first, ...others] = row.splits ?? [];
  const filedUnder = first?.categoryId ?? row.categoryId;
  const draft: Draft = {
    type: TYPES.find((known) => known === row.type) ?? 'expense',
    amount: format.amountInput(row.amount, row.currency),
    currency: row.currency,
    accountId: row.accountId,
    accountAmount: '',
    toAccountId: row.toAccountId,
    toAmount: '',
    categoryId: choices.categories.some(({ id }) => id === filedUnder) ? filedUnder : null,
    parts: others.map(({ categoryId, amount }) => ({
      categoryId,
      amount: format.amountInput(amount, row.currency),
    })),
    day: row.day,
    note: row.note ?? '',
  };
  const { accountAmount, toAmount } = otherCurrencies(draft, choices.accounts);
  return {
    ...draft,
    accountAmount: accountAmount
      ? format.amountInput(minor(Math.abs(row.accountAmount)), accountAmount)
      : '',
    toAmount: toAmount ? format.amountInput(row.toAmount ?? ZERO, toAmount) : '',
  };
}
