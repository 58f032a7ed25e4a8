import type { Href } from 'expo-router';
import { useRef } from 'react';

import type { Content } from '@/data/areas/money/content-columns';
import { contentIn } from '@/data/areas/money/ledger/content';
import {
  type Account,
  type Category,
  listAccounts,
  listCategories,
} from '@/data/areas/money/lists';
import { loadRates } from '@/data/areas/rates/load';
import { useLive } from '@/data/engine/live/live';
import type { Day } from '@/domain/calendar/days';
import type { NotedPayee } from '@/domain/capture/tidy';
import { changedFields } from '@/domain/changed-fields';
import type { Minor } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';
import {
  type Draft,
  type DraftAmounts,
  type OtherCurrencies,
  otherCurrencies,
  readDraft,
  withConsequences,
} from '@/domain/money/draft';
import type { KnownPayee } from '@/domain/money/filing/payees';
import { isForOthers, sharedLike, type Sharing } from '@/domain/money/people/shares';
import {
  categoryKindOf,
  directionOf,
  type EntryType,
  rescaled,
  type Split,
} from '@/domain/money/transactions';
import type { Problems } from '@/domain/problems';
import { useText } from '@/i18n';

import { useDraft } from '../../shared/use-draft';
import {
  type EntryDraft,
  type EntryStart,
  guessedAccountId,
  usualCategoryId,
  usualReceiverId,
} from './entry-start';

export type EntryInput = Partial<Content> &
  DraftAmounts &
  Omit<Draft, keyof DraftAmounts | 'parts'>;

export interface TransactionForm<Values extends EntryDraft = EntryDraft> {
  draft: Values;
  initial: Values;
  accounts: Account[];
  categories: Category[];
  /** The categories as the form opened, the most used first. */
  mostUsed: Category[];
  others: OtherCurrencies;
  /** What saving would write. An amount that has a problem reads as 0. */
  input: EntryInput;
  /** The part of `input` that the user has changed, which is all that an edit writes. */
  changes: Partial<Content> & { day?: Day };
  problems: Problems;
  /** The amount in another currency at the day's rate, or null without one. */
  estimate: (currency: Currency | undefined) => Minor | null;
  /** A change by the user. */
  set: (patch: Partial<Values>) => void;
  /** The category that the note implies gives way to one that the user has chosen. */
  setNote: (note: string, categoryId?: string | null, payee?: NotedPayee | null) => void;
  /** A new entry takes the payee's usual category and account, unless the user has chosen them. */
  setPayee: (payee: KnownPayee | null) => void;
  setType: (type: EntryType) => void;
  leave: (fallback: Href) => void;
}

interface EntryOptions {
  /** A new entry's account is guessed afresh from its words and category, until the user picks one. */
  guessesAccount?: boolean;
  /** A link or a saved record has settled the category. */
  hasCategory?: boolean;
  /** With no category of its own, the amount is shared as these parts are. */
  sharedAs?: Split[] | null;
  /** Until the user says whose the refund is, it goes back to those who shared this purchase. */
  refundOf?: Sharing & { amount: Minor };
}

