import { updateSettings } from '@/data/areas/settings/actions';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import type { Minor } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';
import { firstVisibleDay } from '@/domain/plans/limits';

import { IS_UNFILED } from '../ledger-tables';
import type { TransactionInput } from './transaction-values';
import { editTransaction, recategorise, type Transaction } from './transactions';

const WAITING = `transactions indexed by transactions_by_unfiled
  where deleted_at is null and ${IS_UNFILED} and created_at > ? and day >= ?`;

const bounds = (db: Reader): [number, Day] => [
  db.settings.unfiledLeftAt,
  firstVisibleDay(db.plan, db.today),
];

/** How many imported rows wait for a category. */
export function countUnfiled(db: Reader): Promise<number> {
  return db.number(`select count(*) from ${WAITING}`, bounds(db));
}

/** The waiting rows of one payee or, without one, of one description. */
export interface Unfiled {
  key: string;
  ids: string[];
  /** The account that they are all in, or null. */
  accountId: string | null;
  payeeId: string | null;
  payee: string | null;
  isOut: boolean;
  currency: Currency;
  total: Minor;
  /** The latest row's. */
  day: Day;
  note: string | null;
}

/** The latest first. */
export async function unfiledGroups(db: Reader, limit: number): Promise<Unfiled[]> {
  const groups = await db.all<Omit<Unfiled, 'ids' | 'isOut'> & { ids: string; isOut: number }>(
    `select *, (select name from payees where id = payee_id) as payee from (
      select json_array(coalesce(payee_id, note, id), type = 'expense', currency) as key,
        json_group_array(id) as ids, payee_id, type = 'expense' as is_out, currency,
        iif(count(distinct account_id) = 1, account_id, null) as account_id,
        sum(amount) as total, max(day) as day, note
      from ${WAITING} group by key order by day desc, key limit ?)`,
    [...bounds(db), limit],
  );
  return groups.map((group) => ({
    ...group,
    ids: JSON.parse(group.ids) as string[],
    isOut: group.isOut === 1,
  }));
}

/** Money that came in is a refund under a spending category, and income under any other. */
export async function fileRows(change: Change, ids: string[], categoryId: string): Promise<void> {
  const { kind } = await change.get('categories', categoryId, 'categoryId');
  const type = kind === 'income' ? 'income' : 'refund';
  for (const row of (await change.findAllEvenDeleted('transactions', ids)).values()) {
    if (row.deletedAt === null && row.type === (type === 'income' ? 'refund' : 'income')) {
      await editTransaction(change, row.id, { type, categoryId });
    }
  }
  await recategorise(change, ids, categoryId);
}

/** The edit that makes a bank's row a transfer to another account, or from it. */
export function asTransferWith(
  { type, accountId, currency }: Pick<Transaction, 'type' | 'accountId' | 'currency'>,
  otherId: string,
): Partial<TransactionInput> {
  const [from, to] = type === 'expense' ? [accountId, otherId] : [otherId, accountId];
  return { type: 'transfer', accountId: from, toAccountId: to, currency, payeeId: null };
}

/** For rows that only moved money, such as a withdrawal. */
export async function fileAsTransfers(
  change: Change,
  ids: string[],
  otherId: string,
): Promise<void> {
  for (const row of (await change.findAllEvenDeleted('transactions', ids)).values()) {
    if (row.deletedAt === null && row.type !== 'transfer') {
      await editTransaction(change, row.id, asTransferWith(row, otherId));
    }
  }
}

/** The rows that wait now stay without a category, and are not asked about again. */
export function leaveUnfiled(change: Change): Promise<void> {
  return updateSettings(change, { unfiledLeftAt: change.now });
}
