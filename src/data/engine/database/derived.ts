import { HABIT_TOTALS } from '@/data/areas/habits/totals';
import { LEDGER_STAMPS } from '@/data/areas/money/budgets/stamps';
import { ACCOUNT_SUMS, CATEGORY_SUMS } from '@/data/areas/money/sums/tables';
import { SET_LOG } from '@/data/areas/workouts/set-log';
import { XP_TOTAL } from '@/data/areas/xp/totals';
import { XP_OUTBOX } from '@/data/online/outbox/table';

import type { Derived } from '../schema/table';

/** Tables of sums and search text that triggers keep in step with the records. */
export const DERIVED: Derived[] = [
  XP_TOTAL,
  XP_OUTBOX,
  ACCOUNT_SUMS,
  CATEGORY_SUMS,
  LEDGER_STAMPS,
  SET_LOG,
  HABIT_TOTALS,
];

const SOURCES = new Map(DERIVED.map(({ name, sources }) => [name, sources]));

/** The tables whose writes change what this table holds. */
export function sourcesOf(table: string): readonly string[] {
  return SOURCES.get(table.split('__')[0] ?? table) ?? [table];
}
