import type { Reader } from '@/data/engine/store/reader';
import type { DayRange } from '@/domain/calendar/days';
import type { Money } from '@/domain/money/amount';
import { moneyMonthOf } from '@/domain/money/months';
import type { Total } from '@/domain/money/rates/total';

import { HAS_OWN_PART } from '../people-tables';
import { totalsWithin } from './category-totals';

export interface MonthSpending {
  month: DayRange;
  /** Up to today. */
  spending: Total;
  latest: (Money & { note: string | null }) | null;
}

export async function monthSpending(db: Reader): Promise<MonthSpending> {
  const month = moneyMonthOf(db.today, db.settings.monthStartDay);
  const [{ spending }, [latest = null]] = await Promise.all([
    totalsWithin(db, { from: month.from, to: db.today }),
    db.all<NonNullable<MonthSpending['latest']>>(
      `select amount, currency, note from transactions
        where deleted_at is null and day between ? and ? and type = 'expense' and ${HAS_OWN_PART}
        order by day desc, created_at desc limit 1`,
      [month.from, db.today],
    ),
  ]);
  return { month, spending, latest };
}
