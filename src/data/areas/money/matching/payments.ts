import { IN_LIST } from '@/data/engine/database/lists';
import type { Fields } from '@/data/engine/schema/codec';
import type { NewValues, Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type DayRange, earlierOf, laterOf } from '@/domain/calendar/days';
import { AMOUNT_SPREAD, MATCH_DAYS, OVERDUE_DAYS } from '@/domain/money/matching/candidates';
import type { CurrencyOf, Payment, Witness } from '@/domain/money/matching/payment';
import { isSharedRow } from '@/domain/money/people/shares';
import { repeatIdOf } from '@/domain/money/repeats/occurrences';
import type { SqlValue } from '@/platform/database/sql-connection';

import { detailsAmong } from '../ledger/content';
import { type Told, TOLD_KEYS } from '../sighting-columns';
import { crowdedDays } from './crowds';

/** A transaction, a row of a file or a waiting bill, as the matcher takes it. */
export type Paid = Payment<Told> & Omit<Told, 'witness'>;

type Telling = NewValues<'transactions'> & Pick<Row<'transactions'>, 'id' | 'createdAt'>;

const STORED_KEYS = [...TOLD_KEYS.filter((key) => key !== 'witness'), 'sightings'];

function witnessOf({ id, source, repeatId }: Telling): Witness {
  if ((source === 'import' && !isSharedRow({ id })) || source === 'message') {
    return source === 'import' ? 'bank' : 'message';
  }
  // The entry that a repeat was made from belongs to it, but is none of its occurrences.
  return repeatId && repeatIdOf(id) === repeatId ? 'repeat' : 'user';
}

/** A transaction that no other source has told of is its own only sighting. */
export function paymentOf(row: Telling, witness = witnessOf(row)): Paid {
  // Spelled out, since a file makes one for each of its rows and a loop over keys is much slower.
  const told: Told = {
    id: row.id,
    witness,
    createdAt: row.createdAt,
    type: row.type,
    amount: row.amount,
    currency: row.currency,
    accountId: row.accountId,
    accountAmount: row.accountAmount,
    accountGuessed: Boolean(row.accountGuessed),
    paidById: row.paidById ?? null,
    toAccountId: row.toAccountId ?? null,
    toAmount: row.toAmount ?? null,
    typedAmounts: row.typedAmounts ?? null,
    categoryId: row.categoryId ?? null,
    splits: row.splits ?? null,
    day: row.day,
    source: row.source,
    accountDigits: row.accountDigits ?? null,
    repeatId: row.repeatId ?? null,
    followsRepeat: Boolean(row.followsRepeat),
    refundOfId: row.refundOfId ?? null,
    importId: row.importId ?? null,
    bankEnd: row.bankEnd ?? null,
    ...detailsAmong(row),
  };
  return { sightings: row.sightings ?? [told], ...told };
}

async function recordsWhere(db: Reader, where: string, args: SqlValue[]): Promise<Paid[]> {
  const rows = await db.many<Fields>(
    STORED_KEYS,
    `select * from transactions where deleted_at is null and ${where}`,
    args,
  );
  const lists = db.schema
    .columnsOf('transactions')
    .filter(({ key, storage }) => storage === 'json' && STORED_KEYS.includes(key));
  return rows.map((row) => {
    for (const { key } of lists) {
      row[key] = row[key] ? JSON.parse(String(row[key])) : null;
    }
    return paymentOf(row as Telling);
  });
}

export function paymentsWhere(db: Reader, where: string, args: SqlValue[]): Promise<Paid[]> {
  return recordsWhere(db, `type != 'adjustment' and ${where}`, args);
}

export function paymentsWithIds(db: Reader, ids: string[]): Promise<Paid[]> {
  return paymentsWhere(db, `id ${IN_LIST}`, [JSON.stringify(ids)]);
}

/** The living payments that have any of these as a sighting. `near` is where most of them are. */
export async function paymentsHolding(db: Reader, ids: string[], near: DayRange): Promise<Paid[]> {
  const holds = `sightings is not null
    and exists (select 1 from json_each(sightings) where value ->> 'id' ${IN_LIST})`;
  const days = [addDays(near.from, -OVERDUE_DAYS), addDays(near.to, OVERDUE_DAYS)];
  const search = (where: string, wanted: string[]): Promise<Paid[]> =>
    wanted.length === 0
      ? Promise.resolve([])
      : recordsWhere(db, `${where} and ${holds}`, [...days, JSON.stringify(wanted)]);
  const close = await search('day between ? and ?', ids);
  const found = new Set(close.flatMap(({ sightings }) => sightings.map(({ id }) => id)));
  const missing = ids.filter((id) => !found.has(id));
  return close.concat(await search('day not between ? and ?', missing));
}

