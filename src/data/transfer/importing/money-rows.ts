import type { NewTransaction } from '@/data/areas/money/ledger/transactions';
import { type Paid, paymentOf } from '@/data/areas/money/matching/payments';
import type { Payee } from '@/data/areas/money/payees/directory';
import { loadRates } from '@/data/areas/rates/load';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { addToGroup } from '@/domain/collections';
import { eachPaced, type Pace } from '@/domain/importing/pace';
import type { MoneyRow, Skipped } from '@/domain/importing/reading';
import { lastStrayDay } from '@/domain/importing/strays';
import { MAX_AMOUNT, type Minor, minor, parseAmount } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';
import { SHARED_ROW, type Sharing } from '@/domain/money/people/shares';
import type { Split } from '@/domain/money/transactions';

import type { Filed, Filing } from './filing';
import { keyOf, rowNamer } from './row-ids';

/** An account that a file's rows go to. One that the import will make has a stand-in id. */
export interface Place {
  id: string;
  name: string;
  currency: Currency;
}

export interface PlannedRow {
  /** Its place among the reading's rows. */
  index: number;
  id: string;
  row: MoneyRow;
  accountId: string;
  day: Day;
  /** Signed, in `currency`. */
  amount: Minor;
  currency: Currency;
  /** Signed, in the account's currency. */
  change: Minor;
  category?: Filed;
  sharing?: Required<Sharing>;
  payee?: Payee;
  tagIds?: string[];
  /** The other end of the transfer that a rule makes it. In another currency, at the day's rate. */
  farEnd?: { accountId: string; size: Minor };
  /** Its day is far before those of the rest of the file. */
  isStray?: boolean;
  /** For the leaving side of a transfer that the file marks as one. */
  arrival?: PlannedRow;
  /** It and a row of another account will become one transfer. */
  isJoined?: boolean;
}

export interface PricedRows {
  rows: PlannedRow[];
  skipped: Skipped[];
  /** Rows in another currency than their account's. */
  converted: number;
}

const MARKS = { decimal: '.', group: ',' } as const;

export function exactMinor(amount: string, currency: Currency): Minor | 'decimals' | 'badAmount' {
  const parsed = parseAmount(amount, currency, MARKS, { allowNegative: true, allowZero: true });
  if (parsed.ok) {
    return parsed.value;
  }
  return /decimals/i.test(parsed.problem.code) ? 'decimals' : 'badAmount';
}

/** Gives each row its id and its amounts. `places` are by the accounts' names in the file. */
export async function priceRows(
  db: Reader,
  read: MoneyRow[],
  places: Map<string, Place>,
  pace: Pace,
): Promise<PricedRows> {
  const currencies = new Set([...places.values()].map(({ currency }) => currency));
  read.forEach(({ currency }) => currency && currencies.add(currency));
  const rates = await loadRates(db, currencies);
  const idOf = rowNamer();
  const priced: PricedRows = { rows: [], skipped: [], converted: 0 };
  await eachPaced(read, pace, (row, index) => {
    const { day, line, note } = row;
    const place = places.get(row.account) ?? { id: '', currency: db.settings.baseCurrency };
    const currency = row.currency ?? place.currency;
    const amount = exactMinor(row.amount, currency);
    let change = typeof amount === 'number' ? amount : 0;
    if (change !== 0 && currency !== place.currency) {
      const size = rates.convert(
        { amount: minor(Math.abs(change)), currency },
        place.currency,
        day,
      );
      change = size ? Math.sign(change) * Math.max(1, size.amount) : 0;
      priced.converted += size ? 1 : 0;
    }
    if (typeof amount !== 'number' || change === 0 || Math.abs(change) > MAX_AMOUNT) {
      const unusable = change === 0 ? 'noRate' : 'badValue';
      const reason = typeof amount === 'number' ? unusable : amount;
      priced.skipped.push({ line, reason, text: `${note} · ${row.amount} ${currency}` });
      return;
    }
    const accountId = place.id;
    // Such a file names no account, so its row is known by how it is shared instead.
    const id = row.sharing
      ? SHARED_ROW + idOf(keyOf(row), JSON.stringify(row.sharing))
      : idOf(keyOf(row), accountId);
    const moved = minor(row.sharing?.paidBy ? 0 : change);
    priced.rows.push({ index, id, row, accountId, day, amount, currency, change: moved });
  });
  const strayUntil = lastStrayDay(priced.rows);
  for (const planned of strayUntil ? priced.rows : []) {
    planned.isStray = strayUntil !== null && planned.day <= strayUntil;
  }
  return priced;
}

