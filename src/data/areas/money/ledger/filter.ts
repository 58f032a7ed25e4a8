import { listTags } from '@/data/areas/tags/tags';
import { IN_LIST } from '@/data/engine/database/lists';
import type { Reader } from '@/data/engine/store/reader';
import { type Day, type DayRange, FIRST_DAY, LAST_DAY } from '@/domain/calendar/days';
import type { Minor } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';
import { type SearchWord, searchWords } from '@/domain/money/search-words';
import type { TransactionType } from '@/domain/money/transactions';
import { tagsLike } from '@/domain/tags';
import { fold } from '@/domain/text';

import { listAccounts, listCategories, listPeople } from '../lists';
import { allInterest } from '../loan-books';
import { listPayees } from '../payees/directory';
import { HAS_OWN_PART, IS_SHARED } from '../people-tables';
import { amountIs, partIs, worthBetween } from './amount-match';
import { type Condition, noteContains } from './note-match';
import { hiddenScope, type Scope, shownScope } from './visibility';

/** Stands for "no category" among a filter's `categoryIds`. */
export const NO_CATEGORY = 'none';
export const MAX_SEARCH_LENGTH = 200;

export interface TransactionFilter {
  /** Words in any order: each an amount, or a part of the note or of the name of whatever it is filed under. */
  text?: string;
  accountIds?: string[];
  categoryIds?: string[];
  payeeIds?: string[];
  /** Any of them. */
  tagIds?: string[];
  types?: TransactionType[];
  currency?: Currency;
  from?: Day;
  to?: Day;
  /** In the base currency, to which other amounts are converted. */
  minAmount?: Minor;
  maxAmount?: Minor;
}

export const ALL_TIME: DayRange = { from: FIRST_DAY, to: LAST_DAY };

function joined(conditions: Condition[], operator: 'and' | 'or'): Condition {
  return {
    sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `)})`,
    args: conditions.flatMap(({ args }) => args),
  };
}

/** Names rows by rowid, which the day index holds, so that testing a row never reads the table. */
function foundBy(lookups: [string, string][], ids: string[], { from, to }: DayRange): Condition {
  const selects = lookups.map(
    ([index, test]) => `select rowid from transactions indexed by transactions_by_${index}
      where deleted_at is null and day between ? and ? and ${test}`,
  );
  return {
    sql: `rowid in (${selects.join(' union all ')})`,
    args: lookups.flatMap(([, test]) =>
      test.includes('?') ? [from, to, JSON.stringify(ids)] : [from, to],
    ),
  };
}

export function inCategories(ids: string[], range = ALL_TIME): Condition {
  const inSplit = `exists (select 1 from json_each(splits) where value ->> 'categoryId' ${IN_LIST})`;
  const lookups: [string, string][] = [
    ['category', `category_id ${IN_LIST}`],
    ['split', `splits is not null and ${inSplit}`],
  ];
  if (ids.includes(NO_CATEGORY)) {
    lookups.push([
      'category',
      `category_id is null and splits is null and type in ('expense', 'income', 'refund')
        and ${HAS_OWN_PART}`,
    ]);
  }
  return foundBy(lookups, ids, range);
}

function inAccounts(ids: string[], range: DayRange): Condition {
  const lookups: [string, string][] = [
    ['account', `account_id ${IN_LIST} and paid_by_id is null`],
    ['to_account', `to_account_id is not null and to_account_id ${IN_LIST}`],
  ];
  return foundBy(lookups, ids, range);
}

function withPayees(ids: string[], range: DayRange): Condition {
  return foundBy([['payee', `payee_id is not null and payee_id ${IN_LIST}`]], ids, range);
}

function withTags(ids: string[], range: DayRange): Condition {
  const test = `tag_ids is not null and exists (select 1 from json_each(tag_ids) where value ${IN_LIST})`;
  return foundBy([['tagged', test]], ids, range);
}

function withPeople(ids: string[], range: DayRange): Condition {
  const hasShare = `exists (select 1 from json_each(shares) where value ->> 'personId' ${IN_LIST})`;
  const lookups: [string, string][] = [
    ['shared', `${IS_SHARED} and paid_by_id ${IN_LIST}`],
    ['shared', `${IS_SHARED} and ${hasShare}`],
  ];
  return foundBy(lookups, ids, range);
}

const LOOKUPS = {
  accountIds: inAccounts,
  categoryIds: inCategories,
  payeeIds: withPayees,
  tagIds: withTags,
  personIds: withPeople,
};
type Named = Record<keyof typeof LOOKUPS, string[]>;

