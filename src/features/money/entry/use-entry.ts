import { useRef } from 'react';

import type { TransactionInput } from '@/data/areas/money/ledger/transaction-values';
import {
  type Account,
  type Category,
  listAccounts,
  listCategories,
} from '@/data/areas/money/lists';
import { loadRates } from '@/data/areas/rates/load';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type { Minor } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';
import { type Draft, type OtherCurrencies, otherCurrencies, readDraft } from '@/domain/money/draft';
import { categoryKindOf, type EntryType } from '@/domain/money/transactions';
import type { Problems } from '@/domain/problems';
import { useText } from '@/i18n';

import { useDraft } from '../../shared/use-draft';
import { defaultsFor, type EntryStart } from './entry-start';

export interface TransactionForm {
  draft: Draft;
  accounts: Account[];
  categories: Category[];
  others: OtherCurrencies;
  /** What saving would write. An amount that has a problem reads as 0. */
  input: TransactionInput & { currency: Currency; day: string };
  problems: Problems;
  /** The amount in another currency at the day's rate, or null without one. */
  estimate: (currency: Currency) => Minor | null;
  /** A change by the user. */
  set: (patch: Partial<Draft>) => void;
  /** What the note implies gives way wherever the user has already chosen. */
  setNote: (note: string, implied: Partial<Draft>) => void;
  setType: (type: EntryType) => void;
  leave: () => void;
}

/** A second amount is dropped as soon as what it was typed for changes. */
function withConsequences(
  draft: Draft,
  patch: Partial<Draft>,
  accounts: Account[],
): Partial<Draft> {
  const currencyOf = (wanted: string | null): Currency | undefined =>
    accounts.find(({ id }) => id === wanted)?.currency;
  const next = { ...draft, ...patch };
  const followsAccount = draft.currency === (currencyOf(draft.accountId) ?? draft.currency);
  const becomesTransfer = next.type === 'transfer' && draft.type !== 'transfer';
  if (becomesTransfer || (followsAccount && next.accountId !== draft.accountId)) {
    next.currency = currencyOf(next.accountId) ?? next.currency;
  }
  const repriced = next.currency !== draft.currency || next.amount !== draft.amount;
  if (repriced || currencyOf(next.accountId) !== currencyOf(draft.accountId)) {
    next.accountAmount = '';
  }
  if (
    next.currency !== draft.currency ||
    currencyOf(next.toAccountId) !== currencyOf(draft.toAccountId)
  ) {
    next.toAmount = '';
  }
  return {
    ...patch,
    currency: next.currency,
    accountAmount: next.accountAmount,
    toAmount: next.toAmount,
  };
}

/** `given` names the fields that a link or the edited record has settled already. */
export function useEntry(start: EntryStart, initial: Draft, given: string[]): TransactionForm {
  const { format } = useText();
  const base = useAppContext().settings.baseCurrency;
  const { values: draft, set: write, leave } = useDraft(initial);
  const chosen = useRef(new Set(given));
  // Live, since the pickers can create an account or a category without leaving the form.
  const accounts = useLive(listAccounts) ?? start.accounts;
  const categories = useLive(listCategories) ?? start.categories;
  const others = otherCurrencies(draft, accounts);
  const rates = useLive(loadRates, [
    draft.currency,
    base,
    others.accountAmount ?? base,
    others.toAmount ?? base,
  ]);
  const { amounts, problems } = readDraft(draft, others, format.marks);

  const estimate = (currency: Currency | undefined): Minor | null =>
    (currency &&
      rates?.convert({ amount: amounts.amount, currency: draft.currency }, currency, draft.day)
        ?.amount) ||
    null;

  function apply(patch: Partial<Draft>): void {
    // What a saved transfer brought says nothing of another amount. One typed here stays.
    const isStale =
      (patch.amount ?? draft.amount) !== draft.amount && !chosen.current.has('toAmount');
    write(withConsequences(draft, isStale ? { ...patch, toAmount: '' } : patch, accounts));
  }

  const unchosen = (patch: Partial<Draft>): Partial<Draft> =>
    Object.fromEntries(Object.entries(patch).filter(([field]) => !chosen.current.has(field)));

  function set(patch: Partial<Draft>): void {
    for (const field of Object.keys(patch)) {
      chosen.current.add(field);
    }
    apply(patch);
  }

  function setType(type: EntryType): void {
    if (categoryKindOf(type) === categoryKindOf(draft.type)) {
      apply({ type });
      return;
    }
    chosen.current.delete('categoryId');
    apply({ ...unchosen(defaultsFor(start, type)), type, parts: [] });
  }

  const { type, currency, accountId, toAccountId, categoryId, day, note } = draft;
  const input = {
    ...amounts,
    accountAmount: amounts.accountAmount ?? estimate(others.accountAmount),
    toAmount: amounts.toAmount ?? estimate(others.toAmount),
    type,
    currency,
    accountId,
    toAccountId,
    categoryId,
    day,
    note,
  };
  const setNote = (text: string, implied: Partial<Draft>): void =>
    apply({ ...unchosen(implied), note: text });
  return {
    draft,
    accounts,
    categories,
    others,
    input,
    problems,
    estimate,
    set,
    setNote,
    setType,
    leave: () => leave('/money'),
  };
}
