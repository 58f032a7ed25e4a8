import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { addToGroup } from '@/domain/collections';
import { isListed } from '@/domain/plans/limits';

import { type ExplainedBalance, explainedBalances } from './differences';
import { COMES_AFTER } from './points';

export interface ListedBalance extends ExplainedBalance {
  /** The entries of its day that come after it. */
  laterIds: string[];
}

const LATER = `select p.id as stated_id, t.id from stated_balances p
  join transactions t on t.deleted_at is null and t.day = p.day
    and p.account_id in (t.account_id, t.to_account_id)
  where p.deleted_at is null and p.account_id = ? and p.day >= ? and ${COMES_AFTER}`;

/** An account's stated balances from a day on, within what the plan shows, newest first. */
export async function statedHistory(
  db: Reader,
  accountId: string,
  from: Day,
): Promise<ListedBalance[]> {
  const [stated, later] = await Promise.all([
    explainedBalances(
      db,
      (row) =>
        row.accountId === accountId &&
        isListed(db, row.source === 'file' ? { ...row, createdAt: 0 } : row),
      { from },
    ),
    db.many<{ statedId: string; id: string }>(['statedId', 'id'], LATER, [accountId, from]),
  ]);
  const laterIds = new Map<string, string[]>();
  later.forEach(({ statedId, id }) => addToGroup(laterIds, statedId, id));
  return stated.map((row) => ({ ...row, laterIds: laterIds.get(row.id) ?? [] })).reverse();
}
