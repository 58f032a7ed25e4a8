import { awardXp, revokeTodaysXp } from '@/data/areas/xp/events';
import { IN_LIST } from '@/data/engine/database/lists';
import type { Fields } from '@/data/engine/schema/codec';
import type { NewValues, Patch, Row } from '@/data/engine/schema/rows';
import { UNDONE, wasUndone } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { minor } from '@/domain/money/amount';
import type { CategoryKind } from '@/domain/money/categories';
import { categoryKindOf, refiled, type TransactionType } from '@/domain/money/transactions';
import { refuseField } from '@/domain/refusal';
import { XP } from '@/domain/xp/awards';

import { savingId } from '../instalment-plans';
import { isFromBank, PROVENANCE_COLUMNS } from '../ledger-tables';
import { type Books, openBooks } from './books';
import { contentOf, withChanges } from './content';
import type { TransactionFilter } from './filter';
import { partTestOf } from './matching-parts';
import { withNames } from './names';
import { refileRefunds, sharedAsBought } from './refunds';
import {
  type EnteredValues,
  type Provenance,
  type TransactionInput,
  transactionValues,
} from './transaction-values';

export type Transaction = Row<'transactions'>;

/** `source` is `manual` unless given. */
export type NewTransaction = TransactionInput &
  Partial<Provenance> & {
    id?: string;
    /** Takes the place of a deleted row with this id, and keeps nothing of it. */
    revives?: boolean;
    /** Moves its account, and is neither spending nor income. */
    isAdjustment?: boolean;
    /** Its day may be a mistake, so it is shown as one that was just entered is. */
    isStray?: boolean;
  };

const BY_IDS = `id ${IN_LIST}`;
const PROVENANCE_KEYS = Object.keys(PROVENANCE_COLUMNS) as (keyof Provenance)[];
/** With its type and day, all that decides what a transaction does to its accounts. */
export const PRICED_BY = [
  'amount',
  'currency',
  'accountId',
  'accountAmount',
  'paidById',
  'toAccountId',
  'toAmount',
] as const;
const ADJUSTMENT = { type: 'adjustment', categoryId: null, splits: null } as const;

function newValues(books: Books, input: NewTransaction): NewValues<'transactions'> {
  const provenance: Fields = {};
  for (const key of PROVENANCE_KEYS) {
    provenance[key] = input[key];
  }
  return Object.assign(
    transactionValues(books, input),
    provenance,
    { source: input.source ?? 'manual' },
    input.isAdjustment ? ADJUSTMENT : {},
  );
}

interface Making {
  /** The deleted row that has its id. Nothing of it is kept. */
  replaces?: Transaction;
  /** In sync, it beats the copy that another device made by itself under the same id. */
  isUsersWord?: boolean;
}

/** Every transaction's row is made here: a new entry's, and each that matching joins or parts. */
export async function makeTransaction(
  change: Change,
  id: string,
  values: NewValues<'transactions'>,
  { replaces, isUsersWord }: Making,
): Promise<Transaction> {
  if (replaces) {
    change.patch('transactions', replaces, { deletedAt: UNDONE });
  }
  return replaces || isUsersWord
    ? change.put('transactions', id, values)
    : change.insert('transactions', values, id);
}

/**
 * Adds any number of transactions and returns the new rows. One whose fixed id exists already,
 * deleted or not, is skipped. Only those entered by hand or by voice earn XP.
 */
