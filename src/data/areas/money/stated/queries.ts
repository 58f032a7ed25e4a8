import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';

import type { StatedBalance } from './baselines';
import { COMES_AFTER, STATED_ORDER } from './points';

/** A saved transaction, or a new one, which is typed now unless it says otherwise. */
export type Placed = Pick<Row<'transactions'>, 'accountId' | 'day'> &
  Partial<Pick<Row<'transactions'>, 'createdAt' | 'source'>>;

/** The first stated balance that holds this entry already, which the entry therefore cannot move. */
export async function statedBalanceAfter(db: Reader, entry: Placed): Promise<StatedBalance | null> {
  const { accountId, day, createdAt = Number.MAX_SAFE_INTEGER, source = 'manual' } = entry;
  const [raw] = await db.raw(
    `select p.* from stated_balances p, (select ? as day, ? as created_at, ? as source) t
      where p.deleted_at is null and p.account_id = ?
        and (p.day > t.day or p.day = t.day and not ${COMES_AFTER})
      order by ${STATED_ORDER} limit 1`,
    [day, createdAt, source, accountId],
  );
  return raw ? db.schema.decode('stated_balances', raw) : null;
}

/** By account, the day of its latest stated balance. */
export async function lastStatedDays(db: Reader): Promise<Map<string, Day>> {
  const rows = await db.all<{ accountId: string; day: Day }>(
    'select account_id, max(day) as day from stated_balances where deleted_at is null group by 1',
  );
  return new Map(rows.map(({ accountId, day }) => [accountId, day]));
}

/** The accounts that were ever given a balance. Any other's is only the sum of its entries. */
export function accountsWithBalance(db: Reader): Promise<string[]> {
  return db.values(
    'id',
    `select id from accounts where deleted_at is null and (opening_balance != 0
      or id in (select account_id from stated_balances where deleted_at is null))`,
  );
}
