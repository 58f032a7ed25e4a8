import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import type { Minor } from '@/domain/money/amount';

/** A place in an account's history. */
export type Point = Pick<Row<'stated_balances'>, 'accountId' | 'day' | 'statedAt' | 'importsAfter'>;

/** Whether an entry `t` comes after a point `p` of the same day. */
export const COMES_AFTER = `(p.stated_at is not null and t.created_at >= p.stated_at
  and (t.source != 'import' or p.imports_after))`;

/** The order of an account's stated balances, for a statement that calls them `p`. */
export const STATED_ORDER = 'p.day, p.stated_at nulls last, p.created_at, p.id';

/**
 * The stated balance that an account's earlier history is counted back from. An account that was
 * never opened with a balance has none, and counts forward from its `openingBalance`.
 */
export function originOf(stated: Row<'stated_balances'>[]): Row<'stated_balances'> | undefined {
  const [first] = stated;
  const isOpened = first?.source === 'file' || stated.some(({ source }) => source === 'opening');
  return isOpened ? first : undefined;
}

const MOVED = `with p as (select key, value ->> 0 as account_id, value ->> 1 as day,
    value ->> 2 as stated_at, value ->> 3 as imports_after from json_each(?))
  select (select coalesce(sum(amount), 0) from account_sums where account_id = p.account_id
      and period > 'm' and period < 'm' || substr(p.day, 1, 7))
    + (select coalesce(sum(amount), 0) from account_sums where account_id = p.account_id
      and period between substr(p.day, 1, 7) and p.day)
    - (select coalesce(sum(account_amount), 0) from transactions t
      where deleted_at is null and t.account_id = p.account_id and t.day = p.day and ${COMES_AFTER})
    - (select coalesce(sum(to_amount), 0) from transactions t
      where deleted_at is null and to_account_id = p.account_id and t.day = p.day and ${COMES_AFTER})
    as moved
  from p order by key`;

/** For each point, the sum of all that its account's entries moved before it. */
export async function movedBefore(db: Reader, points: Point[]): Promise<Minor[]> {
  const rows = points.map(({ accountId, day, statedAt, importsAfter }) => [
    accountId,
    day,
    statedAt,
    importsAfter,
  ]);
  return rows.length === 0 ? [] : db.values<Minor>('moved', MOVED, [JSON.stringify(rows)]);
}