export async function addTransactions(
  change: Change,
  inputs: NewTransaction[],
): Promise<Transaction[]> {
  const fixedIds = inputs.flatMap(({ id }) => id ?? []);
  const [books, stored] = await Promise.all([
    openBooks(change, inputs),
    fixedIds.length > 0
      ? change.findAllEvenDeleted('transactions', fixedIds)
      : new Map<string, Transaction>(),
  ]);
  const added: Transaction[] = [];
  for (const input of await sharedAsBought(change, await withNames(change, inputs))) {
    const { id = change.newId() } = input;
    const old = stored.get(id);
    if (old && !wasUndone(old) && !(old.deletedAt && input.revives)) {
      continue;
    }
    const values = newValues(books, input);
    values.redatedAt = input.isStray ? change.now : null;
    const isByHand = values.source === 'manual' || values.source === 'voice';
    const isUsersWord = isByHand && input.id !== undefined;
    const row = await makeTransaction(change, id, values, { replaces: old, isUsersWord });
    stored.set(id, row);
    added.push(row);
    if (isByHand) {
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

/** Whatever the user has changed is theirs, and no longer its repeat's. */
function amend(change: Change, row: Transaction, patch: Patch<'transactions'>): Transaction {
  const amended = change.patch('transactions', row, patch);
  return amended === row ? row : change.patch('transactions', row, { followsRepeat: false });
}

function editedValues(
  books: Books,
  row: Transaction,
  changes: Partial<TransactionInput>,
): EnteredValues {
  const before = contentOf(books, row);
  const after = { ...withChanges(books, before, changes), day: changes.day ?? row.day };
  const isRepriced =
    after.day !== row.day ||
    (after.type === 'transfer') !== (before.type === 'transfer') ||
    PRICED_BY.some((key) => after[key] !== before[key]);
  if (isRepriced) {
    return transactionValues(books, after);
  }
  // The day's rate may have been fetched since, and a new note must not move a balance.
  const moved = { accountAmount: minor(Math.abs(row.accountAmount)), toAmount: row.toAmount };
  return { ...transactionValues(books, { ...after, ...moved }), typedAmounts: row.typedAmounts };
}

/** A bank's row that becomes a transfer still tells only of its own account. */
function bankEndOf(row: Transaction, edited: EnteredValues): Transaction['bankEnd'] {
  if (edited.type !== 'transfer' || !isFromBank(row)) {
    return null;
  }
  if (row.type === 'transfer') {
    return row.bankEnd;
  }
  return edited.toAccountId === row.accountId ? 'in' : 'out';
}

/**
 * Changes what `changes` names. An amount that was typed in another currency stays, and one that
 * was converted follows the amount and the day.
 */
export async function editTransaction(
  change: Change,
  id: string,
  changes: Partial<TransactionInput>,
): Promise<Transaction> {
  const row = await change.get('transactions', id);
  if (row.type === 'adjustment') {
    refuseField('form', { code: 'invalid' });
  }
  const [named = changes] = await withNames(change, [changes]);
  const values = editedValues(await openBooks(change, [row, changes]), row, named);
  const redatedAt = values.day === row.day ? row.redatedAt : change.now;
  const { accountAmount, toAmount } = values;
  // What a new day's rate gives must not win over an amount that was corrected on another device.
  const converted = PRICED_BY.some((key) => key in changes)
    ? row
    : await change.automatically(async () =>
        change.patch('transactions', row, { accountAmount, toAmount }),
      );
  const edited = amend(change, converted, {
    ...values,
    redatedAt,
    bankEnd: bankEndOf(row, values),
  });
  await refileRefunds(change);
  return edited;
}

function rowsWithIds(change: Change, ids: string[]): Promise<Transaction[]> {
  return change.rows('transactions', { where: BY_IDS, args: [JSON.stringify(ids)] });
}

export async function deleteTransactions(change: Change, ids: string[]): Promise<void> {
  await revokeTodaysXp(change, 'transaction', ids);
  const rows = await rowsWithIds(change, ids);
  rows.forEach((row) => change.discard('transactions', row));
  const savings = rows.filter(({ paidOffOn }) => paidOffOn).map(({ id }) => savingId(id));
  if (savings.length > 0) {
    await deleteTransactions(change, savings);
  }
}

/**
 * Files under one category those of the transactions that are of its kind, and counts them. A split
 * that `filter` found by a category moves just its parts in that category.
 */
export async function recategorise(
  change: Change,
  ids: string[],
  categoryId: string,
  filter: TransactionFilter = {},
): Promise<number> {
  const { kind } = await change.get('categories', categoryId, 'categoryId');
  const rows = (await rowsWithIds(change, ids)).filter(({ type }) => categoryKindOf(type) === kind);
  const isWanted = await partTestOf(change, filter);
  for (const row of rows) {
    amend(
      change,
      row,
      refiled(row, (id) => (isWanted(row, id) ? categoryId : undefined)),
    );
  }
  await refileRefunds(change);
  return rows.length;
}

/** Adds these tags to those that each of the transactions has. */
export async function tagTransactions(
  change: Change,
  ids: string[],
  tagIds: string[],
): Promise<void> {
  for (const row of await rowsWithIds(change, ids)) {
    amend(change, row, { tagIds: [...(row.tagIds ?? []), ...tagIds] });
  }
}

/** The kinds of category that any of these transactions can be filed under. */
export async function categoryKindsOf(db: Reader, ids: string[]): Promise<CategoryKind[]> {
  const rows = await db.all<{ type: TransactionType }>(
    `select distinct type from transactions where ${BY_IDS}`,
    [JSON.stringify(ids)],
  );
  return rows.flatMap(({ type }) => categoryKindOf(type) ?? []);
}
