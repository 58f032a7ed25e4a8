import { loadRates } from '@/data/areas/rates/load';
import { IN_LIST } from '@/data/engine/database/lists';
import type { Fields } from '@/data/engine/schema/codec';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { byId } from '@/domain/collections';
import { type Minor, minor, type Money } from '@/domain/money/amount';
import { ownPart } from '@/domain/money/people/shares';
import { addTo, emptyTotal, type Total } from '@/domain/money/rates/total';
import { categoryKindOf, shareIn, valueIn } from '@/domain/money/transactions';

import {
  type Account,
  type Category,
  listAccounts,
  listCategories,
  listPeople,
  type Person,
} from '../lists';
import { interestShares } from '../sums/interest';
import { ALL_TIME, conditionOf, countHidden, type TransactionFilter } from './filter';
import { filteredTotal } from './filtered-total';
import { type PartTest, partTestOf } from './matching-parts';
import type { Transaction } from './transactions';

export interface ListedTransaction extends Transaction {
  /** Its size in the base currency, or null without a rate. */
  baseAmount: Minor | null;
  /** Of a payment into a loan, as a negative amount in the loan's currency. */
  interest?: Money;
}

export interface DayOfTransactions {
  day: Day;
  /** The whole day's income and refunds less its expenses, even where the page ends within it. */
  net: Total;
  transactions: ListedTransaction[];
}

export interface TransactionPage {
  /** What was asked for, so that a screen can tell which search this answers. */
  filter: TransactionFilter;
  days: DayOfTransactions[];
  hasMore: boolean;
  /** The free plan keeps older transactions out of the range that was asked for. */
  hidesOlder: boolean;
  accounts: Account[];
  categories: Category[];
  people: Person[];
  /** By id, the names of its rows' payees and tags. */
  labels: Record<string, string>;
}

export async function newestMatches(
  db: Reader,
  filter: TransactionFilter,
  limit: number,
): Promise<Transaction[]> {
  const { sql, args } = await conditionOf(db, filter);
  const names = ['id', ...db.schema.columnsOf('transactions').map(({ sqlName }) => sqlName)];
  const raws = await db.many<Fields>(
    names,
    `select * from transactions indexed by transactions_by_day where ${sql}
      order by day desc, created_at desc limit ?`,
    [...args, limit],
  );
  return raws.map((raw) => db.schema.decode('transactions', raw));
}

async function labelsOf(db: Reader, rows: Transaction[]): Promise<Record<string, string>> {
  const ids = JSON.stringify(
    rows.flatMap(({ payeeId, tagIds }) => [payeeId ?? [], tagIds ?? []].flat()),
  );
  const named = await db.all<{ id: string; name: string }>(
    ['payees', 'tags']
      .map((table) => `select id, name from ${table} where deleted_at is null and id ${IN_LIST}`)
      .join(' union all '),
    [ids, ids],
  );
  return Object.fromEntries(named.map(({ id, name }) => [id, name]));
}

/** How much of `whole`, the row's size in some currency, was searched for. */
function shareOf(row: Transaction, whole: Minor, isWanted: PartTest): Minor {
  const ids = row.splits?.map(({ categoryId }) => categoryId).filter((id) => isWanted(row, id));
  return ids && row.splits ? shareIn(ids, row.splits, whole) : whole;
}

/** The newest `limit` matches within what the plan shows, grouped by day. */
export async function transactionPage(
  db: Reader,
  filter: TransactionFilter,
  limit: number,
): Promise<TransactionPage> {
  const [found, accounts, categories, people, hidden, isWanted, interest] = await Promise.all([
    newestMatches(db, filter, limit + 1),
    listAccounts(db),
    listCategories(db),
    listPeople(db),
    countHidden(db, { from: filter.from, to: filter.to }, 1),
    partTestOf(db, filter),
    interestShares(db, ALL_TIME, db.settings.baseCurrency, -1).then(byId),
  ]);
  const base = db.settings.baseCurrency;
  const rates = await loadRates(db, [base, ...found.map(({ currency }) => currency)]);
  const accountsById = byId(accounts);
  const days: DayOfTransactions[] = [];
  for (const row of found.slice(0, limit)) {
    let group = days.at(-1);
    if (group?.day !== row.day) {
      group = { day: row.day, net: emptyTotal(base), transactions: [] };
      days.push(group);
    }
    const accountCurrency = accountsById.get(row.accountId)?.currency ?? null;
    const value = valueIn({ ...row, accountCurrency }, base, rates);
    const paid = interest.get(row.id);
    group.transactions.push({
      ...row,
      baseAmount: value?.amount ?? null,
      interest: paid?.original,
    });
    if (paid) {
      addTo(group.net, paid.converted, paid.original);
    }
    if (categoryKindOf(row.type)) {
      const signed = (whole: Minor): Minor =>
        minor(shareOf(row, whole, isWanted) * (row.type === 'expense' ? -1 : 1));
      const own = ownPart({ ...row, accountCurrency });
      const ownValue = row.shares ? valueIn(own, base, rates) : value;
      const original = { amount: signed(own.amount), currency: row.currency };
      addTo(group.net, ownValue && { ...ownValue, amount: signed(ownValue.amount) }, original);
    }
  }
  const last = days.at(-1);
  if (last && found[limit]?.day === last.day) {
    last.net = (await filteredTotal(db, { ...filter, from: last.day, to: last.day })).net;
  }
  return {
    filter,
    days,
    hasMore: found.length > limit,
    hidesOlder: hidden > 0,
    accounts,
    categories,
    people,
    labels: await labelsOf(db, found),
  };
}

/** Every match, for acting on all of them at once. */
export async function matchingIds(db: Reader, filter: TransactionFilter): Promise<string[]> {
  const { sql, args } = await conditionOf(db, filter);
  return db.values(
    'id',
    `select id from transactions indexed by transactions_by_day where ${sql}`,
    args,
  );
}
