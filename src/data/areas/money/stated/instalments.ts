import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { type Minor, ZERO } from '@/domain/money/amount';

import { notYetDue, plansWhere } from '../instalment-plans';

type Stated = Pick<Row<'stated_balances'>, 'source' | 'accountId' | 'day'>;

const isListed = (row: string): string =>
  `exists (select 1 from json_each(${row}.sightings) where value ->> 'witness' = 'bank')`;

/** By purchase, the day on which a bank moved it into instalments, or first listed a part and not its price. */
const LISTED_BY_PART = `select part.instalment_of_id as id,
    coalesce(min(part.day) filter (where part.credit_type is not null), min(part.day)) as day
  from transactions part indexed by transactions_by_instalment_of
  cross join transactions whole on whole.id = part.instalment_of_id
  where part.deleted_at is null and part.instalment_of_id is not null
    and (part.source = 'import' or ${isListed('part')})
  group by 1 having count(part.credit_type) > 0
    or (not ${isListed('whole')} and max(part.amount) * 1.5 < abs(whole.account_amount))`;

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
