import type { Day } from '../calendar/days';
import type { NumberMarks } from '../decimal';
import type { Problems } from '../problems';
import { type Minor, minor, parseAmount, sumOf, ZERO } from './amount';
import { evaluateAmount } from './arithmetic';
import type { Currency } from './currency';
import type { Sharing } from './people/shares';
import type { EntryType, Split } from './transactions';

/** A further part of a split. The draft's own category takes whatever these leave. */
export interface DraftPart {
  categoryId: string;
  amount: string;
}

/** The entry form's content. Amounts are the text as typed. */
export interface Draft {
  type: EntryType;
  amount: string;
  currency: Currency;
  accountId: string;
  /** Empty to follow the day's rate. */
  accountAmount: string;
  toAccountId: string | null;
  /** Empty to follow the day's rate. */
  toAmount: string;
  categoryId: string | null;
  parts: DraftPart[];
  day: Day;
  note: string;
}

export interface DraftAmounts {
  amount: Minor;
  accountAmount: Minor | null;
  toAmount: Minor | null;
  splits: Split[] | null;
}

/** The currencies in which the draft needs a second amount, where they differ from its own. */
export interface OtherCurrencies {
  accountAmount?: Currency;
  toAmount?: Currency;
}

export function otherCurrencies(
  draft: Pick<Draft, 'type' | 'currency' | 'accountId' | 'toAccountId'> & Sharing,
  accounts: { id: string; currency: Currency }[],
): OtherCurrencies {
  const [from, to] = [draft.accountId, draft.type === 'transfer' && draft.toAccountId].map(
    (wanted) => accounts.find(({ id }) => id === wanted)?.currency,
  );
  return {
    accountAmount:
      from === draft.currency || (draft.paidById && draft.type !== 'transfer') ? undefined : from,
    toAmount: to === draft.currency || to === from ? undefined : to,
  };
}

/** Reads every amount. Where one has a problem it reads as 0 or null. */
export function readDraft(
  draft: Draft,
  others: OtherCurrencies,
  marks: NumberMarks,
): { amounts: DraftAmounts; problems: Problems } {
  const problems: Problems = {};

  function read(field: string, text: string, currency: Currency): Minor {
    const parsed = (field === 'amount' ? evaluateAmount : parseAmount)(text, currency, marks);
    if (!parsed.ok) {
      problems[field] = parsed.problem;
    }
    return parsed.ok ? parsed.value : ZERO;
  }

  function readOther(field: keyof OtherCurrencies): Minor | null {
    const currency = others[field];
    return currency && draft[field].trim() ? read(field, draft[field], currency) || null : null;
  }

  const amount = read('amount', draft.amount, draft.currency);
  let splits: Split[] | null = null;
  if (draft.type !== 'transfer' && draft.parts.length > 0) {
    const parts = draft.parts.map((part, index) => ({
      categoryId: part.categoryId,
      amount: read(`parts.${index}`, part.amount, draft.currency),
    }));
    const rest = minor(amount - sumOf(parts.map((part) => part.amount)));
    if (rest <= 0 || parts.some((part) => part.amount === 0)) {
      problems.splits = { code: 'splitsDoNotAddUp' };
    }
    splits = [{ categoryId: draft.categoryId ?? '', amount: rest }, ...parts];
  }
  const amounts = {
    amount,
    accountAmount: readOther('accountAmount'),
    toAmount: readOther('toAmount'),
    splits,
  };
  return { amounts, problems };
}

/**
 * The draft with a change, and what follows from it: the currency goes with the account, and a
 * second amount is dropped once its currencies change.
 */
export function withConsequences<Values extends Draft>(
  draft: Values,
  patch: Partial<Values>,
  accounts: { id: string; currency: Currency }[],
): Values {
  const currencyOf = (wanted: string | null): Currency | undefined =>
    accounts.find(({ id }) => id === wanted)?.currency;
  const next = { ...draft, ...patch };
  const followsAccount = draft.currency === (currencyOf(draft.accountId) ?? draft.currency);
  const becomesTransfer = next.type === 'transfer' && draft.type !== 'transfer';
  if (becomesTransfer || (followsAccount && next.accountId !== draft.accountId)) {
    next.currency = patch.currency ?? currencyOf(next.accountId) ?? next.currency;
  }
  const differs = (field: 'accountId' | 'toAccountId'): boolean =>
    next.currency !== draft.currency || currencyOf(next[field]) !== currencyOf(draft[field]);
  if (differs('accountId')) {
    next.accountAmount = patch.accountAmount ?? '';
  }
  if (differs('toAccountId')) {
    next.toAmount = patch.toAmount ?? '';
  }
  return next;
}
