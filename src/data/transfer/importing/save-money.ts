import { createCategory } from '@/data/areas/money/categories';
import { createAccount } from '@/data/areas/money/ledger/accounts';
import { type Books, openBooks } from '@/data/areas/money/ledger/books';
import {
  type EnteredValues,
  transactionValues,
} from '@/data/areas/money/ledger/transaction-values';
import type { Row, Values } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { COLOR_NAMES } from '@/domain/appearance';
import type { Pace } from '@/domain/importing/pace';
import { minor } from '@/domain/money/amount';
import type { Split } from '@/domain/money/transactions';
import { compareText } from '@/domain/text';

import type { Filing } from './filing';
import { exactMinor, type MoneyPlan, type PlannedRow, planMoney } from './money-plan';
import { idForName, rowPlacer } from './row-ids';
import { withKey } from './stored-moves';
import { labelKey, type MoneyReading, type Target } from './targets';
import { joinTransfers } from './transfers';

export type MoneyReceipt = Pick<
  Values<'imports'>,
  'count' | 'accountIds' | 'madeIds' | 'matches' | 'transfers'
>;

const ROWS_PER_STEP = 1000;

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

function valuesOf(planned: PlannedRow, filing: Filing, books: Books): EnteredValues {
  const { row, amount, arrival, category, currency, accountId, day } = planned;
  const split = splitsOf(planned, filing);
  const incoming = (split?.isRefund ?? category?.kind === 'expense') ? 'refund' : 'income';
  const outgoing = arrival ? 'transfer' : 'expense';
  const values = transactionValues(books, {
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
  });
  // Half of a transfer moves its own account, and is neither spending nor income.
  return row.isAdjustment || (row.transferWith && !arrival)
    ? { ...values, type: 'adjustment', categoryId: null, splits: null }
    : values;
}

async function writeRows(
  change: Change,
  { fresh, filing }: MoneyPlan,
  importId: string,
  pace: Pace,
): Promise<Map<PlannedRow, Row<'transactions'>>> {
  const written = new Map<PlannedRow, Row<'transactions'>>();
  const place = rowPlacer(change);
  const books = await openBooks(change, []);
  // Every index leads with or ends in the day, so in this order each step writes few pages.
  const rows = fresh.slice().sort((first, second) => compareText(first.day, second.day));
  for (let start = 0; start < rows.length; start += ROWS_PER_STEP) {
    for (const [planned, { id, deleted }] of await place(
      rows.slice(start, start + ROWS_PER_STEP),
    )) {
      const { key, arrival } = planned;
      const values = Object.assign(valuesOf(planned, filing, books), {
        source: 'import' as const,
        importId,
        importKey: arrival ? withKey(key, 1, arrival.key) : key,
        deletedAt: null,
      });
      written.set(
        planned,
        deleted
          ? change.patch('transactions', deleted, values)
          : change.insert('transactions', values, id),
      );
    }
    await change.flush();
    await pace(start / rows.length);
  }
  return written;
}

/** Plans again from what is stored now, so that nothing written since the preview is doubled. */
export async function saveMoney(
  change: Change,
  reading: MoneyReading,
  choices: { targets: Target[]; separate: number[] },
  importId: string,
  pace: Pace,
): Promise<MoneyReceipt> {
  const receipt: MoneyReceipt = {
    count: 0,
    accountIds: {},
    madeIds: [],
    matches: [],
    transfers: [],
  };
  const targets: Target[] = [];
  for (const target of choices.targets) {
    const { name, kind, currency } = target;
    const { id } = await (target.accountId
      ? change.get('accounts', target.accountId)
      : createAccount(
          change,
          { name, kind, currency },
          await idForName(change, 'accounts', `${name} ${currency}`),
        ));
    receipt.madeIds.push(...(target.accountId ? [] : [id]));
    receipt.accountIds[labelKey(target.label)] = id;
    targets.push({ ...target, accountId: id });
  }
  const plan = await planMoney(change, reading, { ...choices, targets }, () => pace(0));
  const { matches, filing } = plan;
  for (const [at, category] of filing.missing.entries()) {
    const { name, kind } = category;
    const color = COLOR_NAMES[at % COLOR_NAMES.length] ?? 'gray';
    category.id = await idForName(change, 'categories', `${name} ${kind}`);
    await createCategory(change, { name, kind, icon: 'tag', color }, category.id);
    receipt.madeIds.push(category.id);
  }

  const accepted = matches.filter(({ isAccepted, stored }) => isAccepted && stored.key === '');
  const typed = await change.findAllEvenDeleted(
    'transactions',
    accepted.map(({ stored }) => stored.id),
  );
  for (const { planned, stored } of accepted) {
    const row = typed.get(stored.id);
    if (row) {
      const importKey = withKey(row.importKey, stored.side, planned.key);
      typed.set(row.id, change.patch('transactions', row, { importKey }));
      receipt.matches.push([row.id, stored.side]);
    }
  }

  const written = await writeRows(change, plan, importId, pace);
  const idOf = (end: string | PlannedRow): string =>
    typeof end === 'string' ? end : (written.get(end)?.id ?? '');
  const pairs = plan.transfers
    .filter(({ planned }) => planned.isJoined)
    .map(({ planned, other }) => [idOf(planned), idOf(other.source)]);
  return { ...receipt, count: written.size, transfers: await joinTransfers(change, pairs) };
}
