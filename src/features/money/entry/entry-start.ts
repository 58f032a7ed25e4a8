import type { Content } from '@/data/areas/money/content-columns';
import type { Names } from '@/data/areas/money/ledger/names';
import { type EntryChoices, entryChoices } from '@/data/areas/money/ledger/recent';
import { accountLessons } from '@/data/areas/money/matching/lessons';
import type { Reader } from '@/data/engine/store/reader';
import { type Day, isDay } from '@/domain/calendar/days';
import { type Clues, guessAccount, type Lesson } from '@/domain/money/account-guess';
import { mainAccount } from '@/domain/money/accounts';
import type { Minor } from '@/domain/money/amount';
import { type Currency, isCurrency } from '@/domain/money/currency';
import { type Draft, otherCurrencies } from '@/domain/money/draft';
import { MIN_INSTALMENTS } from '@/domain/money/instalments/terms';
import { whollyFor } from '@/domain/money/people/shares';
import { categoryKindOf, ENTRY_TYPES, type EntryType } from '@/domain/money/transactions';
import type { NumberFormats } from '@/i18n/number-formats';

/** What a link may fill in. `amount` is text as it would be typed. */
export type EntryParams = Partial<
  Record<
    | 'id'
    /** What the form opens on: `refund` of the purchase, or its `instalments`. */
    | 'opens'
    | 'type'
    | 'amount'
    | 'currency'
    | 'accountId'
    | 'toAccountId'
    | 'categoryId'
    | 'day'
    | 'note'
    /** The person that it is lent to or had from, and the person that it is shared with. */
    | 'forPersonId'
    | 'withPersonId',
    string
  >
>;

/** A form's values. Content that needs no reading from text is held as it is stored. */
export type EntryDraft = Draft &
  Partial<Omit<Content, keyof Draft | 'splits'>> &
  Pick<Names, 'payee'>;

/** What every form of a payment starts from. */
export interface EntryStart extends EntryChoices {
  lessons: Lesson[];
  today: Day;
  baseCurrency: Currency;
}

export async function entryStart(db: Reader): Promise<EntryStart> {
  const [choices, lessons] = await Promise.all([entryChoices(db), accountLessons(db)]);
  return { ...choices, lessons, today: db.today, baseCurrency: db.settings.baseCurrency };
}

export function guessedAccountId({ accounts, lessons }: EntryStart, clues: Clues): string {
  return guessAccount(clues, accounts, lessons)?.accountId ?? '';
}

/** The category of the last entry of this type, else the most used. */
export function usualCategoryId({ categories, last }: EntryStart, type: EntryType): string | null {
  const kind = categoryKindOf(type);
  const mostUsed = categories.find((category) => !category.archived && category.kind === kind);
  return last[type === 'refund' ? 'expense' : type]?.categoryId ?? mostUsed?.id ?? null;
}

/** Where the last transfer went, else any account but the one that pays. */
export function usualReceiverId({ accounts, last }: EntryStart, payerId: string): string | null {
  const others = accounts.filter(({ id, archived }) => !archived && id !== payerId);
  const usual = others.find(({ id }) => id === last.transfer?.toAccountId);
  return (usual ?? mainAccount(others) ?? others[0])?.id ?? null;
}

function sharesIn({ forPersonId, withPersonId }: EntryParams): Content['shares'] {
  if (forPersonId) {
    return whollyFor(forPersonId);
  }
  return withPersonId ? [null, withPersonId].map((personId) => ({ personId, amount: null })) : null;
}

export function newDraft(start: EntryStart, params: EntryParams): EntryDraft {
  const { accounts, categories, baseCurrency } = start;
  const accountOf = (wanted?: string) => accounts.find(({ id }) => id === wanted);
  const type = ENTRY_TYPES.find((known) => known === params.type) ?? 'expense';
  const named = categories.find(
    ({ id, kind }) => id === params.categoryId && kind === categoryKindOf(type),
  );
  const categoryId = named?.id ?? usualCategoryId(start, type);
  const currency = params.currency && isCurrency(params.currency) ? params.currency : undefined;
  const toAccountId = accountOf(params.toAccountId)?.id;
  const note = params.note ?? '';
  const instalments = params.opens === 'instalments' ? { count: MIN_INSTALMENTS } : null;
  const clues = {
    instalments,
    type,
    note,
    categoryId,
    currency: currency ?? baseCurrency,
    toAccountId,
  };
  const said = accountOf(params.accountId);
  const account = said ?? accountOf(guessedAccountId(start, clues));
  const accountId = account?.id ?? '';
  return {
    type,
    amount: params.amount ?? '',
    currency: currency ?? account?.currency ?? baseCurrency,
    accountId,
    accountGuessed: !said,
    accountAmount: '',
    toAccountId: toAccountId ?? usualReceiverId(start, accountId),
    toAmount: '',
    categoryId,
    parts: [],
    shares: sharesIn(params),
    day: params.day && isDay(params.day) ? params.day : start.today,
    note,
  };
}

export function draftOf(
  { splits, ...content }: Content,
  day: Day,
  { accounts, categories }: EntryStart,
  format: NumberFormats,
): EntryDraft {
  const [first, ...others] = splits ?? [];
  const filedUnder = first?.categoryId ?? content.categoryId;
  const textOf = (amount: Minor | null, currency?: Currency): string =>
    amount && currency ? format.amountInput(amount, currency) : '';
  const second = otherCurrencies(content, accounts);
  return {
    ...content,
    amount: textOf(content.amount, content.currency),
    accountAmount: textOf(content.accountAmount, second.accountAmount),
    toAmount: textOf(content.toAmount, second.toAmount),
    categoryId: categories.some(({ id }) => id === filedUnder) ? filedUnder : null,
    parts: others.map(({ categoryId, amount }) => ({
      categoryId,
      amount: textOf(amount, content.currency),
    })),
    day,
    note: content.note ?? '',
  };
}