export function daysOf(payments: Pick<Paid, 'day'>[], first: DayRange['from']): DayRange {
  const range = { from: payments[0]?.day ?? first, to: payments[0]?.day ?? first };
  for (const { day } of payments) {
    range.from = earlierOf(day, range.from);
    range.to = laterOf(day, range.to);
  }
  return range;
}

const SIZES = ['amount', 'abs(account_amount)', 'to_amount'];

function sizesOf({ amount, accountAmount, toAmount }: Paid): number[] {
  return [amount, Math.abs(accountAmount), toAmount ?? amount];
}

export function sizeRangeOf(payments: Paid[]): { least: number; most: number } {
  const range = { least: Infinity, most: 0 };
  for (const payment of payments) {
    range.least = Math.min(range.least, ...sizesOf(payment));
    range.most = Math.max(range.most, ...sizesOf(payment));
  }
  return range;
}

const IS_BILLED = 'repeat_id is not null';

/** SQL for the rows that can be the same payment as these at another amount. */
async function mayDiffer(
  db: Reader,
  witnesses: Set<Witness>,
  newcomers: Paid[],
): Promise<[string, SqlValue[]]> {
  const [only] = witnesses.size === 1 ? witnesses : [];
  if (only === 'user') {
    const crowded = newcomers.every(isSharedRow)
      ? await crowdedDays(db, daysOf(newcomers, db.today))
      : [];
    const isBanks = `source in ('import', 'message') and not day ${IN_LIST}`;
    return [`${IS_BILLED} or ${isBanks}`, [JSON.stringify(crowded)]];
  }
  const accountIds = JSON.stringify([...new Set(newcomers.map(({ accountId }) => accountId))]);
  const isOwn = `account_id ${IN_LIST} or to_account_id is not null`;
  const isInexact = `source != 'import' or bank_end is not null or to_amount != -account_amount`;
  const isConverted = ({ bankEnd, accountAmount, toAmount }: Paid): boolean =>
    bankEnd !== null && toAmount !== -accountAmount;
  return only === 'bank' && !newcomers.some(isConverted)
    ? [`${IS_BILLED} or account_guessed or (${isInexact}) and (${isOwn})`, [accountIds]]
    : ['true', []];
}

/** The stored payments that are near enough to any of these, in day and amount, to be weighed. */
export async function paymentsAround(db: Reader, newcomers: Paid[]): Promise<Paid[]> {
  const { from, to } = daysOf(newcomers, db.today);
  const witnesses = new Set<Witness>();
  const sizes = new Set<number>();
  for (const newcomer of newcomers) {
    newcomer.sightings.forEach(({ witness }) => witnesses.add(witness));
    sizesOf(newcomer).forEach((size) => sizes.add(size));
  }
  const { least, most } = sizeRangeOf(newcomers);
  const anySize = (test: string): string => SIZES.map((size) => `${size} ${test}`).join(' or ');
  const [condition, conditionArgs] = await mayDiffer(db, witnesses, newcomers);
  const equal = JSON.stringify([...sizes]);
  const stored = await paymentsWhere(
    db,
    `day between ? and ?
      and (${anySize(IN_LIST)} or (${condition}) and (${anySize('between ? and ?')}))`,
    [
      addDays(from, -MATCH_DAYS),
      addDays(to, witnesses.has('due') ? OVERDUE_DAYS : MATCH_DAYS),
      ...SIZES.map(() => equal),
      ...conditionArgs,
      ...SIZES.flatMap(() => [least / AMOUNT_SPREAD.bill, most * AMOUNT_SPREAD.bill]),
    ],
  );
  const own = new Set(stored.length > 0 ? newcomers.map(({ id }) => id) : []);
  return stored.filter(({ id }) => !own.has(id));
}

export async function accountCurrencies(db: Reader): Promise<CurrencyOf> {
  const rows = await db.all<{ id: string; currency: string }>('select id, currency from accounts');
  const currencies = new Map(rows.map(({ id, currency }) => [id, currency]));
  return (accountId) => currencies.get(accountId) || undefined;
}
