import { HABIT_TOTALS } from '../habits/totals';
import { LEDGER_STAMPS } from '../money/budgets/stamps';
import { ACCOUNT_SUMS, CATEGORY_SUMS } from '../money/sums/tables';
import { XP_OUTBOX } from '../outbox/table';
import { SET_LOG } from '../workouts/set-log';
import { XP_TOTAL } from '../xp/totals';
import type { Derived } from './table';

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