/** The draft of a transaction, a repeat or one of its occurrences. */
export function useEntry<Values extends EntryDraft>(
  start: EntryStart,
  initial: Values,
  { guessesAccount = false, hasCategory = false, sharedAs, refundOf }: EntryOptions,
): TransactionForm<Values> {
  const { format } = useText();
  const { values: draft, set: write, leave } = useDraft(initial);
  const isCategoryChosen = useRef(hasCategory);
  const isPayeeChosen = useRef(!guessesAccount);
  // Live, since the pickers can create an account or a category without leaving the form.
  const accounts = useLive(listAccounts) ?? start.accounts;
  const categories = useLive(listCategories) ?? start.categories;
  const others = otherCurrencies(draft, accounts);
  const rates = useLive(loadRates, [
    draft.currency,
    start.baseCurrency,
    others.accountAmount ?? start.baseCurrency,
    others.toAmount ?? start.baseCurrency,
  ]);

  function read(values: EntryDraft): { input: EntryInput; problems: Problems } {
    const { amounts, problems } = readDraft(
      values,
      otherCurrencies(values, accounts),
      format.marks,
    );
    const shared = sharedAs && !values.categoryId && amounts.amount > 0;
    const splits = amounts.splits ?? (shared ? rescaled(sharedAs, amounts.amount) : null);
    const filing = isForOthers(values)
      ? { splits: null, categoryId: null }
      : { splits, categoryId: splits ? null : values.categoryId };
    const named = values.type === 'transfer' ? { payeeId: null } : { payee: values.payee };
    const { shares = refundOf && sharedLike(refundOf, amounts.amount) } = values;
    const content = contentIn({ ...values, shares, ...amounts, ...filing });
    return { input: { ...content, ...named, day: values.day } as EntryInput, problems };
  }

  const { input, problems } = read(draft);
  const changes = changedFields(read(initial).input, input);

  function apply(patch: Partial<EntryDraft>): void {
    let next = withConsequences<EntryDraft>(draft, patch, accounts);
    if (guessesAccount && next.accountGuessed) {
      const isTransfer = next.type === 'transfer';
      const toAccountId = isTransfer && draft.type === 'transfer' ? next.toAccountId : null;
      const accountId = guessedAccountId(start, {
        ...next,
        toAccountId,
        size: read(next).input.amount,
      });
      // The amount was typed in this currency, whichever account pays it.
      next = withConsequences(next, { accountId, currency: next.currency }, accounts);
    }
    if (next.type !== draft.type && (next.toAccountId ?? next.accountId) === next.accountId) {
      next.toAccountId = usualReceiverId(start, next.accountId);
    }
    write({ ...patch, ...changedFields<EntryDraft>(draft, next) } as Partial<Values>);
  }

  function set(patch: Partial<Values>): void {
    isCategoryChosen.current ||= 'categoryId' in patch;
    apply('accountId' in patch ? { ...patch, accountGuessed: false } : patch);
  }

  function setNote(note: string, categoryId?: string | null, payee?: NotedPayee | null): void {
    const named = { payeeId: payee?.known?.id, payee: payee?.name };
    apply({
      note,
      ...(categoryId && !isCategoryChosen.current && { categoryId }),
      ...(!isPayeeChosen.current && named),
    });
  }

  function setPayee(payee: KnownPayee | null): void {
    isPayeeChosen.current = true;
    const kind = categoryKindOf(draft.type);
    const isOpen = kind && !isCategoryChosen.current && draft.parts.length === 0;
    const categoryId = isOpen ? payee?.usual[kind] : undefined;
    apply({ payeeId: payee?.id ?? null, payee: undefined, ...(categoryId && { categoryId }) });
  }

  function setType(type: EntryType): void {
    if (categoryKindOf(type) === categoryKindOf(draft.type)) {
      apply({ type });
    } else if (categoryKindOf(type) === categoryKindOf(initial.type)) {
      isCategoryChosen.current = hasCategory;
      const { categoryId, parts, currency, accountAmount, toAmount, toAccountId } = initial;
      const isBack = draft.type === 'transfer' && draft.toAccountId === initial.accountId;
      const accountId = isBack ? initial.accountId : draft.accountId;
      const second = accountId === initial.accountId && {
        accountId,
        currency,
        accountAmount,
        toAmount,
      };
      apply({ type, categoryId, parts, toAccountId, ...(!guessesAccount && second) });
    } else {
      isCategoryChosen.current = false;
      // Money that a saved entry brought in still arrives, once it is a transfer.
      const arrives = !guessesAccount && type === 'transfer' && directionOf(draft.type) > 0;
      const from = arrives && usualReceiverId(start, draft.accountId);
      const ends = from && { accountId: from, toAccountId: draft.accountId };
      apply({ type, categoryId: usualCategoryId(start, type), parts: [], ...ends });
    }
  }

  return {
    draft,
    initial,
    accounts,
    categories,
    mostUsed: start.categories,
    others,
    input,
    // An amount was typed in a currency, and parts for an amount, whatever has arrived since.
    changes:
      changes.amount || changes.splits
        ? { ...changes, amount: input.amount, currency: input.currency }
        : changes,
    problems,
    estimate: (currency) =>
      (currency && rates?.convert(input, currency, draft.day)?.amount) || null,
    set,
    setNote,
    setPayee,
    setType,
    leave,
  };
}
