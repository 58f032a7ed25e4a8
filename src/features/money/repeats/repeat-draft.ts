import { type EntryChoices, entryChoices } from '@/data/areas/money/ledger/recent';
import type { RuleInput } from '@/data/areas/money/repeats/rules';
import { findRule, type Rule } from '@/data/areas/money/repeats/terms';
import { nextScheduled } from '@/data/areas/money/repeats/views';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { MONTHLY } from '@/domain/calendar/repeat';
import { mainAccount } from '@/domain/money/accounts';
import type { Currency } from '@/domain/money/currency';
import type { NumberFormats } from '@/i18n/number-formats';

import { defaultsFor } from '../entry/entry-start';

/** The repeat form's content. Amounts are the text as typed. */
export interface RepeatDraft extends Required<
  Omit<RuleInput, 'amount' | 'toAmount' | 'note' | 'splits' | 'accountAmount' | 'accountGuessed'>
> {
  amount: string;
  toAmount: string;
  note: string;
}

export interface RepeatStart extends EntryChoices {
  rule: Rule | null;
  nextOn: Day;
  baseCurrency: Currency;
}

export async function repeatStart(db: Reader, id: string | undefined): Promise<RepeatStart> {
  const [choices, rule] = await Promise.all([entryChoices(db), id ? findRule(db, id) : null]);
  const nextOn = (rule && (await nextScheduled(db, rule))) ?? db.today;
  return { ...choices, rule, nextOn, baseCurrency: db.settings.baseCurrency };
}

export function repeatDraftOf(start: RepeatStart, format: NumberFormats): RepeatDraft {
  const { rule, nextOn, accounts } = start;
  const currencyOf = (wanted: string | null): Currency =>
    accounts.find(({ id }) => id === wanted)?.currency ?? start.baseCurrency;
  if (rule) {
    return {
      ...rule,
      nextOn,
      amount: format.amountInput(rule.amount, rule.currency),
      toAmount: rule.toAmount
        ? format.amountInput(rule.toAmount, currencyOf(rule.toAccountId))
        : '',
      note: rule.note ?? '',
    };
  }
  const defaults = defaultsFor(start, 'expense');
  // Rent should not start out in the currency of the last holiday lunch.
  const accountId = mainAccount(accounts)?.id ?? defaults.accountId;
  const bills = start.categories.find(({ seedKey, archived }) => seedKey === 'bills' && !archived);
  return {
    accountId,
    toAccountId: accounts.find(({ id, archived }) => !archived && id !== accountId)?.id ?? null,
    categoryId: bills?.id ?? defaults.categoryId,
    type: 'expense',
    amount: '',
    toAmount: '',
    currency: currencyOf(accountId),
    note: '',
    schedule: MONTHLY,
    nextOn,
    endsOn: null,
    postsItself: true,
  };
}
