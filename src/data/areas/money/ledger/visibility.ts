import type { Reader } from '@/data/engine/store/reader';
import {
  addDays,
  type Day,
  DAY_MS,
  type DayRange,
  earlierOf,
  FIRST_DAY,
  laterOf,
  toEpochDay,
} from '@/domain/calendar/days';
import { firstVisibleDay } from '@/domain/plans/limits';

import { ENTERED_AT, IS_ENTERED } from '../ledger-tables';
import type { Condition } from './note-match';

/** The rows of some days that the plan shows, or those that it hides. */
export interface Scope {
  range: DayRange;
  condition: Condition | null;
}

function enteredSince(day: Day): Condition {
  return { sql: `(${IS_ENTERED} and ${ENTERED_AT} >= ?)`, args: [toEpochDay(day) * DAY_MS] };
}

/** The free plan shows its last days, and whatever was entered in them, even with a mistyped year. */
export async function shownScope(db: Reader, { from, to }: DayRange): Promise<Scope> {
  const first = firstVisibleDay(db.plan, db.today);
  if (first <= from) {
    return { range: { from, to }, condition: null };
  }
  const { sql, args } = enteredSince(first);
  const [entered] = await db.all<{ earliest: Day | null }>(
    `select min(day) as earliest from transactions indexed by transactions_by_entered
      where deleted_at is null and ${sql}`,
    args,
  );
  const earliest = earlierOf(entered?.earliest ?? first, first);
  return {
    range: { from: laterOf(from, earliest), to },
    condition: earliest < first ? { sql: `(day >= ? or ${sql})`, args: [first, ...args] } : null,
  };
}

/** Null when the plan hides none of these days. */
export function hiddenScope(db: Reader, { from, to }: DayRange): Scope | null {
  const first = firstVisibleDay(db.plan, db.today);
  if (first === FIRST_DAY || first <= from) {
    return null;
  }
  const { sql, args } = enteredSince(first);
  return {
    range: { from, to: earlierOf(to, addDays(first, -1)) },
    condition: {
      sql: `rowid not in (select rowid from transactions indexed by transactions_by_entered
        where deleted_at is null and ${sql})`,
      args,
    },
  };
}
