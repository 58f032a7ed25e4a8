import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { type Minor, minor } from '@/domain/money/amount';

// A deleted goal gives its money back, even if another device contributed to it meanwhile.
export const CONTRIBUTIONS = `
  select c.account_id, c.day, c.account_amount as amount
  from goal_contributions c join goals g on g.id = c.goal_id
  where c.deleted_at is null and g.deleted_at is null and c.account_amount is not null`;

/** What has left an account's balance for goals, by the end of `day`. */
export async function setAsideFrom(db: Reader, accountId: string, day: Day): Promise<Minor> {
  const sql = `select -sum(amount) from (${CONTRIBUTIONS}) where account_id = ? and day <= ?`;
  return minor(await db.number(sql, [accountId, day]));
}
