import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { type Minor, ZERO } from '@/domain/money/amount';

import { notYetDue, plansWhere } from '../instalment-plans';

type Stated = Pick<Row<'stated_balances'>, 'source' | 'accountId' | 'day'>;

/** By purchase, the first day on which a bank listed one part of it, and not its price. */
const LISTED_BY_PART = `select part.instalment_of_id as id, min(part.day) as day
  from transactions part indexed by transactions_by_instalment_of
  cross join transactions whole on whole.id = part.instalment_of_id
  where part.deleted_at is null and part.instalment_of_id is not null and part.source = 'import'
    and whole.sightings is null
  group by 1 having max(part.amount) * 1.5 < abs(whole.account_amount)`;

/** A bank that lists a purchase month by month leaves the later months out of its file's balance. */
export async function leftOutOfFiles(db: Reader, rows: Stated[]): Promise<(row: Stated) => Minor> {
  const listed = rows.some(({ source }) => source === 'file')
    ? await db.all<{ id: string; day: Day }>(LISTED_BY_PART)
    : [];
  if (listed.length === 0) {
    return () => ZERO;
  }
  const plans = await plansWhere(db, `id in (select id from (${LISTED_BY_PART}))`, []);
  return ({ source, accountId, day }) => {
    const known = plans.filter((plan) =>
      listed.some((one) => one.id === plan.id && one.day <= day),
    );
    return source === 'file' ? notYetDue(known, accountId, day) : ZERO;
  };
}