/** Makes one row of the two sides of each transfer: by their amount, or else across currencies. */
export function joinMarkedSides(rows: PlannedRow[]): PlannedRow[] {
  const sides = rows.filter(({ row }) => row.transferWith);
  const joined = new Set<PlannedRow>();
  for (const byAmount of [true, false]) {
    const endsOf = ({ row, day, amount, currency }: PlannedRow): string => {
      const ends = amount < 0 ? [row.account, row.transferWith] : [row.transferWith, row.account];
      return `${ends.join('\n')} ${row.leftOn ?? day} ${byAmount ? Math.abs(amount) + currency : ''}`;
    };
    const arrivals = new Map<string, PlannedRow[]>();
    for (const side of sides.filter((found) => found.amount > 0 && !joined.has(found)).reverse()) {
      addToGroup(arrivals, endsOf(side), side);
    }
    for (const side of sides.filter(({ amount, arrival }) => amount < 0 && !arrival)) {
      const arrival = arrivals.get(endsOf(side))?.pop();
      if (
        arrival &&
        arrival.accountId !== side.accountId &&
        (byAmount || arrival.currency !== side.currency)
      ) {
        side.arrival = arrival;
        joined.add(arrival);
      }
    }
  }
  return rows.filter((row) => !joined.has(row));
}

function splitsOf(
  { row, amount, currency }: PlannedRow,
  filing: Filing,
): { splits: Split[]; isRefund: boolean } | null {
  const parts = row.parts?.map((part) => ({
    size: Math.abs(Number(exactMinor(part.amount, currency))),
    filed: filing.categoryOf('', part.category, amount < 0),
  }));
  if (!parts) {
    return null;
  }
  const kind =
    amount < 0 || parts.every(({ filed }) => filed?.kind === 'expense') ? 'expense' : 'income';
  const splits = parts.flatMap(({ size, filed }) => {
    const category = filed?.kind === kind ? filed : filing.fallback(kind);
    return category && size > 0 ? [{ categoryId: category.id, amount: minor(size) }] : [];
  });
  return splits.length === parts.length ? { splits, isRefund: kind === 'expense' } : null;
}

/** It gives only the bank's own amount, so that the other end's stays a conversion. */
function ruledTransfer({ amount, accountId, farEnd }: PlannedRow): Partial<NewTransaction> | null {
  if (!farEnd) {
    return null;
  }
  const moved = { type: 'transfer', accountAmount: undefined } as const;
  return amount < 0
    ? { ...moved, toAccountId: farEnd.accountId, bankEnd: 'out' }
    : { ...moved, accountId: farEnd.accountId, toAccountId: accountId, bankEnd: 'in' };
}

export function transactionOf(
  planned: PlannedRow,
  filing: Filing,
  importId: string | null,
): NewTransaction {
  const { id, row, amount, arrival, category, currency, accountId, day } = planned;
  const split = splitsOf(planned, filing);
  const incoming = (split?.isRefund ?? category?.kind === 'expense') ? 'refund' : 'income';
  const outgoing = arrival ? 'transfer' : 'expense';
  return {
    id,
    revives: true,
    source: 'import',
    importId,
    type: amount < 0 ? outgoing : incoming,
    amount: minor(Math.abs(amount)),
    currency,
    accountId,
    accountAmount: minor(Math.abs(planned.change)),
    toAccountId: arrival?.accountId,
    toAmount: arrival?.change,
    categoryId: category?.id,
    splits: split?.splits,
    day,
    note: arrival ? row.note.replace(/^Transfer ?:[^·]*·? ?/i, '') : row.note,
    payeeId: planned.payee?.id,
    tagIds: planned.tagIds,
    isStray: planned.isStray,
    ...(planned.sharing && { ...planned.sharing, accountGuessed: true }),
    // Half of a transfer moves its own account, and is neither spending nor income.
    isAdjustment: row.isAdjustment || (row.transferWith !== undefined && !arrival),
    ...ruledTransfer(planned),
  };
}

/** The row as the matcher takes it. */
export function paymentOfRow(planned: PlannedRow, input: NewTransaction, now: number): Paid {
  const { id, currency, day, change, farEnd } = planned;
  const { amount, accountId, toAccountId, categoryId, splits, importId } = input;
  const [accountAmount, toAmount] =
    farEnd && change > 0 ? [minor(-farEnd.size), change] : [change, farEnd?.size ?? input.toAmount];
  return paymentOf({
    amount,
    accountId,
    toAccountId,
    toAmount,
    categoryId,
    splits,
    importId,
    ...(planned.sharing && { ...planned.sharing, accountGuessed: true }),
    payeeId: input.payeeId,
    tagIds: input.tagIds?.length ? input.tagIds : null,
    bankEnd: input.bankEnd,
    id,
    currency,
    day,
    source: 'import',
    type: input.isAdjustment ? 'adjustment' : input.type,
    accountAmount,
    note: input.note?.normalize('NFC') || null,
    createdAt: now,
  });
}
