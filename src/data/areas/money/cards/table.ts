import { day, owner } from '@/data/engine/schema/columns';
import { flag, number, optional, table, together } from '@/data/engine/schema/table';
import { LAST_OF_MONTH } from '@/domain/calendar/repeat';
import { integerRule } from '@/domain/validation';

const dayOfMonth = optional(number(integerRule(1, LAST_OF_MONTH)));

/** Of an account that is a card. All are set, or none. */
export const CYCLE_COLUMNS = together({
  closesOn: dayOfMonth,
  dueOn: dayOfMonth,
  /** When they were given. A statement that was due before then is not asked for. */
  cycleSetOn: optional(day),
});

export const cardTables = {
  /** What the user said about one statement. Its amount is always worked out. */
  card_statements: table({
    accountId: owner('accounts'),
    skipped: flag(),
    plannedDay: optional(day),
    confirmedOn: optional(day),
  }),
};

type CardTables = typeof cardTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends CardTables {}
}
