import { IN_LIST } from '@/data/engine/database/lists';
import type { Reader } from '@/data/engine/store/reader';
import { type Day, type DayRange, FIRST_DAY, LAST_DAY } from '@/domain/calendar/days';
import type { Minor } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';
import { type SearchWord, searchWords } from '@/domain/money/search-words';
import type { TransactionType } from '@/domain/money/transactions';
import { fold } from '@/domain/text';

import { listAccounts, listCategories } from '../lists';
import { amountIs, partIs, worthBetween } from './amount-match';
import { type Condition, noteContains } from './note-match';
import { hiddenScope, type Scope, shownScope } from './visibility';

/** Stands for "no category" among a filter's `categoryIds`. */
export const NO_CATEGORY = 'none';
export const MAX_SEARCH_LENGTH = 200;

export interface TransactionFilter {
  /** Words in any order: each a part of the note or of a category's or an account's name, or an amount. */
  text?: string;
  accountIds?: string[];
  categoryIds?: string[];
  types?: TransactionType[];
  currency?: Currency;
  from?: Day;
  to?: Day;
  /** In the base currency, to which other amounts are converted. */
  minAmount?: Minor;
  maxAmount?: Minor;
}

const ALL_TIME: DayRange = { from: FIRST_DAY, to: LAST_DAY };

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
      "category_id is null and splits is null and type in ('expense', 'income', 'refund')",
    ]);
  }
  return foundBy(lookups, ids, range);
}

function inAccounts(ids: string[], range: DayRange): Condition {
  const lookups: [string, string][] = [
    ['account', `account_id ${IN_LIST}`],
    ['to_account', `to_account_id is not null and to_account_id ${IN_LIST}`],
  ];
  return foundBy(lookups, ids, range);
}

/** A word of the search, with the accounts and categories whose names hold it. */
interface NamedWord extends SearchWord {
  accountIds: string[];
  categoryIds: string[];
}

export async function namedWords(
  db: Reader,
  { text = '' }: TransactionFilter,
): Promise<NamedWord[]> {
  const words = searchWords(text.slice(0, MAX_SEARCH_LENGTH));
  const lists = words.length > 0 ? await Promise.all([listAccounts(db), listCategories(db)]) : [];
  return words.map((word) => {
    const [accountIds = [], categoryIds = []] = lists.map((items) =>
      items.filter(({ name }) => fold(name).includes(word.text)).map(({ id }) => id),
    );
    return { ...word, accountIds, categoryIds };
  });
}

function matchingWord(word: NamedWord, range: DayRange, base: Currency): Condition {
  const { text, sizes, accountIds, categoryIds } = word;
  const amounts = sizes.flatMap((size) => [amountIs(size, base), partIs(size)]);
  const conditions = [noteContains(text), ...amounts];
  if (accountIds.length > 0) {
    conditions.push(inAccounts(accountIds, range));
  }
  if (categoryIds.length > 0) {
    conditions.push(inCategories(categoryIds, range));
  }
  return joined(conditions, 'or');
}

async function conditionIn(
  db: Reader,
  filter: TransactionFilter,
  scope: Scope,
): Promise<Condition> {
  const { accountIds, categoryIds, types, currency, minAmount, maxAmount } = filter;
  const { range } = scope;
  const words = await namedWords(db, filter);
  const conditions = [
    { sql: 'deleted_at is null and day between ? and ?', args: [range.from, range.to] },
    types?.length ? { sql: `type ${IN_LIST}`, args: [JSON.stringify(types)] } : null,
    currency ? { sql: 'currency = ?', args: [currency] } : null,
    (minAmount ?? maxAmount) === undefined
      ? null
      : await worthBetween(db, range, minAmount, maxAmount),
    accountIds?.length ? inAccounts(accountIds, range) : null,
    categoryIds?.length ? inCategories(categoryIds, range) : null,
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
