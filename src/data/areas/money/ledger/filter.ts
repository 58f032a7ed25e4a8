import { IN_LIST } from '@/data/engine/database/lists';
import type { Reader } from '@/data/engine/store/reader';
import { type Day, type DayRange, FIRST_DAY, LAST_DAY, laterOf } from '@/domain/calendar/days';
import type { Minor } from '@/domain/money/amount';
import { CURRENCIES, type Currency, exponentOf } from '@/domain/money/currency';
import type { TransactionType } from '@/domain/money/transactions';
import { firstVisibleDay } from '@/domain/plans/limits';
import { fold } from '@/domain/text';

import { listAccounts, listCategories } from '../lists';
import { type Condition, noteContains } from './note-match';

/** Stands for "no category" among a filter's `categoryIds`. */
export const NO_CATEGORY = 'none';
export const MAX_SEARCH_LENGTH = 200;

export interface TransactionFilter {
  /** Part of the note, or of a category's or an account's name. */
  text?: string;
  accountIds?: string[];
  categoryIds?: string[];
  types?: TransactionType[];
  currency?: Currency;
  from?: Day;
  to?: Day;
  /** In the base currency's minor unit, and compared with the figure shown, in any currency. */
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

async function matchingText(db: Reader, text: string, range: DayRange): Promise<Condition> {
  const wanted = fold(text);
  const [accountIds = [], categoryIds = []] = (
    await Promise.all([listAccounts(db), listCategories(db)])
  ).map((items) => items.filter(({ name }) => fold(name).includes(wanted)).map(({ id }) => id));
  const conditions = [noteContains(text)];
  if (accountIds.length > 0) {
    conditions.push(inAccounts(accountIds, range));
  }
  if (categoryIds.length > 0) {
    conditions.push(inCategories(categoryIds, range));
  }
  return joined(conditions, 'or');
}

/** Compares in ten-thousandths, so that 500 means 500 yen as well as 500.00 euros. */
function amountBound(operator: '>=' | '<=', bound: Minor, base: Currency): Condition {
  const factorOf = (code: Currency): number => 10 ** (4 - exponentOf(code));
  const unusual = CURRENCIES.filter((code) => exponentOf(code) !== 2);
  const cases = unusual.map((code) => `when '${code}' then ${factorOf(code)}`).join(' ');
  return {
    sql: `amount * (case currency ${cases} else 100 end) ${operator} ?`,
    args: [bound * factorOf(base)],
  };
}

/** The days that a filter asks for and the plan shows. */
export function visibleRange(
  db: Reader,
  { from = FIRST_DAY, to = LAST_DAY }: TransactionFilter,
): DayRange {
  const first = firstVisibleDay(db.plan, db.today);
  return { from: laterOf(from, first), to };
}

export async function conditionOf(db: Reader, filter: TransactionFilter): Promise<Condition> {
  const { accountIds, categoryIds, types, currency, minAmount, maxAmount } = filter;
  const range = visibleRange(db, filter);
  const text = filter.text?.trim().slice(0, MAX_SEARCH_LENGTH);
  const base = db.settings.baseCurrency;
  const conditions = [
    { sql: 'deleted_at is null and day between ? and ?', args: [range.from, range.to] },
    types?.length ? { sql: `type ${IN_LIST}`, args: [JSON.stringify(types)] } : null,
    currency ? { sql: 'currency = ?', args: [currency] } : null,
    minAmount === undefined ? null : amountBound('>=', minAmount, base),
    maxAmount === undefined ? null : amountBound('<=', maxAmount, base),
    accountIds?.length ? inAccounts(accountIds, range) : null,
    categoryIds?.length ? inCategories(categoryIds, range) : null,
    text ? await matchingText(db, text, range) : null,
  ];
  return joined(
    conditions.filter((condition) => condition !== null),
    'and',
  );
}
