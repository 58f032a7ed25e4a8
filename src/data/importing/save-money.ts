import { COLOR_NAMES } from '@/domain/appearance';
import type { Pace } from '@/domain/importing/pace';
import type { Split } from '@/domain/money/transactions';

import type { Values } from '../database/schema';
import { createAccount } from '../money/ledger/accounts';
import { createCategory } from '../money/ledger/categories';
import { addTransactions, type NewTransaction } from '../money/ledger/transactions';
import type { Change } from '../store/change';
import type { Filing } from './filing';
import { exactMinor, type PlannedRow, planMoney } from './money-plan';
import { keepStatedBalances } from './stated-balance';
import { withKey } from './stored-moves';
import { labelKey, type MoneyReading, type Target } from './targets';

export type MoneyReceipt = Pick<Values<'imports'>, 'count' | 'accountIds' | 'madeIds' | 'matches'>;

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
    return category && size > 0 ? [{ categoryId: category.id, amount: size }] : [];
  });
  return splits.length === parts.length ? { splits, isRefund: kind === 'expense' } : null;
}

function entryOf(
  planned: PlannedRow,
  filing: Filing,
  id: string,
  importId: string,
): NewTransaction {
  const { row, amount, arrival, category, key } = planned;
  const split = splitsOf(planned, filing);
  const incoming = (split?.isRefund ?? category?.kind === 'expense') ? 'refund' : 'income';
  const outgoing = arrival ? 'transfer' : 'expense';
  return {
    id,
    type: amount < 0 ? outgoing : incoming,
    amount: Math.abs(amount),
    currency: planned.currency,
    accountId: planned.accountId,
    accountAmount: Math.abs(planned.change),
    toAccountId: arrival?.accountId,
    toAmount: arrival?.change,
    categoryId: category?.id,
    splits: split?.splits,
    day: planned.day,
    note: arrival ? row.note.replace(/^Transfer ?:[^·]*·? ?/i, '') : row.note,
    source: 'import',
    importId,
    importKey: arrival ? withKey(key, 1, arrival.key) : key,
  };
}

/** Plans again from what is stored now, so that nothing written since the preview is doubled. */
export async function saveMoney(
  change: Change,
  reading: MoneyReading,
  choices: { targets: Target[]; separate: number[] },
  importId: string,
  pace: Pace,
): Promise<MoneyReceipt> {
  const receipt: MoneyReceipt = { count: 0, accountIds: {}, madeIds: [], matches: [] };
  const targets: Target[] = [];
  for (const target of choices.targets) {
    const { name, kind, currency } = target;
    const { id } = await (target.accountId
      ? change.get('accounts', target.accountId)
      : createAccount(change, { name, kind, currency }));
    receipt.madeIds.push(...(target.accountId ? [] : [id]));
    receipt.accountIds[labelKey(target.label)] = id;
    targets.push({ ...target, accountId: id });
  }
  const { fresh, matches, filing } = await planMoney(change, reading, { ...choices, targets }, () =>
    pace(0),
  );
  for (const [at, category] of filing.missing.entries()) {
    const { name, kind } = category;
    const color = COLOR_NAMES[at % COLOR_NAMES.length] ?? 'gray';
    category.id = (await createCategory(change, { name, kind, icon: 'tag', color })).id;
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

  // Ids in a row keep the database's index on them from being written all over.
  const idOf = ({ index }: PlannedRow): string =>
    `${importId}.${index.toString(36).padStart(4, '0')}`;
  for (let start = 0; start < fresh.length; start += ROWS_PER_STEP) {
    const entries: NewTransaction[] = [];
    for (const planned of fresh.slice(start, start + ROWS_PER_STEP)) {
      const { row, arrival, amount, currency, accountId, day, key } = planned;
      // Half of a transfer moves its own account, and is neither spending nor income.
      if (row.isAdjustment || (row.transferWith && !arrival)) {
        const money = {
          amount: Math.abs(amount),
          currency,
          accountId,
          accountAmount: planned.change,
        };
        const details = {
          day,
          note: row.note || null,
          importId,
          importKey: key,
        };
        change.insert(
          'transactions',
          { type: 'adjustment', source: 'import', ...money, ...details },
          idOf(planned),
        );
      } else {
        entries.push(entryOf(planned, filing, idOf(planned), importId));
      }
    }
    await addTransactions(change, entries);
    await change.flush();
    await pace(start / fresh.length);
  }
  const added = change
    .written('transactions')
    .flatMap(({ after }) => (after.importId === importId ? after : []));
  await keepStatedBalances(change, added, 1, importId);
  return { ...receipt, count: fresh.length };
}
