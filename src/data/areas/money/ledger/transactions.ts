import { awardXp, revokeTodaysXp } from '@/data/areas/xp/events';
import { IN_LIST } from '@/data/engine/database/lists';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { minor } from '@/domain/money/amount';
import type { CategoryKind } from '@/domain/money/categories';
import { categoryKindOf, refiled, type TransactionType } from '@/domain/money/transactions';
import { refuseField } from '@/domain/refusal';
import { XP } from '@/domain/xp/awards';

import {
  openBooks,
  type Provenance,
  type TransactionInput,
  transactionValues,
} from './transaction-values';

export type Transaction = Row<'transactions'>;

/** `source` is `manual` unless given. */
export type NewTransaction = TransactionInput & Partial<Provenance> & { id?: string };

const BY_IDS = `id ${IN_LIST}`;

async function takenIds(change: Change, inputs: NewTransaction[]): Promise<Set<string>> {
  const ids = inputs.flatMap(({ id }) => id ?? []);
  if (ids.length === 0) {
    return new Set();
  }
  const sql = `select id from transactions where ${BY_IDS}`;
  return new Set(
    (await change.all<{ id: string }>(sql, [JSON.stringify(ids)])).map(({ id }) => id),
  );
}

/**
 * Adds any number of transactions and returns the new rows. One whose fixed id exists already,
 * deleted or not, is skipped. Only those entered by hand or by voice earn XP.
 */
export async function addTransactions(
  change: Change,
  inputs: NewTransaction[],
): Promise<Transaction[]> {
  const [books, taken] = await Promise.all([openBooks(change, inputs), takenIds(change, inputs)]);
  const added: Transaction[] = [];
  for (const input of inputs) {
    const { id = change.newId(), source = 'manual', repeatId, importId, importKey } = input;
    if (taken.has(id)) {
      continue;
    }
    taken.add(id);
    const values = Object.assign(transactionValues(books, input), {
      source,
      repeatId,
      importId,
      importKey,
    });
    added.push(change.insert('transactions', values, id));
    if (source === 'manual' || source === 'voice') {
      await awardXp(change, 'transaction', id, XP.transaction);
    }
  }
  return added;
}

/** For a fixed id that exists already, returns that row as it is. */
export async function addTransaction(change: Change, input: NewTransaction): Promise<Transaction> {
  const [added] = await addTransactions(change, [input]);
  return added ?? ((await change.findEvenDeleted('transactions', input.id ?? '')) as Transaction);
}

/** Replaces what was entered. The amounts in the accounts' currencies stay while the sum does. */
export async function editTransaction(
  change: Change,
  id: string,
  input: TransactionInput,
): Promise<Transaction> {
  const row = await change.get('transactions', id);
  if (row.type === 'adjustment') {
    refuseField('form', { code: 'invalid' });
  }
  const sameSum =
    input.amount === row.amount &&
    (input.currency ?? row.currency) === row.currency &&
    input.accountId === row.accountId;
  const sameReceiver = sameSum && input.toAccountId === row.toAccountId;
  const complete = {
    ...input,
    day: input.day ?? row.day,
    accountAmount: input.accountAmount ?? (sameSum ? minor(Math.abs(row.accountAmount)) : null),
    toAmount: input.toAmount ?? (sameReceiver ? row.toAmount : null),
  };
  const values = transactionValues(await openBooks(change, [complete]), complete);
  return change.patch('transactions', row, values);
}

function rowsWithIds(change: Change, ids: string[]): Promise<Transaction[]> {
  return change.rows('transactions', { where: BY_IDS, args: [JSON.stringify(ids)] });
}

export async function deleteTransactions(change: Change, ids: string[]): Promise<void> {
  await revokeTodaysXp(change, 'transaction', ids);
  for (const row of await rowsWithIds(change, ids)) {
    change.discard('transactions', row);
  }
}

/**
 * Files under one category those of the transactions that are of its kind, and counts them. Given
 * `only`, a split moves just its parts in those categories.
 */
export async function recategorise(
  change: Change,
  ids: string[],
  categoryId: string,
  only?: string[],
): Promise<number> {
  const { kind } = await change.get('categories', categoryId, 'categoryId');
  const rows = (await rowsWithIds(change, ids)).filter(({ type }) => categoryKindOf(type) === kind);
  for (const row of rows) {
    const moves = (id: string | null): boolean => !row.splits || !only || only.includes(id ?? '');
    change.patch(
      'transactions',
      row,
      refiled(row, (id) => (moves(id) ? categoryId : undefined)),
    );
  }
  return rows.length;
}

/** The kinds of category that any of these transactions can be filed under. */
export async function categoryKindsOf(db: Reader, ids: string[]): Promise<CategoryKind[]> {
  const rows = await db.all<{ type: TransactionType }>(
    `select distinct type from transactions where ${BY_IDS}`,
    [JSON.stringify(ids)],
  );
  return rows.flatMap(({ type }) => categoryKindOf(type) ?? []);
}