/** A condition for each list of ids that holds any. */
function lookupsOf(named: Partial<Named>, range: DayRange): Condition[] {
  return Object.entries(LOOKUPS).flatMap(([key, lookUp]) => {
    const ids = named[key as keyof Named];
    return ids?.length ? lookUp(ids, range) : [];
  });
}

/** A word of the search, with the records whose names hold it. */
type NamedWord = SearchWord & Named;

export async function namedWords(
  db: Reader,
  { text = '' }: TransactionFilter,
): Promise<NamedWord[]> {
  const words = searchWords(text.slice(0, MAX_SEARCH_LENGTH));
  if (words.length === 0) {
    return [];
  }
  const [accounts, categories, payees, tags, people] = await Promise.all([
    listAccounts(db),
    listCategories(db),
    listPayees(db),
    listTags(db),
    listPeople(db),
  ]);
  const folded = [accounts, categories, payees, people].map((items) =>
    items.map(({ id, name }) => ({ id, name: fold(name) })),
  );
  return words.map((word) => {
    const [accountIds = [], categoryIds = [], payeeIds = [], personIds = []] = folded.map((items) =>
      items.filter(({ name }) => name.includes(word.text)).map(({ id }) => id),
    );
    const tagIds = tagsLike(tags, [word.text]).map(({ id }) => id);
    return { ...word, accountIds, categoryIds, payeeIds, tagIds, personIds };
  });
}

function matchingWord(word: NamedWord, range: DayRange, base: Currency): Condition {
  const amounts = word.sizes.flatMap((size) => [amountIs(size, base), partIs(size, range)]);
  return joined([noteContains(word.text), ...amounts, ...lookupsOf(word, range)], 'or');
}

async function paymentsFiledUnder(
  db: Reader,
  { categoryIds = [], types = [] }: TransactionFilter,
): Promise<string[]> {
  const isAsked = types.length > 0 ? types.includes('expense') : categoryIds.length > 0;
  return (isAsked ? await allInterest(db) : [])
    .filter(
      ({ categoryId }) =>
        categoryIds.length === 0 || categoryIds.includes(categoryId ?? NO_CATEGORY),
    )
    .map(({ id }) => id);
}

async function conditionIn(
  db: Reader,
  filter: TransactionFilter,
  scope: Scope,
): Promise<Condition> {
  const { types, currency, minAmount, maxAmount } = filter;
  const { range } = scope;
  const words = await namedWords(db, filter);
  // A loan's payment is a transfer, and is found as an expense too by its interest's category.
  const loanIds = await paymentsFiledUnder(db, filter);
  const orLoans = (condition: Condition): Condition =>
    loanIds.length > 0
      ? joined([condition, { sql: `id ${IN_LIST}`, args: [JSON.stringify(loanIds)] }], 'or')
      : condition;
  const { categoryIds, ...named } = filter;
  const conditions = [
    { sql: 'deleted_at is null and day between ? and ?', args: [range.from, range.to] },
    types?.length ? orLoans({ sql: `type ${IN_LIST}`, args: [JSON.stringify(types)] }) : null,
    currency ? { sql: 'currency = ?', args: [currency] } : null,
    (minAmount ?? maxAmount) === undefined
      ? null
      : await worthBetween(db, range, minAmount, maxAmount),
    ...lookupsOf(named, range),
    ...lookupsOf({ categoryIds }, range).map(orLoans),
    ...words.map((word) => matchingWord(word, range, db.settings.baseCurrency)),
    scope.condition,
  ];
  return joined(
    conditions.filter((condition) => condition !== null),
    'and',
  );
}

function rangeOf({ from = FIRST_DAY, to = LAST_DAY }: TransactionFilter): DayRange {
  return { from, to };
}

/** Selects the matches that the plan shows. */
export async function conditionOf(db: Reader, filter: TransactionFilter): Promise<Condition> {
  return conditionIn(db, filter, await shownScope(db, rangeOf(filter)));
}

/** How many matches the free plan hides, counted no further than `limit`. */
export async function countHidden(
  db: Reader,
  filter: TransactionFilter,
  limit = -1,
): Promise<number> {
  const scope = hiddenScope(db, rangeOf(filter));
  if (!scope) {
    return 0;
  }
  const { sql, args } = await conditionIn(db, filter, scope);
  return db.number(
    `select count(*) from (select 1 from transactions indexed by transactions_by_day
      where ${sql} limit ?)`,
    [...args, limit],
  );
}
